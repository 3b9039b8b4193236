import { expect } from '@playwright/test';
import { listSeriousViolations } from '../support/screenChecks';
import { test } from './recordsTest';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`search and record screens pass axe in the ${colorScheme} theme`, async ({
    app,
    page,
    search,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 1024, height: 1200 });
    await search.submitSearch('Person', { 'Last name': 'Reyes' });
    await search.results.first().click();
    await expect(search.recordTitle).toHaveText('Reyes, Daniel');
    expect(await listSeriousViolations(page)).toEqual([]);

    await app.openTab('Vehicle');
    await expect(app.getText('Recent searches')).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
