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
import { RequestError } from '../http/requestError';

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

/** After a restore from backup, waiting on such a cursor would silently skip the next actions. */
async function assertCursorExists(database: Database, cursor: number): Promise<void> {
  const { lastSequence } = await database
    .selectFrom('fieldActionCounter')
    .select('lastSequence')
    .executeTakeFirstOrThrow();
  if (cursor > lastSequence) {
    const message = `after: Cursor ${cursor} is ahead of the latest action (${lastSequence})`;
    throw new RequestError(409, 'unknown_cursor', message);
  }
}

async function listFieldActions(database: Database, cursor: number): Promise<ActionsReply> {
  const rows = await database
    .selectFrom('fieldActions')
    .selectAll()
    .where('sequence', '>', cursor)
    .orderBy('sequence')
    .limit(MAX_ACTIONS_PER_REPLY)
    .execute();
  return {
    actions: rows.map((row) => row.action),
    cursor: String(rows.at(-1)?.sequence ?? cursor),
  };
}

/** Resolves with the first actions after `cursor`, or with none on timeout or abort. */
export async function waitForFieldActions(
  { database, notifications }: ServerContext,
  { cursor, timeoutMs, signal }: { cursor: number; timeoutMs: number; signal: AbortSignal },
): Promise<ActionsReply> {
  await assertCursorExists(database, cursor);
  const deadline = performance.now() + timeoutMs;
  let interruption = new AbortController();
  const interruptSleep = (): void => interruption.abort();
  const unsubscribe = notifications.subscribe('actions', interruptSleep);
  signal.addEventListener('abort', interruptSleep);
  try {
    for (;;) {
      const reply = await listFieldActions(database, cursor);
      const remainingMs = deadline - performance.now();
      if (reply.actions.length > 0 || remainingMs <= 0 || signal.aborted) return reply;
      const delayMs = Math.min(remainingMs, POLL_INTERVAL_MS);
      await sleep(delayMs, undefined, { signal: interruption.signal }).catch(() => undefined);
      interruption = new AbortController();
    }
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', interruptSleep);
  }
}
