import { expect, test } from 'vitest';
import { startExampleServer } from './exampleServer';
import { createRouteClient, formatRoute, INPUT_LOCATIONS } from './routeClient';
import { buildExamples, listFields, replaceField, type FieldPath } from './schemaExamples';

/** Node closes the connection of a request whose URL and headers exceed 16 KB. */
const MAX_URL_LENGTH = 15_000;

/** Three bytes a character in UTF-8, and too varied for PostgreSQL to compress in an index. */
function buildDenseText(length: number) {
  return String.fromCharCode(
    ...Array.from({ length }, (_, index) => 0x4e00 + ((index * 7919) % 20_000)),
  );
}

const EXTREME_VALUES = [
  null,
  [],
  '',
  '__proto__',
  'constructor',
  `%_\\'"{},;()&|!:*?<>`,
  '- -',
  '\u0301\u200b',
  // Each expands to 18 characters under Unicode normalization.
  '\ufdfa'.repeat(100),
  '🚓'.repeat(50),
  ...[100, 300, 4000].map(buildDenseText),
  '1800-01-01',
  '9999-12-31',
  '1000-01-01T00:00:00+23:59',
  '1800-01-01T00:00:00+14:59',
  '9998-12-31T23:59:59.999-14:59',
  `2027-03-01T12:00:00.${'9'.repeat(200)}Z`,
  '99999999999999-999999999999999',
  '999999999999999-ffffffff',
  0,
  -1,
  Number.MIN_VALUE,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
];

/** Puts `value` in each top-level field that accepts it, and then in all such fields at any depth. */
function listAcceptedInputs(schema, example, value) {
  function replaceIfAccepted(input, path: FieldPath) {
    const changedInput = replaceField(input, path, value);
    return schema.safeParse(changedInput).success ? changedInput : input;
  }

  const fields = listFields(example);
  const topLevelPaths = fields.filter(({ path }) => path.length === 1).map(({ path }) => path);
  const scalarPaths = fields
    .filter((field) => typeof field.value !== 'object')
    .map(({ path }) => path);
  return [
    ...topLevelPaths.map((path) => replaceIfAccepted(example, path)),
    scalarPaths.reduce(replaceIfAccepted, example),
  ].filter((input) => input !== example);
}

const { server, routes } = await startExampleServer();

for (const route of routes) {
  for (const location of INPUT_LOCATIONS.filter((candidate) => route[candidate])) {
    const inputs = buildExamples(route[location]).flatMap((example) =>
      EXTREME_VALUES.flatMap((value) => listAcceptedInputs(route[location], example, value)),
    );
    const inputsByJson = new Map(
      inputs
        .map((input) => [JSON.stringify(input), input] as const)
        .filter(([json]) => location === 'body' || encodeURI(json).length <= MAX_URL_LENGTH),
    );
    if (inputsByJson.size === 0) continue;

    test(`${formatRoute(route)} ${location}: no value that passes validation causes a 500`, async () => {
      const sendRequest = await createRouteClient(server, route);

      for (const [json, input] of inputsByJson) {
        const { status } = await sendRequest({ [location]: input });

        expect.soft(status, json.slice(0, 500)).toBeLessThan(500);
      }
    });
  }
}
