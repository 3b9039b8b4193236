import { expect } from '@playwright/test';
import { generateTotpCode } from '../../support/authenticator';
import { startSmtpInbox } from '../../support/smtpInbox';
import { TEST_PASSWORD } from '../../support/testServer';
import {
  addChief,
  clickButton,
  fillFields,
  openBackOffice,
  readSecret,
  submitCredentials,
  test,
} from './support';

const NEW_PASSWORD = 'harbor lantern at dusk';
const NEW_PASSWORD_FIELDS = { 'New password': NEW_PASSWORD, 'Repeat new password': NEW_PASSWORD };

const mailTest = test.extend<{ inbox: Awaited<ReturnType<typeof startSmtpInbox>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from the pattern.
  async inbox({}, provide) {
    const inbox = await startSmtpInbox();
    await provide(inbox);
    await inbox.close();
  },
  serverOptions: ({ inbox }, provide) => provide({ mailer: inbox.mailer }),
});

test('an idle page warns, then signs out and says why', async ({ page, server }) => {
  await page.clock.install();
  await openBackOffice(page, server);

  await page.clock.fastForward('28:05');
  await expect(page.getByText('Your session ends soon')).toBeVisible();
  await page.clock.fastForward('02:00');

  await expect(
    page.getByText('Your session ended after 30 minutes without activity'),
  ).toBeVisible();
});

test('"Stay signed in" extends the session on the server too', async ({ page, server }) => {
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/auth/activity'), openBackOffice(page, server)]);
  server.clock.advanceMinutes(28);
  await page.clock.fastForward('28:05');

  await Promise.all([
    page.waitForResponse('**/auth/activity'),
    clickButton(page, 'Stay signed in'),
  ]);
  server.clock.advanceMinutes(20);
  await page.clock.fastForward('20:00');

  await page.getByRole('link', { name: 'Link' }).click();
  await expect(page.getByText('Last heard')).toBeVisible();
});

test('a session ended on the server returns to sign-in', async ({ page, server }) => {
  await openBackOffice(page, server, '/link');

  await server.database
    .updateTable('sessions')
    .set({ endedAt: new Date().toISOString() })
    .execute();

  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('signing out ends the session on the server', async ({ page, server }) => {
  await openBackOffice(page, server);

  await clickButton(page, 'Sign out');

  await expect.poll(() => server.listAuditEntries('session.logout')).toHaveLength(1);
});

test('under a sub-path, every request stays under that path on the same server', async ({
  page,
  server,
}) => {
  const rootUrl = `${server.url}/watchlamp`;
  const foreignUrls: string[] = [];
  await page.route('**', async (route) => {
    const url = route.request().url();
    if (url.startsWith(rootUrl)) return route.continue({ url: url.replace(rootUrl, server.url) });
    foreignUrls.push(url);
    return route.abort();
  });
  await addChief(server);

  await page.goto(`${rootUrl}/admin/`);
  await submitCredentials(page, 'chief');

  await expect(page.getByRole('cell', { name: 'Dana Whitfield' })).toBeVisible();
  expect(foreignUrls).toEqual([]);
});

test('an administrator changes their own password', async ({ page, server }) => {
  await openBackOffice(page, server, '/account');

  await fillFields(page, { 'Current password': TEST_PASSWORD, ...NEW_PASSWORD_FIELDS });
  await clickButton(page, 'Change password');
  await expect(page.getByText('Password changed')).toBeVisible();
  await clickButton(page, 'Sign out');
  await submitCredentials(page, 'chief', NEW_PASSWORD);

  await expect(page.getByRole('heading', { name: 'My account' })).toBeVisible();
});

test('an administrator enrolls, then signs in with a recovery code', async ({ page, server }) => {
  await openBackOffice(page, server, '/account');
  await clickButton(page, 'Set up authenticator');
  await page.getByRole('dialog').getByLabel('Current password').fill(TEST_PASSWORD);
  await clickButton(page, 'Continue');
  await fillFields(page, {
    '6-digit code': generateTotpCode(server, await readSecret(page, 'Setup key')),
  });
  await clickButton(page, 'Confirm');
  const [recoveryCode] = (await readSecret(page, 'Recovery codes')).split('\n');
  await clickButton(page, 'I have saved them');

  await clickButton(page, 'Sign out');
  await submitCredentials(page, 'chief');
  await fillFields(page, { Code: recoveryCode });
  await clickButton(page, 'Verify');

  await expect(page.getByText('9 unused')).toBeVisible();
});

mailTest('a forgotten password is reset with a mailed code', async ({ page, server, inbox }) => {
  await addChief(server);
  await page.goto(`${server.url}/admin`);
  await clickButton(page, 'Forgot password');
  await fillFields(page, { 'User ID': 'chief' });
  await clickButton(page, 'Email me a code');
  await expect.poll(() => inbox.messages).toHaveLength(1);

  await fillFields(page, {
    'Code from the email': inbox.messages[0].code,
    'User ID': 'chief',
    ...NEW_PASSWORD_FIELDS,
  });
  await clickButton(page, 'Set password');
  await expect(page.getByText('Your password is set')).toBeVisible();
  await submitCredentials(page, 'chief', NEW_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Users' })).toBeVisible();
});

mailTest('adding a user sends an invitation', async ({ page, server, inbox }) => {
  await openBackOffice(page, server, '/users?add');

  await fillFields(page, { 'User ID': 'diaz', Name: 'Ana Diaz', Email: 'diaz@example.org' });
  await clickButton(page, 'Add and invite');

  await expect(page.getByText('Invitation sent to diaz@example.org')).toBeVisible();
  expect(inbox.messages).toMatchObject([{ to: 'diaz@example.org' }]);
});
