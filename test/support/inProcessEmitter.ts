import type { SocketOptions } from '@/api/transport';

/**
 * Stands in for Socket.IO, with the same event names. `authorize` returns the reason for refusing
 * a connection, or null to accept it.
 */
export function createInProcessEmitter(hooks: {
  authorize: (socket: SocketOptions) => string | null;
  onConnect: (socket: SocketOptions) => void;
  isSilent: () => boolean;
}) {
  const sockets = new Set<SocketOptions>();
  let attemptCount = 0;

  function completeHandshake(socket: SocketOptions) {
    if (hooks.isSilent()) return;
    const refusal = hooks.authorize(socket);
    if (refusal) return socket.onClose(refusal);
    sockets.add(socket);
    hooks.onConnect(socket);
  }

  return {
    getSocketCount: () => sockets.size,
    getAttemptCount: () => attemptCount,
    openSocket(socket: SocketOptions) {
      attemptCount++;
      const handshakeTimer = setTimeout(() => completeHandshake(socket));
      return () => {
        clearTimeout(handshakeTimer);
        sockets.delete(socket);
      };
    },
    emit(name: string, payload: unknown) {
      if (hooks.isSilent()) return;
      for (const socket of [...sockets]) socket.onEvent(name, payload);
    },
    disconnectAll() {
      for (const socket of [...sockets]) socket.onClose('transport close');
    },
  };
}
