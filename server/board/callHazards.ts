import type { SafetyBrief } from '@watchlamp/contract/safetyBrief';
import type { Database } from '../database/schema';
import { parseAddress } from './address';
import { canBeSameBuilding, getStemKey } from './addressStem';
import { groupRows, matchAny } from './rowSets';
import type { BoardTables } from './tables';

const MAX_HAZARD_COUNT = 100;

type Hazard = SafetyBrief['hazards'][number];
type HazardRow = BoardTables['hazards'] & { buildingKey: string; stemKey: string };
type CallLocation = Pick<HazardRow, 'buildingKey' | 'apartmentKey' | 'stemKey'>;

/** Lists the call's own apartment first, then its building, then possible matches. */
function matchHazards(rows: HazardRow[], location: CallLocation): Hazard[] {
  const apartmentHazards: Hazard[] = [];
  const buildingHazards: Hazard[] = [];
  const possibleHazards: Hazard[] = [];
  for (const { id, address, text, activeUntil, buildingKey, apartmentKey } of rows) {
    const hazard: Hazard = { id, address, match: 'building', text, activeUntil };
    const isSameBuilding = buildingKey === location.buildingKey;
    if (isSameBuilding && apartmentKey === location.apartmentKey) {
      apartmentHazards.push({ ...hazard, match: 'same' });
    } else if (isSameBuilding) {
      buildingHazards.push(hazard);
    } else if (canBeSameBuilding(buildingKey, location.buildingKey)) {
      possibleHazards.push({ ...hazard, isPossibleMatch: true });
    }
  }
  return [...apartmentHazards, ...buildingHazards, ...possibleHazards].slice(0, MAX_HAZARD_COUNT);
}

/** Returns by call id the hazards that are active on the date `today`. */
export async function getCallHazards(
  database: Database,
  calls: { id: string; address: string }[],
  today: string,
): Promise<Map<string, Hazard[]>> {
  const locations = calls.flatMap(({ id, address }) => {
    const { buildingKey, apartmentKey } = parseAddress(address);
    return buildingKey ? { id, buildingKey, apartmentKey, stemKey: getStemKey(buildingKey) } : [];
  });
  const rows = await database
    .selectFrom('hazards')
    .selectAll()
    .where('stemKey', '=', matchAny(locations.map(({ stemKey }) => stemKey)))
    .where((builder) => builder('activeUntil', 'is', null).or('activeUntil', '>=', today))
    .orderBy('id')
    .$narrowType<{ buildingKey: string; stemKey: string }>()
    .execute();
  const rowsByStem = groupRows(rows, (row) => row.stemKey);
  return new Map(
    locations.map((location) => [
      location.id,
      matchHazards(rowsByStem.get(location.stemKey) ?? [], location),
    ]),
  );
}
