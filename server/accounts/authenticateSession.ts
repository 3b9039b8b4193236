import { subtle, type webcrypto } from 'node:crypto';
import { SESSION_END_MESSAGES, type SessionEndReason } from '@watchlamp/contract/sessions';
import { errors, jwtVerify } from 'jose';
import { LruMap } from 'toad-cache';
import type { Clock } from '../clock';
import { coalesceRuns } from '../coalesceRuns';
import type { Database } from '../database/schema';
import { RequestError } from '../http/requestError';
import { getSessionStates, type Session, type SessionState } from './sessions';

const MAX_CACHED_TOKEN_COUNT = 20_000;

interface Claims {
  /** The session id. */
  sid: string;
  /** The expiry, in seconds since the epoch. */
  exp: number;
}

/** Throws a 401 RequestError whose code is a SessionEndReason. */
export type SessionAuthenticator = (token: string) => Promise<Session>;

function createSessionError(reason: SessionEndReason): RequestError {
  return new RequestError(401, reason, SESSION_END_MESSAGES[reason]);
}

async function verifyToken(token: string, key: webcrypto.CryptoKey, now: Date): Promise<Claims> {
  try {
    const { payload } = await jwtVerify<Claims>(token, key, {
      algorithms: ['HS256'],
      requiredClaims: ['sid', 'exp'],
      currentDate: now,
    });
    return payload;
  } catch (error) {
    throw createSessionError(
      error instanceof errors.JWTExpired ? 'session_expired' : 'session_ended',
    );
  }
}

/** Caches only the outcome of the signature check, which cannot change until the token expires. */
async function createSessionIdReader(
  clock: Clock,
  secret: string,
): Promise<(token: string) => Promise<string>> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['verify']);
  const claimsByToken = new LruMap<Claims>(MAX_CACHED_TOKEN_COUNT);
  return async (token) => {
    const now = clock.getNow();
    const cachedClaims = claimsByToken.get(token);
    if (cachedClaims && now.getTime() < cachedClaims.exp * 1000) return cachedClaims.sid;
    const claims = await verifyToken(token, key, now);
    claimsByToken.set(token, claims);
    return claims.sid;
  };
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
  const readSessionId = await createSessionIdReader(clock, secret);
  const readSession = createSessionReader(database, clock);
  return async (token) => {
    const session = await readSession(await readSessionId(token));
    if (!session) throw createSessionError('session_ended');
    if (session.endReason) throw createSessionError(session.endReason);
    return session;
  };
}
