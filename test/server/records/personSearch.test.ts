import { expect } from 'vitest';
import { test } from './recordsTest';

const REYES = { id: 'P1', lastName: 'Reyes', firstName: 'Daniel', dob: '1990-07-04' };

test.for([
  { stored: "O'Brien", spellings: ["O'Brien", 'O’Brien', 'OBRIEN', 'o brien'] },
  { stored: 'De La Cruz', spellings: ['delacruz', 'De la Cruz', 'DE-LA-CRUZ'] },
  { stored: 'Muñoz', spellings: ['Munoz', 'MUÑOZ', 'Mun\u0303oz'] },
  { stored: 'Wałęsa', spellings: ['Walesa'] },
  { stored: 'Иванов', spellings: ['ИВАНОВ', 'иванов'] },
  { stored: 'مُحَمَّد', spellings: ['محمد'] },
  { stored: '李', spellings: ['李'] },
])('$stored is an exact match in every spelling', async (example, { server, officer }) => {
  await server.link.sendChanges({ persons: [REYES, { id: 'P2', lastName: example.stored }] });

  for (const lastName of example.spellings) {
    expect(await officer.listMatches('person', { lastName })).toEqual(['P2 exact']);
  }
});

test('exact matches come first, then prefixes, then near matches', async ({ server, officer }) => {
  const lastNames = ['Smyth', 'Smithson', 'Smith', 'Okafor'];
  await server.link.sendChanges({ persons: lastNames.map((id) => ({ id, lastName: id })) });

  expect(await officer.listMatches('person', { lastName: 'smith' })).toEqual([
    'Smith exact',
    'Smithson partial',
    'Smyth similar',
  ]);
});

test.for([
  { cause: 'a transposition', lastName: 'Phillpis', firstName: 'William' },
  { cause: 'a wrong first letter', lastName: 'Ohillips', firstName: '' },
  { cause: 'an error in each name', lastName: 'Philips', firstName: 'Wolliam' },
  { cause: 'two errors in one name', lastName: 'Pgillios', firstName: 'William' },
  { cause: 'a sound-alike', lastName: 'Fillips', firstName: '' },
  { cause: 'swapped names', lastName: 'William', firstName: 'Phillips' },
  { cause: 'a nickname', lastName: 'Phillips', firstName: 'Bill' },
  { cause: 'an error beside an initial', lastName: 'Philips', firstName: 'W' },
  { cause: 'an added second surname', lastName: 'Phillips-Ortega', firstName: 'William' },
])('a name with $cause is a similar match', async ({ cause, ...terms }, { server, officer }) => {
  await server.link.sendChanges({
    persons: [REYES, { id: 'P2', lastName: 'Phillips', firstName: 'William' }],
  });

  expect(await officer.listMatches('person', terms)).toEqual(['P2 similar']);
});

test('a typing error in another script is a similar match', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: [{ id: 'P1', lastName: 'Иванов' }] });

  expect(await officer.listMatches('person', { lastName: 'Ивнаов' })).toEqual(['P1 similar']);
});

test('either half of a double surname finds the person', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: [{ id: 'P1', lastName: 'García-López' }] });

  expect(await officer.listMatches('person', { lastName: 'Garcia' })).toEqual(['P1 partial']);
  expect(await officer.listMatches('person', { lastName: 'Lopez' })).toEqual(['P1 partial']);
  expect(await officer.listMatches('person', { lastName: 'Lopes' })).toEqual(['P1 similar']);
});

test('a relative is not listed beside the person found', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: [REYES, { ...REYES, id: 'P2', firstName: 'Monica' }] });

  const terms = { lastName: 'Reyes', firstName: 'Monica' };
  expect(await officer.listMatches('person', terms)).toEqual(['P2 exact']);
});

test.for([
  { personCount: 5, expectedCount: 5 },
  { personCount: 6, expectedCount: 0 },
])(
  'a false first name finds $expectedCount of $personCount persons with the last name',
  async ({ personCount, expectedCount }, { server, officer }) => {
    const persons = Array.from({ length: personCount }, (_, index) => ({
      ...REYES,
      id: `P${index}`,
    }));
    await server.link.sendChanges({ persons });

    const terms = { lastName: 'Reyes', firstName: 'Victor' };
    expect(await officer.listMatches('person', terms)).toHaveLength(expectedCount);
  },
);

test('a person with no first name on file is a similar match', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: [REYES, { id: 'P2', lastName: 'Reyes' }] });

  const terms = { lastName: 'Reyes', firstName: 'Daniel' };
  expect(await officer.listMatches('person', terms)).toEqual(['P1 exact', 'P2 similar']);
});

test('% and _ are plain characters', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: [REYES, { id: 'P2', lastName: '%_Unknown' }] });

  expect(await officer.listMatches('person', { lastName: '%_' })).toEqual(['P2 partial']);
  expect(await officer.listMatches('person', { lastName: '%%' })).toEqual([]);
  expect(await officer.listMatches('person', { lastName: '_____' })).toEqual([]);
});

test.for([
  { alias: 'Victor Salas', lastName: 'Salas', firstName: 'Victor' },
  { alias: 'Salas, Victor', lastName: 'Salas', firstName: 'Victor' },
  { alias: 'Salas', lastName: 'Salas', firstName: 'Daniel' },
  { alias: 'Lil Ghost', lastName: 'Lil Ghost', firstName: '' },
  { alias: 'Lefty', lastName: '', firstName: 'Lefty' },
])('the alias $alias is searched', async ({ alias, ...terms }, { server, officer }) => {
  await server.link.sendChanges({ persons: [{ ...REYES, aliases: [alias] }] });

  expect(await officer.listMatches('person', terms)).toEqual(['P1 exact']);
});

test('a withdrawn alias no longer matches', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: [{ ...REYES, aliases: ['Victor Salas'] }] });
  await server.link.sendChanges({ persons: [REYES] });

  expect(await officer.listMatches('person', { lastName: 'Salas' })).toEqual([]);
});

test('an older message does not replace newer aliases', async ({ server, officer }) => {
  const newer = { ...REYES, aliases: ['Salas'], updatedAt: '2024-02-01T00:00:00Z' };
  const older = { ...REYES, aliases: ['Okafor'], updatedAt: '2024-01-01T00:00:00Z' };
  await server.link.sendChanges({ persons: [newer, older] });
  await server.link.sendChanges({ persons: [older] });

  expect(await officer.listMatches('person', { lastName: 'Salas' })).toEqual(['P1 exact']);
  expect(await officer.listMatches('person', { lastName: 'Okafor' })).toEqual([]);
});

test('a date of birth alone finds the person', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: [REYES, { ...REYES, id: 'P2', dob: '1990-07-05' }] });

  expect(await officer.listMatches('person', { dob: REYES.dob })).toEqual(['P1 exact']);
});

test('the right date with one near name is a similar match', async ({ server, officer }) => {
  const stranger = { id: 'P2', lastName: 'Okafor', firstName: 'Grace', dob: REYES.dob };
  await server.link.sendChanges({ persons: [REYES, stranger] });

  const terms = { lastName: 'Reyez', firstName: 'Victor', dob: REYES.dob };
  expect(await officer.listMatches('person', terms)).toEqual(['P1 similar']);
});

test('the right name with another date is similar, a near date first', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({
    persons: [
      { ...REYES, id: 'far', dob: '1961-11-23' },
      { ...REYES, id: 'near', dob: '1990-04-07' },
      { ...REYES, id: 'same' },
    ],
  });

  const { id, ...terms } = REYES;
  expect(await officer.listMatches('person', terms)).toEqual([
    'same exact',
    'near similar',
    'far similar',
  ]);
});

test('a date of birth does not hide a person who has none on file', async ({ server, officer }) => {
  await server.link.sendChanges({ persons: [{ id: 'P1', lastName: 'Kowalczyk' }] });

  const terms = { lastName: 'Kow', dob: '1990-07-04' };
  expect(await officer.listMatches('person', terms)).toEqual(['P1 similar']);
});

test('a license number is narrowed by its state', async ({ server, officer }) => {
  await server.link.sendChanges({
    persons: [
      { ...REYES, licenseNumber: 'D123-4567', licenseState: 'CA' },
      { id: 'P2', lastName: 'Okafor', licenseNumber: 'D1234567', licenseState: 'NV' },
    ],
  });

  const terms = { licenseNumber: 'd1234567', licenseState: 'ca' };
  expect(await officer.listMatches('person', terms)).toEqual(['P1 exact']);
});

test('the start of a license number adds no strangers to a name search', async ({
  server,
  officer,
}) => {
  await server.link.sendChanges({
    persons: [REYES, { id: 'P2', lastName: 'Salas', licenseNumber: 'D1234567' }],
  });

  const terms = { lastName: 'Reyes', licenseNumber: 'D12' };
  expect(await officer.listMatches('person', terms)).toEqual(['P1 exact']);
});

test('a license and a name each find their own records', async ({ server, officer }) => {
  await server.link.sendChanges({
    persons: [REYES, { id: 'P2', lastName: 'Salas', licenseNumber: 'D1234567' }],
  });

  const terms = { lastName: 'Reyes', dob: REYES.dob, licenseNumber: 'D1234567' };
  expect(await officer.listMatches('person', terms)).toEqual(['P2 exact', 'P1 exact']);
});
