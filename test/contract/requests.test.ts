import { findFileSizeError, sanitizeFileName } from '@watchlamp/contract/attachmentFiles';
import { formatValidationError } from '@watchlamp/contract/errors';
import { linkChangesSchema } from '@watchlamp/contract/link/changes';
import { searchQuerySchema } from '@watchlamp/contract/search';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCall } from '../support/linkItems';
import { assertProperty } from './assertProperty';

const ignoredCharacters = fc.string({ unit: fc.constantFrom(' ', '-', "'", '’', '.') });
const letter = fc.stringMatching(/^[a-zA-Zéñ]$/);

test('a file is too large exactly when it is over 26,214,400 bytes', () => {
  assertProperty(
    fc.property(fc.integer({ min: -20, max: 20 }), (excessBytes) => {
      const expectedError = excessBytes > 0 ? 'file_too_large' : null;

      expect(findFileSizeError(26_214_400 + excessBytes)).toBe(expectedError);
    }),
  );
});

test('any file name becomes one visible path segment', () => {
  const fileName = fc.string({
    unit: fc.constantFrom('.', '..', '/', '\\', ' ', '\0', '\n', '\u202e', 'é', 'pdf'),
  });
  assertProperty(
    fc.property(fileName, (name) => {
      expect(sanitizeFileName(name)).toMatch(/^(?![. ])[\wé. ]+$/);
    }),
  );
});

test('spaces and punctuation do not make a one-letter name searchable', () => {
  assertProperty(
    fc.property(letter, ignoredCharacters, (initial, padding) => {
      const query = { type: 'person', lastName: padding + initial + padding };

      expect(searchQuerySchema.safeParse(query).success).toBe(false);
    }),
  );
});

test('one character is a full plate', () => {
  assertProperty(
    fc.property(letter, ignoredCharacters, (character, padding) => {
      const query = { type: 'vehicle', plate: padding + character };

      expect(searchQuerySchema.safeParse(query).success).toBe(true);
    }),
  );
});

test('a refusal of link changes names the list, the index and the field', () => {
  const call = buildCall('c1');
  assertProperty(
    fc.property(fc.nat(19), fc.constantFrom(...Object.keys(call)), (index, field) => {
      const calls = Array(20)
        .fill(call)
        .with(index, { ...call, [field]: null });

      const { error } = linkChangesSchema.safeParse({ calls });

      expect(formatValidationError(error!)).toContain(`calls[${index}].${field}: `);
    }),
  );
});
