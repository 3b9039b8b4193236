import { expect, test } from 'vitest';
import { getDialUrl } from '@/models/caller';

test.for([
  ['(541) 555-0142', 'tel:5415550142'],
  ['+1 541.555.0142', 'tel:+15415550142'],
  ['541-555-0142 ext. 12', 'tel:5415550142'],
  ['*21*5415550142#', null],
  ['Withheld', null],
] as const)('"%s" dials %s', ([phone, expected]) => {
  expect(getDialUrl(phone)).toBe(expected);
});
