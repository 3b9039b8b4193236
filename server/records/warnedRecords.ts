import type { RecordReference } from '@watchlamp/contract/records';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../database/schema';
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

/** Brings the copies of `references` up to date. Requires `lockCallWarnings`. */
export async function refreshWarnedRecords(
  transaction: Transaction,
  references: RecordReference[],
): Promise<void> {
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
