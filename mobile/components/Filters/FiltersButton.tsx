import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useAgency } from '@/api/agency';
import { usePrefs } from '@/api/prefs';
import { countActiveFilters } from '@/models/filters';
import { formatCount } from '@/models/plural';
import { IconButton } from '../ui/IconButton';

export function useFilterSummary(): string {
  const [{ zoneIds, unitIds }] = usePrefs();
  const { getZoneName } = useAgency();
  const zoneText =
    zoneIds.length > 1 ? formatCount(zoneIds.length, 'zone') : zoneIds.map(getZoneName).join();
  const unitText = unitIds.length > 0 ? formatCount(unitIds.length, 'chosen unit') : '';
  return [zoneText, unitText].filter(Boolean).join(', ') || 'All zones';
}

export function FiltersButton(): ReactNode {
  const [prefs] = usePrefs();
  const count = countActiveFilters(prefs);
  return (
    <IconButton
      icon={SlidersHorizontal}
      label={count > 0 ? `Filters, ${count} on` : 'Filters'}
      count={count}
      variant="header"
      onPress={() => router.navigate('/filters')}
    />
  );
}
