import { ImportError } from '@watchlamp/server/importer/importError';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from './importTest';

const PARAMETERS = { seed: 20_260_602, numRuns: 30 };

// A value with both line breaks and bare delimiters can look like several rows, and be refused.
const singleLineUnits = fc.constantFrom(...'abZ09 ,;|\t"\'=+-@ñ王😀');
const multiLineUnits = fc.constantFrom('a', '"', '\n', ', a');
const texts = fc
  .oneof(fc.string({ unit: singleLineUnits }), fc.string({ unit: multiLineUnits }))
  .map((text) => text.trim())
  .filter((text) => text !== '');
const persons = fc.uniqueArray(
  fc.record(
    { id: fc.stringMatching(/^\d{1,14}$/), description: texts, lastName: texts },
    { noNullPrototype: true },
  ),
  { selector: (person) => person.id, minLength: 1, maxLength: 10 },
);
const dialects = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
  quoted: fc.boolean(),
  bom: fc.boolean(),
});

function expectSamePersons(storedRows: object[], expectedPersons: object[]) {
  expect(storedRows).toHaveLength(expectedPersons.length);
  for (const person of expectedPersons) {
    expect(storedRows).toContainEqual(expect.objectContaining(person));
  }
}

test('any rows in any dialect are stored as written', async ({ importer }) => {
  const property = fc.asyncProperty(persons, dialects, async (rows, dialect) => {
    await importer.deleteRecords();
    await importer.importFile(
      'persons',
      stringify(rows, { ...dialect, header: true, quoted_match: /\n/ }),
    );
    expectSamePersons(await importer.listRows('persons'), rows);
  });
  await fc.assert(property, PARAMETERS);
});

test('any refused rows are stored as written once corrected', async ({ importer }) => {
  const property = fc.asyncProperty(persons, async (rows) => {
    await importer.deleteRecords();
    const content = stringify(
      rows.map((row) => ({ ...row, dob: '1980-13-01' })),
      { header: true },
    );
    const { refusedText } = await importer.importFile('persons', content);
    await importer.importFile('persons', refusedText.replaceAll('1980-13-01', '1980-12-01'));
    expectSamePersons(await importer.listRows('persons'), rows);
  });
  await fc.assert(property, PARAMETERS);
});

const filesWithRepeatsAndErrors = fc
  .array(
    fc.record({
      id: fc.constantFrom('1', '2', '3', ''),
      lastName: fc.constantFrom('Lee', 'Cole', ''),
      dob: fc.constantFrom('1980-03-04', '3/4/1980', '1980-13-01', 'NULL'),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map((rows) => ({ rowCount: rows.length, content: stringify(rows, { header: true }) }));

test('every row is either loaded or in the refused-rows file', async ({ importer }) => {
  const property = fc.asyncProperty(filesWithRepeatsAndErrors, async ({ rowCount, content }) => {
    const { counts, refusedText } = await importer.importFile('persons', content);
    const refusedRows = parse(refusedText, { bom: true, columns: true });
    expect(counts.added + counts.changed + counts.unchanged + refusedRows.length).toBe(rowCount);
  });
  await fc.assert(property, PARAMETERS);
});

test('a dry run predicts the real run', async ({ importer }) => {
  const property = fc.asyncProperty(filesWithRepeatsAndErrors, async ({ content }) => {
    const dryRun = await importer.importFile('persons', content, { isDryRun: true });
    expect(await importer.importFile('persons', content)).toEqual(dryRun);
  });
  await fc.assert(property, PARAMETERS);
});

test('a second run changes nothing', async ({ importer }) => {
  const property = fc.asyncProperty(filesWithRepeatsAndErrors, async ({ content }) => {
    await importer.importFile('persons', content);
    const { counts } = await importer.importFile('persons', content);
    expect(counts).toMatchObject({ added: 0, changed: 0 });
  });
  await fc.assert(property, PARAMETERS);
});

test('arbitrary bytes give a result or a named refusal', async ({ importer }) => {
  const bodies = fc.oneof(
    fc.uint8Array({ maxLength: 200, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'a1,,"\n\r\0 /ñ'), maxLength: 200, size: 'max' }),
  );
  const property = fc.asyncProperty(bodies, async (body) => {
    const content = Buffer.concat([Buffer.from('id,lastName,dob\n'), Buffer.from(body)]);
    const error = await importer.importFile('persons', content).then(
      () => null,
      (cause) => cause,
    );
    expect(error).toBeOneOf([null, expect.any(ImportError)]);
  });
  await fc.assert(property, PARAMETERS);
});
