import { expect } from '@playwright/test';
import { buildLicenseBarcode } from '../../support/licenseBarcode';
import type { AppDriver } from '../support/appDriver';
import { test, VIN } from './recordsTest';

async function scanBarcode(app: AppDriver, text: string) {
  await app.getButton('Scan license or VIN').click();
  await app.getField('Barcode text').fill(text);
}

test('a scanned license finds its wanted holder', async ({ app, search }) => {
  await scanBarcode(app, buildLicenseBarcode());

  await expect(search.results).toHaveText([/^Reyes, Daniel.*Warrant/]);
});

test('only the search terms of a license reach the server', async ({ server, app, search }) => {
  await scanBarcode(app, buildLicenseBarcode());
  await expect(search.results).toBeVisible();

  const entries = await server.listAuditEntries('record.search');

  expect(entries.map(({ detail }) => detail?.query)).toEqual([
    {
      lastName: 'REYES',
      firstName: 'DANIEL',
      dob: '1990-07-04',
      licenseNumber: 'D1234567',
      licenseState: 'CA',
    },
  ]);
});

test('scanning continues past another barcode until it reads a VIN', async ({ app, search }) => {
  await scanBarcode(app, '036000291452');
  await expect(app.getText('That barcode is not a license or a VIN')).toBeVisible();

  await app.getField('Barcode text').fill(`I${VIN}`);

  await expect(search.results).toContainText(['ABC-123']);
});

test('denied camera access is explained, with a link to settings', async ({
  app,
  context,
  search: _search,
}) => {
  // Chromium denies every permission that is not in the list.
  await context.grantPermissions([]);

  await app.getButton('Scan license or VIN').click();

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
});
