import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import iconv from 'iconv-lite';
import { sql } from 'kysely';
import type { TestServer } from '../../support/testServer';
import { clickButton, listSeriousViolations, openBackOffice, test } from './support';

const PERSONS_FILE = `Person ID,Surname,Given Name,DOB,No,Road
001,Okafor,Nia,3/4/1980,12,Main St
002,Muñoz,José,12/25/1975,,Harbor Rd
003,Lindqvist,Per,2/30/1990,9,Elm St
`;
const DAY_FIRST_FILE = 'ID,Surname,DOB\n1,Okafor,4/3/1980\n2,Muñoz,25/12/1975\n';

async function uploadFile(page: Page, kindLabel: string, content: string | Buffer) {
  await page.getByRole('radio', { name: kindLabel }).click();
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose file');
  await (
    await chooser
  ).setFiles({ name: 'names.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  await clickButton(page, 'Match columns');
}

function uploadPersons(page: Page, content: string | Buffer) {
  return uploadFile(page, 'Persons', content);
}

async function chooseColumns(page: Page, fieldLabel: string, columnNames: string[]) {
  await page.getByRole('combobox', { name: fieldLabel }).click();
  for (const name of columnNames)
    await page.getByRole('option').getByText(name, { exact: true }).click();
  await page.keyboard.press('Escape');
}

function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

function listPersons(server: TestServer) {
  return server.database.selectFrom('persons').selectAll().orderBy('id').execute();
}

/** Starts an import that cannot finish until `run` has resolved. */
function runDuringImport(page: Page, server: TestServer, run: () => Promise<unknown>) {
  return server.database.transaction().execute(async (transaction) => {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(transaction);
    await sql`lock table persons in exclusive mode`.execute(transaction);
    await clickButton(page, 'Import');
    await expectHeading(page, 'Import in progress');
    await run();
  });
}

test.use({ serverOptions: { environment: { QUERY_TIMEOUT_SECONDS: '180' } } });
test.beforeEach(({ page, server }) => openBackOffice(page, server, '/import'));

test('imports a file with joined columns', async ({ page, server }) => {
  await uploadPersons(page, PERSONS_FILE);
  await chooseColumns(page, 'Address', ['No', 'Road']);
  await expect(page.getByRole('cell', { name: '12 Main St' })).toBeVisible();
  await clickButton(page, 'Import');
  await expectHeading(page, 'Import finished');
  expect(await listPersons(server)).toMatchObject([
    { address: '12 Main St' },
    { address: 'Harbor Rd' },
  ]);
});

test('a dry run shows the counts and saves nothing', async ({ page, server }) => {
  await uploadPersons(page, PERSONS_FILE);
  await clickButton(page, 'Dry run');
  await expectHeading(page, 'Dry run finished');
  await expect(page.getByRole('definition')).toHaveText(['2', '0', '0', '1']);
  expect(await listPersons(server)).toEqual([]);
});

test('downloaded refused rows import once corrected', async ({ page, server }) => {
  await uploadPersons(page, PERSONS_FILE);
  await clickButton(page, 'Import');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Download refused rows');
  const refusedText = await readFile(await (await download).path(), 'utf8');

  await clickButton(page, 'New import');
  await uploadPersons(page, refusedText.replaceAll('2/30/1990', '2/28/1990'));
  await clickButton(page, 'Import');
  await expectHeading(page, 'Import finished');
  expect((await listPersons(server)).at(-1)).toMatchObject({ id: '003', dob: '1990-02-28' });
});

test('Import waits until every required field has a column', async ({ page }) => {
  await uploadPersons(page, PERSONS_FILE.replace('Surname', 'Apellido'));
  const importButton = page.getByRole('button', { name: 'Import', exact: true });
  await expect(importButton).toBeDisabled();
  await chooseColumns(page, 'Last name', ['Apellido']);
  await expect(importButton).toBeEnabled();
});

test('a day-first file loads once its date order is set', async ({ page, server }) => {
  await uploadPersons(page, DAY_FIRST_FILE);
  await clickButton(page, 'Import');
  await expect(page.getByRole('alert')).toContainText('day-first dates');
  await clickButton(page, 'Back to columns');
  await page.getByLabel('Date order').selectOption('day-first');
  await clickButton(page, 'Import');
  await expectHeading(page, 'Import finished');
  expect(await listPersons(server)).toMatchObject([{ dob: '1980-03-04' }, { dob: '1975-12-25' }]);
});

test('a file loads in the chosen encoding', async ({ page, server }) => {
  await uploadPersons(page, iconv.encode(PERSONS_FILE, 'mac-roman'));
  await page.getByLabel('Encoding').selectOption('mac-roman');
  await clickButton(page, 'Import');
  await expectHeading(page, 'Import finished');
  expect(await listPersons(server)).toMatchObject([{ id: '001' }, { lastName: 'Muñoz' }]);
});

test('the encoding can be chosen for a file that is taken for another', async ({ page }) => {
  await uploadPersons(page, iconv.encode('id,lastName\n1,Wałęsa\n', 'windows-1250'));
  await expect(page.getByText('which is not supported')).toBeVisible();
  await page.getByLabel('Encoding').selectOption('windows-1250');
  await expect(page.getByRole('cell', { name: 'Wałęsa' })).toBeVisible();
});

test('a field can have one value for every row', async ({ page, server }) => {
  await uploadFile(page, 'Warnings', 'ID,Subject ID,Charge\nW1,001,Burglary\n');
  await chooseColumns(page, 'Record type', ['Every row: person']);
  await chooseColumns(page, 'Warrant or alert', ['Every row: warrant']);
  await clickButton(page, 'Import');
  await expectHeading(page, 'Import finished');
  expect(await server.database.selectFrom('warnings').selectAll().execute()).toMatchObject([
    { recordType: 'person', kind: 'warrant' },
  ]);
});

test('a removed record loads only when asked for', async ({ page, server }) => {
  await server.link.sendChanges({ removed: [{ list: 'persons', id: '001' }] });
  await uploadPersons(page, PERSONS_FILE);
  await expect(page.getByRole('cell', { name: /"001" was removed/ })).toBeVisible();
  await page.getByLabel('Restore removed items').check();
  await clickButton(page, 'Import');
  await expectHeading(page, 'Import finished');
  expect(await listPersons(server)).toMatchObject([{ id: '001' }, { id: '002' }]);
});

test('a running import survives a reload', async ({ page, server }) => {
  await uploadPersons(page, PERSONS_FILE);
  await runDuringImport(page, server, () => page.reload());
  await expectHeading(page, 'Import finished');
});

test('says why a file was not accepted', async ({ page }) => {
  await uploadPersons(page, '');
  await expect(page.getByRole('alert')).toContainText('The file is empty');
});

test('deletes a recent file', async ({ page }) => {
  await uploadPersons(page, PERSONS_FILE);
  await clickButton(page, 'New import');
  await page.getByRole('link', { name: 'names.csv' }).click();
  await clickButton(page, 'Delete file');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete file' }).click();
  await expect(page.getByText('No recent files')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no step has a serious accessibility violation in ${colorScheme}`, async ({
    page,
    server,
  }) => {
    const expectAccessible = async () => expect(await listSeriousViolations(page)).toEqual([]);
    await page.emulateMedia({ colorScheme });
    await expect(page.getByText('No recent files')).toBeVisible();
    await expectAccessible();
    await uploadPersons(page, PERSONS_FILE);
    await expectHeading(page, 'Preview');
    await expectAccessible();
    await runDuringImport(page, server, expectAccessible);
    await expectHeading(page, 'Refused rows');
    await expectAccessible();
  });
}
