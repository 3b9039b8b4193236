import { expect } from '@playwright/test';
import { createJpeg } from '../../support/sampleFiles';
import { test } from '../support/appTest';
import {
  getDialog,
  getDialogButton,
  getListItems,
  openCallAttachSheet,
  pickFiles,
  signInWithCall,
} from './support';

test.beforeEach(async ({ app, server }) => {
  await signInWithCall(app, server);
  await openCallAttachSheet(app);
  await pickFiles(app, 'Camera', [await createJpeg()]);
});

test('the photo viewer shares the sheet’s native modal', async ({ app, page }) => {
  await getListItems(app, 'Chosen files').getByRole('button').first().click();

  await expect(getDialog(app)).toHaveAccessibleName('Photo viewer');
  await expect(page.locator('[aria-modal]')).toHaveCount(1);
});

test('the system’s back action returns from the photo viewer to the sheet', async ({
  app,
  page,
}) => {
  await getListItems(app, 'Chosen files').getByRole('button').first().click();

  await page.keyboard.press('Escape');

  await expect(getDialogButton(app, 'Upload')).toBeVisible();
});

test('the focused field stays visible when the sheet shrinks', async ({ app, page }) => {
  await app.getField('Description').click();

  await page.setViewportSize({ width: 390, height: 360 });

  await expect(app.getField('Description')).toBeInViewport({ ratio: 1 });
});

test('Sign out says that a draft is not sent by itself', async ({ app }) => {
  await app.openApp();
  await app.openTab('Settings');

  await app.getButton('Sign out').click();

  await expect(getDialog(app)).toContainText('Files in a draft wait until you upload them.');
});
