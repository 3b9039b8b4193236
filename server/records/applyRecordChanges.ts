import {
  sumChangeCounts,
  type ChangeCounts,
  type LinkChanges,
} from '@watchlamp/contract/link/changes';
import { recordItemSchemas } from '@watchlamp/contract/link/records';
import type { Transaction } from '../database/schema';
import { keepLatestPerKey, removeLinkRows, upsertLinkRows, type LinkRow } from '../link/linkTable';
import { deleteAlternateNames, indexPersonNames, type PersonRow } from './names/nameIndex';
import {
  buildNumberedRow,
  buildPersonRow,
  buildPropertyRow,
  buildVehicleRow,
} from './searchColumns';

interface ListResult {
  counts: ChangeCounts;
  upsertedKeys: string[];
  removedKeys: string[];
}

/** Every batch locks its lists in one order and each list's rows by key, so none can deadlock. */
export async function applyRecordChanges(
  transaction: Transaction,
  changes: LinkChanges,
  now: Date,
): Promise<ChangeCounts> {
  const receivedAt = now.toISOString();
  const removals = changes.removed ?? [];

  async function applyList(
    list: keyof typeof recordItemSchemas,
    rows: LinkRow[] = [],
  ): Promise<ListResult> {
    const table = { list, tableName: list, keyField: list === 'reports' ? 'number' : 'id' };
    // A row may omit optional fields of the item, but always has every search column.
    const fields = Object.keys({ ...recordItemSchemas[list].shape, ...rows[0] });
    const upserted = await upsertLinkRows(transaction, table, { fields, rows, receivedAt });
    const removed = await removeLinkRows(transaction, table, { removals, receivedAt });
    return {
      counts: sumChangeCounts([upserted.counts, removed.counts]),
      upsertedKeys: upserted.affectedKeys,
      removedKeys: removed.affectedKeys,
    };
  }

  async function applyPersons(rows: PersonRow[] = []): Promise<ListResult> {
    const result = await applyList('persons', rows);
    const upsertedIds = new Set(result.upsertedKeys);
    const upsertedRows = rows.filter((row) => upsertedIds.has(row.id));
    await indexPersonNames(transaction, keepLatestPerKey(upsertedRows, 'id', receivedAt));
    await deleteAlternateNames(transaction, result.removedKeys);
    return result;
  }

  const results = [
    await applyPersons(changes.persons?.map(buildPersonRow)),
    await applyList('vehicles', changes.vehicles?.map(buildVehicleRow)),
    await applyList('properties', changes.properties?.map(buildPropertyRow)),
    await applyList('incidents', changes.incidents?.map(buildNumberedRow)),
    await applyList('reports', changes.reports?.map(buildNumberedRow)),
    await applyList('warnings', changes.warnings),
    await applyList('involvements', changes.involvements),
  ];
  return sumChangeCounts(results.map((result) => result.counts));
}
