import { sql, type Kysely } from 'kysely';
import { getStemKey } from '../../board/addressStem';

export async function addHazardStems(database: Kysely<unknown>): Promise<void> {
  await sql`alter table hazards add column stem_key text collate "C"`.execute(database);
  const { rows } = await sql<{ key: string }>`
    select distinct building_key as key from hazards where building_key is not null
  `.execute(database);
  const buildingKeys = rows.map((row) => row.key);
  await sql`
    update hazards set stem_key = computed.stem_key
    from unnest(${buildingKeys}::text[], ${buildingKeys.map(getStemKey)}::text[])
      as computed (building_key, stem_key)
    where hazards.building_key = computed.building_key
  `.execute(database);

  // An earlier brief_date makes the next heartbeat recompute the badges of open calls.
  await sql`
    create index hazards_by_stem on hazards (stem_key);
    drop index hazards_by_building;
    update published_calls set brief_date = brief_date - 1 where is_open;
  `.execute(database);
}
