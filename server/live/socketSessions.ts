import { isDeepStrictEqual } from 'node:util';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { getSessionStates, type Session, type SessionState } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { RequestError } from '../http/requestError';

/** Parsing the rows of thousands of sessions at once would delay events. */
const SESSION_BATCH_SIZE = 500;

interface SocketData {
  session: Session;
  /** `performance.now()` when the query behind `session` started. */
  checkTime: number;
}

export type LiveServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type LiveSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

/**
 * Returns the refusal that the client receives as `connect_error`, if any. Its message is a
 * SessionEndReason only for a session that has ended, because the app signs out on those.
 */
export async function authenticateSocket(
  context: ServerContext,
  socket: LiveSocket,
): Promise<Error | undefined> {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') return new Error('unauthenticated');
  try {
    const checkTime = performance.now();
    const session = await context.authenticateSession(token);
    if (session.kind !== 'officer') return new Error('wrong_session_kind');
    socket.data = { session, checkTime };
    return undefined;
  } catch (error) {
    if (error instanceof RequestError) return new Error(error.code);
    context.logger.warn({ err: error }, 'Could not authenticate a socket');
    return new Error('unavailable');
  }
}

function applySessionState(
  socket: LiveSocket,
  session: SessionState | undefined,
  checkTime: number,
): void {
  // The result of a stalled query must not undo a newer one.
  if (checkTime < socket.data.checkTime) return;
  if (!session || session.endReason) {
    socket.emit('session:ended', { reason: session?.endReason ?? 'session_ended' });
    socket.disconnect(true);
    return;
  }
  if (!isDeepStrictEqual(session.user, socket.data.session.user)) {
    socket.emit('user:updated', { user: session.user });
  }
  socket.data = { session, checkTime };
}

/** Closes the sockets of ended sessions, and tells the others about changes to their user. */
export async function checkSocketSessions(
  { database, clock }: ServerContext,
  io: LiveServer,
): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  for (let startIndex = 0; startIndex < sockets.length; startIndex += SESSION_BATCH_SIZE) {
    const batch = sockets.slice(startIndex, startIndex + SESSION_BATCH_SIZE);
    const sessionIds = batch.map((socket) => socket.data.session.id);
    const checkTime = performance.now();
    const sessions = await getSessionStates(database, sessionIds, clock.getNow());
    const sessionsById = new Map(sessions.map((session) => [session.id, session]));
    for (const socket of batch) {
      applySessionState(socket, sessionsById.get(socket.data.session.id), checkTime);
    }
  }
}
