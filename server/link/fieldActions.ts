import { setTimeout as sleep } from 'node:timers/promises';
import {
  MAX_ACTIONS_PER_REPLY,
  type ActionsReply,
  type FieldAction,
} from '@watchlamp/contract/link/actions';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { sendNotification } from '../database/notifications';
import type { Database, Transaction } from '../database/schema';
import { formatCursor, resolveCursor } from './actionCursor';

/** Bounds the delay when a notification is lost. */
const POLL_INTERVAL_MS = 2000;

/**
 * The counter row stays locked until commit, so sequence order equals commit order and a cursor
 * never skips an action. Call this after acquiring every other lock of the transaction.
 */
export async function recordFieldAction(
  transaction: Transaction,
  action: FieldAction,
): Promise<void> {
  await sql`
    with counter as (
      update field_action_counter set last_sequence = last_sequence + 1 returning last_sequence
    )
    insert into field_actions select last_sequence, ${JSON.stringify(action)} from counter
  `.execute(transaction);
  await sendNotification(transaction, 'actions');
}

async function listFieldActions(database: Database, cursor: string): Promise<ActionsReply> {
  const rows = await database
    .selectFrom('fieldActions')
    .selectAll()
    .where('sequence', '>', await resolveCursor(database, cursor))
    .orderBy('sequence')
    .limit(MAX_ACTIONS_PER_REPLY)
    .execute();
  const lastRow = rows.at(-1);
  return {
    actions: rows.map((row) => row.action),
    cursor: lastRow ? formatCursor(lastRow) : cursor,
  };
}

/** Resolves with the first actions after `cursor`, or with none on timeout, disconnect or shutdown. */
export async function waitForFieldActions(
  { database, notifications, shutdownSignal }: ServerContext,
  options: { cursor: string; timeoutMs: number; requestSignal: AbortSignal },
): Promise<ActionsReply> {
  const deadline = performance.now() + options.timeoutMs;
  const signals = [options.requestSignal, shutdownSignal];
  let interruption = new AbortController();
  const interruptSleep = (): void => interruption.abort();
  const unsubscribe = notifications.subscribe('actions', interruptSleep);
  for (const signal of signals) signal.addEventListener('abort', interruptSleep);
  try {
    while (!signals.some((signal) => signal.aborted)) {
      const reply = await listFieldActions(database, options.cursor);
      const remainingMs = deadline - performance.now();
      if (reply.actions.length > 0 || remainingMs <= 0) return reply;
      const delayMs = Math.min(remainingMs, POLL_INTERVAL_MS);
      await sleep(delayMs, undefined, { signal: interruption.signal }).catch(() => undefined);
      interruption = new AbortController();
    }
    return { actions: [], cursor: options.cursor };
  } finally {
    unsubscribe();
    for (const signal of signals) signal.removeEventListener('abort', interruptSleep);
  }
}
