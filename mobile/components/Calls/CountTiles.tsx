import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTickMs } from '@/api/connection';
import { useFilteredUnits } from '@/api/units';
import { countUnits, type UnitListFilter } from '@/models/unit';
import { useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, SIZE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { OverlapCard } from '../ui/DetailCard';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';
import { useCallsStyles } from './styles';

interface TileProps {
  icon: LucideIcon;
  label: string;
  /** Null while loading. */
  count: number | null;
  isSelected?: boolean;
  isUrgent?: boolean;
  onPress: () => void;
}

function Tile({ icon: Icon, label, count, isSelected, isUrgent, onPress }: TileProps): ReactNode {
  const styles = useCallsStyles();
  const { colors, tones } = useTheme();
  const urgentColor = isUrgent ? tones.red.foreground : undefined;
  return (
    <Touchable
      aria-label={`${label}: ${count ?? 'loading'}`}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile, isUrgent && styles.urgentTile]}
    >
      <View style={layoutStyles.row}>
        <Icon size={SIZE.smallIcon} color={urgentColor ?? colors.accent} />
        <AppText variant="title" color={urgentColor} maxScale={MAX_TEXT_SCALE.bar}>
          {count ?? '–'}
        </AppText>
      </View>
      <AppText
        variant="tag"
        color={urgentColor ?? colors.secondaryText}
        maxScale={MAX_TEXT_SCALE.bar}
        style={layoutStyles.centeredText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function showUnits(filter: UnitListFilter): void {
  router.navigate({ pathname: '/units', params: { filter } });
}

interface CountTilesProps {
  pendingCount: number | null;
  isPendingOnly: boolean;
  onTogglePendingOnly: () => void;
}

export function CountTiles({
  pendingCount,
  isPendingOnly,
  onTogglePendingOnly,
}: CountTilesProps): ReactNode {
  const styles = useCallsStyles();
  const units = useFilteredUnits();
  const nowMs = useTickMs();
  const counts = units && countUnits(units, nowMs);
  return (
    <OverlapCard>
      <View style={styles.tiles}>
        <Tile
          icon={Hourglass}
          label="Pending calls"
          count={pendingCount}
          isSelected={isPendingOnly}
          onPress={onTogglePendingOnly}
        />
        <Tile
          icon={CarFront}
          label="Units available"
          count={counts?.available ?? null}
          onPress={() => showUnits('available')}
        />
        <Tile
          icon={AlarmClock}
          label="Expired timers"
          count={counts?.expired ?? null}
          isUrgent={Boolean(counts?.expired)}
          onPress={() => showUnits('expired')}
        />
      </View>
    </OverlapCard>
  );
}
