import { expect } from 'vitest';
import { buildPersonLines, joinLines, test } from './importTest';

const HEADER = 'id,lastName,dob';

test.for(['NULL', 'N/A', 'na', '\\N', '#N/A', 'Unknown', '-', '0000-00-00', '00/00/0000'])(
  'reads %s in a date column as no value',
  async (marker, { importer }) => {
    await importer.importFile('persons', joinLines(HEADER, `1,Lee,${marker}`));
    expect(await importer.listRows('persons')).toMatchObject([{ dob: null }]);
  },
);

test.for(['Null', 'NULL', 'Na', 'None', 'True'])(
  'keeps the surname %s',
  async (lastName, { importer }) => {
    await importer.importFile('persons', joinLines(HEADER, `1,${lastName},`));
    expect(await importer.listRows('persons')).toMatchObject([{ lastName }]);
  },
);

test('reads NULL in optional text as no value', async ({ importer }) => {
  await importer.importFile(
    'persons',
    joinLines('id,lastName,firstName,middleName', '1,Li,Na,NULL'),
  );
  expect(await importer.listRows('persons')).toMatchObject([{ firstName: 'Na', middleName: null }]);
});

test('refuses an id in scientific notation', async ({ importer }) => {
  const { refusals } = await importer.importFile('persons', joinLines(HEADER, '1.23457E+11,Lee,'));
  expect(refusals[0].cause).toContain('id: "1.23457E+11" is in scientific notation');
});

test('keeps a plate that only resembles a number', async ({ importer }) => {
  await importer.importFile('vehicles', joinLines('id,plate', '1,1E234', '2,0042'));
  expect(await importer.listRows('vehicles')).toMatchObject([
    { plate: '1E234' },
    { plate: '0042' },
  ]);
});

test('refuses a two-digit vehicle year', async ({ importer }) => {
  const { refusals } = await importer.importFile(
    'vehicles',
    joinLines('id,plate,year', '1,ABC,26'),
  );
  expect(refusals).toEqual([{ line: 2, cause: 'year: "26" is not a four-digit year' }]);
});

test.for(['Pe\uFFFDa', 'PeÃ±a', 'PEÃ‘A', 'Oâ€™Brien'])(
  'refuses the garbled name %s',
  async (name, { importer }) => {
    const { refusals } = await importer.importFile('persons', joinLines(HEADER, `1,${name},`));
    expect(refusals[0].cause).toContain('lost a character to a wrong encoding');
  },
);

test('refuses a placeholder end date that would hide a warrant', async ({ importer }) => {
  const content = joinLines(
    'id,recordType,recordId,kind,text,Expires',
    'W1,person,1,warrant,FTA,1900-01-01 00:00:00.000',
  );
  const { refusals } = await importer.importFile('warnings', content);
  expect(refusals[0].cause).toContain('would hide the warning as expired');
});

test('applies the link’s length limits', async ({ importer }) => {
  const { refusals } = await importer.importFile(
    'persons',
    joinLines(HEADER, `1,${'x'.repeat(301)},`),
  );
  expect(refusals).toEqual([{ line: 2, cause: 'lastName: Must be at most 300 characters' }]);
});

test('splits aliases at semicolons and not at commas', async ({ importer }) => {
  await importer.importFile('persons', joinLines('id,lastName,AKA', '1,Lee,"COLE, ANN; Red"'));
  expect(await importer.listRows('persons')).toMatchObject([{ aliases: ['COLE, ANN', 'Red'] }]);
});

test('loads nothing when only the last row shows the file to be day-first', async ({
  importer,
}) => {
  const content = joinLines(HEADER, buildPersonLines(6000, '04/03/1980'), 'X,Lee,25/12/1975');
  await expect(importer.importFile('persons', content)).rejects.toThrow(
    'day-first dates, such as "25/12/1975" on line 6002, so "04/03/1980" on line 2 is ambiguous',
  );
  expect(await importer.listRows('persons')).toEqual([]);
});

test('stops at a file that mixes both date orders', async ({ importer }) => {
  const content = joinLines(
    HEADER,
    '1,A,12/25/1975',
    '2,B,04/03/1980',
    '3,C,25/12/1975',
    '4,D,14/02/1990',
  );
  await expect(importer.importFile('persons', content)).rejects.toThrow('day-first');
});

test('stops when another column shows the file to be day-first', async ({ importer }) => {
  const content = joinLines(`${HEADER},updatedAt`, '1,Lee,04/03/1980,25/12/2025');
  await expect(importer.importFile('persons', content)).rejects.toThrow('day-first');
});

test('stops at dotted dates that could be read both ways', async ({ importer }) => {
  const importing = importer.importFile('persons', joinLines(HEADER, '1,Lee,04.03.1980'));
  await expect(importing).rejects.toThrow('"04.03.1980" on line 2 is ambiguous');
});

test('refuses only the row for one month 13 in a file proven month-first', async ({ importer }) => {
  const content = joinLines(HEADER, '1,A,12/25/1975', '2,B,04/03/1980', '3,C,13/01/1990');
  const { counts, refusals } = await importer.importFile('persons', content);
  expect(counts.added).toBe(2);
  expect(refusals).toEqual([{ line: 4, cause: expect.stringContaining('there is no month 13') }]);
});

test('reads day-first dates when told to', async ({ importer }) => {
  const content = joinLines(HEADER, '1,A,04/03/1980', '2,B,25/12/1975', '3,C,1990-01-02');
  await importer.importFile('persons', content, { dateOrder: 'day-first' });
  const dates = (await importer.listRows('persons')).map((person) => person.dob);
  expect(dates).toEqual(['1980-03-04', '1975-12-25', '1990-01-02']);
});
