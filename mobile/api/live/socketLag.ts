import { HEARTBEAT_INTERVAL_MS, type Heartbeat } from '@watchlamp/contract/events';

export interface SocketLagMonitor {
  isLagging(heartbeat: Heartbeat, deviceNowMs: number): boolean;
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
    isLagging(heartbeat, deviceNowMs) {
      const transitMs = deviceNowMs - Date.parse(heartbeat.serverTime);
      minimumTransitMs = Math.min(minimumTransitMs, transitMs);
      return transitMs - minimumTransitMs > HEARTBEAT_INTERVAL_MS;
    },
    reset() {
      minimumTransitMs = Infinity;
    },
  };
}
