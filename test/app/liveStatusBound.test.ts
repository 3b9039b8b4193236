// However faults combine, a change that the screen lacks ends the live status within 10 seconds.
import { expect } from 'vitest';
import { advanceSeconds, flushTasks, reconnect, restartApp, test } from './fakeServerTest';

test('a late heartbeat does not extend the live status by its delay', async ({ app, server }) => {
  server.state.heartbeatLagMs = 3500;
  await advanceSeconds(4);
  server.setFailure('timeout');
  await advanceSeconds(10 - 3.5);

  expect(app.getStatus()).toBe('offline');
});

test('a late heartbeat does not set the server clock back', async ({ app, server }) => {
  server.state.heartbeatLagMs = 3500;
  await advanceSeconds(4);

  expect(app.getRuntime().serverClock.getNowMs()).toBe(Date.now());
});

test('a slow snapshot does not renew the live status of an outdated call', async ({
  app,
  server,
}) => {
  app.openCall('c1');
  await flushTasks();
  server.state.delayMsByRoute['GET /calls/:id'] = 7000;
  void app.getRuntime().liveConnection.refreshBoard();
  await flushTasks();
  server.board.updateCall('c1', { detailVersion: 2 });
  await advanceSeconds(10);

  expect(app.getStatus()).toBe('offline');
});

test('the live status returns as soon as an outdated call has been fetched', async ({
  app,
  server,
}) => {
  app.openCall('c1');
  await flushTasks();
  server.state.delayMsByRoute['GET /calls/:id'] = 9000;
  server.board.updateCall('c1', { detailVersion: 2 });
  await advanceSeconds(9.1);

  expect(app.getStatus()).toBe('live');
});

test('a reopened call that missed events is not live while its request hangs', async ({
  app,
  server,
  device,
}) => {
  const closeCall = app.openCall('c1');
  await flushTasks();
  server.setFailure('offline');
  await app.sendComment('c1', 'Checking the rear door');
  closeCall();
  server.board.addComment({ id: 'm1', callId: 'c1', authorId: 'dispatch', text: 'Suspect armed' });
  await reconnect(server, device);

  server.state.failureByRoute['GET /calls/:id'] = 'timeout';
  app.openCall('c1');
  await advanceSeconds(10);

  expect(app.getStatus()).toBe('offline');
});

test('a restored call, which lacks its state returns, is not live while its request hangs', async ({
  app,
  server,
  device,
}) => {
  app.openCall('c1');
  await advanceSeconds(10);
  const restartedApp = await restartApp(app, device, server);
  server.board.updateCall('c1', { priority: 1 });

  server.state.failureByRoute['GET /calls/:id'] = 'timeout';
  restartedApp.openCall('c1');
  await advanceSeconds(10);

  expect(restartedApp.getStatus()).toBe('offline');
});
