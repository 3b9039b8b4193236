import type { DateOrder, RepeatedHour } from '@watchlamp/contract/import';
import { parseWrittenDate, parseWrittenTime, type WrittenTime } from './dateSyntax';
import { InvalidValue } from './invalidValue';
import { createLocalTimeResolver, parseOffsetMs } from './timeZones';

/** An event lies in the past, so its two-digit year is read as one of this many latest years. */
const RECENT_YEAR_COUNT = 50;
const MIN_YEAR = 1800;
const SPREADSHEET_SERIAL = /^\d{5}(\.\d+)?$/;

export interface DateSettings {
  timeZone: string;
  now: Date;
  dateOrder?: DateOrder;
  repeatedHour?: RepeatedHour;
}

export interface DateReader {
  /** Returns `YYYY-MM-DD`. A time after the date is dropped. */
  readDate(text: string): string | InvalidValue;
  /** Returns an ISO 8601 instant. A time without an offset is in the agency's time zone. */
  readInstant(text: string): string | InvalidValue;
}

interface DayAndTime {
  utcMidnight: Date;
  time: WrittenTime | null;
}

function expandRecentYear(twoDigitYear: number, now: Date): number | null {
  // One year ahead, because the agency's new year may begin before UTC's.
  const latestYear = now.getUTCFullYear() + 1;
  const yearsAgo = (latestYear - twoDigitYear) % 100;
  return yearsAgo <= RECENT_YEAR_COUNT ? latestYear - yearsAgo : null;
}

function readDayAndTime(
  text: string,
  dateOrder: DateOrder | undefined,
  expandYear: (twoDigitYear: number) => number | null,
): DayAndTime | InvalidValue {
  const written = parseWrittenDate(text);
  if (!written) {
    return new InvalidValue(
      SPREADSHEET_SERIAL.test(text)
        ? 'is a spreadsheet’s serial number, not a date; format the column as dates and save again'
        : 'is not a date; write it as YYYY-MM-DD or MM/DD/YYYY',
    );
  }
  const year = written.year.length === 2 ? expandYear(Number(written.year)) : Number(written.year);
  if (year === null) {
    return new InvalidValue('has a two-digit year, which is ambiguous; write all four digits');
  }
  if (year < MIN_YEAR) return new InvalidValue(`is before the year ${MIN_YEAR}`);

  const isSwapped = !written.hasExplicitOrder && dateOrder === 'day-first';
  const [month, day] = isSwapped ? [written.day, written.month] : [written.month, written.day];
  if (month < 1 || month > 12) {
    const mayBeDayFirst = !dateOrder && !written.hasExplicitOrder && month <= 31 && day <= 12;
    const advice = mayBeDayFirst ? '; if the file is day-first, set the date order' : '';
    return new InvalidValue(`is not a real date: there is no month ${month}${advice}`);
  }
  const utcMidnight = new Date(Date.UTC(year, month - 1, day));
  if (utcMidnight.getUTCDate() !== day) {
    return new InvalidValue(`is not a real date: that month has no day ${day}`);
  }
  if (written.timeText === '') return { utcMidnight, time: null };
  const time = parseWrittenTime(written.timeText);
  return time ? { utcMidnight, time } : new InvalidValue('does not end in a real time of day');
}

export function createDateReader(settings: DateSettings): DateReader {
  const { timeZone, now, dateOrder, repeatedHour } = settings;
  const resolveLocalTime = createLocalTimeResolver(timeZone);

  function readLocalTime(wallClockMs: number): string | InvalidValue {
    const [firstMs, secondMs] = resolveLocalTime(wallClockMs);
    if (firstMs === undefined) {
      return new InvalidValue(`does not exist in ${timeZone}: daylight saving skips that hour`);
    }
    if (secondMs !== undefined && !repeatedHour) {
      return new InvalidValue(
        `is ambiguous: that hour occurs twice in ${timeZone} when daylight saving ends; ` +
          'add its offset, or choose the first or second repeated hour',
      );
    }
    return new Date(repeatedHour === 'second' ? (secondMs ?? firstMs) : firstMs).toISOString();
  }

  return {
    readDate(text) {
      const result = readDayAndTime(text, dateOrder, () => null);
      if (result instanceof InvalidValue) return result;
      return result.utcMidnight.toISOString().slice(0, 10);
    },
    readInstant(text) {
      const result = readDayAndTime(text, dateOrder, (year) => expandRecentYear(year, now));
      if (result instanceof InvalidValue) return result;
      const { utcMidnight, time } = result;
      const wallClockMs = utcMidnight.getTime() + (time?.millisecondOfDay ?? 0);
      if (!time?.zone) return readLocalTime(wallClockMs);
      const offsetMs = parseOffsetMs(time.zone);
      if (offsetMs === null) {
        return new InvalidValue('has an unknown time zone; write an offset such as -08:00');
      }
      return new Date(wallClockMs - offsetMs).toISOString();
    },
  };
}
