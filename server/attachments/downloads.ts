import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { getDownloadFileName } from '@watchlamp/contract/attachmentFiles';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { AuditWriter } from '../audit/auditLog';
import type { Database } from '../database/schema';
import { RequestError } from '../http/requestError';
import { findAttachmentRow, findTargetRecord, toAuditSubject } from './queries';
import { getContentPath } from './storage';
import type { AttachmentRow } from './tables';

function createNotFoundError(id: string): RequestError {
  return new RequestError(404, 'attachment_not_found', `No attachment has the ID ${id}`);
}

/** The link may collect a file that it was told of even after the record is removed. */
export async function getAuditedLinkAttachment(
  database: Database,
  id: string,
  writeAudit: AuditWriter,
): Promise<AttachmentRow> {
  const row = await findAttachmentRow(database, id);
  if (!row) throw createNotFoundError(id);
  await writeAudit(database, toAuditSubject(row, await findTargetRecord(database, row)));
  return row;
}

/** To an officer, an expunged record's attachments read as if they had never existed. */
export async function getAuditedOfficerAttachment(
  database: Database,
  id: string,
  writeAudit: AuditWriter,
): Promise<AttachmentRow> {
  const row = await findAttachmentRow(database, id);
  if (!row) throw createNotFoundError(id);
  const record = await findTargetRecord(database, row);
  if (record?.id !== row.targetId) throw createNotFoundError(id);
  await writeAudit(database, toAuditSubject(row, record));
  return row;
}

/** Under these headers a browser saves the reply, and never sniffs, renders or runs it. */
export function setDownloadHeaders(
  reply: FastifyReply,
  { fileName, mimeType }: Pick<AttachmentRow, 'fileName' | 'mimeType'>,
): void {
  const downloadName = getDownloadFileName(fileName, mimeType);
  const asciiName = downloadName.replace(/[^ -~]|%/gu, '_');
  reply.headers({
    'content-type': mimeType,
    'content-disposition': contentDisposition(downloadName, { fallback: asciiName }),
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
}

export async function streamContent(
  rootDirectory: string,
  row: AttachmentRow,
  reply: FastifyReply,
): Promise<Readable> {
  // Opening first lets a missing file fail before the file's headers are set.
  const handle = await open(getContentPath(rootDirectory, row.storageKey));
  setDownloadHeaders(reply, row);
  reply.header('content-length', row.sizeBytes);
  reply.header('repr-digest', `sha-256=:${Buffer.from(row.sha256, 'hex').toString('base64')}:`);
  return handle.createReadStream();
}
