import { expect } from 'vitest';
import {
  addOfficer,
  buildStatus,
  CALL,
  dispatchUnit,
  getMinute,
  getMinutesFromNow,
  listActions,
  test,
} from './support';

const CLEARING = { disposition: 'RPT' };
const BACKUP_DISPATCH = { assignments: [buildStatus('dispatched', 2, { unitId: 'U7' })] };
const ACTIONS = [
  {
    path: 'delivered',
    audit: 'call.delivery',
    action: { kind: 'delivery', delivery: 'delivered' },
  },
  {
    path: 'acknowledge',
    audit: 'call.delivery',
    action: { kind: 'delivery', delivery: 'acknowledged' },
  },
  { path: 'enroute', audit: 'call.status', action: { kind: 'status', status: 'enroute' } },
  { path: 'arrive', audit: 'call.status', action: { kind: 'status', status: 'onscene' } },
  { path: 'leave', audit: 'call.status', action: { kind: 'status', status: 'available' } },
  { path: 'clear', audit: 'call.clear', action: { kind: 'clear', ...CLEARING }, body: CLEARING },
];

test.for(ACTIONS)(
  '$path takes effect once when repeated',
  async ({ path, audit, action, body }, { server, officer }) => {
    await dispatchUnit(server);
    const firstReply = await officer.post(`/calls/C1/${path}`, body);
    const { revision } = await officer.getCalls();

    const secondReply = await officer.post(`/calls/C1/${path}`, body);

    expect(secondReply).toMatchObject({ status: 200, body: firstReply.body });
    expect((await officer.getCalls()).revision).toBe(revision);
    expect(await listActions(server)).toMatchObject([
      { ...action, userId: 'diaz', callId: 'C1', unitId: 'U12' },
    ]);
    expect(await server.listAuditEntries(audit)).toMatchObject([
      { actorId: 'diaz', targetId: 'C1', targetLabel: '27-C1' },
    ]);
  },
);

test('every action is refused for a unit that was never on the call', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({ calls: [CALL], ...BACKUP_DISPATCH });

  for (const { path, body } of ACTIONS) {
    expect((await officer.post(`/calls/C1/${path}`, body)).body.error.code).toBe('not_assigned');
  }
});

test('every action is refused for an unknown call', async ({ officer }) => {
  for (const { path, body } of ACTIONS) {
    expect((await officer.post(`/calls/C9/${path}`, body)).status).toBe(404);
  }
});

test('leave and clear need the clearCall permission', async ({ server }) => {
  const trainee = await addOfficer(server, 'lee', { unitId: 'U12', permissions: ['addComment'] });
  await dispatchUnit(server);

  expect((await trainee.post('/calls/C1/leave')).status).toBe(403);
  expect((await trainee.post('/calls/C1/clear', CLEARING)).status).toBe(403);
});

test('a status and a delivery never move backward', async ({ server, officer }) => {
  await dispatchUnit(server);
  await officer.post('/calls/C1/arrive');

  await officer.post('/calls/C1/enroute');
  await officer.post('/calls/C1/delivered');

  expect((await officer.getCall()).units).toMatchObject([
    { status: 'onscene', delivery: 'acknowledged' },
  ]);
});

test('a status that dispatch already set still acknowledges', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [CALL], assignments: [buildStatus('enroute', 2)] });

  const { units } = (await officer.post('/calls/C1/enroute')).body;

  expect(units).toMatchObject([{ statusChangedAt: getMinute(2), delivery: 'acknowledged' }]);
});

test('a unit sent back to a call that it left has a new assignment', async ({
  server,
  officer,
}) => {
  await dispatchUnit(server);
  await officer.post('/calls/C1/arrive');
  await officer.post('/calls/C1/leave');
  const at = getMinutesFromNow(1);

  await server.link.sendChanges({ assignments: [buildStatus('dispatched', 0, { at })] });

  expect((await officer.getCall()).units).toMatchObject([
    { status: 'dispatched', assignedAt: at, delivery: 'notReached' },
  ]);
});

test('older statuses from dispatch do not undo a field status', async ({ server, officer }) => {
  await dispatchUnit(server);
  const { units } = (await officer.post('/calls/C1/arrive')).body;

  await server.link.sendChanges({
    assignments: [buildStatus('enroute', 2), buildStatus('available', 3)],
  });

  expect((await officer.getCall()).units).toEqual(units);
});

test('an older clearing from dispatch does not replace the officer’s', async ({
  server,
  officer,
}) => {
  await dispatchUnit(server);
  await officer.post('/calls/C1/clear', CLEARING);

  await server.link.sendChanges({
    calls: [{ ...CALL, clearedAt: getMinute(5), disposition: 'GOA' }],
  });

  expect((await officer.getCall()).disposition).toBe('RPT');
});

test('field statuses keep their order when dispatch’s clock is ahead', async ({
  server,
  officer,
}) => {
  const assignments = [buildStatus('dispatched', 0, { at: getMinutesFromNow(10) })];
  await server.link.sendChanges({ calls: [CALL], assignments });

  await officer.post('/calls/C1/enroute');
  await officer.post('/calls/C1/arrive');
  await officer.post('/calls/C1/clear', CLEARING);

  expect(await officer.listTimelineKinds()).toEqual([
    'created',
    'dispatched',
    'enroute',
    'onscene',
    'cleared',
  ]);
});

test('a delayed status from a clock that is ahead does not undo an arrival', async ({
  server,
  officer,
}) => {
  const dispatched = buildStatus('dispatched', 0, { at: getMinutesFromNow(10) });
  const delayed = buildStatus('enroute', 0, { at: getMinutesFromNow(11) });
  await server.link.sendChanges({ calls: [CALL], assignments: [dispatched] });
  server.clock.advanceMinutes(2);
  await officer.post('/calls/C1/arrive');

  await server.link.sendChanges({ assignments: [delayed] });

  expect((await officer.getUnit())?.status).toBe('onscene');
});

test('an echoed status changes nothing', async ({ server, officer }) => {
  await dispatchUnit(server);
  await officer.post('/calls/C1/arrive');
  const before = await officer.getDetail();
  const [action] = await listActions(server);

  const counts = await server.link.sendChanges({
    assignments: [buildStatus('onscene', 0, { at: action?.at })],
  });

  expect(counts.unchanged).toBe(1);
  expect(await officer.getDetail()).toEqual(before);
});

test('clear releases every unit and changes no zone', async ({ server, officer }) => {
  await dispatchUnit(server);
  await server.link.sendChanges(BACKUP_DISPATCH);

  const reply = await officer.post('/calls/C1/clear', { ...CLEARING, seenUnitIds: ['U12', 'U7'] });

  expect(reply.body).toMatchObject({ state: 'cleared', disposition: 'RPT', units: [] });
  expect((await officer.getUnits()).units).toMatchObject([
    { id: 'U12', status: 'available', zoneId: 'B', currentCallId: null },
    { id: 'U7', status: 'available', zoneId: 'A', currentCallId: null },
  ]);
});

test('leave releases the user’s unit only', async ({ server, officer }) => {
  await dispatchUnit(server);
  await server.link.sendChanges(BACKUP_DISPATCH);

  const reply = await officer.post('/calls/C1/leave');

  expect(reply.body).toMatchObject({ state: 'active', units: [{ unitId: 'U7' }] });
});

test('clear is refused if an unseen unit has joined', async ({ server, officer }) => {
  await dispatchUnit(server);
  await server.link.sendChanges(BACKUP_DISPATCH);

  const reply = await officer.post('/calls/C1/clear', { ...CLEARING, seenUnitIds: ['U12'] });

  expect(reply.status).toBe(409);
  expect(reply.body.error).toEqual({
    code: 'units_changed',
    message: expect.stringContaining('U7'),
  });
});

test('clear is refused with a disposition that the agency lacks', async ({ server, officer }) => {
  await dispatchUnit(server);

  const reply = await officer.post('/calls/C1/clear', { disposition: 'XYZ' });

  expect(reply.body.error.code).toBe('unknown_disposition');
});

test('an agency without dispositions accepts any', async ({ server, officer }) => {
  await dispatchUnit(server);
  await server.link.sendChanges({
    removed: ['RPT', 'GOA'].map((id) => ({ list: 'dispositions', id })),
  });

  const reply = await officer.post('/calls/C1/clear', { disposition: 'XYZ' });

  expect(reply.body.disposition).toBe('XYZ');
});

test('arrive on a cleared call says how it was cleared', async ({ server, officer }) => {
  await dispatchUnit(server);
  await server.link.sendChanges({
    calls: [{ ...CALL, clearedAt: getMinute(5), disposition: 'GOA' }],
  });

  const reply = await officer.post('/calls/C1/arrive');

  expect(reply.body.error.message).toBe('This call has already been cleared as GOA.');
});
