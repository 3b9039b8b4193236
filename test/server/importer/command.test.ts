import { chmod, mkdir, readdir, readFile, rm, rmdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseMapOptions } from '@watchlamp/server/importer/command/mapOption';
import { createRefusedRowsOutput } from '@watchlamp/server/importer/command/refusedRowsOutput';
import { execa } from 'execa';
import iconv from 'iconv-lite';
import { expect } from 'vitest';
import type { TestServer } from '../../support/testServer';
import { joinLines, test } from './importTest';

const PROJECT_ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const FILE_WITH_REFUSED_ROW = joinLines('id,lastName', '1,Lee', '2,');

function runImportCommand(server: TestServer, directory: string, ...commandArguments: string[]) {
  return execa(
    'npm',
    ['--prefix', PROJECT_ROOT, 'run', '--silent', 'admin', '--', 'import', ...commandArguments],
    {
      cwd: directory,
      env: { DATABASE_URL: server.context.config.DATABASE_URL, TMPDIR: directory },
      reject: false,
    },
  );
}

test('imports a path relative to where npm was run, with joined columns', async ({
  server,
  directory,
  importer,
}) => {
  await writeFile(
    join(directory, 'names.csv'),
    joinLines('id,lastName,No,Road', '1,Lee,12,Main St'),
  );
  const result = await runImportCommand(
    server,
    directory,
    'persons',
    'names.csv',
    '--map',
    'address=No+Road',
  );
  expect(result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/1 added, 0 changed, 0 unchanged, 0 refused$/),
  });
  expect(await importer.listRows('persons')).toMatchObject([{ address: '12 Main St' }]);
});

test('exits with 2 and writes refused rows beside an earlier refused-rows file', async ({
  server,
  directory,
}) => {
  await writeFile(join(directory, 'names.csv'), FILE_WITH_REFUSED_ROW);
  await writeFile(join(directory, 'names.refused.csv'), 'corrections in progress');
  const { exitCode } = await runImportCommand(server, directory, 'persons', 'names.csv');
  expect(exitCode).toBe(2);
  expect(await readdir(directory)).toContain('names.2.refused.csv');
  expect(await readFile(join(directory, 'names.refused.csv'), 'utf8')).toBe(
    'corrections in progress',
  );
});

test('writes refused rows when the source directory is read-only', async ({
  server,
  directory,
}) => {
  const sourceDirectory = join(directory, 'exports');
  await mkdir(sourceDirectory);
  await writeFile(join(sourceDirectory, 'names.csv'), FILE_WITH_REFUSED_ROW);
  await chmod(sourceDirectory, 0o500);
  const { stdout } = await runImportCommand(server, directory, 'persons', 'exports/names.csv');
  await chmod(sourceDirectory, 0o700);
  const [, refusedRowsPath] = /with line and cause: (.+)/.exec(stdout) ?? [];
  expect(await readFile(refusedRowsPath, 'utf8')).toContain('3,lastName: A value is required');
});

// Permissions do not bind the superuser, so this reaches the fallback under any account.
test('writes refused rows when their directory cannot be written', async ({ directory }) => {
  const output = createRefusedRowsOutput('names.csv', join(directory, 'missing'));
  await output.appendText('refused row');
  const path = String(output.getPath());
  expect(await readFile(path, 'utf8')).toBe('refused row');
  await rm(path);
  await rmdir(dirname(path));
});

test('--dry-run saves nothing', async ({ server, directory, importer }) => {
  await writeFile(join(directory, 'names.csv'), joinLines('id,lastName', '1,Lee'));
  const { stdout } = await runImportCommand(server, directory, 'persons', 'names.csv', '--dry-run');
  expect(stdout).toContain('A real run would give:\n1 added');
  expect(await importer.listRows('persons')).toEqual([]);
});

test('exits with 1 and names the --map for a missing column', async ({ server, directory }) => {
  await writeFile(join(directory, 'names.csv'), joinLines('id,Apellido', '1,Lee'));
  const result = await runImportCommand(server, directory, 'persons', 'names.csv');
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("Add --map 'lastName=COLUMN'"),
  });
});

test('takes --set, --encoding and --restore-removed', async ({ server, directory, importer }) => {
  await server.link.sendChanges({ removed: [{ list: 'warnings', id: 'W1' }] });
  const content = iconv.encode(joinLines('id,recordId,text', 'W1,P1,Judge Muñoz'), 'cp850');
  await writeFile(join(directory, 'warrants.csv'), content);
  const options = '--set recordType=person --set kind=warrant --encoding cp850 --restore-removed';
  await runImportCommand(server, directory, 'warnings', 'warrants.csv', ...options.split(' '));
  expect(await importer.listRows('warnings')).toMatchObject([
    { recordType: 'person', kind: 'warrant', text: 'Judge Muñoz' },
  ]);
});

test('--map takes loosely typed fields, escaped plus signs and empty lists', () => {
  expect(
    parseMapOptions('persons', ['Last Name = Apellido', 'address=Road + ZIP\\+4', 'dob=']),
  ).toEqual({
    lastName: ['Apellido'],
    address: ['Road', 'ZIP+4'],
    dob: [],
  });
});

test('--map refuses a field that is given twice', () => {
  expect(() => parseMapOptions('persons', ['address=A', 'address=B'])).toThrow(
    'names address twice',
  );
});
