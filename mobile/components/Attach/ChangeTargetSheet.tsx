import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useQueuedAttachments } from '@/api/attachments';
import { useRuntime } from '@/api/context';
import { listUploadsWithMissingTarget, type QueuedAttachment } from '@/models/attachment';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { showErrorToast } from '../ui/Toasts';
import { TargetFields } from './TargetFields';
import { useTargetSelection } from './useTargetSelection';

interface ChangeTargetSheetProps {
  upload: QueuedAttachment;
  onClose: () => void;
}

/** One mistyped number fails every file that was picked with it, so they move together. */
export function ChangeTargetSheet({ upload, onClose }: ChangeTargetSheetProps): ReactNode {
  const { uploads } = useRuntime();
  const affectedUploads = listUploadsWithMissingTarget(useQueuedAttachments(), upload);
  const [reportNumber, setReportNumber] = useState<string | null>(
    upload.target.type === 'report' ? upload.target.id : '',
  );
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const selection = useTargetSelection(upload.origin, reportNumber);
  const subject = affectedUploads.length > 1 ? `${affectedUploads.length} files` : upload.fileName;

  function submitTarget(): void {
    setHasTriedSubmit(true);
    if (!selection.target) return;
    const ids = affectedUploads.map(({ id }) => id);
    uploads
      .changeTarget(ids, selection.target)
      .then(onClose, (error: unknown) => showErrorToast('Could not change the report', error));
  }

  return (
    <Sheet
      title="Change report"
      onClose={onClose}
      footer={<Button label="Upload" icon={Upload} onPress={submitTarget} />}
    >
      <AppText>{`${subject} could not be attached to ${upload.target.label}.`}</AppText>
      <TargetFields
        origin={upload.origin}
        reportNumber={reportNumber}
        selection={selection}
        hasTriedSubmit={hasTriedSubmit}
        onChange={setReportNumber}
      />
    </Sheet>
  );
}
