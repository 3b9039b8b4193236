import { describe, expect } from 'vitest';
import { buildBoardCall, buildBoardUnit } from '../support/boardEntities';
import type { HeadlessApp } from '../support/headlessApp';
import { advanceSeconds, flushTasks, reconnect, test } from './fakeServerTest';

const listCallIds = (app: HeadlessApp) => app.getCalls()?.map((call) => call.id);

describe('events', () => {
  test('an event updates the board without a request', async ({ app, server }) => {
    server.board.putCall(buildBoardCall('c2'));
    server.board.putUnit(buildBoardUnit('U12'));
    await advanceSeconds(20);

    expect(listCallIds(app)).toEqual(['c1', 'c2']);
    expect(app.getUnits()).toHaveLength(1);
    expect(server.listRequests('GET /calls')).toHaveLength(1);
  });

  test('a gap before an event causes a fresh snapshot', async ({ app, server }) => {
    server.board.state.isDroppingEvents = true;
    server.board.putCall(buildBoardCall('c2'));
    server.board.state.isDroppingEvents = false;
    server.board.putCall(buildBoardCall('c3'));
    await flushTasks();

    expect(listCallIds(app)).toEqual(['c1', 'c2', 'c3']);
  });

  test('a heartbeat reveals a lost last event', async ({ app, server }) => {
    server.board.state.isDroppingEvents = true;
    server.board.putCall(buildBoardCall('c2'));
    await advanceSeconds(4);

    expect(listCallIds(app)).toEqual(['c1', 'c2']);
  });

  test('a slow snapshot does not undo an event that overtook it', async ({ app, server }) => {
    server.state.delayMsByRoute['GET /calls'] = 2000;
    void app.getRuntime().liveConnection.refreshBoard();
    await advanceSeconds(1);
    server.board.updateCall('c1', { state: 'cleared' });
    await advanceSeconds(1.1);

    expect(listCallIds(app)).toEqual([]);
    expect(app.getStatus()).toBe('live');
  });

  test('a server restored to an older revision replaces the board', async ({
    app,
    server,
    device,
  }) => {
    server.board.putCall(buildBoardCall('c2'));
    server.setFailure('offline');
    server.board.state.calls.delete('c2');
    server.board.state.revision = 1;
    await reconnect(server, device);

    expect(listCallIds(app)).toEqual(['c1']);
  });

  test('a new agency version is fetched at the next heartbeat', async ({ app, server }) => {
    server.state.agency = { ...server.state.agency, version: 2, timeZone: 'America/Chicago' };
    await advanceSeconds(4);

    expect(app.getRuntime().queryClient.getQueryData(['agency'])).toMatchObject({
      timeZone: 'America/Chicago',
    });
  });

  test('a reconnect does not fetch an unchanged agency', async ({ app, server, device }) => {
    server.setFailure('offline');
    await reconnect(server, device);

    expect(app.getStatus()).toBe('live');
    expect(server.listRequests('GET /agency')).toHaveLength(1);
  });

  test('a reconnect fetches an agency that was restored to an older version', async ({
    app,
    server,
    device,
  }) => {
    server.setFailure('offline');
    server.state.agency = { ...server.state.agency, version: 0 };
    await reconnect(server, device);

    expect(app.getRuntime().queryClient.getQueryData(['agency'])).toMatchObject({ version: 0 });
  });
});

describe('status', () => {
  test('a dropped socket is offline at once, with the calls still readable', ({ app, server }) => {
    server.setFailure('offline');

    expect(app.getStatus()).toBe('offline');
    expect(listCallIds(app)).toEqual(['c1']);
  });

  test('a silent line is offline after two missed heartbeats', async ({ app, server }) => {
    server.setFailure('timeout');
    await advanceSeconds(7.9);
    expect(app.getStatus()).toBe('live');

    await advanceSeconds(1);
    expect(app.getStatus()).toBe('offline');
  });

  test('it stays offline after a reconnect until the snapshot is in', async ({
    app,
    server,
    device,
  }) => {
    server.setFailure('offline');
    server.state.delayMsByRoute['GET /units'] = 6000;
    await reconnect(server, device);
    await advanceSeconds(5);
    expect(app.getStatus()).toBe('offline');

    await advanceSeconds(1);
    expect(app.getStatus()).toBe('live');
  });

  test('a gap whose snapshot hangs is offline within 10 seconds', async ({ app, server }) => {
    server.state.failureByRoute['GET /calls'] = 'timeout';
    server.board.state.isDroppingEvents = true;
    server.board.putCall(buildBoardCall('c2'));
    await advanceSeconds(9);

    expect(app.getStatus()).toBe('offline');
  });

  test('a socket whose heartbeats arrive late is replaced', async ({ app, server }) => {
    server.state.heartbeatLagMs = 5000;
    server.state.delayMsByRoute['GET /calls'] = 5000;
    await advanceSeconds(4);

    expect(app.getStatus()).toBe('offline');
    expect(server.emitter.getAttemptCount()).toBe(2);
  });

  test('it reconnects by itself after 20 minutes offline', async ({ app, server }) => {
    server.setFailure('offline');
    await advanceSeconds(20 * 60);
    server.setFailure(null);
    await advanceSeconds(5.1);

    expect(app.getStatus()).toBe('live');
  });

  test('it returns from the background as not live, then takes a snapshot', async ({
    app,
    server,
    device,
  }) => {
    device.setForeground(false);
    server.board.putCall(buildBoardCall('c2'));
    device.setForeground(true);
    expect(app.getStatus()).toBe('connecting');

    await flushTasks();
    expect(app.getStatus()).toBe('live');
    expect(listCallIds(app)).toEqual(['c1', 'c2']);
  });

  test.for([
    [59_000, false],
    [60_000, true],
  ] as const)(
    'after %i ms of link silence, isLinkDown is %s',
    async ([silenceMs, expected], { app, server }) => {
      server.state.linkSilenceMs = silenceMs;
      await advanceSeconds(4);

      expect(app.getRuntime().connectionStore.getState().isLinkDown).toBe(expected);
    },
  );

  test('a phone clock that is ten minutes fast does not move the server clock', async ({
    app,
    device,
  }) => {
    device.state.clockOffsetMs = 10 * 60_000;
    await advanceSeconds(4.1);

    expect(app.getRuntime().serverClock.getNowMs()).toBe(Date.now());
  });
});
