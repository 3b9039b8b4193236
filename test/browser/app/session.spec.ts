import { expect } from '@playwright/test';
import { test } from '../support/appTest';
import { signInOnCall } from './support';

test('a wrong password reads "Invalid credentials"', async ({ app, server }) => {
  await server.addUser('diaz');
  await app.openApp();
  await app.addServer();

  await app.submitCredentials('diaz', 'wrong password');

  await expect(app.getText('Invalid credentials')).toBeVisible();
});

test('a user without a mobile license reads "Mobile access not enabled"', async ({
  app,
  server,
}) => {
  await server.addUser('clerk', { mobileEnabled: false });
  await app.openApp();
  await app.addServer();

  await app.submitCredentials('clerk');

  await expect(app.getText('Mobile access not enabled')).toBeVisible();
});

test('expiry on the server returns an open call to Sign in, which says why', async ({
  app,
  page,
  server,
}) => {
  await signInOnCall(app, server);
  await app.openCall('c1');

  server.clock.advanceMinutes(31);

  await expect(app.getText(/after 30 minutes/)).toBeVisible();
  await expect(page.getByText('Burglary alarm')).toHaveCount(0);
});

test('the idle warning goes away at a touch', async ({ app, page, server }) => {
  await signInOnCall(app, server);

  await page.clock.setSystemTime(Date.now() + 28 * 60_000);
  await app.getButton('Stay signed in').tap();

  await expect(app.getText('You will be signed out')).toBeHidden();
});

test('a half-typed comment survives leaving, a restart and session expiry', async ({
  app,
  page,
  server,
}) => {
  await signInOnCall(app, server);
  await app.openCall('c1');
  await app.getField('Add a comment').fill('Spoke with the neigh');
  await app.getButton('Back').click();
  await expect(app.getCallCard('c1')).toContainText('Draft');
  await page.reload();
  await app.waitUntilLive();
  server.clock.advanceMinutes(31);

  await app.submitCredentials('diaz');
  await app.openCall('c1');

  await expect(app.getField('Add a comment')).toHaveValue('Spoke with the neigh');
});

test('Settings, Sign out and Sign in all count unsent items', async ({
  app,
  page,
  server,
  network,
}) => {
  await signInOnCall(app, server);
  await app.openCall('c1');
  network.setMode('closed');
  await app.sendComment('Rear door is open');
  await app.getButton('Back').click();

  await app.openTab('Settings, 1 unsent');
  await app.getButton('Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    /1 unsent item waiting.*different user discards/,
  );
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(app.getText(/Sign in as diaz.*different user discards/)).toBeVisible();
});
