import { coalesceRuns } from '@watchlamp/server/coalesceRuns';
import { expect, test, vi } from 'vitest';

test('calls made during a run share one later run', async () => {
  let finishFirstRun = (_result: string) => {};
  const task = vi.fn(() => Promise.resolve('second'));
  task.mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)));
  const runTask = coalesceRuns(task);
  const firstCall = runTask();
  await expect.poll(() => task).toHaveBeenCalled();

  const laterCalls = [runTask(), runTask()];
  finishFirstRun('first');

  expect(await Promise.all([firstCall, ...laterCalls])).toEqual(['first', 'second', 'second']);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not affect the next', async () => {
  const runTask = coalesceRuns(
    vi.fn().mockRejectedValueOnce(new Error('Lost')).mockResolvedValue('next'),
  );

  await expect(runTask()).rejects.toThrow('Lost');
  expect(await runTask()).toBe('next');
});

test('a run that never ends does not block the next', async () => {
  const task = vi
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('next');
  const runTask = coalesceRuns(task);
  void runTask();
  await expect.poll(() => task).toHaveBeenCalled();

  expect(await runTask()).toBe('next');
});
