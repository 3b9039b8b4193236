import { createDateReader } from '@watchlamp/server/importer/values/dateReader';
import { expect, test } from 'vitest';

const SETTINGS = { timeZone: 'America/Chicago', now: new Date('2026-06-01T12:00:00Z') };
const reader = createDateReader(SETTINGS);

test.for([
  '1980-03-04',
  '1980/3/4',
  '19800304',
  '03041980',
  '3/4/1980',
  '03-04-1980',
  '4 Mar 1980',
  '04-MAR-1980',
  '04MAR1980',
  'Mar. 4, 1980',
  'Tuesday, March 4th, 1980',
  '1980 Mar 04',
  '3/4/1980 12:00:00 AM',
  '1980-03-04 00:00:00.000',
  '1980-03-04T00:00:00Z',
])('reads the date %s', (text) => {
  expect(reader.readDate(text)).toBe('1980-03-04');
});

test.for([
  ['1980-13-04', 'there is no month 13'],
  ['1981-02-29', 'that month has no day 29'],
  ['19800400', 'that month has no day 0'],
  ['3/4/80', 'two-digit year'],
  ['04-MAR-25', 'two-digit year'],
  ['0001-01-01', 'before the year 1800'],
  ['29284', 'serial number'],
  ['March 1980', 'is not a date'],
  ['1980-03-04 or so', 'real time of day'],
])('refuses the date %s', ([text, reason]) => {
  expect(reader.readDate(text)).toMatchObject({ reason: expect.stringContaining(reason) });
});

test.for([
  ['2026-01-05 14:30:00', '2026-01-05T20:30:00.000Z'],
  ['2026-07-05T14:30:00.25', '2026-07-05T19:30:00.250Z'],
  ['1/5/2026 2:30 PM', '2026-01-05T20:30:00.000Z'],
  ['1/5/2026 12:05 a.m.', '2026-01-05T06:05:00.000Z'],
  ['Jan  5 2026 12:05PM', '2026-01-05T18:05:00.000Z'],
  ['1/5/2026 0930', '2026-01-05T15:30:00.000Z'],
  ['1/5/2026 2400', '2026-01-06T06:00:00.000Z'],
  ['20260105143000', '2026-01-05T20:30:00.000Z'],
  ['1/5/2026', '2026-01-05T06:00:00.000Z'],
  ['1/5/26 14:30', '2026-01-05T20:30:00.000Z'],
  ['1/5/99 14:30', '1999-01-05T20:30:00.000Z'],
  ['2026-01-05T14:30:00Z', '2026-01-05T14:30:00.000Z'],
  ['2026-01-05 14:30:00-08', '2026-01-05T22:30:00.000Z'],
  ['2026-01-05 14:30:00 +05:30', '2026-01-05T09:00:00.000Z'],
  ['11/2/2025 1:30 AM CST', '2025-11-02T07:30:00.000Z'],
])('reads the instant %s', ([text, expected]) => {
  expect(reader.readInstant(text)).toBe(expected);
});

test.for([
  ['1/5/2026 25:00', 'real time of day'],
  ['1/5/2026 14:30 PM', 'real time of day'],
  ['1/5/2026 14:30 XYZ', 'unknown time zone'],
  ['1/5/40 14:30', 'two-digit year'],
  ['3/8/2026 2:30', 'daylight saving skips that hour'],
  ['11/2/2025 1:30', 'that hour occurs twice'],
])('refuses the instant %s', ([text, reason]) => {
  expect(reader.readInstant(text)).toMatchObject({ reason: expect.stringContaining(reason) });
});

test.for([
  ['first', '2025-11-02T06:30:00.000Z'],
  ['second', '2025-11-02T07:30:00.000Z'],
] as const)('reads the %s repeated hour when told to', ([repeatedHour, expected]) => {
  const instant = createDateReader({ ...SETTINGS, repeatedHour }).readInstant('11/2/2025 1:30');
  expect(instant).toBe(expected);
});
