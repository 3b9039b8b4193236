import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { CopyButton } from '../ui/CopyButton';
import { useAccountStyles } from './styles';

interface SecretTextProps {
  label: string;
  text: string;
  /** Defaults to `text`. */
  copiedText?: string;
}

export function SecretText({ label, text, copiedText }: SecretTextProps): ReactNode {
  const styles = useAccountStyles();
  return (
    <View style={styles.secret}>
      <View style={styles.secretText}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="monospace" selectable testID={label}>
          {text}
        </AppText>
      </View>
      <CopyButton label={`Copy ${label.toLowerCase()}`} text={copiedText ?? text} />
    </View>
  );
}
