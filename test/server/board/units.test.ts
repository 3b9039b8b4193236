import { refreshBoard } from '@watchlamp/server/board/publishChanges';
import { pruneUnitFacts } from '@watchlamp/server/board/unitFacts';
import { expect } from 'vitest';
import { buildCall } from '../../support/linkItems';
import {
  addOfficer,
  buildStatus,
  CALL,
  dispatchUnit,
  getMinute,
  listActions,
  test,
  UNIT,
} from './support';

const SECOND_DISPATCH = {
  calls: [buildCall('C2')],
  assignments: [buildStatus('dispatched', 5, { callId: 'C2' })],
};

test('a unit first met in an assignment takes the zone of its first call', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({ calls: [CALL], assignments: [buildStatus('dispatched', 1)] });

  await server.link.sendChanges({ ...SECOND_DISPATCH, calls: [buildCall('C2', { zoneId: 'B' })] });

  expect((await officer.getUnit())?.zoneId).toBe('A');
});

test('a unit that is not on the roster follows its call’s corrected zone', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({ calls: [CALL], assignments: [buildStatus('dispatched', 1)] });

  await server.link.sendChanges({ calls: [{ ...CALL, zoneId: 'B' }] });

  expect((await officer.getUnit())?.zoneId).toBe('B');
});

test('the older of two equally advanced assignments is current', async ({ server, officer }) => {
  await server.link.sendChanges(SECOND_DISPATCH);
  await dispatchUnit(server);

  expect((await officer.getUnit())?.currentCallId).toBe('C1');
});

test('the most advanced assignment is current', async ({ server, officer }) => {
  await dispatchUnit(server);
  await server.link.sendChanges(SECOND_DISPATCH);

  await officer.post('/calls/C2/enroute');

  expect(await officer.getUnit()).toMatchObject({ currentCallId: 'C2', status: 'enroute' });
});

test('clearing one call leaves the unit on the other', async ({ server, officer }) => {
  await dispatchUnit(server);
  await server.link.sendChanges(SECOND_DISPATCH);

  await officer.post('/calls/C1/clear', { disposition: 'RPT' });

  expect(await officer.getUnit()).toMatchObject({ currentCallId: 'C2', status: 'dispatched' });
});

test('a resent roster does not restart the status', async ({ server, officer }) => {
  await server.link.sendChanges({ units: [{ ...UNIT, inService: false }] });

  await server.link.sendChanges({ units: [{ id: 'U12', zoneId: 'B', inService: false }] });

  expect(await officer.getUnit()).toMatchObject({
    status: 'outofservice',
    statusChangedAt: getMinute(0),
  });
});

test('pruning repeated roster reports leaves the unit as it was', async ({ server, officer }) => {
  const units = [true, true, true, false, false, false, false].map((inService, minute) => ({
    ...UNIT,
    inService,
    updatedAt: getMinute(minute),
  }));
  await server.link.sendChanges({ units });
  const before = await officer.getUnits();

  await pruneUnitFacts(server.database, new Date());
  await server.database
    .transaction()
    .execute((transaction) => refreshBoard(transaction, new Date()));

  expect(await server.database.selectFrom('unitFacts').selectAll().execute()).toHaveLength(4);
  expect(await officer.getUnits()).toEqual(before);
});

test('a removed unit leaves the board and its calls', async ({ server, officer }) => {
  await dispatchUnit(server);

  await server.link.sendChanges({ removed: [{ list: 'units', id: 'U12' }] });

  expect(await officer.getUnit()).toBeUndefined();
  expect((await officer.getCall()).state).toBe('pending');
});

test('older items do not restore a removed unit', async ({ server, officer }) => {
  await server.link.sendChanges({ removed: [{ list: 'units', id: 'U12' }] });

  await dispatchUnit(server);

  expect(await officer.getUnit()).toBeUndefined();
});

test('a dispatch after its removal creates the unit again', async ({ server, officer }) => {
  await server.link.sendChanges({
    removed: [{ list: 'units', id: 'U12', updatedAt: getMinute(4) }],
  });

  await server.link.sendChanges(SECOND_DISPATCH);

  expect((await officer.getUnit())?.currentCallId).toBe('C2');
});

test('each change of the unit’s status reaches the link once', async ({ server, officer }) => {
  await server.link.sendChanges({ units: [UNIT] });

  for (const status of ['outofservice', 'outofservice', 'available', 'available']) {
    expect((await officer.post('/me/unit/status', { status })).body.status).toBe(status);
  }

  expect(await listActions(server)).toMatchObject([
    { kind: 'unitStatus', unitId: 'U12', status: 'outofservice' },
    { kind: 'unitStatus', unitId: 'U12', status: 'available' },
  ]);
});

test.for([
  ['an older in-service report', { ...UNIT, inService: true }],
  ['a newer item without inService', { id: 'U12', zoneId: 'A' }],
] as const)('%s does not undo out of service', async ([, unit], { server, officer }) => {
  await server.link.sendChanges({ units: [UNIT] });
  await officer.post('/me/unit/status', { status: 'outofservice' });

  await server.link.sendChanges({ units: [unit] });

  expect((await officer.getUnit())?.status).toBe('outofservice');
});

test('a unit dispatched while out of service is available afterward', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({ units: [{ ...UNIT, inService: false }] });
  await dispatchUnit(server);

  await officer.post('/calls/C1/clear', { disposition: 'RPT' });

  expect((await officer.getUnit())?.status).toBe('available');
});

test('out of service after a call dates from its first report since', async ({
  server,
  officer,
}) => {
  const reportOutOfService = (minute: number) =>
    server.link.sendChanges({
      units: [{ ...UNIT, inService: false, updatedAt: getMinute(minute) }],
    });
  await reportOutOfService(0);
  await server.link.sendChanges({
    calls: [CALL],
    assignments: [buildStatus('dispatched', 1), buildStatus('available', 2)],
  });

  await reportOutOfService(10);
  await reportOutOfService(20);

  expect(await officer.getUnit()).toMatchObject({
    status: 'outofservice',
    statusChangedAt: getMinute(10),
  });
});

test('out of service is refused on a call', async ({ server, officer }) => {
  await dispatchUnit(server);

  const reply = await officer.post('/me/unit/status', { status: 'outofservice' });

  expect(reply.status).toBe(409);
  expect(reply.body.error.message).toBe(
    'U12 is still on call 27-C1. Clear or leave that call first.',
  );
});

test('a check-in on a call shows on the unit, the call and the link', async ({
  server,
  officer,
}) => {
  await dispatchUnit(server);

  const { checkedInAt } = (await officer.post('/me/unit/check-in')).body;

  const { call, timeline } = await officer.getDetail();
  expect(call.units).toMatchObject([{ checkedInAt, statusChangedAt: getMinute(1) }]);
  expect(timeline.at(-1)).toEqual({ kind: 'checkedIn', at: checkedInAt, unitId: 'U12' });
  expect(await listActions(server)).toMatchObject([{ kind: 'checkIn', callId: 'C1' }]);
});

test('a unit on no call can check in', async ({ server, officer }) => {
  await server.link.sendChanges({ units: [UNIT] });

  const { checkedInAt } = (await officer.post('/me/unit/check-in')).body;

  expect(await listActions(server)).toMatchObject([
    { kind: 'checkIn', callId: null, at: checkedInAt },
  ]);
});

test('a check-in is refused for a unit that dispatch does not list', async ({ officer }) => {
  expect((await officer.post('/me/unit/check-in')).body.error.code).toBe('unit_not_found');
});

test('a check-in is refused for a user without a unit', async ({ server }) => {
  const supervisor = await addOfficer(server, 'okafor');

  expect((await supervisor.post('/me/unit/check-in')).body.error.code).toBe('no_unit');
});

test('recent calls are those left in the last 24 hours, newest first', async ({
  server,
  officer,
}) => {
  const releaseMinutes = { expired: -24 * 60, older: 10, newer: 20 };
  for (const [callId, minute] of Object.entries(releaseMinutes)) {
    await server.link.sendChanges({
      calls: [buildCall(callId, { clearedAt: getMinute(minute) })],
      assignments: [buildStatus('dispatched', minute - 5, { callId })],
    });
  }
  await dispatchUnit(server);

  expect((await officer.get('/me/calls')).body.calls).toMatchObject([
    { id: 'newer', assignedAt: getMinute(15), releasedAt: getMinute(20) },
    { id: 'older' },
  ]);
});
