import type { LinkItem } from '@watchlamp/contract/link/changes';
import { describe, expect } from 'vitest';
import type { TestServer } from '../../support/testServer';
import { buildStatus, CALL, listActions, test } from './support';

type Status = LinkItem<'assignments'>['status'];

const LAG_MINUTES = 10;

function getMinutesAgo(server: TestServer, minutes: number) {
  return new Date(server.clock.getNow().getTime() - minutes * 60_000).toISOString();
}

/** Sends a status that is dated `lagMinutes` before its arrival, then lets a minute pass. */
async function sendStatus(server: TestServer, status: Status, lagMinutes = LAG_MINUTES) {
  const assignment = buildStatus(status, 0, { at: getMinutesAgo(server, lagMinutes) });
  await server.link.sendChanges({ calls: [CALL], assignments: [assignment] });
  server.clock.advanceMinutes(1);
  return assignment;
}

describe.for([
  ['behind', LAG_MINUTES],
  ['ahead', -LAG_MINUTES],
] as const)('with dispatch’s clock %s', ([, lagMinutes]) => {
  test.for(['enroute', 'arrive', 'leave'])(
    'a dispatch after %s takes effect',
    async (path, { server, officer }) => {
      await sendStatus(server, 'dispatched', lagMinutes);
      await officer.post(`/calls/C1/${path}`);
      server.clock.advanceMinutes(1);

      await sendStatus(server, 'dispatched', lagMinutes);

      expect((await officer.getUnit())?.status).toBe('dispatched');
    },
  );

  test('a release follows the field statuses before it', async ({ server, officer }) => {
    await sendStatus(server, 'dispatched', lagMinutes);
    await officer.post('/calls/C1/enroute');
    await officer.post('/calls/C1/arrive');
    server.clock.advanceMinutes(1);

    await sendStatus(server, 'available', lagMinutes);

    expect(await officer.listTimelineKinds()).toEqual([
      'created',
      'dispatched',
      'enroute',
      'onscene',
      'available',
    ]);
  });

  test('a reopening after a field clear takes effect', async ({ server, officer }) => {
    await sendStatus(server, 'dispatched', lagMinutes);
    await officer.post('/calls/C1/clear', { disposition: 'RPT' });
    server.clock.advanceMinutes(1);

    const reopenedAt = getMinutesAgo(server, lagMinutes);
    await server.link.sendChanges({ calls: [{ ...CALL, reopenedAt }] });

    expect((await officer.getCall()).state).toBe('pending');
  });

  test('a delayed release does not undo an arrival', async ({ server, officer }) => {
    await sendStatus(server, 'dispatched', lagMinutes);
    const delayed = buildStatus('available', 0, { at: getMinutesAgo(server, lagMinutes) });
    server.clock.advanceMinutes(0.25);
    await officer.post('/calls/C1/arrive');

    await server.link.sendChanges({ assignments: [delayed] });

    expect((await officer.getUnit())?.status).toBe('onscene');
  });

  test('a replayed dispatch does not undo a leave', async ({ server, officer }) => {
    const dispatch = await sendStatus(server, 'dispatched', lagMinutes);
    await officer.post('/calls/C1/leave');

    await server.link.sendChanges({ assignments: [dispatch] });

    expect((await officer.getUnit())?.status).toBe('available');
  });

  test('an echo of a leave does not undo the next dispatch', async ({ server, officer }) => {
    await sendStatus(server, 'dispatched', lagMinutes);
    await officer.post('/calls/C1/leave');
    server.clock.advanceMinutes(1);
    const { at } = await sendStatus(server, 'dispatched', lagMinutes);
    const [leave] = await listActions(server);

    await server.link.sendChanges({
      assignments: [buildStatus('available', 0, { at: leave?.at })],
    });

    expect((await officer.getCall()).units).toMatchObject([
      { assignedAt: at, delivery: 'notReached' },
    ]);
  });

  test('the officer can answer a second dispatch', async ({ server, officer }) => {
    await sendStatus(server, 'dispatched', lagMinutes);
    await officer.post('/calls/C1/leave');
    server.clock.advanceMinutes(1);
    await sendStatus(server, 'dispatched', lagMinutes);

    await officer.post('/calls/C1/enroute');

    expect((await officer.getUnit())?.status).toBe('enroute');
  });
});

test('a field status keeps the server’s time beside a clock that is behind', async ({
  server,
  officer,
}) => {
  await sendStatus(server, 'dispatched');
  await officer.post('/calls/C1/acknowledge');
  await sendStatus(server, 'enroute');
  const requestTime = server.clock.getNow().getTime();

  const [unit] = (await officer.post('/calls/C1/arrive')).body.units;

  expect(Date.parse(unit.statusChangedAt)).toBeGreaterThanOrEqual(requestTime);
});

describe('on a delayed link, an older status does not undo an arrival', () => {
  test.for([
    ['shrinks', LAG_MINUTES - 1],
    ['grows', LAG_MINUTES + 1],
  ] as const)('when the delay %s', async ([, lagMinutes], { server, officer }) => {
    await sendStatus(server, 'dispatched');
    await officer.post('/calls/C1/arrive');
    server.clock.advanceMinutes(2);

    await sendStatus(server, 'available', lagMinutes);

    expect((await officer.getUnit())?.status).toBe('onscene');
  });

  test('when the delay is steady, after a status that came on time', async ({
    server,
    officer,
  }) => {
    const at = getMinutesAgo(server, 0);
    await server.link.sendChanges({
      assignments: [buildStatus('dispatched', 0, { callId: 'C2', unitId: 'U7', at })],
    });
    server.clock.advanceMinutes(LAG_MINUTES + 5);
    await sendStatus(server, 'dispatched');
    await officer.post('/calls/C1/arrive');
    server.clock.advanceMinutes(1);

    await sendStatus(server, 'available');

    expect((await officer.getUnit())?.status).toBe('onscene');
  });

  test('when the delay is steady and the status is en route', async ({ server, officer }) => {
    await sendStatus(server, 'dispatched');
    await officer.post('/calls/C1/arrive');
    server.clock.advanceMinutes(1);

    await sendStatus(server, 'enroute');

    expect((await officer.getUnit())?.status).toBe('onscene');
  });
});
