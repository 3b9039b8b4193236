import type { BoardEvent } from '@watchlamp/contract/events';

const BATCH_DELAY_MS = 5;
/** A batch of this many events suggests that more are on their way. */
const BURST_EVENT_COUNT = 10;
const BURST_DELAY_MS = 50;

export interface EventBatcher {
  addEvent(event: BoardEvent): void;
  /** Applies the waiting events now. Call it before comparing the cache with a revision. */
  flushEvents(): void;
}

/**
 * Applies an event together with those that closely follow it, such as a call's and its units'.
 * A burst gets larger batches, so that rendering does not hold up its last event.
 */
export function createEventBatcher(applyEvents: (events: BoardEvent[]) => void): EventBatcher {
  const waitingEvents: BoardEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isInBurst = false;

  function flushEvents(): void {
    clearTimeout(timer);
    timer = undefined;
    isInBurst = waitingEvents.length >= BURST_EVENT_COUNT;
    if (waitingEvents.length > 0) applyEvents(waitingEvents.splice(0));
  }

  return {
    flushEvents,
    addEvent(event) {
      waitingEvents.push(event);
      timer ??= setTimeout(flushEvents, isInBurst ? BURST_DELAY_MS : BATCH_DELAY_MS);
    },
  };
}
