import type { LinkChanges } from '@watchlamp/contract/link/changes';
import { lockCallWarnings } from '@watchlamp/server/board/boardLock';
import { hashJson } from '@watchlamp/server/board/deriveCall';
import { getCall, selectOpenCalls } from '@watchlamp/server/board/queries';
import { WARNED_RECORDS_SQL } from '@watchlamp/server/database/migrations/008-warned-records';
import { getIncidentWarnings } from '@watchlamp/server/records/incidentWarnings';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildCall } from '../../support/linkItems';
import { buildInvolvement, buildWarning } from '../../support/recordItems';
import { test } from '../../support/serverTest';
import type { TestServer } from '../../support/testServer';
import { readWarnedCopies } from '../../support/warnedCopies';

// Every list shares these ids, because an id is unique only within its type.
const id = fc.constantFrom('1', '2');
const type = fc.constantFrom('person', 'person', 'vehicle', 'property', 'incident');
const name = fc.constantFrom('Smith', 'Garcia-Lopez');
const generateItems = (fields) =>
  fc.array(fc.record({ id, ...fields }, { noNullPrototype: true }), { maxLength: 2 });
const upsertsArbitrary = fc.record(
  {
    persons: generateItems({ lastName: name }),
    vehicles: generateItems({ plate: fc.constantFrom('ABC123', 'XYZ789') }),
    properties: generateItems({ description: name }),
    warnings: generateItems({
      recordType: type,
      recordId: id,
      kind: fc.constant('warrant'),
      text: name,
    }),
    involvements: generateItems({
      id: fc.constantFrom(...'123456789'),
      fromType: type,
      fromId: id,
      toType: type,
      toId: id,
      role: name,
    }),
    incidents: generateItems({
      number: name,
      type: name,
      occurredAt: fc.constant('2026-01-05T09:00:00Z'),
    }),
  },
  { requiredKeys: [] },
);
const list = fc.constantFrom(
  'persons',
  'vehicles',
  'properties',
  'incidents',
  'warnings',
  'involvements',
);
const removalsArbitrary = fc.record({ removed: generateItems({ list }) });
// One list at a time, so that no other change of the request can hide a missed update.
const changesArbitrary = fc
  .oneof({ arbitrary: upsertsArbitrary, weight: 2 }, removalsArbitrary)
  .map((changes) =>
    Object.entries(changes).map(([key, items]) => ({ [key]: items }) as LinkChanges),
  );

const WANTED_OWNER = {
  persons: [{ id: 'P1', lastName: 'Garcia-Lopez' }],
  vehicles: [{ id: 'V1', plate: 'ABC123' }],
  properties: [{ id: 'X1', description: 'Pistol' }],
  involvements: [
    buildInvolvement(['person', 'P1'], 'Owner', ['vehicle', 'V1']),
    buildInvolvement(['property', 'X1'], 'Owner', ['person', 'P1']),
  ],
  warnings: [buildWarning(['person', 'P1'])],
};

test('the copies hold exactly the warned rows after any sequence of changes', async ({
  server,
}) => {
  for (const changes of fc.sample(changesArbitrary, { numRuns: 60, seed: 1 }).flat()) {
    await server.link.sendChanges(changes);

    const { copiedRows, expectedRows } = await readWarnedCopies(server.database);
    expect(copiedRows, JSON.stringify(changes)).toEqual(expectedRows);
  }
});

test('open calls publish their current warnings after any sequence of changes', async ({
  server,
}) => {
  const incidentIds = ['1', '2'];
  await server.link.sendChanges({
    calls: incidentIds.map((incidentId) => buildCall(incidentId, { incidentId })),
  });

  for (const changes of fc.sample(changesArbitrary, { numRuns: 200, seed: 2 }).flat()) {
    await server.link.sendChanges(changes);

    const warnings = await getIncidentWarnings(server.database, incidentIds, new Date());
    const calls = await selectOpenCalls(server.database)
      .select('warningsHash')
      .orderBy('id')
      .execute();
    expect(calls, JSON.stringify(changes)).toEqual(
      incidentIds.map((incidentId) => ({ warningsHash: hashJson(warnings.get(incidentId)) })),
    );
  }
});

/** No request commits until all of them have started, in the order of `requests`. */
async function sendOverlapping(server: TestServer, requests: LinkChanges[]) {
  const waitingSessions = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const replies: Promise<unknown>[] = [];
  await server.database.transaction().execute(async (transaction) => {
    await lockCallWarnings(transaction);
    for (const changes of requests) {
      replies.push(server.link.sendChanges(changes));
      await expect
        .poll(async () => (await waitingSessions.execute(server.database)).rows)
        .toHaveLength(replies.length);
    }
  });
  await Promise.all(replies);
}

test('records and their warning are copied when they arrive concurrently', async ({ server }) => {
  const requests = Object.entries(WANTED_OWNER).map(([list, items]) => ({ [list]: items }));

  await sendOverlapping(server, requests);

  const { copiedRows, expectedRows } = await readWarnedCopies(server.database);
  expect(copiedRows).toEqual(expectedRows);
});

test('a warning that is moved concurrently leaves no badge on its first call', async ({
  server,
}) => {
  await server.link.sendChanges({ calls: [buildCall('C1', { incidentId: 'I1' })] });

  await sendOverlapping(server, [
    { warnings: [buildWarning(['incident', 'I1'], { id: 'W1' })] },
    { warnings: [buildWarning(['incident', 'I2'], { id: 'W1' })] },
  ]);

  expect((await getCall(server.database, 'C1')).badges).toEqual([]);
});

test('the migration copies the warned rows that are already stored', async ({ server }) => {
  await server.link.sendChanges(WANTED_OWNER);
  await server.link.sendChanges({
    persons: [{ id: 'P2', lastName: 'Smith' }],
    involvements: [buildInvolvement(['person', 'P1'], 'Parent of', ['person', 'P2'])],
  });
  await sql`
    drop table warned_persons, warned_alternate_names, warned_vehicles, warned_properties
  `.execute(server.database);

  await sql.raw(WARNED_RECORDS_SQL).execute(server.database);

  const { copiedRows, expectedRows } = await readWarnedCopies(server.database);
  expect(copiedRows).toEqual(expectedRows);
});
