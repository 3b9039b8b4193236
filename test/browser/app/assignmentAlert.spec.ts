import { expect } from '@playwright/test';
import { buildAssignment, buildCall } from '../../support/linkItems';
import type { TestServer } from '../../support/testServer';
import { createAppDriver } from '../support/appDriver';
import { test } from '../support/appTest';
import { listActions } from './support';

function dispatchOfficer(server: TestServer) {
  return server.link.sendChanges({
    calls: [buildCall('c1')],
    assignments: [buildAssignment('c1', 'U12')],
  });
}

test.beforeEach(async ({ app, server }) => {
  await server.addUser('diaz', { unitId: 'U12' });
  await app.signIn('diaz');
});

test('an assignment takes over another tab, and En route there takes one tap', async ({
  app,
  page,
  server,
}) => {
  await app.openTab('Settings');
  await dispatchOfficer(server);
  await expect(page.getByRole('alert')).toContainText(/New assignment.*Burglary alarm/);

  await app.getButton('En route').tap();

  await expect(page.getByTestId('assignment-alert')).toBeHidden();
  expect(await listActions(server, 'status')).toMatchObject([{ status: 'enroute' }]);
});

test('an assignment can be acknowledged over an open sheet', async ({ app, page, server }) => {
  await app.getButton(/^My unit/).click();
  await dispatchOfficer(server);

  await app.acknowledgeAssignment();

  await expect(page.getByTestId('assignment-alert')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('an assignment that came while offline sounds once on return', async ({
  page,
  server,
  network,
}) => {
  const signals: string[] = [];
  await page.exposeFunction('recordSignal', (signal: string) => signals.push(signal));
  await page.evaluate(`
    HTMLMediaElement.prototype.play = () => recordSignal('sound');
    navigator.vibrate = () => recordSignal('haptic');
    undefined;
  `);
  network.setMode('closed');
  await dispatchOfficer(server);

  network.setMode('open');

  await expect.poll(() => listActions(server, 'delivery')).toHaveLength(1);
  await expect.poll(() => signals).toContain('haptic');
  expect(signals.filter((signal) => signal === 'sound')).toHaveLength(1);
});

test('a supervisor and the link see Not reached, Delivered and Acknowledged', async ({
  app,
  browser,
  server,
  network,
}) => {
  await server.addUser('sergeant');
  const supervisor = createAppDriver(await browser.newPage(), server.url);
  await supervisor.signIn('sergeant');
  const assignment = supervisor.page.getByTestId('assignment-U12');

  network.setMode('closed');
  await dispatchOfficer(server);
  await supervisor.openCall('c1');
  await expect(assignment).toContainText('Not reached');
  network.setMode('open');
  await expect(assignment).toContainText('Delivered');
  await app.acknowledgeAssignment();
  await expect(assignment).toContainText('Acknowledged');

  expect(await listActions(server, 'delivery')).toMatchObject([
    { delivery: 'delivered' },
    { delivery: 'acknowledged' },
  ]);
  await supervisor.page.close();
});

test('an assignment outside the chosen zones is shown and tagged', async ({
  app,
  page,
  server,
}) => {
  await app.getButton('Filters').click();
  await page.getByRole('checkbox', { name: 'Zone B' }).click();
  await app.getButton('Back').click();

  await dispatchOfficer(server);

  await expect(page.getByTestId('my-call')).toContainText('Outside your zones');
});
