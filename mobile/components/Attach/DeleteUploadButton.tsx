import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '@/api/context';
import type { QueuedAttachment } from '@/models/attachment';
import { NestedModal } from '../ui/AppModal';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { showErrorToast } from '../ui/Toasts';

export function DeleteUploadButton({ upload }: { upload: QueuedAttachment }): ReactNode {
  const { lane } = useRuntime().uploads;
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteUpload(): void {
    lane.removeItem(upload.id).catch((error: unknown) => showErrorToast('Could not delete', error));
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={`Delete ${upload.fileName}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <NestedModal>
          <ConfirmSheet
            title="Delete upload?"
            message={`${upload.fileName} will not be attached. A photo taken in Watchlamp has no other copy.`}
            confirmLabel="Delete"
            confirmIcon={Trash}
            isDestructive
            onConfirm={deleteUpload}
            onClose={() => setIsConfirming(false)}
          />
        </NestedModal>
      )}
    </>
  );
}
