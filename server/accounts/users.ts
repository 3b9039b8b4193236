import type { UserProfile } from '@watchlamp/contract/users';
import type { Updateable } from 'kysely';
import { sendNotification } from '../database/notifications';
import type { Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import { endSessions } from './sessions';
import type { AccountTables, UserRow } from './tables';

export interface NewUser extends Omit<UserProfile, 'email'> {
  id: string;
  isAdministrator: boolean;
  passwordHash: string | null;
  email?: string | null;
  mustChangePassword?: boolean;
}

export function createUserNotFoundError(userId: string): RequestError {
  return new RequestError(404, 'user_not_found', `There is no user "${userId}"`);
}

export async function addUser(transaction: Transaction, user: NewUser, now: Date): Promise<void> {
  await transaction
    .insertInto('users')
    .values({ ...user, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new RequestError(409, 'user_exists', `User "${user.id}" already exists`),
    );
}

/** The row lock serializes every check of, and every change to, one user's credentials. */
export function findUserForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function getUserForUpdate(transaction: Transaction, userId: string): Promise<UserRow> {
  const user = await findUserForUpdate(transaction, userId);
  if (!user) throw createUserNotFoundError(userId);
  return user;
}

export function updateUserRow(
  transaction: Transaction,
  userId: string,
  values: Updateable<AccountTables['users']>,
): Promise<UserRow> {
  return transaction
    .updateTable('users')
    .set(values)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
}

/** Locks every administrator's row, so that two cannot remove each other concurrently. */
async function assertNotLastAdministrator(transaction: Transaction, userId: string): Promise<void> {
  const administrators = await transaction
    .selectFrom('users')
    .select(['id', 'passwordHash', 'lockedAt'])
    .where('isAdministrator', '=', true)
    .where('disabledAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const isAdministrator = administrators.some(({ id }) => id === userId);
  const canAnotherSignIn = administrators.some(
    ({ id, passwordHash, lockedAt }) => id !== userId && passwordHash !== null && lockedAt === null,
  );
  if (isAdministrator && !canAnotherSignIn) {
    const message = `"${userId}" is the last administrator who can sign in. Add another first.`;
    throw new RequestError(409, 'last_administrator', message);
  }
}

/** Invalidates the user's mailed codes and unfinished sign-ins. */
async function revokePendingAccess(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('passwordCodes').where('userId', '=', userId).execute();
  await transaction.deleteFrom('signInChallenges').where('userId', '=', userId).execute();
}

/** Returns the row as it was before the update. */
export async function updateUser(
  transaction: Transaction,
  userId: string,
  changes: Partial<UserProfile & { isAdministrator: boolean }>,
  now: Date,
): Promise<UserRow> {
  if (changes.isAdministrator === false) await assertNotLastAdministrator(transaction, userId);
  const previous = await getUserForUpdate(transaction, userId);
  const user = await updateUserRow(transaction, userId, changes);
  if (user.email !== previous.email) await revokePendingAccess(transaction, userId);
  // Otherwise these sessions would become valid again if the access were restored.
  if (previous.mobileEnabled && !user.mobileEnabled) {
    await endSessions(transaction, { userId, kind: 'officer' }, now);
  }
  if (previous.isAdministrator && !user.isAdministrator) {
    await endSessions(transaction, { userId, kind: 'administrator' }, now);
  }
  await sendNotification(transaction, 'sessions');
  return previous;
}

export async function disableUser(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<UserRow> {
  await assertNotLastAdministrator(transaction, userId);
  const user = await updateUserRow(transaction, userId, { disabledAt: now.toISOString() });
  await revokePendingAccess(transaction, userId);
  await endSessions(transaction, { userId }, now);
  return user;
}

export function enableUser(transaction: Transaction, userId: string): Promise<UserRow> {
  return updateUserRow(transaction, userId, { disabledAt: null });
}

export function unlockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  return updateUserRow(transaction, userId, { lockedAt: null, failureTimes: [] });
}

export function removeSecondFactor(transaction: Transaction, userId: string): Promise<UserRow> {
  return updateUserRow(transaction, userId, {
    totpSecret: null,
    pendingTotpSecret: null,
    lastTotpCounter: null,
    recoveryCodeHashes: [],
  });
}

interface PasswordUpdate {
  passwordHash: string;
  mustChangePassword: boolean;
}

/** Leaves sessions open: the caller decides which of them to end. */
export async function setPassword(
  transaction: Transaction,
  userId: string,
  update: PasswordUpdate,
): Promise<UserRow> {
  const user = await updateUserRow(transaction, userId, update);
  await revokePendingAccess(transaction, userId);
  return user;
}

/** Sets the password and ends every session that was opened with the previous one. */
export async function resetPassword(
  transaction: Transaction,
  userId: string,
  update: PasswordUpdate,
  now: Date,
): Promise<UserRow> {
  const user = await setPassword(transaction, userId, update);
  await endSessions(transaction, { userId }, now);
  return user;
}
