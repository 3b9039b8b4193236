import { Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { passwordCodeRequestSchema, passwordResetFormSchema } from '@watchlamp/contract/account';
import type { ReactNode } from 'react';
import { useRequestPasswordCode, useResetPassword } from '../../api/signIn';
import { NewPasswordFields } from '../../components/account/NewPasswordFields';
import { SubmitForm } from '../../components/ui/SubmitForm';
import { UserIdInput } from './UserIdInput';

interface CodeFormProps {
  /** `notice` is shown above the next form. */
  onDone: (notice: string) => void;
}

export function RequestCodeForm({ onDone }: CodeFormProps): ReactNode {
  const request = useRequestPasswordCode();
  const form = useForm({
    initialValues: { userId: '' },
    validate: schemaResolver(passwordCodeRequestSchema),
  });
  const submitForm = form.onSubmit((values) =>
    request.mutate(values, {
      onSuccess: () => onDone('If that user has an email address, a code is on its way.'),
    }),
  );
  return (
    <SubmitForm onSubmit={submitForm} request={request} submitLabel="Email me a code">
      <Text size="sm">The code goes to the email address that your agency has for you.</Text>
      <UserIdInput {...form.getInputProps('userId')} />
    </SubmitForm>
  );
}

export function RedeemCodeForm({ onDone }: CodeFormProps): ReactNode {
  const request = useResetPassword();
  const form = useForm({
    initialValues: { userId: '', code: '', newPassword: '', confirmation: '' },
    validate: schemaResolver(passwordResetFormSchema),
  });
  const submitForm = form.onSubmit(({ confirmation, ...reset }) =>
    request.mutate(reset, { onSuccess: () => onDone('Your password is set. Sign in with it.') }),
  );
  return (
    <SubmitForm onSubmit={submitForm} request={request} submitLabel="Set password">
      <UserIdInput {...form.getInputProps('userId')} />
      <TextInput
        label="Code from the email"
        autoComplete="off"
        spellCheck={false}
        {...form.getInputProps('code')}
      />
      <NewPasswordFields getInputProps={form.getInputProps} />
    </SubmitForm>
  );
}
