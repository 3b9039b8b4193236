import { findRecordId } from '@watchlamp/server/records/queries';
import { expect } from 'vitest';
import { buildIncident, buildInvolvement } from '../../support/recordItems';
import { test } from './recordsTest';

const PERSON = {
  id: 'P1',
  lastName: 'Reyes',
  firstName: 'Daniel',
  middleName: 'Luis',
  aliases: ['Lefty'],
  dob: '1990-07-04',
  sex: 'M',
  licenseNumber: 'D1234567',
  licenseState: 'CA',
  description: '5 ft 10 in, scar on left hand',
  address: '12 N Main St',
};
const RECORDS = {
  persons: [PERSON],
  incidents: [buildIncident('I1')],
  reports: [{ number: 'R-100', title: 'Initial report', incidentId: 'I1' }],
  involvements: [buildInvolvement(['person', 'P1'], 'Suspect', ['incident', 'I1'])],
};

test('a record has the fields that the link sent and no others', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);

  expect((await officer.get('/records/person/P1')).body.record).toEqual(PERSON);
});

test('an involvement reads from both ends', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);

  const person = await officer.getRecord('person', 'P1');
  const incident = await officer.getRecord('incident', 'I1');

  expect(person.involvements).toMatchObject([{ role: 'Suspect', other: { id: 'I1' } }]);
  expect(incident.involvements).toMatchObject([{ role: 'Suspect', other: { id: 'P1' } }]);
});

test('2,000 involvements arrive in pages, each once, newest first', async ({ server, officer }) => {
  const incidents = Array.from({ length: 2000 }, (_, index) =>
    buildIncident(`I${index}`, { occurredAt: new Date(Date.UTC(2024, 0, -index)).toISOString() }),
  );
  const involvements = incidents.map(({ id }) =>
    buildInvolvement(['person', 'P1'], 'Victim', ['incident', id]),
  );
  await server.link.sendChanges({ persons: [PERSON], incidents, involvements });

  let page = await officer.getRecord('person', 'P1');
  const listed = [...page.involvements];
  while (page.nextCursor) {
    page = (await officer.get(`/records/person/P1/involvements?cursor=${page.nextCursor}`)).body;
    listed.push(...page.involvements);
  }

  expect(page.involvementCount).toBe(2000);
  expect(listed.map(({ other }) => other.id)).toEqual(incidents.map(({ id }) => id));
});

test('an incident lists its report, and the report links back', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);

  const incident = await officer.getRecord('incident', 'I1');
  const report = await officer.getRecord('report', 'R-100');

  expect(incident.reports).toEqual(RECORDS.reports);
  expect(report.involvements).toMatchObject([{ other: { type: 'incident', id: 'I1' } }]);
});

test.for([
  { typedNumber: ' r 100', expectedId: 'R-100' },
  { typedNumber: '24-11', expectedId: '24-11' },
  { typedNumber: '2411', expectedId: null },
  { typedNumber: 'R-10', expectedId: null },
])('the report number $typedNumber resolves to $expectedId', async (example, { server }) => {
  const reports = ['R-100', '24-11', '241-1'].map((number) => ({ number }));
  await server.link.sendChanges({ reports });

  expect(await findRecordId(server.database, 'report', example.typedNumber)).toBe(
    example.expectedId,
  );
});

test('an expunged person cannot be reached by any path', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);
  await server.link.sendChanges({ removed: [{ list: 'persons', id: 'P1' }] });

  expect((await officer.get('/records/person/P1')).status).toBe(404);
  expect(await officer.listMatches('person', { lastName: 'Reyes' })).toEqual([]);
  expect(await officer.listMatches('person', { lastName: 'Lefty' })).toEqual([]);
  expect(await officer.getRecord('incident', 'I1')).toMatchObject({
    involvements: [],
    involvementCount: 0,
  });
});

test('a record view is audited', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);

  await officer.getRecord('person', 'P1');

  expect(await server.listAuditEntries('record.view')).toMatchObject([
    { actorId: 'diaz', targetType: 'person', targetId: 'P1', targetLabel: 'Reyes, Daniel Luis' },
  ]);
});

test('a search is audited with its terms and results', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);

  await officer.searchRecords('person', { lastName: 'Reyez', dob: '1990-07-04' });

  expect(await server.listAuditEntries('record.search')).toMatchObject([
    {
      actorId: 'diaz',
      detail: { query: { lastName: 'Reyez', dob: '1990-07-04' }, resultIds: ['P1'] },
    },
  ]);
});
