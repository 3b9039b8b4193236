import { sumChangeCounts, type LinkItem } from '@watchlamp/contract/link/changes';
import type { CallListResult } from './calls';
import {
  listParents,
  writeChildList,
  writeLinkList,
  type ChildList,
  type LinkList,
  type LinkRequest,
} from './linkList';

const STATE_RETURNS: ChildList = {
  list: 'stateReturns',
  tableName: 'stateReturns',
  keyField: 'id',
  parentField: 'callId',
  fields: ['id', 'callId', 'queryType', 'receivedAt', 'body'],
};

const CALLER_LOCATIONS: LinkList = {
  list: 'callerLocations',
  tableName: 'callerLocations',
  keyField: 'callId',
  fields: [
    'callId',
    'phone',
    'latitude',
    'longitude',
    'uncertaintyMeters',
    'carrier',
    'receivedAt',
  ],
};

/** Without `updatedAt`, a delayed location must still not replace one that was received later. */
function getLocationTime(location: LinkItem<'callerLocations'>, now: Date): string {
  const receivedTime = Math.min(Date.parse(location.receivedAt), now.getTime());
  return location.updatedAt ?? new Date(receivedTime).toISOString();
}

/** Writes state returns and caller locations, which travel in no event. */
export async function writeRestrictedData(request: LinkRequest): Promise<CallListResult> {
  const { stateReturns = [], callerLocations = [] } = request.changes;
  const locationRows = callerLocations.map((location) => ({
    ...location,
    updatedAt: getLocationTime(location, request.now),
  }));
  const returns = await writeChildList(request, STATE_RETURNS, stateReturns);
  const locations = await writeLinkList(request, CALLER_LOCATIONS, locationRows);
  return {
    counts: sumChangeCounts([returns.counts, locations.counts]),
    callIds: [...listParents(returns.parentChanges), ...locations.affectedKeys],
  };
}
