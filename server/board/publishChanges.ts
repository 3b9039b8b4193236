import type { CallComment } from '@watchlamp/contract/comments';
import type { Transaction } from '../database/schema';
import { appendBoardEvents, type NewBoardEvent } from './boardEvents';
import { lockBoard } from './boardLock';
import { getBoardSettings } from './boardSettings';
import { isRemoved } from './deriveCall';
import {
  isKnownToClients,
  listCallEvents,
  publishCalls,
  type CallChanges,
  type CallPublication,
} from './publishCalls';
import { publishUnits, type UnitPublication } from './publishUnits';
import { selectOpenCalls } from './queries';

export interface BoardChanges extends CallChanges {
  /** Units whose row or facts changed. The units of changed calls need not be listed. */
  unitIds?: string[];
  /** New or edited comments, in sequence order. */
  comments?: CallComment[];
}

function listUnitEvents(publications: UnitPublication[]): NewBoardEvent[] {
  return publications.flatMap(({ previous, current }): NewBoardEvent[] => {
    if (current) return [{ name: 'unit:updated', payload: { unit: current } }];
    return previous ? [{ name: 'unit:updated', payload: { unit: previous, removed: true } }] : [];
  });
}

function listCommentEvents(comments: CallComment[], calls: CallPublication[]): NewBoardEvent[] {
  const visibleCalls = calls.filter((call) => isKnownToClients(call) && !isRemoved(call.current));
  const visibleCallIds = new Set(visibleCalls.map(({ current }) => current.id));
  return comments
    .filter(({ callId }) => visibleCallIds.has(callId))
    .map((comment) => ({ name: 'comment:added', payload: { comment } }));
}

/**
 * The last step of every board write. Derives the named calls and units from the source tables and
 * stores an event for each difference from what clients last saw. Returns the units that changed.
 * The caller must hold the board lock.
 */
export async function publishChanges(
  transaction: Transaction,
  changes: BoardChanges,
  now: Date,
): Promise<UnitPublication[]> {
  if (Object.values(changes).flat().length === 0) return [];
  const settings = await getBoardSettings(transaction, now);
  const { publications: calls, unitIds } = await publishCalls(transaction, changes, settings);
  const allUnitIds = [...unitIds, ...(changes.unitIds ?? [])];
  const units = await publishUnits(transaction, allUnitIds, settings.timers);
  const events = [
    ...listCallEvents(calls),
    ...listUnitEvents(units),
    ...listCommentEvents(changes.comments ?? [], calls),
  ];
  await appendBoardEvents(transaction, events, now);
  return units;
}

/**
 * Publishes the effect of new status timers or a new time zone. Call `lockBoard` before updating
 * the agency row, which is the lock order, and this function after it.
 */
export async function refreshBoard(transaction: Transaction, now: Date): Promise<void> {
  await lockBoard(transaction);
  const calls = await selectOpenCalls(transaction).select('id').execute();
  const units = await transaction.selectFrom('publishedUnits').select('id').execute();
  const briefCallIds = calls.map((call) => call.id);
  await publishChanges(transaction, { briefCallIds, unitIds: units.map((unit) => unit.id) }, now);
}
