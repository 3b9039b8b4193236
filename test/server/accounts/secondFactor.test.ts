import { decryptTotpSecret, encryptTotpSecret } from '@watchlamp/server/accounts/totpSecrets';
import { Secret, URI } from 'otpauth';
import { expect } from 'vitest';
import { addSignedInAdministrator } from '../../support/administrator';
import { enrollSecondFactor, generateTotpCode } from '../../support/authenticator';
import { test } from '../../support/serverTest';
import { TEST_PASSWORD, type TestServer } from '../../support/testServer';
import { answerStep, logIn, setAgencyColumns } from './requests';

const PASSWORD_CONFIRMATION = { currentPassword: TEST_PASSWORD };

async function addEnrolledUser(server: TestServer) {
  await server.addUser('diaz');
  return enrollSecondFactor(server, 'diaz');
}

async function logInWithCode(server: TestServer, code: string) {
  const { challenge } = (await logIn(server, 'diaz')).body;
  return answerStep(server, challenge, { step: 'secondFactor', code });
}

test('an authenticator code is accepted once, even in concurrent sign-ins', async ({ server }) => {
  const code = generateTotpCode(server, (await addEnrolledUser(server)).secret);

  const replies = await Promise.all([1, 2, 3].map(() => logInWithCode(server, code)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('an authenticator code from two minutes ago is refused', async ({ server }) => {
  const code = generateTotpCode(server, (await addEnrolledUser(server)).secret);
  server.clock.advanceMinutes(2);

  expect((await logInWithCode(server, code)).body.error.code).toBe('invalid_code');
});

test('a recovery code is accepted once', async ({ server }) => {
  const { recoveryCodes } = await addEnrolledUser(server);

  expect((await logInWithCode(server, recoveryCodes[3])).body).toHaveProperty('token');
  expect((await logInWithCode(server, recoveryCodes[3])).status).toBe(400);
});

test('a code ignores case and spacing', async ({ server }) => {
  const { recoveryCodes } = await addEnrolledUser(server);

  const reply = await logInWithCode(server, recoveryCodes[0].toLowerCase().replaceAll('-', ' '));

  expect(reply.body).toHaveProperty('token');
});

test('new recovery codes replace the old ones', async ({ server }) => {
  const { session, recoveryCodes } = await addEnrolledUser(server);

  const reply = await session.post('/auth/second-factor/recovery-codes', PASSWORD_CONFIRMATION);

  expect((await logInWithCode(server, recoveryCodes[0])).status).toBe(400);
  expect((await logInWithCode(server, reply.body.recoveryCodes[0])).status).toBe(200);
});

test('the current authenticator keeps working until its replacement is confirmed', async ({
  server,
}) => {
  const { session, secret } = await addEnrolledUser(server);

  await session.post('/auth/second-factor/start', PASSWORD_CONFIRMATION);

  expect((await logInWithCode(server, generateTotpCode(server, secret))).status).toBe(200);
});

test('the otpauth link holds the key, the user and the agency', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');

  const { uri, secret } = (await officer.post('/auth/second-factor/start', PASSWORD_CONFIRMATION))
    .body;

  expect(URI.parse(uri)).toMatchObject({
    issuer: 'Watchlamp',
    label: 'diaz (Harbor Point Police)',
  });
  expect(URI.parse(uri).secret.base32).toBe(secret);
});

test('every change to the second factor needs the current password', async ({ server }) => {
  const { session } = await addEnrolledUser(server);

  for (const action of ['start', 'confirm', 'recovery-codes', 'remove']) {
    const reply = await session.post(`/auth/second-factor/${action}`, {
      currentPassword: 'wrong',
      code: '1',
    });
    expect(reply).toMatchObject({ status: 400, body: { error: { code: 'wrong_password' } } });
  }
});

test('a user can turn off an optional second factor', async ({ server }) => {
  const { session } = await addEnrolledUser(server);

  await session.post('/auth/second-factor/remove', PASSWORD_CONFIRMATION);

  expect((await logIn(server, 'diaz')).body).toHaveProperty('token');
});

test('a user cannot turn off a required second factor', async ({ server }) => {
  const { session } = await addEnrolledUser(server);
  await setAgencyColumns(server, { secondFactorRequired: true });

  const reply = await session.post('/auth/second-factor/remove', PASSWORD_CONFIRMATION);

  expect(reply.body.error.code).toBe('second_factor_required');
});

test('after an administrator’s reset, a required second factor is enrolled again', async ({
  server,
}) => {
  await addEnrolledUser(server);
  await setAgencyColumns(server, { secondFactorRequired: true });

  await (await addSignedInAdministrator(server)).post('/admin/api/users/diaz/reset-second-factor');

  expect((await logIn(server, 'diaz')).body.step.name).toBe('enrollment');
});

test('no password, token, key or recovery code is stored or logged in plain text', async ({
  server,
}) => {
  const { session, secret, recoveryCodes } = await addEnrolledUser(server);
  await logInWithCode(server, recoveryCodes[0]);
  const { challenge } = (await logIn(server, 'diaz')).body;

  const tables = ['users', 'sessions', 'signInChallenges', 'auditLog'] as const;
  const rows = await Promise.all(
    tables.map((table) => server.database.selectFrom(table).selectAll().execute()),
  );

  const stored = JSON.stringify([rows, server.logLines]);
  for (const value of [TEST_PASSWORD, session.token, challenge, secret, ...recoveryCodes]) {
    expect(stored).not.toContain(value);
  }
});

test('SECOND_FACTOR_SECRET keeps keys readable when SESSION_SECRET is rotated', async () => {
  const secret = new Secret();
  const ciphertext = await encryptTotpSecret({ SESSION_SECRET: 'old' }, 'diaz', secret);

  const config = { SESSION_SECRET: 'new', SECOND_FACTOR_SECRET: 'old' };

  expect((await decryptTotpSecret(config, 'diaz', ciphertext)).base32).toBe(secret.base32);
});

test('a key that cannot be decrypted is refused with the remedy', async () => {
  const ciphertext = await encryptTotpSecret({ SESSION_SECRET: 'old' }, 'diaz', new Secret());

  await expect(decryptTotpSecret({ SESSION_SECRET: 'new' }, 'diaz', ciphertext)).rejects.toThrow(
    'Use a recovery code',
  );
});
