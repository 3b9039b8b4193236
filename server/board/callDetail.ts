import type { CallDetail, CallerLocation, StateReturn } from '@watchlamp/contract/callDetail';
import { compareComments } from '@watchlamp/contract/comments';
import type { Permission } from '@watchlamp/contract/users';
import type { Transaction } from '../database/schema';
import { getBoardSettings } from './boardSettings';
import { getCallFacts } from './callFacts';
import { replayCallFacts } from './callHistory';
import { listComments } from './commentQueries';
import { getCall } from './queries';
import { createEmptyBrief, getSafetyBriefs } from './safetyBrief';

function listStateReturns(transaction: Transaction, callId: string): Promise<StateReturn[]> {
  return transaction
    .selectFrom('stateReturns')
    .select(['id', 'callId', 'queryType', 'receivedAt', 'body'])
    .where('callId', '=', callId)
    .orderBy('receivedAt')
    .orderBy('id')
    .execute();
}

async function findCallerLocation(
  transaction: Transaction,
  callId: string,
): Promise<CallerLocation | null> {
  const location = await transaction
    .selectFrom('callerLocations')
    .select(['callId', 'phone', 'latitude', 'longitude'])
    .select(['uncertaintyMeters', 'carrier', 'receivedAt'])
    .where('callId', '=', callId)
    .executeTakeFirst();
  return location ?? null;
}

/** `transaction` must be repeatable-read, so that every part belongs to the returned revision. */
export async function getCallDetail(
  transaction: Transaction,
  { callId, permissions, now }: { callId: string; permissions: Permission[]; now: Date },
): Promise<CallDetail> {
  const call = await getCall(transaction, callId);
  const { revision } = await transaction.selectFrom('board').selectAll().executeTakeFirstOrThrow();
  const settings = await getBoardSettings(transaction, now);
  const facts = await getCallFacts(transaction, [callId]);
  const { timeline } = replayCallFacts(facts.get(callId) ?? [], settings.timers);
  // No event keeps the brief of a cleared call current, so it has none.
  const openCalls = call.state === 'cleared' ? [] : [call];
  const briefs = await getSafetyBriefs(transaction, openCalls, settings);

  const detail: CallDetail = {
    revision,
    call,
    timeline: [{ kind: 'created', at: call.createdAt, unitId: null }, ...timeline],
    comments: (await listComments(transaction, 'callId', [callId])).sort(compareComments),
    safetyBrief: briefs.get(callId) ?? createEmptyBrief(),
  };
  if (permissions.includes('viewStateReturn')) {
    detail.stateReturns = await listStateReturns(transaction, callId);
  }
  if (permissions.includes('viewCallerLocation')) {
    detail.callerLocation = await findCallerLocation(transaction, callId);
  }
  return detail;
}
