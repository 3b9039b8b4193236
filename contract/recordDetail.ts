import { z } from 'zod';
import { attachmentSchema } from './attachments';
import { badgeSchema, warningKindSchema } from './badges';
import { idSchema } from './primitives';
import {
  recordTypeSchema,
  reportSchema,
  searchableTypeSchema,
  typedRecordSchema,
  typedRecordSchemas,
} from './records';

export const INVOLVEMENT_PAGE_SIZE = 50;

export const recordParamsSchema = z.object({ type: recordTypeSchema, id: idSchema });

/** `recordType`, `recordId` and `recordLabel` name the record that holds the warning. */
export const recordWarningSchema = z.object({
  id: z.string(),
  recordType: searchableTypeSchema,
  recordId: z.string(),
  recordLabel: z.string(),
  kind: warningKindSchema,
  text: z.string(),
  activeUntil: z.string().nullable(),
  via: badgeSchema.shape.via,
});
export type RecordWarning = z.infer<typeof recordWarningSchema>;

/** `other` is the end that is not the record being viewed, and `badges` are that end's badges. */
export const involvementSchema = z.object({
  id: z.string(),
  fromType: recordTypeSchema,
  fromId: z.string(),
  toType: recordTypeSchema,
  toId: z.string(),
  role: z.string(),
  other: typedRecordSchema,
  badges: z.array(badgeSchema),
});
export type Involvement = z.infer<typeof involvementSchema>;

export const involvementsQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'Must be a cursor from an earlier reply')
    .default('0'),
});

/** Reply of GET /records/:type/:id/involvements. */
export const involvementPageSchema = z.object({
  involvements: z.array(involvementSchema),
  /** The total over all pages. */
  involvementCount: z.int(),
  nextCursor: z.string().nullable(),
});
export type InvolvementPage = z.infer<typeof involvementPageSchema>;

const detailShape = {
  warnings: z.array(recordWarningSchema),
  ...involvementPageSchema.shape,
  /** Empty for every type but incident. */
  reports: z.array(reportSchema),
  attachments: z.array(attachmentSchema),
};

/** Reply of GET /records/:type/:id, with the first page of involvements. */
export const recordDetailSchema = z.discriminatedUnion('type', [
  typedRecordSchemas.person.extend(detailShape),
  typedRecordSchemas.vehicle.extend(detailShape),
  typedRecordSchemas.property.extend(detailShape),
  typedRecordSchemas.incident.extend(detailShape),
  typedRecordSchemas.report.extend(detailShape),
]);
export type RecordDetail = z.infer<typeof recordDetailSchema>;
