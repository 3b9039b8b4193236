import type { Server as HttpServer } from 'node:http';
import { HEARTBEAT_INTERVAL_MS } from '@watchlamp/contract/events';
import { Server } from 'socket.io';
import { coalesceRuns } from '../coalesceRuns';
import { refreshExpiredBriefs } from '../board/staleBriefs';
import type { ServerContext } from '../context';
import { connectLookupDatabase } from '../database/connect';
import { createBroadcaster } from './broadcaster';
import { openEventFeed } from './eventFeed';
import { authenticateSocket, checkSocketSessions, type LiveServer } from './socketSessions';

/** A client sends nothing but its token. */
const MAX_CLIENT_MESSAGE_BYTES = 8192;

export interface LiveBoard {
  getSocketCount(): number;
  /** Stops timers and drops every socket so that clients reconnect. Leaves `httpServer` open. */
  close(): Promise<void>;
}

/**
 * Events, heartbeats and session checks use a pool of their own. In the shared one they would queue
 * behind a wave of reconnecting phones, and the missed heartbeats would make the rest reconnect.
 */
function createLiveContext(context: ServerContext): ServerContext {
  const { config, logger } = context;
  const database = connectLookupDatabase(
    config.DATABASE_URL,
    (error) => logger.warn({ err: error }, 'Live board connection lost'),
    config.QUERY_TIMEOUT_SECONDS * 1000,
  );
  return { ...context, database };
}

export async function startLiveBoard(
  httpServer: HttpServer,
  context: ServerContext,
): Promise<LiveBoard> {
  const { database, clock, logger, notifications, dispatchPriority } = context;
  const liveContext = createLiveContext(context);
  let isClosed = false;
  const io: LiveServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    allowRequest: (_request, callback) => callback(null, !isClosed),
  });
  const { broadcastEvents, dropConnections } = createBroadcaster(io);
  const getSocketCount = (): number => io.sockets.sockets.size;
  const feed = await openEventFeed(liveContext, {
    emitEvents: broadcastEvents,
    getClientCount: getSocketCount,
    resetClients: dropConnections,
  });
  const checkSessions = coalesceRuns(() => checkSocketSessions(liveContext, io));

  /** A failed task sends nothing, which clients show as Offline. The next interval retries it. */
  function startTask(task: () => Promise<unknown>): void {
    task().catch((error: unknown) => {
      if (!isClosed) logger.warn({ err: error }, 'Live board task failed');
    });
  }

  async function broadcastHeartbeat(): Promise<void> {
    broadcastEvents([{ name: 'heartbeat', payload: await feed.readHeartbeat() }]);
  }

  io.use((socket, next) => void authenticateSocket(context, socket).then(next));
  io.on('connection', (socket) => {
    socket.emit('user:updated', { user: socket.data.session.user });
    startTask(async () => socket.emit('heartbeat', await feed.readHeartbeat()));
  });

  const subscriptions = [
    notifications.subscribe('board', () =>
      startTask(() => dispatchPriority.runDispatch(feed.emitNewEvents)),
    ),
    notifications.subscribe('agency', () => startTask(broadcastHeartbeat)),
    notifications.subscribe('sessions', () => startTask(checkSessions)),
  ];
  const interval = setInterval(() => {
    startTask(broadcastHeartbeat);
    startTask(checkSessions);
    startTask(() => refreshExpiredBriefs(database, clock.getNow()));
  }, HEARTBEAT_INTERVAL_MS).unref();

  return {
    getSocketCount,
    close() {
      isClosed = true;
      clearInterval(interval);
      for (const unsubscribe of subscriptions) unsubscribe();
      dropConnections();
      return liveContext.database.destroy();
    },
  };
}
