import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Tables } from './schema';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the locks of a node that vanished mid-transaction without closing its connection. */
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 30_000;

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

export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'watchlamp',
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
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
