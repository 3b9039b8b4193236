import { z } from 'zod';
import { idSchema, labelSchema, MAX_INSTANT_LENGTH } from '../primitives';
import { userIdSchema } from '../users';

export const AUDIT_PAGE_SIZE = 50;

/** Without an offset, the time is in the agency's time zone. */
const auditTimeSchema = z.iso
  .datetime({ offset: true, local: true, error: 'Must be an ISO 8601 date and time', abort: true })
  .max(MAX_INSTANT_LENGTH, `Must be at most ${MAX_INSTANT_LENGTH} characters`)
  .regex(/^[12]/, 'Year must be between 1000 and 2999');

export const auditFilterSchema = z
  .object({
    user: userIdSchema,
    /** The id, name, plate or number of what was looked up or changed. */
    record: labelSchema,
    action: idSchema,
    from: auditTimeSchema,
    /** Exclusive. */
    to: auditTimeSchema,
  })
  .partial();
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditQuerySchema = auditFilterSchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,14}-\d{1,15}$/, 'Must be a cursor from an earlier reply')
    .optional(),
});

const auditRowSchema = z.object({
  id: z.int(),
  at: z.string(),
  actorType: z.enum(['user', 'link', 'command', 'anonymous']),
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  ipAddress: z.string().nullable(),
  action: z.string(),
  targetType: z.string().nullable(),
  targetId: z.string().nullable(),
  targetLabel: z.string().nullable(),
  detail: z.record(z.string(), z.unknown()).nullable(),
});
export type AuditRow = z.infer<typeof auditRowSchema>;

export const auditPageSchema = z.object({
  entries: z.array(auditRowSchema),
  nextCursor: z.string().nullable(),
});
export type AuditPage = z.infer<typeof auditPageSchema>;

export const auditActionsSchema = z.object({ actions: z.array(z.string()) });
