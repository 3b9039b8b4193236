import { Drawer } from '@mantine/core';
import type { KeyboardEvent, ReactNode } from 'react';

interface SideDrawerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SideDrawer({ title, onClose, children }: SideDrawerProps): ReactNode {
  // Mantine listens on the window, so Escape in a dialog above the drawer would close both.
  function handleKeyDown({ key, currentTarget, target }: KeyboardEvent): void {
    if (key === 'Escape' && currentTarget.contains(target as Node)) onClose();
  }

  return (
    <Drawer opened title={title} onClose={onClose} closeOnEscape={false} onKeyDown={handleKeyDown}>
      {children}
    </Drawer>
  );
}
