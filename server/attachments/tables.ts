import type { Attachment } from '@watchlamp/contract/attachments';

export interface AttachmentRow extends Omit<
  Attachment,
  'storageUrl' | 'thumbnailUrl' | 'uploadState'
> {
  /** The file's name under ATTACHMENTS_DIR. */
  storageKey: string;
}

export interface AttachmentTables {
  attachments: AttachmentRow;
}
