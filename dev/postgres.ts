import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORY = '/var/run/postgresql';

/** Linux packages admit a local user without a password only over the Unix socket. */
function getLocalUrl(): string {
  const host = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? SOCKET_DIRECTORY : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}:5432/postgres`;
}

/** The PostgreSQL server on which development, tests and benchmarks create their own databases. */
export function getMaintenanceUrl(): string {
  return process.env.DATABASE_URL || getLocalUrl();
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getMaintenanceUrl());
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function runMaintenanceQuery(query: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getMaintenanceUrl() });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  });
  try {
    return await client.query(query, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const result = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  return result.rowCount === 1;
}

/** Returns the new database's URL. */
export async function createDatabase(databaseName: string): Promise<string> {
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
