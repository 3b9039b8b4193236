import { Button } from '@mantine/core';
import type { ManagedUser } from '@watchlamp/contract/administration/users';
import type { ReactNode } from 'react';
import { useUserAction, type UserAction } from '../../api/users';
import { confirmAction, type Confirmation } from '../../components/ui/confirmAction';
import { showErrorToast, showSuccessToast } from '../../components/ui/toasts';

interface UserActionButtonProps {
  user: ManagedUser;
  action: UserAction;
  label: string;
  successMessage: string;
  /** Required for a destructive action. */
  confirmation?: Confirmation;
}

export function UserActionButton({
  user,
  action,
  label,
  successMessage,
  confirmation,
}: UserActionButtonProps): ReactNode {
  const request = useUserAction();

  // The promise settles even when the action's result unmounts this button; a callback would not run.
  function runAction(): void {
    request
      .mutateAsync({ userId: user.id, action })
      .then(() => showSuccessToast(successMessage), showErrorToast);
  }

  return (
    <Button
      variant="default"
      loading={request.isPending}
      onClick={confirmation ? () => confirmAction(confirmation, runAction) : runAction}
    >
      {label}
    </Button>
  );
}
