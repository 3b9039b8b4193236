import { expect } from '@playwright/test';
import { createHeic, createPdf, createPng, createRotatedJpeg } from '../../support/sampleFiles';
import { addUploader } from '../../support/uploads';
import type { AppDriver } from '../support/appDriver';
import { test } from '../support/appTest';
import { getDialog, getDialogButton, openReport, signInWithCall } from './support';

const SCREEN_WIDTH = 390;
const pdf = createPdf();

async function getPhotoSize(app: AppDriver) {
  const box = await getDialog(app).getByRole('img', { name: 'rotated.jpg' }).boundingBox();
  return { width: Math.round(box!.width), height: Math.round(box!.height) };
}

async function openRotatedPhoto(app: AppDriver) {
  await app.getButton(/^rotated\.jpg/).click();
  await expect.poll(() => getPhotoSize(app)).toEqual({ width: SCREEN_WIDTH, height: 260 });
}

test.beforeEach(async ({ app, server }) => {
  const colleague = await addUploader(server, 'chen');
  for (const file of [pdf, createHeic(), await createPng(), await createRotatedJpeg()]) {
    await colleague.uploadFile(file);
  }
  await signInWithCall(app, server);
  await openReport(app);
});

test('viewing a photo is audited as a download', async ({ app, server }) => {
  await openRotatedPhoto(app);

  expect(await server.listAuditEntries('attachment.download')).toMatchObject([
    { actorId: 'diaz', detail: { fileName: 'rotated.jpg' } },
  ]);
});

test('Zoom in enlarges the photo', async ({ app }) => {
  await openRotatedPhoto(app);

  await getDialogButton(app, 'Zoom in').click();

  await expect.poll(() => getPhotoSize(app)).toMatchObject({ width: 2 * SCREEN_WIDTH });
});

test('Next photo moves through the photos and skips documents', async ({ app }) => {
  await openRotatedPhoto(app);

  await getDialogButton(app, 'Next photo').click();

  await expect(getDialog(app).getByRole('img', { name: 'diagram.png' })).toBeVisible();
  await expect(getDialog(app)).toContainText('2 of 3');
});

test('a photo that the device cannot decode can be opened in another app', async ({ app }) => {
  await app.getButton(/^scene\.heic/).click();

  await expect(getDialog(app)).toContainText('Cannot show the photo');
  await expect(getDialogButton(app, 'Open in another app')).toBeVisible();
});

test('a PDF is handed to the device’s viewer unchanged', async ({ app, page }) => {
  const openedText = page.evaluate(
    () =>
      new Promise((resolve) => {
        window.open = (url) => {
          resolve(fetch(url!).then((response) => response.text()));
          return null;
        };
      }),
  );

  await app.getButton(/^statement\.pdf/).click();

  expect(await openedText).toBe(pdf.buffer.toString());
});
