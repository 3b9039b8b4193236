import type { CsvTable } from './openTable';
import type { CsvRow } from './readRows';

const FOOTER_LABELS = [
  /(?:grand |sub)?totals?(?: (?:rows|records|count))?:?(?: ?[\d,]+(?: \w+)?)?/,
  /(?:total \w+|(?:row|record) count):(?: ?[\d,]+)?/,
  /\(?[\d,]+ (?:row|record)(?:s|\(s\))?(?: \w+)?\)?\.?/,
  /\W*end of (?:report|file|export|data|list)\W*/,
  /page \d+(?: of \d+)?/,
  /(?:generated|printed|exported)(?::| on| at| by).*/,
  /[-=`]{2,}/,
];
const FOOTER_LABEL = new RegExp(
  `^(?:${FOOTER_LABELS.map(({ source }) => source).join('|')})$`,
  'i',
);
const NUMBER_OR_RULE = /^[\d.,=-]*$/;

/** True for what report writers put among the data: totals, page numbers, rules, the header again. */
export function isLayoutRow({ cells }: CsvRow, { headers }: CsvTable): boolean {
  if (headers.every((header, index) => header === cells[index])) return true;
  const labelIndex = cells.findIndex((cell) => cell !== '');
  return (
    FOOTER_LABEL.test(cells[labelIndex] ?? '') &&
    cells.slice(labelIndex + 1).every((cell) => NUMBER_OR_RULE.test(cell))
  );
}

/** Two stray quotes in one column form a valid multi-line value out of the rows between them. */
function holdsSeveralRows({ cells }: CsvRow, delimiter: string): boolean {
  // In prose, a comma or semicolon is followed by a space.
  const lines = cells
    .map((cell) => cell.replaceAll(`${delimiter} `, ''))
    .join(delimiter)
    .split('\n')
    .filter((line) => line.trim() !== '');
  return lines.length > 1 && lines.every((line) => line.split(delimiter).length === cells.length);
}

/** Returns why the row's cells cannot be trusted to stand under their headers, or null. */
export function findShapeProblem(row: CsvRow, table: CsvTable): string | null {
  const { cells, line, lastLine } = row;
  const isRagged =
    cells.length < table.minCellCount ||
    cells.length > table.maxCellCount ||
    cells.findLastIndex((cell) => cell !== '') >= table.headers.length;
  if (lastLine > line && (isRagged || holdsSeveralRows(row, table.source.delimiter))) {
    return (
      `Lines ${line} to ${lastLine} run together as one row, and none of them was loaded. ` +
      `Look for a stray quotation mark (") on line ${line}`
    );
  }
  if (!isRagged) return null;
  const valueCount = cells.length === 1 ? '1 value' : `${cells.length} values`;
  return `The row has ${valueCount} where the header has ${table.minCellCount}`;
}
