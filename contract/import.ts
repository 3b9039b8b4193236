import { z } from 'zod';
import { changeCountsSchema } from './link/changes';
import { createTextSchema, labelSchema, MAX_LABEL_LENGTH } from './primitives';

export const MAX_IMPORT_UPLOAD_BYTES = 2 * 1024 ** 3;
export const UPLOAD_TOO_LARGE_MESSAGE =
  'The file is larger than 2 GB. Split it, or use the import command.';
export const IMPORT_RETENTION_HOURS = 24;
const MAX_JOINED_COLUMN_COUNT = 20;

/** The kinds that the back office imports. */
export const UPLOAD_KINDS = [
  'persons',
  'vehicles',
  'properties',
  'incidents',
  'reports',
  'warnings',
  'involvements',
  'hazards',
  'zones',
  'units',
  'dispositions',
  'users',
] as const;
export const uploadKindSchema = z.enum(UPLOAD_KINDS);
export type UploadKind = z.infer<typeof uploadKindSchema>;

/** For the command only: any administrator can preview an upload, whatever their permissions. */
export const CALL_IMPORT_KINDS = [
  'calls',
  'assignments',
  'comments',
  'stateReturns',
  'callerLocations',
] as const;

export const IMPORT_KINDS = [...UPLOAD_KINDS, ...CALL_IMPORT_KINDS] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const nameSchema = createTextSchema(MAX_LABEL_LENGTH);

/** Column names by field. Several columns are joined; an empty list leaves the field out. */
export const columnMappingSchema = z.record(
  nameSchema,
  z.array(nameSchema).max(MAX_JOINED_COLUMN_COUNT),
);
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** Values by field, each of which every row gets. */
const fieldConstantsSchema = z.record(nameSchema, labelSchema);
export type FieldConstants = z.infer<typeof fieldConstantsSchema>;

/** Single-byte encodings, which a file does not name and a detector cannot reliably tell apart. */
export const CODE_PAGES = ['windows-1252', 'windows-1250', 'mac-roman', 'cp437', 'cp850'] as const;
export type CodePage = (typeof CODE_PAGES)[number];

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The two occurrences of a local time in the hour that repeats when daylight saving ends. */
export const REPEATED_HOURS = ['first', 'second'] as const;
export type RepeatedHour = (typeof REPEATED_HOURS)[number];

export const importOptionsSchema = z.object({
  /** A field that is absent here is matched by its header. */
  mapping: columnMappingSchema.default({}),
  constants: fieldConstantsSchema.optional(),
  /** Applies only to a file that is not Unicode. */
  encoding: z.enum(CODE_PAGES).optional(),
  /** Loads rows without `updatedAt` whose items were removed. Otherwise they are refused. */
  restoreRemoved: z.boolean().optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  repeatedHour: z.enum(REPEATED_HOURS).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importRunOptionsSchema = importOptionsSchema.extend({ isDryRun: z.boolean() });
export type ImportRunOptions = z.infer<typeof importRunOptionsSchema>;

const refusalSchema = z.object({ line: z.int(), cause: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;

export const importProgressSchema = z.object({
  /** `checking` reads the whole file and writes nothing. */
  phase: z.enum(['checking', 'loading']),
  /** The completed share of the phase, from 0 to 1. */
  fraction: z.number(),
  counts: changeCountsSchema.extend({
    refused: z.int(),
    /** Totals, page footers and repeated headers. */
    skipped: z.int(),
    /** Loaded warnings and involvements that name a record which is not stored. */
    unlinked: z.int(),
  }),
  firstRefusals: z.array(refusalSchema),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
export type ImportCounts = ImportProgress['counts'];

export const importUploadSchema = z.object({
  id: z.uuid(),
  kind: uploadKindSchema,
  fileName: z.string(),
  sizeBytes: z.int(),
  createdBy: z.string(),
  createdAt: z.string(),
  status: z.enum(['uploaded', 'running', 'finished', 'failed']),
  /** `options`, `progress` and `failure` describe the latest run. */
  options: importRunOptionsSchema.nullable(),
  progress: importProgressSchema.nullable(),
  failure: z.string().nullable(),
});
export type ImportUpload = z.infer<typeof importUploadSchema>;

export const importUploadListSchema = z.object({ uploads: z.array(importUploadSchema) });

export const importPreviewSchema = z.object({
  columns: z.array(z.object({ name: z.string(), example: z.string() })),
  fields: z.array(
    z.object({
      name: z.string(),
      label: z.string(),
      isRequired: z.boolean(),
      columns: z.array(z.string()),
      constant: z.string().nullable(),
      /** The constants to offer. */
      choices: z.array(z.string()),
      /** Why the import cannot start with this field's columns. */
      problem: z.string().nullable(),
    }),
  ),
  /** Whether `dateOrder` and `repeatedHour` apply to any matched field. */
  hasDates: z.boolean(),
  hasTimes: z.boolean(),
  /** The first rows as they would be stored, with times in the agency's time zone. */
  rows: z.array(
    z.object({
      line: z.int(),
      values: z.record(z.string(), z.string()),
      cause: z.string().nullable(),
    }),
  ),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importUploadQuerySchema = z.object({ kind: uploadKindSchema });
export const importUploadParamsSchema = z.object({ id: z.uuid().toLowerCase() });

/** `names.csv` gives `names.refused.csv`, or `names.2.refused.csv` for `copyNumber` 2. */
export function getRefusedRowsFileName(sourceFileName: string, copyNumber = 1): string {
  const baseName = sourceFileName.replace(/((\.\d+)?\.refused)?\.(csv|tsv|txt)$/i, '');
  return copyNumber > 1 ? `${baseName}.${copyNumber}.refused.csv` : `${baseName}.refused.csv`;
}
