import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorAlert } from './ErrorAlert';

export interface RequestState {
  isPending: boolean;
  error: Error | null;
}

interface SubmitFormProps {
  onSubmit: () => void;
  request: RequestState;
  submitLabel: string;
  children: ReactNode;
}

/** Fields, then the server's refusal if there is one, then a full-width submit button. */
export function SubmitForm({
  onSubmit,
  request,
  submitLabel,
  children,
}: SubmitFormProps): ReactNode {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      <Stack>
        {children}
        <ErrorAlert error={request.error} />
        <Button type="submit" size="md" fz="sm" loading={request.isPending}>
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}
