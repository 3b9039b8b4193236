import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Tables } from './schema';
import { createTimeoutSocket } from './timeoutSocket';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the locks of a node that vanished mid-transaction without closing its connection. */
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 10_000;
const TCP_KEEPALIVE_DELAY_MS = 10_000;
/** Time for the statement timeout's error to arrive before the socket is given up. */
const SOCKET_TIMEOUT_MARGIN_MS = 3000;

/** Rows use the contract's representations: ISO strings for instants and dates, numbers for bigint. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

/** PostgreSQL answers within the statement timeout, so a longer silence means a dead connection. */
function getTimeoutOptions(queryTimeoutMs: number): pg.PoolConfig {
  return {
    statement_timeout: queryTimeoutMs,
    // An unused connection must leave the pool before its socket times out.
    idleTimeoutMillis: queryTimeoutMs,
    stream: () => createTimeoutSocket(queryTimeoutMs + SOCKET_TIMEOUT_MARGIN_MS),
  };
}

/** Without `queryTimeoutMs` a statement may run for any time, as migrations need. */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
  queryTimeoutMs?: number,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'watchlamp',
    // JIT compilation would add hundreds of milliseconds to short queries with a high cost estimate.
    options: '-c jit=off',
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: TCP_KEEPALIVE_DELAY_MS,
    types: createTypeParsers(),
    ...(queryTimeoutMs !== undefined && getTimeoutOptions(queryTimeoutMs)),
  });
  // pg reports a lost connection on the pool when idle and on the client when checked out.
  // Either event terminates the process if it has no listener.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
