import { expect } from 'vitest';
import { buildInvolvement, buildWarning } from '../../support/recordItems';
import { test } from './recordsTest';

function buildPersons(count: number, lastName: string) {
  return Array.from({ length: count }, (_, index) => ({ id: `P${1000 + index}`, lastName }));
}

test.for([
  { personCount: 100, more: false },
  { personCount: 101, more: true },
])(
  '$personCount matches give 100 results and more: $more',
  async (example, { server, officer }) => {
    await server.link.sendChanges({ persons: buildPersons(example.personCount, 'Smith') });

    const reply = await officer.searchRecords('person', { lastName: 'Smith' });

    expect(reply.results).toHaveLength(100);
    expect(reply.more).toBe(example.more);
  },
);

test('a person who matches under two names counts once', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: buildPersons(100, 'Garcia Garza') });

  const reply = await officer.searchRecords('person', { lastName: 'Gar' });

  expect(new Set(reply.results.map(({ id }) => id)).size).toBe(100);
  expect(reply.more).toBe(false);
});

test.for(['Smith', 'Smi', 'Smyth'])(
  'the limit does not cut off a wanted person in a search for %s',
  async (lastName, { server, officer }) => {
    await server.link.sendChanges({
      persons: [...buildPersons(300, 'Smith'), { id: 'Z', lastName: 'Smith', firstName: 'Zoe' }],
      warnings: [buildWarning(['person', 'Z'])],
    });

    const { results } = await officer.searchRecords('person', { lastName });

    expect(results[0]).toMatchObject({ id: 'Z', badges: [{ kind: 'warrant' }] });
  },
);

test('the limit does not cut off a person with an alert', async ({ server, officer }) => {
  await server.link.sendChanges({
    persons: [...buildPersons(300, 'Smith'), { id: 'Z', lastName: 'Smith', firstName: 'Zoe' }],
    warnings: [buildWarning(['person', 'Z'], { kind: 'alert' })],
  });

  const { results } = await officer.searchRecords('person', { lastName: 'Smith' });

  expect(results[0]).toMatchObject({ id: 'Z', badges: [{ kind: 'alert' }] });
});

test('more alerts than fit do not cut off a warrant', async ({ server, officer }) => {
  const persons = buildPersons(300, 'Smith');
  const alerts = persons.map(({ id }) =>
    buildWarning(['person', id], { id: `alert-${id}`, kind: 'alert' }),
  );
  await server.link.sendChanges({
    persons: [...persons, { id: 'Z', lastName: 'Smith', firstName: 'Zoe' }],
    warnings: [...alerts, buildWarning(['person', 'Z'])],
  });

  const { results } = await officer.searchRecords('person', { lastName: 'Smith' });

  expect(results[0]?.id).toBe('Z');
});

test('100 wanted persons among 400 matches fill the reply', async ({ server, officer }) => {
  const persons = buildPersons(400, 'Smith');
  const wantedIds = persons.slice(300).map(({ id }) => id);
  const warnings = wantedIds.map((id) => buildWarning(['person', id]));
  await server.link.sendChanges({ persons, warnings });

  const { results } = await officer.searchRecords('person', { lastName: 'Smith' });

  expect(results.map(({ id }) => id)).toEqual(wantedIds);
});

test('the limit does not cut off a wanted person who matches by an alias', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({
    persons: [...buildPersons(300, 'Smith'), { id: 'Z', lastName: 'Vega', aliases: ['Zoe Smith'] }],
    warnings: [buildWarning(['person', 'Z'])],
  });

  const { results } = await officer.searchRecords('person', { lastName: 'Smith' });

  expect(results[0]?.id).toBe('Z');
});

test('the aliases of wanted persons do not cut off other wanted persons', async ({
  server,
  officer,
}) => {
  const aliases = ['Joe', 'Jon', 'Jack', 'Jim', 'Jay'].map((firstName) => `${firstName} Smitz`);
  const wantedIds = Array.from({ length: 60 }, (_, index) => `Z${index}`);
  await server.link.sendChanges({
    persons: [
      ...buildPersons(200, 'Smith'),
      ...wantedIds.map((id) => ({ id, lastName: 'Smitz', aliases })),
    ],
    warnings: wantedIds.map((id) => buildWarning(['person', id])),
  });

  const { results } = await officer.searchRecords('person', { lastName: 'Smi' });

  expect(results.filter(({ badges }) => badges.length > 0)).toHaveLength(wantedIds.length);
});

test('the limit does not cut off property with an alert', async ({ server, officer }) => {
  await server.link.sendChanges({
    properties: Array.from({ length: 300 }, (_, index) => ({
      id: `X${100 + index}`,
      description: 'Black bicycle',
    })),
    warnings: [buildWarning(['property', 'X399'], { kind: 'alert' })],
  });

  const { results } = await officer.searchRecords('property', { description: 'bicycle' });

  expect(results[0]?.id).toBe('X399');
});

test('the limit does not cut off the vehicle of a wanted owner', async ({ server, officer }) => {
  await server.link.sendChanges({
    vehicles: Array.from({ length: 300 }, (_, index) => ({
      id: `V${100 + index}`,
      plate: `KX${100 + index}`,
    })),
    involvements: [buildInvolvement(['person', 'P1'], 'Owner', ['vehicle', 'V399'])],
    warnings: [buildWarning(['person', 'P1'])],
  });

  const { results } = await officer.searchRecords('vehicle', { plate: 'KX*' });

  expect(results[0]?.id).toBe('V399');
});

test('a warrant does not lift a near match above an exact one', async ({ server, officer }) => {
  await server.link.sendChanges({
    persons: [
      { id: 'P1', lastName: 'Smith' },
      { id: 'P2', lastName: 'Smyth' },
    ],
    warnings: [buildWarning(['person', 'P2'])],
  });

  expect(await officer.listMatches('person', { lastName: 'Smith' })).toEqual([
    'P1 exact',
    'P2 similar',
  ]);
});

test.for<[string, Record<string, string>, string]>([
  ['person', { lastName: 'S', firstName: 'J' }, 'Enter at least 2 characters'],
  ['person', { lastName: "' - " }, 'Enter at least 2 characters'],
  ['person', { plate: 'ABC123' }, 'Enter at least 2 characters'],
  ['vehicle', { plate: '??*' }, 'Enter at least 2 characters'],
  ['person', { dob: '1990-02-30' }, 'dob: Must be a real date'],
  ['person', { lastName: 'Sm\0th' }, 'lastName: Must not contain a NUL'],
  ['incident', { from: '2024-02-01', to: '2024-01-01' }, 'to: Must not be before'],
])('a %s search for %o is refused', async ([type, terms, expectedMessage], { officer }) => {
  const reply = await officer.requestSearch(type, terms);

  expect(reply.status).toBe(400);
  expect(reply.body.error.message).toContain(expectedMessage);
});

test('blank fields are ignored', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: [{ id: 'P1', lastName: 'Smith' }] });

  const terms = { lastName: 'Smith', firstName: '', dob: '' };
  expect(await officer.listMatches('person', terms)).toEqual(['P1 exact']);
});
