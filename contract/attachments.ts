import { z } from 'zod';
import { createTextSchema, idSchema } from './primitives';
import { recordTypeSchema } from './records';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_ATTACHMENT_DESCRIPTION_LENGTH = 1000;

/** A report's `targetId` is its number. */
export const attachmentTargetSchema = z.object({
  targetType: recordTypeSchema,
  targetId: idSchema,
});
export type AttachmentTarget = z.infer<typeof attachmentTargetSchema>;

export const ATTACHMENT_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/heic',
  'application/pdf',
] as const;
export const attachmentMimeTypeSchema = z.enum(ATTACHMENT_MIME_TYPES);
export type AttachmentMimeType = z.infer<typeof attachmentMimeTypeSchema>;

export const attachmentIdSchema = z.guid('Must be a UUID').toLowerCase();
export const attachmentDescriptionSchema = createTextSchema(
  MAX_ATTACHMENT_DESCRIPTION_LENGTH,
).trim();

/** The multipart fields that precede the `file` part of POST /attachments. */
export const uploadFieldsSchema = attachmentTargetSchema.extend({
  id: attachmentIdSchema,
  // Multipart encoders turn each line break into CRLF, which must not count toward the limit.
  description: z
    .string()
    .transform((description) => description.replaceAll('\r\n', '\n'))
    .pipe(attachmentDescriptionSchema)
    .default(''),
  /** Overrides the `file` part's name, which React Native percent-encodes. */
  fileName: z.string().optional(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const attachmentSchema = z.object({
  id: z.string(),
  targetType: recordTypeSchema,
  targetId: z.string(),
  fileName: z.string(),
  /** Read from the bytes, whatever the name or the upload declared. */
  mimeType: attachmentMimeTypeSchema,
  sizeBytes: z.int(),
  sha256: z.string(),
  description: z.string(),
  /** A path under the server's base URL. Requires a session token, as `thumbnailUrl` does. */
  storageUrl: z.string(),
  /** Null for HEIC and PDF. */
  thumbnailUrl: z.string().nullable(),
  uploadState: z.literal('done'),
  createdBy: z.string(),
  createdByName: z.string(),
  createdAt: z.string(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
