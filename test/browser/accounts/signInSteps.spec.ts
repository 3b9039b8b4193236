import { expect, type Route } from '@playwright/test';
import { issuePasswordCode } from '@watchlamp/server/accounts/passwordCodes';
import { getUserForUpdate } from '@watchlamp/server/accounts/users';
import { enrollSecondFactor, generateTotpCode } from '../../support/authenticator';
import { test } from '../support/appTest';
import { fillNewPassword, NEW_PASSWORD, openSignIn, submitTotpCode } from './steps';

test.beforeEach(async ({ app, server }) => {
  await server.addUser('diaz');
  await openSignIn(app);
});

test('a wrong code can be corrected without typing the password again', async ({ app, server }) => {
  const { secret } = await enrollSecondFactor(server, 'diaz');
  await app.submitCredentials('diaz');
  await submitTotpCode(app, '12345');
  await expect(app.getText('That code is wrong or has already been used.')).toBeVisible();

  await submitTotpCode(app, generateTotpCode(server, secret));

  await app.waitUntilLive();
});

test('a recovery code signs in, and Settings counts it as used', async ({ app, server }) => {
  const { recoveryCodes } = await enrollSecondFactor(server, 'diaz');
  await app.submitCredentials('diaz');

  await app.getButton('Use a recovery code').click();
  await app.getField('Recovery code').fill(recoveryCodes[0]);
  await app.getButton('Verify').click();

  await app.openTab('Settings');
  await expect(app.getText('9 unused')).toBeVisible();
});

test('an expired sign-in returns to the credentials and says why', async ({ app, server }) => {
  const { secret } = await enrollSecondFactor(server, 'diaz');
  await app.submitCredentials('diaz');
  await expect(app.getField('6-digit code')).toBeVisible();
  server.clock.advanceMinutes(15);

  await submitTotpCode(app, generateTotpCode(server, secret));

  await expect(app.getText('This sign-in has expired')).toBeVisible();
  await expect(app.getField('User ID')).toHaveValue('diaz');
});

test('a mailed code sets the password', async ({ app, server }) => {
  const mail = await server.database.transaction().execute(async (transaction) => {
    const user = await getUserForUpdate(transaction, 'diaz');
    return issuePasswordCode(transaction, user, 'diaz@example.org', server.clock.getNow());
  });

  await app.getField('User ID').fill('diaz');
  await app.getButton('I have a code').click();
  await app.getField('Code from the email').fill(/Code: (\S+)/.exec(mail.text)[1]);
  await fillNewPassword(app);
  await app.getButton('Set password').click();

  await expect(app.getText('Your password is set')).toBeVisible();
  await app.submitCredentials('diaz', NEW_PASSWORD);
  await app.waitUntilLive();
});

test('without mail, "Forgot password" points to the administrator', async ({ app }) => {
  await app.getField('User ID').fill('diaz');

  await app.getButton('Forgot password').click();
  await app.getButton('Email me a code').click();

  await expect(app.getText('An administrator can set a temporary password')).toBeVisible();
});

test('a reply that arrives after a change of server starts no session', async ({
  app,
  server,
  network,
}) => {
  const heldRoutes: Route[] = [];
  await app.page.route(`${network.url}/auth/login`, (route) => void heldRoutes.push(route));
  await server.addUser('chen');
  await app.submitCredentials('diaz');
  await app.getButton('Change server').click();
  await app.addServer(server.url, 'Second server');
  await expect(app.getField('User ID')).toBeVisible();

  await heldRoutes[0].continue();
  await app.submitCredentials('chen');

  await app.openTab('Settings');
  await expect(app.getText('Officer chen')).toBeVisible();
});
