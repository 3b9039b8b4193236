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
  restoreRemoved: boolean;
}

export async function planImport(
  database: Database,
  { kind, path, ...options }: ImportSource,
  now: Date,
): Promise<ImportPlan> {
  const { mapping, encoding, dateOrder, repeatedHour, restoreRemoved = false } = options;
  const { timeZone } = await getAgencySettings(database);
  const table = await openTable(path, createHeaderPredicate(kind, mapping), encoding);
  const matches = matchColumns(kind, table, options);
  const dateSettings = { timeZone, now, dateOrder, repeatedHour };
  return { kind, table, matches, dateSettings, restoreRemoved };
}
