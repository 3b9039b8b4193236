import { sql } from 'kysely';
import type { Database, Transaction } from '../database/schema';
import type { CallFact } from './callHistory';
import { groupRows, matchAny } from './rowSets';

export type NewCallFact = Pick<CallFact, 'callId' | 'kind' | 'at'> &
  Partial<CallFact> & { updatedAt?: string | null };

/**
 * Returns the facts that were new or gained data. A known fact takes a timer or a disposition
 * from the latest message that has one, so a message that omits them erases nothing.
 */
export async function insertCallFacts(
  transaction: Transaction,
  facts: NewCallFact[],
  now: Date,
): Promise<{ callId: string; isNew: boolean }[]> {
  if (facts.length === 0) return [];
  const receivedAt = now.toISOString();
  // A subquery in RETURNING reads the table as it was before the statement; null means a new row.
  const { rows } = await sql<{ callId: string; isChanged: boolean | null }>`
    insert into call_facts as stored
      (call_id, unit_id, kind, at, timer_minutes, disposition, assigned_at, updated_at, received_at)
    select distinct on ("callId", "unitId", kind, at)
      "callId", "unitId", kind, at, "timerMinutes", disposition, "assignedAt",
      coalesce("updatedAt", ${receivedAt}) as updated_at, ${receivedAt}::timestamptz
    from json_to_recordset(${JSON.stringify(facts)}) as incoming (
      "callId" text, "unitId" text, kind text, at timestamptz, "timerMinutes" integer,
      disposition text, "assignedAt" timestamptz, "updatedAt" timestamptz
    )
    order by "callId", "unitId", kind, at,
      num_nonnulls("timerMinutes", disposition) desc, updated_at desc
    on conflict (call_id, coalesce(unit_id, ''), kind, at) do update
      set (timer_minutes, disposition, updated_at)
        = (excluded.timer_minutes, excluded.disposition, excluded.updated_at)
      where num_nonnulls(excluded.timer_minutes, excluded.disposition) > 0
        and (num_nonnulls(stored.timer_minutes, stored.disposition) = 0
          or excluded.updated_at >= stored.updated_at)
    returning call_id, (
      select (previous.timer_minutes, previous.disposition)
        is distinct from (stored.timer_minutes, stored.disposition)
      from call_facts as previous
      where (previous.call_id, coalesce(previous.unit_id, ''), previous.kind, previous.at)
        = (stored.call_id, coalesce(stored.unit_id, ''), stored.kind, stored.at)
    ) as is_changed
  `.execute(transaction);
  return rows
    .filter((row) => row.isChanged !== false)
    .map((row) => ({ callId: row.callId, isNew: row.isChanged === null }));
}

/** Returns facts by call id. The removal of a unit counts as its release from each of its calls. */
export async function getCallFacts(
  database: Database,
  callIds: string[],
): Promise<Map<string, CallFact[]>> {
  const { rows } = await sql<CallFact>`
    with facts as (
      select call_id, unit_id, kind, at, timer_minutes, disposition, assigned_at
      from call_facts where call_id = ${matchAny(callIds)}
    )
    select * from facts
    union all
    select call_id, unit_id, 'available', removed_at, null, null, null
    from (select distinct call_id, unit_id from facts) as assigned,
      unnest(array(
        select at from unit_facts where unit_id = assigned.unit_id and kind = 'removed'
      )) as removed_at
  `.execute(database);
  return groupRows(rows, (fact) => fact.callId);
}

/**
 * Returns the `at` for a fact from the field that follows the facts of `unitId`, or of the whole
 * call. That is `now`, unless one of them was dated ahead of its arrival. The same lead is then
 * added, so the new fact also follows what dispatch has sent since and is still in transit.
 */
export async function getFieldFactTime(
  database: Database,
  filter: { callId: string; unitId?: string },
  now: Date,
): Promise<string> {
  const facts = await database
    .selectFrom('callFacts')
    .select(['at', 'receivedAt'])
    .where((builder) => builder.and(filter))
    .execute();
  let time = now.getTime();
  for (const { at, receivedAt } of facts) {
    const elapsedMs = Math.max(1, now.getTime() - Date.parse(receivedAt));
    time = Math.max(time, Date.parse(at) + elapsedMs);
  }
  return new Date(time).toISOString();
}
