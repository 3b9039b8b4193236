import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { TEST_LOGIN_PASSWORD } from '../../../dev/agency/testLogins';
import { createPdf } from '../../support/sampleFiles';
import type { TcpProxy } from '../../support/tcpProxy';
import { getDialogButton, pickFiles } from '../attachments/support';
import type { AppDriver } from './appDriver';

interface TourOptions {
  app: AppDriver;
  network: TcpProxy;
  /** A choice of Text size in Settings. */
  textSize?: string;
  visitScreen: (name: string) => Promise<void>;
}

/** Shows every screen and state of the app in turn, on a server that has the fictional agency. */
export async function tourScreens({ app, network, textSize, visitScreen }: TourOptions) {
  const { page } = app;
  const isWide = page.viewportSize()!.width >= 768;
  const clickButton = (name: string | RegExp) => app.getButton(name).last().click();

  async function showScreen(name: string, expectedText: string | RegExp) {
    await expect(app.getText(expectedText).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    await visitScreen(name);
  }

  async function closeDetail() {
    if (!isWide) await clickButton('Back');
  }

  async function tourSignIn() {
    await app.openApp();
    await showScreen('first-launch', 'Welcome to Watchlamp');
    await app.addServer(process.env.APP_URL);
    await showScreen('server-refused', 'not a Watchlamp server');
    await app.getField('Server address').fill(network.url);
    await clickButton('Check and save');
    await showScreen('sign-in', 'Marlow Bay Police');
    await app.submitCredentials('officer', TEST_LOGIN_PASSWORD);
    await app.waitUntilLive();
    if (!textSize) return;
    await app.openTab('Settings');
    await page.getByRole('radio', { name: textSize }).press('Enter');
    await app.openTab('Calls');
  }

  async function tourCalls() {
    await showScreen('assignment', 'New assignment');
    await app.acknowledgeAssignment();
    await showScreen('calls', 'My calls');
    await clickButton(/^My unit/);
    await showScreen('my-unit', 'Go out of service');
    await clickButton('Close');
    await clickButton('My recent calls');
    await showScreen('recent-calls', 'The last 24 hours');
    await clickButton('Back');
    await clickButton('Filters');
    await showScreen('filters', 'Show only my calls');
    await clickButton('Back');
    await app.openCall('call-domestic');
    await showScreen('call-detail', 'Safety brief');
    await app
      .getText('State returns')
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await showScreen('state-returns', 'State returns');
    await app.sendComment('Four minutes out. I will take the front door.');
    await showScreen('comments', /Sent$/);
    await clickButton('Clear');
    await showScreen('clear', 'Clear my unit only');
    await clickButton('Close');
    await closeDetail();
    await app.openTab('Units');
    await showScreen('units', 'overdue');
  }

  async function tourRecords() {
    await app.openTab('Search');
    await showScreen('search', /^Search$/);
    await clickButton('Scan license or VIN');
    await showScreen('scan', 'No picture is kept');
    await clickButton('Close');
    await app.openTab('Person');
    await app.getField('Last name').fill('Voss');
    await clickButton('Search');
    await showScreen('results', 'Voss, Raymond');
    await page.getByTestId('search-result').filter({ hasText: 'Voss, Raymond' }).click();
    await showScreen('record', 'Involvements');
  }

  async function tourAttachments() {
    const image = {
      name: 'door-sign.png',
      mimeType: 'image/png',
      buffer: await readFile('mobile/assets/icon.png'),
    };
    await clickButton('Attach');
    await pickFiles(app, 'Library', [image]);
    await showScreen('attach', 'door-sign.png');
    await getDialogButton(app, /^Upload/).click();
    await clickButton('Done');
    await clickButton(/^door-sign\.png/);
    await showScreen('photo', 'door-sign.png');
    await clickButton('Close');

    network.setMode('closed');
    await clickButton('Attach');
    await pickFiles(app, 'File', [createPdf()]);
    await getDialogButton(app, /^(Upload|Queue)/).click();
    await showScreen('upload-queued', /waiting for connection/);
    await clickButton('Done');
    await closeDetail();
  }

  async function tourOffline() {
    await showScreen('search-offline', /^Offline/);
    await app.openTab('Calls');
    await showScreen('offline', /^Offline/);
    await app.openTab('Settings');
    await showScreen('settings', 'Queued uploads and comments');
    await clickButton('Change password');
    await showScreen('change-password', 'Current password');
    await clickButton('Close');
    await clickButton('Sign out');
    await showScreen('sign-out', 'Sign out?');
    await clickButton('Sign out');
    await showScreen('sign-in-unsent', '1 unsent item waiting');
    await clickButton('Change server');
    await showScreen('servers', 'Current');
  }

  await tourSignIn();
  await tourCalls();
  await tourRecords();
  await tourAttachments();
  await tourOffline();
}
