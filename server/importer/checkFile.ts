import { getFieldCells } from './columns/fieldCells';
import { readDataRows } from './csv/openTable';
import type { ImportPlan } from './importPlan';
import { createDateOrderCheck } from './values/dateOrderCheck';
import { DATE_TYPES, joinDateCells } from './values/valueReaders';

/**
 * Reads the whole file before anything is loaded, and throws for a problem that casts doubt on
 * other rows: invalid bytes, an unclosed quote or day-first dates.
 */
export async function checkFile(
  { table, matches, dateSettings }: ImportPlan,
  onBytesRead: (bytesRead: number) => Promise<void>,
): Promise<void> {
  const dateMatches = matches.filter(
    ({ field, columnIndexes }) => DATE_TYPES.includes(field.type) && columnIndexes.length > 0,
  );
  const dateOrderCheck = createDateOrderCheck();
  for await (const { rows, bytesRead } of readDataRows(table)) {
    for (const match of dateMatches) {
      for (const row of rows) {
        const text = joinDateCells(getFieldCells(row, match));
        dateOrderCheck.addDate(match.field.name, text, row.line);
      }
    }
    await onBytesRead(bytesRead);
  }
  if (!dateSettings.dateOrder) dateOrderCheck.assertMonthFirst();
}
