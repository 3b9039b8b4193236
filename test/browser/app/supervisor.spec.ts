import { expect } from '@playwright/test';
import { buildAssignment, buildCall } from '../../support/linkItems';
import { test } from '../support/appTest';

test.beforeEach(async ({ app, server }) => {
  const at = new Date(Date.now() - 75 * 60_000).toISOString();
  await server.addUser('sergeant');
  await server.link.sendChanges({
    units: [
      { id: 'U1', zoneId: 'A' },
      { id: 'U2', zoneId: 'A' },
    ],
    calls: [buildCall('waiting'), buildCall('working', { nature: 'Trespassing' })],
    assignments: [buildAssignment('working', 'U9', { status: 'onscene', at })],
  });
  await app.signIn('sergeant');
});

test('the pending tile shows only pending calls', async ({ app }) => {
  await app.getButton('Pending calls: 1').click();

  await expect(app.getCallCard('waiting')).toBeVisible();
  await expect(app.getCallCard('working')).toBeHidden();
});

test('the available tile shows only available units', async ({ app, page }) => {
  await app.getButton('Units available: 2').click();

  await expect(page.getByTestId(/^unit-card/)).toHaveText([/U1/, /U2/]);
});

test('the expired tile shows only expired units, with the time overdue', async ({ app, page }) => {
  await app.getButton('Expired timers: 1').click();

  await expect(page.getByTestId(/^unit-card/)).toHaveText([/U9.*1h \d+m overdue/]);
});

test('Units lists expired timers first', async ({ app, page }) => {
  await app.openTab('Units');

  await expect(page.getByTestId(/^unit-card/)).toHaveText([/U9/, /U1/, /U2/]);
});

test('"Show only my calls" hides the others and says so', async ({ app, page }) => {
  await app.getButton('Filters').click();
  await page.getByRole('switch', { name: 'Show only my calls' }).check();
  await app.getButton('Back').click();

  await expect(app.getText('Only your own calls are shown.')).toBeVisible();
});

test('the night theme can be chosen and survives a restart', async ({ app, page }) => {
  await app.openTab('Settings');
  await page.getByRole('radio', { name: 'Night' }).click();
  await app.openTab('Calls');

  await page.reload();

  await expect(app.getCallCard('waiting')).toHaveCSS('background-color', 'rgb(23, 31, 27)');
});

for (const viewport of [
  { width: 768, height: 1024 },
  { width: 1024, height: 768 },
]) {
  test(`at ${viewport.width} by ${viewport.height}, a call opens beside the list`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await expect(app.getText('No call open')).toBeVisible();

    await app.openCall('working');

    await expect(app.getText('Safety brief')).toBeInViewport();
    const card = (await app.getCallCard('waiting').boundingBox())!;
    const detail = (await page.getByTestId('call-detail').boundingBox())!;
    expect(detail.x).toBeGreaterThan(card.x + card.width);
  });
}

test('a tap on a switch’s label toggles it', async ({ app, page }) => {
  await app.getButton('Filters').click();

  await app.getText('Show only my calls').tap();

  await expect(page.getByRole('switch', { name: 'Show only my calls' })).toBeChecked();
});
