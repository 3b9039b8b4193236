import { formatValidationError } from '@watchlamp/contract/errors';
import { getFieldCells } from './columns/fieldCells';
import { isSupplied } from './columns/matchColumns';
import type { CsvRow } from './csv/readRows';
import { findShapeProblem } from './csv/rowShape';
import { KIND_DEFINITIONS, type ImportItem } from './importKinds';
import type { ImportPlan } from './importPlan';
import { createDateReader } from './values/dateReader';
import { InvalidValue } from './values/invalidValue';
import { createValueReaders } from './values/valueReaders';

const MAX_QUOTED_LENGTH = 60;
/** An undecodable byte, or UTF-8 that was read as Windows-1252, as in "PeÃ±a". */
const GARBLED_TEXT = /\uFFFD|[ÂÃ][\u00A1-\u00BF‘‰“œš]|â€/;
/** A symbol or a capital where a word has an accented letter, as in "Mu¤oz" and "JosŽ". */
const MISREAD_LETTER =
  /[A-Za-zÀ-ž](?:[‚ƒˆ¤]|[„†‡‰‹˜¥¢£€¡¨¸³¹¿][A-Za-zÀ-ž]|[ŽŠŒŸ][a-z])|[a-z][ŽŠŒŸ]/;
const ENCODING_HINT =
  'if the file is Mac, DOS or Central European text, choose its encoding (--encoding) and import all of it again';

export interface ConvertedRow {
  /** For a refused row, the values that could be read. */
  item: ImportItem;
  /** Null when the row is valid. */
  cause: string | null;
}

function quoteCells(cells: string[]): string {
  const text = cells.join(' ').trim();
  if (text.length <= MAX_QUOTED_LENGTH) return `"${text}"`;
  return `"${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…"`;
}

/** The converter reads a row's values and validates them with the schema that the link uses. */
export function createRowConverter(plan: ImportPlan): (row: CsvRow) => ConvertedRow {
  const { schema } = KIND_DEFINITIONS[plan.kind];
  const readers = createValueReaders(createDateReader(plan.dateSettings));
  const suppliedFields = plan.matches.filter(isSupplied).map((match) => ({
    match,
    name: match.field.name,
    readValue: readers[match.field.type],
    isNullable: schema.shape[match.field.name]?.safeParse(null).success,
  }));

  return (row) => {
    const shapeProblem = findShapeProblem(row, plan.table);
    if (shapeProblem) return { item: {}, cause: shapeProblem };

    const item: ImportItem = {};
    const causes: string[] = [];
    for (const { match, name, readValue, isNullable } of suppliedFields) {
      const cells = getFieldCells(row, match);
      const value = readValue(cells);
      if (value instanceof InvalidValue) {
        causes.push(`${name}: ${quoteCells(cells)} ${value.reason}`);
      } else if (value === null && !isNullable) {
        causes.push(`${name}: A value is required`);
      } else if (cells.some((cell) => GARBLED_TEXT.test(cell))) {
        causes.push(`${name}: ${quoteCells(cells)} lost a character to a wrong encoding`);
      } else if (cells.some((cell) => MISREAD_LETTER.test(cell))) {
        causes.push(`${name}: ${quoteCells(cells)} has a misread letter; ${ENCODING_HINT}`);
      } else {
        item[name] = value;
      }
    }
    if (causes.length > 0) return { item, cause: causes.join('. ') };

    const result = schema.safeParse(item);
    if (result.success) return { item: result.data, cause: null };
    return { item, cause: formatValidationError(result.error) };
  };
}
