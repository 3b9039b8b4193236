import { expect } from '@playwright/test';
import { test } from '../support/appTest';

test.beforeEach(({ app }) => app.openApp());

test('an unreachable server offers Retry, which then leads to Sign in', async ({
  app,
  network,
}) => {
  network.setMode('closed');
  await app.addServer();
  await expect(app.getText('Unreachable')).toBeVisible();

  network.setMode('open');
  await app.getButton('Retry').click();

  await expect(app.getText('Harbor Point Police')).toBeVisible();
});

test('an address that answers with something else is named as not a Watchlamp server', async ({
  app,
}) => {
  await app.addServer(process.env.APP_URL);

  await expect(app.getText('not a Watchlamp server')).toBeVisible();
});

test('a server without the mobile module is not supported', async ({ app, server }) => {
  await server.link.sendChanges({ system: { release: '6.10', mobileLicensed: false } });

  await app.addServer();

  await expect(app.getText('no license for the mobile module')).toBeVisible();
});

test('a server can be renamed', async ({ app }) => {
  await app.addServer();
  await app.getButton('Change server').click();

  await app.getButton('Edit Harbor Point Police').click();
  await app.getField('Name').fill('Night shift');
  await app.getButton('Check and save').click();

  await expect(app.getField('User ID')).toBeVisible();
  await expect(app.getText('Night shift')).toBeVisible();
});

test('deleting the only server returns to the first-launch screen', async ({ app }) => {
  await app.addServer();
  await app.getButton('Change server').click();

  await app.getButton('Delete Harbor Point Police').click();
  await app.getButton('Delete server').click();

  await expect(app.getText('Welcome to Watchlamp')).toBeVisible();
});
