import { sumChangeCounts, type ChangeCounts } from '@watchlamp/contract/link/changes';
import { sql } from 'kysely';
import { upsertImportedUsers, type ImportedUser } from '../accounts/importUsers';
import type { Database, Transaction } from '../database/schema';
import { applyLinkChanges } from '../link/applyLinkChanges';
import type { ImportKind } from '@watchlamp/contract/import';
import { KIND_DEFINITIONS, type ImportItem, type LinkImportKind } from './importKinds';

/** The link replaces whole items, so a field that the file lacks is filled from the stored row. */
async function addStoredValues(
  transaction: Transaction,
  kind: LinkImportKind,
  items: ImportItem[],
): Promise<ImportItem[]> {
  const { schema, keyField } = KIND_DEFINITIONS[kind];
  const absentFields = Object.keys(schema.shape).filter(
    (field) => field !== 'updatedAt' && items[0]?.[field] === undefined,
  );
  if (absentFields.length === 0) return items;

  const columns = sql.join([keyField, ...absentFields].map((field) => sql.id(field)));
  const { rows } = await sql<ImportItem>`
    select ${columns} from ${sql.table(kind)}
    where ${sql.id(keyField)} = any(${items.map((item) => item[keyField])})
  `.execute(transaction);
  const storedByKey = new Map(rows.map((row) => [row[keyField], row]));
  return items.map((item) => {
    const stored = storedByKey.get(item[keyField]);
    return stored ? Object.assign(stored, item) : item;
  });
}

async function upsertItems(
  transaction: Transaction,
  kind: ImportKind,
  items: ImportItem[],
  now: Date,
): Promise<ChangeCounts> {
  if (kind === 'users') return upsertImportedUsers(transaction, items as ImportedUser[], now);
  const wholeItems = await addStoredValues(transaction, kind, items);
  return applyLinkChanges(transaction, { [kind]: wholeItems }, now);
}

/** Writes validated items in one transaction. A dry run does the same work and rolls it back. */
export async function writeItems(
  database: Database,
  items: ImportItem[],
  { kind, now, isDryRun }: { kind: ImportKind; now: Date; isDryRun: boolean },
): Promise<ChangeCounts> {
  if (items.length === 0) return sumChangeCounts([]);
  return database.transaction().execute(async (transaction) => {
    if (isDryRun) await sql`savepoint dry_run`.execute(transaction);
    const counts = await upsertItems(transaction, kind, items, now);
    if (isDryRun) await sql`rollback to savepoint dry_run`.execute(transaction);
    return counts;
  });
}
