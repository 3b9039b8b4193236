import { unitsSnapshotSchema, type Unit, type UnitStatus } from '@watchlamp/contract/units';
import { getTimerDeadlineMs, isTimerExpired } from './timer';

const SORT_KEY_DIGIT_COUNT = 10;

export type UnitListFilter = UnitStatus | 'all' | 'expired';

export function matchesUnitListFilter(unit: Unit, filter: UnitListFilter, nowMs: number): boolean {
  if (filter === 'all') return true;
  return filter === 'expired' ? isTimerExpired(unit, nowMs) : unit.status === filter;
}

/** Sorts U2 before U12. Intl.Collator can do this too, but crosses into native code per comparison. */
export function sortByNaturalId<Entity extends { id: string }>(entities: Entity[]): Entity[] {
  return entities
    .map((entity) => ({
      entity,
      sortKey: entity.id.replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0')),
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ entity }) => entity);
}

/** Cached units are kept in id order, so that no screen sorts them again on each event. */
export const sortedUnitsSchema = unitsSnapshotSchema.transform((snapshot) => ({
  ...snapshot,
  units: sortByNaturalId(snapshot.units),
}));

/** Expired timers come first, the longest overdue at the top. The other units keep their order. */
export function sortExpiredFirst(units: Unit[], nowMs: number): Unit[] {
  const expiredUnits = units
    .filter((unit) => isTimerExpired(unit, nowMs))
    .sort((left, right) => getTimerDeadlineMs(left) - getTimerDeadlineMs(right));
  return [...expiredUnits, ...units.filter((unit) => !isTimerExpired(unit, nowMs))];
}

/** How many of `units` each filter selects. One pass, because it runs on every event. */
export function countUnits(units: Unit[], nowMs: number): Record<UnitListFilter, number> {
  const counts = {
    all: units.length,
    expired: 0,
    available: 0,
    dispatched: 0,
    enroute: 0,
    onscene: 0,
    outofservice: 0,
  };
  for (const unit of units) {
    counts[unit.status]++;
    if (isTimerExpired(unit, nowMs)) counts.expired++;
  }
  return counts;
}
