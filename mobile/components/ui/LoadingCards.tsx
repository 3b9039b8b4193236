import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook } from '@/styles/appearance';
import { OPACITY, RADIUS, SPACING } from '@/styles/theme';
import { layoutStyles } from './layoutStyles';

const PULSE_DURATION_MS = 800;
const LINE_WIDTHS = ['55%', '80%', '35%'] as const;

interface LoadingCardsProps {
  count?: number;
  /** Inside a container that already has padding. */
  isInline?: boolean;
}

export function LoadingCards({ count = 4, isInline }: LoadingCardsProps): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(OPACITY.disabled, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[layoutStyles.contentColumn, styles.list, !isInline && styles.padded, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: SPACING.sm },
  padded: { padding: SPACING.lg },
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.listCard,
    backgroundColor: colors.card,
  },
  line: { height: SPACING.md, borderRadius: RADIUS.tag, backgroundColor: colors.skeleton },
}));
