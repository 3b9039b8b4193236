import { Divider, Switch, TextInput } from '@mantine/core';
import { schemaResolver } from '@mantine/form';
import { newUserSchema, type NewUserRequest } from '@watchlamp/contract/administration/users';
import { useState, type ReactNode } from 'react';
import { useAgency } from '../../api/agency';
import { useAddUser, useUserAction } from '../../api/users';
import { focusFirstError } from '../../components/ui/focusFirstError';
import { SubmitForm } from '../../components/ui/SubmitForm';
import { showErrorToast, showSuccessToast } from '../../components/ui/toasts';
import { UnsavedChangesGuard } from '../../components/ui/UnsavedChangesGuard';
import { TemporaryPasswordInput } from './TemporaryPasswordInput';
import { UserFields } from './UserFields';
import { convertToSettings, UserFormProvider, useUserForm, type UserFormValues } from './userForm';

/** The two permissions that reveal restricted data are granted only by choice. */
const INITIAL_VALUES: UserFormValues = {
  id: '',
  displayName: '',
  email: '',
  unitId: '',
  permissions: ['addComment', 'attach', 'clearCall'],
  mobileEnabled: true,
  isAdministrator: false,
  temporaryPassword: '',
};

const validateRequest = schemaResolver(
  newUserSchema.refine((user) => user.temporaryPassword !== undefined || user.email !== null, {
    path: ['email'],
    error: 'Needed for the invitation',
  }),
  { sync: true },
);

export function AddUserForm({ onAdded }: { onAdded: () => void }): ReactNode {
  const { isMailConfigured } = useAgency();
  const [isInvited, setIsInvited] = useState(isMailConfigured);
  const request = useAddUser();
  const invitation = useUserAction();

  function buildRequest(values: UserFormValues): NewUserRequest {
    const temporaryPassword = isInvited ? undefined : values.temporaryPassword;
    return { id: values.id ?? '', ...convertToSettings(values), temporaryPassword };
  }

  const form = useUserForm({
    initialValues: INITIAL_VALUES,
    validate: (values) => validateRequest(buildRequest(values)),
  });

  function handleAdded({ id, displayName, email }: NewUserRequest): void {
    showSuccessToast(`${displayName} added`);
    if (isInvited) {
      invitation.mutateAsync({ userId: id, action: 'send-code' }).then(
        () => showSuccessToast(`Invitation sent to ${email}`),
        (error) => showErrorToast(error, 'The invitation was not sent'),
      );
    }
    form.resetDirty();
    onAdded();
  }

  const submitForm = form.onSubmit(
    (values) =>
      request.mutate(buildRequest(values), { onSuccess: (_reply, user) => handleAdded(user) }),
    (errors) => focusFirstError(form, errors),
  );

  return (
    <UserFormProvider form={form}>
      <SubmitForm
        onSubmit={submitForm}
        request={request}
        submitLabel={isInvited ? 'Add and invite' : 'Add user'}
      >
        <TextInput
          label="User ID"
          description="What they sign in with. It cannot be changed later."
          autoComplete="off"
          autoCapitalize="none"
          data-autofocus
          {...form.getInputProps('id')}
        />
        <UserFields />
        <Divider />
        {isMailConfigured && (
          <Switch
            label="Send an invitation"
            description="They get a code and choose their own password"
            checked={isInvited}
            onChange={(event) => setIsInvited(event.currentTarget.checked)}
          />
        )}
        {!isInvited && <TemporaryPasswordInput {...form.getInputProps('temporaryPassword')} />}
      </SubmitForm>
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </UserFormProvider>
  );
}
