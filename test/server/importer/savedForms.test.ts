import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import { describe, expect } from 'vitest';
import { joinLines, test } from './importTest';

const HEADER = 'id,lastName,firstName,dob,address';
const ROWS = ['007,Muñoz,José,1980-03-04,"12 Main St, Apt 4"', '008,O’Brien,,1975-12-25,'];
const CLEAN_FILE = joinLines(HEADER, ...ROWS);
const EXPECTED_PERSONS = [
  {
    id: '007',
    lastName: 'Muñoz',
    firstName: 'José',
    dob: '1980-03-04',
    address: '12 Main St, Apt 4',
  },
  { id: '008', lastName: 'O’Brien', firstName: null, dob: '1975-12-25', address: null },
];

function replaceDelimiter(delimiter: string) {
  return CLEAN_FILE.replace(/,(?! Apt)/g, delimiter);
}

function encodeWindows1252(text: string) {
  return Buffer.from(text.replaceAll('’', '\x92'), 'latin1');
}

const SAVED_FORMS = {
  'no change': CLEAN_FILE,
  semicolons: replaceDelimiter(';'),
  tabs: replaceDelimiter('\t'),
  pipes: replaceDelimiter('|'),
  'spaces after commas': replaceDelimiter(', '),
  'spaces around commas': replaceDelimiter(' , '),
  'a UTF-8 byte-order mark': `\uFEFF${CLEAN_FILE}`,
  'UTF-16 and tabs': Buffer.from(`\uFEFF${replaceDelimiter('\t')}`, 'utf16le'),
  'big-endian UTF-16': Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le').swap16(),
  'Windows-1252': encodeWindows1252(CLEAN_FILE),
  'Windows line ends': CLEAN_FILE.replaceAll('\n', '\r\n'),
  'classic Mac line ends': CLEAN_FILE.replaceAll('\n', '\r'),
  'mixed line ends': CLEAN_FILE.replace('\n', '\r\n'),
  'no final line end': CLEAN_FILE.trimEnd(),
  'decomposed accents': CLEAN_FILE.normalize('NFD'),
  'no-break spaces': CLEAN_FILE.replace('Main St', 'Main\u00A0St'),
  'a title': `Master Name Index\n\n${CLEAN_FILE}`,
  'export details': `Report,Names,,,\nAddress,1 Civic Plaza,,,\n,,,,\n${CLEAN_FILE}`,
  'a title with commas above semicolons': `Names, all, by ID, 2026, final, v2\n${replaceDelimiter(';')}`,
  'a row of group names': `Record,Name,,Details,\n${CLEAN_FILE}`,
  'Excel’s sep= line': `sep=;\n${replaceDelimiter(';')}`,
  'blank rows': joinLines('', HEADER, '', ROWS[0], '  ', ROWS[1], ',,,,', ''),
  'a delimiter after every row': CLEAN_FILE.replaceAll('\n', ',\n'),
  'a delimiter after every data row': joinLines(HEADER, ...ROWS.map((row) => `${row},`)),
  'a total': `${CLEAN_FILE}Total,2,,,\n`,
  'a row count': `${CLEAN_FILE}\n(2 rows affected)\n`,
  'a rule under the header': joinLines(HEADER, '--,----,---,---,---', ...ROWS),
  'page breaks': joinLines(HEADER, ROWS[0], 'Page 1 of 2', HEADER, ROWS[1], '** End of report **'),
  'other header spellings': joinLines('ID ,LAST_NAME,first name,D.O.B.,Address', ...ROWS),
  'usual header names': joinLines('Person No.,Surname,Given Name,Birth Date,Home Address', ...ROWS),
  'US dates': CLEAN_FILE.replace('1980-03-04', '3/4/1980').replace('1975-12-25', '12/25/1975'),
  'IDs wrapped as text formulas': CLEAN_FILE.replace(/^(00\d)/gm, '="$1"'),
};

describe('a file gives the same rows when saved with', () => {
  test.for(Object.entries(SAVED_FORMS))('%s', async ([, content], { importer }) => {
    const { counts } = await importer.importFile('persons', content);
    expect(counts).toMatchObject({ added: 2, refused: 0 });
    expect(await importer.listRows('persons')).toMatchObject(EXPECTED_PERSONS);
  });
});

test('reads Windows-1252 whose only accent is far into the file', async ({ importer }) => {
  const content = joinLines('id,lastName', '1,Smith', ' '.repeat(400_000), '2,Peña');
  await importer.importFile('persons', encodeWindows1252(content));
  expect(await importer.listRows('persons')).toMatchObject([{ id: '1' }, { lastName: 'Peña' }]);
});

test('keeps characters and line numbers whole across read chunks', async ({ importer }) => {
  const rows = Array.from({ length: 20_000 }, () => '1,王ñ');
  const content = ['id,lastName', ...rows, '2,'].join('\r\n');
  const { counts, refusals } = await importer.importFile('persons', content);
  expect(counts).toMatchObject({ added: 1, unchanged: 19_999 });
  expect(refusals).toMatchObject([{ line: 20_002 }]);
});

describe.for([
  ['mac-roman', 'José'],
  ['cp437', 'Muñoz'],
  ['cp850', 'Pérez'],
  ['windows-1250', 'Kozłowski'],
] as const)('a file in %s', ([encoding, lastName]) => {
  const content = iconv.encode(joinLines('id,lastName', `1,${lastName}`), encoding);

  test('loads with that encoding chosen', async ({ importer }) => {
    await importer.importFile('persons', content, { encoding });
    expect(await importer.listRows('persons')).toMatchObject([{ lastName }]);
  });

  test('otherwise has its damaged row refused, with the fix', async ({ importer }) => {
    const { refusals } = await importer.importFile('persons', content);
    expect(refusals).toEqual([{ line: 2, cause: expect.stringContaining('--encoding') }]);
  });
});

test('a chosen encoding overrides a code page that would be refused', async ({ importer }) => {
  const content = iconv.encode(joinLines('id,lastName', '1,Wałęsa'), 'windows-1250');
  await expect(importer.importFile('persons', content)).rejects.toThrow('not supported');
  await importer.importFile('persons', content, { encoding: 'windows-1250' });
  expect(await importer.listRows('persons')).toMatchObject([{ lastName: 'Wałęsa' }]);
});

test('a chosen encoding does not apply to a Unicode file', async ({ importer }) => {
  await importer.importFile('persons', CLEAN_FILE, { encoding: 'mac-roman' });
  expect(await importer.listRows('persons')).toMatchObject(EXPECTED_PERSONS);
});

test('keeps the punctuation and symbols of Windows-1252', async ({ importer }) => {
  const description = 'Šimek’s “Café”—open Mon–Fri… 5 ft³, US£20, 50¢, §459, ¡alto! ¿Qué? 12½°';
  const content = joinLines('id,lastName,description', `1,Lee,"${description}"`);
  await importer.importFile('persons', iconv.encode(content, 'windows-1252'));
  expect(await importer.listRows('persons')).toMatchObject([{ description }]);
});

test('refuses an unsupported encoding by name', async ({ importer }) => {
  const cyrillicName = '\xC8\xE2\xE0\xED\xEE\xE2,\xD1\xE5\xF0\xE3\xE5\xE9';
  const content = Buffer.from(joinLines('id,lastName,firstName', `1,${cyrillicName}`), 'latin1');
  await expect(importer.importFile('persons', content)).rejects.toThrow('cp1251 encoding');
});

test('refuses a row whose bytes are not valid in the file’s encoding', async ({ importer }) => {
  const validPart = Buffer.from(`id,lastName\n${'1,Muñoz\n'.repeat(30_000)}`);
  const content = Buffer.concat([validPart, encodeWindows1252('2,Peña\n')]);
  const { refusals } = await importer.importFile('persons', content);
  expect(refusals).toEqual([{ line: 30_002, cause: expect.stringContaining('wrong encoding') }]);
});

test('refuses a binary file by its type', async ({ importer }) => {
  await expect(importer.importFile('persons', gzipSync(CLEAN_FILE))).rejects.toThrow(
    'application/gzip',
  );
});

test('refuses an empty file', async ({ importer }) => {
  await expect(importer.importFile('persons', '')).rejects.toThrow('The file is empty');
});

test('imports no rows from a header alone', async ({ importer }) => {
  const { counts } = await importer.importFile('persons', HEADER);
  expect(counts).toMatchObject({ added: 0, refused: 0, skipped: 0 });
});
