import { PasswordInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { loginRequestSchema, type LoginRequest } from '@watchlamp/contract/sessions';
import type { ReactNode } from 'react';
import { SubmitForm, type RequestState } from '../../components/ui/SubmitForm';
import { UserIdInput } from './UserIdInput';

interface CredentialsFormProps {
  request: RequestState;
  onSubmit: (credentials: LoginRequest) => void;
}

export function CredentialsForm({ request, onSubmit }: CredentialsFormProps): ReactNode {
  const form = useForm({
    initialValues: { userId: '', password: '' },
    validate: schemaResolver(loginRequestSchema),
  });
  return (
    <SubmitForm onSubmit={form.onSubmit(onSubmit)} request={request} submitLabel="Sign in">
      <UserIdInput {...form.getInputProps('userId')} />
      <PasswordInput
        label="Password"
        autoComplete="current-password"
        {...form.getInputProps('password')}
      />
    </SubmitForm>
  );
}
