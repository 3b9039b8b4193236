import { expect } from '@playwright/test';
import { buildAssignment } from '../../support/linkItems';
import { test } from '../support/appTest';
import { signInOnCall } from './support';

test.beforeEach(({ app, server }) => signInOnCall(app, server));

test('an officer whom dispatch removes from a call is told', async ({ app, server }) => {
  await server.link.sendChanges({
    assignments: [buildAssignment('c1', 'U12', { status: 'available' })],
  });

  await expect(app.getText('You are no longer on this call')).toBeVisible();
});

test('an officer’s own clear is confirmed instead', async ({ app, page }) => {
  await app.getButton('Clear').click();
  await page.getByRole('radio', { name: 'Report taken' }).click();

  await app.getButton('Clear call').click();

  expect(await page.getByRole('status').textContent()).toContain('Call cleared');
});

test('a toast shows above a sheet that opened during an earlier toast', async ({ app, page }) => {
  await app.getButton('Arrive').click();
  await app.getButton("I'm OK").click();
  await expect(page.getByRole('status')).toBeVisible();
  await app.getButton(/^My unit/).press('Enter');
  await expect(page.getByRole('status')).toHaveCount(0);

  await page.getByRole('dialog').getByRole('button', { name: "I'm OK" }).click();

  await expect(page.getByRole('dialog').getByRole('status')).toContainText('Checked in');
});
