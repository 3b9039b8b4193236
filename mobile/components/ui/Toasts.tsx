import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { getErrorMessage } from '@/models/apiError';
import { useTheme } from '@/styles/appearance';
import { SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { Frost } from './Frost';
import { layoutStyles } from './layoutStyles';

const TOAST_KINDS = {
  success: { icon: CircleCheck, tone: 'green', durationMs: 2500 },
  warning: { icon: TriangleAlert, tone: 'amber', durationMs: 4000 },
  error: { icon: CircleX, tone: 'red', durationMs: 8000 },
} as const;
type ToastKind = keyof typeof TOAST_KINDS;

/** A toast that confirms a sheet's action must outlive the sheet, whose host unmounts with it. */
const HOST_HANDOVER_DELAY_MS = 100;

export function showToast(kind: ToastKind, title: string, message?: string): void {
  const params = {
    type: kind,
    text1: title,
    text2: message,
    visibilityTime: TOAST_KINDS[kind].durationMs,
  };
  setTimeout(() => Toast.show(params), HOST_HANDOVER_DELAY_MS);
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

export function showErrorToast(title: string, error: unknown): void {
  showToast('error', title, getErrorMessage(error));
}

interface ToastCardProps {
  kind: ToastKind;
  isVisible: boolean;
  text1?: string;
  text2?: string;
  hide: () => void;
}

function ToastCard({ kind, isVisible, text1, text2, hide }: ToastCardProps): ReactNode {
  const { tones } = useTheme();
  const { icon: Icon, tone } = TOAST_KINDS[kind];
  // The library parks a hidden toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    // A toast covers the header's buttons, so a tap dismisses it.
    <Pressable role="status" onPress={() => hide()} style={styles.target}>
      <Frost style={styles.toast}>
        <View>
          <Icon size={SIZE.icon} color={tones[tone].foreground} />
        </View>
        <View style={layoutStyles.shrink}>
          <AppText variant="strong">{text1}</AppText>
          {text2 ? <AppText variant="secondary">{text2}</AppText> : null}
        </View>
      </Frost>
    </Pressable>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  success: (params) => <ToastCard kind="success" {...params} />,
  warning: (params) => <ToastCard kind="warning" {...params} />,
  error: (params) => <ToastCard kind="error" {...params} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  target: { maxWidth: SIZE.formWidth, marginHorizontal: SPACING.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
