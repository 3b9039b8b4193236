import { z } from 'zod';
import { badgeSchema } from './badges';
import { idSchema, revisionSchema } from './primitives';
import { statusTimerSchema } from './timers';

const MAX_SEEN_UNIT_COUNT = 1000;

/** Ordered from least to most advanced. */
export const ASSIGNMENT_STATUSES = ['dispatched', 'enroute', 'onscene'] as const;
export const assignmentStatusSchema = z.enum(ASSIGNMENT_STATUSES);
export type AssignmentStatus = z.infer<typeof assignmentStatusSchema>;

/** Advanced by POST /calls/:id/delivered and POST /calls/:id/acknowledge, which reply with the call. */
export const deliverySchema = z.enum(['notReached', 'delivered', 'acknowledged']);
export type Delivery = z.infer<typeof deliverySchema>;

export const callUnitSchema = z.object({
  unitId: z.string(),
  status: assignmentStatusSchema,
  assignedAt: z.string(),
  ...statusTimerSchema.shape,
  delivery: deliverySchema,
});
export type CallUnit = z.infer<typeof callUnitSchema>;

export const prioritySchema = z.int().min(1).max(5);

export const callSchema = z.object({
  id: z.string(),
  number: z.string(),
  nature: z.string(),
  priority: prioritySchema,
  address: z.string(),
  zoneId: z.string(),
  createdAt: z.string(),
  state: z.enum(['pending', 'active', 'cleared']),
  disposition: z.string().nullable(),
  clearedAt: z.string().nullable(),
  incidentId: z.string().nullable(),
  /** Open assignments only, so empty for a cleared call. */
  units: z.array(callUnitSchema),
  badges: z.array(badgeSchema),
  /** The highest `sequence` given to a comment of this call, or zero. */
  lastCommentSequence: z.int(),
  /** Rises whenever data that only the detail reply carries changes, except for a new comment. */
  detailVersion: z.int(),
});
export type Call = z.infer<typeof callSchema>;

export const callsSnapshotSchema = z.object({
  revision: revisionSchema,
  calls: z.array(callSchema),
});
export type CallsSnapshot = z.infer<typeof callsSnapshotSchema>;

/** With `seenUnitIds`, the clear is refused (409 `units_changed`) if another unit is on the call. */
export const clearCallRequestSchema = z.object({
  disposition: idSchema,
  seenUnitIds: z.array(idSchema).max(MAX_SEEN_UNIT_COUNT).optional(),
});
export type ClearCallRequest = z.infer<typeof clearCallRequestSchema>;

/** Reply of GET /me/calls: the calls that the user's unit left in the last 24 hours, newest first. */
export const recentCallsSchema = z.object({
  calls: z.array(callSchema.extend({ assignedAt: z.string(), releasedAt: z.string() })),
});
export type RecentCalls = z.infer<typeof recentCallsSchema>;
