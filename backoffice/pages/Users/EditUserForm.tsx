import { schemaResolver } from '@mantine/form';
import {
  userSettingsSchema,
  type ManagedUser,
  type UserSettings,
} from '@watchlamp/contract/administration/users';
import type { ReactNode } from 'react';
import { useUpdateUser } from '../../api/users';
import { confirmAction } from '../../components/ui/confirmAction';
import { focusFirstError } from '../../components/ui/focusFirstError';
import { pickEditedFields } from '../../components/ui/pickEditedFields';
import { SubmitForm } from '../../components/ui/SubmitForm';
import { showSuccessToast } from '../../components/ui/toasts';
import { UnsavedChangesGuard } from '../../components/ui/UnsavedChangesGuard';
import { UserFields } from './UserFields';
import { convertToSettings, UserFormProvider, useUserForm } from './userForm';

const validateSettings = schemaResolver(userSettingsSchema, { sync: true });

export function EditUserForm({
  user,
  onSaved,
}: {
  user: ManagedUser;
  onSaved: () => void;
}): ReactNode {
  const request = useUpdateUser(user.id);
  const form = useUserForm({
    initialValues: { ...user, email: user.email ?? '', unitId: user.unitId ?? '' },
    validate: (values) => validateSettings(convertToSettings(values)),
  });

  function saveChanges(changes: Partial<UserSettings>): void {
    request.mutate(changes, {
      onSuccess() {
        showSuccessToast('Changes saved');
        form.resetDirty();
        onSaved();
      },
    });
  }

  const submitForm = form.onSubmit(
    (values) => {
      const changes = pickEditedFields(form, convertToSettings(values));
      if (Object.keys(changes).length === 0) {
        onSaved();
      } else if (changes.mobileEnabled === false || changes.isAdministrator === false) {
        const confirmation = {
          title: `Remove access from ${user.displayName}?`,
          consequence: 'Their open sessions that rely on it end at once, even during a shift.',
          confirmLabel: 'Remove access',
        };
        confirmAction(confirmation, () => saveChanges(changes));
      } else {
        saveChanges(changes);
      }
    },
    (errors) => focusFirstError(form, errors),
  );

  return (
    <UserFormProvider form={form}>
      <SubmitForm onSubmit={submitForm} request={request} submitLabel="Save changes">
        <UserFields />
      </SubmitForm>
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </UserFormProvider>
  );
}
