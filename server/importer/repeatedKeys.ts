import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { ImportItem } from './importKinds';

export interface KeyedItem {
  line: number;
  key: string;
  item: ImportItem;
}

export interface RepeatedKey {
  line: number;
  firstLine: number;
  hasSameValues: boolean;
}

/** Records the items' keys, and returns by line the items whose key was recorded earlier. */
export type RepeatedKeyFinder = (items: KeyedItem[]) => Promise<Map<number, RepeatedKey>>;

async function findRepeatedKeys(
  connection: Database,
  items: KeyedItem[],
): Promise<Map<number, RepeatedKey>> {
  const keys = items.map(({ key }) => key);
  const lines = items.map(({ line }) => line);
  const digests = items.map(({ item }) => hash('sha256', JSON.stringify(item)).slice(0, 32));
  const incoming = sql`
    unnest(${keys}::text[], ${lines}::integer[], ${digests}::uuid[]) as incoming (key, line, digest)
  `;
  const { numAffectedRows } = await sql`
    insert into import_keys select * from ${incoming} on conflict do nothing
  `.execute(connection);
  if (Number(numAffectedRows) === items.length) return new Map();

  const { rows } = await sql<RepeatedKey>`
    select incoming.line, earlier.line as first_line,
      earlier.digest = incoming.digest as has_same_values
    from ${incoming} join import_keys as earlier using (key)
    where earlier.line <> incoming.line
  `.execute(connection);
  return new Map(rows.map((row) => [row.line, row]));
}

/** Keeps the keys in a temporary table, so that memory does not grow with the file. */
export function runWithRepeatedKeyFinder(
  database: Database,
  run: (findRepeatedKeys: RepeatedKeyFinder) => Promise<void>,
): Promise<void> {
  return database.connection().execute(async (connection) => {
    await sql`
      create temporary table import_keys (key text collate "C" primary key, line integer, digest uuid)
    `.execute(connection);
    try {
      await run((items) => findRepeatedKeys(connection, items));
    } finally {
      await sql`drop table import_keys`.execute(connection);
    }
  });
}
