import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useRuntime } from '@/api/context';
import { formatCount } from '@/models/plural';
import type { AttachOrigin } from '@/models/upload';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { AttachFields } from './AttachFields';
import { SubmittedUploads } from './SubmittedUploads';
import { useAttachForm } from './useAttachForm';

interface AttachSheetProps {
  origin: AttachOrigin;
  onClose: () => void;
}

export function AttachSheet({ origin, onClose }: AttachSheetProps): ReactNode {
  const { draftEditor } = useRuntime().uploads;
  const form = useAttachForm(origin);
  const reportNumberRef = useRef<TextInput>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const fileCount = form.draft.files.length;

  function submitForm(): void {
    if (!form.selection.target) reportNumberRef.current?.focus();
    form.submitDraft();
  }

  function discardDraft(): void {
    draftEditor.discardDraft(origin);
    onClose();
  }

  if (form.submittedIds.length > 0) {
    return (
      <Sheet title="Uploads" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
        <SubmittedUploads origin={origin} ids={form.submittedIds} onClose={onClose} />
      </Sheet>
    );
  }

  if (isConfirmingClose) {
    const choices = (
      <>
        <Button label="Keep as draft" onPress={onClose} />
        <Button label="Discard" icon={Trash} variant="destructive" onPress={discardDraft} />
      </>
    );
    return (
      <Sheet title="Not attached yet" onClose={() => setIsConfirmingClose(false)} footer={choices}>
        <AppText>{`You chose ${formatCount(fileCount, 'file')}. A draft stays on this device and is not sent until you upload it.`}</AppText>
      </Sheet>
    );
  }

  const uploadButton = (
    <Button
      label={fileCount > 1 ? `Upload ${fileCount} files` : 'Upload'}
      icon={Upload}
      isDisabled={fileCount === 0 || form.pick.isPending}
      isBusy={form.isSubmitting}
      onPress={submitForm}
    />
  );
  return (
    <Sheet
      title="Attach"
      onClose={fileCount > 0 ? () => setIsConfirmingClose(true) : onClose}
      footer={uploadButton}
    >
      <AttachFields origin={origin} form={form} reportNumberRef={reportNumberRef} />
    </Sheet>
  );
}
