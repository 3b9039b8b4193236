import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { startExampleServer } from './exampleServer';
import { createRouteClient, formatRoute, INPUT_LOCATIONS } from './routeClient';
import { buildExamples, listFields, replaceField } from './schemaExamples';

const LONE_SURROGATE_BYTES = Buffer.from([0x61, 0xed, 0xa0, 0x80, 0x62]);
const JSON_VALUES = { string: 'text', number: 7, boolean: true, array: [[]], object: { key: {} } };

function listInvalidJsonValues(validValue: unknown) {
  const validType = Array.isArray(validValue) ? 'array' : typeof validValue;
  const { [validType]: _sameType, ...wrongTypes } = JSON_VALUES;
  if (validType === 'number') return { ...wrongTypes, 'huge number': 1e300 };
  if (validType !== 'string') return wrongTypes;
  return {
    ...wrongTypes,
    'NUL byte': 'example\0text',
    'lone surrogate': 'example\ud800text',
    'huge string': 'x'.repeat(200_000),
  };
}

const INVALID_PATH_VALUES = {
  'NUL byte': 'example\0text',
  'huge string': 'x'.repeat(900),
};

const LIST_INVALID_VALUES = {
  params: () => INVALID_PATH_VALUES,
  query: (validValue) => ({ ...INVALID_PATH_VALUES, array: [validValue, validValue] }),
  body: listInvalidJsonValues,
};

const { server, routes } = await startExampleServer();

for (const route of routes) {
  for (const location of INPUT_LOCATIONS.filter((candidate) => route[candidate])) {
    const examples = buildExamples(route[location]);
    const fields = examples.flatMap((example) =>
      listFields(example).map((field) => ({ ...field, example })),
    );
    const fieldsByName = new Map(fields.map((field) => [z.core.toDotPath(field.path), field]));

    describe(`${formatRoute(route)} ${location}`, () => {
      test('the generated examples are valid', () => {
        for (const example of examples) {
          expect(route[location].safeParse(example).error).toBeUndefined();
        }
      });

      test('an invalid value gets a 400 that names its field', async () => {
        const sendRequest = await createRouteClient(server, route);

        for (const [name, { example, path, value }] of fieldsByName) {
          for (const [kind, invalidValue] of Object.entries(LIST_INVALID_VALUES[location](value))) {
            const reply = await sendRequest({
              [location]: replaceField(example, path, invalidValue),
            });

            expect
              .soft(reply, `${kind} in ${name}`)
              .toEqual({ status: 400, message: expect.stringContaining(name) });
          }
        }
      });

      if (location === 'body') return;

      test('a lone surrogate in the URL gets a 400', async () => {
        const sendRequest = await createRouteClient(server, route);

        for (const [name, { example, path }] of fieldsByName) {
          const input = replaceField(example, path, LONE_SURROGATE_BYTES);

          expect
            .soft(await sendRequest({ [location]: input }), name)
            .toEqual({ status: 400, message: expect.stringMatching(/UTF-8|not a valid url/) });
        }
      });
    });
  }
}
