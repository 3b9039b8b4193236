import { sumChangeCounts, type LinkChanges } from '@watchlamp/contract/link/changes';
import { sql } from 'kysely';
import type { Transaction } from '../../database/schema';
import {
  listRemovals,
  removeLinkRows,
  upsertLinkRows,
  type LinkRow,
  type LinkTable,
  type LinkWriteResult,
} from '../../link/linkTable';
import { matchAny } from '../rowSets';

/** A link request whose transaction holds the board lock. */
export interface LinkRequest {
  transaction: Transaction;
  changes: LinkChanges;
  now: Date;
}

export interface LinkList extends LinkTable {
  fields: string[];
}

export interface ChildList extends LinkList {
  parentField: 'callId' | 'buildingKey';
}

/** Upserts `rows` and applies the request's removals from the same list. */
export async function writeLinkList(
  { transaction, changes, now }: LinkRequest,
  table: LinkList,
  rows: LinkRow[],
): Promise<LinkWriteResult> {
  const { fields } = table;
  const receivedAt = now.toISOString();
  const removals = changes.removed ?? [];
  const upserted = await upsertLinkRows(transaction, table, { fields, rows, receivedAt });
  const removed = await removeLinkRows(transaction, table, { removals, receivedAt });
  return {
    counts: sumChangeCounts([upserted.counts, removed.counts]),
    affectedKeys: [...upserted.affectedKeys, ...removed.affectedKeys],
  };
}

/** The call or building that a row belonged to before and after a write; null for none. */
export interface ParentChange {
  key: string;
  before: string | null;
  after: string | null;
}

async function getParents(
  transaction: Transaction,
  { tableName, keyField, parentField }: ChildList,
  keys: string[],
): Promise<Map<string, string | null>> {
  if (keys.length === 0) return new Map();
  const { rows } = await sql<{ key: string; parent: string | null }>`
    select ${sql.id(keyField)} as key, ${sql.id(parentField)} as parent
    from ${sql.table(tableName)} where ${sql.id(keyField)} = ${matchAny(keys)}
  `.execute(transaction);
  return new Map(rows.map((row) => [row.key, row.parent]));
}

/** Like `writeLinkList`, for rows whose change must reach both their old and their new parent. */
export async function writeChildList(
  request: LinkRequest,
  table: ChildList,
  rows: (LinkRow & { id: string })[],
): Promise<Pick<LinkWriteResult, 'counts'> & { parentChanges: ParentChange[] }> {
  const ids = [...rows, ...listRemovals(request.changes, table.list)].map(({ id }) => id);
  const parentsBefore = await getParents(request.transaction, table, ids);
  const { counts, affectedKeys } = await writeLinkList(request, table, rows);
  const parentsAfter = await getParents(request.transaction, table, affectedKeys);
  const parentChanges = affectedKeys.map((key) => ({
    key,
    before: parentsBefore.get(key) ?? null,
    after: parentsAfter.get(key) ?? null,
  }));
  return { counts, parentChanges };
}

export function listParents(parentChanges: ParentChange[]): string[] {
  return parentChanges
    .flatMap(({ before, after }) => [before, after])
    .filter((parent) => parent !== null);
}
