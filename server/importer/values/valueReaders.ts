import { warningKindSchema } from '@watchlamp/contract/badges';
import { searchableTypeSchema } from '@watchlamp/contract/records';
import { PERMISSIONS } from '@watchlamp/contract/users';
import { normalizeName } from '../columns/normalizeName';
import type { DateReader } from './dateReader';
import { InvalidValue } from './invalidValue';

/** What databases and spreadsheets write for a missing value. Case-sensitive: Null is a name. */
const EXPORT_MARKERS: ReadonlySet<string> = new Set([
  '',
  'NULL',
  'null',
  '(null)',
  '\\N',
  'N/A',
  'n/a',
  '#N/A',
]);
/** Where only a date, a number or a choice is valid, more spellings can only mean "no value". */
const TYPED_MARKER = /^(?:null|n\/?a|nan|nat|none|unk|unknown|-+|\?)$/i;
const ZERO_DATE = /^0[0\s/:.-]*$/;
/** Day zero of spreadsheets, SQL Server and Unix, which exports write for an empty date. */
const PLACEHOLDER_DATES = ['1899-12-30', '1899-12-31', '1900-01-01', '1969-12-31', '1970-01-01'];
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?E\+\d+$/i;
/** Exports wrap a value as `="0012"` to keep a spreadsheet from dropping its zeros. */
const TEXT_FORMULA = /^="(.*)"$/;
/** Only these may accompany the kind: "Recalled Warrant" must not load as a warrant. */
const WARNING_QUALIFIERS = new RegExp(
  String.raw`\b(?:${[
    'active|outstanding|bench|(?:of |for )?arrest|alias|fugitive|extradition|no[ -]b(?:ail|ond)',
    'felony|misdemeanor|traffic|civil|criminal|juvenile|federal|state|county|municipal',
    'fta|failure to (?:appear|pay)|probation|parole|violation',
    'officer|safety|medical|gang|weapons?',
  ].join('|')})\b`,
  'gi',
);

export type ValueType =
  | 'text'
  | 'surname'
  | 'identifier'
  | 'plate'
  | 'date'
  | 'endDate'
  | 'instant'
  | 'year'
  | 'number'
  | 'boolean'
  | 'recordType'
  | 'warningKind'
  | 'assignmentStatus'
  | 'aliases'
  | 'permissions';

export const DATE_TYPES: ValueType[] = ['date', 'endDate', 'instant'];

/** An export of one sort of item commonly has no column for these. */
export const CONSTANT_CHOICES: Partial<Record<ValueType, string[]>> = {
  recordType: searchableTypeSchema.options,
  warningKind: warningKindSchema.options,
};

/** Takes the cells of a field's columns. Returns null for no value. */
export type ValueReader = (cells: string[]) => Value | InvalidValue | null;
export type Value = string | number | boolean | string[];

type TextParser = (text: string) => Value | InvalidValue | null;

export function hasText(cell: string): boolean {
  return !EXPORT_MARKERS.has(cell);
}

/** NULL is a real surname and a real vanity plate. */
function hasTextOrNullWord(cell: string): boolean {
  return hasText(cell) || cell.toUpperCase() === 'NULL';
}

function hasTypedValue(cell: string): boolean {
  return hasText(cell) && !TYPED_MARKER.test(cell);
}

function joinCells(cells: string[], hasValue: (cell: string) => boolean): string {
  let text = '';
  for (const cell of cells) {
    const part = cell.startsWith('=') ? cell.replace(TEXT_FORMULA, '$1') : cell;
    if (hasValue(part)) text = text === '' ? part : `${text} ${part}`;
  }
  return text;
}

/** Returns the text that a date or instant reader would parse. */
export function joinDateCells(cells: string[]): string {
  return joinCells(cells, hasTypedValue);
}

function createReader(hasValue: (cell: string) => boolean, parse: TextParser): ValueReader {
  return (cells) => {
    const text = joinCells(cells, hasValue);
    return text === '' ? null : parse(text);
  };
}

function parseIdentifier(text: string): string | InvalidValue {
  if (!SCIENTIFIC_NOTATION.test(text)) return text;
  return new InvalidValue(
    'is in scientific notation: a spreadsheet has dropped its last digits; export the column as text',
  );
}

function parseYear(text: string): number | InvalidValue | null {
  if (/^0+$/.test(text)) return null;
  if (/^\d{4}(?:\.0+)?$/.test(text)) return Number(text);
  return new InvalidValue('is not a four-digit year');
}

function parseNumber(text: string): number | InvalidValue {
  return /^[+-]?\d+(?:\.\d+)?$/.test(text) ? Number(text) : new InvalidValue('is not a number');
}

/** Each choice is a value and its normalized spellings. The first spelling appears in messages. */
function createChoiceReader(choices: [Value, string[]][]): ValueReader {
  const reason = `is not one of: ${choices.map(([, spellings]) => spellings[0]).join(', ')}`;
  return createReader(hasTypedValue, (text) => {
    const spelling = normalizeName(text);
    const choice = choices.find(([, spellings]) => spellings.includes(spelling));
    return choice ? choice[0] : new InvalidValue(reason);
  });
}

const readPlainWarningKind = createChoiceReader([
  ['warrant', ['warrant', 'warrants', 'capias', 'capiaswarrant']],
  ['alert', ['alert', 'alerts', 'caution']],
]);

function readWarningKind(cells: string[]): ReturnType<ValueReader> {
  const text = joinCells(cells, hasTypedValue).replaceAll('_', ' ');
  // A qualifier alone is an invalid kind, not a missing one.
  return readPlainWarningKind([text.replace(WARNING_QUALIFIERS, '') || text]);
}

/** Commas do not separate aliases, because "SMITH, JOHN" is one name. */
function readAliases(cells: string[]): string[] {
  const aliases = cells.join(';').split(/[;|\n]/);
  return aliases.map((alias) => alias.trim()).filter(hasText);
}

function readPermissions(cells: string[]): string[] | InvalidValue {
  const names = cells
    .flatMap((cell) => cell.split(/[,;|\n]/))
    .filter((name) => hasTypedValue(name.trim()))
    .map(normalizeName);
  const permissions = PERMISSIONS.filter((permission) => names.includes(normalizeName(permission)));
  if (permissions.length === new Set(names).size) return permissions;
  return new InvalidValue(`may list only these, separated by commas: ${PERMISSIONS.join(', ')}`);
}

export function createValueReaders(dateReader: DateReader): Record<ValueType, ValueReader> {
  function parseDate(text: string): string | InvalidValue | null {
    return ZERO_DATE.test(text) ? null : dateReader.readDate(text);
  }

  function parseEndDate(text: string): string | InvalidValue | null {
    const date = parseDate(text);
    if (typeof date !== 'string' || !PLACEHOLDER_DATES.includes(date)) return date;
    return new InvalidValue(
      'looks like a placeholder, and would hide the warning as expired; leave it empty for no end date',
    );
  }

  return {
    text: createReader(hasText, (text) => text),
    surname: createReader(hasTextOrNullWord, (text) => text),
    identifier: createReader(hasText, parseIdentifier),
    plate: createReader(hasTextOrNullWord, parseIdentifier),
    date: createReader(hasTypedValue, parseDate),
    endDate: createReader(hasTypedValue, parseEndDate),
    instant: createReader(hasTypedValue, (text) =>
      ZERO_DATE.test(text) ? null : dateReader.readInstant(text),
    ),
    year: createReader(hasTypedValue, parseYear),
    number: createReader(hasTypedValue, parseNumber),
    boolean: createChoiceReader([
      [true, ['yes', 'y', 'true', 't', '1']],
      [false, ['no', 'n', 'false', 'f', '0']],
    ]),
    recordType: createChoiceReader([
      ['person', ['person', 'persons', 'people', 'name']],
      ['vehicle', ['vehicle', 'vehicles']],
      ['property', ['property', 'properties']],
      ['incident', ['incident', 'incidents']],
    ]),
    warningKind: readWarningKind,
    assignmentStatus: createChoiceReader([
      ['dispatched', ['dispatched']],
      ['enroute', ['enroute']],
      ['onscene', ['onscene', 'arrived']],
      ['available', ['available']],
    ]),
    aliases: readAliases,
    permissions: readPermissions,
  };
}
