import type { ColumnMapping, ImportKind, ImportOptions } from '@watchlamp/contract/import';
import type { CsvTable } from '../csv/openTable';
import { ImportError } from '../importError';
import { KIND_DEFINITIONS } from '../importKinds';
import {
  ADDRESS_FIELD,
  CROSS_STREET_HEADERS,
  type HeaderRule,
  type ImportField,
} from './importField';
import { normalizeName } from './normalizeName';
import { IMPLIED_CONSTANTS } from './recordFields';

/** Open-data portals put a point, not an address, in a column named Location. */
const COORDINATES = /^(?:POINT ?)?\(?-?\d+\.\d+[, ]+-?\d+\.\d+\)?$/;

export interface FieldMatch {
  field: ImportField;
  isRequired: boolean;
  /** Empty when the file does not supply the field. */
  columnIndexes: number[];
  /** The columns that match equally well, when no choice among them can be made. */
  ambiguousIndexes: number[];
  /** The value of every row, for a field that has no column. */
  constant?: string;
  /** For an address, the offset in `columnIndexes` at which its cross street starts. */
  crossStreetOffset?: number;
}

type ColumnChoice = Pick<FieldMatch, 'columnIndexes' | 'ambiguousIndexes'>;

export function isSupplied({ columnIndexes, constant }: FieldMatch): boolean {
  return columnIndexes.length > 0 || constant !== undefined;
}

function listRules(field: ImportField): HeaderRule[] {
  return [{ headers: [field.name] }, ...field.rules];
}

export function createHeaderPredicate(
  kind: ImportKind,
  mapping: ColumnMapping,
): (header: string) => boolean {
  const rules = KIND_DEFINITIONS[kind].fields.flatMap(listRules);
  const headers = [...rules.flatMap((rule) => rule.headers), ...Object.values(mapping).flat()];
  const knownNames = new Set(headers.map(normalizeName));
  return (header) => header !== '' && knownNames.has(normalizeName(header));
}

export function formatColumnNames(names: string[]): string {
  return names.map((name) => JSON.stringify(name.slice(0, 60))).join(', ');
}

function findIndexes(names: string[], searchedNames: string[]): number[] {
  const normalizedNames = searchedNames.map(normalizeName);
  return names.flatMap((name, index) =>
    normalizedNames.includes(normalizeName(name)) ? [index] : [],
  );
}

function findMappedColumn({ columnNames }: CsvTable, name: string): number {
  if (columnNames.includes(name)) return columnNames.indexOf(name);
  const [index, ...otherIndexes] = findIndexes(columnNames, [name]);
  if (index !== undefined && otherIndexes.length === 0) return index;
  throw new ImportError(
    'unknown_column',
    `The file has no single column named "${name}". Its columns are ${formatColumnNames(columnNames)}.`,
  );
}

function applyRule(table: CsvTable, rule: HeaderRule): ColumnChoice | null {
  const mainIndexes = findIndexes(table.headers, rule.headers);
  if (mainIndexes.length === 0) return null;
  const findParts = (parts: string[][] = []): number[][] =>
    parts.map((headers) => findIndexes(table.headers, headers));
  const parts = [...findParts(rule.joinBefore), mainIndexes, ...findParts(rule.joinAfter)];
  const ambiguousIndexes = parts.find((indexes) => indexes.length > 1);
  return ambiguousIndexes
    ? { columnIndexes: [], ambiguousIndexes }
    : { columnIndexes: parts.flat(), ambiguousIndexes: [] };
}

function hasSampleValue(table: CsvTable, choice: ColumnChoice, pattern: RegExp): boolean {
  const indexes = [...choice.columnIndexes, ...choice.ambiguousIndexes];
  return table.sampleRows.some(({ cells }) =>
    indexes.some((index) => pattern.test(cells[index] ?? '')),
  );
}

function matchByHeader(table: CsvTable, field: ImportField, isRequired: boolean): ColumnChoice {
  const choices = listRules(field)
    .flatMap((rule) => applyRule(table, rule) ?? [])
    .filter((choice) => field !== ADDRESS_FIELD || !hasSampleValue(table, choice, COORDINATES));
  // An export may carry an unused Date_Time column beside its filled Date and Time columns.
  const filledChoice = isRequired && choices.find((choice) => hasSampleValue(table, choice, /./));
  return filledChoice || (choices[0] ?? { columnIndexes: [], ambiguousIndexes: [] });
}

function assertKnownFields(kind: ImportKind, names: string[]): void {
  const fieldNames = KIND_DEFINITIONS[kind].fields.map((field) => field.name);
  const unknownName = names.find((name) => !fieldNames.includes(name));
  if (unknownName === undefined) return;
  throw new ImportError(
    'unknown_field',
    `"${unknownName}" is not a field of ${kind}. The fields are ${fieldNames.join(', ')}.`,
  );
}

/** Completes the matches that depend on another field's columns, or on their own headers. */
function addImpliedMatches(matches: FieldMatch[], { headers }: CsvTable): void {
  const findMatch = (name: string): FieldMatch | undefined =>
    matches.find(({ field }) => field.name === name);
  const isUnmatched = (match: FieldMatch): boolean =>
    !isSupplied(match) && match.ambiguousIndexes.length === 0;
  const listHeaders = (match: FieldMatch | undefined): string[] =>
    match?.columnIndexes.map((index) => headers[index] ?? '') ?? [];

  const idMatch = findMatch('id');
  if (idMatch && isUnmatched(idMatch))
    idMatch.columnIndexes = findMatch('number')?.columnIndexes ?? [];

  for (const implied of IMPLIED_CONSTANTS) {
    const match = findMatch(implied.name);
    const offsets = findIndexes(listHeaders(findMatch(implied.sourceName)), implied.headers);
    if (match && isUnmatched(match) && offsets.length > 0) match.constant = implied.value;
  }

  const addressMatch = findMatch(ADDRESS_FIELD.name);
  const [crossStreetOffset] = findIndexes(listHeaders(addressMatch), CROSS_STREET_HEADERS.flat());
  if (addressMatch) addressMatch.crossStreetOffset = crossStreetOffset;
}

/** Returns a match for every field of `kind`. The options override matching by header. */
export function matchColumns(
  kind: ImportKind,
  table: CsvTable,
  { mapping, constants = {} }: ImportOptions,
): FieldMatch[] {
  assertKnownFields(kind, Object.keys({ ...mapping, ...constants }));
  const { fields, schema } = KIND_DEFINITIONS[kind];
  const matches = fields.map((field): FieldMatch => {
    const isRequired = schema.shape[field.name]?.safeParse(undefined).success === false;
    const columnIndexes = mapping[field.name]?.map((name) => findMappedColumn(table, name));
    const constant = constants[field.name];
    if (constant && columnIndexes?.length) {
      const message = `${field.name} has both a column and a value for every row. Choose one.`;
      throw new ImportError('conflicting_options', message);
    }
    if (constant) return { field, isRequired, constant, columnIndexes: [], ambiguousIndexes: [] };
    if (columnIndexes) return { field, isRequired, columnIndexes, ambiguousIndexes: [] };
    return { field, isRequired, ...matchByHeader(table, field, isRequired) };
  });
  addImpliedMatches(matches, table);
  return matches;
}
