import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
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

export function SwitchRow({ hint, ...switchProps }: SwitchProps & { hint: string }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText variant="strong">{switchProps.label}</AppText>
        <AppText variant="secondary">{hint}</AppText>
      </View>
      <ThemedSwitch {...switchProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
