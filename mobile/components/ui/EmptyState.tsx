import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '@/models/apiError';
import { useTheme } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING, type ToneName } from '@/styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { layoutStyles } from './layoutStyles';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  tone?: ToneName;
  /** The button that leads onward. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  tone = 'green',
  children,
}: EmptyStateProps): ReactNode {
  const { border, foreground } = useTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: border }]}>
        <Icon size={SIZE.largeIcon} color={foreground} />
      </View>
      <View style={layoutStyles.tightStack}>
        <AppText variant="heading" style={layoutStyles.centeredText}>
          {title}
        </AppText>
        <AppText variant="secondary" style={layoutStyles.centeredText}>
          {hint}
        </AppText>
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={CircleAlert} tone="red" title={title} hint={getErrorMessage(error)}>
      <Button label="Retry" icon={RotateCw} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: SIZE.formWidth,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  circle: {
    width: SIZE.iconCircle,
    height: SIZE.iconCircle,
    borderRadius: RADIUS.round,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { alignSelf: 'center', maxWidth: '100%', gap: SPACING.sm },
});
