import type { Unit, UnitStatus } from '@watchlamp/contract/units';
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

/** Expired timers come first, the longest overdue at the top. */
export function sortUnits(units: Unit[], nowMs: number): Unit[] {
  const sortedUnits = sortByNaturalId(units);
  const expiredUnits = sortedUnits
    .filter((unit) => isTimerExpired(unit, nowMs))
    .sort((left, right) => getTimerDeadlineMs(left) - getTimerDeadlineMs(right));
  return [...expiredUnits, ...sortedUnits.filter((unit) => !isTimerExpired(unit, nowMs))];
}

export function countUnits(units: Unit[], filter: UnitListFilter, nowMs: number): number {
  return units.filter((unit) => matchesUnitListFilter(unit, filter, nowMs)).length;
}
