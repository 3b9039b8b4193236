import type { CsvRow } from '../csv/readRows';
import { hasText } from '../values/valueReaders';
import type { FieldMatch } from './matchColumns';

/** Exports give an intersection the house number 0, which would make it a house on one street. */
function joinStreets(streetCells: string[], crossStreetCells: string[]): string[] {
  if (!crossStreetCells.some(hasText)) return streetCells;
  const nameCells = streetCells[0] === '0' ? streetCells.slice(1) : streetCells;
  return nameCells.some(hasText) ? [...nameCells, '&', ...crossStreetCells] : crossStreetCells;
}

/** Returns the texts that a row gives a field, in the order in which they are joined. */
export function getFieldCells(row: CsvRow, match: FieldMatch): string[] {
  const { constant, columnIndexes, crossStreetOffset } = match;
  if (constant !== undefined) return [constant];
  const cells = columnIndexes.map((index) => row.cells[index] ?? '');
  if (crossStreetOffset === undefined) return cells;
  return joinStreets(cells.slice(0, crossStreetOffset), cells.slice(crossStreetOffset));
}
