import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../support/testServer';
import type { AppDriver } from '../support/appDriver';
import { test } from '../support/appTest';
import { completeEnrollment, fillNewPassword, NEW_PASSWORD } from './steps';

test.beforeEach(async ({ app, server }) => {
  await server.addUser('diaz');
  await app.signIn('diaz');
  await app.openTab('Settings');
});

async function changePassword(app: AppDriver, currentPassword: string, newPassword: string) {
  await app.getButton('Change password').click();
  await app.getField('Current password').fill(currentPassword);
  await fillNewPassword(app, newPassword);
  await app.getButton('Save password').click();
}

async function confirmWithPassword(app: AppDriver, buttonName: string) {
  await app.getButton(buttonName).click();
  await app.getField('Current password').fill(TEST_PASSWORD);
  await app.getField('Current password').press('Enter');
}

test('an officer changes their password', async ({ app, server }) => {
  await changePassword(app, TEST_PASSWORD, NEW_PASSWORD);

  await expect(app.getText('Password changed')).toBeVisible();
  const login = await server
    .createClient()
    .post('/auth/login', { userId: 'diaz', password: NEW_PASSWORD });
  expect(login.status).toBe(200);
});

test('a wrong current password is shown without signing the officer out', async ({ app }) => {
  await changePassword(app, 'wrong', NEW_PASSWORD);

  await expect(app.getText('That is not your current password.')).toBeVisible();
  await expect(app.getField('New password')).toHaveValue(NEW_PASSWORD);
});

test('a common password is refused with the reason', async ({ app }) => {
  await changePassword(app, TEST_PASSWORD, 'password1');

  await expect(app.getText('That password is too common')).toBeVisible();
});

test('an officer turns an optional second factor on and off', async ({ app, server }) => {
  await confirmWithPassword(app, 'Set up authenticator');
  await completeEnrollment(app, server);
  await expect(app.getText('10 unused')).toBeVisible();

  await confirmWithPassword(app, 'Turn off second factor');

  await expect(app.getButton('Set up authenticator')).toBeVisible();
});
