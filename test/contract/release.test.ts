import { compareReleases, findUnsupportedReason, releaseSchema } from '@watchlamp/contract/release';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assertProperty } from './assertProperty';

const components = fc.array(fc.oneof(fc.nat(12), fc.nat(999_999_999)), {
  minLength: 1,
  maxLength: 5,
});
const release = components.map((numbers) => numbers.join('.'));

/** An independent ordering: one integer with nine digits for each of six components. */
function toInteger(text: string) {
  const digits = text.split('.').map((component) => component.padStart(9, '0'));
  return BigInt(digits.join('').padEnd(6 * 9, '0'));
}

test('releases compare by number, component by component', () => {
  assertProperty(
    fc.property(release, release, (left, right) => {
      expect(compareReleases(left, right)).toBe(
        Math.sign(Number(toInteger(left) - toInteger(right))),
      );
    }),
  );
});

test('a trailing zero does not change a release', () => {
  assertProperty(fc.property(release, (text) => compareReleases(text, `${text}.0`) === 0));
});

test('a release is read without its surrounding spaces', () => {
  assertProperty(fc.property(release, (text) => releaseSchema.parse(` ${text}\t`) === text));
});

test('a server is supported exactly when it is licensed and meets both minimums', () => {
  const serverInfo = fc.record({ release, minimumRelease: release, mobileLicensed: fc.boolean() });
  assertProperty(
    fc.property(serverInfo, (info) => {
      const meetsMinimums = ['6.3', info.minimumRelease].every(
        (minimum) => toInteger(info.release) >= toInteger(minimum),
      );

      expect(findUnsupportedReason(info) === null).toBe(info.mobileLicensed && meetsMinimums);
    }),
  );
});
