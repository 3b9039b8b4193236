import { expect } from '@playwright/test';
import { test } from './recordsTest';

test('from Calls, each plate search takes 2 taps plus typing', async ({ app, page, search }) => {
  for (const plate of ['abc 123', 'AB?1*']) {
    await app.openTab('Calls');

    await app.openTab('Search');
    await app.openTab('Vehicle');
    await expect(app.getField('Plate')).toBeFocused();
    await page.keyboard.type(`${plate}\n`);

    await expect(search.results).toContainText(['ABC-123']);
  }
});

test('a result shows its warrant before its alert', async ({ search }) => {
  await search.submitSearch('Person', { 'Last name': 'Reyes' });

  await expect(search.results.first()).toHaveText(/^Reyes, DanielWarrantAlert/);
});

test('near matches stand under the Similar heading', async ({ page, search }) => {
  await search.submitSearch('Person', { 'Last name': 'Reyes' });

  const rows = search.results.or(page.getByRole('heading', { name: 'Similar' }));
  await expect(rows).toContainText(['Reyes, Daniel', 'Reyes, Monica', 'Similar', 'Rayes, Omar']);
});

test('"No matching records." stands above near matches alone', async ({ app, search }) => {
  await search.submitSearch('Person', { 'Last name': 'Reyez', 'First name': 'Danny' });

  const rows = search.results.or(app.getText('No matching records.'));
  await expect(rows).toContainText(['No matching records.', 'Reyes, Daniel']);
});

test('a search that finds nothing says "No matching records."', async ({ app, search }) => {
  await search.submitSearch('Property', { Description: 'kayak' });

  await expect(app.getText('No matching records.')).toBeVisible();
});

test('more than 100 matches show "Refine your search"', async ({ server, app, search }) => {
  const persons = Array.from({ length: 101 }, (_, index) => ({
    id: `S${index}`,
    lastName: 'Smith',
  }));
  await server.link.sendChanges({ persons });

  await search.submitSearch('Person', { 'Last name': 'Smith' });

  await expect(app.getText('Refine your search')).toBeVisible();
});

test('a failed search offers Retry and never reads as no match', async ({ app, page, search }) => {
  await page.route('**/search?*', (route) => route.abort(), { times: 1 });

  await search.submitSearch('Vehicle', { Plate: 'ABC123' });

  await expect(app.getText('Search failed')).toBeVisible();
  await expect(app.getText('No matching records.')).toBeHidden();
  await app.getButton('Retry').click();
  await expect(search.results).toContainText(['ABC-123']);
});

test('search is disabled offline and keeps what was typed', async ({ app, network, search }) => {
  await app.getField('Last name').fill('Lefty');

  network.setMode('closed');
  await expect(app.getText('Search is unavailable offline')).toBeVisible();
  await expect(app.getButton('Search')).toBeDisabled();
  network.setMode('open');

  await app.getButton('Search').click();
  await expect(search.results).toContainText(['Reyes, Daniel']);
});

test('one letter is refused with the rule', async ({ app, search }) => {
  await search.submitSearch('Person', { 'Last name': 'R' });

  await expect(app.getText('Enter at least 2 characters in one field')).toBeVisible();
});

test('an impossible date is refused, and its correction is shown back', async ({ app, search }) => {
  await search.submitSearch('Person', { 'Date of birth': '13041990' });
  await expect(app.getText('Enter a real date')).toBeVisible();

  await app.getField('Date of birth').fill('07041990');

  await expect(app.getText('Jul 4, 1990')).toBeVisible();
});

test('Edit returns to the fields as they were typed', async ({ app, search }) => {
  await search.submitSearch('Incident', { 'From date': '3/5/24' });

  await app.getButton('Edit search: from Mar 5, 2024').click();

  await expect(app.getField('From date')).toHaveValue('3/5/24');
});

test('a recent search is fetched again, not replayed', async ({ server, app, search }) => {
  await search.submitSearch('Vehicle', { Plate: 'ABC123' });
  await expect(search.results).toContainText(['Owner: warrant']);
  await app.openTab('Person');
  await server.link.sendChanges({ removed: [{ list: 'warnings', id: 'W-P1' }] });

  await app.getButton('Vehicle ABC123').click();

  await expect(search.results).toHaveText([/^ABC-123 \(CA\)Owner: alert/]);
});

test('recent searches end with the session', async ({ app, search }) => {
  await search.submitSearch('Vehicle', { Plate: 'ABC123' });
  await app.signOut();
  await app.submitCredentials('diaz');

  await app.openTab('Search');

  await expect(app.getField('Last name')).toBeVisible();
  await expect(app.getText('Recent searches')).toBeHidden();
});
