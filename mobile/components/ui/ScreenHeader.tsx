import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, RADIUS, SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';

export interface ScreenHeaderProps {
  title: string;
  /** Adds the back button. Usually `navigateBack`. */
  onBack?: () => void;
  /** For a title that comes from data and can be long. */
  hasSmallTitle?: boolean;
  /** IconButtons with the `header` variant. */
  actions?: ReactNode;
  /** Leaves room for an OverlapCard. */
  hasOverlap?: boolean;
  isStale?: boolean;
  /** The line under the title. */
  children?: ReactNode;
}

/** Signed-in screens use LiveHeader, which adds the state of the connection. */
export function ScreenHeader(props: ScreenHeaderProps): ReactNode {
  const { title, onBack, hasSmallTitle, actions, hasOverlap, isStale, children } = props;
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={isStale ? theme.staleHeaderGradient : theme.headerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.header,
        { paddingTop: insets.top + SPACING.sm },
        hasOverlap && styles.overlapped,
      ]}
    >
      <View style={[layoutStyles.contentColumn, styles.content]}>
        <View style={styles.titleRow}>
          {onBack && (
            <IconButton icon={ChevronLeft} label="Back" variant="header" onPress={onBack} />
          )}
          <AppText
            role="heading"
            variant={hasSmallTitle ? 'title' : 'screenTitle'}
            color={theme.colors.onHeader}
            maxScale={MAX_TEXT_SCALE.bar}
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  overlapped: { paddingBottom: SIZE.headerOverlap + SPACING.sm },
  content: { paddingHorizontal: SPACING.md },
  titleRow: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
});
