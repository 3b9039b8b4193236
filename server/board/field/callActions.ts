import { randomUUID } from 'node:crypto';
import {
  ASSIGNMENT_STATUSES,
  type Call,
  type CallUnit,
  type ClearCallRequest,
} from '@watchlamp/contract/calls';
import type { Transaction } from '../../database/schema';
import { RequestError } from '../../http/requestError';
import { getFieldFactTime, insertCallFacts } from '../callFacts';
import type { CallFact } from '../callHistory';
import { publishChanges } from '../publishChanges';
import { getCall, wasUnitAssigned } from '../queries';
import { findOpenCallsInBuildings } from '../staleBriefs';
import { getUserUnitId, type FieldRequest, type FieldResult } from './fieldRequest';

interface CallActionFields {
  id: string;
  userId: string;
  at: string;
  callId: string;
  unitId: string;
}

function createNotOnCallError(call: Call): RequestError {
  if (call.state !== 'cleared') {
    return new RequestError(409, 'not_assigned', 'Your unit is not on this call.');
  }
  const suffix = call.disposition ? ` as ${call.disposition}` : '';
  return new RequestError(409, 'call_cleared', `This call has already been cleared${suffix}.`);
}

/** `callUnit` is undefined where the user's unit has left the call. Throws if it was never on it. */
export async function getOwnAssignment(
  { transaction, user }: FieldRequest,
  callId: string,
): Promise<{ call: Call; callUnit: CallUnit | undefined }> {
  const call = await getCall(transaction, callId);
  const unitId = getUserUnitId(user);
  const callUnit = call.units.find((unit) => unit.unitId === unitId);
  if (!callUnit && !(await wasUnitAssigned(transaction, { callId, unitId }))) {
    throw createNotOnCallError(call);
  }
  return { call, callUnit };
}

/** Stores and publishes a fact about an open assignment. Returns the fields of its action. */
export async function addAssignmentFact(
  { transaction, user, now }: FieldRequest,
  { callId, callUnit, kind }: { callId: string; callUnit: CallUnit; kind: CallFact['kind'] },
): Promise<CallActionFields> {
  const { unitId, assignedAt } = callUnit;
  const at = await getFieldFactTime(transaction, { callId, unitId }, now);
  await insertCallFacts(transaction, [{ callId, unitId, kind, at, assignedAt }], now);
  await publishChanges(transaction, { callIds: [callId] }, now);
  return { id: randomUUID(), userId: user.id, at, callId, unitId };
}

export async function advanceDelivery(
  request: FieldRequest,
  callId: string,
  delivery: 'delivered' | 'acknowledged',
): Promise<FieldResult<Call>> {
  const { call, callUnit } = await getOwnAssignment(request, callId);
  if (!callUnit || callUnit.delivery === delivery || callUnit.delivery === 'acknowledged') {
    return { reply: call, action: null };
  }
  const fields = await addAssignmentFact(request, { callId, callUnit, kind: delivery });
  return {
    reply: await getCall(request.transaction, callId),
    action: { ...fields, kind: 'delivery', delivery },
  };
}

export async function advanceStatus(
  request: FieldRequest,
  callId: string,
  status: 'enroute' | 'onscene',
): Promise<FieldResult<Call>> {
  const { call, callUnit } = await getOwnAssignment(request, callId);
  if (!callUnit) throw createNotOnCallError(call);
  if (ASSIGNMENT_STATUSES.indexOf(callUnit.status) >= ASSIGNMENT_STATUSES.indexOf(status)) {
    // Where dispatch set the status first, the request still shows that the officer saw the call.
    return advanceDelivery(request, callId, 'acknowledged');
  }
  const fields = await addAssignmentFact(request, { callId, callUnit, kind: status });
  return {
    reply: await getCall(request.transaction, callId),
    action: { ...fields, kind: 'status', status },
  };
}

export async function leaveCall(request: FieldRequest, callId: string): Promise<FieldResult<Call>> {
  const { call, callUnit } = await getOwnAssignment(request, callId);
  if (!callUnit) return { reply: call, action: null };
  const fields = await addAssignmentFact(request, { callId, callUnit, kind: 'available' });
  return {
    reply: await getCall(request.transaction, callId),
    action: { ...fields, kind: 'status', status: 'available' },
  };
}

async function assertKnownDisposition(transaction: Transaction, code: string): Promise<void> {
  const dispositions = await transaction.selectFrom('dispositions').select('code').execute();
  if (dispositions.length > 0 && !dispositions.some((disposition) => disposition.code === code)) {
    const message = `"${code}" is not one of your agency’s dispositions. Choose another.`;
    throw new RequestError(400, 'unknown_disposition', message);
  }
}

function assertNoUnitJoined(call: Call, seenUnitIds: string[]): void {
  const joinedIds = call.units.map((unit) => unit.unitId).filter((id) => !seenUnitIds.includes(id));
  if (joinedIds.length > 0) {
    const message = `${joinedIds.join(', ')} just joined this call. Check the units before you clear it.`;
    throw new RequestError(409, 'units_changed', message);
  }
}

export async function clearCall(
  request: FieldRequest,
  callId: string,
  { disposition, seenUnitIds }: ClearCallRequest,
): Promise<FieldResult<Call>> {
  const { transaction, user, now } = request;
  const { call, callUnit } = await getOwnAssignment(request, callId);
  const isRepeat = call.state === 'cleared' && call.disposition === disposition;
  if (isRepeat) return { reply: call, action: null };
  if (!callUnit) throw createNotOnCallError(call);
  const { unitId } = callUnit;
  await assertKnownDisposition(transaction, disposition);
  if (seenUnitIds) assertNoUnitJoined(call, [unitId, ...seenUnitIds]);

  const at = await getFieldFactTime(transaction, { callId }, now);
  await insertCallFacts(transaction, [{ callId, kind: 'cleared', at, disposition }], now);
  // The disposition appears among the earlier calls of other open calls in the building.
  const briefCallIds = await findOpenCallsInBuildings(transaction, { callIds: [callId] });
  await publishChanges(transaction, { callIds: [callId], briefCallIds }, now);
  return {
    reply: await getCall(transaction, callId),
    action: { id: randomUUID(), kind: 'clear', userId: user.id, at, callId, unitId, disposition },
  };
}
