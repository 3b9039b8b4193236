import { z } from 'zod';
import { createTextSchema, instantSchema, MAX_LABEL_LENGTH } from '../primitives';

/** Scripts that read a database commonly send an empty string for a missing value. */
export function createOptionalSchema(
  schema: z.ZodType<string>,
): z.ZodOptional<z.ZodType<string | null>> {
  return z.preprocess((value) => (value === '' ? null : value), schema.nullable()).optional();
}

/** Adds what ISO 8601 may omit and RFC 3339 requires: the seconds, and the offset's colon. */
function normalizeInstant(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

export const linkInstantSchema = z.preprocess(normalizeInstant, instantSchema);

/** Base of every link item. An item older than the stored `updatedAt` is ignored. */
export const linkItemSchema = z.object({
  updatedAt: createOptionalSchema(linkInstantSchema).describe(
    'When the source changed this item. The default is the time of arrival.',
  ),
});

export const optionalLabelSchema = createTextSchema(MAX_LABEL_LENGTH).trim().nullish();
