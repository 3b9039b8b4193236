import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { passwordChangeFormSchema, type PasswordChange } from '@watchlamp/contract/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useChangePassword } from '@/api/account';
import { AppText } from '../ui/AppText';
import { PasswordField } from '../ui/PasswordField';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toasts';
import { NewPasswordFields } from './NewPasswordFields';
import { RequestForm } from './RequestForm';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const request = useChangePassword();
  const form = useForm({
    resolver: standardSchemaResolver(passwordChangeFormSchema),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });

  function changePassword({ currentPassword, newPassword }: PasswordChange): void {
    request.mutate(
      { currentPassword, newPassword },
      {
        onSuccess() {
          showToast('success', 'Password changed');
          onClose();
        },
      },
    );
  }

  return (
    <Sheet title="Change password" onClose={onClose}>
      <AppText>You stay signed in here, and are signed out on your other devices.</AppText>
      <RequestForm
        form={form}
        request={request}
        submitLabel="Save password"
        onSubmit={changePassword}
      >
        {(submitForm) => (
          <>
            <PasswordField
              control={form.control}
              name="currentPassword"
              label="Current password"
              autoComplete="current-password"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <NewPasswordFields onSubmit={submitForm} />
          </>
        )}
      </RequestForm>
    </Sheet>
  );
}
