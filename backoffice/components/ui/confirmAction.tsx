import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';

export interface Confirmation {
  title: string;
  consequence: string;
  confirmLabel: string;
}

export function confirmAction(
  { title, consequence, confirmLabel }: Confirmation,
  onConfirm: () => void,
): void {
  modals.openConfirmModal({
    title,
    children: <Text size="sm">{consequence}</Text>,
    labels: { confirm: confirmLabel, cancel: 'Cancel' },
    confirmProps: { color: 'red' },
    onConfirm,
  });
}
