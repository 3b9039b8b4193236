import { HEARTBEAT_INTERVAL_MS, type Heartbeat } from '@watchlamp/contract/events';
import { sessionEndReasonSchema } from '@watchlamp/contract/sessions';
import type { User } from '@watchlamp/contract/users';
import type { SessionScope } from '../scopes';
import { createBoardCache } from './boardCache';
import type { BoardQueries } from './boardQueries';
import { createBoardSync } from './boardSync';
import { createReconnectingSocket } from './reconnectingSocket';
import { parseServerMessage } from './serverMessage';
import { createSocketLagMonitor } from './socketLag';

export interface LiveConnection {
  refreshBoard: () => Promise<void>;
  stop(): void;
}

export function startLiveConnection(scope: SessionScope, queries: BoardQueries): LiveConnection {
  const { services, sessionStore } = scope;
  const { serverUrl, token } = sessionStore.getState();
  const cache = createBoardCache(scope.queryClient, queries);
  const sync = createBoardSync(scope, cache);
  const lagMonitor = createSocketLagMonitor();
  const socket = createReconnectingSocket(scope.transport, {
    serverUrl,
    token,
    onEvent: handleMessage,
    onClose: handleClose,
  });
  let isForeground = true;

  function disconnect(status: 'connecting' | 'offline'): void {
    socket.disconnect();
    lagMonitor.reset();
    sync.handleDisconnect(status);
  }

  function handleUserUpdate(user: User): void {
    const previousUser = sessionStore.getState().user;
    if (JSON.stringify(user) === JSON.stringify(previousUser)) return;
    sessionStore.setState({ user });
    cache.applyPermissions(user.permissions);
  }

  function handleHeartbeat(heartbeat: Heartbeat): void {
    const lagMs = lagMonitor.measureLagMs(heartbeat, services.getNowMs());
    if (lagMs <= HEARTBEAT_INTERVAL_MS) return sync.handleHeartbeat(heartbeat, lagMs);
    disconnect('offline');
    socket.connect();
  }

  function handleMessage(name: string, payload: unknown): void {
    const message = parseServerMessage(name, payload);
    if (message === null) return;
    switch (message.name) {
      case 'session:ended':
        return scope.endSession(message.payload.reason);
      case 'user:updated':
        return handleUserUpdate(message.payload.user);
      case 'heartbeat':
        return handleHeartbeat(message.payload);
      default:
        return sync.handleEvent(message);
    }
  }

  function handleClose(reason: string): void {
    lagMonitor.reset();
    sync.handleDisconnect('offline');
    const sessionEndReason = sessionEndReasonSchema.safeParse(reason).data;
    if (sessionEndReason) scope.endSession(sessionEndReason);
  }

  // A suspended app gets no timers, so it could not notice its screen going stale. Disconnecting
  // first means that it always returns marked as not live.
  const unsubscribeFromForeground = services.lifecycle.subscribeToForeground((isNowForeground) => {
    isForeground = isNowForeground;
    if (isForeground) socket.connect();
    else disconnect('connecting');
  });
  const unsubscribeFromNetwork = services.lifecycle.subscribeToNetworkAvailable(() => {
    if (isForeground) socket.connect();
  });
  socket.connect();

  return {
    refreshBoard() {
      socket.connect();
      return sync.resynchronize();
    },
    stop() {
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
      disconnect('offline');
    },
  };
}
