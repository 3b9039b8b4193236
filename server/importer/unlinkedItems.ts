import type { ImportKind } from '@watchlamp/contract/import';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { ImportItem } from './importKinds';

const REFERENCE_FIELDS: Partial<Record<ImportKind, { typeField: string; idField: string }[]>> = {
  warnings: [{ typeField: 'recordType', idField: 'recordId' }],
  involvements: [
    { typeField: 'fromType', idField: 'fromId' },
    { typeField: 'toType', idField: 'toId' },
  ],
};

/**
 * Counts the items that name a record which is not stored. They load, since the record may come
 * later, but a warrant on an id that lost its leading zeros would otherwise go unnoticed.
 */
export async function countUnlinkedItems(
  database: Database,
  kind: ImportKind,
  items: ImportItem[],
): Promise<number> {
  const references = REFERENCE_FIELDS[kind]?.flatMap(({ typeField, idField }) =>
    items.map((item, index) => ({ index, type: item[typeField], id: item[idField] })),
  );
  if (!references?.length) return 0;
  // A scalar subquery is always an index lookup, where EXISTS may hash a whole table per batch.
  const { rows } = await sql<{ count: number }>`
    select count(distinct index)
    from json_to_recordset(${JSON.stringify(references)})
      as reference (index integer, type text, id text)
    where case reference.type
      when 'person' then (select id from persons where id = reference.id)
      when 'vehicle' then (select id from vehicles where id = reference.id)
      when 'property' then (select id from properties where id = reference.id)
      when 'incident' then (select id from incidents where id = reference.id)
    end is null
  `.execute(database);
  return rows[0]?.count ?? 0;
}
