import { compareComments } from '@watchlamp/contract/comments';
import { dateSchema, instantSchema } from '@watchlamp/contract/primitives';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assertProperty } from './assertProperty';

const offsetMinutes = fc.integer({ min: -14 * 60, max: 14 * 60 });

function padNumber(value: number) {
  return String(value).padStart(2, '0');
}

function formatWithOffset(timeMs: number, minutes: number) {
  const magnitude = Math.abs(minutes);
  const offset = `${padNumber(Math.floor(magnitude / 60))}:${padNumber(magnitude % 60)}`;
  const localTime = new Date(timeMs + minutes * 60_000).toISOString();
  return localTime.replace('Z', (minutes < 0 ? '-' : '+') + offset);
}

test('an instant keeps its meaning under any offset', () => {
  const timeMs = fc.integer({ min: Date.UTC(1801, 0), max: Date.UTC(9998, 0) });
  assertProperty(
    fc.property(timeMs, offsetMinutes, (time, offset) => {
      expect(Date.parse(instantSchema.parse(formatWithOffset(time, offset)))).toBe(time);
    }),
  );
});

test('a time without an offset is refused', () => {
  assertProperty(
    fc.property(fc.integer({ min: 0, max: Date.UTC(2100, 0) }), (timeMs) => {
      const localTime = new Date(timeMs).toISOString().replace('Z', '');

      expect(instantSchema.safeParse(localTime).success).toBe(false);
    }),
  );
});

test('a date is accepted exactly when the calendar has it', () => {
  const years = fc.integer({ min: 1800, max: 2400 });
  const days = fc.constantFrom(0, 1, 28, 29, 30, 31, 32);
  const property = fc.property(years, fc.nat(13), days, (year, month, day) => {
    const text = `${year}-${padNumber(month)}-${padNumber(day)}`;
    const isInCalendar = new Date(Date.UTC(year, month - 1, day)).toISOString().startsWith(text);

    expect(dateSchema.safeParse(text).success).toBe(isInCalendar);
  });
  assertProperty(property, 5000);
});

test('comments sort by instant and then by sequence, whatever their offsets', () => {
  const entries = fc.array(fc.record({ minute: fc.nat(5), offset: offsetMinutes }));
  assertProperty(
    fc.property(entries, (arrivals) => {
      const comments = arrivals.map(({ minute, offset }, index) => ({
        minute,
        sequence: index + 1,
        createdAt: formatWithOffset(Date.UTC(2027, 10, 7, 8, 58 + minute), offset),
      }));
      const expectedOrder = comments.toSorted((left, right) => left.minute - right.minute);

      expect(comments.toReversed().sort(compareComments)).toEqual(expectedOrder);
    }),
  );
});
