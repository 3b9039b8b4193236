import { expect } from 'vitest';
import { test } from '../../support/serverTest';
import { TEST_PASSWORD } from '../../support/testServer';
import { failLogins, logIn, logInToBackOffice, setAgencyColumns } from './requests';

const INVALID_CREDENTIALS = {
  error: { code: 'invalid_credentials', message: 'Invalid credentials' },
};

test('a sign-in with no further step replies with the token, user, release and license', async ({
  server,
}) => {
  await server.addUser('diaz', { unitId: 'U12', permissions: ['attach'] });

  expect((await logIn(server, 'diaz')).body).toEqual({
    token: expect.any(String),
    user: {
      id: 'diaz',
      agencyId: expect.any(String),
      unitId: 'U12',
      displayName: 'Officer diaz',
      permissions: ['attach'],
    },
    release: '2020.2.2',
    mobileLicensed: true,
  });
});

test('the user ID ignores case and surrounding spaces', async ({ server }) => {
  await server.addUser('diaz');

  expect((await logIn(server, '  DiAZ ')).body.user.id).toBe('diaz');
});

test('unknown, disabled, locked and passwordless users get the reply of a wrong password', async ({
  server,
}) => {
  for (const userId of ['diaz', 'disabled', 'locked']) await server.addUser(userId);
  await server.addUser('invited', { passwordHash: null });
  await server.database
    .updateTable('users')
    .set({ disabledAt: new Date().toISOString() })
    .where('id', '=', 'disabled')
    .execute();
  await failLogins(server, 'locked', 5);

  const replies = [await logIn(server, 'diaz', 'wrong password')];
  for (const userId of ['nobody', 'disabled', 'locked', 'invited'])
    replies.push(await logIn(server, userId));

  expect(replies.map(({ status, body }) => [status, body])).toEqual(
    Array(5).fill([401, INVALID_CREDENTIALS]),
  );
});

test('"Mobile access not enabled" comes only after the right password', async ({ server }) => {
  await server.addUser('clerk', { mobileEnabled: false });

  expect((await logIn(server, 'clerk', 'wrong password')).body).toEqual(INVALID_CREDENTIALS);
  expect(await logIn(server, 'clerk')).toMatchObject({
    status: 403,
    body: { error: { message: 'Mobile access not enabled' } },
  });
});

const UNSUPPORTED_AGENCIES = [
  { release: '6.2' },
  { release: null },
  { minimumRelease: '2021.1' },
  { mobileLicensed: false },
];

test.for(UNSUPPORTED_AGENCIES)(
  'the app’s sign-in is refused with %o',
  async (columns, { server }) => {
    await server.addUser('diaz');
    await setAgencyColumns(server, columns);

    expect(await logIn(server, 'diaz')).toMatchObject({
      status: 403,
      body: { error: { code: 'server_not_supported' } },
    });
  },
);

test('the release and license gate does not apply to the back office', async ({ server }) => {
  await server.addUser('chief', { isAdministrator: true, mobileEnabled: false });
  await setAgencyColumns(server, {
    release: null,
    mobileLicensed: false,
    secondFactorRequired: false,
  });

  const { token } = (await logInToBackOffice(server, 'chief')).body;

  expect((await server.createClient(token).get('/admin/api/agency')).status).toBe(200);
});

test('an officer cannot sign in to the back office', async ({ server }) => {
  await server.addUser('diaz');

  expect((await logInToBackOffice(server, 'diaz')).body.error.code).toBe('not_administrator');
});

test('a failed sign-in is audited with its user, address and reason', async ({ server }) => {
  await server.addUser('diaz');

  await logIn(server, 'diaz', 'wrong password');

  expect(await server.listAuditEntries('session.refused')).toMatchObject([
    { actorId: 'diaz', ipAddress: '127.0.0.1', detail: { reason: 'wrong_password' } },
  ]);
});

test('a password typed into the user ID field is not stored', async ({ server }) => {
  await logIn(server, TEST_PASSWORD, 'diaz');

  const entries = await server.listAuditEntries('session.refused');
  expect(entries).toMatchObject([{ detail: { reason: 'unknown_user' } }]);
  expect(JSON.stringify([entries, server.logLines])).not.toContain(TEST_PASSWORD);
});

test('the rate limit allows several attempts each for 500 officers at one address', async ({
  server,
}) => {
  const reply = await logIn(server, 'nobody');

  expect(reply.headers.get('x-ratelimit-limit')).toBe('3000');
});
