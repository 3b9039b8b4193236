export interface LiveRow {
  key: string;
  /** Changes whenever the row's height may have changed. */
  layoutSignature: string;
}

/**
 * Returns the index in `rows` from which rows are no longer where `previousRows` had them on
 * screen, or Infinity if none moved. The list keeps its first visible row in position.
 */
export function findFirstMovedIndex(
  previousRows: LiveRow[],
  rows: LiveRow[],
  firstVisibleKey: string | undefined,
): number {
  const previousStart = previousRows.findIndex((row) => row.key === firstVisibleKey);
  const start = rows.findIndex((row) => row.key === firstVisibleKey);
  if (previousStart < 0 || start < 0) return 0;

  for (let offset = 0; start + offset < rows.length; offset++) {
    const row = rows[start + offset];
    const previousRow = previousRows[previousStart + offset];
    if (row?.key !== previousRow?.key || row?.layoutSignature !== previousRow?.layoutSignature) {
      return start + offset;
    }
  }
  return Infinity;
}
