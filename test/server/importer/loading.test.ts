import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { buildPersonLines, joinLines, test } from './importTest';

const HEADER = 'id,lastName,dob';
const WARNING_HEADER = 'id,recordType,recordId,kind,text';

test('counts added, changed, unchanged and refused rows', async ({ importer }) => {
  await importer.importFile('persons', joinLines(HEADER, '1,Lee,', '2,Cole,'));
  const { counts } = await importer.importFile(
    'persons',
    joinLines(HEADER, '1,Lee,', '2,Park,', '3,Diaz,', '4,,'),
  );
  expect(counts).toMatchObject({ added: 1, changed: 1, unchanged: 1, refused: 1 });
});

test('a dry run saves nothing', async ({ importer }) => {
  const { counts } = await importer.importFile('persons', joinLines(HEADER, '1,Lee,'), {
    isDryRun: true,
  });
  expect(counts.added).toBe(1);
  expect(await importer.listRows('persons')).toEqual([]);
});

test('a repeated row counts as unchanged', async ({ importer }) => {
  const { counts } = await importer.importFile(
    'persons',
    joinLines(HEADER, '1,Lee,1980-03-04', '1,Lee,3/4/1980'),
  );
  expect(counts).toMatchObject({ added: 1, unchanged: 1, refused: 0 });
});

test('refuses a repeated id with different values, batches apart', async ({ importer }) => {
  const content = joinLines(HEADER, buildPersonLines(6000), 'P0,Cole,');
  const { counts, refusals } = await importer.importFile('persons', content);
  expect(counts).toMatchObject({ added: 6000, changed: 0 });
  expect(refusals).toEqual([
    { line: 6002, cause: 'id: "P0" is a duplicate of line 2, with different values' },
  ]);
});

test('loads a repeated id whose first row was refused', async ({ importer }) => {
  await importer.importFile('persons', joinLines(HEADER, '1,,', '1,Lee,'));
  expect(await importer.listRows('persons')).toMatchObject([{ lastName: 'Lee' }]);
});

test('keeps stored values of columns that the file lacks', async ({ importer, server }) => {
  const stored = { id: '1', firstName: 'Ann', dob: '1980-03-04', aliases: ['Red'] };
  await server.link.sendChanges({ persons: [{ ...stored, lastName: 'Lee' }] });
  await importer.importFile('persons', joinLines('id,lastName', '1,Cole'));
  expect(await importer.listRows('persons')).toMatchObject([{ ...stored, lastName: 'Cole' }]);
});

test('an empty cell clears the stored value', async ({ importer }) => {
  await importer.importFile('persons', joinLines(HEADER, '1,Lee,1980-03-04'));
  await importer.importFile('persons', joinLines(HEADER, '1,Lee,'));
  expect(await importer.listRows('persons')).toMatchObject([{ dob: null }]);
});

test('a link change that arrives during the import wins', async ({ importer, server }) => {
  await importer.importFile('persons', joinLines(HEADER, '1,Older,'), {
    async onProgress({ phase }) {
      if (phase !== 'checking') return;
      server.clock.advanceMinutes(1);
      await server.link.sendChanges({ persons: [{ id: '1', lastName: 'Newer' }] });
    },
  });
  expect(await importer.listRows('persons')).toMatchObject([{ lastName: 'Newer' }]);
});

test('a row dated before a recall does not bring the warrant back', async ({
  importer,
  server,
}) => {
  await server.link.sendChanges({ removed: [{ list: 'warnings', id: 'W1' }] });
  await importer.importFile(
    'warnings',
    joinLines(`${WARNING_HEADER},updatedAt`, 'W1,person,1,warrant,FTA,2020-01-01'),
  );
  expect(await importer.listRows('warnings')).toEqual([]);
});

test('reports warnings whose record is not stored', async ({ importer }) => {
  await importer.importFile('persons', joinLines(HEADER, '007,Lee,'));
  const content = joinLines(WARNING_HEADER, 'W1,person,007,warrant,FTA', 'W2,person,7,warrant,FTA');
  const { counts } = await importer.importFile('warnings', content);
  expect(counts).toMatchObject({ added: 2, unlinked: 1 });
});

test('the refused-rows file has line, cause and cells that a spreadsheet leaves as text', async ({
  importer,
}) => {
  const { refusedText } = await importer.importFile(
    'persons',
    joinLines('id,lastName,firstName', '007,,=1+1'),
  );
  expect(parse(refusedText, { bom: true })).toEqual([
    ['Refused line', 'Cause', 'id', 'lastName', 'firstName'],
    ['2', 'lastName: A value is required', "'007", '', "'=1+1"],
  ]);
});

test('audits an import with its counts', async ({ importer, server }) => {
  await importer.importFile('persons', joinLines(HEADER, '1,Lee,', '2,,'));
  expect((await server.listAuditEntries('import.finish')).at(-1)).toMatchObject({
    actorType: 'command',
    targetId: 'persons',
    targetLabel: 'export.csv',
    detail: { isDryRun: false, added: 1, refused: 1 },
  });
});

test('audits what an interrupted import had loaded', async ({ importer, server }) => {
  const importing = importer.importFile('persons', joinLines(HEADER, buildPersonLines(30_000)), {
    onProgress({ phase }) {
      if (phase === 'loading') throw new Error('Stopped');
    },
  });
  await expect(importing).rejects.toThrow('Stopped');
  const storedCount = (await importer.listRows('persons')).length;
  expect(storedCount).toBeLessThan(30_000);
  expect(await server.listAuditEntries('import.interrupt')).toMatchObject([
    { detail: { added: storedCount } },
  ]);
});
