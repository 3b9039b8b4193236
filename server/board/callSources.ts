import type { StatusTimers } from '@watchlamp/contract/timers';
import type { Transaction } from '../database/schema';
import { getCallFacts } from './callFacts';
import { replayCallFacts, type CallFact, type CallHistory } from './callHistory';
import type { CallRow, PublishedCall } from './deriveCall';
import { matchAny } from './rowSets';

/** Has either `row` or `removedAt`. */
export interface CallSource {
  id: string;
  row: CallRow | undefined;
  removedAt: string | undefined;
  history: CallHistory;
  previous: PublishedCall | undefined;
}

async function getCallRows(transaction: Transaction, ids: string[]): Promise<Map<string, CallRow>> {
  const rows = await transaction
    .selectFrom('calls')
    .select(['id', 'number', 'nature', 'priority', 'address', 'zoneId', 'createdAt', 'incidentId'])
    .select((builder) => [
      'buildingKey',
      builder
        .selectFrom('commentCounters')
        .select('lastSequence')
        .whereRef('callId', '=', 'calls.id')
        .as('lastSequence'),
    ])
    .where('id', '=', matchAny(ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function getPublishedCalls(
  transaction: Transaction,
  ids: string[],
): Promise<Map<string, PublishedCall>> {
  const rows = await transaction
    .selectFrom('publishedCalls')
    .selectAll()
    .where('id', '=', matchAny(ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function getRemovalTimes(
  transaction: Transaction,
  ids: string[],
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const rows = await transaction
    .selectFrom('tombstones')
    .select(['id', 'removedAt'])
    .where('list', '=', 'calls')
    .where('id', '=', matchAny(ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row.removedAt]));
}

/** For its units, the removal of a call is a clearing that nothing reopens. */
function addRemoval(facts: CallFact[], callId: string, removedAt: string): CallFact[] {
  return [
    ...facts.filter(({ kind, at }) => kind !== 'reopened' || at <= removedAt),
    {
      callId,
      unitId: null,
      kind: 'cleared',
      at: removedAt,
      timerMinutes: null,
      disposition: null,
      assignedAt: null,
    },
  ];
}

/** Omits calls that have not arrived yet. Their facts stay stored until they do. */
export async function loadCallSources(
  transaction: Transaction,
  callIds: string[],
  timers: StatusTimers,
): Promise<CallSource[]> {
  const rows = await getCallRows(transaction, callIds);
  const publishedCalls = await getPublishedCalls(transaction, callIds);
  const factsByCallId = await getCallFacts(transaction, callIds);
  const missingIds = callIds.filter((id) => !rows.has(id));
  const removalTimes = await getRemovalTimes(transaction, missingIds);

  return callIds
    .filter((id) => rows.has(id) || removalTimes.has(id))
    .map((id) => {
      const removedAt = removalTimes.get(id);
      const facts = factsByCallId.get(id) ?? [];
      const history = replayCallFacts(removedAt ? addRemoval(facts, id, removedAt) : facts, timers);
      return { id, row: rows.get(id), removedAt, history, previous: publishedCalls.get(id) };
    });
}
