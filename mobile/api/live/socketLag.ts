import type { Heartbeat } from '@watchlamp/contract/events';

export interface SocketLagMonitor {
  measureLagMs(heartbeat: Heartbeat, deviceNowMs: number): number;
  /** Call it whenever the socket closes. */
  reset(): void;
}

/**
 * On a line slower than the event stream, heartbeats keep arriving while each is older than the
 * last. Transit time includes the unknown clock difference, so it is compared with the socket's best.
 */
export function createSocketLagMonitor(): SocketLagMonitor {
  let minimumTransitMs = Infinity;
  return {
    measureLagMs(heartbeat, deviceNowMs) {
      const transitMs = deviceNowMs - Date.parse(heartbeat.serverTime);
      minimumTransitMs = Math.min(minimumTransitMs, transitMs);
      return transitMs - minimumTransitMs;
    },
    reset() {
      minimumTransitMs = Infinity;
    },
  };
}
