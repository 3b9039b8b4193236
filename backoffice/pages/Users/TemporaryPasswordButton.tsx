import { Button, Modal, Text } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import {
  temporaryPasswordSchema,
  type ManagedUser,
} from '@watchlamp/contract/administration/users';
import type { ReactNode } from 'react';
import { useSetTemporaryPassword } from '../../api/users';
import { SubmitForm } from '../../components/ui/SubmitForm';
import { showSuccessToast } from '../../components/ui/toasts';
import { TemporaryPasswordInput } from './TemporaryPasswordInput';

function TemporaryPasswordForm({
  user,
  onDone,
}: {
  user: ManagedUser;
  onDone: () => void;
}): ReactNode {
  const request = useSetTemporaryPassword(user.id);
  const form = useForm({
    initialValues: { temporaryPassword: '' },
    validate: schemaResolver(temporaryPasswordSchema),
  });
  const submitForm = form.onSubmit((values) =>
    request.mutate(values, {
      onSuccess() {
        showSuccessToast('Temporary password set');
        onDone();
      },
    }),
  );
  return (
    <SubmitForm onSubmit={submitForm} request={request} submitLabel="Set password">
      <Text size="sm">This signs {user.displayName} out on every device.</Text>
      <TemporaryPasswordInput data-autofocus {...form.getInputProps('temporaryPassword')} />
    </SubmitForm>
  );
}

export function TemporaryPasswordButton({ user }: { user: ManagedUser }): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" onClick={open}>
        Set temporary password
      </Button>
      <Modal opened={isOpen} onClose={close} title="Reset password">
        <TemporaryPasswordForm user={user} onDone={close} />
      </Modal>
    </>
  );
}
