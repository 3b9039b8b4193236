import { z } from 'zod';
import { passwordSchema } from './passwords';
import { createTextSchema } from './primitives';
import { userIdSchema, userSchema } from './users';

export const SESSION_LIFETIME_MS = 12 * 60 * 60_000;
export const SESSION_IDLE_TIMEOUT_MS = 30 * 60_000;
const MAX_DEVICE_NAME_LENGTH = 200;

export const loginRequestSchema = z.object({
  userId: userIdSchema,
  password: passwordSchema,
  deviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH).optional(),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const loginReplySchema = z.object({
  token: z.string(),
  user: userSchema,
  release: z.string(),
  mobileLicensed: z.boolean(),
});
export type LoginReply = z.infer<typeof loginReplySchema>;

/** `idleMs` is the time since the last touch. A duration does not depend on the phone's clock. */
export const activityRequestSchema = z.object({
  idleMs: z.int().min(0).max(SESSION_IDLE_TIMEOUT_MS).default(0),
});

/** Also the error code of the 401 reply, and the message of a socket's `connect_error`. */
export const sessionEndReasonSchema = z.enum(['session_expired', 'session_idle', 'session_ended']);
export type SessionEndReason = z.infer<typeof sessionEndReasonSchema>;

export const SESSION_END_MESSAGES: Record<SessionEndReason, string> = {
  session_expired: 'Your session reached its 12-hour limit. Sign in again.',
  session_idle: 'Your session ended after 30 minutes without activity. Sign in again.',
  session_ended: 'Your session has ended. Sign in again.',
};
