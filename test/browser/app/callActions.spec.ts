import { expect } from '@playwright/test';
import { buildAssignment, buildCall } from '../../support/linkItems';
import { test } from '../support/appTest';
import { listActions, signInOnCall } from './support';

test('from Calls, en route and arrive take one tap each', async ({ app, server }) => {
  await signInOnCall(app, server);

  await app.getButton('En route').tap();
  await expect(app.getCallCard('c1')).toContainText('U12 · En route');
  await app.getButton('Arrive').tap();
  await expect(app.getCallCard('c1')).toContainText('U12 · On scene');

  expect(await listActions(server, 'status')).toMatchObject([
    { status: 'enroute' },
    { status: 'onscene' },
  ]);
});

test('from Calls, clearing takes three taps', async ({ app, page, server }) => {
  await signInOnCall(app, server);

  await app.getButton('Clear').tap();
  await page.getByRole('radio', { name: 'Gone on arrival' }).tap();
  await app.getButton('Clear call').tap();

  await expect(app.getCallCard('c1')).toBeHidden();
  expect(await listActions(server, 'clear')).toMatchObject([{ disposition: 'GOA' }]);
});

test('"Clear my unit only" leaves the call open for the other unit', async ({ app, server }) => {
  await signInOnCall(app, server, ['U7']);

  await app.getButton('Clear').click();
  await expect(app.getText('Also on this call: U7')).toBeVisible();
  await app.getButton('Clear my unit only').click();

  await expect(app.getCallCard('c1')).not.toContainText('U12');
  await expect(app.getCallCard('c1')).toContainText('U7 · Dispatched');
});

test('a unit that joins after the sheet opened makes the first close fail', async ({
  app,
  page,
  server,
}) => {
  await signInOnCall(app, server);
  await app.getButton('Clear').click();
  await page.getByRole('radio', { name: 'Report taken' }).click();
  await server.link.sendChanges({ assignments: [buildAssignment('c1', 'U7')] });

  await app.getButton('Clear call').click();
  await expect(app.getText('Also on this call: U7')).toBeVisible();
  expect(await listActions(server, 'clear')).toEqual([]);

  await app.getButton('Clear call for all units').click();
  await expect(app.getCallCard('c1')).toBeHidden();
});

test('another unit’s call has no status buttons', async ({ app, server }) => {
  await server.addUser('diaz', { unitId: 'U12' });
  await server.link.sendChanges({
    calls: [buildCall('c1')],
    assignments: [buildAssignment('c1', 'U7')],
  });
  await app.signIn('diaz');

  await app.openCall('c1');

  await expect(app.getText('Time line')).toBeVisible();
  await expect(app.getButton(/^(En route|Arrive|Clear)$/)).toHaveCount(0);
});

test('"I\'m OK" restarts an expired timer and shows on the time line', async ({ app, server }) => {
  await signInOnCall(app, server);
  await app.getButton('Arrive').click();
  await expect(app.getCallCard('c1')).toContainText('On scene');
  server.clock.advanceMinutes(11);
  await expect(app.getCallCard('c1')).toContainText('Timer expired');

  await app.getButton("I'm OK").click();

  await expect(app.getCallCard('c1')).not.toContainText('Timer expired');
  await app.openCall('c1');
  await expect(app.getText('Checked in OK')).toBeVisible();
  expect(await listActions(server, 'checkIn')).toHaveLength(1);
});

test('an officer goes out of service and back to available', async ({ app, server }) => {
  await server.addUser('diaz', { unitId: 'U12' });
  await server.link.sendChanges({ units: [{ id: 'U12', zoneId: 'A' }] });
  await app.signIn('diaz');

  await app.getButton('My unit U12, Available').click();
  await app.getButton('Go out of service').click();
  await app.getButton('Go available').click();

  await expect
    .poll(() => listActions(server, 'unitStatus'))
    .toMatchObject([{ status: 'outofservice' }, { status: 'available' }]);
});

test('a cleared call keeps its times and comments under My recent calls', async ({
  app,
  page,
  server,
}) => {
  await signInOnCall(app, server);
  await app.openCall('c1');
  await app.sendComment('Owner will sign a statement');
  await app.getButton('Clear').click();
  await page.getByRole('radio', { name: 'Report taken' }).click();
  await app.getButton('Clear call').click();

  await app.getButton('My recent calls').click();
  await app.getButton(/Burglary alarm.*\d\d:\d\d to \d\d:\d\d.*Report taken/).click();

  await expect(app.getText('Owner will sign a statement')).toBeVisible();
});

test('Assigned units lists the user’s unit first', async ({ app, page, server }) => {
  await signInOnCall(app, server, ['E1']);
  await server.link.sendChanges({
    assignments: [buildAssignment('c1', 'E1', { at: new Date(Date.now() - 60_000).toISOString() })],
  });

  await app.openCall('c1');

  await expect(page.getByTestId(/^assignment-/)).toHaveText([/U12 \(you\)/, /E1/]);
});
