import type { Call } from '@watchlamp/contract/calls';
import type { PrefsUpdate } from '@watchlamp/contract/prefs';
import type { Unit } from '@watchlamp/contract/units';

/** An empty selection means "all". */
function isSelected(id: string, selectedIds: string[]): boolean {
  return selectedIds.length === 0 || selectedIds.includes(id);
}

export function isZoneInFilters(zoneId: string, prefs: PrefsUpdate): boolean {
  return isSelected(zoneId, prefs.zoneIds);
}

/** A pending call has no unit to match, and stays so that somebody sees it waiting. */
export function isCallInFilters(call: Call, prefs: PrefsUpdate): boolean {
  if (!isZoneInFilters(call.zoneId, prefs)) return false;
  return (
    call.units.length === 0 || call.units.some((unit) => isSelected(unit.unitId, prefs.unitIds))
  );
}

export function isUnitInFilters(unit: Unit, prefs: PrefsUpdate): boolean {
  return isZoneInFilters(unit.zoneId, prefs) && isSelected(unit.id, prefs.unitIds);
}

export function countActiveFilters(prefs: PrefsUpdate): number {
  return prefs.zoneIds.length + prefs.unitIds.length + Number(prefs.onlyMyCalls);
}

export function toggleId(selectedIds: string[], id: string): string[] {
  return selectedIds.includes(id)
    ? selectedIds.filter((other) => other !== id)
    : [...selectedIds, id];
}
