import { expect } from 'vitest';
import { advanceSeconds, flushTasks, reconnect, test } from './fakeServerTest';

const STATE_RETURN = {
  id: 'r1',
  callId: 'c1',
  queryType: 'Plate',
  receivedAt: '2027-03-01T20:00:00.000Z',
  body: 'STOLEN',
};

test('a higher detailVersion refetches an open call', async ({ app, server }) => {
  app.openCall('c1');
  await flushTasks();
  server.board.state.detail = { stateReturns: [STATE_RETURN] };
  server.board.updateCall('c1', { detailVersion: 2 });
  await flushTasks();

  expect(app.getDetail('c1')?.stateReturns).toEqual([STATE_RETURN]);
});

test('a detailVersion that rises during the request causes another request', async ({
  app,
  server,
}) => {
  server.state.delayMsByRoute['GET /calls/:id'] = 1000;
  app.openCall('c1');
  await advanceSeconds(0.5);
  server.board.state.detail = { stateReturns: [STATE_RETURN] };
  server.board.updateCall('c1', { detailVersion: 2 });
  await advanceSeconds(1.6);

  expect(app.getDetail('c1')?.stateReturns).toEqual([STATE_RETURN]);
});

test('a closed call is not refetched, so no view is audited that did not happen', async ({
  app,
  server,
}) => {
  const closeCall = app.openCall('c1');
  await flushTasks();
  closeCall();
  server.board.updateCall('c1', { detailVersion: 2 });
  await advanceSeconds(20);

  expect(server.listRequests('GET /calls/:id')).toHaveLength(1);
});

test('an open call that cannot be refetched is not shown as live', async ({ app, server }) => {
  app.openCall('c1');
  await flushTasks();
  server.state.failureByRoute['GET /calls/:id'] = 500;
  server.board.updateCall('c1', { detailVersion: 2 });
  await advanceSeconds(4);

  expect(app.getStatus()).toBe('offline');
});

test('an open call whose refetch hangs is not shown as live', async ({ app, server }) => {
  app.openCall('c1');
  await flushTasks();
  server.state.failureByRoute['GET /calls/:id'] = 'timeout';
  server.board.updateCall('c1', { detailVersion: 2 });
  await advanceSeconds(9);

  expect(app.getStatus()).toBe('offline');
});

test('an open call that the server refuses leaves the board live', async ({ app }) => {
  app.openCall('removed');
  await advanceSeconds(20);

  expect(app.getStatus()).toBe('live');
});

test('a reconnect brings an open call the comments that it missed', async ({
  app,
  server,
  device,
}) => {
  app.openCall('c1');
  await flushTasks();
  server.setFailure('offline');
  server.board.addComment({ id: 'm1', callId: 'c1', authorId: 'dispatch', text: 'Suspect fled' });
  await reconnect(server, device);

  expect(app.getDetail('c1')?.comments).toMatchObject([{ text: 'Suspect fled' }]);
});

test('a revoked permission removes its data before any request', async ({ app, server }) => {
  server.board.state.detail = { stateReturns: [STATE_RETURN] };
  app.openCall('c1');
  await flushTasks();

  server.emitter.emit('user:updated', { user: { ...server.state.user, permissions: [] } });

  expect(app.getDetail('c1')).not.toHaveProperty('stateReturns');
});

test('a granted permission refetches an open call', async ({ app, server }) => {
  server.emitter.emit('user:updated', { user: { ...server.state.user, permissions: [] } });
  app.openCall('c1');
  await flushTasks();
  server.board.state.detail = { stateReturns: [STATE_RETURN] };
  server.emitter.emit('user:updated', { user: server.state.user });
  await flushTasks();

  expect(app.getDetail('c1')?.stateReturns).toEqual([STATE_RETURN]);
});

test('a permission revoked during a request does not bring its data back', async ({
  app,
  server,
}) => {
  server.board.state.detail = { stateReturns: [STATE_RETURN] };
  app.openCall('c1');
  await flushTasks();
  server.state.delayMsByRoute['GET /calls/:id'] = 1000;
  server.board.updateCall('c1', { detailVersion: 2 });
  await flushTasks();

  server.emitter.emit('user:updated', { user: { ...server.state.user, permissions: [] } });
  await flushTasks();

  expect(app.getDetail('c1')).not.toHaveProperty('stateReturns');
});

test('restricted data is not cached before the app has heard of its permission', async ({
  app,
  server,
}) => {
  server.emitter.emit('user:updated', { user: { ...server.state.user, permissions: [] } });
  server.board.state.detail = { stateReturns: [STATE_RETURN] };

  app.openCall('c1');
  await flushTasks();

  expect(app.getDetail('c1')).not.toHaveProperty('stateReturns');
});
