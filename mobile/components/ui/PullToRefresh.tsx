import { useState, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/styles/appearance';

interface PullToRefreshProps extends Partial<RefreshControlProps> {
  refresh: () => Promise<unknown>;
}

/** On Android the scroll view passes itself in as `children`, so the other props are forwarded. */
export function PullToRefresh({ refresh, ...controlProps }: PullToRefreshProps): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
