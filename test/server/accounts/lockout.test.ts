import { expect } from 'vitest';
import { addSignedInAdministrator } from '../../support/administrator';
import { enrollSecondFactor, generateTotpCode } from '../../support/authenticator';
import { test } from '../../support/serverTest';
import { answerStep, failLogins, logIn, NEW_PASSWORD } from './requests';

test('five failures lock the account until an administrator releases it', async ({ server }) => {
  await server.addUser('diaz');
  await failLogins(server, 'diaz', 5);
  server.clock.advanceMinutes(24 * 60);
  expect((await logIn(server, 'diaz')).status).toBe(401);

  await (await addSignedInAdministrator(server)).post('/admin/api/users/diaz/unlock');

  expect((await logIn(server, 'diaz')).status).toBe(200);
});

test('failures older than 15 minutes do not count', async ({ server }) => {
  await server.addUser('diaz');
  await failLogins(server, 'diaz', 4);
  server.clock.advanceMinutes(15);
  await failLogins(server, 'diaz', 4);

  expect((await logIn(server, 'diaz')).status).toBe(200);
});

test('a completed sign-in resets the failure count', async ({ server }) => {
  await server.addUser('diaz');
  await failLogins(server, 'diaz', 4);
  await logIn(server, 'diaz');
  await failLogins(server, 'diaz', 4);

  expect((await logIn(server, 'diaz')).status).toBe(200);
});

test('a lock does not end an open session', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');

  await failLogins(server, 'diaz', 5);

  expect((await officer.get('/prefs')).status).toBe(200);
});

test('only five of 20 concurrent wrong passwords are evaluated', async ({ server }) => {
  await server.addUser('diaz');

  await Promise.all(Array.from({ length: 20 }, () => logIn(server, 'diaz', 'wrong password')));

  const reasons = (await server.listAuditEntries('session.refused')).map(
    ({ detail }) => detail.reason,
  );
  expect(reasons).toEqual([...Array(5).fill('wrong_password'), ...Array(15).fill('locked')]);
  expect(await server.listAuditEntries('user.lock')).toHaveLength(1);
});

test('wrong second-factor codes count across sign-ins with the right password', async ({
  server,
}) => {
  await server.addUser('diaz');
  await enrollSecondFactor(server, 'diaz');

  for (let index = 0; index < 5; index++) {
    const { challenge } = (await logIn(server, 'diaz')).body;
    await answerStep(server, challenge, { step: 'secondFactor', code: 'wrong' });
  }

  expect((await logIn(server, 'diaz')).status).toBe(401);
});

test('a challenge issued before the lock cannot be completed', async ({ server }) => {
  await server.addUser('diaz');
  const { secret } = await enrollSecondFactor(server, 'diaz');
  const { challenge } = (await logIn(server, 'diaz')).body;
  await failLogins(server, 'diaz', 5);

  const code = generateTotpCode(server, secret);

  expect((await answerStep(server, challenge, { step: 'secondFactor', code })).status).toBe(401);
});

test.for([
  '/auth/password',
  '/auth/second-factor/start',
  '/auth/second-factor/confirm',
  '/auth/second-factor/recovery-codes',
  '/auth/second-factor/remove',
])('wrong current passwords sent to %s count as failures', async (path, { server }) => {
  const officer = await server.addSignedInUser('diaz');
  const body = { currentPassword: 'wrong', newPassword: NEW_PASSWORD, code: '123456' };

  for (let index = 0; index < 5; index++) await officer.post(path, body);

  expect((await logIn(server, 'diaz')).status).toBe(401);
});
