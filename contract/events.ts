import { z } from 'zod';
import { callSchema } from './calls';
import { callCommentSchema } from './comments';
import { revisionSchema } from './primitives';
import { sessionEndReasonSchema } from './sessions';
import { unitSchema } from './units';
import { userSchema } from './users';

export const HEARTBEAT_INTERVAL_MS = 4000;
export const LINK_SILENCE_TIMEOUT_MS = 60_000;

/** Numbered events. Every client receives every one, so a missing revision reveals a gap. */
export const boardEventSchemas = {
  'call:updated': z.object({ revision: revisionSchema, call: callSchema }),
  'call:cleared': z.object({ revision: revisionSchema, call: callSchema }),
  'unit:updated': z.object({
    revision: revisionSchema,
    unit: unitSchema,
    /** Set when the agency's system has removed the unit. */
    removed: z.literal(true).optional(),
  }),
  'comment:added': z.object({ revision: revisionSchema, comment: callCommentSchema }),
};
export type BoardEventName = keyof typeof boardEventSchemas;
export type BoardEvent = {
  [Name in BoardEventName]: { name: Name; payload: z.infer<(typeof boardEventSchemas)[Name]> };
}[BoardEventName];

/** Payload of `heartbeat`, sent on connection and then every HEARTBEAT_INTERVAL_MS. */
export const heartbeatSchema = z.object({
  revision: revisionSchema,
  serverTime: z.string(),
  linkLastHeardAt: z.string().nullable(),
  agencyVersion: z.int(),
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

/** Payload of the private `user:updated`, sent on connection and after each change to the user. */
export const userUpdatedSchema = z.object({ user: userSchema });

/** Payload of the private `session:ended`, sent just before the server closes the socket. */
export const sessionEndedSchema = z.object({ reason: sessionEndReasonSchema });
