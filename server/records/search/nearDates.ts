import { z } from 'zod';

const DIGITS = Array.from('0123456789');

/** Real dates one slip from `date`: a wrong digit, two digits swapped, or month and day swapped. */
export function listNearDates(date: string): string[] {
  const digits = Array.from(date.replaceAll('-', ''));
  const withWrongDigit = digits.flatMap((_digit, index) =>
    DIGITS.map((replacement) => digits.with(index, replacement)),
  );
  const withSwappedDigits = digits.map((_digit, index) =>
    digits.toSpliced(index, 2, ...digits.slice(index, index + 2).reverse()),
  );
  const withSwappedFields = [...digits.slice(0, 4), ...digits.slice(6), ...digits.slice(4, 6)];
  return [...withWrongDigit, ...withSwappedDigits, withSwappedFields]
    .map((candidate) => candidate.join('').replace(/(....)(..)(..)/, '$1-$2-$3'))
    .filter((candidate) => candidate !== date && !candidate.startsWith('0'))
    .filter((candidate) => z.regexes.date.test(candidate));
}
