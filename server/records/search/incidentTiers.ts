import { MIN_SEARCH_TERM_LENGTH, type SearchQuery } from '@watchlamp/contract/search';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import { sql, type RawBuilder } from 'kysely';
import { getAgencySettings } from '../../agency/queries';
import type { Database } from '../../database/schema';
import { listFieldTiers, matchKey, type Condition, type SearchTier } from './conditions';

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
function selectNewestFirst(incidents: RawBuilder<unknown>, range: Condition): RawBuilder<unknown> {
  return sql`
    select id, -date_part('epoch', occurred_at) as distance
    from ${incidents} as incident where ${range} order by occurred_at desc
  `;
}

export async function* generateIncidentTiers(
  database: Database,
  query: SearchQuery,
): AsyncGenerator<SearchTier> {
  const range = await matchDateRange(database, query);
  const numberKey = toSearchKey(query.number);
  if (!numberKey) {
    yield { match: 'exact', candidates: selectNewestFirst(sql`incidents`, range) };
    return;
  }

  const tiers = listFieldTiers(matchKey(sql`numbered.number_key`, numberKey), (condition) => {
    const byOwnNumber = sql`(select * from incidents as numbered where ${condition})`;
    const byReportNumber = sql`(
      select * from incidents
      where id in (select incident_id from reports as numbered where ${condition})
    )`;
    return sql`
      (${selectNewestFirst(byOwnNumber, range)})
      union all
      (${selectNewestFirst(byReportNumber, range)})
    `;
  });
  const isFullNumberOnly = numberKey.length < MIN_SEARCH_TERM_LENGTH;
  yield* tiers.filter((tier) => tier.match === 'exact' || !isFullNumberOnly);
}
