import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

interface LabeledValueProps {
  label: string;
  value: string;
  /** Icon buttons that act on the value. */
  children?: ReactNode;
}

export function LabeledValue({ label, value, children }: LabeledValueProps): ReactNode {
  return (
    <View style={styles.row}>
      <View accessible style={layoutStyles.fill}>
        <AppText variant="label">{label}</AppText>
        <AppText selectable>{value}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
