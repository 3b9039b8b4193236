import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Database } from '../database/schema';
import { KIND_DEFINITIONS, type ImportItem } from './importKinds';
import type { ImportPlan } from './importPlan';
import type { Batch } from './readBatches';

/** Returns by key when an item was removed, unless it has been stored again since. */
async function getRemovalTimes(
  database: Database,
  { kind }: ImportPlan,
  keys: string[],
): Promise<Map<string, string>> {
  const { tableName, keyFields } = KIND_DEFINITIONS[kind];
  // EXISTS could hash the whole table for each batch.
  const { rows } = await sql<{ id: string; removedAt: string }>`
    select id, removed_at from tombstones
    where list = ${kind} and id = any(${keys}) and (
      select true from ${sql.table(tableName)} where ${sql.id(keyFields[0])} = tombstones.id
    ) is null
  `.execute(database);
  return new Map(rows.map(({ id, removedAt }) => [id, removedAt]));
}

/** Returns why the row cannot bring its item back, or null where it may. */
function describeRemoval(plan: ImportPlan, removedAt: string): string | null {
  const { timeZone, now } = plan.dateSettings;
  const time = DateTime.fromISO(removedAt, { zone: timeZone, locale: 'en-US' });
  const removal = `was removed on ${time.toFormat('MMM d, yyyy HH:mm')}`;
  if (time.toMillis() >= now.getTime()) return `${removal}, after this import started`;
  if (plan.restoreRemoved) return null;
  return (
    `${removal}. If it is in force again, import this row with ` +
    '"Restore removed items" (--restore-removed)'
  );
}

/**
 * Returns by line why rows of removed items are refused. Without `updatedAt`, an old export of a
 * recalled warrant looks like a new export of a reissued one, and only the administrator knows.
 */
export async function getRemovalCauses(
  database: Database,
  plan: ImportPlan,
  rows: { line: number; item: ImportItem }[],
): Promise<Map<number, string>> {
  const [keyField] = KIND_DEFINITIONS[plan.kind].keyFields;
  const undatedRows = rows
    .filter(({ item }) => !item.updatedAt)
    .map(({ line, item }) => ({ line, key: String(item[keyField]) }));
  const keys = undatedRows.map(({ key }) => key);
  const removalTimes = await getRemovalTimes(database, plan, keys);
  const causeByLine = new Map<number, string>();
  for (const { line, key } of undatedRows) {
    const removedAt = removalTimes.get(key);
    const description = removedAt && describeRemoval(plan, removedAt);
    if (description) causeByLine.set(line, `${keyField}: "${key}" ${description}`);
  }
  return causeByLine;
}

export async function* refuseRemovedItems(
  batches: AsyncIterable<Batch>,
  database: Database,
  plan: ImportPlan,
): AsyncGenerator<Batch> {
  for await (const batch of batches) {
    const causeByLine = await getRemovalCauses(database, plan, batch.validRows);
    for (const { line, cells } of batch.validRows) {
      const cause = causeByLine.get(line);
      if (cause) batch.refusedRows.push({ line, cells, cause });
    }
    batch.validRows = batch.validRows.filter(({ line }) => !causeByLine.has(line));
    yield batch;
  }
}
