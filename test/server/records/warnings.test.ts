import { getIncidentWarnings } from '@watchlamp/server/records/incidentWarnings';
import { expect } from 'vitest';
import { buildIncident, buildInvolvement, buildWarning } from '../../support/recordItems';
import { test } from './recordsTest';

const RECORDS = {
  persons: [
    {
      id: 'P1',
      lastName: 'Reyes',
      firstName: 'Daniel',
      dob: '1990-07-04',
      aliases: ['Lefty'],
      licenseNumber: 'D1234567',
    },
    { id: 'P2', lastName: 'Okafor', firstName: 'Grace' },
  ],
  vehicles: [{ id: 'V1', plate: 'ABC123' }],
  properties: [{ id: 'X1', description: 'Glock pistol' }],
  incidents: [buildIncident('I1')],
  warnings: [buildWarning(['person', 'P1'])],
  involvements: [
    buildInvolvement(['person', 'P1'], 'Owner', ['vehicle', 'V1']),
    buildInvolvement(['property', 'X1'], 'Possessor', ['person', 'P1']),
    buildInvolvement(['person', 'P1'], 'Suspect', ['incident', 'I1']),
    buildInvolvement(['person', 'P2'], 'Spouse', ['person', 'P1']),
  ],
};

test('a wanted person has the same badge in every search', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);
  const searches: Record<string, string>[] = [
    { lastName: 'Reyes' },
    { lastName: 'Rey' },
    { lastName: 'Reyez' },
    { lastName: 'Lefty' },
    { dob: '1990-07-04' },
    { licenseNumber: 'D1234567' },
  ];

  for (const terms of searches) {
    const { results } = await officer.searchRecords('person', terms);
    expect(results.map(({ badges }) => badges)).toEqual([[{ kind: 'warrant' }]]);
  }
});

test('a wanted person has the same badge in every involvement', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);
  const linkedRecords = { vehicle: 'V1', property: 'X1', incident: 'I1', person: 'P2' };

  for (const [type, id] of Object.entries(linkedRecords)) {
    const { involvements } = await officer.getRecord(type, id);
    expect(involvements.map(({ badges }) => badges)).toEqual([[{ kind: 'warrant' }]]);
  }
});

test.for([
  { type: 'vehicle', id: 'V1', terms: { plate: 'ABC123' }, via: 'Owner' },
  { type: 'property', id: 'X1', terms: { description: 'glock' }, via: 'Possessor' },
  { type: 'incident', id: 'I1', terms: { number: '24-I1' }, via: 'Suspect' },
] as const)('a $type carries the warrant of its $via', async (example, { server, officer }) => {
  const { type, id, terms, via } = example;
  await server.link.sendChanges(RECORDS);

  const { results } = await officer.searchRecords(type, terms);
  const { warnings } = await officer.getRecord(type, id);

  expect(results[0]?.badges).toEqual([{ kind: 'warrant', via }]);
  expect(warnings).toMatchObject([{ via, recordId: 'P1', recordLabel: 'Reyes, Daniel' }]);
});

test('a person never carries another person’s warning', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);

  expect((await officer.getRecord('person', 'P2')).warnings).toEqual([]);
});

test('a warning does not reach a record of another type with the same id', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({ ...RECORDS, vehicles: [{ id: 'P1', plate: 'XYZ789' }] });

  expect((await officer.getRecord('vehicle', 'P1')).warnings).toEqual([]);
});

test('a vehicle with no owner shows its own alert', async ({ server, officer }) => {
  await server.link.sendChanges({
    vehicles: RECORDS.vehicles,
    warnings: [buildWarning(['vehicle', 'V1'], { kind: 'alert', text: 'Reported stolen' })],
  });

  const { results } = await officer.searchRecords('vehicle', { plate: 'ABC123' });

  expect(results[0]?.badges).toEqual([{ kind: 'alert' }]);
});

test('an owner’s warrant is listed before the vehicle’s own alert', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);
  await server.link.sendChanges({
    warnings: [buildWarning(['vehicle', 'V1'], { id: 'A1', kind: 'alert' })],
  });

  const { warnings } = await officer.getRecord('vehicle', 'V1');

  expect(warnings.map(({ kind }) => kind)).toEqual(['warrant', 'alert']);
});

test.for([
  { now: '2031-03-05T23:50:00-08:00', expectedCount: 1 },
  { now: '2031-03-06T00:00:00-08:00', expectedCount: 0 },
])('a warrant until March 5 gives $expectedCount warnings at $now', async (example, { server }) => {
  server.clock.setNow(example.now);
  const officer = await server.addSignedInUser('chen');
  await server.link.sendChanges({
    persons: RECORDS.persons,
    warnings: [buildWarning(['person', 'P1'], { activeUntil: '2031-03-05' })],
  });

  const { body } = await officer.get('/records/person/P1');

  expect(body.warnings).toHaveLength(example.expectedCount);
});

test('a recalled warrant leaves the person and the vehicle', async ({ server, officer }) => {
  await server.link.sendChanges(RECORDS);
  await server.link.sendChanges({ removed: [{ list: 'warnings', id: 'W-P1' }] });

  expect((await officer.getRecord('person', 'P1')).warnings).toEqual([]);
  expect((await officer.getRecord('vehicle', 'V1')).warnings).toEqual([]);
});

test('a warning and an involvement may arrive before their records', async ({
  server,
  officer,
}) => {
  const { warnings, involvements, ...records } = RECORDS;
  await server.link.sendChanges({ warnings, involvements });
  await server.link.sendChanges(records);

  expect((await officer.getRecord('vehicle', 'V1')).warnings).toMatchObject([{ via: 'Owner' }]);
});

test('a vehicle carries the warrant of an owner who has not arrived', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({ ...RECORDS, persons: [] });

  const { warnings } = await officer.getRecord('vehicle', 'V1');

  expect(warnings).toMatchObject([{ kind: 'warrant', recordLabel: 'Record P1' }]);
});

test('an incident’s brief includes what its vehicle carries, warrants first', async ({
  server,
}) => {
  await server.link.sendChanges(RECORDS);
  await server.link.sendChanges({
    involvements: [buildInvolvement(['incident', 'I2'], 'Suspect vehicle', ['vehicle', 'V1'])],
    warnings: [
      buildWarning(['vehicle', 'V1'], { kind: 'alert' }),
      buildWarning(['incident', 'I2'], { kind: 'alert' }),
    ],
  });

  const briefs = await getIncidentWarnings(server.database, ['I2'], server.clock.getNow());

  expect(briefs.get('I2')).toMatchObject([
    { kind: 'warrant', recordLabel: 'Reyes, Daniel', role: 'Owner of vehicle' },
    { kind: 'alert', recordId: 'I2', role: null },
    { kind: 'alert', recordLabel: 'ABC123', role: 'Suspect vehicle' },
  ]);
});

test('an incident’s brief lists a warning once when two paths reach it', async ({ server }) => {
  await server.link.sendChanges(RECORDS);
  await server.link.sendChanges({
    involvements: [buildInvolvement(['vehicle', 'V1'], 'Suspect vehicle', ['incident', 'I1'])],
  });

  const briefs = await getIncidentWarnings(server.database, ['I1'], server.clock.getNow());

  expect(briefs.get('I1')).toMatchObject([{ id: 'W-P1', role: 'Suspect' }]);
});
