import { expect } from '@playwright/test';
import { buildIncident, buildInvolvement } from '../../support/recordItems';
import { test } from './recordsTest';

const WARRANT_RED = 'rgb(194, 30, 30)';

test('acceptance check 9: warrant on vehicle', async ({ app, search }) => {
  await search.submitSearch('Vehicle', { Plate: 'ABC123' });
  const badge = search.results.getByText('Owner: warrant').locator('..');
  await expect(badge).toHaveCSS('background-color', WARRANT_RED);

  await search.results.click();
  await app.getButton(/^Owner Reyes, Daniel/).click();

  await expect(search.recordTitle).toHaveText('Reyes, Daniel');
  await expect(search.record.getByRole('alert').last()).toHaveText(
    /^WarrantFailure to appear.*AlertKnown to carry a knife$/,
  );
});

test('a vehicle’s banner names and opens the wanted owner', async ({ app, search }) => {
  await search.submitSearch('Vehicle', { Plate: 'ABC123' });
  await search.results.click();

  await app.getButton(/^Owner: warrant Reyes, Daniel/).click();

  await expect(search.recordTitle).toHaveText('Reyes, Daniel');
});

for (const width of [390, 1024]) {
  test(`Back retraces the involvements at ${width} wide`, async ({ app, page, search }) => {
    await page.setViewportSize({ width, height: 844 });
    await search.submitSearch('Person', { 'Last name': 'Lefty' });
    await search.results.click();
    await app.getButton(/^Suspect in incident 24-00123/).click();
    await app.getButton('Initial report R-100').click();
    await expect(search.recordTitle).toHaveText('R-100');

    for (const title of ['24-00123', 'Reyes, Daniel']) {
      await app.getButton('Back').click();
      await expect(search.recordTitle).toHaveText(title);
    }
  });
}

test('results and record stand side by side from 768 wide', async ({ page, search }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await search.submitSearch('Vehicle', { Plate: 'ABC123' });

  await search.results.click();

  await expect(search.recordTitle).toBeInViewport();
  await expect(search.results).toBeInViewport();
});

test('a record whose id has a slash and a percent sign opens', async ({ search }) => {
  await search.submitSearch('Property', { 'Serial number': 'WTU123' });

  await search.results.click();

  await expect(search.recordTitle).toHaveText('Red mountain bike');
});

test('further involvements load on request', async ({ server, app, search }) => {
  const incidents = Array.from({ length: 60 }, (_, index) => buildIncident(`9${index}`));
  const involvements = incidents.map(({ id }) =>
    buildInvolvement(['person', 'P2'], 'Victim', ['incident', id]),
  );
  await server.link.sendChanges({ incidents, involvements });
  await search.submitSearch('Person', { 'First name': 'Monica' });
  await search.results.click();

  for (const expectedCount of [50, 60]) {
    await app.getButton('Show more').click();
    await expect(app.getButton(/^Victim in incident/)).toHaveCount(expectedCount);
  }
});

test('a record expunged since the search says so', async ({ server, app, search }) => {
  await search.submitSearch('Person', { 'First name': 'Monica' });
  await expect(search.results).toBeVisible();
  await server.link.sendChanges({ removed: [{ list: 'persons', id: 'P2' }] });

  await search.results.click();

  await expect(app.getText('Record not found')).toBeVisible();
});

test('a record opened offline loads when the connection returns', async ({
  app,
  network,
  search,
}) => {
  await search.submitSearch('Person', { 'Last name': 'Lefty' });
  await expect(search.results).toBeVisible();
  network.setMode('closed');
  await search.results.click();
  await expect(app.getText('Connect to open this record')).toBeVisible();

  network.setMode('open');

  await expect(search.recordTitle).toHaveText('Reyes, Daniel');
});

test('rotating to portrait keeps the open record and its history', async ({
  app,
  page,
  search,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await search.submitSearch('Person', { 'Last name': 'Lefty' });
  await search.results.click();
  await app.getButton(/^Suspect in incident 24-00123/).click();

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page).toHaveURL(/records\/incident/);
  await app.getButton('Back').click();

  await expect(search.recordTitle).toHaveText('Reyes, Daniel');
});
