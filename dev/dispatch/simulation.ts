import type { LinkChanges } from '@watchlamp/contract/link/changes';
import { TEST_LOGINS } from '../agency/testLogins';
import { getCyclicItem } from '../agency/vocabulary';
import { buildSimulatedCall } from './callTemplates';
import {
  getCallSequence,
  getNextCallSequence,
  listOpenAssignments,
  listOpenCalls,
  type AssignmentItem,
  type CallItem,
  type DispatchState,
} from './dispatchState';

/** Marks the id of a call that a developer created. The simulation never changes such a call. */
export const MANUAL_CALL_ID_PREFIX = 'manual-';

const NEW_CALL_INTERVAL_MINUTES = 2;
const MAX_OPEN_CALL_COUNT = 12;
const PENDING_MINUTES_BY_PRIORITY = [0.2, 0.7, 3, 5, 30];
const DISPATCHED_MINUTES = [0.4, 1.5, 0.7, 2];
const EN_ROUTE_MINUTES = [3, 5.5, 2, 6, 4];
/** The last duration exceeds the default on-scene timer, so that some timers expire. */
const ON_SCENE_MINUTES = [4, 6, 5, 8, 9, 20];
const DISPOSITION_CODES = ['RPT', 'ADV', 'GOA', 'RPT', 'UNF'];

function isTestLoginUnit(unitId: string): boolean {
  return TEST_LOGINS.some((login) => login.unitId === unitId);
}

function hasElapsed(instant: string, minutes: number, now: Date): boolean {
  return now.getTime() - Date.parse(instant) >= minutes * 60_000;
}

/** Prefers a unit of the call's zone. */
function findAvailableUnitId(state: DispatchState, call: CallItem): string | undefined {
  const busyUnitIds = listOpenCalls(state)
    .flatMap((openCall) => listOpenAssignments(state, openCall))
    .map((assignment) => assignment.unitId);
  const units = [...state.units.values()].filter(
    ({ id, inService }) => inService !== false && !isTestLoginUnit(id) && !busyUnitIds.includes(id),
  );
  return (units.find((unit) => unit.zoneId === call.zoneId) ?? units[0])?.id;
}

function planDispatch(state: DispatchState, call: CallItem, now: Date): LinkChanges | null {
  const pendingMinutes = getCyclicItem(PENDING_MINUTES_BY_PRIORITY, call.priority - 1);
  if (!hasElapsed(call.createdAt, pendingMinutes, now)) return null;
  const unitId = findAvailableUnitId(state, call);
  if (!unitId) return null;
  return {
    assignments: [{ callId: call.id, unitId, status: 'dispatched', at: now.toISOString() }],
  };
}

function planProgress(
  call: CallItem,
  assignments: AssignmentItem[],
  now: Date,
): LinkChanges | null {
  const at = now.toISOString();
  const sequence = getCallSequence(call);
  const isDue = (assignment: AssignmentItem, status: string, durations: number[]): boolean =>
    assignment.status === status &&
    !isTestLoginUnit(assignment.unitId) &&
    hasElapsed(assignment.at, getCyclicItem(durations, sequence), now);

  for (const assignment of assignments) {
    const { callId, unitId } = assignment;
    if (isDue(assignment, 'dispatched', DISPATCHED_MINUTES)) {
      return { assignments: [{ callId, unitId, status: 'enroute', at }] };
    }
    if (isDue(assignment, 'enroute', EN_ROUTE_MINUTES)) {
      return { assignments: [{ callId, unitId, status: 'onscene', at }] };
    }
  }
  if (!assignments.every((assignment) => isDue(assignment, 'onscene', ON_SCENE_MINUTES)))
    return null;
  return {
    calls: [{ ...call, clearedAt: at, disposition: getCyclicItem(DISPOSITION_CODES, sequence) }],
  };
}

function planNewCall(state: DispatchState, now: Date): LinkChanges | null {
  const isDue = [...state.calls.values()].every((call) =>
    hasElapsed(call.createdAt, NEW_CALL_INTERVAL_MINUTES, now),
  );
  if (!isDue || listOpenCalls(state).length >= MAX_OPEN_CALL_COUNT) return null;
  return buildSimulatedCall(getNextCallSequence(state), now);
}

/** Returns the first change that is due at `now`, or `{}`, which is the link's keep-alive. */
export function planNextChanges(state: DispatchState, now: Date): LinkChanges {
  for (const call of listOpenCalls(state)) {
    if (call.id.startsWith(MANUAL_CALL_ID_PREFIX)) continue;
    const assignments = listOpenAssignments(state, call);
    const changes =
      assignments.length === 0
        ? planDispatch(state, call, now)
        : planProgress(call, assignments, now);
    if (changes) return changes;
  }
  return planNewCall(state, now) ?? {};
}
