import { expect } from 'vitest';
import { joinLines, test } from './importTest';

const HEADER = 'id,lastName,description';

test('refuses a row with too many values', async ({ importer }) => {
  const { refusals } = await importer.importFile(
    'persons',
    joinLines(HEADER, '1,Lee,', '2,Cole, Jr.,Tall'),
  );
  expect(refusals).toEqual([{ line: 3, cause: 'The row has 4 values where the header has 3' }]);
  expect(await importer.listRows('persons')).toMatchObject([{ id: '1' }]);
});

test('refuses a shifted row whose extra value is empty', async ({ importer }) => {
  const { refusals } = await importer.importFile(
    'persons',
    joinLines(HEADER, '1,Lee,', '2,Cole, Jr.,'),
  );
  expect(refusals).toMatchObject([{ line: 3 }]);
});

test('refuses a row that was cut short', async ({ importer }) => {
  const { refusals } = await importer.importFile('persons', joinLines(HEADER, '1,Lee,', '2,Co'));
  expect(refusals).toEqual([{ line: 3, cause: 'The row has 2 values where the header has 3' }]);
});

test('keeps a quoted line break in the value', async ({ importer }) => {
  await importer.importFile('persons', `${HEADER}\r\n1,Lee,"Scar\r\nTattoo"\r\n`);
  expect(await importer.listRows('persons')).toMatchObject([{ description: 'Scar\nTattoo' }]);
});

test.for(['\n', '\r\n'])(
  'reports the file’s own line numbers with %j',
  async (lineEnd, { importer }) => {
    const lines = ['"Two-line', 'title"', HEADER, '1,Lee,"Scar', '', 'Tattoo"', '', '2,,Tall'];
    const { refusals } = await importer.importFile('persons', lines.join(lineEnd));
    expect(refusals).toEqual([{ line: 8, cause: 'lastName: A value is required' }]);
  },
);

test.for(['5\'10" tall', '"Red" to friends'])(
  'keeps the unescaped quotes in %s',
  async (description, { importer }) => {
    await importer.importFile('persons', joinLines(HEADER, `1,Lee,${description}`, '2,Cole,'));
    expect(await importer.listRows('persons')).toMatchObject([{ description }, { id: '2' }]);
  },
);

test.for([
  ['the end of the file', '4,Diaz,'],
  ['another quoted value', '4,Diaz,"Tall, thin"'],
])('stops at a stray quote that runs to %s', async ([, lastRow], { importer }) => {
  const content = joinLines(HEADER, '1,Lee,', '2,"Cole,', '3,Park,', lastRow);
  await expect(importer.importFile('persons', content)).rejects.toThrow(
    'Line 3 opens a quotation mark',
  );
  expect(await importer.listRows('persons')).toEqual([]);
});

test('refuses rows that two stray quotes run together', async ({ importer }) => {
  const content = joinLines(HEADER, '1,Lee,"Red', '2,Cole,', '3,Park,5\'10"', '4,Diaz,');
  const { refusals } = await importer.importFile('persons', content);
  expect(refusals).toEqual([
    { line: 2, cause: expect.stringContaining('Lines 2 to 4 run together') },
  ]);
  expect(await importer.listRows('persons')).toMatchObject([{ id: '4' }]);
});

test('does not take multi-line prose with commas for several rows', async ({ importer }) => {
  const description = 'Tall\nScars on chin, arm, leg';
  await importer.importFile('persons', joinLines(HEADER, `1,Lee,"${description}"`));
  expect(await importer.listRows('persons')).toMatchObject([{ description }]);
});

test.for(['x', ','])(
  'stops at a row of %j over the length limit',
  async (character, { importer }) => {
    const content = joinLines(HEADER, '1,Lee,', `2,Cole,${character.repeat(1_100_000)}`);
    await expect(importer.importFile('persons', content)).rejects.toThrow(
      /line 3 .* longer than 1,000,000/,
    );
  },
);

test('does not take a person named Page for a footer', async ({ importer }) => {
  const { counts } = await importer.importFile('persons', joinLines('lastName,id', 'Page,1'));
  expect(counts).toMatchObject({ added: 1, skipped: 0 });
});
