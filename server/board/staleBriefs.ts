import type { RecordReference } from '@watchlamp/contract/records';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { getIncidentWarnings, selectCarryingIncidentIds } from '../records/incidentWarnings';
import { getStemKey } from './addressStem';
import { lockBoard, lockCallWarnings } from './boardLock';
import { getBoardSettings } from './boardSettings';
import { hashJson } from './deriveCall';
import { publishChanges } from './publishChanges';
import { selectOpenCalls } from './queries';
import { matchAny } from './rowSets';

/**
 * Returns the open calls whose published warnings are outdated. A call can gain a warning only
 * through one of `affectedRecords`. Requires `lockCallWarnings`.
 */
export async function findCallsWithStaleWarnings(
  database: Database,
  affectedRecords: RecordReference[],
  now: Date,
): Promise<string[]> {
  const calls = await selectOpenCalls(database)
    .select(['id', 'incidentId', 'warningsHash'])
    .where('incidentId', 'is not', null)
    .where((builder) =>
      builder.or([
        builder('incidentId', 'in', selectCarryingIncidentIds(affectedRecords)),
        // A published warning may have been recalled, moved or relabeled through any record.
        builder('warningsHash', '<>', hashJson([])),
      ]),
    )
    .$narrowType<{ incidentId: string }>()
    .execute();
  if (calls.length === 0) return [];
  const incidentIds = [...new Set(calls.map((call) => call.incidentId))];
  const warnings = await getIncidentWarnings(database, incidentIds, now);
  return calls
    .filter((call) => hashJson(warnings.get(call.incidentId) ?? []) !== call.warningsHash)
    .map((call) => call.id);
}

/** Returns the building keys of the open calls that share a stem with one of `buildingKeys`. */
export async function findMatchingCallBuildings(
  database: Database,
  buildingKeys: string[],
): Promise<string[]> {
  if (buildingKeys.length === 0) return [];
  const stemKeys = new Set(buildingKeys.map(getStemKey));
  const calls = await selectOpenCalls(database).select('buildingKey').execute();
  return calls
    .flatMap(({ buildingKey }) => buildingKey ?? [])
    .filter((buildingKey) => stemKeys.has(getStemKey(buildingKey)));
}

/** Returns the open calls in `buildingKeys` and in the old and new buildings of `callIds`. */
export async function findOpenCallsInBuildings(
  database: Database,
  { callIds, buildingKeys = [] }: { callIds: string[]; buildingKeys?: string[] },
): Promise<string[]> {
  if (callIds.length + buildingKeys.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    select id from published_calls
    where is_open and building_key = any(array(
      select building_key from calls where id = ${matchAny(callIds)}
      union all select building_key from published_calls where id = ${matchAny(callIds)}
      union all select unnest(${buildingKeys}::text[])
    ))
  `.execute(database);
  return rows.map((row) => row.id);
}

async function findCallsBriefedBeforeToday(database: Database, now: Date): Promise<string[]> {
  const openCalls = selectOpenCalls(database).select('id');
  // A server that has no agency yet has no settings to read.
  if (!(await openCalls.limit(1).executeTakeFirst())) return [];
  const { today } = await getBoardSettings(database, now);
  const calls = await openCalls.where('briefDate', '<', today).execute();
  return calls.map((call) => call.id);
}

/** Takes warnings and hazards whose last day has ended off open calls. Locks only once a day. */
export async function refreshExpiredBriefs(database: Database, now: Date): Promise<void> {
  const briefCallIds = await findCallsBriefedBeforeToday(database, now);
  if (briefCallIds.length === 0) return;
  await database.transaction().execute(async (transaction) => {
    await lockCallWarnings(transaction);
    await lockBoard(transaction);
    await publishChanges(transaction, { briefCallIds }, now);
  });
}
