import {
  SESSION_IDLE_TIMEOUT_MS,
  SESSION_LIFETIME_MS,
  type SessionEndReason,
} from '@watchlamp/contract/sessions';
import type { User } from '@watchlamp/contract/users';
import { SignJWT } from 'jose';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { sendNotification } from '../database/notifications';
import type { Database, Transaction } from '../database/schema';
import type { SessionKind } from './tables';

export interface Session {
  id: string;
  kind: SessionKind;
  user: User;
}

export interface SessionState extends Session {
  /** Null while the session is valid. */
  endReason: SessionEndReason | null;
}

export function findEndReason(
  session: { endedAt: string | null; expiresAt: string; lastActiveAt: string },
  now: Date,
): SessionEndReason | null {
  if (session.endedAt !== null) return 'session_ended';
  if (now.getTime() >= Date.parse(session.expiresAt)) return 'session_expired';
  const idleMs = now.getTime() - Date.parse(session.lastActiveAt);
  return idleMs >= SESSION_IDLE_TIMEOUT_MS ? 'session_idle' : null;
}

/** The one session check, for HTTP and sockets. A pruned session is missing from the result. */
export async function getSessionStates(
  database: Database,
  sessionIds: string[],
  now: Date,
): Promise<SessionState[]> {
  const rows = await database
    .selectFrom(['sessions', 'users', 'agency'])
    .whereRef('users.id', '=', 'sessions.userId')
    .where('sessions.id', '=', sql<string>`any(${sessionIds})`)
    // Every socket's session is read each heartbeat, and one JSON value parses faster than 13 columns.
    .select(({ ref }) =>
      jsonBuildObject({
        id: ref('sessions.id'),
        kind: ref('kind'),
        user: jsonBuildObject({
          id: ref('userId'),
          agencyId: ref('agency.id'),
          unitId: ref('unitId'),
          displayName: ref('displayName'),
          permissions: ref('permissions'),
        }),
        endedAt: ref('endedAt'),
        expiresAt: ref('expiresAt'),
        lastActiveAt: ref('lastActiveAt'),
        disabledAt: ref('disabledAt'),
        mobileEnabled: ref('mobileEnabled'),
        isAdministrator: ref('isAdministrator'),
      }).as('row'),
    )
    .execute();

  return rows.map(({ row }) => {
    const { id, kind, user } = row;
    const hasRole = kind === 'officer' ? row.mobileEnabled : row.isAdministrator;
    return {
      id,
      kind,
      user,
      endReason: hasRole && row.disabledAt === null ? findEndReason(row, now) : 'session_ended',
    };
  });
}

/** Returns the signed token that names the new session row. */
export async function createSession(
  transaction: Transaction,
  owner: { userId: string; kind: SessionKind; deviceName?: string | null },
  secret: string,
  now: Date,
): Promise<string> {
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  const { id } = await transaction
    .insertInto('sessions')
    .values({
      ...owner,
      createdAt: now.toISOString(),
      lastActiveAt: now.toISOString(),
      expiresAt: expiresAt.toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT({ sid: id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(owner.userId)
    .setIssuedAt(now)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(secret));
}

export async function recordSessionActivity(
  database: Database,
  sessionId: string,
  touchedAt: Date,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastActiveAt: touchedAt.toISOString() })
    .where('id', '=', sessionId)
    .where('lastActiveAt', '<', touchedAt.toISOString())
    .execute();
}

export async function endSessions(
  transaction: Transaction,
  filter: { id: string } | { userId: string; kind?: SessionKind },
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ endedAt: now.toISOString() })
    .where((builder) => builder.and(filter))
    .where('endedAt', 'is', null)
    .execute();
  await sendNotification(transaction, 'sessions');
}

export async function endOtherSessions(
  transaction: Transaction,
  session: Session,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ endedAt: now.toISOString() })
    .where('userId', '=', session.user.id)
    .where('id', '!=', session.id)
    .where('endedAt', 'is', null)
    .execute();
  await sendNotification(transaction, 'sessions');
}
