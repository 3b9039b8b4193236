import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './recordsTest';

async function expectNoSeriousViolation(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
}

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
    await expectNoSeriousViolation(page);

    await app.openTab('Vehicle');
    await expect(app.getText('Recent searches')).toBeVisible();
    await expectNoSeriousViolation(page);
  });
}
