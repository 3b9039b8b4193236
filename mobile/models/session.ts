import { SESSION_IDLE_TIMEOUT_MS, type SessionEndReason } from '@watchlamp/contract/sessions';
import { userSchema } from '@watchlamp/contract/users';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';

export const EXPIRY_WARNING_MS = 2 * 60_000;

/** Times are on the device's clock. The token is stored separately, in the keychain. */
export const storedSessionSchema = z.object({
  serverUrl: z.string(),
  user: userSchema,
  expiresAtMs: z.number(),
  lastTouchAtMs: z.number(),
});
export type Session = z.infer<typeof storedSessionSchema> & { token: string };

export type SessionLimit = Exclude<SessionEndReason, 'session_ended'>;

/** A duration rather than an instant, because the device's clock may differ from the server's. */
export function getTokenLifetimeMs(token: string): number {
  const { exp, iat } = jwtDecode<{ exp: number; iat: number }>(token);
  return (exp - iat) * 1000;
}

export function getNextLimit(session: Session): { limit: SessionLimit; atMs: number } {
  const idleAtMs = session.lastTouchAtMs + SESSION_IDLE_TIMEOUT_MS;
  return idleAtMs < session.expiresAtMs
    ? { limit: 'session_idle', atMs: idleAtMs }
    : { limit: 'session_expired', atMs: session.expiresAtMs };
}
