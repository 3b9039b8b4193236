import type { ColumnMapping, ImportKind } from '@watchlamp/contract/import';
import type { CsvTable } from '../csv/openTable';
import { ImportError } from '../importError';
import { KIND_DEFINITIONS } from '../importKinds';
import { ADDRESS_FIELD, type HeaderRule, type ImportField } from './importField';
import { normalizeName } from './normalizeName';

/** Open-data portals put a point, not an address, in a column named Location. */
const COORDINATES = /^(?:POINT ?)?\(?-?\d+\.\d+[, ]+-?\d+\.\d+\)?$/;

export interface FieldMatch {
  field: ImportField;
  isRequired: boolean;
  /** Empty when the file does not supply the field. */
  columnIndexes: number[];
  /** The columns that match equally well, when no choice among them can be made. */
  ambiguousIndexes: number[];
}

type ColumnChoice = Pick<FieldMatch, 'columnIndexes' | 'ambiguousIndexes'>;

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

function assertKnownFields(kind: ImportKind, mapping: ColumnMapping): void {
  const fieldNames = KIND_DEFINITIONS[kind].fields.map((field) => field.name);
  const unknownName = Object.keys(mapping).find((name) => !fieldNames.includes(name));
  if (unknownName === undefined) return;
  throw new ImportError(
    'unknown_field',
    `"${unknownName}" is not a field of ${kind}. The fields are ${fieldNames.join(', ')}.`,
  );
}

/** Returns a match for every field of `kind`. `mapping` overrides matching by header. */
export function matchColumns(
  kind: ImportKind,
  table: CsvTable,
  mapping: ColumnMapping,
): FieldMatch[] {
  assertKnownFields(kind, mapping);
  const { fields, schema } = KIND_DEFINITIONS[kind];
  const matches = fields.map((field): FieldMatch => {
    const isRequired = schema.shape[field.name]?.safeParse(undefined).success === false;
    const columnIndexes = mapping[field.name]?.map((name) => findMappedColumn(table, name));
    if (columnIndexes) return { field, isRequired, columnIndexes, ambiguousIndexes: [] };
    return { field, isRequired, ...matchByHeader(table, field, isRequired) };
  });

  const idMatch = matches.find(({ field }) => field.name === 'id');
  const numberMatch = matches.find(({ field }) => field.name === 'number');
  if (numberMatch && idMatch?.columnIndexes.length === 0 && idMatch.ambiguousIndexes.length === 0) {
    idMatch.columnIndexes = numberMatch.columnIndexes;
  }
  return matches;
}
