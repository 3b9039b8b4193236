import {
  INITIAL_CURSOR,
  type ActionsReply,
  type FieldAction,
} from '@watchlamp/contract/link/actions';
import type { LinkChanges, LinkItem } from '@watchlamp/contract/link/changes';

export type CallItem = LinkItem<'calls'>;
export type AssignmentItem = LinkItem<'assignments'>;

/** What the stand-in has sent over the link, or what it has read from it. */
export type JournalEntry = { sent: LinkChanges } | { received: ActionsReply };

/** The stand-in's own view of the agency. Like a real system, it never reads Watchlamp's board. */
export interface DispatchState {
  cursor: string;
  calls: Map<string, CallItem>;
  /** The latest status of each unit on each call. */
  assignments: Map<string, AssignmentItem>;
  units: Map<string, LinkItem<'units'>>;
  persons: Map<string, LinkItem<'persons'>>;
}

export function createDispatchState(): DispatchState {
  return {
    cursor: INITIAL_CURSOR,
    calls: new Map(),
    assignments: new Map(),
    units: new Map(),
    persons: new Map(),
  };
}

function applyAssignment(state: DispatchState, assignment: AssignmentItem): void {
  const key = JSON.stringify([assignment.callId, assignment.unitId]);
  const previous = state.assignments.get(key);
  if (!previous || assignment.at >= previous.at) state.assignments.set(key, assignment);
}

function applyFieldAction(state: DispatchState, action: FieldAction): void {
  if (action.kind === 'status') applyAssignment(state, action);
  if (action.kind === 'clear') {
    const call = state.calls.get(action.callId);
    if (call) state.calls.set(call.id, { ...call, clearedAt: action.at });
  }
  if (action.kind === 'unitStatus') {
    const unit = state.units.get(action.unitId);
    if (unit) state.units.set(unit.id, { ...unit, inService: action.status === 'available' });
  }
}

export function applyJournalEntry(state: DispatchState, entry: JournalEntry): void {
  if ('received' in entry) {
    for (const action of entry.received.actions) applyFieldAction(state, action);
    state.cursor = entry.received.cursor;
    return;
  }
  const { calls = [], assignments = [], units = [], persons = [] } = entry.sent;
  for (const call of calls) state.calls.set(call.id, call);
  for (const assignment of assignments) applyAssignment(state, assignment);
  for (const unit of units) state.units.set(unit.id, unit);
  for (const person of persons) state.persons.set(person.id, person);
}

/** Oldest first. */
export function listOpenCalls(state: DispatchState): CallItem[] {
  return [...state.calls.values()]
    .filter((call) => !call.clearedAt)
    .sort((left, right) => left.createdAt.localeCompare(right.createdAt));
}

export function listOpenAssignments(state: DispatchState, call: CallItem): AssignmentItem[] {
  return [...state.assignments.values()].filter(
    ({ callId, status }) => callId === call.id && status !== 'available',
  );
}

/** The part of the call's number after the year. */
export function getCallSequence(call: CallItem): number {
  return Number(call.number.split('-')[1]);
}

export function getNextCallSequence(state: DispatchState): number {
  return Math.max(0, ...[...state.calls.values()].map(getCallSequence)) + 1;
}
