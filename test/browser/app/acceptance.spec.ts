import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { buildAssignment, buildCall } from '../../support/linkItems';
import { test } from '../support/appTest';
import { buildDispatchComments, CALLER_LOCATION, getScrollTop, SOLID_RED } from './support';

test('acceptance check 1: minimum release', async ({ app, page, server }) => {
  await server.link.sendChanges({ system: { release: '6.2', mobileLicensed: true } });
  await app.openApp();

  await app.addServer();

  await expect(app.getText('Server not supported')).toBeVisible();
  await expect(app.getText(/release 6\.2.*6\.3 or later/)).toBeVisible();
  await page.goto(process.env.APP_URL!);
  await expect(app.getText('Welcome to Watchlamp')).toBeVisible();
});

test('acceptance check 2: server change', async ({ app, server, network }) => {
  await app.openApp();
  await app.addServer(server.url, 'County Sheriff');
  await app.getButton('Change server').click();
  await app.addServer(network.url, 'City Police');
  await app.getField('User ID').fill('diaz');
  await app.getField('Password').fill('half-typ');

  await app.getButton('Change server').click();
  await app.getButton(/^County Sheriff/).click();

  await expect(app.getField('User ID')).toHaveValue('');
  await expect(app.getField('Password')).toHaveValue('');
  await expect(app.getText('County Sheriff')).toBeVisible();
  await expect(app.getText('City Police')).toBeHidden();
});

test('acceptance check 3: my call highlight', async ({ app, page, server }) => {
  await server.addUser('diaz', { unitId: 'U12' });
  await app.signIn('diaz');
  await expect(app.getText('No active calls in your selected zones.')).toBeVisible();

  await server.link.sendChanges({
    calls: [buildCall('c1')],
    assignments: [buildAssignment('c1', 'U12')],
  });

  await expect(page.getByTestId('my-call')).toContainText('Burglary alarm', { timeout: 3000 });
  await expect(page.getByRole('heading', { name: 'My calls' })).toBeVisible();
});

test('acceptance check 4: timer badge', async ({ app, server }) => {
  await server.addUser('sergeant');
  await app.signIn('sergeant');
  const assignment = buildAssignment('c1', 'U7', { status: 'onscene', timerMinutes: 10 });
  await server.link.sendChanges({ calls: [buildCall('c1')], assignments: [assignment] });
  await expect(app.getCallCard('c1')).toContainText('U7 · On scene');
  await expect(app.getCallCard('c1')).not.toContainText('Timer expired');

  server.clock.advanceMinutes(11);

  await expect(app.getCallCard('c1').getByText('Timer expired').locator('..')).toHaveCSS(
    'background-color',
    SOLID_RED,
  );
  await app.openTab('Units');
  await expect(app.getUnitCard('U7').getByText('Timer expired').locator('..')).toHaveCSS(
    'background-color',
    SOLID_RED,
  );
});

test('acceptance check 5: zone filter', async ({ app, page, server }) => {
  await server.addUser('sergeant');
  await server.link.sendChanges({
    calls: [buildCall('inA', { zoneId: 'A' }), buildCall('inB', { zoneId: 'B' })],
    units: [
      { id: 'U1', zoneId: 'A' },
      { id: 'U2', zoneId: 'B' },
    ],
  });
  await app.signIn('sergeant');

  await app.getButton('Filters').click();
  await page.getByRole('checkbox', { name: 'Zone B' }).click();
  await app.getButton('Back').click();

  await expect(app.getCallCard('inB')).toBeVisible();
  await expect(app.getCallCard('inA')).toBeHidden();
  await app.openTab('Units');
  await expect(app.getUnitCard('U2')).toBeVisible();
  await expect(app.getUnitCard('U1')).toBeHidden();
});

test('acceptance check 6: offline comment', async ({ app, page, context, server }) => {
  await server.addUser('diaz');
  const otherOfficer = await server.addSignedInUser('chen');
  await server.link.sendChanges({ calls: [buildCall('c1')] });
  await app.signIn('diaz');
  await app.openCall('c1');
  await expect(app.getText('Safety brief')).toBeVisible();

  await context.setOffline(true);
  await expect(app.getText(/^Offline – last updated \d\d:\d\d$/)).toBeVisible();
  await app.sendComment('Rear door is open');
  await expect(page.getByTestId('comment')).toContainText('Pending');

  await context.setOffline(false);
  await expect(page.getByTestId('comment')).toContainText(/Rear door is open.*Sent/);
  expect((await otherOfficer.get('/calls/c1')).body.comments).toMatchObject([
    { text: 'Rear door is open' },
  ]);
});

test('acceptance check 7: auto-scroll off', async ({ app, page, server }) => {
  await server.addUser('diaz');
  const otherOfficer = await server.addSignedInUser('chen');
  await server.link.sendChanges({ calls: [buildCall('c1')], comments: buildDispatchComments(40) });
  await app.signIn('diaz');
  await app.openCall('c1');
  await app.openTab('Comments');
  await expect(app.getText('Update 40.')).toBeInViewport();
  await page.getByRole('switch', { name: 'Auto-scroll' }).uncheck();
  const scrollTop = await getScrollTop(page.getByTestId('comment-list'));

  await otherOfficer.post('/calls/c1/comments', { id: randomUUID(), text: 'Suspect in custody' });

  await expect(app.getButton('New comments ↓')).toBeVisible();
  expect(await getScrollTop(page.getByTestId('comment-list'))).toBe(scrollTop);
  await app.getButton('New comments ↓').click();
  await expect(app.getText('Suspect in custody')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('New comments ↓')).toBeHidden();
});

test('acceptance check 8: permission hiding', async ({ app, page, server }) => {
  await server.addUser('recruit', { permissions: ['addComment'] });
  await server.link.sendChanges({ calls: [buildCall('c1')], callerLocations: [CALLER_LOCATION] });
  await app.signIn('recruit');

  const reply = page.waitForResponse(
    (response) => response.url().endsWith('/calls/c1') && response.request().method() === 'GET',
  );
  await app.openCall('c1');

  await expect(page.getByRole('heading', { name: 'Time line' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Caller' })).toBeHidden();
  expect(await (await reply).json()).not.toHaveProperty('callerLocation');
});

test('acceptance check 11: zone unchanged on clear', async ({ app, page, server }) => {
  await server.addUser('diaz', { unitId: 'U12' });
  await server.link.sendChanges({
    units: [{ id: 'U12', zoneId: 'B' }],
    calls: [buildCall('c1', { zoneId: 'A' })],
    assignments: [buildAssignment('c1', 'U12', { status: 'onscene' })],
  });
  await app.signIn('diaz');
  await app.acknowledgeAssignment();
  await app.openCall('c1');

  await app.getButton('Clear').click();
  await page.getByRole('radio', { name: 'Report taken' }).click();
  await app.getButton('Clear call').click();

  await expect(app.getText('No active calls in your selected zones.')).toBeVisible();
  await app.openTab('Units');
  await expect(app.getUnitCard('U12')).toContainText(/Zone B.*Available/);
});
