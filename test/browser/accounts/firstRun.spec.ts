import { expect } from '@playwright/test';
import { execa } from 'execa';
import { generateTotpCode } from '../../support/authenticator';
import { buildCall } from '../../support/linkItems';
import { BASE_LINK_CHANGES, TEST_PASSWORD, type TestServer } from '../../support/testServer';
import {
  clickButton,
  fillFields,
  readSecret,
  submitCredentials,
  test,
} from '../backoffice/support';
import { createAppDriver } from '../support/appDriver';
import {
  completeEnrollment,
  fillNewPassword,
  NEW_PASSWORD,
  openSignIn,
  submitTotpCode,
} from './steps';

const TEMPORARY_PASSWORD = 'first day on watch';
const USE_NOTICE = 'Use of this system is monitored.';

function runAdminCommand(server: TestServer, commandArguments: string[]) {
  return execa('npm', ['run', 'admin', '--', ...commandArguments], {
    input: TEST_PASSWORD,
    env: { DATABASE_URL: server.context.config.DATABASE_URL },
  });
}

test.use({ serverOptions: { isEmpty: true } });

test('from an empty database to an officer signed in with a second factor', async ({
  page,
  server,
  browser,
}) => {
  test.slow();

  await test.step('set up the agency and its first administrator', async () => {
    await runAdminCommand(server, [
      'init',
      '--name',
      'Alder Falls Police',
      '--time-zone',
      'America/Chicago',
    ]);
    await runAdminCommand(server, [
      'user',
      'add',
      'chief',
      '--name',
      'Dana Whitfield',
      '--administrator',
    ]);
  });

  await test.step('require a second factor and enroll', async () => {
    await page.goto(`${server.url}/admin`);
    await submitCredentials(page, 'chief');
    await clickButton(page, 'Require it for everyone');
    await fillFields(page, {
      '6-digit code': generateTotpCode(server, await readSecret(page, 'Setup key')),
    });
    await clickButton(page, 'Confirm');
    await clickButton(page, 'I have saved them');
  });

  await test.step('add an officer', async () => {
    await page.getByRole('link', { name: 'Add user' }).click();
    await fillFields(page, {
      'User ID': 'diaz',
      Name: 'Ana Diaz',
      Unit: 'U12',
      'Temporary password': TEMPORARY_PASSWORD,
    });
    await clickButton(page, 'Add user');
    await expect(page.getByText('Ana Diaz added')).toBeVisible();
  });

  await test.step('write the use notice', async () => {
    await page.getByRole('link', { name: 'Agency' }).click();
    await fillFields(page, { 'Use notice': USE_NOTICE });
    await clickButton(page, 'Save changes');
    await expect(page.getByText('Changes saved')).toBeVisible();
  });

  await test.step('connect the agency’s system', async () => {
    await page.getByRole('link', { name: 'Link' }).click();
    await clickButton(page, 'New key');
    await fillFields(page, { Name: 'Dispatch' });
    await clickButton(page, 'Create key');
    const link = server.createClient(await readSecret(page, 'Link key'));
    await link.post('/link/changes', { ...BASE_LINK_CHANGES, calls: [buildCall('c1')] });
  });

  const phone = await browser.newPage({ viewport: { width: 390, height: 844 }, hasTouch: true });
  const app = createAppDriver(phone, server.url);

  await test.step('the officer chooses a password and enrolls', async () => {
    await openSignIn(app);
    await app.submitCredentials('diaz', TEMPORARY_PASSWORD);
    await fillNewPassword(app);
    await app.getButton('Set password').click();
    const { secret } = await completeEnrollment(app, server);
    await expect(app.getText(USE_NOTICE)).toBeVisible();
    await app.getButton('I acknowledge').click();
    await app.signOut();

    server.clock.advanceMinutes(1);
    await app.submitCredentials('diaz', NEW_PASSWORD);
    await submitTotpCode(app, generateTotpCode(server, secret));
    await app.getButton('I acknowledge').click();
  });

  await expect(app.getCallCard('c1')).toBeVisible();
  await phone.close();
});
