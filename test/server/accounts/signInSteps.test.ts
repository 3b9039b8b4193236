import { expect } from 'vitest';
import { addSignedInAdministrator } from '../../support/administrator';
import { enrollSecondFactor, generateTotpCode } from '../../support/authenticator';
import { test } from '../../support/serverTest';
import { TEST_PASSWORD, type TestServer } from '../../support/testServer';
import { answerStep, logIn, logInToBackOffice, NEW_PASSWORD, setAgencyColumns } from './requests';

const USE_NOTICE = 'Authorized use only.';

async function startUseNoticeChallenge(server: TestServer) {
  await server.addUser('diaz');
  await setAgencyColumns(server, { useNotice: USE_NOTICE });
  return (await logIn(server, 'diaz')).body.challenge;
}

test('no session exists until the password change, enrollment and use notice are done', async ({
  server,
}) => {
  await server.addUser('diaz', { mustChangePassword: true });
  await setAgencyColumns(server, { secondFactorRequired: true, useNotice: USE_NOTICE });

  const { challenge, step } = (await logIn(server, 'diaz')).body;
  expect(step).toEqual({ name: 'passwordChange' });

  const enrollment = await answerStep(server, challenge, {
    step: 'passwordChange',
    newPassword: NEW_PASSWORD,
  });
  const code = generateTotpCode(server, enrollment.body.step.secret);
  const recovery = await answerStep(server, challenge, { step: 'enrollment', code });
  expect(recovery.body.step.recoveryCodes).toHaveLength(10);

  const notice = await answerStep(server, challenge, { step: 'recoveryCodes' });
  expect(notice.body).toEqual({ challenge, step: { name: 'useNotice', text: USE_NOTICE } });
  expect(await server.database.selectFrom('sessions').select('id').execute()).toEqual([]);

  const { token } = (await answerStep(server, challenge, { step: 'useNotice' })).body;
  expect((await server.createClient(token).get('/prefs')).status).toBe(200);
});

test('a challenge is not accepted as a session token', async ({ server }) => {
  const challenge = await startUseNoticeChallenge(server);

  expect((await server.createClient(challenge).get('/prefs')).status).toBe(401);
});

test('a challenge expires after 15 minutes', async ({ server }) => {
  const challenge = await startUseNoticeChallenge(server);
  server.clock.advanceMinutes(15);

  const reply = await answerStep(server, challenge, { step: 'useNotice' });

  expect(reply.body.error.code).toBe('challenge_expired');
});

test('concurrent answers to one challenge yield one session', async ({ server }) => {
  const challenge = await startUseNoticeChallenge(server);

  const replies = await Promise.all(
    [1, 2, 3].map(() => answerStep(server, challenge, { step: 'useNotice' })),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test('disabling a user cancels their unfinished sign-in', async ({ server }) => {
  const challenge = await startUseNoticeChallenge(server);

  await (await addSignedInAdministrator(server)).post('/admin/api/users/diaz/disable');

  expect((await answerStep(server, challenge, { step: 'useNotice' })).status).toBe(401);
});

test('the acknowledgment of the use notice is audited', async ({ server }) => {
  await answerStep(server, await startUseNoticeChallenge(server), { step: 'useNotice' });

  expect(await server.listAuditEntries('session.login')).toMatchObject([
    { actorId: 'diaz', detail: { useNoticeAcknowledged: true } },
  ]);
});

test('answers to later steps change nothing while the second factor is outstanding', async ({
  server,
}) => {
  await server.addUser('diaz');
  const { secret } = await enrollSecondFactor(server, 'diaz');
  await server.database.updateTable('users').set({ mustChangePassword: true }).execute();
  const { challenge } = (await logIn(server, 'diaz')).body;

  for (const answer of [
    { step: 'passwordChange', newPassword: NEW_PASSWORD },
    { step: 'secondFactorPolicy', isRequired: false },
    { step: 'enrollment', code: generateTotpCode(server, secret) },
    { step: 'recoveryCodes' },
    { step: 'useNotice' },
  ] as const) {
    expect((await answerStep(server, challenge, answer)).body).toEqual({
      challenge,
      step: { name: 'secondFactor' },
    });
  }
  expect((await logIn(server, 'diaz', NEW_PASSWORD)).status).toBe(401);
});

test('a temporary password cannot be kept as the new one', async ({ server }) => {
  await server.addUser('diaz', { mustChangePassword: true });
  const { challenge } = (await logIn(server, 'diaz')).body;

  const reply = await answerStep(server, challenge, {
    step: 'passwordChange',
    newPassword: TEST_PASSWORD,
  });

  expect(reply.body.error.message).toBe('The new password must differ from the current one.');
});

test('an administrator who requires a second factor must enroll at once', async ({ server }) => {
  await server.addUser('chief', { isAdministrator: true });
  const { challenge } = (await logInToBackOffice(server, 'chief')).body;

  const reply = await answerStep(server, challenge, {
    step: 'secondFactorPolicy',
    isRequired: true,
  });

  expect(reply.body.step.name).toBe('enrollment');
});

test('the second-factor question is asked once', async ({ server }) => {
  await server.addUser('chief', { isAdministrator: true });
  const { challenge, step } = (await logInToBackOffice(server, 'chief')).body;
  expect(step.name).toBe('secondFactorPolicy');

  await answerStep(server, challenge, { step: 'secondFactorPolicy', isRequired: false });

  expect((await logInToBackOffice(server, 'chief')).body).toHaveProperty('token');
});
