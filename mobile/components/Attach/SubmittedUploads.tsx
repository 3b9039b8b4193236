import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useQueuedAttachments, useUploadedAttachments } from '@/api/attachments';
import { useIsLive } from '@/api/connection';
import type { QueuedAttachment } from '@/models/attachment';
import { formatCount } from '@/models/plural';
import { getOriginKey, type AttachOrigin } from '@/models/upload';
import { Button } from '../ui/Button';
import { openRecord } from '../ui/navigation';
import { Notice } from '../ui/Notice';
import { AttachmentList } from './AttachmentList';

interface SubmittedUploadsProps {
  origin: AttachOrigin;
  ids: string[];
  onClose: () => void;
}

function ProgressNotice({
  queued,
  uploadedCount,
}: {
  queued: QueuedAttachment[];
  uploadedCount: number;
}): ReactNode {
  const isLive = useIsLive();
  if (queued.length === 0) {
    return uploadedCount === 0 ? (
      <Notice tone="neutral" message="Nothing was attached." />
    ) : (
      <Notice
        tone="green"
        icon={CircleCheck}
        title={`${formatCount(uploadedCount, 'file')} attached`}
      />
    );
  }
  if (queued.every((upload) => upload.failure)) {
    return (
      <Notice
        tone="neutral"
        message="A failed upload stays in Settings until you retry or delete it."
      />
    );
  }
  return isLive ? (
    <Notice
      tone="neutral"
      message="You can leave this screen. Uploads continue while Watchlamp is open."
    />
  ) : (
    <Notice
      tone="amber"
      icon={CloudOff}
      title="Saved on this device"
      message="Uploading starts by itself when you are back online."
    />
  );
}

/** What the Attach sheet shows once its files are queued. */
export function SubmittedUploads({ origin, ids, onClose }: SubmittedUploadsProps): ReactNode {
  const uploaded = useUploadedAttachments().filter(({ id }) => ids.includes(id));
  const queued = useQueuedAttachments().filter(({ id }) => ids.includes(id));
  const entries = ids.flatMap(
    (id) => [...uploaded, ...queued].find((entry) => entry.id === id) ?? [],
  );
  const otherRecordUpload = uploaded.find(
    ({ targetType, targetId }) => getOriginKey(targetType, targetId) !== origin.key,
  );

  return (
    <>
      <ProgressNotice queued={queued} uploadedCount={uploaded.length} />
      <AttachmentList label="Uploads" entries={entries} isTargetShown />
      {otherRecordUpload && (
        <Button
          label={`Open ${otherRecordUpload.targetType}`}
          variant="secondary"
          onPress={() => {
            onClose();
            openRecord(otherRecordUpload.targetType, otherRecordUpload.targetId);
          }}
        />
      )}
    </>
  );
}
