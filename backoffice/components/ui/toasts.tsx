import { notifications } from '@mantine/notifications';
import { Check, CircleAlert } from 'lucide-react';
import { getErrorMessage } from '../../api/client';
import { ICON_SIZE } from '../../styles/theme';

export function showSuccessToast(message: string): void {
  notifications.show({ message, icon: <Check size={ICON_SIZE.medium} /> });
}

export function showErrorToast(error: unknown, title = 'That did not work'): void {
  notifications.show({
    color: 'red',
    title,
    message: getErrorMessage(error),
    icon: <CircleAlert size={ICON_SIZE.medium} />,
    autoClose: false,
  });
}
