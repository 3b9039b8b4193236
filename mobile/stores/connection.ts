import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionState {
  /** `live` only while the server has recently confirmed everything that is on screen. */
  status: 'connecting' | 'live' | 'offline';
  /** Server time at which the cached board was last known to be current. */
  lastUpdatedAtMs: number | null;
  isLinkDown: boolean;
}
export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    status: 'connecting',
    lastUpdatedAtMs: null,
    isLinkDown: false,
  }));
}

export function isLive({ status }: ConnectionState): boolean {
  return status === 'live';
}

export function subscribeToLiveChange(
  store: ConnectionStore,
  listener: (isNowLive: boolean) => void,
): () => void {
  return store.subscribe((state, previousState) => {
    if (isLive(state) !== isLive(previousState)) listener(isLive(state));
  });
}

/** Returns the text of the banner, or null while the screen is live and dispatch is connected. */
export function describeConnectionProblem(
  { status, lastUpdatedAtMs, isLinkDown }: ConnectionState,
  formatTime: (instantMs: number) => string,
): string | null {
  if (status === 'live') return isLinkDown ? 'Dispatch link down – use radio' : null;
  const label = status === 'offline' ? 'Offline' : 'Connecting';
  return lastUpdatedAtMs === null
    ? label
    : `${label} – last updated ${formatTime(lastUpdatedAtMs)}`;
}
