// Imports the public sample files with the admin command, and compares every stored row with a
// reading of the file that shares no code with the importer: PostgreSQL converts the local times.
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import { execa } from 'execa';
import pg from 'pg';
import { resolveFromRoot } from '../../dev/paths';
import { createDatabase, dropDatabase } from '../../dev/postgres';
import { PUBLIC_FILES, type PublicFile, type Row } from './publicImportFiles';

const FULLY_CHECKED_DIRECTORIES = ['incidents', 'names'];

async function runAdminCommand(databaseUrl: string, commandArguments: string[]): Promise<string> {
  const { stdout, stderr, exitCode } = await execa(
    process.execPath,
    ['--import', 'tsx', resolveFromRoot('server/admin.ts'), ...commandArguments],
    { env: { DATABASE_URL: databaseUrl }, reject: false },
  );
  assert.ok(exitCode === 0 || exitCode === 2, stderr);
  return stdout.split('\n').at(-1) ?? '';
}

async function countMatchingRows(
  databaseUrl: string,
  file: PublicFile,
  rows: Row[],
): Promise<number> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    options: `-c timezone=${file.timeZone} -c datestyle=ISO,MDY`,
  });
  await client.connect();
  try {
    const columns = Object.keys(rows[0] ?? {}).join();
    const { rowCount } = await client.query(
      `select ${columns} from json_populate_recordset(null::${file.kind}, $1)
       intersect select ${columns} from ${file.kind}`,
      [JSON.stringify(rows, (_key, value: unknown) => (value === '' ? null : value))],
    );
    return rowCount ?? 0;
  } finally {
    await client.end();
  }
}

async function checkImport(file: PublicFile, dataDirectory: string): Promise<void> {
  const path = join(dataDirectory, file.path);
  const sourceRows = parse<Row>(await readFile(path), { bom: true, columns: true, trim: true });
  const validRows = sourceRows.map(file.buildExpectedRow).filter((row) => row !== null);
  const distinctCount = new Set(validRows.map((row) => JSON.stringify(row))).size;
  const formatSummary = (addedCount: number): string =>
    `${addedCount} added, 0 changed, ${validRows.length - addedCount} unchanged, ` +
    `${sourceRows.length - validRows.length} refused`;

  const databaseName = `watchlamp_public_import_${process.pid}`;
  const databaseUrl = await createDatabase(databaseName);
  const refusedDirectory = await mkdtemp(join(tmpdir(), 'watchlamp-refused-'));
  try {
    await runAdminCommand(databaseUrl, ['init', '--name', 'Check', '--time-zone', file.timeZone]);
    const mapArguments = (file.mapOptions ?? []).flatMap((option) => ['--map', option]);
    const importArguments = [
      'import',
      file.kind,
      path,
      '--refused-dir',
      refusedDirectory,
      ...mapArguments,
    ];
    assert.equal(await runAdminCommand(databaseUrl, importArguments), formatSummary(distinctCount));
    assert.equal(await countMatchingRows(databaseUrl, file, validRows), distinctCount);
    assert.equal(await runAdminCommand(databaseUrl, importArguments), formatSummary(0));
    console.log(`${file.path}: ${formatSummary(distinctCount)}`);
  } finally {
    await dropDatabase(databaseName);
    await rm(refusedDirectory, { recursive: true });
  }
}

const [directoryArgument] = process.argv.slice(2);
assert.ok(directoryArgument, 'Usage: tsx test/checks/publicImports.ts DATA_DIRECTORY');
const dataDirectory = resolve(directoryArgument);
for (const directory of FULLY_CHECKED_DIRECTORIES) {
  const fileNames = await readdir(join(dataDirectory, directory));
  for (const fileName of fileNames.filter((name) => name.endsWith('.csv'))) {
    const path = `${directory}/${fileName}`;
    assert.ok(
      PUBLIC_FILES.some((file) => file.path === path),
      `PUBLIC_FILES lacks ${path}`,
    );
  }
}
for (const file of PUBLIC_FILES) await checkImport(file, dataDirectory);
