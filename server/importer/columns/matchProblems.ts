import type { CsvTable } from '../csv/openTable';
import { ImportError } from '../importError';
import { CONSTANT_CHOICES } from '../values/valueReaders';
import { formatColumnNames, isSupplied, type FieldMatch } from './matchColumns';

export function getColumnNames(table: CsvTable, indexes: number[]): string[] {
  return indexes.map((index) => table.columnNames[index] ?? '');
}

/** Returns why an import cannot start with this match, or null. */
export function describeMatchProblem(match: FieldMatch, table: CsvTable): string | null {
  if (match.ambiguousIndexes.length > 0) {
    const names = formatColumnNames(getColumnNames(table, match.ambiguousIndexes));
    return `More than one column matches: ${names}. Choose one.`;
  }
  const isMissing = match.isRequired && !isSupplied(match);
  return isMissing ? 'This field is required, and no column matches it.' : null;
}

export function assertMatchesComplete(matches: FieldMatch[], table: CsvTable): void {
  const problems: string[] = [];
  const mapOptions: string[] = [];
  const setOptions: string[] = [];
  for (const match of matches) {
    const problem = describeMatchProblem(match, table);
    if (!problem) continue;
    const [columnName = 'COLUMN'] = getColumnNames(table, match.ambiguousIndexes);
    problems.push(`${match.field.name}: ${problem}`);
    mapOptions.push(`--map '${match.field.name}=${columnName}'`);
    const [choice] = CONSTANT_CHOICES[match.field.type] ?? [];
    if (choice) setOptions.push(`--set ${match.field.name}=${choice}`);
  }
  if (problems.length === 0) return;
  const setHint = `\nTo give every row one value instead, use for example ${setOptions.join(' ')}`;
  throw new ImportError(
    'unmatched_columns',
    [...problems, `The file’s columns are ${formatColumnNames(table.columnNames)}.`].join('\n'),
    `Add ${mapOptions.join(' ')}${setOptions.length > 0 ? setHint : ''}`,
  );
}
