import { test as baseTest, vi } from 'vitest';
import { buildBoardCall } from '../support/boardEntities';
import { createFakeServer, FAKE_SERVER_URL, type FakeServer } from '../support/fakeServer';
import { launchHeadlessApp, type HeadlessApp } from '../support/headlessApp';
import { createMemoryDevice, type MemoryDevice } from '../support/memoryDevice';

export async function advanceSeconds(seconds: number) {
  await vi.advanceTimersByTimeAsync(seconds * 1000);
}

/** Lets requests and event batches finish without a meaningful advance of the clock. */
export function flushTasks() {
  return advanceSeconds(0.06);
}

export async function signIn(app: HeadlessApp, userId = 'diaz', serverUrl = FAKE_SERVER_URL) {
  await app.signIn(serverUrl, userId, 'password');
  await flushTasks();
}

export async function restartApp(app: HeadlessApp, device: MemoryDevice, server: FakeServer) {
  await app.kill();
  const restartedApp = await launchHeadlessApp(device, server.transport);
  await flushTasks();
  return restartedApp;
}

export async function reconnect(server: FakeServer, device: MemoryDevice) {
  server.setFailure(null);
  device.announceNetwork();
  await flushTasks();
}

/* eslint-disable no-empty-pattern -- Vitest reads fixture dependencies from the pattern. */
/** Under fake timers, `app` is signed in and live on a fake server that has the pending call c1. */
export const test = baseTest.extend<{ server: FakeServer; device: MemoryDevice; app: HeadlessApp }>(
  {
    async server({}, provide) {
      vi.useFakeTimers({ now: Date.parse('2027-03-01T20:00:00Z') });
      const server = createFakeServer();
      server.board.putCall(buildBoardCall('c1'));
      await provide(server);
      vi.useRealTimers();
    },
    async device({}, provide) {
      await provide(createMemoryDevice());
    },
    async app({ server, device }, provide) {
      const app = await launchHeadlessApp(device, server.transport);
      await signIn(app);
      await provide(app);
    },
  },
);
