import { z } from 'zod';
import { ASSIGNMENT_STATUSES } from '../calls';

export const MAX_ACTION_WAIT_SECONDS = 50;
export const MAX_ACTIONS_PER_REPLY = 1000;
export const INITIAL_CURSOR = '0';

const actionBaseSchema = z.object({ id: z.string(), userId: z.string(), at: z.string() });

/** For `comment` and `attachment`, the action's `id` is the comment's or the attachment's id. */
export const fieldActionSchema = z.discriminatedUnion('kind', [
  actionBaseSchema.extend({
    kind: z.literal('comment'),
    callId: z.string(),
    text: z.string(),
    writtenAt: z.string().nullable(),
  }),
  actionBaseSchema.extend({
    kind: z.literal('status'),
    callId: z.string(),
    unitId: z.string(),
    status: z.enum([...ASSIGNMENT_STATUSES, 'available']),
  }),
  actionBaseSchema.extend({
    kind: z.literal('clear'),
    callId: z.string(),
    unitId: z.string(),
    disposition: z.string(),
  }),
  actionBaseSchema.extend({
    kind: z.literal('delivery'),
    callId: z.string(),
    unitId: z.string(),
    delivery: z.enum(['delivered', 'acknowledged']),
  }),
  actionBaseSchema.extend({
    kind: z.literal('unitStatus'),
    unitId: z.string(),
    status: z.enum(['available', 'outofservice']),
  }),
  actionBaseSchema.extend({
    kind: z.literal('checkIn'),
    unitId: z.string(),
    callId: z.string().nullable(),
  }),
  actionBaseSchema.extend({
    kind: z.literal('attachment'),
    targetType: z.string(),
    targetId: z.string(),
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    sha256: z.string(),
    description: z.string(),
  }),
]);
export type FieldAction = z.infer<typeof fieldActionSchema>;

export const actionsQuerySchema = z.object({
  after: z
    .string()
    .regex(/^(0|\d{1,15}-[0-9a-f]{8})?$/, 'Must be a cursor from an earlier reply')
    .overwrite((cursor) => cursor || INITIAL_CURSOR)
    .default(INITIAL_CURSOR)
    .describe(
      'The `cursor` of the previous reply. Without one, the reply starts at the oldest action.',
    ),
  wait: z.coerce
    .number()
    .min(0)
    .overwrite((seconds) => Math.min(seconds, MAX_ACTION_WAIT_SECONDS))
    .default(0)
    .describe(
      `Seconds to wait for an action when there is none yet, capped at ${MAX_ACTION_WAIT_SECONDS}.`,
    ),
});

export const actionsReplySchema = z.object({
  actions: z.array(fieldActionSchema),
  cursor: z.string(),
});
export type ActionsReply = z.infer<typeof actionsReplySchema>;
