import { expect } from 'vitest';
import { joinLines, test } from './importTest';

test('a missing required column names the field, the columns and the option', async ({
  importer,
}) => {
  await expect(
    importer.importFile('persons', joinLines('ID,Apellido', '1,Lee')),
  ).rejects.toMatchObject({
    message:
      'lastName: This field is required, and no column matches it.\nThe file’s columns are "ID", "Apellido".',
    commandHint: "Add --map 'lastName=COLUMN'",
  });
});

test('stops when two columns match a field equally well', async ({ importer }) => {
  const content = joinLines('id,Surname,Family Name', '1,Lee,Cole');
  await expect(importer.importFile('persons', content)).rejects.toThrow(
    'lastName: More than one column matches: "Surname", "Family Name"',
  );
});

test('prefers the field’s own name to a usual one', async ({ importer }) => {
  await importer.importFile('persons', joinLines('id,Surname,Last Name', '1,Lee,Cole'));
  expect(await importer.listRows('persons')).toMatchObject([{ lastName: 'Cole' }]);
});

test('stops at a duplicate header that a field needs', async ({ importer }) => {
  const content = joinLines('id,lastName,DOB,DOB', '1,Lee,1980-01-01,1990-01-01');
  await expect(importer.importFile('persons', content)).rejects.toThrow('"DOB (1)", "DOB (2)"');
});

test('maps one of two duplicate headers by its number', async ({ importer }) => {
  const content = joinLines('id,Name,Name', '1,Ann,Lee');
  await importer.importFile('persons', content, { mapping: { lastName: ['Name (2)'] } });
  expect(await importer.listRows('persons')).toMatchObject([{ lastName: 'Lee' }]);
});

test('joins mapped columns and leaves out empty parts', async ({ importer }) => {
  const content = joinLines(
    'id,lastName,A,B,C',
    '1,Lee,12,N,Main St',
    '2,Lee,,,Elm St',
    '3,Lee,9,NULL,Oak Ave',
    '4,Lee,,,',
  );
  await importer.importFile('persons', content, { mapping: { address: ['A', 'b', 'C'] } });
  const addresses = (await importer.listRows('persons')).map((person) => person.address);
  expect(addresses).toEqual(['12 N Main St', 'Elm St', '9 Oak Ave', null]);
});

test('an empty mapping leaves a matching column out', async ({ importer }) => {
  await importer.importFile('persons', joinLines('id,lastName,dob', '1,Lee,44'), {
    mapping: { dob: [] },
  });
  expect(await importer.listRows('persons')).toMatchObject([{ dob: null }]);
});

test('a mapping to an unknown column lists the columns', async ({ importer }) => {
  const importing = importer.importFile('persons', 'id,lastName', { mapping: { dob: ['Born'] } });
  await expect(importing).rejects.toThrow(
    'no single column named "Born". Its columns are "id", "lastName"',
  );
});

test('a mapping of an unknown field lists the fields', async ({ importer }) => {
  const importing = importer.importFile('zones', 'id,name', { mapping: { color: ['name'] } });
  await expect(importing).rejects.toThrow(
    '"color" is not a field of zones. The fields are id, name',
  );
});

test('the number is the id where the file has none', async ({ importer }) => {
  await importer.importFile(
    'incidents',
    joinLines('Case #,Date,Offense', '26-001,2026-01-05,Theft'),
  );
  expect(await importer.listRows('incidents')).toMatchObject([{ id: '26-001', number: '26-001' }]);
});

test('joins Date and Time columns beside an unused Date_Time', async ({ importer }) => {
  const content = joinLines('number,type,Date_Time,Date,Time', '1,Theft,,07/04/2026,21:30:05');
  await importer.importFile('incidents', content);
  expect(await importer.listRows('incidents')).toMatchObject([
    { occurredAt: '2026-07-05T04:30:05.000Z' },
  ]);
});

test('joins the usual parts of an address', async ({ importer }) => {
  const content = joinLines('id,lastName,Street Type,Street Name,House No', '1,Lee,St,Main,12');
  await importer.importFile('persons', content);
  expect(await importer.listRows('persons')).toMatchObject([{ address: '12 Main St' }]);
});

test('joins a cross street as an intersection, without house number 0', async ({ importer }) => {
  const content = joinLines(
    'id,lastName,House No,Street Name,Street Type,Cross Street',
    '1,Lee,0,Main,St,Oak Ave',
    '2,Lee,12,Main,St,NULL',
    '3,Lee,,,,Oak Ave',
  );
  await importer.importFile('persons', content);
  const addresses = (await importer.listRows('persons')).map((person) => person.address);
  expect(addresses).toEqual(['Main St & Oak Ave', '12 Main St', 'Oak Ave']);
});

test('does not take coordinates for an address', async ({ importer }) => {
  const content = joinLines('id,lastName,Block,Location', '1,Lee,1XX MAIN ST,"(41.5, -87.5)"');
  await importer.importFile('persons', content);
  expect(await importer.listRows('persons')).toMatchObject([{ address: '1XX MAIN ST' }]);
});
