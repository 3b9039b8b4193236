import { Button, Skeleton, Stack } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/client';
import { EmptyState } from './EmptyState';
import { ErrorAlert } from './ErrorAlert';

const SKELETON_ROW_COUNT = 4;

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states, and `children` once it has data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <Stack>
        <ErrorAlert error={query.error} title="This may be out of date" />
        {children(query.data)}
      </Stack>
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        color="red"
        title="Could not load"
        hint={getErrorMessage(query.error)}
      >
        <Button variant="light" onClick={() => query.refetch()}>
          Retry
        </Button>
      </EmptyState>
    );
  }
  return (
    <Stack role="status" aria-label="Loading" gap="sm">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={44} radius="md" />
      ))}
    </Stack>
  );
}
