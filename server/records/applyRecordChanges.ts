import {
  sumChangeCounts,
  type ChangeCounts,
  type LinkChanges,
} from '@watchlamp/contract/link/changes';
import type { Transaction } from '../database/schema';

export function applyRecordChanges(
  _transaction: Transaction,
  _changes: LinkChanges,
  _now: Date,
): Promise<ChangeCounts> {
  return Promise.resolve(sumChangeCounts([]));
}
