import type { Call, RecentCalls } from '@watchlamp/contract/calls';
import type { Unit } from '@watchlamp/contract/units';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/schema';
import { RequestError } from '../http/requestError';

const RECENT_CALL_PERIOD_MS = 24 * 60 * 60_000;

/** With a parameter in place of the literal, a cached plan could not use the index of open calls. */
export function selectOpenCalls(
  database: Database,
): SelectQueryBuilder<Tables, 'publishedCalls', object> {
  return database.selectFrom('publishedCalls').where('isOpen', '=', sql.lit(true));
}

/** The join excludes removed calls. */
export async function getCall(database: Database, callId: string): Promise<Call> {
  const { call } = await database
    .selectFrom('publishedCalls')
    .innerJoin('calls', 'calls.id', 'publishedCalls.id')
    .select('call')
    .where('calls.id', '=', callId)
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          404,
          'call_not_found',
          'This call was not found. Dispatch may have removed it.',
        ),
    );
  return call;
}

export async function getUnit(database: Database, unitId: string): Promise<Unit> {
  const { unit } = await database
    .selectFrom('publishedUnits')
    .select('unit')
    .where('id', '=', unitId)
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          409,
          'unit_not_found',
          `Dispatch does not list unit ${unitId}. Ask dispatch to log it on.`,
        ),
    );
  return unit;
}

export async function wasUnitAssigned(
  database: Database,
  filter: { callId: string; unitId: string },
): Promise<boolean> {
  const assignment = await database
    .selectFrom('assignments')
    .select('assignedAt')
    .where((builder) => builder.and(filter))
    .executeTakeFirst();
  return assignment !== undefined;
}

/** A call that the unit was sent to twice appears once, and not while the unit is back on it. */
export async function listRecentCalls(
  database: Database,
  unitId: string,
  now: Date,
): Promise<RecentCalls['calls']> {
  const periodStart = new Date(now.getTime() - RECENT_CALL_PERIOD_MS).toISOString();
  const { rows } = await sql<{ call: Call; assignedAt: string; releasedAt: string }>`
    select call, assigned_at, released_at
    from (
      select call_id as id, min(assigned_at) as assigned_at, max(released_at) as released_at
      from assignments
      where unit_id = ${unitId} and released_at >= ${periodStart}
      group by call_id
    ) as recent
    join calls using (id)
    join published_calls using (id)
    order by released_at desc, id
  `.execute(database);
  return rows
    .map(({ call, ...times }) => ({ ...call, ...times }))
    .filter((call) => !call.units.some((unit) => unit.unitId === unitId));
}
