import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateAge, parseTypedDate } from '@/models/calendarDate';

const CURRENT_YEAR = 2027;

test.for(['07041990', '7/4/1990', '1990-07-04', '19900704', '07-04-1990', ' 7.4.90 ', '070490'])(
  '%j is July 4, 1990',
  (text) => {
    expect(parseTypedDate(text, CURRENT_YEAR)).toBe('1990-07-04');
  },
);

test('a two-digit year is never in the future', () => {
  expect(parseTypedDate('1/2/27', CURRENT_YEAR)).toBe('2027-01-02');
  expect(parseTypedDate('1/2/28', CURRENT_YEAR)).toBe('1928-01-02');
});

test.for(['13/4/1990', '02301990', '2/29/1991', '1111990', '7/4', '7/4/199', 'July'])(
  '%j is not a date',
  (text) => {
    expect(parseTypedDate(text, CURRENT_YEAR)).toBeNull();
  },
);

test('every date reads the same in every four-digit-year format', () => {
  const anyDate = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(anyDate, (instant) => {
      const date = instant.toISOString().slice(0, 10);
      const [year, month, day] = date.split('-');
      const spellings = [
        date,
        `${year}${month}${day}`,
        `${month}${day}${year}`,
        `${Number(month)}/${Number(day)}/${year}`,
      ];
      for (const text of spellings) expect(parseTypedDate(text, CURRENT_YEAR)).toBe(date);
    }),
    { seed: 19_900_704, numRuns: 1000 },
  );
});

test('age rises on the birthday', () => {
  expect(calculateAge('2006-07-04', '2027-07-03')).toBe(20);
  expect(calculateAge('2006-07-04', '2027-07-04')).toBe(21);
});
