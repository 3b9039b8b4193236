import { subtle, type webcrypto } from 'node:crypto';
import { SESSION_END_MESSAGES, type SessionEndReason } from '@watchlamp/contract/sessions';
import { errors, jwtVerify } from 'jose';
import type { Clock } from '../clock';
import { coalesceRuns } from '../coalesceRuns';
import type { Database } from '../database/schema';
import { RequestError } from '../http/requestError';
import { getSessionStates, type Session, type SessionState } from './sessions';

/** Throws a 401 RequestError whose code is a SessionEndReason. */
export type SessionAuthenticator = (token: string) => Promise<Session>;

function createSessionError(reason: SessionEndReason): RequestError {
  return new RequestError(401, reason, SESSION_END_MESSAGES[reason]);
}

async function readSessionId(token: string, key: webcrypto.CryptoKey, now: Date): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, key, {
      algorithms: ['HS256'],
      requiredClaims: ['sid'],
      currentDate: now,
    });
    return payload.sid;
  } catch (error) {
    throw createSessionError(
      error instanceof errors.JWTExpired ? 'session_expired' : 'session_ended',
    );
  }
}

/**
 * Concurrent calls share one query. That query starts after each of them and its result is not
 * kept, so a revocation applies to every request that arrives after its commit.
 */
function createSessionReader(
  database: Database,
  clock: Clock,
): (sessionId: string) => Promise<SessionState | undefined> {
  const pendingIds: string[] = [];
  const readPendingSessions = coalesceRuns(async () => {
    const sessions = await getSessionStates(database, pendingIds.splice(0), clock.getNow());
    return new Map(sessions.map((session) => [session.id, session]));
  });
  return async (sessionId) => {
    pendingIds.push(sessionId);
    return (await readPendingSessions()).get(sessionId);
  };
}

export async function createSessionAuthenticator(
  database: Database,
  clock: Clock,
  secret: string,
): Promise<SessionAuthenticator> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['verify']);
  const readSession = createSessionReader(database, clock);
  return async (token) => {
    const session = await readSession(await readSessionId(token, key, clock.getNow()));
    if (!session) throw createSessionError('session_ended');
    if (session.endReason) throw createSessionError(session.endReason);
    return session;
  };
}
