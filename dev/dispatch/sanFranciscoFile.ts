import { readFile } from 'node:fs/promises';
import { formatValidationError } from '@watchlamp/contract/errors';
import { parse, type Info } from 'csv-parse/sync';
import { DateTime } from 'luxon';
import { z } from 'zod';

const TIME_ZONE = 'America/Los_Angeles';
const TIME_FORMAT = 'M/d/yyyy h:mm:ss a';

/** Yields epoch milliseconds. The file's times are local and have no offset. */
const timeSchema = z
  .string()
  .transform((text) =>
    DateTime.fromFormat(text, TIME_FORMAT, { zone: TIME_ZONE, locale: 'en-US' }).toMillis(),
  )
  .pipe(z.number('Must be a time such as 01/31/2020 09:05:00 PM'));
const optionalTimeSchema = z
  .string()
  .transform((text) => text || null)
  .pipe(timeSchema.nullable());

const rowSchema = z.object({
  'Call Number': z.string().min(1),
  'Unit ID': z.string().min(1),
  'Call Type': z.string().min(1),
  Address: z.string(),
  Battalion: z.string().min(1),
  'Final Priority': z.enum(['2', '3']),
  'Call Final Disposition': z.string(),
  'Received DtTm': timeSchema,
  'Dispatch DtTm': timeSchema,
  'Response DtTm': optionalTimeSchema,
  'On Scene DtTm': optionalTimeSchema,
  'Available DtTm': optionalTimeSchema,
});

/** One unit's response to one call. */
export type ResponseRow = z.infer<typeof rowSchema>;

export async function readResponseRows(file: string): Promise<ResponseRow[]> {
  const records = parse<{ record: unknown; info: Info }>(await readFile(file), {
    columns: true,
    bom: true,
    info: true,
    skip_empty_lines: true,
  });
  return records.map(({ record, info }) => {
    const result = rowSchema.safeParse(record);
    if (result.success) return result.data;
    throw new Error(`${file}, line ${info.lines}: ${formatValidationError(result.error)}`);
  });
}
