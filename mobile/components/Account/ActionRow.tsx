import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { useAccountStyles } from './styles';

interface ActionRowProps {
  label: string;
  value: string;
  /** A text button. It moves below the value when large text leaves no room beside it. */
  children: ReactNode;
}

export function ActionRow({ label, value, children }: ActionRowProps): ReactNode {
  const styles = useAccountStyles();
  return (
    <View style={styles.actionRow}>
      <View accessible style={styles.actionRowText}>
        <AppText variant="label">{label}</AppText>
        <AppText>{value}</AppText>
      </View>
      {children}
    </View>
  );
}
