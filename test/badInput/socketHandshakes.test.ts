import { io } from 'socket.io-client';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { connectSocketRecorder, openSocketRecorder } from '../support/socketRecorder';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());
const { token } = await server.addSignedInUser('diaz');

test.for([
  ['a number', 7, 'unauthenticated'],
  ['null', null, 'unauthenticated'],
  ['an array', [token], 'unauthenticated'],
  ['deeply nested', JSON.parse('['.repeat(1000) + ']'.repeat(1000)), 'unauthenticated'],
  ['empty', '', 'session_ended'],
  ['text with a NUL byte', 'a.b\0.c', 'session_ended'],
  ['text with a lone surrogate', 'a.b\ud800.c', 'session_ended'],
  ['cut off', token!.slice(0, -10), 'session_ended'],
  ['a link key', server.linkKey, 'session_ended'],
])('a token that is %s is refused before any event', async ([, invalidToken, expectedReason]) => {
  const { messages } = openSocketRecorder(server.url, invalidToken);

  await expect.poll(() => messages).toEqual([{ name: 'connect_error', payload: expectedReason }]);
});

test('a huge token closes the connection before any event', async () => {
  const { messages } = openSocketRecorder(server.url, 'x'.repeat(100_000));

  await expect.poll(() => messages.map(({ name }) => name)).toEqual(['disconnect']);
});

test('an unknown namespace is refused', async () => {
  const { listPayloads } = openSocketRecorder(`${server.url}/other`, token);

  await expect.poll(() => listPayloads('connect_error')).toEqual(['Invalid namespace']);
});

test.for([
  ['transport=polling&EIO=4', 'Transport unknown'],
  ['transport=%00&EIO=4', 'Transport unknown'],
  ['transport=websocket&EIO=4&sid=unknown', 'Session ID unknown'],
  ['transport=websocket&EIO=4', 'Bad request'],
])('a plain HTTP handshake with %s gets a 400', async ([query, expectedMessage]) => {
  const reply = await server.createClient().get(`/socket.io/?${query}`);

  expect(reply).toMatchObject({ status: 400, body: { message: expectedMessage } });
});

test.for([
  ['an unknown packet type', '9'],
  ['a payload of the wrong type', '0[1]'],
  ['an event', '2["heartbeat"]'],
  ['binary data', Buffer.from([0, 255])],
])('a handshake that is %s closes its connection', async ([, packet]) => {
  const manager = io(server.url, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  }).io;
  onTestFinished(() => void manager.engine.close());
  await new Promise((resolve) => manager.open(resolve));

  manager.engine.write(packet);

  await expect.poll(() => manager.engine.readyState).toBe('closed');
});

test.for(['error', 'call:updated'])(
  'a client’s "%s" event does not disturb the server',
  async (eventName) => {
    const recorder = await connectSocketRecorder(server.url, token);
    const heartbeatCount = recorder.listHeartbeats().length;

    recorder.socket.emit(eventName, { revision: 1 });

    await expect.poll(() => recorder.listHeartbeats().length).toBeGreaterThan(heartbeatCount);
    expect(recorder.listBoardEvents()).toEqual([]);
  },
);
