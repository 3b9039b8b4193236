import type { LinkChanges } from '@watchlamp/contract/link/changes';
import type { RecordReference } from '@watchlamp/contract/records';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../database/schema';
import { selectInvolvements } from './involvementQuery';
import { groupIdsByType } from './queries';
import { selectAllCarriedWarnings } from './warnings';

/**
 * Each table has a copy of its rows that carry a warning, so that a broad search finds those
 * without reading every match. Badges never come from the copies.
 */
const COPIED_TABLES = [
  { type: 'person', name: 'persons', copyName: 'warnedPersons', idField: 'id' },
  { type: 'person', name: 'alternateNames', copyName: 'warnedAlternateNames', idField: 'personId' },
  { type: 'vehicle', name: 'vehicles', copyName: 'warnedVehicles', idField: 'id' },
  { type: 'property', name: 'properties', copyName: 'warnedProperties', idField: 'id' },
] as const;

/** Within the returned query, the name of each copied table refers to its copy. */
export function restrictToWarnedRecords(query: RawBuilder<unknown>): RawBuilder<unknown> {
  const aliases = COPIED_TABLES.map(
    ({ name, copyName }) =>
      sql`${sql.table(name)} as not materialized (select * from ${sql.table(copyName)})`,
  );
  return sql`with ${sql.join(aliases)} select * from (${query}) as restricted`;
}

function listChangedIds(
  changes: LinkChanges,
  list: 'persons' | 'vehicles' | 'properties' | 'warnings' | 'involvements',
): string[] {
  const removals = changes.removed?.filter((removal) => removal.list === list) ?? [];
  return [...(changes[list] ?? []), ...removals].map(({ id }) => id);
}

/**
 * Returns the records that a warning can reach through the warnings and involvements that
 * `changes` names, as they are stored at the time of the call.
 */
export async function findWarningCarriers(
  transaction: Transaction,
  changes: LinkChanges,
): Promise<RecordReference[]> {
  const warningIds = listChangedIds(changes, 'warnings');
  const involvementIds = listChangedIds(changes, 'involvements');
  if (warningIds.length + involvementIds.length === 0) return [];
  const { rows } = await sql<RecordReference>`
    with changed_warnings as (select * from warnings where id = any(${warningIds})),
      changed_involvements as (select * from involvements where id = any(${involvementIds}))
    select record_type as type, record_id as id from changed_warnings
    union all
    select other_type, other_id
    from changed_warnings, lateral (${selectInvolvements('person', sql.ref('record_id'))}) as involvement
    where record_type = 'person' and other_type <> 'person'
    union all
    select to_type, to_id from changed_involvements where from_type = 'person'
    union all
    select from_type, from_id from changed_involvements where to_type = 'person'
  `.execute(transaction);
  return rows;
}

/**
 * Updates the copies after `changes` were written. `formerCarriers` is what `findWarningCarriers`
 * returned before that. Requires `lockCallWarnings`, or a new record and its new warning could
 * each miss the other's uncommitted row.
 */
export async function refreshWarnedRecords(
  transaction: Transaction,
  changes: LinkChanges,
  formerCarriers: RecordReference[],
): Promise<void> {
  const references: RecordReference[] = [
    ...formerCarriers,
    ...(await findWarningCarriers(transaction, changes)),
    ...listChangedIds(changes, 'persons').map((id) => ({ type: 'person', id }) as const),
    ...listChangedIds(changes, 'vehicles').map((id) => ({ type: 'vehicle', id }) as const),
    ...listChangedIds(changes, 'properties').map((id) => ({ type: 'property', id }) as const),
  ];
  for (const { type, ids } of groupIdsByType(references)) {
    const tables = COPIED_TABLES.filter((table) => table.type === type);
    for (const { name, copyName, idField } of tables) {
      const [copy, idColumn] = [sql.table(copyName), sql.id(idField)];
      await sql`delete from ${copy} where ${idColumn} = any(${ids})`.execute(transaction);
      await sql`
        insert into ${copy} select * from ${sql.table(name)} where ${idColumn} = any(array(
          select carrier_id from unnest(${ids}::text[]) as carrier_id,
            lateral (${selectAllCarriedWarnings(type, sql.ref('carrier_id'))} limit 1) as warning
        ))
      `.execute(transaction);
    }
  }
}
