import type { ChangeCounts, LinkChanges } from '@watchlamp/contract/link/changes';
import { applyAgencyChanges } from '../agency/applyAgencyChanges';
import type { Transaction } from '../database/schema';

export function applyDispatchChanges(
  transaction: Transaction,
  changes: LinkChanges,
  now: Date,
): Promise<ChangeCounts> {
  return applyAgencyChanges(transaction, changes, now);
}
