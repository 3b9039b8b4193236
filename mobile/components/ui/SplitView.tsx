import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStylesHook } from '@/styles/appearance';
import { SIZE, SPACING } from '@/styles/theme';
import { EmptyState } from './EmptyState';
import { layoutStyles } from './layoutStyles';
import { useIsSplit } from './useSplitLayout';

interface SplitViewProps {
  /** Shown beside the list on a wide screen. On a narrow one the caller pushes a route instead. */
  detail: ReactNode;
  /** The list. The tab bar floats over this pane only. */
  children: ReactNode;
}

export function SplitView({ detail, children }: SplitViewProps): ReactNode {
  const isSplit = useIsSplit();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={isSplit ? styles.listPane : layoutStyles.fill}>{children}</View>
      {isSplit && (
        <View style={layoutStyles.fill}>
          <BottomTabBarHeightContext value={undefined}>{detail}</BottomTabBarHeightContext>
        </View>
      )}
    </View>
  );
}

/** The detail pane while nothing is chosen. It has no header, so it colors the status bar itself. */
export function EmptyPane(props: ComponentProps<typeof EmptyState>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <SafeAreaView edges={['top']} style={styles.statusBar} />
      <View style={styles.emptyPane}>
        <EmptyState {...props} />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors, headerGradient }) => ({
  container: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  listPane: { width: SIZE.listPane },
  emptyPane: { flex: 1, justifyContent: 'center' },
  statusBar: { backgroundColor: headerGradient[0] },
}));
