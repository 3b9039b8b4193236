import { useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { navigateBack } from './navigation';
import { ScreenHeader } from './ScreenHeader';
import { ScrollingContent } from './ScrollingContent';

function ScreenFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  const queryClient = useQueryClient();

  /** The screen's own cached data may be the cause. The board, which is never collected, stays. */
  function resetScreen(): void {
    queryClient.removeQueries({
      type: 'inactive',
      predicate: (query) => query.options.gcTime !== Infinity,
    });
    resetErrorBoundary();
  }

  function leaveScreen(): void {
    navigateBack();
    resetScreen();
  }
  return (
    <>
      <ScreenHeader title="Watchlamp" isStale />
      <ScrollingContent>
        <EmptyState
          icon={CircleAlert}
          tone="red"
          title="This screen stopped working"
          hint="Your drafts and unsent items are safe."
        >
          <Button label="Try again" onPress={resetScreen} />
          <Button label="Go back" variant="neutral" onPress={leaveScreen} />
        </EmptyState>
      </ScrollingContent>
    </>
  );
}

/** A navigator's `screenLayout`. With a boundary per screen, alerts and other screens keep working. */
export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
