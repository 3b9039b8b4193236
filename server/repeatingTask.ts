import { setTimeout as sleep } from 'node:timers/promises';

export interface RepeatingTask {
  /** Aborts the signal given to `run`, and resolves when the run in progress has ended. */
  stop(): Promise<void>;
}

interface RepeatingTaskOptions {
  run(signal: AbortSignal): Promise<unknown>;
  /** Measured from the end of a run, so runs never overlap. */
  delayMs: number;
  onError(error: Error): void;
}

/** Calls `run` now and again after each delay, whether the previous run succeeded or failed. */
export function startRepeatingTask({ run, delayMs, onError }: RepeatingTaskOptions): RepeatingTask {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await run(signal).catch((error: Error) => {
        if (!signal.aborted) onError(error);
      });
      await sleep(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = repeatUntilStopped();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
