import type { Attachment, AttachmentTarget } from '@watchlamp/contract/attachments';
import { formatRecordLabel, type RecordType, type TypedRecord } from '@watchlamp/contract/records';
import type { AuditSubject } from '../audit/auditLog';
import type { Database } from '../database/schema';
import { findRecord } from '../records/queries';
import type { AttachmentRow } from './tables';

export function hasThumbnail({ mimeType }: Pick<AttachmentRow, 'mimeType'>): boolean {
  return mimeType === 'image/jpeg' || mimeType === 'image/png';
}

export function toAttachment({ storageKey, ...row }: AttachmentRow): Attachment {
  return {
    ...row,
    storageUrl: `/attachments/${row.id}/content`,
    thumbnailUrl: hasThumbnail(row) ? `/attachments/${row.id}/thumbnail` : null,
    uploadState: 'done',
  };
}

/** The audit target is the record, so that a record's history includes its attachments. */
export function toAuditSubject(row: AttachmentRow, record: TypedRecord | null): AuditSubject {
  const { id: attachmentId, targetType, targetId, fileName, sha256 } = row;
  const targetLabel = record ? formatRecordLabel(record) : undefined;
  return { targetType, targetId, targetLabel, detail: { attachmentId, fileName, sha256 } };
}

export function findTargetRecord(
  database: Database,
  { targetType, targetId }: AttachmentTarget,
): Promise<TypedRecord | null> {
  return findRecord(database, { type: targetType, id: targetId });
}

/** Newest first. `targetId` is the record's id as stored, not as typed. */
export async function listAttachments(
  database: Database,
  targetType: RecordType,
  targetId: string,
): Promise<Attachment[]> {
  const rows = await database
    .selectFrom('attachments')
    .selectAll()
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(toAttachment);
}

export function findAttachmentRow(
  database: Database,
  id: string,
): Promise<AttachmentRow | undefined> {
  return database.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function isStorageKeyInUse(database: Database, storageKey: string): Promise<boolean> {
  const row = await database
    .selectFrom('attachments')
    .select('id')
    .where('storageKey', '=', storageKey)
    .executeTakeFirst();
  return row !== undefined;
}
