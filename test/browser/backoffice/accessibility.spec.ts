import { expect, type Page } from '@playwright/test';
import { enrollSecondFactor, generateTotpCode } from '../../support/authenticator';
import { buildCall } from '../../support/linkItems';
import type { TestServer } from '../../support/testServer';
import {
  clickButton,
  DESKTOP_VIEWPORT,
  fillFields,
  listSeriousViolations,
  openBackOffice,
  readSecret,
  submitCredentials,
  test,
} from './support';

const NARROW_VIEWPORT = { width: 360, height: 780 };

async function addSampleData(server: TestServer) {
  await server.addUser('adiaz', { displayName: 'Ana Díaz', unitId: 'U12' });
  await server.addUser('mchen', { displayName: 'Marcus Chen', unitId: 'U14' });
  await server.addUser('bokafor', {
    displayName: 'Bartholomew Okafor-Vanderhoeven III',
    passwordHash: null,
  });
  const { session } = await enrollSecondFactor(server, 'adiaz');
  await session.get('/search?type=person&lastName=Smith&firstName=John');
  await server.signIn('mchen');
  for (let index = 0; index < 5; index++) {
    await server.createClient().post('/auth/login', { userId: 'mchen', password: 'wrong' });
  }
  await server
    .createClient(server.linkKey)
    .post('/link/changes', { calls: [buildCall('c1', { priority: 9 })] });
}

/** Waits for `expectedText`, then checks the screen and saves a screenshot under test-results. */
async function checkScreen(page: Page, name: string, expectedText: string) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
  const overflowWidth = await page.evaluate(
    () => document.documentElement.scrollWidth - window.innerWidth,
  );
  expect.soft(overflowWidth, `${name} overflows horizontally`).toBeLessThanOrEqual(0);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const viewport of [DESKTOP_VIEWPORT, NARROW_VIEWPORT]) {
    test.describe(`${colorScheme} ${viewport.width}`, () => {
      test.use({ colorScheme, viewport, contextOptions: { reducedMotion: 'reduce' } });

      test('pages pass axe', async ({ page, server }) => {
        await addSampleData(server);
        await openBackOffice(page, server);
        const openPath = (path: string) => page.goto(`${server.url}/admin/#${path}`);

        await checkScreen(page, 'users', 'Marcus Chen');
        await openPath('/users?add');
        await clickButton(page, 'Add user');
        await checkScreen(page, 'add-user', 'Must not be empty');
        await openPath('/users?user=mchen');
        await page.getByRole('tab', { name: 'Sign-in' }).click();
        await checkScreen(page, 'user-sign-in', 'Account is enabled');
        await page.getByRole('tab', { name: 'Devices' }).click();
        await clickButton(page, 'End session');
        await checkScreen(page, 'user-devices', 'End it now');
        await clickButton(page, 'Cancel');
        await openPath('/link');
        await checkScreen(page, 'link', 'calls[0].priority');
        await openPath('/audit');
        await checkScreen(page, 'audit', 'Marcus Chen');
        await openPath('/account');
        await checkScreen(page, 'account', 'No second factor');
        await openPath('/agency');
        await fillFields(page, { Dispatched: '5' });
        await checkScreen(page, 'agency', 'Save changes');
      });

      test('sign-in passes axe', async ({ page, server }) => {
        await server.addUser('chief', { isAdministrator: true });
        await server.database
          .updateTable('agency')
          .set({ useNotice: 'Authorized use only. Use is monitored and recorded.' })
          .execute();
        await page.goto(`${server.url}/admin`);

        await submitCredentials(page, 'chief', 'wrong');
        await checkScreen(page, 'credentials', 'Invalid credentials');
        await submitCredentials(page, 'chief');
        await checkScreen(page, 'policy', 'Require it for everyone');
        await clickButton(page, 'Require it for everyone');
        await checkScreen(page, 'enrollment', 'Copy key');
        await fillFields(page, {
          '6-digit code': generateTotpCode(server, await readSecret(page, 'Setup key')),
        });
        await clickButton(page, 'Confirm');
        await checkScreen(page, 'recovery-codes', 'I have saved them');
        await clickButton(page, 'I have saved them');
        await checkScreen(page, 'use-notice', 'I acknowledge');
      });
    });
  }
}
