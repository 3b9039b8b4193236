import type { ChangeCounts, LinkItem } from '@watchlamp/contract/link/changes';
import type { LinkRow } from '../../link/linkTable';
import { parseAddress } from '../address';
import { getStemKey } from '../addressStem';
import { findMatchingCallBuildings } from '../staleBriefs';
import { listParents, writeChildList, type ChildList, type LinkRequest } from './linkList';

const HAZARDS: ChildList = {
  list: 'hazards',
  tableName: 'hazards',
  keyField: 'id',
  parentField: 'buildingKey',
  fields: ['id', 'address', 'buildingKey', 'apartmentKey', 'stemKey', 'text', 'activeUntil'],
};

function buildHazardRow(hazard: LinkItem<'hazards'>): LinkRow & { id: string } {
  const keys = parseAddress(hazard.address);
  return { ...hazard, ...keys, stemKey: keys.buildingKey && getStemKey(keys.buildingKey) };
}

/** `buildingKeys` are those of the open calls whose hazards may have changed. */
export async function writeHazards(
  request: LinkRequest,
): Promise<{ counts: ChangeCounts; buildingKeys: string[] }> {
  const rows = request.changes.hazards?.map(buildHazardRow) ?? [];
  const { counts, parentChanges } = await writeChildList(request, HAZARDS, rows);
  const hazardKeys = listParents(parentChanges);
  return { counts, buildingKeys: await findMatchingCallBuildings(request.transaction, hazardKeys) };
}
