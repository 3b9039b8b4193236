import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { buildCall } from '../../support/linkItems';
import type { SampleFile } from '../../support/sampleFiles';
import type { TestServer } from '../../support/testServer';
import { REPORT } from '../../support/uploads';
import type { AppDriver } from '../support/appDriver';

export async function signInWithCall(app: AppDriver, server: TestServer) {
  await server.addUser('diaz', { displayName: 'Maria Diaz' });
  await server.link.sendChanges({
    calls: [buildCall('1001', { incidentId: 'i1' })],
    incidents: [
      { id: 'i1', number: '27-00123', occurredAt: '2027-01-05T10:00:00Z', type: 'Burglary' },
    ],
    reports: [REPORT],
  });
  await app.signIn('diaz');
}

/** The topmost sheet or viewer. */
export function getDialog(app: AppDriver) {
  return app.page.getByRole('dialog');
}

export function getDialogButton(app: AppDriver, name: string | RegExp) {
  return getDialog(app).getByRole('button', { name, exact: true });
}

export function getListItems(app: AppDriver, name: string) {
  return app.page.getByRole('list', { name, exact: true }).getByRole('listitem');
}

export async function openCallAttachSheet(app: AppDriver) {
  await app.openCall('1001');
  await app.getButton('Attach').click();
}

export async function openReport(app: AppDriver) {
  await app.page.goto(`${process.env.APP_URL}/records/report/${REPORT.number}`);
  await expect(app.page.getByRole('heading', { name: 'Attachments' })).toBeVisible();
}

/** Playwright passes a buffer to the page as base64, which is too slow for a large file. */
async function saveSampleFile({ name, buffer }: SampleFile) {
  const path = test.info().outputPath(name);
  await writeFile(path, buffer);
  return path;
}

export async function pickFiles(
  app: AppDriver,
  source: 'Camera' | 'Library' | 'File',
  files: SampleFile[],
) {
  const paths = await Promise.all(files.map(saveSampleFile));
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton(source).click();
  await (await fileChooser).setFiles(paths);
  await expect(app.getButton(source)).toBeEnabled();
}

export async function enterReportNumber(app: AppDriver, reportNumber: string) {
  await app.page.getByRole('radio', { name: /^(A|Another) report$/ }).click();
  await app.getField('Report number').fill(reportNumber);
}
