import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * On close, lets the requests in flight finish and then destroys every connection. Node alone
 * would also wait for connections that never sent a request and for unresponsive WebSockets.
 */
export function registerConnectionDraining(http: FastifyInstance): void {
  const sockets = new Set<Socket>();
  let activeRequestCount = 0;
  let isClosing = false;

  function destroySocketsIfDrained(): void {
    if (!isClosing || activeRequestCount > 0) return;
    for (const socket of sockets) socket.destroy();
  }

  http.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  http.server.on('request', (_request, response) => {
    activeRequestCount++;
    response.once('close', () => {
      activeRequestCount--;
      destroySocketsIfDrained();
    });
  });
  http.addHook('preClose', (done) => {
    isClosing = true;
    destroySocketsIfDrained();
    done();
  });
}
