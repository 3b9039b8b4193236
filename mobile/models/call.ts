import { ASSIGNMENT_STATUSES, type Call, type CallUnit } from '@watchlamp/contract/calls';
import type { PrefsUpdate } from '@watchlamp/contract/prefs';
import { isCallInFilters } from './filters';

const SECTION_NAMES = ['mine', 'pending', ...ASSIGNMENT_STATUSES] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export interface CallSection {
  name: SectionName;
  calls: Call[];
}

export function findAssignment(call: Call, unitId: string | null): CallUnit | undefined {
  return call.units.find((unit) => unit.unitId === unitId);
}

/** A call is as far along as its least advanced unit. */
export function getCallProgress(call: Call): Exclude<SectionName, 'mine'> {
  const leastAdvancedStatus = ASSIGNMENT_STATUSES.find((status) =>
    call.units.some((unit) => unit.status === status),
  );
  return leastAdvancedStatus ?? 'pending';
}

/** The server writes every instant in UTC at one length, so instants sort as strings. */
function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** The id breaks ties, so that the order does not depend on which call arrived first. */
export function compareCallsByUrgency(left: Call, right: Call): number {
  return (
    left.priority - right.priority ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

/** The user's own calls ignore the filters: an officer sent out of zone must still see the call. */
export function groupCalls(
  calls: Call[],
  unitId: string | null,
  prefs: PrefsUpdate,
): CallSection[] {
  const callsBySection: Record<SectionName, Call[]> = {
    mine: [],
    pending: [],
    dispatched: [],
    enroute: [],
    onscene: [],
  };
  for (const call of calls) {
    if (findAssignment(call, unitId)) callsBySection.mine.push(call);
    else if (isCallInFilters(call, prefs)) {
      callsBySection[getCallProgress(call)].push(call);
    }
  }
  return SECTION_NAMES.map((name) => ({
    name,
    calls: callsBySection[name].sort(compareCallsByUrgency),
  })).filter((section) => section.calls.length > 0);
}

export function formatAddress(call: Pick<Call, 'address'>): string {
  return call.address || 'Location unknown';
}
