import { expect } from '@playwright/test';
import { clickButton, fillFields, openBackOffice, readSecret, test } from './support';

test('saved agency settings are shown again after a reload', async ({ page, server }) => {
  await openBackOffice(page, server, '/agency');
  await fillFields(page, {
    'On scene': '25',
    'Use notice': 'Authorized use only.',
    'Time zone': 'new york',
  });
  await page.getByRole('option', { name: 'America/New York' }).click();

  await clickButton(page, 'Save changes');
  await expect(page.getByText('Unsaved changes')).toBeHidden();
  await page.reload();

  await expect(page.getByLabel('On scene')).toHaveValue('25 min');
  await expect(page.getByLabel('Use notice')).toHaveValue('Authorized use only.');
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toHaveValue('America/New York');
});

test('an empty timer is refused beside its field', async ({ page, server }) => {
  await openBackOffice(page, server, '/agency');

  await fillFields(page, { 'On scene': '' });
  await clickButton(page, 'Save changes');

  await expect(page.getByLabel('On scene')).toHaveAccessibleDescription('Enter 0 to 1440');
});

test('a minimum above the system’s release needs confirmation', async ({ page, server }) => {
  await openBackOffice(page, server, '/agency');

  await fillFields(page, { 'Minimum release': '2030' });
  await clickButton(page, 'Save changes');

  await expect(
    page.getByRole('dialog', { name: 'Stop every officer from signing in?' }),
  ).toBeVisible();
});

test('added and removed dispositions reach the app', async ({ page, server }) => {
  const officer = await server.addSignedInUser('diaz');
  await openBackOffice(page, server, '/agency');

  await clickButton(page, 'Add disposition');
  await fillFields(page, { Code: 'W/A', Name: 'Warned and advised' });
  await clickButton(page, 'Save');
  await clickButton(page, 'Remove Report taken');
  await clickButton(page, 'Remove disposition');

  await expect(page.getByText('Report taken removed')).toBeVisible();
  expect((await officer.get('/agency')).body.dispositions.map(({ code }) => code)).toEqual([
    'GOA',
    'W/A',
  ]);
});

test('a key created on the Link page works until it is revoked there', async ({ page, server }) => {
  await openBackOffice(page, server, '/link');
  await clickButton(page, 'New key');
  await fillFields(page, { Name: 'Dispatch' });
  await clickButton(page, 'Create key');
  const link = server.createClient(await readSecret(page, 'Link key'));
  await clickButton(page, 'Done');
  expect((await link.post('/link/changes', {})).status).toBe(200);

  await clickButton(page, 'Revoke Dispatch');
  await clickButton(page, 'Revoke key');

  await expect(page.getByText('Dispatch revoked')).toBeVisible();
  expect((await link.post('/link/changes', {})).status).toBe(401);
});
