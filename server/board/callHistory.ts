import type { TimelineEntry } from '@watchlamp/contract/callDetail';
import type { AssignmentStatus, CallUnit } from '@watchlamp/contract/calls';
import type { StatusTimers } from '@watchlamp/contract/timers';

/** Facts with the same `at` apply in this order. */
const FACT_KINDS = [
  'reopened',
  'dispatched',
  'enroute',
  'onscene',
  'delivered',
  'acknowledged',
  'checkedIn',
  'available',
  'cleared',
] as const;

/** Something that happened on a call. Facts are only ever added, in any order. */
export interface CallFact {
  callId: string;
  /** Null for `cleared` and `reopened`. */
  unitId: string | null;
  kind: (typeof FACT_KINDS)[number];
  at: string;
  timerMinutes: number | null;
  disposition: string | null;
  /** For a fact from the field, the start of the assignment that the officer acted on. */
  assignedAt: string | null;
}

export interface ReleasedAssignment {
  unitId: string;
  assignedAt: string;
  releasedAt: string;
}

export interface CallHistory {
  clearing: { at: string; disposition: string | null } | null;
  openUnits: Map<string, CallUnit>;
  released: ReleasedAssignment[];
  timeline: TimelineEntry[];
}

interface ReplayState extends CallHistory {
  reopenedAt: string | null;
  /** The latest status of each unit, until its release. */
  statusFacts: Map<string, CallFact>;
}

type UnitFact = CallFact & { unitId: string };

/** Instants from the database are UTC ISO strings, whose text order is their time order. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function compareFacts(left: CallFact, right: CallFact): number {
  return (
    compareText(left.at, right.at) ||
    FACT_KINDS.indexOf(left.kind) - FACT_KINDS.indexOf(right.kind) ||
    compareText(left.unitId ?? '', right.unitId ?? '')
  );
}

function releaseUnit(state: ReplayState, unitId: string, releasedAt: string): void {
  const unit = state.openUnits.get(unitId);
  if (unit) state.released.push({ unitId, assignedAt: unit.assignedAt, releasedAt });
  state.openUnits.delete(unitId);
  state.statusFacts.delete(unitId);
}

/** Of several clearings with no reopening between them, the latest stands. */
function applyClearing(state: ReplayState, { at, disposition }: CallFact): void {
  if (state.clearing) {
    const entryIndex = state.timeline.findLastIndex((entry) => entry.kind === 'cleared');
    state.timeline.splice(entryIndex, 1);
  }
  for (const unitId of state.openUnits.keys()) releaseUnit(state, unitId, at);
  state.clearing = { at, disposition: disposition ?? state.clearing?.disposition ?? null };
  state.timeline.push({ kind: 'cleared', at, unitId: null });
}

function applyReopening(state: ReplayState, { at }: CallFact): void {
  if (!state.clearing) return;
  state.clearing = null;
  state.reopenedAt = at;
  state.statusFacts.clear();
  state.timeline.push({ kind: 'reopened', at, unitId: null });
}

function applyStatus(
  state: ReplayState,
  fact: UnitFact,
  status: AssignmentStatus,
  timers: StatusTimers,
): void {
  const { unitId, at } = fact;
  const previousFact = state.statusFacts.get(unitId);
  const isRepeat = previousFact?.kind === status;
  const isEchoOfFieldStatus = isRepeat && previousFact.assignedAt && fact.timerMinutes === null;
  if (isEchoOfFieldStatus) return;
  if (!isRepeat) state.timeline.push({ kind: status, at, unitId });
  state.statusFacts.set(unitId, fact);

  if (state.clearing) {
    const wasAssigned = state.released.some((assignment) => assignment.unitId === unitId);
    if (!wasAssigned) state.released.push({ unitId, assignedAt: at, releasedAt: at });
    return;
  }
  const previousUnit = state.openUnits.get(unitId);
  state.openUnits.set(unitId, {
    unitId,
    status,
    assignedAt: previousUnit?.assignedAt ?? fact.assignedAt ?? at,
    statusChangedAt: at,
    timerMinutes: fact.timerMinutes ?? timers[status],
    checkedInAt: null,
    delivery: fact.assignedAt ? 'acknowledged' : (previousUnit?.delivery ?? 'notReached'),
  });
}

/** A delivery or check-in for an earlier assignment says nothing about a later one. */
function findReportedUnit(state: ReplayState, fact: UnitFact): CallUnit | undefined {
  const unit = state.openUnits.get(fact.unitId);
  return unit && fact.assignedAt && unit.assignedAt <= fact.assignedAt ? unit : undefined;
}

function applyUnitFact(state: ReplayState, fact: UnitFact, timers: StatusTimers): void {
  const { kind, at, unitId } = fact;
  // With dispatch's clock behind, a field fact can sort after a reopening that followed it.
  if (fact.assignedAt && state.reopenedAt && fact.assignedAt < state.reopenedAt) {
    if (kind !== 'delivered') state.timeline.push({ kind, at, unitId });
    return;
  }
  const reportedUnit = findReportedUnit(state, fact);
  switch (kind) {
    case 'dispatched':
    case 'enroute':
    case 'onscene':
      applyStatus(state, fact, kind, timers);
      break;
    case 'available':
      if (state.statusFacts.has(unitId)) state.timeline.push({ kind, at, unitId });
      releaseUnit(state, unitId, at);
      break;
    case 'delivered':
      if (reportedUnit?.delivery === 'notReached') reportedUnit.delivery = kind;
      break;
    case 'acknowledged':
      if (reportedUnit) reportedUnit.delivery = kind;
      state.timeline.push({ kind, at, unitId });
      break;
    case 'checkedIn':
      if (reportedUnit) reportedUnit.checkedInAt = at;
      state.timeline.push({ kind, at, unitId });
      break;
  }
}

/** Replays the facts of one call in time order, so the result is independent of arrival order. */
export function replayCallFacts(facts: CallFact[], timers: StatusTimers): CallHistory {
  const state: ReplayState = {
    clearing: null,
    openUnits: new Map(),
    released: [],
    timeline: [],
    reopenedAt: null,
    statusFacts: new Map(),
  };
  for (const fact of facts.toSorted(compareFacts)) {
    if (fact.unitId !== null) applyUnitFact(state, { ...fact, unitId: fact.unitId }, timers);
    else if (fact.kind === 'cleared') applyClearing(state, fact);
    else applyReopening(state, fact);
  }
  return state;
}
