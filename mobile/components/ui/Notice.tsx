import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { useIosAnnouncement } from './useIosAnnouncement';

const DEFAULT_ICONS = { neutral: Info, green: Info, amber: TriangleAlert, red: CircleAlert };

interface NoticeProps {
  tone: keyof typeof DEFAULT_ICONS;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** Buttons that respond to the notice. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactNode {
  const { background, border, foreground } = useTheme().tones[tone];
  const Icon = icon ?? DEFAULT_ICONS[tone];
  useIosAnnouncement(tone === 'red' ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.notice, { backgroundColor: background, borderColor: border }]}>
      <View
        accessible
        role={tone === 'red' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.row}
      >
        <View style={styles.icon}>
          <Icon size={SIZE.smallIcon} color={foreground} />
        </View>
        <View style={layoutStyles.fill}>
          {title ? (
            <AppText variant="strong" color={foreground}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="secondary" color={foreground}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, gap: SPACING.md, borderRadius: RADIUS.control, borderWidth: 1 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 1 },
});
