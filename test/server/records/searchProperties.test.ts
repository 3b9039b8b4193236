import { labelSchema } from '@watchlamp/contract/primitives';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import { listPlateTokens } from '@watchlamp/server/records/plates';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from './recordsTest';

const OPTIONS = { seed: 20_240_305, numRuns: 2000 };
const anyText = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.integer({ min: 0x20, max: 0x52f }).map((code) => String.fromCodePoint(code)),
  }),
  fc.string(),
);

test.for<[string, (text: string) => string]>([
  ['normalizing twice', toSearchKey],
  ['upper case', (text) => text.toUpperCase()],
  ['lower case', (text) => text.toLowerCase()],
  ['composed accents', (text) => text.normalize('NFC')],
  ['added accents', (text) => text.replace(/[a-z]/gi, '$&\u0301')],
  ['added separators', (text) => ` ${text.replace(/[a-z]/gi, "-’ '$&")}\u00A0`],
])('a search key is unchanged by %s', ([, transformText]) => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(toSearchKey(transformText(text))).toBe(toSearchKey(text));
    }),
    OPTIONS,
  );
});

test('a plate has every index token of a pattern that matches it', () => {
  const character = fc.constantFrom(...'AKX019');
  const segment = fc.oneof(
    character.map((text) => ({ text, pattern: text })),
    character.map((text) => ({ text, pattern: '?' })),
    fc.string({ unit: character, maxLength: 3 }).map((text) => ({ text, pattern: '*' })),
  );

  fc.assert(
    fc.property(fc.array(segment), (segments) => {
      const plateTokens = listPlateTokens(segments.map(({ text }) => text).join(''));
      const patternTokens = listPlateTokens(segments.map(({ pattern }) => pattern).join(''));
      expect(plateTokens).toEqual(expect.arrayContaining(patternTokens));
    }),
    OPTIONS,
  );
});

test('any text that the link accepts finds its own record', async ({ server, officer }) => {
  const storableText = anyText
    .map((text) => `Qx${text}`)
    .filter((text) => labelSchema.safeParse(text).success);

  await fc.assert(
    fc.asyncProperty(storableText, async (text) => {
      await server.link.sendChanges({
        persons: [{ id: 'P1', lastName: text, aliases: [text] }],
        vehicles: [{ id: 'V1', plate: text }],
        properties: [{ id: 'X1', description: text }],
      });

      expect(await officer.listMatches('person', { lastName: text })).toEqual(['P1 exact']);
      expect(await officer.listMatches('vehicle', { plate: text })).toHaveLength(1);
      expect(await officer.listMatches('property', { description: text })).toEqual(['X1 exact']);
    }),
    { ...OPTIONS, numRuns: 100 },
  );
});
