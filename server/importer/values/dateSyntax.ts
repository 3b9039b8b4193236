const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/i;

/** `first` and `second` are a day and a month whose order the spelling does not show. */
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)/,
  /^(?<first>\d\d?)(?<separator>[-/.])(?<second>\d\d?)[-/.](?<year>\d{4}|\d\d)(?!\d)/,
  /^(?<first>[0-3]\d)(?<second>[0-3]\d)(?<year>(?:19|20)\d\d)(?!\d)/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)(?=\D|$|\d{4}$|\d{6}$)/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/ ]?(?<month>[a-z]{3,9})\.?,?[-/ ]?(?<year>\d{4}|\d\d(?!:))(?!\d)/i,
  /^(?<month>[a-z]{3,9})\.?[-/ ]+(?<day>\d\d?)(?:st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d\d(?!:))(?!\d)/i,
  /^(?<year>\d{4})[-/ ](?<month>[a-z]{3,9})[-/ ](?<day>\d\d?)(?!\d)/i,
];

const TIME_SEPARATOR = /^(?:T|:|,? +(?:at +)?)/i;
const TIME_PATTERNS = [
  /^(?<hour>\d\d?)[:.](?<minute>\d\d)(?:[:.](?<second>\d\d)(?:[.,:](?<fraction>\d+))?)?/,
  /^(?<hour>\d\d?)(?<minute>\d\d)(?!\d)/,
  /^(?<hour>\d\d)(?<minute>\d\d)(?<second>\d\d)/,
  /^(?<hour>\d\d?)(?= ?[ap]\.?m)/i,
];
const TIME_SUFFIX = /^\s*(?:(?<meridiem>[ap])\.?m\.?|hrs|hours)?\s*(?<zone>[a-z+-]\S*)?$/i;

export interface WrittenDate {
  /** As written, so that a two-digit year can be told apart. */
  year: string;
  /** When `hasExplicitOrder` is false, `month` is the first number and `day` the second. */
  month: number;
  day: number;
  hasExplicitOrder: boolean;
  isDotted: boolean;
  /** Whatever follows the date. */
  timeText: string;
}

export interface WrittenTime {
  millisecondOfDay: number;
  zone: string | undefined;
}

function matchFirstPattern(patterns: RegExp[], text: string): RegExpExecArray | null {
  for (const pattern of patterns) {
    const match = pattern.exec(text);
    if (match) return match;
  }
  return null;
}

function parseMonth(text: string): number | null {
  if (/^\d/.test(text)) return Number(text);
  const index = MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase()));
  return index === -1 ? null : index + 1;
}

/** Splits a date into its parts without checking that it exists. */
export function parseWrittenDate(text: string): WrittenDate | null {
  const dateText = text.replace(WEEKDAY, '');
  const match = matchFirstPattern(DATE_PATTERNS, dateText);
  if (!match?.groups) return null;
  const { year = '', first, second, separator, month = first ?? '', day = second } = match.groups;
  const monthNumber = parseMonth(month);
  if (monthNumber === null) return null;
  return {
    year,
    month: monthNumber,
    day: Number(day),
    hasExplicitOrder: first === undefined,
    isDotted: separator === '.',
    timeText: dateText.slice(match[0].length).replace(TIME_SEPARATOR, ''),
  };
}

/** Returns null for a time that is misspelled or impossible. 24:00 is the end of the day. */
export function parseWrittenTime(text: string): WrittenTime | null {
  const match = matchFirstPattern(TIME_PATTERNS, text);
  const suffix = match && TIME_SUFFIX.exec(text.slice(match[0].length));
  if (!match?.groups || !suffix?.groups) return null;

  const { meridiem, zone } = suffix.groups;
  let hour = Number(match.groups.hour);
  const minute = Number(match.groups.minute ?? 0);
  const second = Number(match.groups.second ?? 0);
  const millisecond = Number((match.groups.fraction ?? '').padEnd(3, '0').slice(0, 3));
  if (meridiem) {
    if (hour > 12) return null;
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  const millisecondOfDay = ((hour * 60 + minute) * 60 + second) * 1000 + millisecond;
  if (minute > 59 || second > 59 || millisecondOfDay > 24 * 3_600_000) return null;
  return { millisecondOfDay, zone };
}
