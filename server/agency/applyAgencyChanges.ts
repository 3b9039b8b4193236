import {
  sumChangeCounts,
  type ChangeCounts,
  type LinkChanges,
} from '@watchlamp/contract/link/changes';
import type { Transaction } from '../database/schema';
import { removeLinkRows, upsertLinkRows } from '../link/linkTable';
import { incrementAgencyVersion } from './actions';
import { getAgencySettings } from './queries';

const LOOKUP_TABLES = [
  { list: 'zones', tableName: 'zones', keyField: 'id', labelField: 'name' },
  { list: 'dispositions', tableName: 'dispositions', keyField: 'code', labelField: 'label' },
] as const;

async function applySystemReport(
  transaction: Transaction,
  { release, mobileLicensed, updatedAt }: NonNullable<LinkChanges['system']>,
  receivedAt: string,
): Promise<ChangeCounts> {
  const stored = await getAgencySettings(transaction);
  const systemUpdatedAt = updatedAt ?? receivedAt;
  if (stored.systemUpdatedAt && Date.parse(systemUpdatedAt) < Date.parse(stored.systemUpdatedAt)) {
    return { added: 0, changed: 0, unchanged: 1 };
  }
  await transaction
    .updateTable('agency')
    .set({ release, mobileLicensed, systemUpdatedAt })
    .execute();
  const isChanged = release !== stored.release || mobileLicensed !== stored.mobileLicensed;
  return { added: 0, changed: Number(isChanged), unchanged: Number(!isChanged) };
}

/** Applies `system`, `zones` and `dispositions`. The caller must hold the board lock. */
export async function applyAgencyChanges(
  transaction: Transaction,
  changes: LinkChanges,
  now: Date,
): Promise<ChangeCounts> {
  const receivedAt = now.toISOString();
  const removals = changes.removed ?? [];
  const counts: ChangeCounts[] = [];
  for (const table of LOOKUP_TABLES) {
    const fields = [table.keyField, table.labelField];
    const rows = changes[table.list] ?? [];
    counts.push((await upsertLinkRows(transaction, table, { fields, rows, receivedAt })).counts);
    counts.push((await removeLinkRows(transaction, table, { removals, receivedAt })).counts);
  }
  if (counts.some(({ added, changed }) => added + changed > 0)) {
    await incrementAgencyVersion(transaction);
  }
  if (changes.system) counts.push(await applySystemReport(transaction, changes.system, receivedAt));
  return sumChangeCounts(counts);
}
