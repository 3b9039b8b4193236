import { expect } from 'vitest';
import { joinLines, test } from './importTest';

const BARE_FILE = joinLines('ID,Subject ID,Charge', 'W1,P1,Burglary');
const CONSTANTS = { recordType: 'person', kind: 'warrant' };

function buildFileWithKind(kind: string) {
  return joinLines('id,recordType,recordId,kind,text', `W1,person,P1,${kind},Burglary`);
}

test('the ID headers of a warrants export imply its kind and record type', async ({ importer }) => {
  await importer.importFile('warnings', joinLines('Warrant No,Name ID,Charge', 'W1,P1,Burglary'));
  expect(await importer.listRows('warnings')).toMatchObject([{ ...CONSTANTS, recordId: 'P1' }]);
});

test('a column is preferred to an implied value', async ({ importer }) => {
  await importer.importFile('warnings', 'Warrant No,Name ID,Type,Text\nW1,P1,Alert,Armed');
  expect(await importer.listRows('warnings')).toMatchObject([{ kind: 'alert' }]);
});

test('constants supply fields that have no column', async ({ importer }) => {
  await importer.importFile('warnings', BARE_FILE, { constants: CONSTANTS });
  expect(await importer.listRows('warnings')).toMatchObject([CONSTANTS]);
});

test('a constant replaces a column that matches by its header', async ({ importer }) => {
  const content = joinLines('ID,Subject ID,Type,Charge', 'W1,P1,BW,Burglary');
  await importer.importFile('warnings', content, { constants: CONSTANTS });
  expect(await importer.listRows('warnings')).toMatchObject([CONSTANTS]);
});

test('a missing choice column names --set', async ({ importer }) => {
  await expect(importer.importFile('warnings', BARE_FILE)).rejects.toMatchObject({
    commandHint: expect.stringContaining('--set recordType=person --set kind=warrant'),
  });
});

test('stops at a field with both a mapping and a constant', async ({ importer }) => {
  const options = { constants: CONSTANTS, mapping: { kind: ['Charge'] } };
  await expect(importer.importFile('warnings', BARE_FILE, options)).rejects.toThrow(
    'kind has both a column and a value for every row',
  );
});

test.for([
  ['Bench Warrant', 'warrant'],
  ['FELONY ARREST WARRANT', 'warrant'],
  ['Warrant - Failure to Appear', 'warrant'],
  ['No-Bail Warrant', 'warrant'],
  ['Capias', 'warrant'],
  ['Officer Safety Alert', 'alert'],
])('reads the kind "%s" as %s', async ([text, kind], { importer }) => {
  await importer.importFile('warnings', buildFileWithKind(text));
  expect(await importer.listRows('warnings')).toMatchObject([{ kind }]);
});

test.for(['No Warrant', 'Recalled Warrant', 'Bench Warrant Served', 'Search Warrant', 'Felony'])(
  'refuses the kind "%s"',
  async (text, { importer }) => {
    const { refusals } = await importer.importFile('warnings', buildFileWithKind(text));
    expect(refusals).toEqual([{ line: 2, cause: `kind: "${text}" is not one of: warrant, alert` }]);
  },
);
