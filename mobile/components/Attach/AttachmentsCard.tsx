import type { Attachment } from '@watchlamp/contract/attachments';
import type { TypedRecord } from '@watchlamp/contract/records';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useQueuedAttachments, useUploadedAttachments } from '@/api/attachments';
import { useHasPermission } from '@/api/session';
import { listRecordAttachments } from '@/models/attachment';
import { getRecordOrigin } from '@/models/upload';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DetailCard } from '../ui/DetailCard';
import { AttachmentList } from './AttachmentList';
import { AttachSheet } from './AttachSheet';
import { DraftNotices } from './DraftNotices';

interface AttachmentsCardProps {
  record: TypedRecord;
  attachments: Attachment[];
}

export function AttachmentsCard({ record, attachments }: AttachmentsCardProps): ReactNode {
  const canAttach = useHasPermission('attach');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const origin = getRecordOrigin(record);
  const entries = listRecordAttachments(record, {
    fetched: attachments,
    uploaded: useUploadedAttachments(),
    queued: useQueuedAttachments(),
  });

  return (
    <DetailCard title="Attachments" icon={Paperclip}>
      {entries.length === 0 && <AppText variant="secondary">No photos or documents yet.</AppText>}
      {canAttach && <Button label="Attach" icon={Plus} onPress={() => setIsSheetOpen(true)} />}
      {!isSheetOpen && <DraftNotices originKey={origin.key} />}
      <AttachmentList label="Attachments" entries={entries} />
      {isSheetOpen && <AttachSheet origin={origin} onClose={() => setIsSheetOpen(false)} />}
    </DetailCard>
  );
}
