import type { ChangeCounts } from '@watchlamp/contract/link/changes';
import { parseAddress } from '../address';
import { listParents, writeChildList, type ChildList, type LinkRequest } from './linkList';

const HAZARDS: ChildList = {
  list: 'hazards',
  tableName: 'hazards',
  keyField: 'id',
  parentField: 'buildingKey',
  fields: ['id', 'address', 'buildingKey', 'apartmentKey', 'text', 'activeUntil'],
};

export async function writeHazards(
  request: LinkRequest,
): Promise<{ counts: ChangeCounts; buildingKeys: string[] }> {
  const hazards = request.changes.hazards ?? [];
  const rows = hazards.map((hazard) => ({ ...hazard, ...parseAddress(hazard.address) }));
  const { counts, parentChanges } = await writeChildList(request, HAZARDS, rows);
  return { counts, buildingKeys: listParents(parentChanges) };
}
