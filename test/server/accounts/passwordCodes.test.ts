import { test as baseTest, expect } from 'vitest';
import { addSignedInAdministrator } from '../../support/administrator';
import { enrollSecondFactor } from '../../support/authenticator';
import { startSmtpInbox } from '../../support/smtpInbox';
import { startTestServer, type TestServer } from '../../support/testServer';
import { failLogins, logIn, NEW_PASSWORD } from './requests';

const email = 'diaz@example.org';

const test = baseTest.extend<{
  inbox: Awaited<ReturnType<typeof startSmtpInbox>>;
  server: TestServer;
}>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads fixture dependencies from the pattern.
  async inbox({}, provide) {
    const inbox = await startSmtpInbox();
    await provide(inbox);
    await inbox.close();
  },
  async server({ inbox }, provide) {
    const server = await startTestServer({ mailer: inbox.mailer });
    await provide(server);
    await server.close();
  },
});

async function sendCodeAsAdministrator(server: TestServer) {
  return (await addSignedInAdministrator(server)).post('/admin/api/users/diaz/send-code');
}

function requestCode(server: TestServer, userId: string) {
  return server.createClient().post('/auth/password/request-code', { userId });
}

function redeemCode(server: TestServer, code: string, overrides = {}) {
  return server.createClient().post('/auth/password/reset', {
    userId: 'diaz',
    code,
    newPassword: NEW_PASSWORD,
    ...overrides,
  });
}

test('an invited user sets a password with the mailed code', async ({ server, inbox }) => {
  await server.addUser('diaz', { email, passwordHash: null });
  await sendCodeAsAdministrator(server);
  expect(inbox.messages).toMatchObject([
    { to: email, subject: 'Your Watchlamp account at Harbor Point Police' },
  ]);

  await redeemCode(server, inbox.messages[0].code);

  expect((await logIn(server, 'diaz', NEW_PASSWORD)).body).toHaveProperty('token');
});

test('a reset with a requested code ends the user’s sessions', async ({ server, inbox }) => {
  const officer = await server.addSignedInUser('diaz', { email });
  await requestCode(server, 'diaz');
  await expect.poll(() => inbox.messages).toHaveLength(1);

  await redeemCode(server, inbox.messages[0].code);

  expect((await officer.get('/prefs')).status).toBe(401);
});

test('a code is accepted once', async ({ server, inbox }) => {
  await server.addUser('diaz', { email });
  await sendCodeAsAdministrator(server);

  const replies = await Promise.all([1, 2].map(() => redeemCode(server, inbox.messages[0].code)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a reset code expires after 30 minutes', async ({ server, inbox }) => {
  await server.addUser('diaz', { email });
  await sendCodeAsAdministrator(server);
  server.clock.advanceMinutes(30);

  expect((await redeemCode(server, inbox.messages[0].code)).body.error.code).toBe('invalid_code');
});

test('a code does not work for another user', async ({ server, inbox }) => {
  await server.addUser('diaz', { email });
  await server.addUser('chen');
  await sendCodeAsAdministrator(server);

  const reply = await redeemCode(server, inbox.messages[0].code, { userId: 'chen' });

  expect(reply.body.error.code).toBe('invalid_code');
});

test('a refused password does not consume the code', async ({ server, inbox }) => {
  await server.addUser('diaz', { email });
  await sendCodeAsAdministrator(server);

  expect(
    (await redeemCode(server, inbox.messages[0].code, { newPassword: 'password' })).status,
  ).toBe(400);
  expect((await redeemCode(server, inbox.messages[0].code)).status).toBe(200);
});

test('changing the email address revokes codes sent to the old one', async ({ server, inbox }) => {
  await server.addUser('diaz', { email });
  const administrator = await addSignedInAdministrator(server);
  await administrator.post('/admin/api/users/diaz/send-code');

  await administrator.sendRequest('PATCH', '/admin/api/users/diaz', { email: 'new@example.org' });

  expect((await redeemCode(server, inbox.messages[0].code)).status).toBe(400);
});

test('a reset by mail leaves the second factor in place', async ({ server, inbox }) => {
  await server.addUser('diaz', { email });
  await enrollSecondFactor(server, 'diaz');
  await sendCodeAsAdministrator(server);

  await redeemCode(server, inbox.messages[0].code);

  expect((await logIn(server, 'diaz', NEW_PASSWORD)).body.step.name).toBe('secondFactor');
});

test('a reset by mail does not release a lock', async ({ server, inbox }) => {
  await server.addUser('diaz', { email });
  await failLogins(server, 'diaz', 5);
  await sendCodeAsAdministrator(server);

  expect((await redeemCode(server, inbox.messages[0].code)).status).toBe(200);
  expect((await logIn(server, 'diaz', NEW_PASSWORD)).status).toBe(401);
});

test('a code request is answered before the user’s row is read, as for an unknown user', async ({
  server,
  inbox,
}) => {
  await server.addUser('diaz', { email });

  const replies = await server.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').select('id').forUpdate().execute();
    return [await requestCode(server, 'diaz'), await requestCode(server, 'nobody')];
  });

  expect(replies.map(({ status, body }) => [status, body])).toEqual([
    [200, {}],
    [200, {}],
  ]);
  await expect.poll(() => inbox.messages).toHaveLength(1);
});

test('repeated requests issue at most three codes', async ({ server }) => {
  await server.addUser('diaz', { email });

  for (let index = 0; index < 6; index++) await requestCode(server, 'diaz');

  await expect.poll(() => server.listAuditEntries('password.requestCode')).toHaveLength(6);
  expect(await server.database.selectFrom('passwordCodes').selectAll().execute()).toHaveLength(3);
});

test('the administrator is told when the relay refuses the mail', async ({ server }) => {
  await server.addUser('diaz', { email: 'unknown@example.org' });

  expect((await sendCodeAsAdministrator(server)).body.error.message).toContain('No such mailbox');
});

test('the reset mail tells a locked user about the lock', async ({ server, inbox }) => {
  await server.addUser('diaz', { email });
  await failLogins(server, 'diaz', 5);

  await sendCodeAsAdministrator(server);

  expect(inbox.messages[0].text).toContain('Ask an administrator to unlock it');
});
