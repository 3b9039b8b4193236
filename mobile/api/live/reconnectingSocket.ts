import { HEARTBEAT_INTERVAL_MS } from '@watchlamp/contract/events';
import type { SocketOptions, Transport } from '../transport';

/** Two missed heartbeats, with an allowance for network jitter. */
export const HEARTBEAT_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 500;

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 5000;

export interface ReconnectingSocket {
  /** Connects now, without waiting out a backoff delay. Does nothing while a socket is open. */
  connect(): void;
  /** Closes the socket and stays closed until the next `connect`. */
  disconnect(): void;
}

/** The random factor spreads out a whole shift's reconnects after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Reconnects indefinitely, and treats a socket that has gone silent as closed. */
export function createReconnectingSocket(
  transport: Transport,
  options: SocketOptions,
): ReconnectingSocket {
  let closeSocket: (() => void) | null = null;
  /** The silence timeout while a socket is open, and the backoff delay while none is. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(timer);
    closeSocket?.();
    closeSocket = null;
  }

  function handleClose(reason: string): void {
    disconnect();
    timer = setTimeout(connect, getReconnectDelayMs(failureCount++));
    options.onClose(reason);
  }

  function restartSilenceTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => handleClose('heartbeat timeout'), HEARTBEAT_TIMEOUT_MS);
  }

  function handleEvent(name: string, payload: unknown): void {
    failureCount = 0;
    restartSilenceTimeout();
    options.onEvent(name, payload);
  }

  function connect(): void {
    if (closeSocket) return;
    restartSilenceTimeout();
    closeSocket = transport.openSocket({ ...options, onEvent: handleEvent, onClose: handleClose });
  }

  return { connect, disconnect };
}
