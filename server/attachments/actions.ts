import { access } from 'node:fs/promises';
import { findFileSizeError, toAttachmentMimeType } from '@watchlamp/contract/attachmentFiles';
import type { Attachment, AttachmentMimeType } from '@watchlamp/contract/attachments';
import type { TypedRecord } from '@watchlamp/contract/records';
import type { User } from '@watchlamp/contract/users';
import { fileTypeFromFile } from 'file-type';
import type { AuditWriter } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database, Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import { recordFieldAction } from '../link/fieldActions';
import { createFileError } from './fileErrors';
import { findAttachmentRow, findTargetRecord, toAttachment, toAuditSubject } from './queries';
import {
  createStorageKey,
  getContentPath,
  hasErrorCode,
  removePendingContent,
  removePendingMarker,
  writePendingContent,
  type StoredContent,
} from './storage';
import type { AttachmentRow } from './tables';
import type { Upload } from './uploadRequest';

/** Null only for a repeat, which gets the first result even if its record has been removed. */
async function getUploadRecord(database: Database, upload: Upload): Promise<TypedRecord | null> {
  const { id, targetType, targetId } = upload;
  const record = await findTargetRecord(database, upload);
  if (record || (await findAttachmentRow(database, id))) return record;
  const message =
    targetType === 'report'
      ? `No report has the number ${targetId}`
      : `No ${targetType} record has the ID ${targetId}`;
  throw new RequestError(404, 'target_not_found', message);
}

async function storeContent(
  rootDirectory: string,
  storageKey: string,
  chunks: AsyncIterable<Buffer>,
): Promise<StoredContent & { mimeType: AttachmentMimeType }> {
  const content = await writePendingContent(rootDirectory, storageKey, chunks).catch(
    (cause: unknown) => {
      if (!hasErrorCode(cause, 'ENOSPC', 'EDQUOT')) throw cause;
      const message = 'The server’s storage is full. Tell your administrator.';
      throw new RequestError(507, 'storage_full', message, { cause });
    },
  );
  const sizeError = findFileSizeError(content.sizeBytes);
  if (sizeError) throw createFileError(sizeError);
  const detectedType = await fileTypeFromFile(getContentPath(rootDirectory, storageKey));
  const mimeType = detectedType && toAttachmentMimeType(detectedType.mime);
  if (!mimeType) throw createFileError('unsupported_file_type');
  return { ...content, mimeType };
}

function findRepeatDifference(first: AttachmentRow, repeat: AttachmentRow): string | null {
  if (first.createdBy !== repeat.createdBy) return 'author';
  if (first.targetType !== repeat.targetType || first.targetId !== repeat.targetId) return 'target';
  return first.sha256 === repeat.sha256 ? null : 'file';
}

/** Returns the row that holds `row.id`: `row` itself, or the first upload's if this is a repeat. */
async function insertAttachment(
  transaction: Transaction,
  row: AttachmentRow,
  record: TypedRecord | null,
  writeAudit: AuditWriter,
): Promise<AttachmentRow> {
  // The no-op update waits for a concurrent insert of the same id, then returns that row.
  const storedRow = await transaction
    .insertInto('attachments')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: row.id }))
    .returningAll()
    .executeTakeFirstOrThrow();

  if (storedRow.storageKey !== row.storageKey) {
    const difference = findRepeatDifference(storedRow, row);
    if (difference) {
      const message = `id: ${row.id} was already uploaded with a different ${difference}`;
      throw new RequestError(409, 'id_conflict', message);
    }
    await writeAudit(transaction, {
      action: 'attachment.repeat',
      ...toAuditSubject(storedRow, record),
    });
    return storedRow;
  }

  await writeAudit(transaction, toAuditSubject(row, record));
  const { createdBy, createdByName, createdAt, storageKey, ...fields } = row;
  await recordFieldAction(transaction, {
    kind: 'attachment',
    userId: createdBy,
    at: createdAt,
    ...fields,
  });
  return storedRow;
}

export async function addAttachment(
  { config, clock, database }: ServerContext,
  { upload, user, writeAudit }: { upload: Upload; user: User; writeAudit: AuditWriter },
): Promise<Attachment> {
  const rootDirectory = config.ATTACHMENTS_DIR;
  const { chunks, ...fields } = upload;
  const record = await getUploadRecord(database, upload);
  const storageKey = createStorageKey(upload.id);

  const content = await storeContent(rootDirectory, storageKey, chunks).catch(
    async (error: unknown) => {
      await removePendingContent(rootDirectory, storageKey);
      throw error;
    },
  );
  const row: AttachmentRow = {
    ...fields,
    ...content,
    targetId: record?.id ?? upload.targetId,
    storageKey,
    createdBy: user.id,
    createdByName: user.displayName,
    createdAt: clock.getNow().toISOString(),
  };

  // A failed COMMIT is not caught here: it may have taken effect, so pruning decides later.
  const storedRow = await database.transaction().execute(async (transaction) => {
    try {
      const insertedRow = await insertAttachment(transaction, row, record, writeAudit);
      // A node that was suspended for long enough may have had its file pruned.
      await access(getContentPath(rootDirectory, storageKey));
      return insertedRow;
    } catch (error) {
      await removePendingContent(rootDirectory, storageKey);
      throw error;
    }
  });
  if (storedRow.storageKey === storageKey) await removePendingMarker(rootDirectory, storageKey);
  else await removePendingContent(rootDirectory, storageKey);
  return toAttachment(storedRow);
}
