import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { createRandom } from '../../bench/random';

const POLL_INTERVAL_MS = 50;

/** What every part of one run shares: its seed, its counters and the signal that ends it. */
export function createRunContext(seed: number) {
  const controller = new AbortController();
  const { signal } = controller;
  setMaxListeners(0, signal);
  const seedRandom = createRandom(seed);
  const sleep = (delayMs: number) => setTimeout(delayMs, undefined, { signal });

  return {
    signal,
    sleep,
    operations: createCounter(),
    faults: createCounter(),
    /** Each actor draws from its own generator, so that timing does not reorder its draws. */
    createRandom: () => createRandom(seedRandom.drawInteger(2 ** 31)),
    /** Ends the run. Only the first `reason` is kept. */
    abort: (reason?: unknown) => controller.abort(reason),
    /** Runs a task in the background. Its failure ends the run. */
    startTask: (task: () => Promise<unknown>) => task().catch((error) => controller.abort(error)),
    /** Resolves with whether `condition` became true within `timeoutMs`. */
    async waitUntil(condition: () => unknown, timeoutMs = Infinity) {
      const deadline = performance.now() + timeoutMs;
      while (!(await condition())) {
        if (performance.now() > deadline) return false;
        await sleep(POLL_INTERVAL_MS);
      }
      return true;
    },
  };
}

export type RunContext = ReturnType<typeof createRunContext>;

export function createCounter() {
  const counts = new Map<string, number>();
  let total = 0;
  return {
    counts,
    getCount: (key: string) => counts.get(key) ?? 0,
    getTotal: () => total,
    increment(key: string) {
      counts.set(key, (counts.get(key) ?? 0) + 1);
      total++;
    },
  };
}

/** Lists each key of `weights` as many times as its weight, for a uniform draw. */
export function expandWeights<Key extends string>(weights: Record<Key, number>) {
  return Object.entries<number>(weights).flatMap(([key, weight]) =>
    Array<Key>(weight).fill(key as Key),
  );
}
