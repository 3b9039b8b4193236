import {
  boardEventSchemas,
  heartbeatSchema,
  type BoardEvent,
  type BoardEventName,
} from '@watchlamp/contract/events';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

/** Opens a socket that records everything and never reconnects. It closes with the current test. */
export function openSocketRecorder(serverUrl: string, token?: unknown) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());

  const messages: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => messages.push({ name, payload }));
  socket.on('disconnect', (reason) => messages.push({ name: 'disconnect', payload: reason }));
  socket.on('connect_error', ({ message }) =>
    messages.push({ name: 'connect_error', payload: message }),
  );

  const listPayloads = (name: string) =>
    messages.filter((message) => message.name === name).map((message) => message.payload);
  const listHeartbeats = () =>
    listPayloads('heartbeat').map((payload) => heartbeatSchema.parse(payload));
  const listBoardEvents = () =>
    messages
      .filter(({ name }) => name in boardEventSchemas)
      .map(({ name, payload }) => {
        const schema = boardEventSchemas[name as BoardEventName];
        return { name, payload: schema.parse(payload) } as BoardEvent;
      });
  const getLatestRevision = () =>
    listBoardEvents().at(-1)?.payload.revision ?? listHeartbeats().at(0)?.revision ?? -1;

  return {
    socket,
    /** Includes `connect_error` with its message and `disconnect` with its reason. */
    messages,
    listPayloads,
    listHeartbeats,
    listBoardEvents,
    async waitForRevision(revision: number) {
      await expect.poll(getLatestRevision).toBeGreaterThanOrEqual(revision);
    },
  };
}

/** Resolves after the first heartbeat, so that only events of later writes are recorded. */
export async function connectSocketRecorder(serverUrl: string, token?: string) {
  const recorder = openSocketRecorder(serverUrl, token);
  await expect.poll(recorder.listHeartbeats).not.toEqual([]);
  const heartbeatIndex = recorder.messages.findIndex(({ name }) => name === 'heartbeat');
  const earlierMessages = recorder.messages.splice(0, heartbeatIndex);
  recorder.messages.unshift(...earlierMessages.filter(({ name }) => !(name in boardEventSchemas)));
  return recorder;
}
