import { sql } from 'kysely';
import type { Transaction } from '../database/schema';

/** Serializes board writes until commit, so that revisions commit in order and without gaps. */
export async function lockBoard(transaction: Transaction): Promise<void> {
  await transaction.selectFrom('board').select('revision').forUpdate().execute();
}

/**
 * Serializes, until commit, the transactions that can change which warnings a record or call carries.
 * Without it, a new warrant and a new call could each miss the other's uncommitted row. It is
 * separate from the board lock so that an import delays no status. Acquire it before that lock.
 */
export async function lockCallWarnings(transaction: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('callWarnings'))`.execute(transaction);
}
