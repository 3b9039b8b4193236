import { expect } from '@playwright/test';
import { test } from './backoffice/support';

async function openLinkChanges(page, server) {
  await page.goto(`${server.url}/docs/`);
  await page.getByText('Apply changes from the agency’s system').click();
  await expect(page.getByText('"stateReturns"')).toBeVisible();
}

test('the API reference loads from the server alone', async ({ page, server }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openLinkChanges(page, server);

  expect([...origins]).toEqual([server.url]);
});

test('the API reference cannot send its example changes', async ({ page, server }) => {
  await openLinkChanges(page, server);

  await expect(page.getByRole('button', { name: 'Try it out' })).toHaveCount(0);
});
