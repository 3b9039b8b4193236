import { availableParallelism } from 'node:os';
import pLimit, { type LimitFunction } from 'p-limit';

export type HashQueue = <Result>(address: string, task: () => Promise<Result>) => Promise<Result>;

/**
 * Argon2 runs on libuv's four threads, which also serve files, DNS and token signatures, so it gets
 * at most half of them and half of the cores. Each address holds at most `concurrency` positions in
 * the shared queue, so a burst from one address does not delay sign-ins from another.
 */
export function createHashQueue(concurrency = availableParallelism() >= 4 ? 2 : 1): HashQueue {
  const sharedLimit = pLimit(concurrency);
  const queueByAddress = new Map<string, { limit: LimitFunction; taskCount: number }>();

  return async (address, task) => {
    const queue = queueByAddress.get(address) ?? { limit: pLimit(concurrency), taskCount: 0 };
    queueByAddress.set(address, queue);
    queue.taskCount++;
    try {
      return await queue.limit(() => sharedLimit(task));
    } finally {
      queue.taskCount--;
      if (queue.taskCount === 0) queueByAddress.delete(address);
    }
  };
}
