import { expect } from 'vitest';
import {
  createEmptyFile,
  createHeic,
  createJpeg,
  createPdf,
  createTextFile,
} from '../../support/sampleFiles';
import { test } from '../../support/serverTest';
import { expectExactlyOneCopy, ORIGIN, startUploadingApp, TARGET } from './support';

const LIMIT_BYTES = 26_214_400;
const photo = await createJpeg();

test('a file of exactly 25 MB is accepted and delivered', async ({ server }) => {
  const app = await startUploadingApp(server);
  const document = createPdf({ sizeBytes: LIMIT_BYTES });

  await app.queueFile(document);

  await expectExactlyOneCopy(server, app, document);
});

test('each unacceptable file of a pick is rejected by cause, and the rest are kept', async ({
  server,
}) => {
  const app = await startUploadingApp(server);
  const oversizedFile = createPdf({ sizeBytes: LIMIT_BYTES + 1 });

  const { rejectedFiles } = await app.pickFiles(
    oversizedFile,
    createEmptyFile(),
    createTextFile(),
    photo,
  );

  expect(rejectedFiles).toMatchObject([
    { fileName: 'statement.pdf', message: 'The file is larger than the 25 MB limit' },
    { fileName: 'empty.pdf', message: 'The file is empty' },
    { fileName: 'notes.txt', message: 'The file is not a JPEG, PNG, HEIC or PDF' },
  ]);
  expect(app.listDrafts()).toMatchObject([{ files: [{ fileName: 'scene.jpg' }] }]);
});

test('a file without a declared type is accepted by its extension', async ({ server }) => {
  const app = await startUploadingApp(server);

  await app.pickFiles({
    ...createHeic({ name: 'SCENE.HEIF' }),
    mimeType: 'application/octet-stream',
  });

  expect(app.listDrafts()).toMatchObject([{ files: [{ mimeType: 'image/heic' }] }]);
});

test('a draft survives the end of the session and a restart', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.pickFiles(photo);
  app.getUploads().draftEditor.setFields(ORIGIN, { description: 'Rear do', reportNumber: 'R-1' });

  await app.signOut();
  await app.restartApp();
  await app.signIn();

  expect(app.listDrafts()).toMatchObject([{ description: 'Rear do', reportNumber: 'R-1' }]);
  await app.submitDraft();
  await expectExactlyOneCopy(server, app, photo);
});

test('a photo taken while the app was killed is recovered into its draft', async ({ server }) => {
  const app = await startUploadingApp(server);
  app.device.state.media.isPickerStuck = true;
  void app.pickFiles(photo);
  await expect.poll(() => [...app.device.state.storage.keys()].join()).toContain('uploadDrafts');

  await app.restartApp();

  expect(app.listDrafts()).toMatchObject([{ origin: ORIGIN, files: [{ fileName: 'scene.jpg' }] }]);
});

test('a file that was queued just before a kill leaves its draft', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.goOffline();
  await app.pickFiles(photo);
  const { id, ...fileInfo } = app.listDrafts()[0]!.files[0]!;
  await app
    .getUploads()
    .lane.enqueueItem(id, { ...fileInfo, description: '', target: TARGET, origin: ORIGIN });

  await app.restartApp();

  expect(app.listDrafts()).toEqual([]);
  expect(app.listQueuedItems()).toMatchObject([{ id }]);
});

test('discarding a draft deletes its files', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.pickFiles(photo, createPdf());

  app.getUploads().draftEditor.discardDraft(ORIGIN);

  await expect.poll(app.countDeviceFiles).toBe(0);
  expect(app.listDrafts()).toEqual([]);
});

test('a photo that is being saved when the session ends is kept', async ({ server }) => {
  const app = await startUploadingApp(server);
  const { queuedFiles } = app.device.services.media;
  const { writeFile } = queuedFiles;
  queuedFiles.writeFile = (name, bytes) => writeFile(name, bytes).then(app.signOut);

  await app.pickFiles(photo);
  await app.signIn();

  expect(app.listDrafts()).toMatchObject([{ files: [{ fileName: 'scene.jpg' }] }]);
});
