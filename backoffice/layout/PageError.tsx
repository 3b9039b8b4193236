import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../components/ui/EmptyState';

export function PageError(): ReactNode {
  return (
    <EmptyState
      icon={CircleAlert}
      color="red"
      title="This page could not be shown"
      hint="Everything that you saved is safe. Reload, or open another page."
    >
      <Button variant="light" onClick={() => window.location.reload()}>
        Reload
      </Button>
    </EmptyState>
  );
}
