import { z } from 'zod';

export const MAX_ID_LENGTH = 100;
export const MAX_LABEL_LENGTH = 300;
export const MAX_LONG_TEXT_LENGTH = 100_000;
/** ISO 8601 allows any number of fractional digits, and PostgreSQL does not. */
export const MAX_INSTANT_LENGTH = 40;

const MIN_YEAR = 1800;
const MAX_YEAR = 9998;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL rejects NUL, and UTF-8 encoding would silently replace a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, { error: `Must be at most ${maxLength} characters`, abort: true })
    .refine(isStorableText, 'Must not contain a NUL character or an unpaired surrogate');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).trim().min(1, 'Must not be empty');
}

function readYear(isoText: string): number {
  return Number(isoText.slice(0, 4));
}

export const idSchema = createRequiredTextSchema(MAX_ID_LENGTH);
export const labelSchema = createRequiredTextSchema(MAX_LABEL_LENGTH);
export const longTextSchema = createRequiredTextSchema(MAX_LONG_TEXT_LENGTH);

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Must be an ISO 8601 instant with an offset', abort: true })
  .max(MAX_INSTANT_LENGTH, `Must be at most ${MAX_INSTANT_LENGTH} characters`)
  .refine(
    (instant) => readYear(instant) >= MIN_YEAR && readYear(instant) <= MAX_YEAR,
    `Year must be between ${MIN_YEAR} and ${MAX_YEAR}`,
  )
  .refine((instant) => !/[+-](1[5-9]|2\d):\d\d$/.test(instant), 'Offset must be under 15 hours');

/** No upper bound: records systems use 9999-12-31 for "no end date". */
export const dateSchema = z.iso
  .date({ error: 'Must be a real date in the form YYYY-MM-DD', abort: true })
  .refine((date) => readYear(date) >= MIN_YEAR, `Year must be ${MIN_YEAR} or later`);

export const revisionSchema = z.int().nonnegative();
export const idParamsSchema = z.object({ id: idSchema });
export const emptyReplySchema = z.object({});
