import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { passwordConfirmationSchema, type PasswordConfirmation } from '@watchlamp/contract/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../ui/AppText';
import { PasswordField } from '../ui/PasswordField';
import { RequestForm, type RequestState } from './RequestForm';

interface PasswordPromptProps {
  explanation: string;
  submitLabel: string;
  request: RequestState;
  onSubmit: (confirmation: PasswordConfirmation) => void;
}

export function PasswordPrompt({ explanation, ...formProps }: PasswordPromptProps): ReactNode {
  const form = useForm({
    resolver: standardSchemaResolver(passwordConfirmationSchema),
    defaultValues: { currentPassword: '' },
  });
  return (
    <>
      <AppText>{explanation}</AppText>
      <RequestForm form={form} {...formProps}>
        {(submitForm) => (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        )}
      </RequestForm>
    </>
  );
}
