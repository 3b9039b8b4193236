import { commentTextSchema } from '@watchlamp/contract/comments';
import { createTextSchema, idSchema } from '@watchlamp/contract/primitives';
import { userIdSchema } from '@watchlamp/contract/users';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assertProperty } from './assertProperty';

const whitespace = fc.string({ unit: fc.constantFrom(' ', '\t', '\r', '\n', '\u00a0', '\u3000') });
const anyText = fc.string({
  unit: fc.oneof(
    { weight: 10, arbitrary: fc.string({ unit: 'binary', maxLength: 1 }) },
    { weight: 1, arbitrary: fc.constantFrom('\0', '\ud83d', '\ude93', ' ') },
  ),
});

test('text is accepted exactly when PostgreSQL can store it unchanged', () => {
  const schema = createTextSchema(100);
  assertProperty(
    fc.property(anyText, (text) => {
      const bytes = Buffer.from(text);

      expect(schema.safeParse(text).success).toBe(bytes.toString() === text && !bytes.includes(0));
    }),
  );
});

test('the comment limit counts code points, without surrounding whitespace', () => {
  const codePoints = fc.array(fc.constantFrom('a', 'é', '\u0301', '警', '🚓'), {
    minLength: 995,
    maxLength: 1005,
  });
  const property = fc.property(codePoints, whitespace, (characters, padding) => {
    const result = commentTextSchema.safeParse(padding + characters.join('') + padding);

    expect(result.data).toBe(characters.length <= 1000 ? characters.join('') : undefined);
  });
  assertProperty(property, 200);
});

test('a comment of whitespace alone is refused', () => {
  assertProperty(fc.property(whitespace, (text) => !commentTextSchema.safeParse(text).success));
});

test.for(Object.entries({ commentTextSchema, idSchema, userIdSchema }))(
  '%s gives the server the same value that it gave the app',
  ([, schema]) => {
    assertProperty(
      fc.property(anyText, (text) => {
        const { success, data } = schema.safeParse(text);
        fc.pre(success);

        expect(schema.parse(data)).toBe(data);
      }),
    );
  },
);

test('user IDs ignore case and surrounding whitespace', () => {
  const spellings = fc
    .stringMatching(/^[a-z0-9._éñ-]{1,30}$/)
    .chain((id) => fc.tuple(fc.constant(id), fc.mixedCase(fc.constant(id))));
  assertProperty(
    fc.property(spellings, whitespace, ([id, typedId], padding) => {
      expect(userIdSchema.parse(padding + typedId + padding)).toBe(id);
    }),
  );
});
