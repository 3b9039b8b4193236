import { z } from 'zod';
import { callSchema } from './calls';
import { callCommentSchema } from './comments';
import { revisionSchema } from './primitives';
import { safetyBriefSchema } from './safetyBrief';

export const timelineEntrySchema = z.object({
  kind: z.enum([
    'created',
    'dispatched',
    'acknowledged',
    'enroute',
    'onscene',
    'checkedIn',
    'available',
    'cleared',
    'reopened',
  ]),
  at: z.string(),
  unitId: z.string().nullable(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const stateReturnSchema = z.object({
  id: z.string(),
  callId: z.string(),
  queryType: z.string(),
  receivedAt: z.string(),
  body: z.string(),
});
export type StateReturn = z.infer<typeof stateReturnSchema>;

export const callerLocationSchema = z.object({
  callId: z.string(),
  phone: z.string().nullable(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  uncertaintyMeters: z.int().nullable(),
  carrier: z.string().nullable(),
  receivedAt: z.string(),
});
export type CallerLocation = z.infer<typeof callerLocationSchema>;

/** The optional keys are absent for a user without the matching permission. */
export const callDetailSchema = z.object({
  revision: revisionSchema,
  call: callSchema,
  timeline: z.array(timelineEntrySchema),
  comments: z.array(callCommentSchema),
  safetyBrief: safetyBriefSchema,
  stateReturns: z.array(stateReturnSchema).optional(),
  callerLocation: callerLocationSchema.nullable().optional(),
});
export type CallDetail = z.infer<typeof callDetailSchema>;
