import { unitStatusSchema, type Unit } from '@watchlamp/contract/units';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTickMs } from '@/api/connection';
import { countUnits, type UnitListFilter } from '@/models/unit';
import { useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, SIZE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { OverlapCard } from '../ui/DetailCard';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';
import { STATUS_PRESENTATION } from './statusPresentation';
import { useUnitsStyles } from './styles';

export const UNIT_LIST_FILTERS: { filter: UnitListFilter; label: string }[] = [
  { filter: 'all', label: 'All' },
  { filter: 'expired', label: 'Expired' },
  ...unitStatusSchema.options.map((filter) => ({
    filter,
    label: STATUS_PRESENTATION[filter].label,
  })),
];

interface StatusChipProps {
  filter: UnitListFilter;
  label: string;
  count: number;
  isSelected: boolean;
  onSelect: (filter: UnitListFilter) => void;
}

function StatusChip({ filter, label, count, isSelected, onSelect }: StatusChipProps): ReactNode {
  const styles = useUnitsStyles();
  const { tones, solidTones } = useTheme();
  const isUrgent = filter === 'expired' && count > 0;
  const tone = isSelected
    ? solidTones[isUrgent ? 'red' : 'green']
    : tones[isUrgent ? 'red' : 'neutral'];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(filter)}
      style={[layoutStyles.row, styles.chip, { backgroundColor: tone.background }]}
    >
      {filter === 'expired' && <AlarmClock size={SIZE.smallIcon} color={tone.foreground} />}
      <AppText
        variant="control"
        color={tone.foreground}
        maxScale={MAX_TEXT_SCALE.control}
      >{`${label} ${count}`}</AppText>
    </Touchable>
  );
}

interface StatusChipsProps {
  units: Unit[];
  selectedFilter: UnitListFilter;
  onSelect: (filter: UnitListFilter) => void;
}

export function StatusChips({ units, selectedFilter, onSelect }: StatusChipsProps): ReactNode {
  const styles = useUnitsStyles();
  const counts = countUnits(units, useTickMs());
  return (
    <OverlapCard>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.chipScroller}>
        <View role="radiogroup" aria-label="Status" style={styles.chips}>
          {UNIT_LIST_FILTERS.map(({ filter, label }) => (
            <StatusChip
              key={filter}
              filter={filter}
              label={label}
              count={counts[filter]}
              isSelected={filter === selectedFilter}
              onSelect={onSelect}
            />
          ))}
        </View>
      </ScrollView>
    </OverlapCard>
  );
}
