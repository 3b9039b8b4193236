import { sql } from 'kysely';
import { incrementAgencyVersion } from '../../agency/actions';
import type { LinkRequest } from './linkList';

/** Older than any valid `updatedAt`, so that the zone's own item always replaces the placeholder. */
const PLACEHOLDER_UPDATED_AT = '1700-01-01T00:00:00Z';

/** A zone first met in a call or a unit is named after its id until its own item arrives. */
export async function createMissingZones({ transaction, changes }: LinkRequest): Promise<void> {
  const items = [...(changes.calls ?? []), ...(changes.units ?? [])];
  const zoneIds = [...new Set(items.map((item) => item.zoneId))];
  if (zoneIds.length === 0) return;
  const { numAffectedRows } = await sql`
    insert into zones (id, name, updated_at)
    select zone_id, zone_id, ${PLACEHOLDER_UPDATED_AT} from unnest(${zoneIds}::text[]) as zone_id
    where not exists (select from tombstones where list = 'zones' and id = zone_id)
    on conflict do nothing
  `.execute(transaction);
  if (numAffectedRows) await incrementAgencyVersion(transaction);
}
