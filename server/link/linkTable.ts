import type {
  ChangeCounts,
  LinkChanges,
  LinkListName,
  Removal,
} from '@watchlamp/contract/link/changes';
import { sql } from 'kysely';
import type { Transaction } from '../database/schema';

/** A table that mirrors one link list. It has an `updated_at` column and a single-column key. */
export interface LinkTable {
  list: LinkListName;
  tableName: string;
  keyField: string;
}

/** A null `updatedAt` means the time of arrival. */
export type LinkRow = Record<string, unknown> & { updatedAt?: string | null };

export interface LinkWriteResult {
  counts: ChangeCounts;
  /** Keys of the rows that were added, changed or deleted. */
  affectedKeys: string[];
}

export function listRemovals(changes: LinkChanges, list: string): Removal[] {
  return changes.removed?.filter((removal) => removal.list === list) ?? [];
}

function toSnakeCase(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** PostgreSQL refuses to upsert one key twice in a statement. On equal times the later row wins. */
export function keepLatestPerKey<Row extends LinkRow>(
  rows: Row[],
  keyField: string,
  receivedAt: string,
): Row[] {
  const getTime = (row: LinkRow): number => Date.parse(row.updatedAt ?? receivedAt);
  const latestByKey = new Map<unknown, Row>();
  for (const row of rows) {
    const previous = latestByKey.get(row[keyField]);
    if (!previous || getTime(row) >= getTime(previous)) latestByKey.set(row[keyField], row);
  }
  return [...latestByKey.values()];
}

function serializeRows(rows: LinkRow[], fields: string[], receivedAt: string): string {
  const columnsByField = fields.map((field) => [field, toSnakeCase(field)] as const);
  const records = rows.map((row) => {
    const record: Record<string, unknown> = { updated_at: row.updatedAt ?? receivedAt };
    for (const [field, column] of columnsByField) record[column] = row[field];
    return record;
  });
  return JSON.stringify(records);
}

/**
 * Replaces `fields` of each row, unless the stored row or a tombstone is newer. A field that a row
 * omits becomes null. An unchanged row still advances `updated_at`, so that a delayed older
 * message cannot overwrite it.
 */
export async function upsertLinkRows(
  transaction: Transaction,
  { list, tableName, keyField }: LinkTable,
  { fields, rows, receivedAt }: { fields: string[]; rows: LinkRow[]; receivedAt: string },
): Promise<LinkWriteResult> {
  if (rows.length === 0)
    return { counts: { added: 0, changed: 0, unchanged: 0 }, affectedKeys: [] };

  const dataFields = fields.filter((field) => field !== 'updatedAt');
  const allFields = [...dataFields, 'updatedAt'];
  const json = serializeRows(keepLatestPerKey(rows, keyField, receivedAt), dataFields, receivedAt);
  const table = sql.table(tableName);
  const key = sql.id(keyField);
  const columns = sql.join(allFields.map((field) => sql.id(field)));
  const excludedColumns = sql.join(allFields.map((field) => sql.id('excluded', field)));
  const previousData = sql.join(dataFields.map((field) => sql.id('previous', field)));
  const storedData = sql.join(dataFields.map((field) => sql.id('stored', field)));

  // A subquery in RETURNING reads the table as it was before the statement; null means a new row.
  const result = await sql<{ key: string; isChanged: boolean | null }>`
    insert into ${table} as stored (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${json}) as incoming
    where not exists (
      select from tombstones
      where tombstones.list = ${list}
        and tombstones.id = incoming.${key}
        and tombstones.removed_at >= incoming.updated_at
    )
    order by ${key}
    on conflict (${key}) do update set (${columns}) = (${excludedColumns})
    where excluded.updated_at >= stored.updated_at
    returning stored.${key} as key, (
      select row(${previousData}) is distinct from row(${storedData})
      from ${table} as previous where previous.${key} = stored.${key}
    ) as is_changed
  `.execute(transaction);

  const affectedRows = result.rows.filter((row) => row.isChanged !== false);
  const added = affectedRows.filter((row) => row.isChanged === null).length;
  return {
    counts: {
      added,
      changed: affectedRows.length - added,
      unchanged: rows.length - affectedRows.length,
    },
    affectedKeys: affectedRows.map((row) => row.key),
  };
}

/** Applies the removals that name this table's list. Their tombstones block older upserts. */
export async function removeLinkRows(
  transaction: Transaction,
  { list, tableName, keyField }: LinkTable,
  { removals, receivedAt }: { removals: Removal[]; receivedAt: string },
): Promise<LinkWriteResult> {
  const ownRemovals = removals.filter((removal) => removal.list === list);
  if (ownRemovals.length === 0) {
    return { counts: { added: 0, changed: 0, unchanged: 0 }, affectedKeys: [] };
  }

  const ids = ownRemovals.map((removal) => removal.id);
  const times = ownRemovals.map((removal) => removal.updatedAt ?? receivedAt);
  const { rows } = await sql<{ key: string }>`
    with removal as (
      insert into tombstones (list, id, removed_at)
      select ${list}, id, max(removed_at)
      from unnest(${ids}::text[], ${times}::timestamptz[]) as incoming (id, removed_at)
      group by id
      on conflict (list, id) do update
        set removed_at = greatest(tombstones.removed_at, excluded.removed_at)
      returning id, removed_at
    )
    delete from ${sql.table(tableName)} as stored using removal
    where stored.${sql.id(keyField)} = removal.id and stored.updated_at <= removal.removed_at
    returning removal.id as key
  `.execute(transaction);

  return {
    counts: { added: 0, changed: rows.length, unchanged: ownRemovals.length - rows.length },
    affectedKeys: rows.map((row) => row.key),
  };
}
