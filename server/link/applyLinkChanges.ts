import {
  sumChangeCounts,
  type ChangeCounts,
  type LinkChanges,
} from '@watchlamp/contract/link/changes';
import { recordItemSchemas } from '@watchlamp/contract/link/records';
import { sql } from 'kysely';
import { applyDispatchChanges, getChangedLists } from '../board/applyDispatchChanges';
import { lockCallWarnings } from '../board/boardLock';
import type { Transaction } from '../database/schema';
import { applyRecordChanges } from '../records/applyRecordChanges';
import { findWarningCarriers, refreshWarnedRecords } from '../records/warnedRecords';

/**
 * A removal excludes concurrent upserts of its list, which could not see its uncommitted
 * tombstone. Dispatch lists need no such lock, because the board lock serializes them.
 */
async function lockRecordList(
  transaction: Transaction,
  changes: LinkChanges,
  list: string,
): Promise<void> {
  if (changes.removed?.some((removal) => removal.list === list)) {
    await sql`select pg_advisory_xact_lock(hashtext(${list}))`.execute(transaction);
  } else {
    await sql`select pg_advisory_xact_lock_shared(hashtext(${list}))`.execute(transaction);
  }
}

async function writeRecordLists(
  transaction: Transaction,
  changes: LinkChanges,
  now: Date,
): Promise<ChangeCounts> {
  const changedLists = getChangedLists(changes);
  const recordLists = Object.keys(recordItemSchemas).filter((list) => changedLists.includes(list));
  if (recordLists.length === 0) return sumChangeCounts([]);

  for (const list of recordLists) await lockRecordList(transaction, changes, list);
  const formerCarriers = await findWarningCarriers(transaction, changes);
  const counts = await applyRecordChanges(transaction, changes, now);
  await lockCallWarnings(transaction);
  await refreshWarnedRecords(transaction, changes, formerCarriers);
  return counts;
}

/** The only way in for the agency's data, shared by the link, the importer and the back office. */
export async function applyLinkChanges(
  transaction: Transaction,
  changes: LinkChanges,
  now: Date,
): Promise<ChangeCounts> {
  // Records go first, so that the board lock is not held while they are written.
  const recordCounts = await writeRecordLists(transaction, changes, now);
  const dispatchCounts = await applyDispatchChanges(transaction, changes, now);
  return sumChangeCounts([recordCounts, dispatchCounts]);
}
