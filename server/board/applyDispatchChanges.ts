import { sumChangeCounts, type ChangeCounts } from '@watchlamp/contract/link/changes';
import { applyAgencyChanges } from '../agency/applyAgencyChanges';
import { writeAssignments, writeCalls } from './lists/calls';
import { writeComments } from './lists/comments';
import { writeHazards } from './lists/hazards';
import type { LinkRequest } from './lists/linkList';
import { writeRestrictedData } from './lists/restrictedData';
import { countUnitChanges, writeUnits } from './lists/units';
import { createMissingZones } from './lists/zones';
import { publishChanges } from './publishChanges';
import { findOpenCallsInBuildings } from './staleBriefs';

/**
 * Applies the dispatch lists of the request and publishes their effect, together with the new
 * warnings of `staleWarningCallIds`.
 */
export async function applyDispatchChanges(
  request: LinkRequest,
  staleWarningCallIds: string[],
): Promise<ChangeCounts> {
  const { transaction, changes, now } = request;
  const agencyCounts = await applyAgencyChanges(transaction, changes, now);
  await createMissingZones(request);
  const units = await writeUnits(request);
  const calls = await writeCalls(request);
  const assignments = await writeAssignments(request);
  const { comments, detailCallIds, counts: commentCounts } = await writeComments(request);
  const restrictedData = await writeRestrictedData(request);
  const hazards = await writeHazards(request);

  const sameBuildingCallIds = await findOpenCallsInBuildings(transaction, {
    callIds: calls.callIds,
    buildingKeys: hazards.buildingKeys,
  });
  const boardChanges = {
    callIds: [...assignments.callIds, ...units.callIds, ...comments.map(({ callId }) => callId)],
    briefCallIds: [...calls.callIds, ...sameBuildingCallIds, ...staleWarningCallIds],
    detailCallIds: [...detailCallIds, ...restrictedData.callIds],
    unitIds: units.unitIds,
    comments,
  };
  const changedUnits = await publishChanges(transaction, boardChanges, now);

  return sumChangeCounts([
    agencyCounts,
    countUnitChanges(units.unitIds, changedUnits),
    calls.counts,
    assignments.counts,
    commentCounts,
    restrictedData.counts,
    hazards.counts,
  ]);
}
