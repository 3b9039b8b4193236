import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { expect, onTestFinished } from 'vitest';
import { createNetworkTransport } from '@/api/transport';
import { launchHeadlessApp, type HeadlessApp } from '../support/headlessApp';
import { buildCall } from '../support/linkItems';
import { createMemoryDevice } from '../support/memoryDevice';
import { test } from '../support/serverTest';
import { startTcpProxy } from '../support/tcpProxy';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../support/testServer';

/** The app's own code against the real server, with control over comment replies and the line. */
async function prepareOfficer(server: TestServer) {
  await server.link.sendChanges({ calls: [buildCall('c1')] });
  await server.addUser('diaz');
  const network = await startTcpProxy(Number(new URL(server.url).port));
  onTestFinished(network.close);
  const device = createMemoryDevice();
  const replyInterceptors: (() => Promise<void>)[] = [];
  const httpAdapter: AxiosAdapter = async (config) => {
    const response = await axios.getAdapter('http')(config);
    if (config.url?.endsWith('/comments')) await replyInterceptors.shift()?.();
    return response;
  };

  async function launchApp() {
    const app = await launchHeadlessApp(device, { ...createNetworkTransport(), httpAdapter });
    onTestFinished(app.kill);
    return app;
  }

  const app = await launchApp();
  await app.signIn(network.url, 'diaz', TEST_PASSWORD);
  await expect.poll(app.getStatus).toBe('live');

  async function queueCommentOffline() {
    network.setMode('closed');
    await expect.poll(app.getStatus).toBe('offline');
    await app.sendComment('c1', 'Door forced');
  }
  return { app, device, network, launchApp, replyInterceptors, queueCommentOffline };
}

async function listCommentActions(server: TestServer) {
  return (await server.link.getActions()).actions.filter((action) => action.kind === 'comment');
}

async function expectExactlyOneCopy(server: TestServer, app: HeadlessApp) {
  await expect.poll(app.getQueuedComments).toEqual([]);
  const reader = await server.addSignedInUser('reader');
  expect((await reader.get('/calls/c1')).body.comments).toMatchObject([{ text: 'Door forced' }]);
  expect(await listCommentActions(server)).toHaveLength(1);
}

test('Send tapped five times stores one copy', async ({ server }) => {
  const { app } = await prepareOfficer(server);
  const { comments } = app.getRuntime();
  comments.draftsStore.getState().setDraftText('c1', 'Door forced');

  await Promise.all([1, 2, 3, 4, 5].map(() => comments.submitDraft({ id: 'c1', number: '1' })));

  await expectExactlyOneCopy(server, app);
});

test('a reply lost after the commit stores one copy', async ({ server }) => {
  const { app, replyInterceptors } = await prepareOfficer(server);
  replyInterceptors.push(() => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT)));

  await app.sendComment('c1', 'Door forced');

  await expectExactlyOneCopy(server, app);
});

test('a restart between the commit and its reply stores one copy', async ({ server }) => {
  const { app, launchApp, replyInterceptors } = await prepareOfficer(server);
  replyInterceptors.push(() => new Promise(() => undefined));
  await app.sendComment('c1', 'Door forced');
  await expect.poll(() => replyInterceptors).toEqual([]);
  await app.kill();

  const restartedApp = await launchApp();

  expect(restartedApp.getQueuedComments()).toHaveLength(1);
  await expectExactlyOneCopy(server, restartedApp);
});

test('ten minutes offline store one copy', async ({ server }) => {
  const { app, device, network, queueCommentOffline } = await prepareOfficer(server);
  await queueCommentOffline();
  server.clock.advanceMinutes(10);
  device.state.clockOffsetMs = 10 * 60_000;

  network.setMode('open');

  await expectExactlyOneCopy(server, app);
});

test('session expiry followed by the same user stores one copy', async ({ server }) => {
  const { app, network, queueCommentOffline } = await prepareOfficer(server);
  await queueCommentOffline();
  server.clock.advanceMinutes(31);
  network.setMode('open');
  await expect.poll(app.getEndReason).toBe('session_idle');

  await app.signIn(network.url, ' DIAZ ', TEST_PASSWORD);

  await expectExactlyOneCopy(server, app);
});

test('a different user sends nothing, sees nothing and leaves nothing', async ({ server }) => {
  const { app, device, network, queueCommentOffline } = await prepareOfficer(server);
  await queueCommentOffline();
  await app.application.sessions.signOut();
  await server.addUser('chen');
  network.setMode('open');

  await app.signIn(network.url, 'chen', TEST_PASSWORD);
  await expect.poll(app.getStatus).toBe('live');

  expect(app.getQueuedComments()).toEqual([]);
  expect(await listCommentActions(server)).toEqual([]);
  expect([...device.state.storage.keys()].join()).not.toContain('diaz');
});

test('a different user’s failed sign-in discards nothing', async ({ server }) => {
  const { app, network, queueCommentOffline } = await prepareOfficer(server);
  await queueCommentOffline();
  await app.application.sessions.signOut();
  await server.addUser('chen');
  network.setMode('open');

  await expect(app.signIn(network.url, 'chen', 'wrong')).rejects.toThrow('Invalid credentials');
  await app.signIn(network.url, 'diaz', TEST_PASSWORD);

  await expectExactlyOneCopy(server, app);
});

test('the same user ID on another server is sent nothing, and the comment is kept', async ({
  server,
}) => {
  const { app, network, queueCommentOffline } = await prepareOfficer(server);
  const otherServer = await startTestServer();
  onTestFinished(otherServer.close);
  await otherServer.link.sendChanges({ calls: [buildCall('c1')] });
  await otherServer.addUser('diaz');
  await queueCommentOffline();
  await app.application.sessions.signOut();

  await app.signIn(otherServer.url, 'diaz', TEST_PASSWORD);
  await expect.poll(app.getStatus).toBe('live');
  await app.application.sessions.signOut();
  network.setMode('open');
  await app.signIn(network.url, 'diaz', TEST_PASSWORD);

  await expectExactlyOneCopy(server, app);
  expect(await listCommentActions(otherServer)).toEqual([]);
});
