import type { Attachment, AttachmentTargetType } from '@watchlamp/contract/attachments';
import type { Database } from '../database/schema';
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

/** Newest first. `targetId` is the record's id as stored, not as typed. */
export async function listAttachments(
  database: Database,
  targetType: AttachmentTargetType,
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
