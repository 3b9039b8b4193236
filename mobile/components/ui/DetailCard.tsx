import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

interface DetailCardProps {
  title?: string;
  icon?: LucideIcon;
  children: ReactNode;
}

export function DetailCard({ title, icon: Icon, children }: DetailCardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <View style={layoutStyles.row}>
          {Icon && <Icon size={SIZE.smallIcon} color={colors.accent} />}
          <AppText role="heading" variant="heading" style={layoutStyles.fill}>
            {title}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

/** The card directly under a ScreenHeader that has `hasOverlap`. */
export function OverlapCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layoutStyles.contentColumn, styles.overlap]}>
      <View style={[styles.card, styles.overlapCard]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
    boxShadow: shadows.card,
  },
  overlap: { marginTop: -SIZE.headerOverlap, paddingHorizontal: SPACING.lg, zIndex: 1 },
  overlapCard: { padding: SPACING.sm, gap: SPACING.sm },
}));
