import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '@/styles/appearance';
import { SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ThemedSwitch({ label, value, onChange }: SwitchProps): ReactNode {
  const { colors, solidTones } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={SPACING.md}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.controlBorder, true: solidTones.green.background }}
      ios_backgroundColor={colors.controlBorder}
    />
  );
}

/** The whole row is the touch target. Screen readers and keyboards use the switch itself. */
export function SwitchRow({ hint, ...switchProps }: SwitchProps & { hint?: string }): ReactNode {
  const { label, value, onChange } = switchProps;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText variant="strong">{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </View>
      <ThemedSwitch {...switchProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
