import { expect } from 'vitest';
import type { TestServer } from '../../support/testServer';
import { joinLines, test } from './importTest';

const HEADER = 'id,recordType,recordId,kind,text';
const RECALLED_ROW = 'W1,person,P1,warrant,FTA';
const FILE = joinLines(HEADER, RECALLED_ROW, 'W2,person,P2,warrant,Theft');

function recallWarrant(server: TestServer, updatedAt = '2026-03-04T18:30:00Z') {
  return server.link.sendChanges({ removed: [{ list: 'warnings', id: 'W1', updatedAt }] });
}

test('refuses a recalled warrant, and says how to load it', async ({ importer, server }) => {
  await recallWarrant(server);
  const { refusals } = await importer.importFile('warnings', FILE);
  expect(await importer.listRows('warnings')).toMatchObject([{ id: 'W2' }]);
  expect(refusals).toEqual([
    {
      line: 2,
      cause: expect.stringMatching(/^id: "W1" was removed on Mar 4, 2026 10:30.*--restore-removed/),
    },
  ]);
});

test('the refused rows load with restoreRemoved', async ({ importer, server }) => {
  await recallWarrant(server);
  const { refusedText } = await importer.importFile('warnings', FILE);
  await importer.importFile('warnings', refusedText, { restoreRemoved: true });
  expect(await importer.listRows('warnings')).toMatchObject([{ id: 'W1' }, { id: 'W2' }]);
});

test('a warrant that was restored is not refused again', async ({ importer, server }) => {
  await recallWarrant(server);
  await importer.importFile('warnings', FILE, { restoreRemoved: true });
  const { counts } = await importer.importFile('warnings', FILE);
  expect(counts).toMatchObject({ unchanged: 2, refused: 0 });
});

test.for([
  ['after the recall loads', '2026-03-05', { added: 1 }],
  ['that is empty is refused', '', { refused: 1 }],
] as const)('an updatedAt %s', async ([, updatedAt, expected], { importer, server }) => {
  await recallWarrant(server);
  const content = joinLines(`${HEADER},updatedAt`, `${RECALLED_ROW},${updatedAt}`);
  expect((await importer.importFile('warnings', content)).counts).toMatchObject(expected);
});

test('restoreRemoved reports a recall dated after the import', async ({ importer, server }) => {
  await recallWarrant(server, '2999-01-01T00:00:00Z');
  const { refusals } = await importer.importFile('warnings', FILE, { restoreRemoved: true });
  expect(refusals).toEqual([{ line: 2, cause: expect.stringContaining('after this import') }]);
});

test('refuses a removed item of a list with another key field', async ({ importer, server }) => {
  await server.link.sendChanges({ removed: [{ list: 'dispositions', id: 'OLD' }] });
  const { refusals } = await importer.importFile('dispositions', 'code,label\nOLD,Retired');
  expect(refusals).toEqual([
    { line: 2, cause: expect.stringContaining('code: "OLD" was removed') },
  ]);
});
