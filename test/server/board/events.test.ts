import { randomUUID } from 'node:crypto';
import type { LinkChanges } from '@watchlamp/contract/link/changes';
import { expect } from 'vitest';
import { buildCall } from '../../support/linkItems';
import { connectSocketRecorder } from '../../support/socketRecorder';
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
} from './support';

const CLEARED_CALL = buildCall('C0', { createdAt: getMinute(-9), clearedAt: getMinute(-5) });
const HAZARD = { id: 'H1', address: CALL.address, text: 'Aggressive dog' };
const EXISTING_DATA = {
  calls: [CLEARED_CALL],
  units: [{ id: 'U7', zoneId: 'A' }],
  comments: [COMMENT],
  stateReturns: [STATE_RETURN],
  callerLocations: [CALLER_LOCATION],
  hazards: [HAZARD],
};

const LINK_WRITES: Record<string, LinkChanges> = {
  'a new call': { calls: [buildCall('C2')] },
  'a new call with a unit and a comment': {
    calls: [buildCall('C2')],
    assignments: [buildStatus('dispatched', 5, { callId: 'C2', unitId: 'U7' })],
    comments: [{ ...COMMENT, id: 'M2', callId: 'C2' }],
  },
  'an earlier call at the address': { calls: [{ ...CLEARED_CALL, id: 'C9' }] },
  'an edited call': { calls: [{ ...CALL, priority: 1 }] },
  'a corrected address': { calls: [{ ...CALL, address: '9 Elm St' }] },
  'a corrected creation time': { calls: [{ ...CALL, createdAt: getMinute(-1) }] },
  'a cleared call': { calls: [{ ...CALL, clearedAt: getMinute(9) }] },
  'a reopened call': { calls: [{ ...CLEARED_CALL, reopenedAt: getMinute(9) }] },
  'a removed call': { removed: [{ list: 'calls', id: 'C1' }] },
  'a removed earlier call': { removed: [{ list: 'calls', id: 'C0' }] },
  'a status': { assignments: [buildStatus('onscene', 5)] },
  'a late status': { assignments: [buildStatus('enroute', 0)] },
  'a release': { assignments: [buildStatus('available', 5)] },
  'a new unit': { units: [{ id: 'U3', zoneId: 'A' }] },
  'a unit out of service': { units: [{ id: 'U7', zoneId: 'A', inService: false }] },
  'a removed unit': { removed: [{ list: 'units', id: 'U12' }] },
  'a new comment': { comments: [{ ...COMMENT, id: 'M2', createdAt: getMinute(1) }] },
  'a comment on a cleared call': { comments: [{ ...COMMENT, id: 'M2', callId: 'C0' }] },
  'an edited comment': { comments: [{ ...COMMENT, text: 'Correction' }] },
  'a comment moved to another call': { comments: [{ ...COMMENT, callId: 'C0' }] },
  'a removed comment': { removed: [{ list: 'comments', id: 'M1' }] },
  'a state return': { stateReturns: [{ ...STATE_RETURN, id: 'S2' }] },
  'a state return moved to another call': { stateReturns: [{ ...STATE_RETURN, callId: 'C0' }] },
  'a removed state return': { removed: [{ list: 'stateReturns', id: 'S1' }] },
  'a new caller location': { callerLocations: [{ ...CALLER_LOCATION, uncertaintyMeters: 5 }] },
  'a removed caller location': { removed: [{ list: 'callerLocations', id: 'C1' }] },
  'an edited hazard': { hazards: [{ ...HAZARD, text: 'Two dogs' }] },
  'a removed hazard': { removed: [{ list: 'hazards', id: 'H1' }] },
};

test.for(Object.entries(LINK_WRITES))(
  'events lead from the old snapshots to the new ones after %s',
  async ([, changes], { server, officer }) => {
    await dispatchUnit(server);
    await server.link.sendChanges(EXISTING_DATA);
    const watcher = await watchBoard(server, officer, ['C0', 'C1']);

    await server.link.sendChanges(changes);

    expect(await watcher.verifyNewEvents()).not.toEqual([]);
  },
);

const FIELD_WRITES: [string, unknown?][] = [
  ['/calls/C1/delivered'],
  ['/calls/C1/acknowledge'],
  ['/calls/C1/enroute'],
  ['/calls/C1/arrive'],
  ['/calls/C1/leave'],
  ['/calls/C1/clear', { disposition: 'RPT' }],
  ['/calls/C1/comments', { id: randomUUID(), text: 'Rear door open' }],
  ['/me/unit/check-in'],
];

test.for(FIELD_WRITES)(
  'events lead from the old snapshots to the new ones after POST %s',
  async ([path, body], { server, officer }) => {
    await dispatchUnit(server);
    await server.link.sendChanges({ calls: [buildCall('C2')] });
    const watcher = await watchBoard(server, officer, ['C1', 'C2']);

    await officer.post(path, body);

    expect(await watcher.verifyNewEvents()).not.toEqual([]);
  },
);

test('events lead to the new snapshots after a unit status', async ({ server, officer }) => {
  await server.link.sendChanges({ units: [{ id: 'U12', zoneId: 'B' }] });
  const watcher = await watchBoard(server, officer, []);

  await officer.post('/me/unit/status', { status: 'outofservice' });

  expect(await watcher.verifyNewEvents()).toMatchObject([{ name: 'unit:updated' }]);
});

test('a comment produces one event', async ({ server, officer }) => {
  await dispatchUnit(server);
  const watcher = await watchBoard(server, officer, ['C1']);

  await server.link.sendChanges({ comments: [COMMENT] });

  expect(await watcher.verifyNewEvents()).toMatchObject([{ name: 'comment:added' }]);
});

test('a repeated request produces no event and counts as unchanged', async ({
  server,
  officer,
}) => {
  const changes = { ...EXISTING_DATA, calls: [CALL], assignments: [buildStatus('enroute', 1)] };
  await server.link.sendChanges(changes);
  const { revision } = await officer.getCalls();

  const counts = await server.link.sendChanges(changes);

  expect(counts).toEqual({ added: 0, changed: 0, unchanged: 7 });
  expect((await officer.getCalls()).revision).toBe(revision);
});

test('a call that arrives already cleared is not broadcast', async ({ server, officer }) => {
  await server.link.sendChanges({
    calls: [CLEARED_CALL],
    comments: [{ ...COMMENT, callId: 'C0' }],
  });

  expect(await officer.getCalls()).toEqual({ revision: 0, calls: [] });
  expect((await officer.getDetail('C0')).comments).toHaveLength(1);
});

test('a request of 5,000 items yields consecutive revisions', async ({ server, officer }) => {
  const recorder = await connectSocketRecorder(server.url, officer.token);
  const calls = Array.from({ length: 2500 }, (_, index) => buildCall(`C${index}`));
  const assignments = calls.map(({ id }) => buildStatus('enroute', 1, { callId: id, unitId: id }));

  await server.link.sendChanges({ calls, assignments });

  await expect.poll(() => recorder.listPayloads('unit:updated').length).toBe(2500);
  const revisions = recorder.listBoardEvents().map((event) => event.payload.revision);
  expect(revisions).toEqual(Array.from({ length: 5000 }, (_, index) => index + 1));
});
