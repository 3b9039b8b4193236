import type { ReactNode } from 'react';
import { useRuntime } from '@/api/context';
import { ErrorState } from '../ui/EmptyState';
import { LoadingCards } from '../ui/LoadingCards';
import { ScrollingContent } from '../ui/ScrollingContent';

/** Shown instead of a live list that has no data yet. */
export function BoardPlaceholder({
  errorTitle,
  error,
}: {
  errorTitle: string;
  error: Error | null;
}): ReactNode {
  const { refreshBoard } = useRuntime().liveConnection;
  if (!error) return <LoadingCards />;
  return (
    <ScrollingContent>
      <ErrorState title={errorTitle} error={error} onRetry={() => void refreshBoard()} />
    </ScrollingContent>
  );
}
