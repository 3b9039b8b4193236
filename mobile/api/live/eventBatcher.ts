import type { BoardEvent } from '@watchlamp/contract/events';

const BATCH_DELAY_MS = 10;

export interface EventBatcher {
  addEvent(event: BoardEvent): void;
  /** Applies the waiting events now. Call it before comparing the cache with a revision. */
  flushEvents(): void;
}

/**
 * Applies an event together with those that closely follow it, such as a call's and its units'.
 * Events that arrive during a render share the next batch, so a burst cannot queue up renders.
 */
export function createEventBatcher(applyEvents: (events: BoardEvent[]) => void): EventBatcher {
  const waitingEvents: BoardEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushEvents(): void {
    clearTimeout(timer);
    timer = undefined;
    if (waitingEvents.length > 0) applyEvents(waitingEvents.splice(0));
  }

  return {
    flushEvents,
    addEvent(event) {
      waitingEvents.push(event);
      timer ??= setTimeout(flushEvents, BATCH_DELAY_MS);
    },
  };
}
