import { dateSchema } from '@watchlamp/contract/primitives';
import dayjs from 'dayjs';

/** Eight digits are never ambiguous, because 19 and 20 are not months. */
const DATE_PATTERNS = [
  { pattern: /^((?:19|20)\d\d)(\d\d)(\d\d)$/, template: '$1-$2-$3' },
  { pattern: /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/, template: '$1-$2-$3' },
  { pattern: /^(\d\d)(\d\d)(\d{4}|\d\d)$/, template: '$3-$1-$2' },
  { pattern: /^(\d\d?)[-/. ](\d\d?)[-/. ](\d{4}|\d\d)$/, template: '$3-$1-$2' },
];

/** A two-digit year is the latest such year that is not in the future. */
function expandYear(year: string, currentYear: number): string {
  return year.length === 2 ? String(currentYear - ((currentYear - Number(year)) % 100)) : year;
}

/** Reads 07041990, 7/4/1990, 7/4/90 or 1990-07-04 as YYYY-MM-DD. Null if it is not a real date. */
export function parseTypedDate(text: string, currentYear: number): string | null {
  const trimmedText = text.trim();
  const format = DATE_PATTERNS.find(({ pattern }) => pattern.test(trimmedText));
  if (!format) return null;
  const [year = '', month = '', day = ''] = trimmedText
    .replace(format.pattern, format.template)
    .split('-');
  const date = [expandYear(year, currentYear), month.padStart(2, '0'), day.padStart(2, '0')];
  return dateSchema.safeParse(date.join('-')).data ?? null;
}

/** Formats YYYY-MM-DD as "Jul 4, 1990", in which month and day cannot be confused. */
export function formatCalendarDate(date: string): string {
  return dayjs(date).format('MMM D, YYYY');
}

/** Returns the YYYY-MM-DD date of an instant in the device's time zone. */
export function toCalendarDate(instant: Date | number): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function calculateAge(dob: string, today: string): number {
  return dayjs(today).diff(dob, 'year');
}
