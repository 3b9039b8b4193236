import { upsertImportedUsers } from '@watchlamp/server/accounts/importUsers';
import { expect } from 'vitest';
import { addSignedInAdministrator } from '../../support/administrator';
import { TEST_PASSWORD } from '../../support/testServer';
import { failLogins, logIn, NEW_PASSWORD } from '../accounts/requests';
import { test } from './administratorTest';

const NEW_USER = {
  id: 'Diaz',
  displayName: 'Ana Diaz',
  email: null,
  unitId: 'U12',
  permissions: ['attach'],
  mobileEnabled: true,
  isAdministrator: false,
};

function updateUser(administrator, userId: string, changes: object) {
  return administrator.sendRequest('PATCH', `/admin/api/users/${userId}`, changes);
}

async function findUserIds(administrator, query: Record<string, string>) {
  const reply = await administrator.get(`/admin/api/users?${new URLSearchParams(query)}`);
  return reply.body.users.map(({ id }) => id);
}

test('a new user’s temporary password must be changed at first use', async ({
  server,
  administrator,
}) => {
  await administrator.post('/admin/api/users', { ...NEW_USER, temporaryPassword: NEW_PASSWORD });

  expect((await logIn(server, 'diaz', NEW_PASSWORD)).body.step.name).toBe('passwordChange');
});

test('a user ID that differs only in case is a duplicate', async ({ server, administrator }) => {
  await server.addUser('diaz');

  expect((await administrator.post('/admin/api/users', NEW_USER)).body.error.code).toBe(
    'user_exists',
  );
});

test('search matches name, ID and unit, ignoring case, accents and word order', async ({
  server,
  administrator,
}) => {
  await server.addUser('jm41', { displayName: 'José O’Muñoz', unitId: 'U12' });

  for (const search of ['omunoz, JOSE', "o'muñoz", 'JM41', 'u12']) {
    expect(await findUserIds(administrator, { search })).toEqual(['jm41']);
  }
});

test('% in a search is a plain character', async ({ administrator }) => {
  expect(await findUserIds(administrator, { search: '%' })).toEqual([]);
});

test('the locked group lists locked users', async ({ server, administrator }) => {
  await server.addUser('diaz');
  await failLogins(server, 'diaz', 5);

  expect(await findUserIds(administrator, { group: 'locked' })).toEqual(['diaz']);
});

test('an edit is audited with the old and new values', async ({ server, administrator }) => {
  await server.addUser('diaz', { unitId: 'U12' });

  await updateUser(administrator, 'diaz', { unitId: 'U14', mobileEnabled: true });

  expect(await server.listAuditEntries('user.update')).toMatchObject([
    {
      actorId: 'admin',
      targetId: 'diaz',
      detail: { changes: [{ field: 'unitId', from: 'U12', to: 'U14' }] },
    },
  ]);
});

test('an edit cannot set a column that is not a user setting', async ({ administrator }) => {
  expect((await updateUser(administrator, 'admin', { passwordHash: 'x' })).status).toBe(400);
});

test('restoring mobile access does not reopen the sessions that its removal ended', async ({
  server,
  administrator,
}) => {
  const officer = await server.addSignedInUser('diaz');

  await updateUser(administrator, 'diaz', { mobileEnabled: false });
  await updateUser(administrator, 'diaz', { mobileEnabled: true });

  expect((await officer.get('/prefs')).status).toBe(401);
});

test('a disabled user signs in again once enabled', async ({ server, administrator }) => {
  await server.addUser('diaz');
  await administrator.post('/admin/api/users/diaz/disable');
  expect((await logIn(server, 'diaz')).status).toBe(401);

  await administrator.post('/admin/api/users/diaz/enable');

  expect((await logIn(server, 'diaz')).status).toBe(200);
});

test('ending one device’s session leaves the other open', async ({ server, administrator }) => {
  const tablet = await server.addSignedInUser('diaz');
  const login = await server
    .createClient()
    .post('/auth/login', { userId: 'diaz', password: TEST_PASSWORD, deviceName: 'Pixel 9' });
  const { sessions } = (await administrator.get('/admin/api/users/diaz')).body;

  const lostSession = sessions.find(({ deviceName }) => deviceName === 'Pixel 9');
  await administrator.post(`/admin/api/sessions/${lostSession.id}/end`);

  expect((await server.createClient(login.body.token).get('/prefs')).status).toBe(401);
  expect((await tablet.get('/prefs')).status).toBe(200);
});

test('setting a temporary password ends the user’s sessions', async ({ server, administrator }) => {
  const officer = await server.addSignedInUser('diaz');

  await administrator.post('/admin/api/users/diaz/password', { temporaryPassword: NEW_PASSWORD });

  expect((await officer.get('/prefs')).status).toBe(401);
});

test.for(['password', 'reset-second-factor'])(
  'an administrator cannot use /%s on their own account',
  async (action, { administrator }) => {
    const reply = await administrator.post(`/admin/api/users/admin/${action}`, {
      temporaryPassword: NEW_PASSWORD,
    });

    expect(reply.body.error.code).toBe('own_account');
  },
);

test('the last administrator cannot be demoted', async ({ administrator }) => {
  const reply = await updateUser(administrator, 'admin', { isAdministrator: false });

  expect(reply.body.error.code).toBe('last_administrator');
});

test('the last administrator who can sign in cannot be disabled', async ({
  server,
  administrator,
}) => {
  await server.addUser('invited', { isAdministrator: true, passwordHash: null });
  await server.addUser('locked', { isAdministrator: true });
  await failLogins(server, 'locked', 5);

  const reply = await administrator.post('/admin/api/users/admin/disable');

  expect(reply.body.error.code).toBe('last_administrator');
});

test('two administrators cannot disable each other concurrently', async ({
  server,
  administrator,
}) => {
  const deputy = await addSignedInAdministrator(server, 'deputy');

  const replies = await Promise.all([
    administrator.post('/admin/api/users/deputy/disable'),
    deputy.post('/admin/api/users/admin/disable'),
  ]);

  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('an import keeps the role and the fields that it does not name', async ({
  server,
  administrator,
}) => {
  const users = [{ id: 'admin', displayName: 'Renamed' }];

  await server.database
    .transaction()
    .execute((transaction) => upsertImportedUsers(transaction, users, server.clock.getNow()));

  expect((await administrator.get('/admin/api/users/admin')).body.user).toMatchObject({
    displayName: 'Renamed',
    isAdministrator: true,
    mobileEnabled: false,
    hasPassword: true,
  });
});
