import { expect } from 'vitest';
import { createJpeg, createPdf } from '../../support/sampleFiles';
import { test } from '../../support/serverTest';
import { expectExactlyOneCopy, ORIGIN, startUploadingApp } from './support';

const STORAGE_FULL_MESSAGE = /storage is full/;
const photo = await createJpeg();

test('raw storage holds no file content, name, description or report number', async ({
  server,
}) => {
  const app = await startUploadingApp(server);
  await app.goOffline();
  app.getUploads().draftEditor.setFields(ORIGIN, { description: 'Pry marks' });
  await app.queueFile(createPdf({ name: 'witness.pdf', text: 'I saw a gray van. ' }));
  await app.pickFiles(photo);

  const rawStorage = app.device.readRawStorage();

  const plaintexts = [
    'gray van',
    '%PDF-1.4',
    'witness',
    'Pry marks',
    'R-100',
    photo.buffer.subarray(0, 32),
  ];
  expect(rawStorage.length).toBeGreaterThan(photo.buffer.length);
  expect(plaintexts.filter((plaintext) => rawStorage.includes(plaintext))).toEqual([]);
  expect(app.device.state.media.temporaryFiles.size).toBe(0);
});

test('a full disk rejects a new file and keeps the queued one', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.goOffline();
  await app.queueFile(photo);
  app.setDiskFull(true);

  const { rejectedFiles } = await app.pickFiles(createPdf());

  expect(rejectedFiles).toMatchObject([{ message: expect.stringMatching(STORAGE_FULL_MESSAGE) }]);
  await app.restartApp();
  app.setDiskFull(false);
  app.goOnline();
  await expectExactlyOneCopy(server, app, photo);
});

test('a full disk at Upload is reported and keeps the draft', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.pickFiles(photo);
  app.setDiskFull(true);

  await expect(app.submitDraft()).rejects.toThrow(STORAGE_FULL_MESSAGE);

  app.setDiskFull(false);
  await app.submitDraft();
  await expectExactlyOneCopy(server, app, photo);
});

test('a stored file with one changed bit is not read', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.goOffline();
  const [id] = await app.queueFile(photo);

  app.device.state.media.queuedFiles.get(id!)![5000]! ^= 1;

  await expect(app.getUploads().files.readContent(id!)).rejects.toThrow(/missing or damaged/);
});

test('deleting a queued upload deletes its file and thumbnail', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.goOffline();
  const [id] = await app.queueFile(photo);

  await app.getUploads().lane.removeItem(id!);

  expect(app.countDeviceFiles()).toBe(0);
});
