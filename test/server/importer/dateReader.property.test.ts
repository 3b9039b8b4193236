import { dateSchema } from '@watchlamp/contract/primitives';
import { createDateReader } from '@watchlamp/server/importer/values/dateReader';
import { InvalidValue } from '@watchlamp/server/importer/values/invalidValue';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

const PARAMETERS = { seed: 20_260_601, numRuns: 2000 };
const SETTINGS = { timeZone: 'America/Chicago', now: new Date('2026-06-01T12:00:00Z') };
const reader = createDateReader(SETTINGS);

const dateFormats = fc.constantFrom(
  'yyyy-MM-dd',
  'yyyy/M/d',
  'yyyyMMdd',
  'MMddyyyy',
  'M/d/yyyy',
  'dd-MMM-yyyy',
  'MMMM d, yyyy',
  'EEE, d MMM yyyy',
);
const timeFormats = fc.constantFrom(' HH:mm', "'T'HH:mm:ss.SSS", ' h:mm:ss a', ' HHmm');
const timeZones = fc.constantFrom(
  'America/Chicago',
  'America/Phoenix',
  'America/St_Johns',
  'America/Havana',
  'Australia/Lord_Howe',
  'Pacific/Guam',
);

function generateMinutes(from: string, to: string) {
  const range = { min: Date.parse(from) / 60_000, max: Date.parse(to) / 60_000 };
  return fc.integer(range).map((minute) => new Date(minute * 60_000));
}

const instants = fc.oneof(
  generateMinutes('1950-01-01', '2040-01-01'),
  // The days on which North American daylight saving starts and ends.
  generateMinutes('2025-03-09', '2025-03-10'),
  generateMinutes('2025-11-02', '2025-11-03'),
);

function formatInstant(instant: Date, zone: string, format: string) {
  return DateTime.fromJSDate(instant, { zone, locale: 'en-US' }).toFormat(format);
}

test('a date in any supported spelling is read back', () => {
  const property = fc.property(instants, dateFormats, (instant, format) => {
    expect(reader.readDate(formatInstant(instant, 'UTC', format))).toBe(
      instant.toISOString().slice(0, 10),
    );
  });
  fc.assert(property, PARAMETERS);
});

test('a time with an offset is read back, whatever the agency’s zone', () => {
  const property = fc.property(instants, timeZones, dateFormats, (instant, zone, format) => {
    expect(reader.readInstant(formatInstant(instant, zone, `${format} HH:mmZZ`))).toBe(
      instant.toISOString(),
    );
  });
  fc.assert(property, PARAMETERS);
});

test('a local time is read back, and refused exactly when it occurs twice', () => {
  const property = fc.property(
    instants,
    timeZones,
    dateFormats,
    timeFormats,
    (instant, timeZone, dateFormat, timeFormat) => {
      const text = formatInstant(instant, timeZone, dateFormat + timeFormat);
      const isRepeated =
        DateTime.fromJSDate(instant, { zone: timeZone }).getPossibleOffsets().length > 1;
      const expected = isRepeated ? expect.any(InvalidValue) : instant.toISOString();
      expect(createDateReader({ ...SETTINGS, timeZone }).readInstant(text)).toEqual(expected);
    },
  );
  fc.assert(property, PARAMETERS);
});

test('a date is accepted exactly when the calendar has it', () => {
  const years = fc.integer({ min: 1800, max: 2400 });
  const property = fc.property(years, fc.nat(14), fc.nat(99), (year, month, day) => {
    const expected = DateTime.utc(year, month, day).toISODate() ?? expect.any(InvalidValue);
    expect(reader.readDate(`${month}/${day}/${year}`)).toEqual(expected);
  });
  fc.assert(property, PARAMETERS);
});

test('a mistyped date gives a valid date or a reason', () => {
  const typos = fc.string({ maxLength: 3 });
  const property = fc.property(
    instants,
    dateFormats,
    fc.nat(12),
    typos,
    (instant, format, index, typo) => {
      const text = formatInstant(instant, 'UTC', format);
      const result = reader.readDate(text.slice(0, index) + typo + text.slice(index + 1));
      expect(result instanceof InvalidValue || dateSchema.safeParse(result).success).toBe(true);
    },
  );
  fc.assert(property, PARAMETERS);
});
