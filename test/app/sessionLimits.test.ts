import { expect } from 'vitest';
import { launchHeadlessApp, type HeadlessApp } from '../support/headlessApp';
import { advanceSeconds, flushTasks, restartApp, signIn, test } from './fakeServerTest';

const getApproachingLimit = (app: HeadlessApp) =>
  app.getRuntime().sessionStore.getState().approachingLimit;
const touchScreen = (app: HeadlessApp) => app.getRuntime().sessionTimer.recordTouch();

test('it warns with a haptic two minutes before the idle limit', async ({ app, device }) => {
  await advanceSeconds(28 * 60 - 2);
  expect(getApproachingLimit(app)).toBeNull();

  await advanceSeconds(3);
  expect(getApproachingLimit(app)).toBe('session_idle');
  expect(device.state.signals).toEqual(['warningHaptic']);
});

test('30 minutes without a touch end the session despite socket traffic', async ({ app }) => {
  await advanceSeconds(30 * 60 + 1);

  expect(app.getEndReason()).toBe('session_idle');
});

test('the idle limit applies offline too', async ({ app, server }) => {
  server.setFailure('offline');
  await advanceSeconds(30 * 60 + 1);

  expect(app.getEndReason()).toBe('session_idle');
});

test('a touch restarts the idle limit', async ({ app }) => {
  await advanceSeconds(29 * 60);
  touchScreen(app);
  await advanceSeconds(27 * 60);

  expect(getApproachingLimit(app)).toBeNull();
});

test('a touch after the limit does not revive a suspended app’s session', ({ app, device }) => {
  device.state.clockOffsetMs = 31 * 60_000;
  touchScreen(app);

  expect(app.getEndReason()).toBe('session_idle');
});

test('a session ends after 12 hours despite touches', async ({ app, device }) => {
  for (let minutes = 20; minutes < 12 * 60; minutes += 20) {
    device.state.clockOffsetMs = minutes * 60_000;
    touchScreen(app);
  }
  await advanceSeconds(19 * 60);
  expect(getApproachingLimit(app)).toBe('session_expired');

  await advanceSeconds(61);
  expect(app.getEndReason()).toBe('session_expired');
});

test('only touches are reported to the server', async ({ app, server }) => {
  await advanceSeconds(60);
  server.state.requests.length = 0;
  await advanceSeconds(300);
  touchScreen(app);
  await advanceSeconds(300);

  expect(server.listRequests('POST /auth/activity')).toMatchObject([{ body: { idleMs: 0 } }]);
});

test('a touch made offline is reported with its age', async ({ app, server }) => {
  await advanceSeconds(60);
  server.setFailure('offline');
  touchScreen(app);
  await advanceSeconds(100);
  server.setFailure(null);
  await advanceSeconds(20);

  expect(server.listRequests('POST /auth/activity').at(-1)?.body.idleMs).toBeGreaterThan(100_000);
});

test('a restart resumes the session', async ({ app, server, device }) => {
  expect((await restartApp(app, device, server)).getStatus()).toBe('live');
});

test('a launch after the idle limit restores nothing and says why', async ({
  app,
  server,
  device,
}) => {
  await app.kill();
  await advanceSeconds(31 * 60);

  const restartedApp = await launchHeadlessApp(device, server.transport);

  expect(restartedApp.getEndReason()).toBe('session_idle');
  expect(device.state.cacheFiles.size).toBe(0);
});

test('any 401 ends the session', async ({ app, server }) => {
  server.setFailure(401);
  app.openCall('c1');
  await flushTasks();

  expect(app.getEndReason()).toBe('session_ended');
});

test('a late 401 from an earlier session leaves the current one open', async ({ app }) => {
  const earlierRuntime = app.getRuntime();
  await app.application.sessions.signOut();
  await signIn(app);

  earlierRuntime.endSession('session_ended');

  expect(app.isSignedIn()).toBe(true);
});

test('an ended session closes its socket and removes its token and cached calls', async ({
  app,
  server,
  device,
}) => {
  server.emitter.emit('session:ended', { reason: 'session_ended' });
  await advanceSeconds(30);

  expect(app.isSignedIn()).toBe(false);
  expect(server.emitter.getSocketCount()).toBe(0);
  expect([...device.state.keychain.keys()]).toEqual(['storageKey']);
  expect(device.state.cacheFiles.size).toBe(0);
});

test('signing out revokes the token on the server', async ({ app, server }) => {
  await app.application.sessions.signOut();
  await flushTasks();

  expect(server.listRequests('POST /auth/logout')).toHaveLength(1);
});
