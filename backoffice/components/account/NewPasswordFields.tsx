import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import { MIN_PASSWORD_LENGTH } from '@watchlamp/contract/passwords';
import type { ReactNode } from 'react';

interface NewPasswordFieldsProps {
  getInputProps: (field: 'newPassword' | 'confirmation') => PasswordInputProps;
}

export function NewPasswordFields({ getInputProps }: NewPasswordFieldsProps): ReactNode {
  return (
    <>
      <PasswordInput
        label="New password"
        description={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        autoComplete="new-password"
        {...getInputProps('newPassword')}
      />
      <PasswordInput
        label="Repeat new password"
        autoComplete="new-password"
        {...getInputProps('confirmation')}
      />
    </>
  );
}
