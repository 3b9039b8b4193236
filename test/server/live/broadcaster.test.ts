import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createBroadcaster } from '@watchlamp/server/live/broadcaster';
import { Server } from 'socket.io';
import { io as connectClient } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';

const EVENTS = ['first', 'second', 'third'].map((name) => ({ name, payload: {} }));

async function connectToBroadcaster() {
  const httpServer = createServer();
  const io = new Server(httpServer, { transports: ['websocket'] });
  const broadcaster = createBroadcaster(io);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const client = connectClient(`http://127.0.0.1:${port}`, { transports: ['websocket'] });
  onTestFinished(async () => {
    client.close();
    await io.close();
  });
  const receivedNames: string[] = [];
  client.onAny((name) => receivedNames.push(name));
  const [socket] = await once(io.sockets, 'connection');
  return { broadcaster, connection: socket.conn, receivedNames };
}

test('a batch of events is flushed to a socket once', async () => {
  const { broadcaster, connection } = await connectToBroadcaster();
  await expect.poll(() => connection.transport.writable).toBe(true);
  const flushedPacketCounts: number[] = [];
  connection.on('flush', (packets) => flushedPacketCounts.push(packets.length));

  broadcaster.broadcastEvents(EVENTS);

  expect(flushedPacketCounts).toEqual([3]);
});

test('a batch that follows an unfinished write arrives in order', async () => {
  const { broadcaster, receivedNames } = await connectToBroadcaster();

  broadcaster.broadcastEvents(EVENTS);
  broadcaster.broadcastEvents(EVENTS);

  await expect.poll(() => receivedNames).toEqual([...EVENTS, ...EVENTS].map(({ name }) => name));
});
