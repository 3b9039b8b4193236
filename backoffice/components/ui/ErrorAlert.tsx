import { Alert } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/client';
import { ICON_SIZE } from '../../styles/theme';

/** Renders nothing while `error` is null. */
export function ErrorAlert({ error, title }: { error: unknown; title?: string }): ReactNode {
  if (!error) return null;
  return (
    <Alert color="red" title={title} icon={<CircleAlert size={ICON_SIZE.medium} />}>
      {getErrorMessage(error)}
    </Alert>
  );
}
