import type { KyselyPlugin } from 'kysely';
import { waitForSettlement } from './waitForSettlement';

/** A dispatch that takes longer is waiting for a lock or the disk, and a pause would not help it. */
export const MAX_PAUSE_MS = 100;

/**
 * A dispatch runs about 20 statements in sequence. Beside other work, each of them would wait for
 * the event loop and for a core, so work that can wait pauses until the dispatch is done.
 */
export interface DispatchPriority {
  runDispatch<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Waits only for the dispatches that have already started, so a stream of them starves nothing. */
  waitForDispatches(): Promise<void>;
}

export function createDispatchPriority(): DispatchPriority {
  let pauseEnd = Promise.resolve();
  return {
    runDispatch(task) {
      const result = task();
      const taskEnd = waitForSettlement(result, MAX_PAUSE_MS);
      pauseEnd = pauseEnd.then(() => taskEnd);
      return result;
    },
    waitForDispatches: () => pauseEnd,
  };
}

/** Holds back the result of each statement, and with it the next statement, during a dispatch. */
export function createPausePlugin(priority: DispatchPriority): KyselyPlugin {
  return {
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => priority.waitForDispatches().then(() => result),
  };
}

export async function* pauseDuringDispatches<Chunk>(
  chunks: AsyncIterable<Chunk>,
  priority: DispatchPriority,
): AsyncGenerator<Chunk> {
  for await (const chunk of chunks) {
    await priority.waitForDispatches();
    yield chunk;
  }
}
