import { Button, getDefaultZIndex, Group, Modal, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

/** Asks before a navigation, a reload or closing the tab discards a form's edits. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: () => boolean }): ReactNode {
  const blocker = useBlocker(() => isDirty());
  useBeforeUnload((event) => {
    if (isDirty()) event.preventDefault();
  });
  const keepEditing = (): void => blocker.reset?.();

  return (
    <Modal
      opened={blocker.state === 'blocked'}
      onClose={keepEditing}
      title="Discard your changes?"
      zIndex={getDefaultZIndex('overlay')}
    >
      <Text size="sm">They have not been saved.</Text>
      <Group justify="flex-end" mt="md">
        <Button variant="default" onClick={keepEditing} data-autofocus>
          Keep editing
        </Button>
        <Button color="red" onClick={() => blocker.proceed?.()}>
          Discard
        </Button>
      </Group>
    </Modal>
  );
}
