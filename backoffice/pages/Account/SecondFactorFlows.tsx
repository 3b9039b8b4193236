import { Button, PasswordInput, Stack, Text } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import {
  passwordConfirmationSchema,
  type PasswordConfirmation,
  type RecoveryCodes,
} from '@watchlamp/contract/account';
import type { ReactNode } from 'react';
import {
  useConfirmEnrollment,
  useRemoveSecondFactor,
  useReplaceRecoveryCodes,
  useStartEnrollment,
} from '../../api/account';
import { EnrollmentForm } from '../../components/account/EnrollmentForm';
import { RecoveryCodeList } from '../../components/account/RecoveryCodeList';
import { SubmitForm, type RequestState } from '../../components/ui/SubmitForm';

interface FlowProps {
  onDone: () => void;
}

interface PasswordPromptProps {
  explanation: string;
  submitLabel: string;
  request: RequestState;
  onSubmit: (confirmation: PasswordConfirmation) => void;
}

function PasswordPrompt({
  explanation,
  submitLabel,
  request,
  onSubmit,
}: PasswordPromptProps): ReactNode {
  const form = useForm({
    initialValues: { currentPassword: '' },
    validate: schemaResolver(passwordConfirmationSchema),
  });
  return (
    <SubmitForm
      onSubmit={form.onSubmit((values) => onSubmit(values))}
      request={request}
      submitLabel={submitLabel}
    >
      <Text size="sm">{explanation}</Text>
      <PasswordInput
        label="Current password"
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps('currentPassword')}
      />
    </SubmitForm>
  );
}

function NewRecoveryCodes({ recoveryCodes, onDone }: RecoveryCodes & FlowProps): ReactNode {
  return (
    <Stack>
      <RecoveryCodeList recoveryCodes={recoveryCodes} />
      <Button onClick={onDone}>I have saved them</Button>
    </Stack>
  );
}

export function EnrollmentFlow({ onDone }: FlowProps): ReactNode {
  const start = useStartEnrollment();
  const confirmation = useConfirmEnrollment();
  if (confirmation.isSuccess) return <NewRecoveryCodes {...confirmation.data} onDone={onDone} />;
  if (start.isSuccess) {
    return (
      <EnrollmentForm
        enrollment={start.data}
        request={confirmation}
        onSubmit={(code) => confirmation.mutate({ ...start.variables, code })}
      />
    );
  }
  return (
    <PasswordPrompt
      explanation="First confirm that it is you."
      submitLabel="Continue"
      request={start}
      onSubmit={start.mutate}
    />
  );
}

export function RecoveryCodesFlow({ onDone }: FlowProps): ReactNode {
  const request = useReplaceRecoveryCodes();
  if (request.isSuccess) return <NewRecoveryCodes {...request.data} onDone={onDone} />;
  return (
    <PasswordPrompt
      explanation="Your current recovery codes will stop working."
      submitLabel="Get new codes"
      request={request}
      onSubmit={request.mutate}
    />
  );
}

export function RemovalFlow({ onDone }: FlowProps): ReactNode {
  const request = useRemoveSecondFactor();
  return (
    <PasswordPrompt
      explanation="Your password alone will sign you in."
      submitLabel="Turn off"
      request={request}
      onSubmit={(values) => request.mutate(values, { onSuccess: onDone })}
    />
  );
}
