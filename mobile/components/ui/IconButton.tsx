import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles/appearance';
import { OPACITY, RADIUS, SIZE } from '@/styles/theme';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'header' | 'neutral' | 'primary';
  count?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon: Icon, label, onPress, variant = 'neutral', count = 0, isDisabled } = props;
  const { colors, tones, solidTones } = useTheme();
  const { background, foreground } = {
    header: { background: colors.headerButton, foreground: colors.onHeader },
    neutral: tones.neutral,
    primary: solidTones.green,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, { backgroundColor: background }]}>
        <Icon size={SIZE.icon} color={foreground} />
      </View>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: SIZE.roundButton,
    height: SIZE.roundButton,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: OPACITY.disabled },
  badge: { position: 'absolute', top: 0, right: 0 },
});
