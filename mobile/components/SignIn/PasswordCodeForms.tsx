import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { passwordCodeRequestSchema, passwordResetFormSchema } from '@watchlamp/contract/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRequestPasswordCode, useResetPassword } from '@/api/auth';
import { NewPasswordFields } from '../Account/NewPasswordFields';
import { RequestForm } from '../Account/RequestForm';
import { AppText } from '../ui/AppText';
import { FormField } from '../ui/FormField';
import { USER_ID_FIELD } from './CredentialsForm';

interface PasswordCodeFormProps {
  serverUrl: string;
  defaultUserId: string;
  onDone: (userId: string) => void;
}

export function RequestCodeForm({
  serverUrl,
  defaultUserId,
  onDone,
}: PasswordCodeFormProps): ReactNode {
  const request = useRequestPasswordCode(serverUrl);
  const form = useForm({
    resolver: standardSchemaResolver(passwordCodeRequestSchema),
    defaultValues: { userId: defaultUserId },
  });
  return (
    <>
      <AppText>The code goes to the email address that your agency has for you.</AppText>
      <RequestForm
        form={form}
        request={request}
        submitLabel="Email me a code"
        onSubmit={({ userId }) => request.mutate({ userId }, { onSuccess: () => onDone(userId) })}
      >
        {(submitForm) => (
          <FormField
            {...USER_ID_FIELD}
            control={form.control}
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
        )}
      </RequestForm>
    </>
  );
}

export function RedeemCodeForm({
  serverUrl,
  defaultUserId,
  onDone,
}: PasswordCodeFormProps): ReactNode {
  const request = useResetPassword(serverUrl);
  const form = useForm({
    resolver: standardSchemaResolver(passwordResetFormSchema),
    defaultValues: { userId: defaultUserId, code: '', newPassword: '', confirmation: '' },
  });
  return (
    <RequestForm
      form={form}
      request={request}
      submitLabel="Set password"
      onSubmit={({ confirmation, ...reset }) =>
        request.mutate(reset, { onSuccess: () => onDone(reset.userId) })
      }
    >
      {(submitForm) => (
        <>
          <FormField
            {...USER_ID_FIELD}
            control={form.control}
            onSubmitEditing={() => form.setFocus('code')}
          />
          <FormField
            control={form.control}
            name="code"
            label="Code from the email"
            autoComplete="off"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <NewPasswordFields onSubmit={submitForm} />
        </>
      )}
    </RequestForm>
  );
}
