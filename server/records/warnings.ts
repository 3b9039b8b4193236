import type { Badge, WarningKind } from '@watchlamp/contract/badges';
import {
  formatRecordLabel,
  type RecordReference,
  type RecordType,
} from '@watchlamp/contract/records';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import { selectInvolvements } from './involvementQuery';
import { getRecords, groupIdsByType, toReferenceKey } from './queries';
import type { RecordTables } from './tables';

/** `via` is the role of the involved person who holds the warning, or null for a direct one. */
export type CarriedWarning = Omit<RecordTables['warnings'], 'updatedAt'> & { via: string | null };

/**
 * The one query that decides which warnings a record carries: its own and, unless it is a person,
 * those of the persons directly involved with it. Includes expired warnings.
 */
export function selectAllCarriedWarnings(
  type: RecordType,
  id: Expression<string>,
): RawBuilder<CarriedWarning> {
  const ownWarnings = sql`
    select *, null as via from warnings where record_id = ${id} and record_type = ${type}
  `;
  const involvedPersonWarnings = sql`
    select warnings.*, involvement.role
    from (${selectInvolvements(type, id)}) as involvement
    join warnings on record_id = other_id and record_type = other_type
    where other_type = 'person'
  `;
  const sources = type === 'person' ? [ownWarnings] : [ownWarnings, involvedPersonWarnings];
  return sql`
    select id, record_type, record_id, kind, text, active_until, via
    from (${sql.join(sources, sql` union all `)}) as warning
  `;
}

/** A warning is active through the end of its `activeUntil` day in the agency's time zone. */
function selectCarriedWarnings(
  type: RecordType,
  id: Expression<string>,
  now: Date,
): RawBuilder<CarriedWarning> {
  return sql`
    ${selectAllCarriedWarnings(type, id)}
    where active_until is null or active_until >= (
      select (${now.toISOString()}::timestamptz at time zone time_zone)::date from agency limit 1
    )
  `;
}

/** Selects one row if the record carries any warning. "warrant" sorts after "alert". */
export function selectWorstWarningKind(
  type: RecordType,
  id: Expression<string>,
  now: Date,
): RawBuilder<{ kind: WarningKind }> {
  return sql`
    select max(kind) as kind from (${selectCarriedWarnings(type, id, now)}) as carried
    having count(*) > 0
  `;
}

/** Returns each record's warnings by `toReferenceKey`: warrants first, then direct ones first. */
export async function getCarriedWarnings(
  database: Database,
  references: RecordReference[],
  now: Date,
): Promise<Map<string, CarriedWarning[]>> {
  const warningsByRecord = new Map<string, CarriedWarning[]>(
    references.map((reference) => [toReferenceKey(reference), []]),
  );
  if (references.length === 0) return warningsByRecord;

  const selections = groupIdsByType(references).map(
    ({ type, ids }) => sql`
      select ${type}::text as carrier_type, carrier_id, carried.*
      from unnest(${ids}::text[]) as carrier_id,
        lateral (${selectCarriedWarnings(type, sql.ref('carrier_id'), now)}) as carried
    `,
  );
  const { rows } = await sql<CarriedWarning & { carrierType: RecordType; carrierId: string }>`
    select distinct * from (${sql.join(selections, sql` union all `)}) as warning
    order by kind desc, via nulls first, id
  `.execute(database);
  for (const { carrierType, carrierId, ...warning } of rows) {
    warningsByRecord.get(toReferenceKey({ type: carrierType, id: carrierId }))?.push(warning);
  }
  return warningsByRecord;
}

/** One badge for each kind and role, in the order of `warnings`. */
export function toBadges(warnings: CarriedWarning[] = []): Badge[] {
  const badges = warnings.map(({ kind, via }) => (via === null ? { kind } : { kind, via }));
  return [...new Map(badges.map((badge) => [JSON.stringify(badge), badge])).values()];
}

/** Adds the label of the record that holds each warning, even if that record has not arrived. */
export async function addHolderLabels<Warning extends CarriedWarning>(
  database: Database,
  warnings: Warning[],
): Promise<(Warning & { recordLabel: string })[]> {
  const getHolder = ({ recordType, recordId }: Warning): RecordReference => ({
    type: recordType,
    id: recordId,
  });
  const holders = await getRecords(database, warnings.map(getHolder));
  return warnings.map((warning) => {
    const holder = holders.get(toReferenceKey(getHolder(warning)));
    const recordLabel = holder ? formatRecordLabel(holder) : `Record ${warning.recordId}`;
    return { ...warning, recordLabel };
  });
}
