import { sql } from 'kysely';
import type { Database, Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import type { AccountContext } from './accountContext';
import { buildUserTarget } from './auditTarget';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = 15 * 60_000;

/** Runs the same statement whether or not `userId` exists. Open sessions are not affected. */
export async function recordFailure(
  { now, writeAudit }: AccountContext,
  transaction: Transaction,
  userId: string,
): Promise<{ isLocked: boolean }> {
  const failedAt = sql`${now.toISOString()}::timestamptz`;
  const windowStart = new Date(now.getTime() - FAILURE_WINDOW_MS).toISOString();
  const failureTimes = sql<string[]>`
    array(select failed_at from unnest(failure_times) as failed_at where failed_at > ${windowStart})
      || ${failedAt}`;
  const user = await transaction
    .updateTable('users')
    .set({
      failureTimes,
      lockedAt: sql`case when cardinality(${failureTimes}) >= ${MAX_FAILURE_COUNT} then ${failedAt} end`,
    })
    .where('id', '=', userId)
    .where('lockedAt', 'is', null)
    .where('passwordHash', 'is not', null)
    .returning(['id', 'displayName', 'lockedAt'])
    .executeTakeFirst();
  if (!user?.lockedAt) return { isLocked: false };
  await writeAudit(transaction, {
    action: 'user.lock',
    actorId: user.id,
    ...buildUserTarget(user),
  });
  return { isLocked: true };
}

/** Commits before throwing a RequestError that `run` returns, so a recorded failure is kept. */
export async function commitBeforeRefusal<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result | RequestError>,
): Promise<Result> {
  const result = await database.transaction().execute(run);
  if (result instanceof RequestError) throw result;
  return result;
}
