import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { clickButton, fillFields, openBackOffice, test } from './support';

test.beforeEach(async ({ page, server }) => {
  await server.link.sendChanges({
    persons: [
      { id: 'P1', lastName: 'Quillfeather', firstName: 'Rosa' },
      { id: 'P2', lastName: 'Marsh', firstName: 'Rosa' },
    ],
  });
  await (await server.addSignedInUser('diaz')).get('/search?type=person&lastName=quill&firstName=');
  await (await server.addSignedInUser('chen')).get('/records/person/P1');
  await (await server.addSignedInUser('okafor')).get('/records/person/P2');
  await openBackOffice(page, server, '/audit');
  await fillFields(page, { Record: 'Rosa Quillfeather' });
  await clickButton(page, 'Search');
  await expect(page.locator('tbody tr')).toHaveCount(2);
});

test('one search by name shows who viewed or searched for a person', async ({ page }) => {
  await expect(page.locator('tbody tr')).toHaveText([
    /Record viewed.*Officer chen/,
    /Records searched.*Officer diaz/,
  ]);
});

test('a search entry shows its non-empty terms first and its result IDs last', async ({ page }) => {
  await expect(page.getByText('Last name: quill · Result count: 1 · Result IDs: P1')).toBeVisible();
});

test('the export holds the filtered entries', async ({ page }) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Export CSV'),
  ]);

  const rows = parse(await readFile(await download.path()), { columns: true, bom: true });
  expect(rows.map((row) => row['Actor ID'])).toEqual(['chen', 'diaz']);
});
