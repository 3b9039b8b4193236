import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../support/testServer';

/** The steps that an officer takes in the app, for the server at `serverUrl`. */
export function createAppDriver(page: Page, serverUrl: string) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  /** Screens behind the current one stay mounted, so text is matched only where it is visible. */
  const getText = (text: string | RegExp) =>
    page.getByText(text).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });

  async function openApp() {
    await page.goto(process.env.APP_URL!);
  }

  async function addServer(address = serverUrl, name = '') {
    await getButton('Add server').click();
    await getField('Server address').fill(address);
    await getField('Name').fill(name);
    await getButton('Check and save').click();
  }

  async function submitCredentials(userId: string, password = TEST_PASSWORD) {
    await getField('User ID').fill(userId);
    await getField('Password').fill(password);
    await getButton(/^(Sign in|Retry)$/).click();
  }

  async function waitUntilLive() {
    await expect(getText(/^Live$/).first()).toBeVisible();
  }

  async function openTab(name: string) {
    await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  }

  return {
    page,
    getButton,
    getField,
    getText,
    openApp,
    addServer,
    submitCredentials,
    waitUntilLive,
    openTab,
    getCallCard: (callId: string) => page.getByTestId(`call-card-${callId}`),
    getUnitCard: (unitId: string) => page.getByTestId(`unit-card-${unitId}`),
    /** From a fresh install to a live Calls screen. */
    async signIn(userId: string, password?: string) {
      await openApp();
      await addServer();
      await submitCredentials(userId, password);
      await waitUntilLive();
    },
    async signOut() {
      await openTab('Settings');
      await getButton('Sign out').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    },
    async openCall(callId: string) {
      await page.getByTestId(`call-card-${callId}`).getByRole('button').first().click();
    },
    async acknowledgeAssignment() {
      await getButton('Acknowledge').click();
    },
    async sendComment(text: string) {
      await getField('Add a comment').fill(text);
      await getButton('Send').click();
      await expect(getField('Add a comment')).toHaveValue('');
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
