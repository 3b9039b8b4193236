import { expect } from '@playwright/test';
import { buildAssignment, buildCall } from '../../support/linkItems';
import { test } from '../support/appTest';
import { buildDispatchComments, getScrollTop } from './support';

const URGENT_CALL = buildCall('urgent', { nature: 'Shots fired', priority: 1 });

test.beforeEach(async ({ app, server }) => {
  await server.addUser('diaz', { unitId: 'U12' });
  await server.link.sendChanges({ calls: [buildCall('c1')] });
  await app.signIn('diaz');
});

test('a row stays under a finger that is down, and moves once it lifts', async ({
  app,
  page,
  server,
}) => {
  const card = app.getCallCard('c1');
  const position = await card.boundingBox();
  // A paused clock keeps the hold from timing out on a slow machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 2000);

  await card.dispatchEvent('touchstart', {
    touches: [{ identifier: 1 }],
    changedTouches: [{ identifier: 1 }],
  });
  await server.link.sendChanges({ calls: [URGENT_CALL] });
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await app.getText('2 active calls').count()).toBe(1);
  }).toPass();

  expect(await card.boundingBox()).toEqual(position);
  await card.dispatchEvent('touchcancel', { changedTouches: [{ identifier: 1 }] });
  await page.clock.resume();
  await expect(app.getCallCard('urgent')).toBeVisible();
});

test('a row that has just appeared does not take a tap aimed at the previous one', async ({
  app,
  page,
  server,
}) => {
  const { x, y } = (await app.getCallCard('c1').boundingBox())!;
  const firstHit = await page.evaluateHandle(
    (point) => ({
      result: new Promise<boolean>((resolve) => {
        new MutationObserver(() => {
          const target = document.elementFromPoint(point.x, point.y)!;
          if (target.parentElement!.textContent!.includes('Shots fired'))
            resolve(target.closest('[role=button]') !== null);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    }),
    { x: x + 30, y: y + 20 },
  );

  await server.link.sendChanges({ calls: [URGENT_CALL] });

  expect(await firstHit.evaluate(({ result }) => result)).toBe(false);
  await app.openCall('urgent');
  await expect(page.getByRole('heading', { name: 'Shots fired' })).toBeVisible();
});

test('a call added above the visible rows does not move them', async ({ app, page, server }) => {
  const calls = Array.from({ length: 30 }, (_, index) =>
    buildCall(`n${10 + index}`, { priority: 4 }),
  );
  await server.link.sendChanges({ calls });
  await expect(app.getText('31 active calls')).toBeVisible();
  const list = page.getByTestId('live-list');
  await list.evaluate((element) => (element.scrollTop = 1200));
  await getScrollTop(list);
  await expect(app.getCallCard('n21')).toBeInViewport();
  const position = (await app.getCallCard('n21').boundingBox())!;

  await server.link.sendChanges({ calls: [URGENT_CALL] });

  await expect(app.getText('32 active calls')).toBeVisible();
  await getScrollTop(list);
  expect(Math.abs((await app.getCallCard('n21').boundingBox())!.y - position.y)).toBeLessThan(2);
});

test('typing continues through an assignment, comments and a reconnect', async ({
  app,
  page,
  server,
  network,
}) => {
  await app.openCall('c1');
  const input = app.getField('Add a comment');
  await input.click();
  const position = await input.boundingBox();

  await page.keyboard.type('Rear ');
  await server.link.sendChanges({
    assignments: [buildAssignment('c1', 'U12')],
    comments: buildDispatchComments(3),
  });
  await expect(page.getByTestId('assignment-alert')).toBeVisible();
  await page.keyboard.type('door ');
  network.setMode('closed');
  await expect(app.getText(/^Offline/).first()).toBeVisible();
  network.setMode('open');
  await app.waitUntilLive();
  await page.keyboard.type('open');

  await expect(input).toHaveValue('Rear door open');
  expect(await input.boundingBox()).toEqual(position);
});
