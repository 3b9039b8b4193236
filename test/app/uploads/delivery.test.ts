import { AxiosError } from 'axios';
import { expect, onTestFinished } from 'vitest';
import { getReportTarget } from '@/models/upload';
import { simulateFullDiskOnce } from '../../support/fullDisk';
import { createJpeg, createTextFile, MEGABYTE } from '../../support/sampleFiles';
import { test } from '../../support/serverTest';
import { startTestServer } from '../../support/testServer';
import { countStoredUploads, NO_UPLOADS, REPORT } from '../../support/uploads';
import { expectExactlyOneCopy, startUploadingApp, TARGET } from './support';

const photo = await createJpeg({ name: 'Puerta trasera ñ.jpg', sizeBytes: 3 * MEGABYTE });

test('Upload tapped five times stores one copy', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.pickFiles(photo);

  await Promise.all(Array.from({ length: 5 }, () => app.submitDraft()));

  await expectExactlyOneCopy(server, app, photo);
});

test('a reply lost after the commit stores one copy', async ({ server }) => {
  const app = await startUploadingApp(server);
  app.replyInterceptors.push(() => Promise.reject(new AxiosError('Reset', AxiosError.ERR_NETWORK)));

  await app.queueFile(photo);

  await expectExactlyOneCopy(server, app, photo);
  expect(await server.listAuditEntries('attachment.repeat')).toHaveLength(1);
});

test('a restart between the commit and its reply stores one copy', async ({ server }) => {
  const app = await startUploadingApp(server);
  app.replyInterceptors.push(() => new Promise(() => undefined));
  await app.queueFile(photo);
  await expect.poll(() => app.replyInterceptors).toEqual([]);

  await app.restartApp();

  expect(app.listQueuedItems()).toHaveLength(1);
  await expectExactlyOneCopy(server, app, photo);
});

test('a file whose picker copy was deleted after queueing stores one copy', async ({ server }) => {
  const app = await startUploadingApp(server);
  const pickerCopy = { ...photo, buffer: Buffer.from(photo.buffer) };
  await app.goOffline();
  await app.queueFile(pickerCopy);

  pickerCopy.buffer.fill(0);
  app.goOnline();

  await expectExactlyOneCopy(server, app, photo);
});

test('session expiry followed by the same user stores one copy', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.goOffline();
  await app.queueFile(photo);
  server.clock.advanceMinutes(31);
  app.goOnline();
  await expect.poll(app.getEndReason).toBe('session_idle');

  await app.signIn();

  await expectExactlyOneCopy(server, app, photo);
});

test('a different user sends nothing, sees nothing and leaves no file', async ({ server }) => {
  const app = await startUploadingApp(server);
  await server.addUser('chen');
  await app.goOffline();
  await app.queueFile(photo);
  await app.pickFiles(photo);
  await app.signOut();
  app.goOnline();

  await app.signIn('chen');

  expect([...app.listQueuedItems(), ...app.listDrafts()]).toEqual([]);
  expect(app.countDeviceFiles()).toBe(0);
  expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
});

test('another server is sent nothing, and the file is kept for its own', async ({ server }) => {
  const app = await startUploadingApp(server);
  const otherServer = await startTestServer();
  onTestFinished(otherServer.close);
  await otherServer.link.sendChanges({ reports: [REPORT] });
  await otherServer.addUser('diaz');
  await app.goOffline();
  await app.queueFile(photo);
  await app.signOut();

  await app.signIn('diaz', otherServer.url);
  expect(app.listQueuedItems()).toEqual([]);
  await app.signOut();
  app.goOnline();
  await app.signIn();

  await expectExactlyOneCopy(server, app, photo);
  expect(await countStoredUploads(otherServer)).toEqual(NO_UPLOADS);
});

test('a full disk on the server is retried and loses nothing', async ({ server }) => {
  const app = await startUploadingApp(server);
  await simulateFullDiskOnce('appendFile');

  await app.queueFile(photo);

  await expectExactlyOneCopy(server, app, photo);
  expect(server.logLines.join()).toContain('storage_full');
});

test('an upload refused for its report number goes to a new target', async ({ server }) => {
  const app = await startUploadingApp(server);
  const ids = await app.queueFile(photo, getReportTarget('R-999'));
  await expect.poll(app.listQueuedItems).toMatchObject([{ failure: { code: 'target_not_found' } }]);

  await app.getUploads().changeTarget(ids, TARGET);

  await expectExactlyOneCopy(server, app, photo);
});

test('a refused file keeps its reason and does not block the next one', async ({ server }) => {
  const app = await startUploadingApp(server);
  await app.pickFiles(createTextFile({ name: 'notes.jpg', mimeType: 'image/jpeg' }), photo);

  await app.submitDraft();

  await expect
    .poll(app.listQueuedItems)
    .toMatchObject([{ failure: { message: 'The file is not a JPEG, PNG, HEIC or PDF' } }]);
});
