import type { Permission } from '@watchlamp/contract/users';
import type { Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';

export interface NewUser {
  id: string;
  displayName: string;
  unitId: string | null;
  permissions: Permission[];
  mobileEnabled: boolean;
  isAdministrator: boolean;
  passwordHash: string | null;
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
