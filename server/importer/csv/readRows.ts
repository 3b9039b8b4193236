import { CsvError, parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { ImportError } from '../importError';
import { decodeFile, type Encoding } from './decodeFile';

const MAX_ROW_CHARACTERS = 1_000_000;

export interface CsvSource {
  path: string;
  encoding: Encoding;
  delimiter: string;
  firstLine: number;
}

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  lastLine: number;
  cells: string[];
}

export interface RowChunk {
  rows: CsvRow[];
  bytesRead: number;
}

interface ParsedRecord {
  record: string[];
  raw: string;
}

function createUnclosedQuoteError(line: number): ImportError {
  return new ImportError(
    'unclosed_quote',
    `Line ${line} opens a quotation mark (") that is not closed, so the rows after it ` +
      'cannot be told apart. Close or remove it.',
  );
}

function createLongRowError(line: number): ImportError {
  const limit = MAX_ROW_CHARACTERS.toLocaleString('en-US');
  return new ImportError(
    'row_too_long',
    `The row on line ${line} is longer than ${limit} characters. ` +
      'Look for a quotation mark (") that is not closed.',
  );
}

function toImportError(error: Error, line: number): Error {
  if (!(error instanceof CsvError)) return error;
  if (error.code === 'CSV_QUOTE_NOT_CLOSED') return createUnclosedQuoteError(line);
  return new ImportError('unreadable_row', `Line ${line} cannot be read: ${error.message}`);
}

/** Also removes what copying and fixed-width exports leave: no-break spaces and NUL padding. */
function cleanCell(text: string): string {
  if (!/[^ -~]/.test(text)) return text.trim();
  return text
    .replace(/[\0\u00A0]/g, ' ')
    .normalize('NFC')
    .trim();
}

/**
 * With `relax_quotes`, a value keeps its opening quote unless a delimiter follows its closing one.
 * A strict parse tells a well-formed row from one with a stray quote. Returns null when a stray
 * quote has taken in further lines.
 */
function resolveQuotes({ record, raw }: ParsedRecord, delimiter: string): string[] | null {
  const quotedCells = record.filter((cell) => cell.startsWith('"'));
  if (quotedCells.length === 0) return record;
  try {
    return parseText(raw, { delimiter, trim: true })[0] ?? record;
  } catch {
    return quotedCells.some((cell) => cell.includes('\n')) ? null : record;
  }
}

function countLineBreaks(cells: string[]): number {
  let count = 0;
  for (const cell of cells) if (cell.includes('\n')) count += cell.split('\n').length - 1;
  return count;
}

/** Yields the rows that are not blank. The rows before a malformed one come before its error. */
export async function* readRows(source: CsvSource): AsyncGenerator<RowChunk> {
  const parser = parse({
    delimiter: source.delimiter,
    record_delimiter: '\n',
    from_line: source.firstLine,
    // Lets a quoted value follow ", ". `trim` would also reject a value such as `"Al" Smith`.
    ltrim: true,
    raw: true,
    relax_quotes: true,
    relax_column_count: true,
  });
  const records: ParsedRecord[] = [];
  parser.on('data', (record: ParsedRecord) => records.push(record));
  // Errors are taken from `parser.errored`, once the records before them have been numbered.
  parser.on('error', () => undefined);
  let nextLine = source.firstLine;

  function* drainParser(bytesRead: number): Generator<RowChunk> {
    const rows: CsvRow[] = [];
    let failure: Error | null = null;
    for (const record of records.splice(0)) {
      const line = nextLine;
      const values = resolveQuotes(record, source.delimiter);
      if (!values) {
        failure = createUnclosedQuoteError(line);
        break;
      }
      const lastLine = line + countLineBreaks(values);
      const cells = values.map(cleanCell);
      if (cells.some((cell) => cell !== '')) rows.push({ line, lastLine, cells });
      nextLine = lastLine + 1;
    }
    yield { rows, bytesRead };
    if (failure) throw failure;
    if (parser.errored) throw toImportError(parser.errored, nextLine);
  }

  let bytesRead = 0;
  // The parser's `max_record_size` ignores delimiters, so it would not bound a row of empty cells.
  let unfinishedRowLength = 0;
  for await (const chunk of decodeFile(source.path, source.encoding)) {
    bytesRead = chunk.bytesRead;
    await new Promise((resolve) => parser.write(chunk.text, resolve));
    unfinishedRowLength = records.length > 0 ? 0 : unfinishedRowLength + chunk.text.length;
    yield* drainParser(bytesRead);
    if (unfinishedRowLength > MAX_ROW_CHARACTERS) throw createLongRowError(nextLine);
  }
  await new Promise((resolve) => parser.once('close', resolve).end());
  yield* drainParser(bytesRead);
}
