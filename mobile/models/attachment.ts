import { FILE_FORMATS } from '@watchlamp/contract/attachmentFiles';
import type { Attachment } from '@watchlamp/contract/attachments';
import type { RecordReference } from '@watchlamp/contract/records';
import type { OutboxFailure, OutboxItem } from './outboxItem';
import { isSameTarget, type DraftFile, type FileInfo, type QueuedUpload } from './upload';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export interface QueuedAttachment extends QueuedUpload {
  id: string;
  uploadState: 'queued' | 'failed';
  failure: OutboxFailure | null;
}

/** A file as lists and the viewer show it, wherever its bytes are. */
export type AttachmentEntry =
  Attachment | QueuedAttachment | (DraftFile & { uploadState: 'draft' });

export function toQueuedAttachment({
  id,
  payload,
  failure,
}: OutboxItem<QueuedUpload>): QueuedAttachment {
  return { ...payload, id, failure, uploadState: failure ? 'failed' : 'queued' };
}

export function toDraftEntry(file: DraftFile): AttachmentEntry {
  return { ...file, uploadState: 'draft' };
}

export function isQueued(entry: AttachmentEntry): entry is QueuedAttachment {
  return entry.uploadState === 'queued' || entry.uploadState === 'failed';
}

export function isImage({ mimeType }: FileInfo): boolean {
  return mimeType.startsWith('image/');
}

interface AttachmentSources {
  /** What the server listed with the record. */
  fetched: Attachment[];
  /** What this session has uploaded, oldest first, which may be newer than `fetched`. */
  uploaded: Attachment[];
  queued: QueuedAttachment[];
}

/** Queued files first, then newest first. An upload whose reply was lost is listed once, as done. */
export function listRecordAttachments(
  record: RecordReference,
  { fetched, uploaded, queued }: AttachmentSources,
): AttachmentEntry[] {
  const newlyUploaded = uploaded
    .filter(({ targetType, targetId }) => targetType === record.type && targetId === record.id)
    .filter(({ id }) => !fetched.some((attachment) => attachment.id === id));
  const stored = [...newlyUploaded.reverse(), ...fetched];
  const unconfirmed = queued
    .filter(({ target }) => isSameTarget(target, record))
    .filter(({ id }) => !stored.some((attachment) => attachment.id === id));
  return [...unconfirmed, ...stored];
}

/** The uploads from the same origin as `upload` that were refused for the same unknown target. */
export function listUploadsWithMissingTarget(
  queued: QueuedAttachment[],
  upload: QueuedAttachment,
): QueuedAttachment[] {
  return queued.filter(
    ({ failure, origin, target }) =>
      failure?.code === 'target_not_found' &&
      origin.key === upload.origin.key &&
      isSameTarget(target, upload.target),
  );
}

/** Rounds up, so that a file over the limit never reads as exactly the limit. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10} MB`;
}

export function formatFileSummary({ mimeType, sizeBytes }: FileInfo): string {
  return `${FILE_FORMATS[mimeType].label} · ${formatFileSize(sizeBytes)}`;
}
