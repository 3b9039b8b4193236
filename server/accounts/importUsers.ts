import type { ChangeCounts } from '@watchlamp/contract/link/changes';
import type { UserProfile } from '@watchlamp/contract/users';
import { sql } from 'kysely';
import { listChangedFields } from '../audit/changedFields';
import type { Transaction } from '../database/schema';
import { addUser, updateUser } from './users';

/** An undefined field keeps the stored value, or takes the default for a new user. */
export type ImportedUser = { id: string; displayName: string } & Partial<UserProfile>;

function mergeProfile(user: ImportedUser, stored: UserProfile | undefined): UserProfile {
  const {
    displayName,
    email = stored?.email ?? null,
    unitId = stored?.unitId ?? null,
    permissions = stored?.permissions ?? [],
    mobileEnabled = stored?.mobileEnabled ?? true,
  } = user;
  return { displayName, email, unitId, permissions, mobileEnabled };
}

/** Never changes a password, the administrator role or the disabled state. */
export async function upsertImportedUsers(
  transaction: Transaction,
  users: ImportedUser[],
  now: Date,
): Promise<ChangeCounts> {
  const storedUsers = await transaction
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'unitId', 'permissions', 'mobileEnabled'])
    .where('id', '=', sql<string>`any(${users.map(({ id }) => id)})`)
    .execute();
  const profileById = new Map<string, UserProfile>(storedUsers.map((user) => [user.id, user]));

  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const user of users) {
    const stored = profileById.get(user.id);
    const profile = mergeProfile(user, stored);
    if (!stored) {
      const newUser = { ...profile, id: user.id, isAdministrator: false, passwordHash: null };
      await addUser(transaction, newUser, now);
      counts.added++;
    } else if (listChangedFields(stored, profile).length > 0) {
      await updateUser(transaction, user.id, profile, now);
      counts.changed++;
    } else {
      counts.unchanged++;
    }
    profileById.set(user.id, profile);
  }
  return counts;
}
