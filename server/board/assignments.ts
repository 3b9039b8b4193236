import { sql } from 'kysely';
import type { Transaction } from '../database/schema';
import type { CallHistory } from './callHistory';
import { matchAny } from './rowSets';
import type { BoardTables } from './tables';

export type Assignment = BoardTables['assignments'];

export function listAssignments(callId: string, history: CallHistory): Assignment[] {
  return [
    ...history.released.map((assignment) => ({ callId, ...assignment, callUnit: null })),
    ...Array.from(history.openUnits.values(), (callUnit) => {
      const { unitId, assignedAt } = callUnit;
      return { callId, unitId, assignedAt, releasedAt: null, callUnit };
    }),
  ];
}

/** Makes `assignments` the assignments of `callIds`. Returns the units whose rows changed. */
export async function replaceAssignments(
  transaction: Transaction,
  callIds: string[],
  assignments: Assignment[],
): Promise<string[]> {
  const isSameRow = sql`
    (stored.call_id, stored.unit_id, stored.assigned_at) = ("callId", "unitId", "assignedAt")
    and (stored.released_at, stored.call_unit::text)
      is not distinct from ("releasedAt", "callUnit"::text)`;
  const { rows } = await sql<{ unitId: string }>`
    with incoming as (
      select * from json_to_recordset(${JSON.stringify(assignments)}) as incoming (
        "callId" text, "unitId" text, "assignedAt" timestamptz, "releasedAt" timestamptz,
        "callUnit" json
      )
    ), deleted as (
      delete from assignments as stored
      where call_id = ${matchAny(callIds)}
        and not exists (select from incoming where ${isSameRow})
      returning unit_id
    ), inserted as (
      insert into assignments (call_id, unit_id, assigned_at, released_at, call_unit)
      select * from incoming
      where not exists (select from assignments as stored where ${isSameRow})
      returning unit_id
    )
    select unit_id from deleted union select unit_id from inserted
  `.execute(transaction);
  return rows.map((row) => row.unitId);
}
