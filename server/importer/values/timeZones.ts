import { IANAZone } from 'luxon';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const OFFSET_HOURS_BY_ABBREVIATION: ReadonlyMap<string, number> = new Map(
  Object.entries({
    Z: 0,
    UTC: 0,
    GMT: 0,
    EDT: -4,
    EST: -5,
    CDT: -5,
    CST: -6,
    MDT: -6,
    MST: -7,
    PDT: -7,
    PST: -8,
    AKDT: -8,
    AKST: -9,
    HST: -10,
  }),
);

/** Reads `Z`, `-08:00`, `-0800`, `-08`, `GMT-8` or a US abbreviation. Null for anything else. */
export function parseOffsetMs(zoneText: string): number | null {
  const offsetHours = OFFSET_HOURS_BY_ABBREVIATION.get(zoneText.toUpperCase());
  if (offsetHours !== undefined) return offsetHours * 60 * MINUTE_MS;
  const match = /^(?:UTC|GMT)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i.exec(zoneText);
  if (!match) return null;
  const [, sign, hours, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/**
 * The resolver takes a wall-clock time, counted as if it were UTC, and returns the instants at
 * which `timeZone` shows it, earliest first: none in a skipped hour and two in a repeated one.
 */
export function createLocalTimeResolver(timeZone: string): (wallClockMs: number) => number[] {
  const zone = IANAZone.create(timeZone);
  const getOffsetMs = (instantMs: number): number => Math.round(zone.offset(instantMs) * MINUTE_MS);
  // Looking up an offset costs more than the rest of a row, and nearly every day has only one.
  const offsetMsByDay = new Map<number, number>();

  function getDayOffsetMs(dayIndex: number): number {
    const offsetMs = offsetMsByDay.get(dayIndex) ?? getOffsetMs(dayIndex * DAY_MS);
    offsetMsByDay.set(dayIndex, offsetMs);
    return offsetMs;
  }

  return (wallClockMs) => {
    const dayIndex = Math.floor(wallClockMs / DAY_MS);
    const offsetBeforeMs = getDayOffsetMs(dayIndex - 1);
    const offsetAfterMs = getDayOffsetMs(dayIndex + 2);
    if (offsetBeforeMs === offsetAfterMs) return [wallClockMs - offsetBeforeMs];
    return [wallClockMs - offsetBeforeMs, wallClockMs - offsetAfterMs].filter(
      (instantMs) => instantMs + getOffsetMs(instantMs) === wallClockMs,
    );
  };
}
