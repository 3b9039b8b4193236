import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApplication } from '@/api/context';
import type { SavedServer } from '@/models/server';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { showErrorToast } from '../ui/Toasts';
import { ServerOutboxNotice } from './ServerOutboxNotice';

export function DeleteServerSheet({
  server,
  onClose,
}: {
  server: SavedServer;
  onClose: () => void;
}): ReactNode {
  const { serversStore } = useApplication();

  function deleteServer(): void {
    serversStore
      .getState()
      .deleteServer(server.id)
      .then(onClose, (error: unknown) => showErrorToast('The server was not deleted', error));
  }

  return (
    <ConfirmSheet
      title="Delete this server?"
      message={`${server.name} will be removed from this device. You can add it again later.`}
      confirmLabel="Delete server"
      confirmIcon={Trash}
      onConfirm={deleteServer}
      onClose={onClose}
    >
      <ServerOutboxNotice serverUrl={server.baseUrl} />
    </ConfirmSheet>
  );
}
