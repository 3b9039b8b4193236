import { randomUUID } from 'node:crypto';
import { appendFile, writeFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pruneAbandonedUploads } from '@watchlamp/server/attachments/pruning';
import {
  createStorageKey,
  getContentPath,
  getPendingPath,
  writePendingContent,
} from '@watchlamp/server/attachments/storage';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createPdf } from '../../support/sampleFiles';
import { test } from '../../support/serverTest';
import type { TestServer } from '../../support/testServer';
import {
  addUploader,
  backdateStoredFiles,
  countStoredUploads,
  NO_UPLOADS,
  listAttachmentRows,
  listStoredFiles,
} from '../../support/uploads';

/** Leaves what a node leaves when it is killed before the row commits. */
async function writeFileWithoutRow(server: TestServer) {
  const directory = server.context.config.ATTACHMENTS_DIR;
  const storageKey = createStorageKey(randomUUID());
  await writePendingContent(directory, storageKey, Readable.from([createPdf().buffer]));
  return getContentPath(directory, storageKey);
}

test('a file without a row is removed after an hour', async ({ server }) => {
  await writeFileWithoutRow(server);
  await backdateStoredFiles(server, 61);

  await pruneAbandonedUploads(server.context);

  expect(await listStoredFiles(server)).toEqual([]);
});

test('a slow upload that is still being written stays', async ({ server }) => {
  const contentPath = await writeFileWithoutRow(server);
  await backdateStoredFiles(server, 61);
  await appendFile(contentPath, 'next chunk');

  await pruneAbandonedUploads(server.context);

  expect(await listStoredFiles(server)).toContain(contentPath);
});

test('a file whose node was killed after the commit stays', async ({ server }) => {
  const directory = server.context.config.ATTACHMENTS_DIR;
  await (await addUploader(server)).uploadFile(createPdf());
  const { storageKey } = (await listAttachmentRows(server))[0]!;
  await writeFile(getPendingPath(directory, storageKey), '');
  await backdateStoredFiles(server, 61);

  await pruneAbandonedUploads(server.context);

  expect(await listStoredFiles(server)).toEqual([getContentPath(directory, storageKey)]);
});

test('a node whose clock is ahead of the volume’s leaves a new file alone', async ({ server }) => {
  const contentPath = await writeFileWithoutRow(server);
  server.clock.advanceMinutes(120);

  await pruneAbandonedUploads(server.context);

  expect(await listStoredFiles(server)).toContain(contentPath);
});

test('an upload whose file is pruned before its commit is not confirmed', async ({ server }) => {
  const officer = await addUploader(server);
  const waitingLocks = sql`
    select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;
  const blocker = await server.database.startTransaction().execute();
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(blocker);
  await sql`lock table attachments in share mode`.execute(blocker);
  const upload = officer.uploadFile(createPdf());
  await expect.poll(async () => (await waitingLocks.execute(server.database)).rows).toHaveLength(1);

  await backdateStoredFiles(server, 61);
  await pruneAbandonedUploads(server.context);
  await blocker.commit().execute();

  expect((await upload).status).toBe(500);
  expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
});
