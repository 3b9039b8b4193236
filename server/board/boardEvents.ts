import type { BoardEvent, BoardEventName } from '@watchlamp/contract/events';
import { sql } from 'kysely';
import { sendNotification } from '../database/notifications';
import type { Database, Transaction } from '../database/schema';

/** An event that has no revision yet. */
export type NewBoardEvent = {
  [Name in BoardEventName]: {
    name: Name;
    payload: Omit<Extract<BoardEvent, { name: Name }>['payload'], 'revision'>;
  };
}[BoardEventName];

/** Numbers and stores `events`. The caller must hold the board lock. */
export async function appendBoardEvents(
  transaction: Transaction,
  events: NewBoardEvent[],
  now: Date,
): Promise<void> {
  if (events.length === 0) return;
  await sql`
    with previous as (
      update board set revision = revision + ${events.length}
      returning revision - ${events.length} as revision
    )
    insert into board_events (revision, name, payload, created_at)
    select previous.revision + event.ordinality, event.name, event.payload, ${now.toISOString()}
    from previous,
      rows from (json_to_recordset(${JSON.stringify(events)}) as (name text, payload json))
      with ordinality as event
  `.execute(transaction);
  await sendNotification(transaction, 'board');
}

/** A node that had not emitted the deleted events makes its clients fetch a new snapshot. */
export async function pruneBoardEvents(database: Database, before: Date): Promise<void> {
  await database.deleteFrom('boardEvents').where('createdAt', '<', before.toISOString()).execute();
}
