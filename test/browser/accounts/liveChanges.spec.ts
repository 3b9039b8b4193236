import { expect, type Page } from '@playwright/test';
import { buildCall } from '../../support/linkItems';
import { clickButton, DESKTOP_VIEWPORT, openBackOffice } from '../backoffice/support';
import { test as appTest } from '../support/appTest';

const STATE_RETURN = 'LIC/7ABC123 REG VALID';

/** `backOffice` is a second window that shows the user "diaz". */
const test = appTest.extend<{ backOffice: Page }>({
  async backOffice({ browser, server }, provide) {
    await server.addUser('diaz');
    const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT, hasTouch: false });
    await openBackOffice(page, server, '/users?user=diaz');
    await provide(page);
    await page.close();
  },
});

test('a permission taken away vanishes from an open call screen', async ({
  app,
  server,
  backOffice,
}) => {
  await server.link.sendChanges({
    calls: [buildCall('c1')],
    stateReturns: [
      {
        id: 's1',
        callId: 'c1',
        queryType: 'Registration',
        receivedAt: new Date().toISOString(),
        body: STATE_RETURN,
      },
    ],
  });
  await app.signIn('diaz');
  await app.openCall('c1');
  await expect(app.getText(STATE_RETURN)).toBeVisible();

  await backOffice.getByLabel('View state returns').uncheck();
  await clickButton(backOffice, 'Save changes');

  await expect(app.page.getByText(STATE_RETURN)).toHaveCount(0);
  await expect(app.getText('12 N Main St').first()).toBeVisible();
});

test('ending a session closes its socket and returns the phone to Sign in', async ({
  app,
  backOffice,
}) => {
  const [socket] = await Promise.all([app.page.waitForEvent('websocket'), app.signIn('diaz')]);
  await backOffice.getByRole('tab', { name: 'Devices' }).click();

  await clickButton(backOffice, 'End session');
  await clickButton(backOffice, 'End it now');

  await expect.poll(() => socket.isClosed()).toBe(true);
  await expect(app.getButton('Sign in')).toBeVisible();
});
