import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import pg from 'pg';
import { expect } from 'vitest';
import { loadFictionalAgency } from '../../dev/agency/loadFictionalAgency';
import { createLinkClient } from '../../dev/linkClient';
import { createHttpClient } from '../support/httpClient';
import { computeSha256, createJpeg, createPdf } from '../support/sampleFiles';
import { getNodeEnvironment, startServerProcess } from '../support/serverProcess';
import { test } from '../support/serverTest';
import { createTemporaryDatabase, createTemporaryDirectory } from '../support/temporaryResources';
import { createAttachmentClient } from '../support/uploads';
import { runShellBlock } from './codeBlocks';

const PAGE = 'docs/deploy.md';

async function fillServer(server) {
  await loadFictionalAgency(server.link, server.clock.getNow());
  const officer = await server.addSignedInUser('diaz', { unitId: 'U12' });
  await officer.post('/calls/call-domestic/comments', { id: randomUUID(), text: 'Muñoz 🚓' });
  const uploader = createAttachmentClient(server.url, officer.token);
  await uploader.uploadFile(await createJpeg());
  const { body: attachment } = await uploader.uploadFile(createPdf());
  return { token: officer.token, attachment };
}

/** Returns the settings of the restored deployment. */
async function backUpAndRestore(server) {
  const directory = await createTemporaryDirectory();
  const original = { ...getNodeEnvironment(server), BACKUP_DIR: join(directory, 'backup') };
  const restored = {
    ...original,
    DATABASE_URL: await createTemporaryDatabase(),
    ATTACHMENTS_DIR: join(directory, 'attachments'),
  };
  await runShellBlock(PAGE, 'Back up', { env: original });
  await runShellBlock(PAGE, 'Restore', { env: restored });
  return restored;
}

async function readAllRows({ DATABASE_URL }) {
  const client = new pg.Client({ connectionString: DATABASE_URL });
  await client.connect();
  const tables = await client.query("select tablename from pg_tables where schemaname = 'public'");
  const rowsByTable = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(`select entry::text from "${tablename}" entry order by 1`);
    rowsByTable[tablename] = rows;
  }
  await client.end();
  return rowsByTable;
}

/** Thumbnails are a cache that the server may still be writing. */
async function hashAllFiles({ ATTACHMENTS_DIR }) {
  const hashByPath = {};
  for (const entry of await readdir(ATTACHMENTS_DIR, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile() || entry.name.endsWith('.thumbnail')) continue;
    const path = join(entry.parentPath, entry.name);
    hashByPath[relative(ATTACHMENTS_DIR, path)] = computeSha256(await readFile(path));
  }
  return hashByPath;
}

test('the documented backup and restore bring back every row and file', async ({ server }) => {
  const { attachment } = await fillServer(server);

  const restored = await backUpAndRestore(server);

  const rows = await readAllRows(restored);
  const files = await hashAllFiles(restored);
  expect(rows.attachments).toHaveLength(2);
  expect(rows).toEqual(await readAllRows(server.context.config));
  expect(Object.values(files)).toContain(attachment.sha256);
  expect(files).toEqual(await hashAllFiles(server.context.config));
});

test('a restored server continues its sessions, files and link cursor', async ({ server }) => {
  const { token, attachment } = await fillServer(server);
  const { cursor } = await server.link.getActions();

  const { url } = await startServerProcess(await backUpAndRestore(server));

  const download = await createAttachmentClient(url, token).downloadFile(attachment.storageUrl);
  expect(computeSha256(download.buffer)).toBe(attachment.sha256);
  await createHttpClient(url, token).post('/calls/call-domestic/arrive');
  const link = createLinkClient({ serverUrl: url, linkKey: server.linkKey });
  expect((await link.getActions({ cursor })).actions).toMatchObject([{ status: 'onscene' }]);
});
