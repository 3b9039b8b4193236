import { randomUUID } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pruneAbandonedUploads } from '@watchlamp/server/attachments/pruning';
import {
  createStorageKey,
  getContentPath,
  getPendingPath,
  writePendingContent,
} from '@watchlamp/server/attachments/storage';
import { expect } from 'vitest';
import { createPdf } from '../../support/sampleFiles';
import { test } from '../../support/serverTest';
import type { TestServer } from '../../support/testServer';
import { addUploader, listAttachmentRows, listStoredFiles } from '../../support/uploads';

/** Leaves what a node leaves when it is killed before the row commits. */
async function writeFileWithoutRow(server: TestServer) {
  const directory = server.context.config.ATTACHMENTS_DIR;
  const storageKey = createStorageKey(randomUUID());
  await writePendingContent(directory, storageKey, Readable.from([createPdf().buffer]));
  return getContentPath(directory, storageKey);
}

test('a file without a row is removed after an hour', async ({ server }) => {
  await writeFileWithoutRow(server);
  server.clock.advanceMinutes(61);

  await pruneAbandonedUploads(server.context);

  expect(await listStoredFiles(server)).toEqual([]);
});

test('a slow upload that is still being written stays', async ({ server }) => {
  const contentPath = await writeFileWithoutRow(server);
  const lastWriteTime = new Date(Date.now() + 60 * 60_000);
  await utimes(contentPath, lastWriteTime, lastWriteTime);
  server.clock.advanceMinutes(61);

  await pruneAbandonedUploads(server.context);

  expect(await listStoredFiles(server)).toContain(contentPath);
});

test('a file whose node was killed after the commit stays', async ({ server }) => {
  const directory = server.context.config.ATTACHMENTS_DIR;
  await (await addUploader(server)).uploadFile(createPdf());
  const { storageKey } = (await listAttachmentRows(server))[0]!;
  await writeFile(getPendingPath(directory, storageKey), '');
  server.clock.advanceMinutes(61);

  await pruneAbandonedUploads(server.context);

  expect(await listStoredFiles(server)).toEqual([getContentPath(directory, storageKey)]);
});
