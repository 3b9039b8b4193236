import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sanitizeFileName } from '@watchlamp/contract/attachmentFiles';
import { MAX_IMPORT_UPLOAD_BYTES, UPLOAD_TOO_LARGE_MESSAGE } from '@watchlamp/contract/import';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../../config';
import { RequestError } from '../../http/requestError';

const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

export interface UploadPaths {
  directory: string;
  source: string;
  refusedRows: string;
}

/** On the shared attachments volume, so that any node can continue an upload. */
export function getUploadsDirectory(config: Config): string {
  return join(config.ATTACHMENTS_DIR, 'imports');
}

export function getUploadPaths(config: Config, uploadId: string): UploadPaths {
  const directory = join(getUploadsDirectory(config), uploadId);
  return {
    directory,
    source: join(directory, 'source.csv'),
    refusedRows: join(directory, 'refused.csv'),
  };
}

export function deleteUploadFiles(config: Config, uploadId: string): Promise<void> {
  return rm(getUploadPaths(config, uploadId).directory, { recursive: true, force: true });
}

function createTooLargeError(): RequestError {
  return new RequestError(413, 'file_too_large', UPLOAD_TOO_LARGE_MESSAGE);
}

/** A failed system call, such as a write to a full disk, is the server's fault and passes through. */
function throwUploadError(cause: NodeJS.ErrnoException): never {
  if (cause.syscall) throw cause;
  const message = `The upload is incomplete or malformed: ${cause.message}`;
  throw new RequestError(400, 'invalid_multipart', message, { cause });
}

export async function saveUploadedFile(
  request: FastifyRequest,
  paths: UploadPaths,
): Promise<{ fileName: string; sizeBytes: number }> {
  if (!request.isMultipart()) {
    throw new RequestError(415, 'unsupported_media_type', 'The body must be multipart/form-data');
  }
  if (Number(request.headers['content-length']) > MAX_IMPORT_UPLOAD_BYTES) {
    throw createTooLargeError();
  }
  await mkdir(paths.directory, { recursive: true, mode: 0o700 });
  request.raw.setTimeout(UPLOAD_IDLE_TIMEOUT_MS);
  const part = await request
    .file({ limits: { fileSize: MAX_IMPORT_UPLOAD_BYTES, parts: 1 } })
    .catch(throwUploadError);
  if (!part) throw new RequestError(400, 'invalid_request', 'file: The upload has no file part');

  const output = createWriteStream(paths.source, { mode: 0o600 });
  await pipeline(part.file, output).catch(throwUploadError);
  if (part.file.truncated) throw createTooLargeError();
  return { fileName: sanitizeFileName(part.filename ?? ''), sizeBytes: output.bytesWritten };
}
