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

interface StatusChipsProps {
  units: Unit[];
  selectedFilter: UnitListFilter;
  onSelect: (filter: UnitListFilter) => void;
}

function StatusChip({
  units,
  selectedFilter,
  onSelect,
  filter,
  label,
}: StatusChipsProps & (typeof UNIT_LIST_FILTERS)[number]): ReactNode {
  const styles = useUnitsStyles();
  const { tones, solidTones } = useTheme();
  const count = countUnits(units, filter, useTickMs());
  const isSelected = filter === selectedFilter;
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

export function StatusChips(props: StatusChipsProps): ReactNode {
  const styles = useUnitsStyles();
  return (
    <OverlapCard>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.chipScroller}>
        <View role="radiogroup" aria-label="Status" style={styles.chips}>
          {UNIT_LIST_FILTERS.map((entry) => (
            <StatusChip key={entry.filter} {...props} {...entry} />
          ))}
        </View>
      </ScrollView>
    </OverlapCard>
  );
}
