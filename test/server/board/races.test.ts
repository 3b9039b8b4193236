import { randomUUID } from 'node:crypto';
import type { LinkChanges } from '@watchlamp/contract/link/changes';
import { lockBoard } from '@watchlamp/server/board/boardLock';
import type { Transaction } from '@watchlamp/server/database/schema';
import { applyLinkChanges } from '@watchlamp/server/link/applyLinkChanges';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildInvolvement, buildWarning } from '../../support/recordItems';
import type { TestServer } from '../../support/testServer';
import {
  addOfficer,
  buildStatus,
  CALL,
  dispatchUnit,
  getMinute,
  listActions,
  test,
} from './support';

const BACKUP_DISPATCH = { assignments: [buildStatus('dispatched', 2, { unitId: 'U7' })] };
const WARRANT_PARTS = {
  call: { calls: [{ ...CALL, incidentId: 'I1' }] },
  warrant: { warnings: [buildWarning(['person', 'P1'])] },
  involvement: {
    involvements: [buildInvolvement(['person', 'P1'], 'Suspect', ['incident', 'I1'])],
  },
} satisfies Record<string, LinkChanges>;

const BLOCKED_QUERIES = sql`
  select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Commits `firstWrite` only once every request is waiting for one of its locks. */
async function raceRequests<Reply>(
  { database }: TestServer,
  firstWrite: (transaction: Transaction) => Promise<unknown>,
  startRequests: () => Promise<Reply>[],
) {
  const requests = await database.transaction().execute(async (transaction) => {
    await firstWrite(transaction);
    const startedRequests = startRequests();
    await expect
      .poll(async () => (await BLOCKED_QUERIES.execute(database)).rows)
      .toHaveLength(startedRequests.length);
    return startedRequests;
  });
  return Promise.all(requests);
}

const createLinkWrite = (changes: LinkChanges) => (transaction: Transaction) =>
  applyLinkChanges(transaction, changes, new Date());

test.for([
  ['warrant', 'call', 'involvement'],
  ['call', 'warrant', 'involvement'],
  ['warrant', 'involvement', 'call'],
] as const)(
  'an uncommitted %s and a concurrent %s produce the badge',
  async ([first, second, existing], { server, officer }) => {
    await server.link.sendChanges(WARRANT_PARTS[existing]);

    await raceRequests(server, createLinkWrite(WARRANT_PARTS[first]), () => [
      server.link.sendChanges(WARRANT_PARTS[second]),
    ]);

    expect((await officer.getCall()).badges).toEqual([{ kind: 'warrant', via: 'Suspect' }]);
  },
);

test('keep-alives, unrelated records and reads do not wait for the board lock', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges(WARRANT_PARTS.call);

  await server.database.transaction().execute(async (transaction) => {
    await lockBoard(transaction);

    await server.link.sendChanges({});
    expect((await server.link.sendChanges(WARRANT_PARTS.warrant)).added).toBe(1);
    expect((await officer.getCalls()).calls).toEqual([await officer.getCall()]);
  });
});

test('an uncommitted record import does not delay a dispatch', async ({ server, officer }) => {
  await server.database.transaction().execute(async (transaction) => {
    await createLinkWrite(WARRANT_PARTS.warrant)(transaction);

    await dispatchUnit(server);
    expect((await officer.post('/calls/C1/arrive')).status).toBe(200);
  });
});

test('simultaneous retries store one comment', async ({ server, officer }) => {
  await dispatchUnit(server);
  const body = { id: randomUUID(), text: 'Rear door open' };

  const replies = await raceRequests(server, lockBoard, () =>
    Array.from({ length: 3 }, () => officer.post('/calls/C1/comments', body)),
  );

  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
  expect(await listActions(server)).toHaveLength(1);
});

test('of two simultaneous dispositions, one stands and one is refused', async ({
  server,
  officer,
}) => {
  const partner = await addOfficer(server, 'chen', { unitId: 'U7' });
  await dispatchUnit(server);
  await server.link.sendChanges(BACKUP_DISPATCH);

  const replies = await raceRequests(server, lockBoard, () => [
    officer.post('/calls/C1/clear', { disposition: 'RPT' }),
    partner.post('/calls/C1/clear', { disposition: 'GOA' }),
  ]);

  const { disposition } = await officer.getCall();
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  expect(await listActions(server)).toMatchObject([{ kind: 'clear', disposition }]);
});

test('a unit that joins during a clear makes it fail', async ({ server, officer }) => {
  await dispatchUnit(server);

  const [reply] = await raceRequests(server, createLinkWrite(BACKUP_DISPATCH), () => [
    officer.post('/calls/C1/clear', { disposition: 'RPT', seenUnitIds: ['U12'] }),
  ]);

  expect(reply?.body.error.code).toBe('units_changed');
});

test('an arrival during a clearing leaves no unit on the call', async ({ server, officer }) => {
  await dispatchUnit(server);
  const clearing = createLinkWrite({ calls: [{ ...CALL, clearedAt: getMinute(5) }] });

  const [reply] = await raceRequests(server, clearing, () => [officer.post('/calls/C1/arrive')]);

  expect(reply?.body.error.code).toBe('call_cleared');
  expect((await officer.getUnit())?.status).toBe('available');
});
