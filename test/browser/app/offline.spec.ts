import { expect } from '@playwright/test';
import { test } from '../support/appTest';
import { buildDispatchComments, listActions, signInOnCall } from './support';

const OFFLINE_BANNER = /^Offline – last updated \d\d:\d\d$/;

test('a line that goes silent shows Offline, and recovers by itself', async ({
  app,
  server,
  network,
}) => {
  await signInOnCall(app, server);

  network.setMode('silent');
  await expect(app.getText(OFFLINE_BANNER)).toBeVisible();

  network.setMode('open');
  await app.waitUntilLive();
});

test('calls and opened comments stay readable after a restart offline', async ({
  app,
  page,
  server,
  network,
}) => {
  await signInOnCall(app, server);
  await server.link.sendChanges({ comments: buildDispatchComments(1) });
  await app.openCall('c1');
  await expect(app.getText('Update 1.')).toBeVisible();
  network.setMode('closed');
  // An empty list of details encrypts to 30 bytes.
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.match('/details'))?.blob())?.size))
    .toBeGreaterThan(100);

  await page.reload();

  await expect(app.getText(OFFLINE_BANNER)).toBeVisible();
  await expect(app.getText('12 N Main St')).toBeVisible();
  await expect(app.getText('Update 1.')).toBeVisible();
});

test('a call first opened offline says that its safety brief is missing', async ({
  app,
  server,
  network,
}) => {
  await signInOnCall(app, server);
  network.setMode('closed');

  await app.openCall('c1');

  await expect(app.getText('The safety brief and comments are not loaded')).toBeVisible();
});

for (const [button, message] of [
  ['En route', 'Connect to go en route'],
  ['Arrive', 'Connect to mark arrival'],
  ['Clear', 'Connect to clear call'],
]) {
  test(`${button} is blocked offline and is not sent later`, async ({ app, server, network }) => {
    await signInOnCall(app, server);
    network.setMode('closed');
    await expect(app.getText(OFFLINE_BANNER)).toBeVisible();

    await app.getButton(button).click();
    await expect(app.getText(message)).toBeVisible();
    network.setMode('open');
    await app.waitUntilLive();

    expect([
      ...(await listActions(server, 'status')),
      ...(await listActions(server, 'clear')),
    ]).toEqual([]);
  });
}

test.describe(() => {
  test.use({ isLinkAlive: false });

  test('a link that is silent for a minute shows its banner until it is heard again', async ({
    app,
    server,
  }) => {
    await signInOnCall(app, server);

    server.clock.advanceMinutes(1);
    await expect(app.getText('Dispatch link down – use radio')).toBeVisible();

    await server.link.sendChanges({});
    await app.waitUntilLive();
  });
});
