import { hash } from 'node:crypto';
import { INITIAL_CURSOR } from '@watchlamp/contract/link/actions';
import type { Database } from '../database/schema';
import { RequestError } from '../http/requestError';
import type { LinkTables } from './tables';

/**
 * After a restore from backup, sequence numbers are reused for other actions. The hash exposes a
 * cursor from before the restore, which would otherwise skip those actions silently.
 */
export function formatCursor({ sequence, action }: LinkTables['fieldActions']): string {
  return `${sequence}-${hash('sha256', action.id).slice(0, 8)}`;
}

/** Returns the sequence number of the action that `cursor` identifies. */
export async function resolveCursor(database: Database, cursor: string): Promise<number> {
  if (cursor === INITIAL_CURSOR) return 0;
  const row = await database
    .selectFrom('fieldActions')
    .selectAll()
    .where('sequence', '=', Number.parseInt(cursor, 10))
    .executeTakeFirst();
  if (row && formatCursor(row) === cursor) return row.sequence;
  throw new RequestError(
    409,
    'unknown_cursor',
    `after: Cursor ${cursor} is not in this database, which may have been restored from a backup. ` +
      'Read again without "after" and skip the action ids that you already have.',
  );
}
