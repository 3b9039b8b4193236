import { isDeepStrictEqual } from 'node:util';
import type { StatusTimers } from '@watchlamp/contract/timers';
import type { Unit } from '@watchlamp/contract/units';
import { sql } from 'kysely';
import type { Transaction } from '../database/schema';
import { deriveUnit, type UnitSource } from './deriveUnit';
import { matchAny } from './rowSets';

/** A unit that changed. Null means that it is not on the board. */
export interface UnitPublication {
  id: string;
  previous: Unit | null;
  current: Unit | null;
}

/** Each subquery is an index lookup, so the cost does not grow with a unit's history. */
async function loadUnitSources(transaction: Transaction, unitIds: string[]): Promise<UnitSource[]> {
  const facts = sql`unit_facts where unit_id = target.id`;
  const assignments = sql`assignments where unit_id = target.id`;
  const { rows } = await sql<UnitSource>`
    with target as materialized (
      select id,
        (select zone_id from units where id = target.id) as roster_zone_id,
        (select max(at) from ${facts} and kind = 'outofservice') as out_at,
        (select coalesce(max(at), '-infinity') from ${facts} and kind = 'available') as in_at
      from unnest(${unitIds}::text[]) as target (id)
    )
    select id, roster_zone_id,
      (select unit from published_units where id = target.id) as previous,
      case when roster_zone_id is null then (
        select zone_id from calls, ${assignments} and call_id = calls.id
        order by assigned_at, call_id limit 1
      ) end as first_call_zone_id,
      (
        select json_agg(json_build_object('callId', call_id, 'callUnit', call_unit))
        from ${assignments} and released_at is null
      ) as open_assignments,
      (select max(assigned_at) from ${assignments}) as last_assigned_at,
      (select max(released_at) from ${assignments}) as last_released_at,
      least(
        (select min(at) from ${facts} and kind = 'listed'),
        (select min(at) from ${facts} and kind = 'available')
      ) as first_reported_at,
      case when out_at >= in_at then out_at end as out_of_service_at,
      case when out_at >= in_at
        then (select min(at) from ${facts} and kind = 'outofservice' and at >= in_at)
        else (select min(at) from ${facts} and kind = 'available' and at > out_at)
      end as service_changed_at,
      (select max(at) from ${facts} and kind = 'checkedIn') as checked_in_at,
      (select max(at) from ${facts} and kind = 'removed') as removed_at
    from target
  `.execute(transaction);
  return rows;
}

async function savePublishedUnits(
  transaction: Transaction,
  publications: UnitPublication[],
): Promise<void> {
  const units = publications.flatMap(({ current }) => current ?? []);
  const removedIds = publications.filter(({ current }) => !current).map(({ id }) => id);
  if (units.length > 0) {
    await sql`
      insert into published_units (id, unit)
      select unit ->> 'id', unit from json_array_elements(${JSON.stringify(units)}) as unit
      on conflict (id) do update set unit = excluded.unit
    `.execute(transaction);
  }
  if (removedIds.length > 0) {
    await transaction.deleteFrom('publishedUnits').where('id', '=', matchAny(removedIds)).execute();
  }
}

/** Derives `unitIds`, then stores and returns those that changed. */
export async function publishUnits(
  transaction: Transaction,
  unitIds: string[],
  timers: StatusTimers,
): Promise<UnitPublication[]> {
  if (unitIds.length === 0) return [];
  const sources = await loadUnitSources(transaction, [...new Set(unitIds)]);
  const publications = sources
    .map((source) => ({
      id: source.id,
      previous: source.previous,
      current: deriveUnit(source, timers),
    }))
    .filter(({ previous, current }) => !isDeepStrictEqual(previous, current));
  await savePublishedUnits(transaction, publications);
  return publications;
}
