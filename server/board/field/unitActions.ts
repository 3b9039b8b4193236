import { randomUUID } from 'node:crypto';
import type { Unit, UnitStatusRequest } from '@watchlamp/contract/units';
import { RequestError } from '../../http/requestError';
import { publishChanges } from '../publishChanges';
import { getCall, getUnit } from '../queries';
import { getUnitFactTime, insertUnitFacts, type UnitFact } from '../unitFacts';
import { addAssignmentFact, getOwnAssignment } from './callActions';
import { getUserUnitId, type FieldRequest, type FieldResult } from './fieldRequest';

/** Stores and publishes a fact about a unit that is on no call. Returns the fields of its action. */
async function addUnitFact(
  { transaction, user, now }: FieldRequest,
  unitId: string,
  kind: UnitFact['kind'],
): Promise<{ id: string; userId: string; at: string; unitId: string }> {
  const at = await getUnitFactTime(transaction, unitId, now);
  await insertUnitFacts(transaction, [{ unitId, kind, at }]);
  await publishChanges(transaction, { unitIds: [unitId] }, now);
  return { id: randomUUID(), userId: user.id, at, unitId };
}

export async function setUnitStatus(
  request: FieldRequest,
  { status }: UnitStatusRequest,
): Promise<FieldResult<Unit>> {
  const { transaction, user } = request;
  const unit = await getUnit(transaction, getUserUnitId(user));
  if (unit.status === status) return { reply: unit, action: null };
  if (unit.currentCallId) {
    const { number } = await getCall(transaction, unit.currentCallId);
    const message = `${unit.id} is still on call ${number}. Clear or leave that call first.`;
    throw new RequestError(409, 'unit_on_call', message);
  }
  const fields = await addUnitFact(request, unit.id, status);
  return {
    reply: await getUnit(transaction, unit.id),
    action: { ...fields, kind: 'unitStatus', status },
  };
}

/** Restarts the unit's timer, which on a call is the timer of its current assignment only. */
export async function checkInUnit(request: FieldRequest): Promise<FieldResult<Unit>> {
  const { transaction, user } = request;
  const { id: unitId, currentCallId: callId } = await getUnit(transaction, getUserUnitId(user));
  const callUnit = callId && (await getOwnAssignment(request, callId)).callUnit;
  const fields = callUnit
    ? await addAssignmentFact(request, { callId, callUnit, kind: 'checkedIn' })
    : await addUnitFact(request, unitId, 'checkedIn');
  return {
    reply: await getUnit(transaction, unitId),
    action: { ...fields, kind: 'checkIn', callId },
  };
}
