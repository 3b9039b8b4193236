import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createHashQueue } from '@watchlamp/server/accounts/hashQueue';
import { expect, test } from 'vitest';

test('at most `concurrency` tasks run at once, across all addresses', async () => {
  const queue = createHashQueue(2);
  let runningCount = 0;
  let maxRunningCount = 0;
  async function runTask() {
    maxRunningCount = Math.max(maxRunningCount, ++runningCount);
    await yieldToEventLoop();
    runningCount--;
  }

  await Promise.all(
    Array.from({ length: 50 }, (_, index) => queue(`address ${index % 5}`, runTask)),
  );

  expect(maxRunningCount).toBe(2);
});

test('a task from another address does not wait for a whole burst', async () => {
  const queue = createHashQueue(1);
  const completionOrder: string[] = [];
  const addresses = [...Array(100).fill('carrier'), 'station'];

  await Promise.all(
    addresses.map((address) =>
      queue(address, async () => completionOrder.push(await yieldToEventLoop(address))),
    ),
  );

  expect(completionOrder.indexOf('station')).toBe(1);
});
