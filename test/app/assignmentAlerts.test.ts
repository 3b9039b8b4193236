import { expect } from 'vitest';
import { buildCallUnit } from '../support/boardEntities';
import type { FakeServer } from '../support/fakeServer';
import type { HeadlessApp } from '../support/headlessApp';
import { advanceSeconds, flushTasks, reconnect, test } from './fakeServerTest';

const ONE_ALERT = ['assignmentHaptic', 'assignmentTone'];

const listAlertingIds = (app: HeadlessApp) =>
  app
    .getRuntime()
    .assignmentAlerts.store.getState()
    .calls.map((call) => call.id);
const getDelivery = (server: FakeServer) => server.board.state.calls.get('c1')?.units[0].delivery;

async function dispatchUnit(server: FakeServer, unit = buildCallUnit('U12')) {
  server.board.updateCall('c1', { units: [unit] });
  await flushTasks();
}

test('an assignment alerts with a haptic and a sound', async ({ app, server, device }) => {
  await dispatchUnit(server);

  expect(listAlertingIds(app)).toEqual(['c1']);
  expect(device.state.signals).toEqual(ONE_ALERT);
});

test('another unit’s assignment does not alert', async ({ app, server, device }) => {
  await dispatchUnit(server, buildCallUnit('U7'));

  expect(listAlertingIds(app)).toEqual([]);
  expect(device.state.signals).toEqual([]);
});

test('an alert is reported as delivered, then as acknowledged', async ({ app, server }) => {
  await dispatchUnit(server);
  expect(getDelivery(server)).toBe('delivered');

  app.getRuntime().assignmentAlerts.acknowledgeCall('c1');
  await flushTasks();
  expect(getDelivery(server)).toBe('acknowledged');
});

test('an assignment is not reported as delivered while the app is in the background', async ({
  app,
  server,
  device,
}) => {
  device.setForeground(false);
  await dispatchUnit(server);
  await advanceSeconds(60);

  expect(listAlertingIds(app)).toEqual([]);
  expect(getDelivery(server)).toBe('notReached');
});

test('an assignment that came while offline alerts once over several reconnects', async ({
  app,
  server,
  device,
}) => {
  server.setFailure('offline');
  await dispatchUnit(server);
  for (let count = 0; count < 3; count++) {
    server.setFailure('offline');
    await reconnect(server, device);
  }

  expect(listAlertingIds(app)).toEqual(['c1']);
  expect(device.state.signals).toEqual(ONE_ALERT);
});

test('an alert repeats every 30 seconds until it is acknowledged', async ({
  app,
  server,
  device,
}) => {
  await dispatchUnit(server);
  await advanceSeconds(31);
  app.getRuntime().assignmentAlerts.acknowledgeCall('c1');
  await advanceSeconds(120);

  expect(device.state.signals).toEqual([...ONE_ALERT, ...ONE_ALERT]);
});

test('a unit that is already en route gets no reminder', async ({ app, server, device }) => {
  await dispatchUnit(server, buildCallUnit('U12', { status: 'enroute' }));
  await advanceSeconds(120);

  expect(listAlertingIds(app)).toEqual(['c1']);
  expect(device.state.signals).toEqual(ONE_ALERT);
});

test('an acknowledgment made offline dismisses the alert and is sent later', async ({
  app,
  server,
  device,
}) => {
  await dispatchUnit(server);
  server.setFailure('offline');
  app.getRuntime().assignmentAlerts.acknowledgeCall('c1');
  expect(listAlertingIds(app)).toEqual([]);

  await reconnect(server, device);
  expect(getDelivery(server)).toBe('acknowledged');
});

test('an offline acknowledgment does not cover a later dispatch to the same call', async ({
  app,
  server,
  device,
}) => {
  await dispatchUnit(server);
  server.setFailure('offline');
  app.getRuntime().assignmentAlerts.acknowledgeCall('c1');
  await advanceSeconds(60);
  await dispatchUnit(server);
  await reconnect(server, device);

  expect(listAlertingIds(app)).toEqual(['c1']);
  expect(getDelivery(server)).toBe('delivered');
});

test('a change of unit alerts for that unit’s assignment', async ({ app, server }) => {
  await dispatchUnit(server, buildCallUnit('U7'));

  server.emitter.emit('user:updated', { user: { ...server.state.user, unitId: 'U7' } });

  expect(listAlertingIds(app)).toEqual(['c1']);
});

test('alerts stop when the session ends', async ({ app, server, device }) => {
  await dispatchUnit(server);
  await app.application.sessions.signOut();
  await advanceSeconds(120);

  expect(device.state.signals).toEqual(ONE_ALERT);
});
