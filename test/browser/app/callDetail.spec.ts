import { expect } from '@playwright/test';
import { buildCall } from '../../support/linkItems';
import { test } from '../support/appTest';
import { buildDispatchComments, CALLER_LOCATION, listActions, signInOnCall } from './support';

const LAST_WEEK = new Date(Date.now() - 7 * 86_400_000).toISOString();

test.beforeEach(({ app, server }) => signInOnCall(app, server));

test('a hazard under another spelling of the address badges the row and fills the brief', async ({
  app,
  server,
}) => {
  await server.link.sendChanges({
    calls: [buildCall('c1', { address: '12 N Main St Apt 4' })],
    hazards: [{ id: 'h1', address: '12 North Main Street #4', text: 'Aggressive dog' }],
  });

  await expect(app.getCallCard('c1')).toContainText('Alert');
  await app.openCall('c1');
  await expect(app.getText('Hazard at this address')).toBeVisible();
  await expect(app.getText('Aggressive dog')).toBeVisible();
});

test('an earlier call at a neighbor is marked as the same building', async ({ app, server }) => {
  const earlierCall = buildCall('c0', {
    nature: 'Noise',
    address: '12 North Main Street #7',
    createdAt: LAST_WEEK,
    clearedAt: LAST_WEEK,
  });
  await server.link.sendChanges({
    calls: [buildCall('c1', { address: '12 N Main St Apt 4' }), earlierCall],
  });

  await app.openCall('c1');

  await expect(app.getButton(/^Noise.*Same building/)).toBeVisible();
});

test('a warrant entered mid-call appears in the open brief and on the row', async ({
  app,
  server,
}) => {
  await server.link.sendChanges({
    calls: [buildCall('c1', { incidentId: 'i1' })],
    incidents: [{ id: 'i1', number: '27-00001', occurredAt: LAST_WEEK, type: 'Burglary' }],
    persons: [{ id: 'p1', lastName: 'Voss', firstName: 'Ray' }],
    involvements: [
      {
        id: 'n1',
        fromType: 'person',
        fromId: 'p1',
        toType: 'incident',
        toId: 'i1',
        role: 'Suspect',
      },
    ],
  });
  await app.openCall('c1');
  await expect(app.getText('No hazard or warning is linked')).toBeVisible();

  await server.link.sendChanges({
    warnings: [
      { id: 'w1', recordType: 'person', recordId: 'p1', kind: 'warrant', text: 'Felony warrant' },
    ],
  });

  await expect(app.getButton(/Suspect: warrant.*Voss, Ray.*Felony warrant/i)).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getCallCard('c1')).toContainText('Suspect: warrant');
});

test('a state return appears on the open call verbatim, in monospace', async ({ app, server }) => {
  const body = '  NO WANTS <b>\n*** STOLEN ***';
  await app.openCall('c1');

  await server.link.sendChanges({
    stateReturns: [{ id: 'r1', callId: 'c1', queryType: 'Plate', receivedAt: LAST_WEEK, body }],
  });

  await expect(app.getText('STOLEN')).toHaveCSS('font-family', /monospace/);
  expect(await app.getText('STOLEN').textContent()).toBe(body);
});

test('the address, number and coordinates can be copied', async ({
  app,
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await server.link.sendChanges({ callerLocations: [CALLER_LOCATION] });
  await app.openCall('c1');

  for (const [button, expected] of [
    ['Copy address', '12 N Main St'],
    ['Copy number', '(541) 555-0142'],
    ['Copy coordinates', '44.636800, -124.053500'],
  ]) {
    await app.getButton(button).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(expected);
  }
});

test('Dial number opens the dialer with the caller’s digits', async ({
  app,
  page,
  context,
  server,
}) => {
  await server.link.sendChanges({ callerLocations: [CALLER_LOCATION] });
  await app.openCall('c1');
  const requestedUrls: string[] = [];
  const devtools = await context.newCDPSession(page);
  devtools.on('Page.frameRequestedNavigation', ({ url }) => requestedUrls.push(url));
  await devtools.send('Page.enable');

  await app.getButton('Dial number').click();

  await expect.poll(() => requestedUrls).toEqual(['tel:5415550142']);
});

test('a row marks comments as unread until they are opened', async ({ app, server }) => {
  await server.link.sendChanges({ comments: buildDispatchComments(2) });
  await expect(app.getCallCard('c1')).toContainText('2 unread');

  await app.openCall('c1');
  await app.openTab('Comments');
  await expect(app.getText('Update 2.')).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.getCallCard('c1')).not.toContainText('unread');
});

test('with auto-scroll on, a long list follows each new comment', async ({ app, server }) => {
  await server.link.sendChanges({ comments: buildDispatchComments(300) });
  await app.openCall('c1');
  await app.openTab('Comments');
  await expect(app.getText('Update 300.')).toBeInViewport({ ratio: 1 });

  await server.link.sendChanges({
    comments: buildDispatchComments(303)
      .slice(-3)
      .map((comment) => ({ ...comment, createdAt: new Date().toISOString() })),
  });

  await expect(app.getText('Update 303.')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('New comments ↓')).toBeHidden();
});

test('a comment of 1,000 emoji is sent whole', async ({ app, server }) => {
  await app.openCall('c1');

  await app.sendComment('🚓'.repeat(1000));

  await expect
    .poll(() => listActions(server, 'comment'))
    .toMatchObject([{ text: '🚓'.repeat(1000) }]);
});

test('a comment over the limit keeps its text and cannot be sent', async ({ app }) => {
  await app.openCall('c1');

  await app.getField('Add a comment').fill('x'.repeat(1001));

  await expect(app.getText('A comment can have up to 1,000 characters')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
  await expect(app.getField('Add a comment')).toHaveValue('x'.repeat(1001));
});

test('a comment that dispatch removes leaves the open list', async ({ app, server }) => {
  await server.link.sendChanges({ comments: buildDispatchComments(40) });
  await app.openCall('c1');
  await app.openTab('Comments');
  await expect(app.getText('Update 40.')).toBeVisible();

  await server.link.sendChanges({ removed: [{ list: 'comments', id: 'm39' }] });

  await expect(app.getText('Update 40.')).toBeHidden();
  await expect(app.getText('Update 39.')).toBeInViewport();
});

test('a nature that is too long for the header is shown whole below it', async ({
  app,
  server,
}) => {
  const nature = 'Structure fire with people reported trapped. '.repeat(5).trim();
  await server.link.sendChanges({ calls: [buildCall('c1', { nature })] });

  await app.openCall('c1');

  await expect(app.getText(/^Nature$/).locator('..')).toContainText(nature);
});
