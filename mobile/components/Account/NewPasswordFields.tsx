import { MIN_PASSWORD_LENGTH } from '@watchlamp/contract/passwords';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { PasswordField } from '../ui/PasswordField';

export function NewPasswordFields({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { control, setFocus } = useFormContext<{ newPassword: string; confirmation: string }>();
  return (
    <>
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <PasswordField
        control={control}
        name="confirmation"
        label="Repeat new password"
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
