import type { ReactNode } from 'react';
import { useQueuedAttachments } from '@/api/attachments';
import { AttachmentList } from './AttachmentList';
import { DraftNotices } from './DraftNotices';

export function UploadQueue(): ReactNode {
  return (
    <>
      <DraftNotices />
      <AttachmentList label="Queued uploads" entries={useQueuedAttachments()} isTargetShown />
    </>
  );
}
