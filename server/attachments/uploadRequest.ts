import type { Multipart, MultipartFile } from '@fastify/multipart';
import { sanitizeFileName } from '@watchlamp/contract/attachmentFiles';
import {
  MAX_ATTACHMENT_BYTES,
  uploadFieldsSchema,
  type UploadFields,
} from '@watchlamp/contract/attachments';
import type { FastifyRequest } from 'fastify';
import { RequestError } from '../http/requestError';
import { createFileError } from './fileErrors';

/** A phone that loses coverage sends no FIN, so only a timeout releases its file. */
const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

const MAX_PART_COUNT = 16;
const MAX_FIELD_BYTES = 8192;
const MAX_BODY_BYTES = MAX_ATTACHMENT_BYTES + MAX_PART_COUNT * MAX_FIELD_BYTES;

export interface Upload extends Required<UploadFields> {
  /** Ends without an error only if the whole request arrived. */
  chunks: AsyncIterable<Buffer>;
}

function createMultipartError(cause: unknown): RequestError {
  const message = `The upload is incomplete or malformed: ${(cause as Error).message}`;
  return new RequestError(400, 'invalid_multipart', message, { cause });
}

async function readNextPart(parts: AsyncIterator<Multipart>): Promise<Multipart | null> {
  try {
    const result = await parts.next();
    return result.done ? null : result.value;
  } catch (error) {
    throw createMultipartError(error);
  }
}

async function* readFileChunks(
  { file }: MultipartFile,
  remainingParts: AsyncIterator<Multipart>,
): AsyncGenerator<Buffer> {
  file.once('limit', () => file.destroy());
  try {
    yield* file;
  } catch (error) {
    if (!file.truncated) throw createMultipartError(error);
  }
  if (file.truncated) throw createFileError('file_too_large');
  if (await readNextPart(remainingParts)) {
    throw new RequestError(400, 'invalid_request', 'file: Must be the last part');
  }
}

/** Reads up to the start of the file, so that the fields can be refused before it is stored. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new RequestError(415, 'unsupported_media_type', 'The body must be multipart/form-data');
  }
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw createFileError('file_too_large');
  }
  request.raw.setTimeout(UPLOAD_IDLE_TIMEOUT_MS);
  const parts = request.parts({
    limits: { fileSize: MAX_ATTACHMENT_BYTES, fieldSize: MAX_FIELD_BYTES, parts: MAX_PART_COUNT },
  });

  const values: Record<string, unknown> = {};
  let part = await readNextPart(parts);
  while (part?.type === 'field') {
    if (part.valueTruncated) {
      const message = `${part.fieldname}: Must be at most ${MAX_FIELD_BYTES} bytes`;
      throw new RequestError(400, 'invalid_request', message);
    }
    values[part.fieldname] = part.value;
    part = await readNextPart(parts);
  }
  if (part?.fieldname !== 'file') {
    throw new RequestError(
      400,
      'invalid_request',
      'file: The upload has no file part of this name',
    );
  }
  if (Object.keys(values).length === 0) {
    const message = 'file: Must come after the id, targetType and targetId fields';
    throw new RequestError(400, 'invalid_request', message);
  }

  const fields = uploadFieldsSchema.parse(values);
  const fileName = sanitizeFileName(fields.fileName ?? part.filename ?? '');
  return { ...fields, fileName, chunks: readFileChunks(part, parts) };
}

/** Phones and browsers read the reply only after they have sent the whole body. */
export function discardUnreadBody({ raw }: FastifyRequest): void {
  raw.unpipe();
  raw.resume();
}
