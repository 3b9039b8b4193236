import { ASSIGNMENT_STATUSES, type CallUnit } from '@watchlamp/contract/calls';
import type { StatusTimers } from '@watchlamp/contract/timers';
import type { Unit } from '@watchlamp/contract/units';
import { compareText } from './callHistory';

interface OpenAssignment {
  callId: string;
  callUnit: CallUnit;
}

export interface UnitSource {
  id: string;
  previous: Unit | null;
  /** Null for a unit that is known from assignments only. */
  rosterZoneId: string | null;
  /** Null if every call of the unit was removed. */
  firstCallZoneId: string | null;
  openAssignments: OpenAssignment[] | null;
  lastAssignedAt: string | null;
  lastReleasedAt: string | null;
  firstReportedAt: string | null;
  /** The latest out-of-service report, unless an in-service report follows it. */
  outOfServiceAt: string | null;
  /** The first of the latest run of equal service reports, if the unit was ever out of service. */
  serviceChangedAt: string | null;
  checkedInAt: string | null;
  removedAt: string | null;
}

/** The most advanced assignment comes first, and the older one on a tie. */
function compareAssignments(left: OpenAssignment, right: OpenAssignment): number {
  return (
    ASSIGNMENT_STATUSES.indexOf(right.callUnit.status) -
      ASSIGNMENT_STATUSES.indexOf(left.callUnit.status) ||
    compareText(left.callUnit.assignedAt, right.callUnit.assignedAt) ||
    compareText(left.callId, right.callId)
  );
}

/** Null stands for "never". */
function isLater(instant: string | null, other: string | null): boolean {
  return instant !== null && (other === null || instant > other);
}

/** A dispatch ends a run of out-of-service reports, which `serviceChangedAt` does not reflect. */
function getOutOfServiceStart(source: UnitSource): string | null {
  const { previous, serviceChangedAt, lastAssignedAt } = source;
  if (isLater(serviceChangedAt, lastAssignedAt)) return serviceChangedAt;
  const previousStart = previous?.status === 'outofservice' ? previous.statusChangedAt : null;
  return isLater(previousStart, lastAssignedAt) ? previousStart : source.outOfServiceAt;
}

/** Returns null for a unit that was removed or never reported. */
export function deriveUnit(source: UnitSource, timers: StatusTimers): Unit | null {
  const { id, rosterZoneId, lastAssignedAt, lastReleasedAt } = source;
  const zoneId = rosterZoneId ?? source.firstCallZoneId ?? '';

  const [current] = source.openAssignments?.toSorted(compareAssignments) ?? [];
  if (current) {
    const { status, statusChangedAt, timerMinutes, checkedInAt } = current.callUnit;
    const currentCallId = current.callId;
    return { id, zoneId, status, statusChangedAt, timerMinutes, checkedInAt, currentCallId };
  }

  // Dispatching a unit puts it back in service.
  const status = isLater(source.outOfServiceAt, lastAssignedAt) ? 'outofservice' : 'available';
  const serviceChangedAt =
    status === 'outofservice' ? getOutOfServiceStart(source) : source.serviceChangedAt;
  const isListed = rosterZoneId !== null || isLater(lastAssignedAt, source.removedAt);
  const statusChangedAt = isLater(serviceChangedAt, lastReleasedAt)
    ? serviceChangedAt
    : (lastReleasedAt ?? source.firstReportedAt);
  if (!isListed || statusChangedAt === null) return null;

  return {
    id,
    zoneId,
    status,
    statusChangedAt,
    timerMinutes: timers[status],
    checkedInAt: isLater(source.checkedInAt, statusChangedAt) ? source.checkedInAt : null,
    currentCallId: null,
  };
}
