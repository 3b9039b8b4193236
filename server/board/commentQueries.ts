import type { CallComment } from '@watchlamp/contract/comments';
import { sql } from 'kysely';
import type { Database, Transaction } from '../database/schema';
import { matchAny } from './rowSets';

/** Returns the comments whose `column` is one of `values`, in sequence order. */
export async function listComments(
  database: Database,
  column: 'id' | 'callId',
  values: string[],
): Promise<CallComment[]> {
  if (values.length === 0) return [];
  return database
    .selectFrom('callComments')
    .select(['id', 'callId', 'sequence', 'authorId', 'authorName'])
    .select(['text', 'createdAt', 'writtenAt'])
    .where(column, '=', matchAny(values))
    .orderBy('sequence')
    .execute();
}

/** Gives each of `commentIds` the next sequence of its call. The caller must hold the board lock. */
export async function assignCommentSequences(
  transaction: Transaction,
  commentIds: string[],
): Promise<void> {
  if (commentIds.length === 0) return;
  await sql`
    with arrival as (
      select id, call_id,
        row_number() over (partition by call_id order by created_at desc, ordinality desc) - 1
          as later_count
      from unnest(${commentIds}::text[]) with ordinality as incoming (id)
      join call_comments using (id)
    ), counter as (
      insert into comment_counters as stored (call_id, last_sequence)
      select call_id, count(*) from arrival group by call_id
      on conflict (call_id) do update
        set last_sequence = stored.last_sequence + excluded.last_sequence
      returning call_id, last_sequence
    )
    update call_comments set sequence = last_sequence - later_count
    from arrival join counter using (call_id)
    where call_comments.id = arrival.id
  `.execute(transaction);
}

/** Returns comments by lower-case id, since some systems change the case of a UUID. */
export async function getFieldComments(
  database: Database,
  commentIds: string[],
): Promise<Map<string, CallComment>> {
  if (commentIds.length === 0) return new Map();
  const rows = await database
    .selectFrom('fieldComments')
    .selectAll()
    .where('id', '=', matchAny(commentIds.map((id) => id.toLowerCase())))
    .execute();
  return new Map(rows.map((row) => [row.id, row.comment]));
}
