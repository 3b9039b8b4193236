import type { ImportPreview } from '@watchlamp/contract/import';
import { DateTime } from 'luxon';
import type { Database } from '../../database/schema';
import type { ImportField } from '../columns/importField';
import { describeMatchProblem, getColumnNames } from '../columns/matchProblems';
import { isLayoutRow } from '../csv/rowShape';
import type { ImportPlan } from '../importPlan';
import { getRemovalCauses } from '../removedItems';
import { createRowConverter } from '../rowConverter';
import { CONSTANT_CHOICES, DATE_TYPES } from '../values/valueReaders';

const PREVIEW_ROW_COUNT = 8;
const MAX_PREVIEW_TEXT_LENGTH = 200;

/** Months are spelled out, so that a wrong date order is plain to see. */
function formatValue(value: unknown, field: ImportField, timeZone: string): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (DATE_TYPES.includes(field.type)) {
    const localTime = DateTime.fromISO(String(value), { zone: timeZone, locale: 'en-US' });
    return localTime.toFormat(field.type === 'instant' ? 'MMM d, yyyy HH:mm ZZZZ' : 'MMM d, yyyy');
  }
  const text = Array.isArray(value) ? value.join('; ') : String(value);
  return text.slice(0, MAX_PREVIEW_TEXT_LENGTH);
}

export async function buildPreview(database: Database, plan: ImportPlan): Promise<ImportPreview> {
  const { table, matches, dateSettings } = plan;
  const dataRows = table.sampleRows.filter((row) => !isLayoutRow(row, table));
  const convertRow = createRowConverter(plan);
  const rows = dataRows
    .slice(0, PREVIEW_ROW_COUNT)
    .map((row) => ({ line: row.line, ...convertRow(row) }));
  const validRows = rows.filter(({ cause }) => !cause);
  const removalCauses = await getRemovalCauses(database, plan, validRows);
  const types = matches.flatMap(({ field, columnIndexes }) =>
    columnIndexes.length > 0 ? [field.type] : [],
  );
  return {
    hasDates: types.some((type) => DATE_TYPES.includes(type)),
    hasTimes: types.includes('instant'),
    columns: table.columnNames.map((name, index) => {
      const example = dataRows.find(({ cells }) => cells[index])?.cells[index] ?? '';
      return { name, example: example.slice(0, MAX_PREVIEW_TEXT_LENGTH) };
    }),
    fields: matches.map((match) => ({
      name: match.field.name,
      label: match.field.label,
      isRequired: match.isRequired,
      columns: getColumnNames(table, match.columnIndexes),
      constant: match.constant ?? null,
      choices: CONSTANT_CHOICES[match.field.type] ?? [],
      problem: describeMatchProblem(match, table),
    })),
    rows: rows.map(({ line, item, cause }) => {
      const values = matches.map(
        ({ field }) =>
          [field.name, formatValue(item[field.name], field, dateSettings.timeZone)] as const,
      );
      return { line, values: Object.fromEntries(values), cause: removalCauses.get(line) ?? cause };
    }),
  };
}
