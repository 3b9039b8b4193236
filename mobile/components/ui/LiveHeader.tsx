import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useConnectionProblem } from '@/api/connection';
import { useRuntime } from '@/api/context';
import type { ConnectionState } from '@/stores/connection';
import { createStylesHook, useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, RADIUS, SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useIosAnnouncement } from './useIosAnnouncement';

const PROBLEM_ICONS: Record<ConnectionState['status'], LucideIcon> = {
  connecting: RefreshCw,
  offline: WifiOff,
  live: RadioTower,
};

interface LiveHeaderProps extends Omit<ScreenHeaderProps, 'isStale' | 'children'> {
  subtitle: string;
  /** For data that no event updates, which must not be labeled Live. */
  isSnapshot?: boolean;
}

/** The banner replaces the subtitle at the same height, so nothing moves when it appears. */
export function LiveHeader({ subtitle, isSnapshot, ...headerProps }: LiveHeaderProps): ReactNode {
  const { colors, solidTones } = useTheme();
  const styles = useStyles();
  const { connectionStore } = useRuntime();
  const status = useStore(connectionStore, (state) => state.status);
  const problem = useConnectionProblem();
  const ProblemIcon = PROBLEM_ICONS[status];
  // A screen behind another one renders no events or ticks, and a swipe back uncovers it.
  const isFocused = useIsFocused();
  useIosAnnouncement(isFocused ? problem : null);

  return (
    <ScreenHeader {...headerProps} isStale={problem !== null}>
      {problem === null ? (
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color={colors.onHeader}
            maxScale={MAX_TEXT_SCALE.bar}
            style={layoutStyles.fill}
          >
            {subtitle}
          </AppText>
          {isFocused && !isSnapshot && (
            <>
              <View style={styles.liveDot} />
              <AppText variant="control" color={colors.onHeader} maxScale={MAX_TEXT_SCALE.bar}>
                Live
              </AppText>
            </>
          )}
        </View>
      ) : (
        <View accessible role="alert" aria-live="polite" style={[styles.line, styles.banner]}>
          <ProblemIcon size={SIZE.smallIcon} color={solidTones.amber.foreground} />
          <AppText
            variant="control"
            color={solidTones.amber.foreground}
            maxScale={MAX_TEXT_SCALE.bar}
            style={layoutStyles.fill}
          >
            {problem}
          </AppText>
        </View>
      )}
    </ScreenHeader>
  );
}

const useStyles = createStylesHook(({ colors, solidTones }) => ({
  line: {
    minHeight: SIZE.statusLine,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  banner: {
    marginHorizontal: SPACING.xs,
    borderRadius: RADIUS.tag,
    backgroundColor: solidTones.amber.background,
  },
  liveDot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.liveIndicator,
  },
}));
