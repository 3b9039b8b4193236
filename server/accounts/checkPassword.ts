import type { Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import type { AccountContext } from './accountContext';
import { commitBeforeRefusal, recordFailure } from './lockout';
import { verifyPassword } from './passwords';
import type { UserRow } from './tables';
import { findUserForUpdate } from './users';

export type FailureReason = 'unknown_user' | 'disabled' | 'locked' | 'wrong_password';

export interface PasswordCheck {
  userId: string;
  /** The stored hash that the password matched, or null. */
  matchedHash: string | null;
}

/** The slow half of a password check. It holds no database connection while it waits. */
export async function checkPassword(
  context: AccountContext,
  userId: string,
  password: string,
): Promise<PasswordCheck> {
  // Reading inside the queue spreads a burst's queries out, so they never fill the connection pool.
  return context.queueHash(async () => {
    const user = await context.database
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirst();
    const passwordHash = user?.passwordHash ?? null;
    const isMatch = await verifyPassword(passwordHash, password);
    return { userId, matchedHash: isMatch ? passwordHash : null };
  });
}

function findFailureReason(user: UserRow, { matchedHash }: PasswordCheck): FailureReason | null {
  if (user.disabledAt !== null) return 'disabled';
  if (user.lockedAt !== null) return 'locked';
  return matchedHash !== null && matchedHash === user.passwordHash ? null : 'wrong_password';
}

/** Decides under the user's row lock, so concurrent guesses after the fifth all see the lockout. */
export async function resolvePasswordCheck(
  context: AccountContext,
  transaction: Transaction,
  check: PasswordCheck,
): Promise<{ user: UserRow } | { failureReason: FailureReason }> {
  const user = await findUserForUpdate(transaction, check.userId);
  const failureReason = user && findFailureReason(user, check);
  if (user && !failureReason) return { user };
  await recordFailure(context, transaction, check.userId);
  return { failureReason: failureReason ?? 'unknown_user' };
}

/** For a signed-in user. A refusal is never a 401, on which clients would sign out. */
export function runWithConfirmedPassword<Result>(
  context: AccountContext,
  check: PasswordCheck,
  run: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return commitBeforeRefusal(context.database, async (transaction) => {
    const outcome = await resolvePasswordCheck(context, transaction, check);
    if ('user' in outcome) return run(transaction, outcome.user);
    if (outcome.failureReason === 'locked') {
      const message =
        'Your account is locked after too many failed attempts. Ask an administrator.';
      return new RequestError(409, 'account_locked', message);
    }
    return new RequestError(400, 'wrong_password', 'That is not your current password.');
  });
}
