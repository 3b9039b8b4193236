import type { Call, CallUnit } from '@watchlamp/contract/calls';
import type { Unit } from '@watchlamp/contract/units';

export function buildBoardCall(id: string, overrides: Partial<Call> = {}): Call {
  return {
    id,
    number: `27-${id}`,
    nature: 'Burglary alarm',
    priority: 3,
    address: '12 N Main St',
    zoneId: 'A',
    createdAt: new Date().toISOString(),
    state: overrides.units?.length ? 'active' : 'pending',
    disposition: null,
    clearedAt: null,
    incidentId: null,
    units: [],
    badges: [],
    lastCommentSequence: 0,
    detailVersion: 1,
    ...overrides,
  };
}

export function buildCallUnit(unitId: string, overrides: Partial<CallUnit> = {}): CallUnit {
  const now = new Date().toISOString();
  return {
    unitId,
    status: 'dispatched',
    assignedAt: now,
    statusChangedAt: now,
    timerMinutes: 3,
    checkedInAt: null,
    delivery: 'notReached',
    ...overrides,
  };
}

export function buildBoardUnit(id: string, overrides: Partial<Unit> = {}): Unit {
  return {
    id,
    zoneId: 'A',
    status: 'available',
    statusChangedAt: new Date().toISOString(),
    timerMinutes: 0,
    checkedInAt: null,
    currentCallId: null,
    ...overrides,
  };
}
