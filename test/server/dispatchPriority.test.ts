import { createDispatchPriority, MAX_PAUSE_MS } from '@watchlamp/server/dispatchPriority';
import { beforeEach, expect, test, vi } from 'vitest';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  return () => vi.useRealTimers();
});

const createTask = (durationMs: number) => () =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

/** Returns the fake time at which `pause` ends. */
async function runUntilResolved(pause: Promise<void>) {
  const endTime = pause.then(() => Date.now());
  await vi.runAllTimersAsync();
  return endTime;
}

test('work pauses until every running dispatch has ended', async () => {
  const priority = createDispatchPriority();
  void priority.runDispatch(createTask(30));
  void priority.runDispatch(createTask(10));

  expect(await runUntilResolved(priority.waitForDispatches())).toBe(30);
});

test('a later dispatch does not extend a pause', async () => {
  const priority = createDispatchPriority();
  void priority.runDispatch(createTask(10));
  const pause = priority.waitForDispatches();
  void priority.runDispatch(createTask(30));

  expect(await runUntilResolved(pause)).toBe(10);
});

test('a blocked dispatch pauses work for no longer than the limit', async () => {
  const priority = createDispatchPriority();
  void priority.runDispatch(createTask(60_000));

  expect(await runUntilResolved(priority.waitForDispatches())).toBe(MAX_PAUSE_MS);
});

test('a failed dispatch rejects its caller and not the paused work', async () => {
  const priority = createDispatchPriority();

  const dispatch = priority.runDispatch(() => Promise.reject(new Error('refused')));

  await expect(dispatch).rejects.toThrow('refused');
  await expect(priority.waitForDispatches()).resolves.toBeUndefined();
});
