import type { LinkChanges, LinkItem } from '@watchlamp/contract/link/changes';
import type { RecordReference } from '@watchlamp/contract/records';
import { sql } from 'kysely';
import type { Transaction } from '../database/schema';
import { listRemovals } from '../link/linkTable';
import { selectInvolvements } from './involvementQuery';

const RECORD_LISTS = [
  { list: 'persons', type: 'person' },
  { list: 'vehicles', type: 'vehicle' },
  { list: 'properties', type: 'property' },
  { list: 'incidents', type: 'incident' },
] as const;

/** The rows through which a warning reaches a record. */
export interface WarningLinks {
  warnings?: Pick<LinkItem<'warnings'>, 'recordType' | 'recordId'>[];
  involvements?: Pick<LinkItem<'involvements'>, 'fromType' | 'fromId' | 'toType' | 'toId'>[];
}

function listChangedIds(
  changes: LinkChanges,
  list: (typeof RECORD_LISTS)[number]['list'] | keyof WarningLinks,
): string[] {
  return [...(changes[list] ?? []), ...listRemovals(changes, list)].map(({ id }) => id);
}

/**
 * Returns the stored rows that `changes` is about to replace or remove. It misses a row that a
 * concurrent request is writing, which at worst leaves a record in the copies without a warning.
 */
export async function getReplacedLinks(
  transaction: Transaction,
  changes: LinkChanges,
): Promise<WarningLinks> {
  async function listRows<Row>(list: keyof WarningLinks): Promise<Row[]> {
    const ids = listChangedIds(changes, list);
    if (ids.length === 0) return [];
    const query = sql<Row>`select * from ${sql.table(list)} where id = any(${ids})`;
    return (await query.execute(transaction)).rows;
  }
  return { warnings: await listRows('warnings'), involvements: await listRows('involvements') };
}

/** An involvement passes no warning on to a person, so every person here holds a warning. */
function listLinkedRecords({ warnings = [], involvements = [] }: WarningLinks): RecordReference[] {
  const holders = warnings.map(({ recordType, recordId }) => ({ type: recordType, id: recordId }));
  const ends = involvements.flatMap(({ fromType, fromId, toType, toId }) => [
    { type: fromType, id: fromId },
    { type: toType, id: toId },
  ]);
  return [...holders, ...ends.filter(({ type }) => type !== 'person')];
}

/**
 * Returns the records that `changes` wrote, and those whose carried warnings it may have changed.
 * Call it after the write and under `lockCallWarnings`, or a new warning and a new involvement
 * could each miss the other's uncommitted row.
 */
export async function findAffectedRecords(
  transaction: Transaction,
  changes: LinkChanges,
  replacedLinks: WarningLinks,
): Promise<RecordReference[]> {
  const writtenRecords = RECORD_LISTS.flatMap(({ list, type }) =>
    listChangedIds(changes, list).map((id) => ({ type, id })),
  );
  const linkedRecords = [changes, replacedLinks].flatMap(listLinkedRecords);
  const holderIds = linkedRecords.filter(({ type }) => type === 'person').map(({ id }) => id);
  if (holderIds.length === 0) return [...writtenRecords, ...linkedRecords];

  const { rows: carriers } = await sql<RecordReference>`
    select other_type as type, other_id as id
    from unnest(${holderIds}::text[]) as holder_id,
      lateral (${selectInvolvements('person', sql.ref('holder_id'))}) as involvement
    where other_type <> 'person'
  `.execute(transaction);
  return [...writtenRecords, ...linkedRecords, ...carriers];
}
