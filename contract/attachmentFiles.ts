import {
  ATTACHMENT_MIME_TYPES,
  MAX_ATTACHMENT_BYTES,
  type AttachmentMimeType,
} from './attachments';

/** With an extension added, a name still fits the 255 bytes that file systems allow. */
const MAX_FILE_STEM_BYTES = 200;
const DEFAULT_FILE_STEM = 'attachment';

/** Control and text-direction characters, lone surrogates, and what file systems reserve. */
const UNSAFE_FILE_NAME_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- Control characters are what this removes.
  /[\0-\x1f\x7f-\x9f\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff"*/:<>?\\|]/gu;

interface FileFormat {
  label: string;
  extensions: [preferred: string, ...others: string[]];
  /** Other names that pickers and type detection give to the same format. */
  mimeAliases: string[];
}

export const FILE_FORMATS: Record<AttachmentMimeType, FileFormat> = {
  'image/jpeg': { label: 'JPEG', extensions: ['.jpg', '.jpeg'], mimeAliases: ['image/jpg'] },
  'image/png': { label: 'PNG', extensions: ['.png'], mimeAliases: ['image/apng'] },
  'image/heic': {
    label: 'HEIC',
    extensions: ['.heic', '.heif'],
    mimeAliases: ['image/heif', 'image/heic-sequence', 'image/heif-sequence'],
  },
  'application/pdf': { label: 'PDF', extensions: ['.pdf'], mimeAliases: [] },
};

/** Keyed by the `code` of the server's refusal. The app shows the same text before queueing. */
export const FILE_ERROR_MESSAGES = {
  file_empty: 'The file is empty',
  file_too_large: 'The file is larger than the 25 MB limit',
  unsupported_file_type: 'The file is not a JPEG, PNG, HEIC or PDF',
} as const;
export type FileErrorCode = keyof typeof FILE_ERROR_MESSAGES;

export function findFileSizeError(sizeBytes: number): FileErrorCode | null {
  if (sizeBytes === 0) return 'file_empty';
  return sizeBytes > MAX_ATTACHMENT_BYTES ? 'file_too_large' : null;
}

/** Returns null for a type that may not be attached. */
export function toAttachmentMimeType(mimeType: string): AttachmentMimeType | null {
  const match = ATTACHMENT_MIME_TYPES.find(
    (candidate) => candidate === mimeType || FILE_FORMATS[candidate].mimeAliases.includes(mimeType),
  );
  return match ?? null;
}

function getExtension(fileName: string): string {
  return /\.[a-z0-9]{1,10}$/i.exec(fileName)?.[0] ?? '';
}

export function findMimeTypeByExtension(fileName: string): AttachmentMimeType | null {
  const extension = getExtension(fileName).toLowerCase();
  const match = ATTACHMENT_MIME_TYPES.find((candidate) =>
    FILE_FORMATS[candidate].extensions.includes(extension),
  );
  return match ?? null;
}

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const codePoints = Array.from(text).slice(0, maxBytes);
  while (encoder.encode(codePoints.join('')).length > maxBytes) codePoints.pop();
  return codePoints.join('');
}

/** The result is one path segment, and displays as what it is. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '_').trim();
  const extension = getExtension(safeName);
  const stem = safeName.slice(0, safeName.length - extension.length).replace(/^[.\s]+/, '');
  return (truncateToBytes(stem, MAX_FILE_STEM_BYTES).trim() || DEFAULT_FILE_STEM) + extension;
}

/** A computer opens a saved file by its extension, so the extension must match the bytes. */
export function getDownloadFileName(fileName: string, mimeType: AttachmentMimeType): string {
  if (findMimeTypeByExtension(fileName) === mimeType) return fileName;
  return fileName + FILE_FORMATS[mimeType].extensions[0];
}
