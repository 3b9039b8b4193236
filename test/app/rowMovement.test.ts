import { expect, test } from 'vitest';
import { findFirstMovedIndex } from '@/models/rowMovement';

/** One row for each letter. Upper case marks a row whose height has changed. */
function buildRows(letters: string) {
  return [...letters].map((letter) => ({
    key: letter.toLowerCase(),

    layoutSignature: letter,
  }));
}

test.for([
  { change: 'no change', rows: 'abcd', expected: Infinity },
  { change: 'an insertion above the visible rows', rows: 'xabcd', expected: Infinity },
  { change: 'an insertion among the visible rows', rows: 'abxcd', expected: 2 },
  { change: 'a removal among the visible rows', rows: 'abd', expected: 2 },
  { change: 'a change of height', rows: 'abCd', expected: 2 },
  { change: 'the removal of the first visible row', rows: 'acd', expected: 0 },
])('$change gives index $expected', ({ rows, expected }) => {
  expect(findFirstMovedIndex(buildRows('abcd'), buildRows(rows), 'b')).toBe(expected);
});
