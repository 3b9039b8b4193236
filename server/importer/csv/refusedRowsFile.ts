import type { Refusal } from '@watchlamp/contract/import';
import { stringify } from 'csv-stringify/sync';

/** These come first, so that they stay in their columns beside a row of the wrong length. */
const REFUSAL_HEADERS = ['Refused line', 'Cause'];

/** A spreadsheet drops leading zeros and rounds long numbers. An apostrophe escapes itself. */
const NEEDS_APOSTROPHE = /^'|^0\d+$|^\d{12,}$/;

export interface RefusedRow extends Refusal {
  cells: string[];
}

function protectCell(cell: string): string {
  return NEEDS_APOSTROPHE.test(cell) ? `'${cell}` : cell;
}

function formatRecords(records: string[][]): string {
  return stringify(records, {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /\n/,
  });
}

/** Starts with a byte-order mark, without which Excel does not read UTF-8. */
export function formatRefusedRowsHeader(headers: string[]): string {
  return `\uFEFF${formatRecords([[...REFUSAL_HEADERS, ...headers.map(protectCell)]])}`;
}

export function formatRefusedRows(rows: RefusedRow[]): string {
  return formatRecords(
    rows.map(({ line, cause, cells }) => [String(line), cause, ...cells.map(protectCell)]),
  );
}

export function isRefusedRowsHeader(cells: string[]): boolean {
  return REFUSAL_HEADERS.every((header, index) => cells[index] === header);
}

/** Returns the cells of the original row: no line, no cause and no protecting apostrophes. */
export function restoreRefusedCells(cells: string[]): string[] {
  return cells.slice(REFUSAL_HEADERS.length).map((cell) => cell.replace(/^'/, ''));
}
