import { expect } from 'vitest';
import { changePrefs } from '@/stores/prefs';
import { advanceSeconds, reconnect, restartApp, test } from './fakeServerTest';

test('prefs saved on another device load at launch', async ({ app, server, device }) => {
  server.state.prefs = { ...server.state.prefs, zoneIds: ['B'] };

  const restartedApp = await restartApp(app, device, server);

  expect(restartedApp.getRuntime().prefsStore.getState().prefs.zoneIds).toEqual(['B']);
});

test('a change made offline survives a restart and is merged into the server’s prefs', async ({
  app,
  server,
  device,
}) => {
  server.setFailure('offline');
  changePrefs(app.getRuntime().prefsStore, { autoScroll: false });
  server.state.prefs = { ...server.state.prefs, zoneIds: ['B'] };
  await restartApp(app, device, server);
  await reconnect(server, device);

  expect(server.state.prefs).toMatchObject({ zoneIds: ['B'], autoScroll: false });
});

test('a change made during a slow save is not overwritten by its reply', async ({
  app,
  server,
}) => {
  const { prefsStore } = app.getRuntime();
  server.state.delayMsByRoute['PUT /prefs'] = 1000;
  changePrefs(prefsStore, { zoneIds: ['A'] });
  await advanceSeconds(0.5);
  changePrefs(prefsStore, { zoneIds: ['A', 'B'] });
  await advanceSeconds(2);

  expect(prefsStore.getState().prefs.zoneIds).toEqual(['A', 'B']);
  expect(server.state.prefs.zoneIds).toEqual(['A', 'B']);
});
