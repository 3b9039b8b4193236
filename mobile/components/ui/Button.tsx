import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout, useTheme } from '@/styles/appearance';
import {
  MAX_TEXT_SCALE,
  OPACITY,
  RADIUS,
  SIZE,
  SPACING,
  type Theme,
  type Tone,
} from '@/styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'destructive' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For several buttons in a row that must stay on one line. */
  isDense?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonTone({ colors, tones, solidTones }: Theme, variant: ButtonVariant): Tone {
  return {
    primary: solidTones.green,
    secondary: tones.green,
    neutral: tones.neutral,
    destructive: tones.red,
    link: { background: 'transparent', border: 'transparent', foreground: colors.accent },
  }[variant];
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    icon: Icon,
    variant = 'primary',
    isBusy = false,
    isDisabled = false,
    isDense,
  } = props;
  const tone = getButtonTone(useTheme(), variant);
  const { isNarrow, textScale } = useLayout();
  const hasRoomForIcon = !isDense || (textScale <= 1 && !isNarrow);
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={props.onPress}
      style={[
        styles.button,
        { backgroundColor: tone.background, borderColor: tone.border },
        isDense && styles.dense,
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={tone.foreground} />}
      {!isBusy && hasRoomForIcon && Icon && <Icon size={SIZE.smallIcon} color={tone.foreground} />}
      {!(isBusy && isDense) && (
        <AppText
          variant={isDense ? 'control' : 'strong'}
          color={tone.foreground}
          maxScale={isDense ? MAX_TEXT_SCALE.bar : MAX_TEXT_SCALE.control}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  dense: { flexGrow: 1, flexBasis: 0, paddingHorizontal: SPACING.xxs, gap: SPACING.xs },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1, textAlign: 'center' },
});
