import { test as baseTest, expect, type Page } from '@playwright/test';
import { BACK_OFFICE_BUILD_DIRECTORY } from '../../../dev/webBuilds';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../../support/testServer';

export const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

type ServerOptions = Parameters<typeof startTestServer>[0];

/** Playwright's `test` in a desktop window, with a `server` fixture that serves the back office. */
export const test = baseTest.extend<{ serverOptions: ServerOptions; server: TestServer }>({
  viewport: DESKTOP_VIEWPORT,
  hasTouch: false,
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, provide) {
    const server = await startTestServer({
      backOfficeDirectory: BACK_OFFICE_BUILD_DIRECTORY,
      ...serverOptions,
    });
    await provide(server);
    await server.close();
  },
});

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(page: Page, valueByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).fill(value);
  }
}

export async function submitCredentials(page: Page, userId: string, password = TEST_PASSWORD) {
  await fillFields(page, { 'User ID': userId, Password: password });
  await clickButton(page, 'Sign in');
}

export function readSecret(page: Page, name: string) {
  return page.getByRole('group', { name }).innerText();
}

/** Adds the administrator "chief" to an agency that does not require a second factor. */
export async function addChief(server: TestServer) {
  await server.addUser('chief', {
    displayName: 'Dana Whitfield',
    email: 'chief@example.org',
    isAdministrator: true,
  });
  await server.database.updateTable('agency').set({ secondFactorRequired: false }).execute();
}

/** Signs in as "chief" and opens the page at `path`. */
export async function openBackOffice(page: Page, server: TestServer, path = '/users') {
  await addChief(server);
  await page.goto(`${server.url}/admin/#${path}`);
  await submitCredentials(page, 'chief');
  await expect(page.getByRole('heading', { name: 'Sign in to the back office' })).toBeHidden();
}

export { listSeriousViolations } from '../support/screenChecks';
