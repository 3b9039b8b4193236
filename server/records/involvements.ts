import {
  INVOLVEMENT_PAGE_SIZE,
  type Involvement,
  type InvolvementPage,
} from '@watchlamp/contract/recordDetail';
import {
  searchableTypeSchema,
  type RecordReference,
  type RecordType,
  type Report,
  type TypedRecord,
} from '@watchlamp/contract/records';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { selectInvolvements } from './involvementQuery';
import { getRecords, toReferenceKey } from './queries';
import { getCarriedWarnings, toBadges } from './warnings';

type InvolvementRow = Omit<Involvement, 'other' | 'badges'> & {
  otherType: RecordType;
  otherId: string;
  totalCount: number;
};

/** Persons come first, then vehicles, property, and incidents from the newest. */
async function listInvolvementRows(
  database: Database,
  { type, id }: RecordReference,
  offset: number,
): Promise<InvolvementRow[]> {
  const { rows } = await sql<InvolvementRow>`
    select id, from_type, from_id, to_type, to_id, role, other_type, other_id,
      count(*) over () as total_count
    from (${selectInvolvements(type, id)}) as involvement
    order by
      array_position(${searchableTypeSchema.options}::text[], other_type),
      (
        -- The primary key's index is usable only under its own collation.
        select occurred_at from incidents
        where other_type = 'incident' and id = other_id collate "default"
      ) desc nulls last,
      id
    limit ${INVOLVEMENT_PAGE_SIZE} offset ${offset}
  `.execute(database);
  return rows;
}

/** A report's only involvement is its incident. */
function listReportRows({ number, incidentId }: Report): InvolvementRow[] {
  if (incidentId === null) return [];
  return [
    {
      id: `report:${number}`,
      fromType: 'report',
      fromId: number,
      toType: 'incident',
      toId: incidentId,
      role: 'Report',
      otherType: 'incident',
      otherId: incidentId,
      totalCount: 1,
    },
  ];
}

/** An involvement is left out while the record at its other end is missing or expunged. */
export async function getInvolvementPage(
  database: Database,
  record: TypedRecord,
  { offset, now }: { offset: number; now: Date },
): Promise<InvolvementPage> {
  const rows =
    record.type === 'report'
      ? listReportRows(record.record).slice(offset)
      : await listInvolvementRows(database, record, offset);
  const references = rows.map((row) => ({ type: row.otherType, id: row.otherId }));
  const [otherRecords, warningsByRecord] = await Promise.all([
    getRecords(database, references),
    getCarriedWarnings(database, references, now),
  ]);

  const involvements = rows.flatMap(({ otherType, otherId, totalCount, ...involvement }) => {
    const key = toReferenceKey({ type: otherType, id: otherId });
    const other = otherRecords.get(key);
    return other ? [{ ...involvement, other, badges: toBadges(warningsByRecord.get(key)) }] : [];
  });
  const totalCount = rows[0]?.totalCount ?? 0;
  const nextOffset = offset + rows.length;
  return {
    involvements,
    involvementCount: totalCount - (rows.length - involvements.length),
    nextCursor: nextOffset < totalCount ? String(nextOffset) : null,
  };
}
