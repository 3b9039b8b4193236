import { sql } from 'kysely';
import type { Transaction } from '../database/schema';
import type { CallHistory } from './callHistory';
import { matchAny } from './rowSets';
import type { BoardTables } from './tables';

type Assignment = BoardTables['assignments'];

export function listAssignments(callId: string, history: CallHistory): Assignment[] {
  return [
    ...history.released.map((assignment) => ({ callId, ...assignment, callUnit: null })),
    ...Array.from(history.openUnits.values(), (callUnit) => {
      const { unitId, assignedAt } = callUnit;
      return { callId, unitId, assignedAt, releasedAt: null, callUnit };
    }),
  ];
}

/** Replaces all assignments of `callIds`. Returns the ids of the units that had or have one. */
export async function replaceAssignments(
  transaction: Transaction,
  callIds: string[],
  assignments: Assignment[],
): Promise<string[]> {
  const { rows } = await sql<{ unitId: string }>`
    with deleted as (
      delete from assignments where call_id = ${matchAny(callIds)} returning unit_id
    ), inserted as (
      insert into assignments (call_id, unit_id, assigned_at, released_at, call_unit)
      select * from json_to_recordset(${JSON.stringify(assignments)}) as incoming (
        "callId" text, "unitId" text, "assignedAt" timestamptz, "releasedAt" timestamptz,
        "callUnit" json
      )
      returning unit_id
    )
    select unit_id from deleted union select unit_id from inserted
  `.execute(transaction);
  return rows.map((row) => row.unitId);
}
