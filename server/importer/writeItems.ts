import type { ImportKind } from '@watchlamp/contract/import';
import { sumChangeCounts, type ChangeCounts } from '@watchlamp/contract/link/changes';
import { sql } from 'kysely';
import { upsertImportedUsers, type ImportedUser } from '../accounts/importUsers';
import { writeAuditEntry, type Actor } from '../audit/auditLog';
import type { Database, Transaction } from '../database/schema';
import { applyLinkChanges } from '../link/applyLinkChanges';
import { KIND_DEFINITIONS, type ImportItem, type LinkImportKind } from './importKinds';

/** These describe a message, not stored state, so leaving one out clears nothing. */
const EVENT_FIELDS = [
  'updatedAt',
  'inService',
  'clearedAt',
  'disposition',
  'reopenedAt',
  'timerMinutes',
];

interface WriteOptions {
  kind: ImportKind;
  now: Date;
  isDryRun: boolean;
  actor: Actor;
}

/** The link replaces whole items, so a field that the file lacks is filled from the stored row. */
async function addStoredValues(
  transaction: Transaction,
  kind: LinkImportKind,
  items: ImportItem[],
): Promise<ImportItem[]> {
  const { schema, keyFields, tableName } = KIND_DEFINITIONS[kind];
  const absentFields = Object.keys(schema.shape).filter(
    (field) => !EVENT_FIELDS.includes(field) && items[0]?.[field] === undefined,
  );
  if (absentFields.length === 0) return items;

  // Only assignments have a compound key, and their optional fields are all event fields.
  const [keyField] = keyFields;
  const columns = sql.join([keyField, ...absentFields].map((field) => sql.id(field)));
  // The limit forces an index lookup per key, whatever the statistics of a fast-growing table say.
  const { rows } = await sql<ImportItem>`
    select stored.* from unnest(${items.map((item) => item[keyField])}::text[]) as incoming (key),
    lateral (
      select ${columns} from ${sql.table(tableName)} where ${sql.id(keyField)} = incoming.key limit 1
    ) as stored
  `.execute(transaction);
  const storedByKey = new Map(rows.map((row) => [row[keyField], row]));
  return items.map((item) => {
    const stored = storedByKey.get(item[keyField]);
    return stored ? Object.assign(stored, item) : item;
  });
}

/** A change of access is audited with the IDs of the users, in the same transaction. */
async function upsertUsers(
  transaction: Transaction,
  users: ImportedUser[],
  { now, actor }: WriteOptions,
): Promise<ChangeCounts> {
  const counts = await upsertImportedUsers(transaction, users, now);
  if (counts.added + counts.changed === 0) return counts;
  const userIds = users.map(({ id }) => id);
  await writeAuditEntry(transaction, {
    ...actor,
    at: now.toISOString(),
    action: 'import.users',
    searchTerms: userIds,
    detail: { userIds, ...counts },
  });
  return counts;
}

async function upsertItems(
  transaction: Transaction,
  items: ImportItem[],
  options: WriteOptions,
): Promise<ChangeCounts> {
  const { kind, now } = options;
  if (kind === 'users') return upsertUsers(transaction, items as ImportedUser[], options);
  const wholeItems = await addStoredValues(transaction, kind, items);
  return applyLinkChanges(transaction, { [kind]: wholeItems }, now);
}

/** Writes validated items in one transaction. A dry run does the same work and rolls it back. */
export async function writeItems(
  database: Database,
  items: ImportItem[],
  options: WriteOptions,
): Promise<ChangeCounts> {
  if (items.length === 0) return sumChangeCounts([]);
  return database.transaction().execute(async (transaction) => {
    if (options.isDryRun) await sql`savepoint dry_run`.execute(transaction);
    const counts = await upsertItems(transaction, items, options);
    if (options.isDryRun) await sql`rollback to savepoint dry_run`.execute(transaction);
    return counts;
  });
}

/** Without this, searches are planned for the table's old size until autovacuum reaches it. */
export async function analyzeTables(database: Database, kind: ImportKind): Promise<void> {
  const { tableName } = KIND_DEFINITIONS[kind];
  const tableNames =
    kind === 'persons' ? [tableName, 'alternateNames', 'nameSignatures'] : [tableName];
  const tables = sql.join(tableNames.map((name) => sql.table(name)));
  await database.transaction().execute(async (transaction) => {
    // The timeout that suits a request would report a complete import as failed.
    await sql`set local statement_timeout = 0`.execute(transaction);
    await sql`analyze (skip_locked) ${tables}`.execute(transaction);
  });
}
