import { useAgency } from '@/api/agency';
import { usePrefs } from '@/api/prefs';
import { useUnits } from '@/api/units';
import { isZoneInFilters } from '@/models/filters';

export type FilterField = 'zoneIds' | 'unitIds';

interface FilterOption {
  id: string;
  label: string;
  detail?: string;
}

export function useFilterOptions(field: FilterField, searchText: string): FilterOption[] {
  const [prefs] = usePrefs();
  const { zones, getZoneName } = useAgency();
  const { data: units = [] } = useUnits();

  const options: FilterOption[] =
    field === 'zoneIds'
      ? zones.map(({ id, name }) => ({ id, label: name }))
      : units
          .filter((unit) => isZoneInFilters(unit.zoneId, prefs) || prefs.unitIds.includes(unit.id))
          .map(({ id, zoneId }) => ({ id, label: id, detail: getZoneName(zoneId) }));
  // A chosen zone or unit that the agency has removed still filters, so it must stay removable.
  const removedOptions = prefs[field]
    .filter((id) => !options.some((option) => option.id === id))
    .map((id) => ({ id, label: id, detail: 'No longer in use' }));

  const normalizedText = searchText.trim().toLowerCase();
  return [...removedOptions, ...options].filter(({ label }) =>
    label.toLowerCase().includes(normalizedText),
  );
}
