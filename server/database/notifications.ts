import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { startRepeatingTask } from '../repeatingTask';
import type { Database } from './schema';
import { createTimeoutSocket } from './timeoutSocket';

const CHANNELS = ['board', 'sessions', 'agency', 'actions'] as const;
export type Channel = (typeof CHANNELS)[number];

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 1000;
const SOCKET_TIMEOUT_MS = 4000;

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

/** Settles only by rejecting: when the connection fails, times out or `signal` aborts. */
async function runListener(
  databaseUrl: string,
  emitter: EventEmitter,
  signal: AbortSignal,
): Promise<never> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'watchlamp-listener',
    stream: () => createTimeoutSocket(SOCKET_TIMEOUT_MS),
  });
  client.on('notification', ({ channel }) => emitter.emit(channel));
  // The next ping rejects after a connection error, which is where it gets reported.
  client.on('error', () => undefined);
  try {
    await client.connect();
    await client.query(CHANNELS.map((channel) => `listen ${channel}`).join(';'));
    // Subscribers catch up on whatever was committed while nothing was listening.
    for (const channel of CHANNELS) emitter.emit(channel);
    for (;;) {
      await sleep(PING_INTERVAL_MS, undefined, { signal });
      await client.query('select 1');
    }
  } finally {
    await client.end();
  }
}

export async function listenForNotifications(
  databaseUrl: string,
  logger: Logger,
): Promise<Notifications> {
  const emitter = new EventEmitter().setMaxListeners(0);
  // The first catch-up shows that LISTEN is in effect. A failed attempt must not block the start.
  const firstAttempt = once(emitter, 'board', { signal: AbortSignal.timeout(SOCKET_TIMEOUT_MS) });
  const task = startRepeatingTask({
    run: (signal) => runListener(databaseUrl, emitter, signal),
    delayMs: RECONNECT_DELAY_MS,
    onError: (error) => logger.warn({ err: error }, 'LISTEN connection failed'),
  });
  await firstAttempt.catch(() => undefined);
  return {
    subscribe(channel, listener) {
      emitter.on(channel, listener);
      return () => emitter.off(channel, listener);
    },
    close: task.stop,
  };
}
