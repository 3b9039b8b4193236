import {
  recordTypeSchema,
  typedRecordSchemas,
  type RecordReference,
  type RecordType,
  type TypedRecord,
} from '@watchlamp/contract/records';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';

const TABLE_NAMES = {
  person: 'persons',
  vehicle: 'vehicles',
  property: 'properties',
  incident: 'incidents',
  report: 'reports',
} as const;

/** Identifies a record in a Map. Ids are unique only within a type. */
export function toReferenceKey({ type, id }: RecordReference): string {
  return `${type}:${id}`;
}

export function groupIdsByType(
  references: RecordReference[],
): { type: RecordType; ids: string[] }[] {
  return recordTypeSchema.options
    .map((type) => {
      const ids = references.filter((reference) => reference.type === type).map(({ id }) => id);
      return { type, ids: [...new Set(ids)] };
    })
    .filter(({ ids }) => ids.length > 0);
}

/** Selects the contract's fields, without the search columns, from the table of `type`. */
export function selectRecords(type: RecordType): RawBuilder<TypedRecord['record']> {
  const fields = Object.keys(typedRecordSchemas[type].shape.record.shape);
  const columns = sql.join(fields.map((field) => sql.id(field)));
  return sql`select ${columns} from ${sql.table(TABLE_NAMES[type])}`;
}

async function listRecords(
  database: Database,
  type: RecordType,
  ids: string[],
): Promise<TypedRecord[]> {
  const keyColumn = sql.id(type === 'report' ? 'number' : 'id');
  const { rows } = await sql<TypedRecord['record']>`
    ${selectRecords(type)} where ${keyColumn} = any(${ids})
  `.execute(database);
  return rows.map(
    (record) => ({ type, id: 'id' in record ? record.id : record.number, record }) as TypedRecord,
  );
}

/** Returns the records that exist, by `toReferenceKey`. */
export async function getRecords(
  database: Database,
  references: RecordReference[],
): Promise<Map<string, TypedRecord>> {
  const records = new Map<string, TypedRecord>();
  for (const { type, ids } of groupIdsByType(references)) {
    for (const record of await listRecords(database, type, ids)) {
      records.set(toReferenceKey(record), record);
    }
  }
  return records;
}

/** Null unless `typedNumber` is a stored number or a spelling of exactly one. */
async function findReportNumber(database: Database, typedNumber: string): Promise<string | null> {
  const reports = await database
    .selectFrom('reports')
    .select('number')
    .where('numberKey', '=', toSearchKey(typedNumber))
    .execute();
  const numbers = reports.map((report) => report.number);
  if (numbers.includes(typedNumber)) return typedNumber;
  return numbers.length === 1 ? (numbers[0] ?? null) : null;
}

/** A report's number may be in any case, with or without its spaces and hyphens. */
export async function findRecord(
  database: Database,
  { type, id }: RecordReference,
): Promise<TypedRecord | null> {
  const storedId = type === 'report' ? await findReportNumber(database, id) : id;
  if (storedId === null) return null;
  const [record] = await listRecords(database, type, [storedId]);
  return record ?? null;
}

/** Returns the id under which the record is stored, or null if there is no such record. */
export async function findRecordId(
  database: Database,
  type: RecordType,
  id: string,
): Promise<string | null> {
  return (await findRecord(database, { type, id }))?.id ?? null;
}
