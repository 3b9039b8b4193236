import { Socket } from 'node:net';

/**
 * A failover or a firewall can drop a connection without closing it, which TCP takes minutes to
 * report. This socket fails after `timeoutMs` without traffic, so that pg discards its client.
 */
export function createTimeoutSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    socket.destroy(new Error(`PostgreSQL sent no data for ${timeoutMs} ms`));
  });
}
