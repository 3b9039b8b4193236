import { sql } from 'kysely';
import type { Database, Transaction } from '../database/schema';
import type { CallFact } from './callHistory';
import { MAX_TRANSIT_MS } from './clockLag';
import { groupRows, matchAny } from './rowSets';

/** Long enough for a wrong UTC offset to show. */
const RECENT_FACT_PERIOD_MS = 24 * 60 * 60_000;
const RECENT_FACT_COUNT = 9;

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
    insert into call_facts as stored (
      call_id, unit_id, kind, at, timer_minutes, disposition, assigned_at, dispatch_at,
      updated_at, received_at
    )
    select distinct on ("callId", "unitId", kind, at)
      "callId", "unitId", kind, at, "timerMinutes", disposition, "assignedAt", "dispatchAt",
      coalesce("updatedAt", ${receivedAt}) as updated_at, ${receivedAt}::timestamptz
    from json_to_recordset(${JSON.stringify(facts)}) as incoming (
      "callId" text, "unitId" text, kind text, at timestamptz, "timerMinutes" integer,
      disposition text, "assignedAt" timestamptz, "dispatchAt" timestamptz, "updatedAt" timestamptz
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
      select call_id, unit_id, kind, at, timer_minutes, disposition, assigned_at,
        dispatch_at, received_at
      from call_facts where call_id = ${matchAny(callIds)}
    )
    select * from facts
    union all
    select call_id, unit_id, 'available', removed_at, null, null, null, null, null
    from (select distinct call_id, unit_id from facts) as assigned,
      unnest(array(
        select at from unit_facts where unit_id = assigned.unit_id and kind = 'removed'
      )) as removed_at
  `.execute(database);
  return groupRows(rows, (fact) => fact.callId);
}

/**
 * Returns the median time from `at` to arrival of dispatch's latest facts, which is negative for a
 * clock that is ahead. Returns null where it is within `MAX_TRANSIT_MS`.
 */
export async function findUnusualLagSeconds(database: Database, now: Date): Promise<number | null> {
  const since = new Date(now.getTime() - RECENT_FACT_PERIOD_MS).toISOString();
  const { rows } = await sql<{ lagSeconds: number | null }>`
    select extract(epoch from percentile_disc(0.5) within group (order by lag))::bigint as lag_seconds
    from (
      select received_at - at as lag from call_facts
      where dispatch_at is null and at > ${since}
      order by received_at desc, at desc limit ${RECENT_FACT_COUNT}
    ) as recent
  `.execute(database);
  const lagSeconds = rows[0]?.lagSeconds ?? 0;
  return Math.abs(lagSeconds) * 1000 > MAX_TRANSIT_MS ? lagSeconds : null;
}
