import { PasswordInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { passwordChangeFormSchema } from '@watchlamp/contract/account';
import type { ReactNode } from 'react';
import { useChangePassword } from '../../api/account';
import { NewPasswordFields } from '../../components/account/NewPasswordFields';
import { SectionCard } from '../../components/ui/SectionCard';
import { SubmitForm } from '../../components/ui/SubmitForm';
import { showSuccessToast } from '../../components/ui/toasts';

export function PasswordCard(): ReactNode {
  const request = useChangePassword();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '', confirmation: '' },
    validate: schemaResolver(passwordChangeFormSchema),
  });
  const submitForm = form.onSubmit(({ confirmation, ...change }) =>
    request.mutate(change, {
      onSuccess() {
        form.reset();
        showSuccessToast('Password changed');
      },
    }),
  );

  return (
    <SectionCard title="Password" description="Changing it signs you out on your other devices.">
      <SubmitForm onSubmit={submitForm} request={request} submitLabel="Change password">
        <PasswordInput
          label="Current password"
          autoComplete="current-password"
          {...form.getInputProps('currentPassword')}
        />
        <NewPasswordFields getInputProps={form.getInputProps} />
      </SubmitForm>
    </SectionCard>
  );
}
