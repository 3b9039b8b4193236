import type { ImportKind, ImportOptions } from '@watchlamp/contract/import';
import { getAgencySettings } from '../agency/queries';
import type { Database } from '../database/schema';
import { createHeaderPredicate, matchColumns, type FieldMatch } from './columns/matchColumns';
import { openTable, type CsvTable } from './csv/openTable';
import type { DateSettings } from './values/dateReader';

export interface ImportSource extends ImportOptions {
  kind: ImportKind;
  path: string;
}

/** Everything that decides how the rows of one file are read. */
export interface ImportPlan {
  kind: ImportKind;
  table: CsvTable;
  matches: FieldMatch[];
  dateSettings: DateSettings;
}

export async function planImport(
  database: Database,
  { kind, path, mapping, dateOrder, repeatedHour }: ImportSource,
  now: Date,
): Promise<ImportPlan> {
  const { timeZone } = await getAgencySettings(database);
  const table = await openTable(path, createHeaderPredicate(kind, mapping));
  const matches = matchColumns(kind, table, mapping);
  return { kind, table, matches, dateSettings: { timeZone, now, dateOrder, repeatedHour } };
}
