import {
  LINK_SILENCE_TIMEOUT_MS,
  type BoardEvent,
  type Heartbeat,
} from '@watchlamp/contract/events';
import type { ConnectionState } from '@/stores/connection';
import type { SessionScope } from '../scopes';
import type { BoardCache } from './boardCache';
import { createEventBatcher } from './eventBatcher';
import { HEARTBEAT_TIMEOUT_MS } from './reconnectingSocket';

/** Decides when the cache needs a fresh snapshot, and when it may be presented as live. */
export interface BoardSync {
  handleEvent(event: BoardEvent): void;
  /** `lagMs` is how old the heartbeat already is on arrival. */
  handleHeartbeat(heartbeat: Heartbeat, lagMs: number): void;
  handleDisconnect(status: Exclude<ConnectionState['status'], 'live'>): void;
  /** The one recovery path: after a reconnect, on return to the foreground and on a gap. */
  resynchronize(): Promise<void>;
}

function isLinkDown({ serverTime, linkLastHeardAt }: Heartbeat): boolean {
  if (linkLastHeardAt === null) return true;
  return Date.parse(serverTime) - Date.parse(linkLastHeardAt) >= LINK_SILENCE_TIMEOUT_MS;
}

export function createBoardSync(scope: SessionScope, cache: BoardCache): BoardSync {
  const { connectionStore, serverClock, services } = scope;
  let snapshotState: 'required' | 'fetching' | 'received' = 'required';
  /** Identifies the latest snapshot request, so that the outcome of an older one is ignored. */
  let requestNumber = 0;
  /** The latest heartbeat of the open socket, or null while no socket is subscribed. */
  let lastHeartbeat: Heartbeat | null = null;
  let lastRevision = 0;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function markOffline(): void {
    connectionStore.setState({ status: 'offline' });
  }

  /** The live status is a lease from the latest heartbeat, so any failure ends in Offline. */
  function renewLiveStatus(heartbeat: Heartbeat): void {
    const nowMs = serverClock.getNowMs();
    const heartbeatAgeMs = Math.max(0, nowMs - Date.parse(heartbeat.serverTime));
    if (heartbeatAgeMs >= HEARTBEAT_TIMEOUT_MS || cache.hasStaleDetail(lastRevision)) return;
    clearTimeout(staleTimer);
    staleTimer = setTimeout(markOffline, HEARTBEAT_TIMEOUT_MS - heartbeatAgeMs);
    connectionStore.setState({
      status: 'live',
      lastUpdatedAtMs: nowMs,
      isLinkDown: isLinkDown(heartbeat),
    });
  }

  async function resynchronize(): Promise<void> {
    const ownRequestNumber = ++requestNumber;
    // Without a socket the snapshot refreshes the screen, but cannot make it live.
    const isSubscribed = lastHeartbeat !== null;
    if (isSubscribed) snapshotState = 'fetching';
    const hasSucceeded = await cache.fetchSnapshots(lastHeartbeat?.agencyVersion).then(
      () => true,
      () => false,
    );
    if (ownRequestNumber !== requestNumber) return;

    if (hasSucceeded) connectionStore.setState({ lastUpdatedAtMs: serverClock.getNowMs() });
    if (hasSucceeded && lastHeartbeat && !cache.hasGap(lastRevision)) {
      snapshotState = 'received';
      renewLiveStatus(lastHeartbeat);
    } else {
      // The next heartbeat retries, which paces the requests while the server is failing.
      snapshotState = 'required';
      if (isSubscribed) markOffline();
    }
  }

  const batcher = createEventBatcher((events) => {
    lastRevision = events.at(-1)?.payload.revision ?? lastRevision;
    cache.applyEvents(events);
    if (snapshotState === 'received' && cache.hasGap(lastRevision)) void resynchronize();
  });

  // A stale detail holds up the renewal, which need not then wait for another heartbeat.
  cache.subscribeToDetailReplies(() => {
    if (snapshotState === 'received' && lastHeartbeat) renewLiveStatus(lastHeartbeat);
  });

  return {
    resynchronize,
    handleEvent: (event) => batcher.addEvent(event),
    handleHeartbeat(heartbeat, lagMs) {
      batcher.flushEvents();
      lastHeartbeat = heartbeat;
      lastRevision = heartbeat.revision;
      serverClock.setOffsetMs(Date.parse(heartbeat.serverTime) + lagMs - services.getNowMs());
      if (snapshotState === 'fetching') return;
      if (snapshotState === 'required' || cache.needsSnapshot(heartbeat)) void resynchronize();
      else renewLiveStatus(heartbeat);
    },
    handleDisconnect(status) {
      requestNumber++;
      snapshotState = 'required';
      lastHeartbeat = null;
      batcher.flushEvents();
      clearTimeout(staleTimer);
      connectionStore.setState({ status });
    },
  };
}
