import { expect } from 'vitest';
import { buildBoardCall } from '../support/boardEntities';
import type { FakeServer } from '../support/fakeServer';
import { advanceSeconds, flushTasks, reconnect, restartApp, test } from './fakeServerTest';

const COMMENT_ROUTE = 'POST /calls/:id/comments';
const listServerTexts = (server: FakeServer) => server.board.state.comments.map(({ text }) => text);

test.for([429, 500, 503])(
  'status %i retries after 5, 15 and 60 seconds',
  async (status, { app, server }) => {
    server.state.failureByRoute[COMMENT_ROUTE] = status;
    await app.sendComment('c1', 'first');

    const requestCounts = [];
    for (const seconds of [4.9, 0.2, 14.8, 0.2, 59.8, 0.2, 300]) {
      await advanceSeconds(seconds);
      requestCounts.push(server.listRequests(COMMENT_ROUTE).length);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  },
);

test('a comment shows as failed once its fourth attempt has timed out', async ({ app, server }) => {
  server.state.failureByRoute[COMMENT_ROUTE] = 'timeout';
  await app.sendComment('c1', 'first');
  await advanceSeconds(139);
  expect(app.getQueuedComments()[0].failure).toBeNull();

  await advanceSeconds(2);
  expect(app.getQueuedComments()[0].failure).toMatchObject({
    message: 'The server took too long to answer.',
  });
});

test('a failed comment goes again by itself on the next reconnect', async ({
  app,
  server,
  device,
}) => {
  server.state.failureByRoute[COMMENT_ROUTE] = 500;
  await app.sendComment('c1', 'first');
  await advanceSeconds(90);
  server.state.failureByRoute = {};
  server.setFailure('offline');
  await reconnect(server, device);

  expect(listServerTexts(server)).toEqual(['first']);
});

test('ten minutes offline spend no retry', async ({ app, server }) => {
  server.setFailure('offline');
  await app.sendComment('c1', 'first');
  await advanceSeconds(600);

  expect(app.getQueuedComments()).toMatchObject([{ failure: null }]);
});

test('a 403 fails at once with its reason and keeps the text', async ({ app, server }) => {
  server.state.failureByRoute[COMMENT_ROUTE] = 403;
  await app.sendComment('c1', 'first');
  await flushTasks();

  expect(app.getQueuedComments()).toMatchObject([
    { payload: { text: 'first' }, failure: { message: 'Refused with 403' } },
  ]);
});

test('a refused comment is not sent again after a restart', async ({ app, server, device }) => {
  server.state.failureByRoute[COMMENT_ROUTE] = 403;
  await app.sendComment('c1', 'first');
  await flushTasks();
  await restartApp(app, device, server);

  expect(server.listRequests(COMMENT_ROUTE)).toHaveLength(1);
});

test('Retry sends a refused comment', async ({ app, server }) => {
  server.state.failureByRoute[COMMENT_ROUTE] = 403;
  await app.sendComment('c1', 'first');
  await flushTasks();
  server.state.failureByRoute = {};
  app.getRuntime().comments.lane.retryItem(app.getQueuedComments()[0].id);
  await flushTasks();

  expect(listServerTexts(server)).toEqual(['first']);
});

test('a comment waits for an earlier one on the same call', async ({ app, server }) => {
  server.state.failureByRoute[COMMENT_ROUTE] = 500;
  await app.sendComment('c1', 'first');
  await flushTasks();
  server.state.failureByRoute = {};
  await app.sendComment('c1', 'second');
  await advanceSeconds(6);

  expect(listServerTexts(server)).toEqual(['first', 'second']);
});

test('a comment does not wait for one on another call', async ({ app, server }) => {
  server.board.putCall(buildBoardCall('c2'));
  server.state.failureByRoute[COMMENT_ROUTE] = 500;
  await app.sendComment('c1', 'first');
  await flushTasks();
  server.state.failureByRoute = {};
  await app.sendComment('c2', 'second');
  await flushTasks();

  expect(listServerTexts(server)).toEqual(['second']);
});

test('a failed comment does not block the next one', async ({ app, server }) => {
  server.state.failureByRoute[COMMENT_ROUTE] = 409;
  await app.sendComment('c1', 'first');
  await flushTasks();
  server.state.failureByRoute = {};
  await app.sendComment('c1', 'second');
  await flushTasks();

  expect(listServerTexts(server)).toEqual(['second']);
});

test('queued comments keep their order across a restart', async ({ app, server, device }) => {
  server.setFailure('offline');
  const texts = Array.from({ length: 12 }, (_, index) => `comment ${index}`);
  for (const text of texts) await app.sendComment('c1', text);
  await restartApp(app, device, server);
  await reconnect(server, device);

  expect(listServerTexts(server)).toEqual(texts);
});

test('a late comment carries the time at which it was written', async ({ app, server, device }) => {
  server.setFailure('offline');
  const writtenAt = new Date().toISOString();
  await app.sendComment('c1', 'first');
  await advanceSeconds(600);
  await reconnect(server, device);

  expect(server.board.state.comments).toMatchObject([{ writtenAt }]);
});
