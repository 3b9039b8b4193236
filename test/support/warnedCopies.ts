import type { Database } from '@watchlamp/server/database/schema';
import { getCarriedWarnings } from '@watchlamp/server/records/warnings';
import { sql } from 'kysely';

const TABLES = [
  { type: 'person', tableName: 'persons', idField: 'id' },
  { type: 'person', tableName: 'alternate_names', idField: 'personId' },
  { type: 'vehicle', tableName: 'vehicles', idField: 'id' },
  { type: 'property', tableName: 'properties', idField: 'id' },
] as const;

async function listRows(database: Database, tableName: string) {
  const query = sql<Record<string, string>>`
    select * from ${sql.table(tableName)} as stored order by stored::text
  `;
  return (await query.execute(database)).rows;
}

/** Returns, by table, the rows of its copy and the rows that carry a warning. */
export async function readWarnedCopies(database: Database) {
  const copiedRows = {};
  const expectedRows = {};
  for (const { type, tableName, idField } of TABLES) {
    const rows = await listRows(database, tableName);
    const references = rows.map((row) => ({ type, id: row[idField]! }));
    const warningsByRecord = await getCarriedWarnings(database, references, new Date(0));
    expectedRows[tableName] = rows.filter(
      (row) => warningsByRecord.get(`${type}:${row[idField]}`)!.length > 0,
    );
    copiedRows[tableName] = await listRows(database, `warned_${tableName}`);
  }
  return { copiedRows, expectedRows };
}
