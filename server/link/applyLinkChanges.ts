import {
  sumChangeCounts,
  type ChangeCounts,
  type LinkChanges,
} from '@watchlamp/contract/link/changes';
import { recordItemSchemas } from '@watchlamp/contract/link/records';
import { sql } from 'kysely';
import { applyDispatchChanges } from '../board/applyDispatchChanges';
import type { Transaction } from '../database/schema';
import { applyRecordChanges } from '../records/applyRecordChanges';

/**
 * A removal excludes concurrent upserts of its list, which could not see its uncommitted
 * tombstone. Dispatch lists need no such lock, because the board lock serializes them.
 */
async function lockRecordLists(transaction: Transaction, changes: LinkChanges): Promise<void> {
  const removedLists = new Set<string>(changes.removed?.map((removal) => removal.list));
  for (const list of Object.keys(recordItemSchemas)) {
    if (removedLists.has(list)) {
      await sql`select pg_advisory_xact_lock(hashtext(${list}))`.execute(transaction);
    } else if (list in changes) {
      await sql`select pg_advisory_xact_lock_shared(hashtext(${list}))`.execute(transaction);
    }
  }
}

/** The only way in for the agency's data, shared by the link, the importer and the back office. */
export async function applyLinkChanges(
  transaction: Transaction,
  changes: LinkChanges,
  now: Date,
): Promise<ChangeCounts> {
  await lockRecordLists(transaction, changes);
  // Records go first, so that the board lock is not held while they are written.
  const recordCounts = await applyRecordChanges(transaction, changes, now);
  const dispatchCounts = await applyDispatchChanges(transaction, changes, now);
  return sumChangeCounts([recordCounts, dispatchCounts]);
}
