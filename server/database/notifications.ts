import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './schema';

const CHANNELS = ['board', 'sessions', 'agency', 'actions'] as const;
export type Channel = (typeof CHANNELS)[number];

const RECONNECT_DELAY_MS = 500;

/**
 * A notification has no payload and only prompts a subscriber to read the tables.
 * One can be lost while the connection is down, so every subscriber also polls.
 */
export interface Notifications {
  /** Returns the function that unsubscribes. */
  subscribe(channel: Channel, listener: () => void): () => void;
  close(): Promise<void>;
}

/** Inside a transaction, PostgreSQL delivers the notification on commit. */
export async function sendNotification(database: Database, channel: Channel): Promise<void> {
  await sql`notify ${sql.id(channel)}`.execute(database);
}

export async function listenForNotifications(
  databaseUrl: string,
  logger: Logger,
): Promise<Notifications> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function logConnectionError(error: unknown): void {
    logger.warn({ err: error }, 'LISTEN connection failed');
  }

  async function connectListener(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'watchlamp-listener',
      keepAlive: true,
    });
    client.on('notification', ({ channel }) => emitter.emit(channel));
    client.on('error', logConnectionError);
    client.once('end', () => {
      if (!isClosed) reconnectTimer = setTimeout(() => void connectListener(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(CHANNELS.map((channel) => `listen ${channel}`).join(';'));
      // Subscribers catch up on whatever was committed while nothing was listening.
      for (const channel of CHANNELS) emitter.emit(channel);
    } catch (error) {
      logConnectionError(error);
      await client.end();
    }
  }

  await connectListener();
  return {
    subscribe(channel, listener) {
      emitter.on(channel, listener);
      return () => emitter.off(channel, listener);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
