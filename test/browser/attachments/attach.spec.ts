import { expect } from '@playwright/test';
import {
  computeSha256,
  createJpeg,
  createPdf,
  createPng,
  MEGABYTE,
} from '../../support/sampleFiles';
import { countStoredUploads, listAttachmentRows, NO_UPLOADS, REPORT } from '../../support/uploads';
import { test } from '../support/appTest';
import {
  enterReportNumber,
  getDialog,
  getDialogButton,
  getListItems,
  openCallAttachSheet,
  openReport,
  pickFiles,
  signInWithCall,
} from './support';

test('acceptance check 10: photo to report', async ({ app, server }) => {
  const photo = await createJpeg({ sizeBytes: 3 * MEGABYTE });
  await signInWithCall(app, server);
  await openCallAttachSheet(app);

  await pickFiles(app, 'Camera', [photo]);
  await enterReportNumber(app, 'R-100');
  await app.getField('Description').fill('Rear door');
  await app.getButton('Upload').click();
  await expect(app.getText('1 file attached')).toBeVisible();
  await app.getButton('Open report').click();

  await expect(getListItems(app, 'Attachments')).toHaveText([
    /scene\.jpg.*Rear door.*JPEG · 3 MB.*Maria Diaz/,
  ]);
  expect(await listAttachmentRows(server)).toMatchObject([
    { targetId: 'R-100', sha256: computeSha256(photo.buffer) },
  ]);
});

test('acceptance check 12: oversized file', async ({ app, page, server }) => {
  await signInWithCall(app, server);
  await openCallAttachSheet(app);

  await pickFiles(app, 'File', [createPdf({ sizeBytes: 30 * MEGABYTE })]);

  await expect(getDialog(app).getByRole('alert')).toHaveText(
    /\(30 MB\).*larger than the 25 MB limit/,
  );
  await expect(app.getButton('Upload')).toBeDisabled();
  await getDialogButton(app, 'Close').click();
  await page.goBack();
  await app.openTab('Settings');
  await expect(app.getText('Nothing is waiting')).toBeVisible();
  expect(await countStoredUploads(server)).toEqual(NO_UPLOADS);
});

test('several library photos go to the call’s incident in order', async ({ app, server }) => {
  await signInWithCall(app, server);
  await openCallAttachSheet(app);

  await pickFiles(app, 'Library', [await createJpeg(), await createPng()]);
  await app.getButton('Upload 2 files').click();

  await expect(app.getText('2 files attached')).toBeVisible();
  expect(await listAttachmentRows(server)).toMatchObject([
    { targetType: 'incident', targetId: 'i1', fileName: 'scene.jpg' },
    { targetType: 'incident', targetId: 'i1', fileName: 'diagram.png' },
  ]);
});

test('a removed file is not uploaded', async ({ app, server }) => {
  await signInWithCall(app, server);
  await openCallAttachSheet(app);
  await pickFiles(app, 'File', [await createJpeg(), createPdf()]);

  await app.getButton('Remove scene.jpg').click();
  await app.getButton('Upload').click();

  await expect(app.getText('1 file attached')).toBeVisible();
  expect(await listAttachmentRows(server)).toMatchObject([{ fileName: 'statement.pdf' }]);
});

test('a report number is checked as it is typed', async ({ app, server }) => {
  await signInWithCall(app, server);
  await openCallAttachSheet(app);

  await enterReportNumber(app, 'r10');
  await expect(app.getText('No report has the number r10')).toBeVisible();
  await app.getField('Report number').press('0');

  await expect(app.getText(`Report R-100: ${REPORT.title}`)).toBeVisible();
});

test('a denied camera permission is explained and links to settings', async ({
  app,
  page,
  server,
}) => {
  await signInWithCall(app, server);
  await page.evaluate(() => localStorage.setItem('dev.cameraPermission', 'denied'));
  await openCallAttachSheet(app);

  await app.getButton('Camera').click();
  await expect(app.getText('Camera access is off')).toBeVisible();
  await app.getButton('Open settings').click();
  await pickFiles(app, 'Camera', [await createJpeg()]);

  await expect(getListItems(app, 'Chosen files')).toHaveCount(1);
});

test('a draft is counted as unsent after a restart, and continues from Settings', async ({
  app,
  page,
  server,
}) => {
  await signInWithCall(app, server);
  await openCallAttachSheet(app);
  await app.getField('Description').fill('Rear door');
  await pickFiles(app, 'Camera', [await createJpeg()]);
  await getDialogButton(app, 'Close').click();
  await app.getButton('Keep as draft').click();

  await app.openApp();
  await expect(page.getByRole('tab', { name: /^Settings/ })).toContainText('1');
  await app.openTab('Settings');
  await app.getButton('Continue draft for Call 27-1001').click();
  await app.getButton('Upload').click();

  await expect(getListItems(app, 'Uploads')).toHaveText([/Rear door.*Maria Diaz/]);
});

test('Sign in warns that a draft is waiting', async ({ app, server }) => {
  await signInWithCall(app, server);
  await openCallAttachSheet(app);
  await pickFiles(app, 'Camera', [await createJpeg()]);
  await app.openApp();

  await app.signOut();

  await expect(app.getText('Sign in as diaz')).toBeVisible();
});

test('a user without the attach permission has no Attach button', async ({ app, server }) => {
  await server.link.sendChanges({ reports: [REPORT] });
  await server.addUser('chen', { permissions: [] });
  await app.signIn('chen');

  await openReport(app);

  await expect(app.getButton('Attach')).toHaveCount(0);
});
