import { stat } from 'node:fs/promises';
import type { CodePage } from '@watchlamp/contract/import';
import { ImportError } from '../importError';
import { detectEncoding } from './decodeFile';
import { readRows, type CsvRow, type CsvSource, type RowChunk } from './readRows';
import { isRefusedRowsHeader, restoreRefusedCells } from './refusedRowsFile';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 1000;
/** One known name proves nothing: a line such as "Date,1/5/2027" often stands above the header. */
const MIN_KNOWN_HEADER_COUNT = 2;

/** A CSV file whose header has been located. */
export interface CsvTable {
  source: CsvSource;
  sizeBytes: number;
  /** The header cells as written. */
  headers: string[];
  /** The headers made unique: a repeated one is numbered, and a blank one is named by position. */
  columnNames: string[];
  /** The first data rows. */
  sampleRows: CsvRow[];
  minCellCount: number;
  maxCellCount: number;
  isRefusedRowsFile: boolean;
}

interface HeaderCandidate {
  source: CsvSource;
  header: CsvRow;
  followingRows: CsvRow[];
  knownHeaderCount: number;
}

type HeaderPredicate = (header: string) => boolean;

function countValues(row: CsvRow): number {
  return row.cells.filter((cell) => cell !== '').length;
}

function getLowerMedian(numbers: number[]): number {
  return numbers.toSorted((a, b) => a - b)[Math.floor((numbers.length - 1) / 2)] ?? 0;
}

async function readSampleRows(source: CsvSource): Promise<CsvRow[]> {
  const sampleRows: CsvRow[] = [];
  try {
    for await (const { rows } of readRows(source)) {
      sampleRows.push(...rows);
      if (sampleRows.length >= SAMPLE_ROW_COUNT) break;
    }
  } catch (error) {
    // A wrong delimiter breaks quoting. With the right one, the full check meets the error again.
    if (!(error instanceof ImportError)) throw error;
  }
  return sampleRows.slice(0, SAMPLE_ROW_COUNT);
}

/** The header is the row with the most known names or, failing that, the first full-width row. */
async function findHeader(
  source: CsvSource,
  isKnownHeader: HeaderPredicate,
): Promise<HeaderCandidate | null> {
  const rows = await readSampleRows(source);
  const knownCounts = rows.map((row) => new Set(row.cells.filter(isKnownHeader)).size);
  const highestKnownCount = Math.max(0, ...knownCounts);
  const usualValueCount = getLowerMedian(rows.map(countValues));
  const headerIndex =
    highestKnownCount >= MIN_KNOWN_HEADER_COUNT
      ? knownCounts.indexOf(highestKnownCount)
      : rows.findIndex((row) => countValues(row) >= usualValueCount);
  const [header, ...followingRows] = rows.slice(headerIndex);
  if (!header) return null;
  return { source, header, followingRows, knownHeaderCount: knownCounts[headerIndex] ?? 0 };
}

function nameColumns(headers: string[]): string[] {
  return headers.map((header, index) => {
    if (header === '') return `Column ${index + 1}`;
    if (headers.indexOf(header) === headers.lastIndexOf(header)) return header;
    const occurrence = headers.slice(0, index + 1).filter((other) => other === header).length;
    return `${header} (${occurrence})`;
  });
}

function restoreRefusedRow(row: CsvRow): CsvRow {
  return { ...row, cells: restoreRefusedCells(row.cells) };
}

export async function openTable(
  path: string,
  isKnownHeader: HeaderPredicate,
  codePage: CodePage | undefined,
): Promise<CsvTable> {
  const encoding = await detectEncoding(path, codePage);
  const candidates: HeaderCandidate[] = [];
  for (const delimiter of DELIMITERS) {
    const candidate = await findHeader({ path, encoding, delimiter, firstLine: 1 }, isKnownHeader);
    if (candidate) candidates.push(candidate);
  }
  const [best] = candidates.toSorted(
    (a, b) =>
      b.knownHeaderCount - a.knownHeaderCount || countValues(b.header) - countValues(a.header),
  );
  if (!best) throw new ImportError('empty_file', 'The file is empty or has no readable header.');

  const { source, header, followingRows } = best;
  if (header.cells.length > MAX_COLUMN_COUNT) {
    const message = `The file has ${header.cells.length} columns; the limit is ${MAX_COLUMN_COUNT}.`;
    throw new ImportError('too_many_columns', message);
  }
  const isRefusedRowsFile = isRefusedRowsHeader(header.cells);
  const headers = isRefusedRowsFile ? restoreRefusedCells(header.cells) : header.cells;
  const sampleRows = isRefusedRowsFile ? followingRows.map(restoreRefusedRow) : followingRows;
  // Some systems end every data row, but not the header, with a delimiter.
  const usualCellCount = getLowerMedian(sampleRows.map((row) => row.cells.length));
  return {
    source: { ...source, firstLine: followingRows[0]?.line ?? header.lastLine + 1 },
    sizeBytes: (await stat(path)).size,
    headers,
    columnNames: nameColumns(headers),
    sampleRows,
    minCellCount: headers.findLastIndex((name) => name !== '') + 1,
    maxCellCount: isRefusedRowsFile ? headers.length : Math.max(headers.length, usualCellCount),
    isRefusedRowsFile,
  };
}

export async function* readDataRows(table: CsvTable): AsyncGenerator<RowChunk> {
  for await (const { rows, bytesRead } of readRows(table.source)) {
    yield { rows: table.isRefusedRowsFile ? rows.map(restoreRefusedRow) : rows, bytesRead };
  }
}
