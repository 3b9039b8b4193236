import { waitForSettlement } from './waitForSettlement';

/** A query on a silently broken connection can hang for minutes, and must not delay later runs. */
const STALL_TIMEOUT_MS = 2000;

/**
 * Returns a function that resolves with the result of a run of `task` that started after the call,
 * so the result is never stale. Calls made during one run share the next. Runs overlap only when
 * one takes longer than STALL_TIMEOUT_MS.
 */
export function coalesceRuns<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let currentRunEnd = Promise.resolve();
  let nextRun: Promise<Result> | null = null;

  return () => {
    nextRun ??= currentRunEnd.then(() => {
      nextRun = null;
      const run = task();
      currentRunEnd = waitForSettlement(run, STALL_TIMEOUT_MS);
      return run;
    });
    return nextRun;
  };
}
