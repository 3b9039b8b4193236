import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, useTheme } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** Decorative: the control that it sits on states the count in its own label. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="tag" color={colors.card} maxScale={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    minWidth: SIZE.smallIcon,
    height: SIZE.smallIcon,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
}));
