import {
  sumChangeCounts,
  type ChangeCounts,
  type LinkChanges,
} from '@watchlamp/contract/link/changes';
import { dispatchItemSchemas } from '@watchlamp/contract/link/dispatch';
import { recordItemSchemas } from '@watchlamp/contract/link/records';
import { applyAgencyChanges } from '../agency/applyAgencyChanges';
import type { Transaction } from '../database/schema';
import { lockBoard, lockCallWarnings } from './boardLock';
import { writeAssignments, writeCalls } from './lists/calls';
import { writeComments } from './lists/comments';
import { writeHazards } from './lists/hazards';
import type { LinkRequest } from './lists/linkList';
import { writeRestrictedData } from './lists/restrictedData';
import { countUnitChanges, writeUnits } from './lists/units';
import { createMissingZones } from './lists/zones';
import { publishChanges } from './publishChanges';
import { findCallsWithStaleWarnings, findOpenCallsInBuildings } from './staleBriefs';

/** Returns the names of the lists that have an item or a removal. */
export function getChangedLists({ system, removed = [], ...lists }: LinkChanges): string[] {
  const upsertedLists = Object.entries(lists).filter(([, items]) => items?.length > 0);
  return [...upsertedLists.map(([list]) => list), ...removed.map(({ list }) => list)];
}

async function writeDispatchLists(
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

/**
 * Applies the dispatch lists of `changes`, and publishes the effect of its record lists, which the
 * transaction has already written. Takes the board lock only if there is something to write.
 */
export async function applyDispatchChanges(
  transaction: Transaction,
  changes: LinkChanges,
  now: Date,
): Promise<ChangeCounts> {
  const lists = getChangedLists(changes);
  const hasDispatchChanges = changes.system || lists.some((list) => list in dispatchItemSchemas);
  const canChangeWarnings = lists.some((list) => list in recordItemSchemas && list !== 'reports');
  const canOpenIncidentCall = changes.calls?.some((call) => call.incidentId || call.reopenedAt);

  if (canChangeWarnings || canOpenIncidentCall) await lockCallWarnings(transaction);
  const staleCallIds = canChangeWarnings ? await findCallsWithStaleWarnings(transaction, now) : [];
  if (!hasDispatchChanges && staleCallIds.length === 0) return sumChangeCounts([]);

  await lockBoard(transaction);
  return writeDispatchLists({ transaction, changes, now }, staleCallIds);
}
