import type { AxiosAdapter } from 'axios';
import { io } from 'socket.io-client';

export interface SocketOptions {
  serverUrl: string;
  token: string;
  onEvent: (name: string, payload: unknown) => void;
  /** `reason` is a SessionEndReason when the server refused the token. */
  onClose: (reason: string) => void;
}

/** How the app reaches a server. */
export interface Transport {
  /** Defaults to axios's own choice, which on a phone is XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
  /** Makes one connection attempt. Returns a function that closes it without calling `onClose`. */
  openSocket(options: SocketOptions): () => void;
}

export function createNetworkTransport(): Transport {
  return {
    openSocket({ serverUrl, token, onEvent, onClose }) {
      const { origin, pathname } = new URL(`${serverUrl}/socket.io`);
      const socket = io(origin, {
        path: pathname,
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
        // Socket.IO stops reconnecting after a refused handshake or a close by the server.
        reconnection: false,
      });
      socket.onAny(onEvent);
      socket.on('connect_error', (error) => onClose(error.message));
      socket.on('disconnect', (reason) => onClose(reason));
      return () => {
        socket.offAny().off().disconnect();
      };
    },
  };
}
