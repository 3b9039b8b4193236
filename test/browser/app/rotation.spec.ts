import { expect } from '@playwright/test';
import { test } from '../support/appTest';
import { signInOnCall } from './support';

const LANDSCAPE = { width: 844, height: 390 };
const PORTRAIT = { width: 390, height: 844 };

test.beforeEach(async ({ app, page, server }) => {
  await signInOnCall(app, server);
  await page.setViewportSize(LANDSCAPE);
  await expect(app.getText('No call open')).toBeVisible();
  await app.openCall('c1');
});

test('a call beside the list stays open after rotating to portrait', async ({ app, page }) => {
  await page.setViewportSize(PORTRAIT);

  await expect(app.getButton('Back')).toBeVisible();
  await expect(app.getText('Safety brief')).toBeInViewport();
});

test('a sheet keeps its choice after rotating to portrait', async ({ app, page }) => {
  await page.getByTestId('call-detail').getByRole('button', { name: 'Clear' }).click();
  await page.getByRole('radio', { name: 'Report taken' }).click();

  await page.setViewportSize(PORTRAIT);
  await app.getButton('Clear call').click();

  await expect(app.getText('No active calls in your selected zones.')).toBeVisible();
});

test('the composer stays visible in the height that a landscape keyboard leaves', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ ...LANDSCAPE, height: 180 });

  await expect(app.getField('Add a comment')).toBeInViewport({ ratio: 1 });
});
