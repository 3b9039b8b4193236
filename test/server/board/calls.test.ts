import { DEFAULT_STATUS_TIMERS } from '@watchlamp/contract/timers';
import { lockBoard } from '@watchlamp/server/board/boardLock';
import { refreshBoard } from '@watchlamp/server/board/publishChanges';
import { expect } from 'vitest';
import { buildCall } from '../../support/linkItems';
import { watchBoard } from './boardWatcher';
import {
  buildStatus,
  CALL,
  CALLER_LOCATION,
  COMMENT,
  dispatchUnit,
  getMinute,
  STATE_RETURN,
  test,
  UNIT,
} from './support';

const CLEARED_CALL = { ...CALL, clearedAt: getMinute(10), disposition: 'GOA' };

test('a call without units is pending', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [CALL] });

  expect((await officer.getCalls()).calls).toMatchObject([
    { ...CALL, state: 'pending', units: [] },
  ]);
});

test('an assignment makes the call active with the agency’s timer', async ({ server, officer }) => {
  await dispatchUnit(server);

  expect(await officer.getCall()).toMatchObject({
    state: 'active',
    units: [{ unitId: 'U12', assignedAt: getMinute(1), timerMinutes: 3, delivery: 'notReached' }],
  });
});

test('statuses are ordered by instant in the hour that repeats in fall', async ({
  server,
  officer,
}) => {
  const assignments = [
    buildStatus('onscene', 0, { at: '2026-11-01T01:05:00-08:00' }),
    buildStatus('dispatched', 0, { at: '2026-11-01T01:55:00-07:00' }),
  ];

  await server.link.sendChanges({ calls: [CALL], assignments });

  expect(await officer.listTimelineKinds()).toEqual(['created', 'dispatched', 'onscene']);
});

test('items that arrive before their call appear with it', async ({ server, officer }) => {
  await server.link.sendChanges({
    assignments: [buildStatus('dispatched', 1)],
    comments: [COMMENT],
    stateReturns: [STATE_RETURN],
    callerLocations: [CALLER_LOCATION],
  });

  await server.link.sendChanges({ calls: [CALL] });

  expect(await officer.getDetail()).toMatchObject({
    call: { units: [{ unitId: 'U12' }], lastCommentSequence: 1 },
    comments: [COMMENT],
    stateReturns: [STATE_RETURN],
    callerLocation: CALLER_LOCATION,
  });
});

test('an older item does not overwrite a call', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [{ ...CALL, priority: 1, updatedAt: getMinute(5) }] });

  await server.link.sendChanges({ calls: [{ ...CALL, priority: 4, updatedAt: getMinute(4) }] });

  expect((await officer.getCall()).priority).toBe(1);
});

test('clearing by dispatch releases the units', async ({ server, officer }) => {
  await dispatchUnit(server);

  const counts = await server.link.sendChanges({ calls: [CLEARED_CALL] });

  expect(counts).toEqual({ added: 0, changed: 1, unchanged: 0 });
  expect((await officer.getCalls()).calls).toEqual([]);
  expect(await officer.getUnit()).toMatchObject({
    status: 'available',
    statusChangedAt: getMinute(10),
  });
});

test('a later item without clearedAt does not reopen', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [CLEARED_CALL] });

  await server.link.sendChanges({ calls: [{ ...CALL, nature: 'False alarm' }] });

  expect(await officer.getCall()).toMatchObject({
    state: 'cleared',
    disposition: 'GOA',
    nature: 'False alarm',
  });
});

test('an assignment to a cleared call leaves the unit available', async ({ server, officer }) => {
  await server.link.sendChanges({ units: [UNIT], calls: [CLEARED_CALL] });

  await server.link.sendChanges({ assignments: [buildStatus('dispatched', 11)] });

  expect((await officer.getCall()).units).toEqual([]);
  expect((await officer.getUnit())?.status).toBe('available');
});

test('reopening leaves the old assignments released', async ({ server, officer }) => {
  await dispatchUnit(server);
  await server.link.sendChanges({ calls: [CLEARED_CALL] });

  await server.link.sendChanges({ calls: [{ ...CLEARED_CALL, reopenedAt: getMinute(11) }] });

  expect(await officer.getCall()).toMatchObject({
    state: 'pending',
    clearedAt: null,
    disposition: null,
  });
  expect(await officer.listTimelineKinds()).toEqual([
    'created',
    'dispatched',
    'cleared',
    'reopened',
  ]);
});

test('a removed call is gone and releases its units', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [CALL], assignments: [buildStatus('onscene', 1)] });

  await server.link.sendChanges({ removed: [{ list: 'calls', id: 'C1' }] });

  expect((await officer.get('/calls/C1')).status).toBe(404);
  expect((await officer.get('/me/calls')).body.calls).toEqual([]);
  expect((await officer.getUnit())?.status).toBe('available');
});

test('an older item does not restore a removed call', async ({ server, officer }) => {
  await server.link.sendChanges({ removed: [{ list: 'calls', id: 'C1' }] });

  await server.link.sendChanges({ calls: [{ ...CALL, updatedAt: getMinute(0) }] });

  expect((await officer.getCalls()).calls).toEqual([]);
});

test('a removal that overtakes its call releases the units', async ({ server, officer }) => {
  await server.link.sendChanges({ units: [UNIT], assignments: [buildStatus('dispatched', 1)] });

  await server.link.sendChanges({
    removed: [{ list: 'calls', id: 'C1', updatedAt: getMinute(5) }],
  });

  expect((await officer.getUnit())?.statusChangedAt).toBe(getMinute(5));
});

test('a zone first met in a call is created', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [buildCall('C2', { zoneId: 'Z9' })] });

  expect((await officer.get('/agency')).body.zones).toContainEqual({ id: 'Z9', name: 'Z9' });
});

test('a zone’s own item names it, however old the item is', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [buildCall('C2', { zoneId: 'Z9' })] });

  await server.link.sendChanges({ zones: [{ id: 'Z9', name: 'Docks', updatedAt: getMinute(0) }] });

  expect((await officer.get('/agency')).body.zones).toContainEqual({ id: 'Z9', name: 'Docks' });
});

test('a change of the agency’s timers reaches clients as events', async ({ server, officer }) => {
  await dispatchUnit(server);
  const watcher = await watchBoard(server, officer, ['C1']);

  await server.database.transaction().execute(async (transaction) => {
    await lockBoard(transaction);
    const statusTimers = { ...DEFAULT_STATUS_TIMERS, dispatched: 7 };
    await transaction.updateTable('agency').set({ statusTimers }).execute();
    await refreshBoard(transaction, server.clock.getNow());
  });

  expect(await watcher.verifyNewEvents()).toMatchObject([
    { payload: { call: { units: [{ timerMinutes: 7 }] } } },
    { payload: { unit: { timerMinutes: 7 } } },
  ]);
});

test.for([
  ['gzip, br', 'gzip'],
  ['identity', null],
  ['gzip;q=0', null],
] as const)(
  'a snapshot for Accept-Encoding "%s" is encoded as %s',
  async ([accepted, expected], { server, officer }) => {
    const headers = { authorization: `Bearer ${officer.token}`, 'accept-encoding': accepted };

    const response = await fetch(`${server.url}/calls`, { headers });

    expect(response.headers.get('content-encoding')).toBe(expected);
    expect(await response.json()).toEqual({ revision: 0, calls: [] });
  },
);
