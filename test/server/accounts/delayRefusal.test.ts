import { setTimeout as sleep } from 'node:timers/promises';
import { delayRefusal } from '@watchlamp/server/accounts/delayRefusal';
import { expect, test } from 'vitest';

test('an immediate refusal is held back', async () => {
  const first = await Promise.race([
    sleep(50, 'timer'),
    delayRefusal(Promise.reject(new Error('refused'))),
  ]);

  expect(first).toBe('timer');
});

test('a success is not held back', async () => {
  const first = await Promise.race([sleep(50, 'timer'), delayRefusal(Promise.resolve('session'))]);

  expect(first).toBe('session');
});
