import type { WarningKind } from '@watchlamp/contract/badges';
import { formatRecordLabel, type SearchableType } from '@watchlamp/contract/records';
import {
  MAX_SEARCH_RESULT_COUNT,
  type SearchMatch,
  type SearchQuery,
  type SearchReply,
  type SearchResult,
} from '@watchlamp/contract/search';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import { selectRecords, toReferenceKey } from '../queries';
import { restrictToWarnedRecords } from '../warnedRecords';
import { getCarriedWarnings, selectWorstWarningKind, toBadges } from '../warnings';
import type { Condition, SearchTier } from './conditions';
import { generateIncidentTiers } from './incidentTiers';
import { generatePersonTiers } from './personTiers';
import { listPropertyTiers } from './propertyTiers';
import { listVehicleTiers } from './vehicleTiers';

type CandidateRow = SearchResult['record'] & { distance: number };

interface Candidate {
  record: SearchResult['record'];
  match: SearchMatch;
  tierIndex: number;
  distance: number;
}

function getTiers(
  database: Database,
  query: SearchQuery,
): AsyncIterable<SearchTier> | SearchTier[] {
  switch (query.type) {
    case 'person':
      return generatePersonTiers(database, query);
    case 'vehicle':
      return listVehicleTiers(query);
    case 'property':
      return listPropertyTiers(query);
    case 'incident':
      return generateIncidentTiers(database, query);
  }
}

async function listCandidateRows(
  database: Database,
  type: SearchableType,
  { tier, condition, limit }: { tier: SearchTier; condition: Condition; limit: number },
): Promise<CandidateRow[]> {
  // `limit 1` forces one index lookup per candidate. With a plain join, a low row estimate for a
  // pattern makes the planner scan the whole table once per candidate.
  const { rows } = await sql<CandidateRow>`
    select record.*, distance
    from (select * from (${tier.candidates}) as candidate where ${condition} limit ${limit}) as best
    cross join lateral (${selectRecords(type)} where id = best.id limit 1) as record
  `.execute(database);
  return rows;
}

/** Reads tier after tier, and stops once there are more candidates than a reply can hold. */
async function collectCandidates(
  database: Database,
  query: SearchQuery,
  now: Date,
): Promise<Candidate[]> {
  const candidates = new Map<string, Candidate>();
  let tierIndex = 0;

  /** A person who matches under several names fills several rows, so one read may fall short. */
  async function readTier(tier: SearchTier, targetCount: number): Promise<void> {
    const limit = targetCount - candidates.size;
    while (candidates.size < targetCount) {
      const condition: Condition = sql`candidate.id <> all(${[...candidates.keys()]})`;
      const rows = await listCandidateRows(database, query.type, { tier, condition, limit });
      for (const { distance, ...record } of rows) {
        if (distance < (candidates.get(record.id)?.distance ?? Infinity)) {
          candidates.set(record.id, { record, distance, tierIndex, match: tier.match });
        }
      }
      if (rows.length < limit) return;
    }
  }

  /** Adds up to `slotCount` equally good matches with a warning that the limit cut off. */
  async function readCutOffWarnings(tier: SearchTier, slotCount: number): Promise<void> {
    const distances = [...candidates.values()]
      .filter((candidate) => candidate.tierIndex === tierIndex)
      .map((candidate) => candidate.distance);
    const worstKind = selectWorstWarningKind(query.type, sql.ref('candidate.id'), now);
    const targetCount = candidates.size + slotCount;
    for (const kind of ['warrant', 'alert'] satisfies WarningKind[]) {
      const warnedCandidates = sql`
        select id, distance from (${restrictToWarnedRecords(tier.candidates)}) as candidate,
          lateral (${worstKind}) as warning
        where distance <= ${Math.max(...distances)} and kind = ${kind}
      `;
      await readTier({ ...tier, candidates: warnedCandidates }, targetCount);
    }
  }

  for await (const tier of getTiers(database, query)) {
    if (tier.isFallback && candidates.size > 0) break;
    const freeSlotCount = MAX_SEARCH_RESULT_COUNT - candidates.size;
    await readTier(tier, MAX_SEARCH_RESULT_COUNT + 1);
    if (candidates.size > MAX_SEARCH_RESULT_COUNT) {
      // Incidents are ordered by time, so none that was cut off is an equally good match.
      if (query.type !== 'incident') await readCutOffWarnings(tier, freeSlotCount);
      break;
    }
    tierIndex++;
  }
  return [...candidates.values()];
}

/** Badges are ordered with warrants first. */
function getSeverity({ badges }: SearchResult): number {
  const [worstBadge] = badges;
  return worstBadge ? { alert: 1, warrant: 2 }[worstBadge.kind] : 0;
}

export async function searchRecords(
  database: Database,
  query: SearchQuery,
  now: Date,
): Promise<SearchReply> {
  const { type } = query;
  const candidates = await collectCandidates(database, query, now);
  const references = candidates.map(({ record }) => ({ type, id: record.id }));
  const warningsByRecord = await getCarriedWarnings(database, references, now);

  const rankedResults = candidates
    .map(({ record, match, tierIndex, distance }) => {
      const badges = toBadges(warningsByRecord.get(toReferenceKey({ type, id: record.id })));
      const result = { type, id: record.id, match, badges, record } as SearchResult;
      return { result, tierIndex, distance, label: formatRecordLabel(result) };
    })
    .sort(
      (left, right) =>
        left.tierIndex - right.tierIndex ||
        left.distance - right.distance ||
        getSeverity(right.result) - getSeverity(left.result) ||
        left.label.localeCompare(right.label) ||
        left.result.id.localeCompare(right.result.id),
    );
  return {
    results: rankedResults.slice(0, MAX_SEARCH_RESULT_COUNT).map(({ result }) => result),
    more: rankedResults.length > MAX_SEARCH_RESULT_COUNT,
  };
}
