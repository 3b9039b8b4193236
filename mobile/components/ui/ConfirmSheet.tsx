import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon: LucideIcon;
  /** For an action that cannot be undone. */
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** A notice about what the action would affect. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, message, confirmLabel, confirmIcon, onConfirm, onClose, children } = props;
  const footer = (
    <>
      <Button
        label={confirmLabel}
        icon={confirmIcon}
        variant={props.isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
}
