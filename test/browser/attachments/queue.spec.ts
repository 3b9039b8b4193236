import { expect, type Page } from '@playwright/test';
import {
  createJpeg,
  createPdf,
  createPng,
  MEGABYTE,
  type SampleFile,
} from '../../support/sampleFiles';
import {
  countStoredUploads,
  listAttachmentRows,
  listStoredFiles,
  NO_UPLOADS,
  ONE_UPLOAD,
} from '../../support/uploads';
import type { AppDriver } from '../support/appDriver';
import { test } from '../support/appTest';
import {
  enterReportNumber,
  getDialogButton,
  getListItems,
  openCallAttachSheet,
  openReport,
  pickFiles,
  signInWithCall,
} from './support';

/** At this rate 25 MB take longer than a test may run. */
const SLOW_BYTES_PER_SECOND = 100_000;

/** Returns the function that lifts the limit. */
async function throttleUploads(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: SLOW_BYTES_PER_SECOND,
  });
  return () => session.detach();
}

async function queueFromCall(app: AppDriver, files: SampleFile[], reportNumber = 'R-100') {
  await openCallAttachSheet(app);
  await pickFiles(app, 'File', files);
  await enterReportNumber(app, reportNumber);
  await app.getButton(/^Upload/).click();
  await app.getButton('Done').click();
}

async function openSettingsFromCall(app: AppDriver) {
  await app.page.goBack();
  await app.openTab('Settings');
}

test.beforeEach(({ app, server }) => signInWithCall(app, server));

// Lets the server finish with an interrupted upload before its database closes.
test.afterEach(async ({ network, server }) => {
  network.setMode('closed');
  await expect.poll(async () => (await listStoredFiles(server)).join()).not.toContain('pending');
});

test('five taps on Upload before the screen updates store one copy', async ({ app, server }) => {
  await openCallAttachSheet(app);
  await pickFiles(app, 'Camera', [await createJpeg()]);

  await app.getButton('Upload').evaluate((button: HTMLElement) => {
    for (let tapCount = 0; tapCount < 5; tapCount++) button.click();
  });

  await expect(app.getText('1 file attached')).toBeVisible();
  expect(await countStoredUploads(server)).toEqual(ONE_UPLOAD);
});

test('a photo stays queued on its report for ten minutes offline, then arrives once', async ({
  app,
  network,
  page,
  server,
}) => {
  await page.clock.install();
  await openReport(app);
  network.setMode('closed');
  await app.getButton('Attach').click();
  await pickFiles(app, 'Camera', [await createJpeg()]);
  await app.getButton('Upload').click();
  await app.getButton('Done').click();

  for (let minute = 0; minute < 10; minute++) await page.clock.fastForward('01:00');
  server.clock.advanceMinutes(10);
  await expect(getListItems(app, 'Attachments')).toHaveText([/Queued – waiting for connection/]);
  network.setMode('open');

  await expect(getListItems(app, 'Attachments')).toHaveText([/Maria Diaz/]);
  expect(await countStoredUploads(server)).toEqual(ONE_UPLOAD);
});

test('a restart in the middle of a file stores one copy', async ({ app, page, server }) => {
  const removeThrottle = await throttleUploads(page);
  await queueFromCall(app, [createPdf({ sizeBytes: 10 * MEGABYTE })]);
  await expect.poll(() => listStoredFiles(server)).not.toEqual([]);

  await page.goto('about:blank');
  await removeThrottle();
  await app.openApp();

  await expect.poll(() => countStoredUploads(server)).toEqual(ONE_UPLOAD);
});

test('a 25 MB upload on a slow line does not block a comment', async ({ app, page, server }) => {
  await throttleUploads(page);
  await queueFromCall(app, [createPdf({ sizeBytes: 25 * MEGABYTE })]);
  await expect.poll(() => listStoredFiles(server)).not.toEqual([]);

  await app.sendComment('Door forced');

  await expect
    .poll(async () => (await server.link.getActions()).actions)
    .toMatchObject([{ kind: 'comment' }]);
  await openSettingsFromCall(app);
  await expect(page.getByRole('progressbar', { name: 'Uploading statement.pdf' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  );
});

test('Delete stops an upload in flight', async ({ app, page, server }) => {
  await throttleUploads(page);
  await queueFromCall(app, [createPdf({ sizeBytes: 25 * MEGABYTE })]);
  await expect.poll(() => listStoredFiles(server)).not.toEqual([]);
  await openSettingsFromCall(app);

  await app.getButton('Delete statement.pdf').click();
  await getDialogButton(app, 'Delete').click();

  await expect(app.getText('Nothing is waiting')).toBeVisible();
  await expect.poll(() => countStoredUploads(server)).toEqual(NO_UPLOADS);
});

test.describe('two files queued offline for an unknown report', () => {
  test.beforeEach(async ({ app, network }) => {
    network.setMode('closed');
    await queueFromCall(app, [await createJpeg(), await createPng()], 'R-999');
    await openSettingsFromCall(app);
    network.setMode('open');
    await expect(getListItems(app, 'Queued uploads')).toHaveText(
      Array(2).fill(/Failed.*No report has the number R-999/),
    );
  });

  test('move to a corrected number together', async ({ app, server }) => {
    await app.getButton('Change report for scene.jpg').click();
    await app.getField('Report number').fill('R-100');
    await app.getButton('Upload').click();

    await expect(app.getText('Nothing is waiting')).toBeVisible();
    expect(await listAttachmentRows(server)).toMatchObject(Array(2).fill({ targetId: 'R-100' }));
  });

  test('can be retried one by one once the report exists', async ({ app, server }) => {
    await server.link.sendChanges({ reports: [{ number: 'R-999' }] });

    await app.getButton('Retry scene.jpg').click();

    await expect(getListItems(app, 'Queued uploads')).toHaveText([/diagram\.png/]);
    expect(await listAttachmentRows(server)).toMatchObject([{ fileName: 'scene.jpg' }]);
  });
});
