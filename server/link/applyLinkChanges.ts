import {
  sumChangeCounts,
  type ChangeCounts,
  type LinkChanges,
} from '@watchlamp/contract/link/changes';
import { dispatchItemSchemas } from '@watchlamp/contract/link/dispatch';
import { recordItemSchemas } from '@watchlamp/contract/link/records';
import { sql } from 'kysely';
import { applyDispatchChanges } from '../board/applyDispatchChanges';
import { lockBoard, lockCallWarnings } from '../board/boardLock';
import { findCallsWithStaleWarnings } from '../board/staleBriefs';
import type { Transaction } from '../database/schema';
import { findAffectedRecords, getReplacedLinks } from '../records/affectedRecords';
import { applyRecordChanges } from '../records/applyRecordChanges';
import { refreshWarnedRecords } from '../records/warnedRecords';
import { listRemovals } from './linkTable';

/** Returns the names of the lists that have an item or a removal. */
function getChangedLists({ system, removed = [], ...lists }: LinkChanges): string[] {
  const upsertedLists = Object.entries(lists).filter(([, items]) => items?.length > 0);
  return [...upsertedLists.map(([list]) => list), ...removed.map(({ list }) => list)];
}

export function hasDispatchChanges(changes: LinkChanges): boolean {
  return (
    Boolean(changes.system) || getChangedLists(changes).some((list) => list in dispatchItemSchemas)
  );
}

/**
 * A removal excludes concurrent upserts of its list, which could not see its uncommitted
 * tombstone. Dispatch lists need no such lock, because the board lock serializes them.
 */
async function lockRecordList(
  transaction: Transaction,
  changes: LinkChanges,
  list: string,
): Promise<void> {
  if (listRemovals(changes, list).length > 0) {
    await sql`select pg_advisory_xact_lock(hashtext(${list}))`.execute(transaction);
  } else {
    await sql`select pg_advisory_xact_lock_shared(hashtext(${list}))`.execute(transaction);
  }
}

/** Also returns the open calls whose warnings have changed. */
async function writeRecordLists(
  transaction: Transaction,
  changes: LinkChanges,
  now: Date,
): Promise<{ counts: ChangeCounts; staleCallIds: string[] }> {
  const changedLists = getChangedLists(changes);
  const recordLists = Object.keys(recordItemSchemas).filter((list) => changedLists.includes(list));
  if (recordLists.length === 0) return { counts: sumChangeCounts([]), staleCallIds: [] };

  for (const list of recordLists) await lockRecordList(transaction, changes, list);
  const replacedLinks = await getReplacedLinks(transaction, changes);
  const counts = await applyRecordChanges(transaction, changes, now);
  await lockCallWarnings(transaction);
  const affectedRecords = await findAffectedRecords(transaction, changes, replacedLinks);
  await refreshWarnedRecords(transaction, affectedRecords);
  const staleCallIds = await findCallsWithStaleWarnings(transaction, affectedRecords, now);
  return { counts, staleCallIds };
}

/** The only way in for the agency's data, shared by the link, the importer and the back office. */
export async function applyLinkChanges(
  transaction: Transaction,
  changes: LinkChanges,
  now: Date,
): Promise<ChangeCounts> {
  // Records go first, so that the board lock is not held while they are written.
  const { counts, staleCallIds } = await writeRecordLists(transaction, changes, now);
  if (!hasDispatchChanges(changes) && staleCallIds.length === 0) return counts;

  const canOpenIncidentCall = changes.calls?.some((call) => call.incidentId || call.reopenedAt);
  if (canOpenIncidentCall) await lockCallWarnings(transaction);
  await lockBoard(transaction);
  const dispatchCounts = await applyDispatchChanges({ transaction, changes, now }, staleCallIds);
  return sumChangeCounts([counts, dispatchCounts]);
}
