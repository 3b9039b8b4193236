import type { BoardEvent } from '@watchlamp/contract/events';

const BATCH_INTERVAL_MS = 50;

export interface EventBatcher {
  addEvent(event: BoardEvent): void;
  /** Applies the waiting events now. Call it before comparing the cache with a revision. */
  flushEvents(): void;
}

/**
 * Applies a lone event on the next tick, and a burst once per interval. Rendering after each of a
 * thousand events would freeze the screen.
 */
export function createEventBatcher(applyEvents: (events: BoardEvent[]) => void): EventBatcher {
  const waitingEvents: BoardEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushEvents(): void {
    if (waitingEvents.length > 0) applyEvents(waitingEvents.splice(0));
  }

  function handleTimer(): void {
    const hadEvents = waitingEvents.length > 0;
    flushEvents();
    timer = hadEvents ? setTimeout(handleTimer, BATCH_INTERVAL_MS) : undefined;
  }

  return {
    flushEvents,
    addEvent(event) {
      waitingEvents.push(event);
      timer ??= setTimeout(handleTimer);
    },
  };
}
