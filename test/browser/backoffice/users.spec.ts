import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../support/testServer';
import { clickButton, fillFields, openBackOffice, test } from './support';

test('an administrator finds a user and changes their unit and permissions', async ({
  page,
  server,
}) => {
  await server.addUser('diaz', { displayName: 'Ana Díaz', permissions: ['attach'] });
  await openBackOffice(page, server);

  await page.getByRole('searchbox').fill('ana diaz');
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByRole('link', { name: 'Ana Díaz' }).click();
  await fillFields(page, { Unit: 'U14' });
  await page.getByLabel('View state returns').check();
  await clickButton(page, 'Save changes');

  await expect(page.getByRole('cell', { name: 'U14' })).toBeVisible();
  const login = await server
    .createClient()
    .post('/auth/login', { userId: 'diaz', password: TEST_PASSWORD });
  expect(login.body.user.permissions).toEqual(['viewStateReturn', 'attach']);
});

test('only a unit that dispatch has not sent is tagged as unknown', async ({ page, server }) => {
  await server.link.sendChanges({ units: [{ id: 'K9', zoneId: 'A' }] });
  await server.addUser('diaz', { unitId: 'k9' });
  await server.addUser('chen', { unitId: 'K9' });

  await openBackOffice(page, server);

  await expect(page.getByRole('row', { name: 'diaz' })).toContainText('Unknown');
  await expect(page.getByRole('row', { name: 'chen' })).not.toContainText('Unknown');
});

test('the unit field suggests dispatch’s spelling', async ({ page, server }) => {
  await server.link.sendChanges({ units: [{ id: 'K9', zoneId: 'A' }] });
  await openBackOffice(page, server, '/users?add');

  await fillFields(page, { Unit: 'k9' });

  await expect(page.getByRole('option')).toHaveText('K9');
});

test('a refused save keeps what was typed and names the cause', async ({ page, server }) => {
  await openBackOffice(page, server, '/users?add');

  await fillFields(page, {
    'User ID': 'diaz',
    Name: 'Ana Diaz',
    'Temporary password': 'password1',
  });
  await clickButton(page, 'Add user');

  await expect(page.getByRole('alert')).toContainText('too common');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Ana Diaz');
});

test('closing a form with edits asks before discarding them', async ({ page, server }) => {
  await openBackOffice(page, server, '/users?add');
  await fillFields(page, { Name: 'Ana Diaz' });

  await page.keyboard.press('Escape');
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Ana Diaz');
});

test('disabling a user takes effect only after confirmation', async ({ page, server }) => {
  const officer = await server.addSignedInUser('diaz');
  await openBackOffice(page, server, '/users?user=diaz');
  await page.getByRole('tab', { name: 'Sign-in' }).click();

  await clickButton(page, 'Disable');
  expect((await officer.get('/prefs')).status).toBe(200);
  await clickButton(page, 'Disable user');

  await expect(page.getByText('Account is disabled')).toBeVisible();
  expect((await officer.get('/prefs')).status).toBe(401);
});

test('a locked user is unlocked from their page', async ({ page, server }) => {
  await server.addUser('diaz');
  await server.database.updateTable('users').set({ lockedAt: new Date().toISOString() }).execute();
  await openBackOffice(page, server, '/users?user=diaz');

  await clickButton(page, 'Unlock');

  await expect(page.getByText('Account unlocked')).toBeVisible();
  await expect(server.signIn('diaz')).resolves.toHaveProperty('token');
});

test('a list that fails to load offers Retry', async ({ page, server }) => {
  await page.route('**/admin/api/users?*', (route) => route.abort());
  await openBackOffice(page, server);
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await page.unrouteAll();

  await clickButton(page, 'Retry');

  await expect(page.getByRole('cell', { name: 'Dana Whitfield' })).toBeVisible();
});
