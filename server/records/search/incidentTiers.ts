import { MIN_SEARCH_TERM_LENGTH, type SearchQuery } from '@watchlamp/contract/search';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import { sql } from 'kysely';
import { getAgencySettings } from '../../agency/queries';
import type { Database } from '../../database/schema';
import { listFieldTiers, matchKey, sortTiers, type Condition, type SearchTier } from './conditions';

/** Both ends are whole days in the agency's time zone. */
async function matchDateRange(database: Database, { from, to }: SearchQuery): Promise<Condition> {
  if (!from && !to) return sql`true`;
  const { timeZone } = await getAgencySettings(database);
  return sql`
    occurred_at >= ${from ?? '-infinity'}::timestamp at time zone ${timeZone}
    and occurred_at < (${to ?? 'infinity'}::timestamp + interval '1 day') at time zone ${timeZone}
  `;
}

/** A newer incident is a better match. */
const CANDIDATE_COLUMNS = sql`id, -date_part('epoch', occurred_at) as distance`;

const NUMBERED_SOURCES = [
  sql`incidents as numbered`,
  sql`reports as numbered join incidents on id = incident_id`,
];

export async function* generateIncidentTiers(
  database: Database,
  query: SearchQuery,
): AsyncGenerator<SearchTier> {
  const range = await matchDateRange(database, query);
  const numberKey = toSearchKey(query.number);
  if (!numberKey) {
    const candidates = sql`
      select ${CANDIDATE_COLUMNS} from incidents where ${range} order by occurred_at desc
    `;
    yield { match: 'exact', candidates };
    return;
  }

  const fields = matchKey(sql`numbered.number_key`, numberKey);
  // The highest numbers are read first: ordering a broad prefix by time would read all its rows.
  const tiers = NUMBERED_SOURCES.flatMap((source) =>
    listFieldTiers(
      fields,
      (condition) => sql`
        select ${CANDIDATE_COLUMNS} from ${source}
        where ${condition} and ${range} order by numbered.number_key desc
      `,
    ),
  );
  const isFullNumberOnly = numberKey.length < MIN_SEARCH_TERM_LENGTH;
  yield* sortTiers(tiers).filter((tier) => tier.match === 'exact' || !isFullNumberOnly);
}
