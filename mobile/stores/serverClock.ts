import { createStore, type StoreApi } from 'zustand/vanilla';

const TICK_INTERVAL_MS = 15_000;
/** Smaller changes of the offset are network jitter and can wait for the next tick. */
const CLOCK_JUMP_THRESHOLD_MS = 2000;

/** The server's time, estimated as the device's time plus the offset of the latest heartbeat. */
export interface ServerClock {
  /** Advances every 15 seconds. Ages and timer badges render from it. */
  tickStore: StoreApi<{ nowMs: number }>;
  getNowMs(): number;
  getOffsetMs(): number;
  setOffsetMs(offsetMs: number): void;
  stop(): void;
}

export function startServerClock(getDeviceNowMs: () => number): ServerClock {
  let offsetMs = 0;
  const getNowMs = (): number => getDeviceNowMs() + offsetMs;
  const tickStore = createStore(() => ({ nowMs: getNowMs() }));
  const publishTick = (): void => tickStore.setState({ nowMs: getNowMs() });
  const interval = setInterval(publishTick, TICK_INTERVAL_MS);

  return {
    tickStore,
    getNowMs,
    getOffsetMs: () => offsetMs,
    setOffsetMs(newOffsetMs) {
      const hasJumped = Math.abs(newOffsetMs - offsetMs) > CLOCK_JUMP_THRESHOLD_MS;
      offsetMs = newOffsetMs;
      // Timers do not run while the app is suspended, so the latest tick can be overdue.
      const isTickOverdue = getNowMs() - tickStore.getState().nowMs > TICK_INTERVAL_MS;
      if (hasJumped || isTickOverdue) publishTick();
    },
    stop: () => clearInterval(interval),
  };
}
