import { PERMISSIONS } from '@watchlamp/contract/users';
import { hashPassword } from '@watchlamp/server/accounts/passwords';
import { addUser, type NewUser } from '@watchlamp/server/accounts/users';
import type { Transaction } from '@watchlamp/server/database/schema';

export const TEST_LOGIN_PASSWORD = 'greenlampwatch';

export interface TestLogin extends Omit<NewUser, 'passwordHash'> {
  description: string;
}

const OFFICER_DEFAULTS = {
  permissions: [...PERMISSIONS],
  mobileEnabled: true,
  isAdministrator: false,
};

export const TEST_LOGINS: TestLogin[] = [
  {
    ...OFFICER_DEFAULTS,
    id: 'officer',
    displayName: 'Ofc. Alex Rivera',
    unitId: 'U12',
    description: 'on U12, with every permission',
  },
  {
    ...OFFICER_DEFAULTS,
    id: 'recruit',
    displayName: 'Ofc. Sam Okafor',
    unitId: 'U14',
    permissions: ['addComment', 'attach'],
    description: 'on U14, without state returns, caller location or Clear',
  },
  {
    ...OFFICER_DEFAULTS,
    id: 'supervisor',
    displayName: 'Sgt. Morgan Hale',
    unitId: 'S1',
    description: 'on S1, with every permission',
  },
  {
    ...OFFICER_DEFAULTS,
    id: 'clerk',
    displayName: 'Pat Lindqvist',
    unitId: null,
    permissions: [],
    mobileEnabled: false,
    description: 'without mobile access',
  },
  {
    id: 'admin',
    displayName: 'Jordan Ellison',
    unitId: null,
    permissions: [],
    mobileEnabled: false,
    isAdministrator: true,
    description: 'for the back office',
  },
];

export async function addTestLogins(transaction: Transaction, now: Date): Promise<void> {
  const passwordHash = await hashPassword(TEST_LOGIN_PASSWORD);
  for (const { description, ...user } of TEST_LOGINS) {
    await addUser(
      transaction,
      { ...user, email: `${user.id}@marlowbay.example`, passwordHash },
      now,
    );
  }
}
