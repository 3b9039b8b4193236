import { sql } from 'kysely';
import type { Database, Transaction } from '../database/schema';
import type { BoardTables } from './tables';

export type UnitFact = BoardTables['unitFacts'];

export async function insertUnitFacts(transaction: Transaction, facts: UnitFact[]): Promise<void> {
  if (facts.length === 0) return;
  await sql`
    insert into unit_facts (unit_id, kind, at)
    select * from json_to_recordset(${JSON.stringify(facts)})
      as incoming ("unitId" text, kind text, at timestamptz)
    on conflict do nothing
  `.execute(transaction);
}

/** Returns `now`, or the instant just after the unit's latest fact or assignment if that is later. */
export async function getUnitFactTime(
  database: Database,
  unitId: string,
  now: Date,
): Promise<string> {
  const time = sql<string>`greatest(
    ${now.toISOString()},
    (select max(at) from unit_facts where unit_id = ${unitId}) + interval '1 millisecond',
    (select max(released_at) from assignments where unit_id = ${unitId}) + interval '1 millisecond'
  )`;
  const { at } = await database.selectNoFrom(time.as('at')).executeTakeFirstOrThrow();
  return at;
}

/**
 * A link that resends its roster adds a fact per unit each time. Only the first and the last of a
 * run of equal reports affect the unit, so those between them are deleted.
 */
export async function pruneUnitFacts(database: Database, before: Date): Promise<void> {
  await sql`
    delete from unit_facts where (unit_id, kind, at) in (
      select unit_id, kind, at from (
        select *, lag(kind) over reports as previous_kind, lead(kind) over reports as next_kind
        from unit_facts
        where kind <> 'removed' and at < ${before.toISOString()}
        window reports as (partition by unit_id order by at, kind)
      ) as report
      where kind = previous_kind and kind = next_kind
    )
  `.execute(database);
}
