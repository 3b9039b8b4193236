import { readDataRows } from './csv/openTable';
import type { RefusedRow } from './csv/refusedRowsFile';
import { isLayoutRow } from './csv/rowShape';
import { KIND_DEFINITIONS, type ImportItem } from './importKinds';
import type { ImportPlan } from './importPlan';
import type { KeyedItem, RepeatedKeyFinder } from './repeatedKeys';
import { createRowConverter } from './rowConverter';

/** Bounds a batch of very long rows. */
const MAX_BATCH_BYTES = 4 * 1024 * 1024;

export interface Batch {
  validRows: (KeyedItem & { cells: string[] })[];
  refusedRows: RefusedRow[];
  /** Rows that repeat an earlier row's key and values. */
  repeatedCount: number;
  skippedCount: number;
  /** The file offset up to which rows have been read. */
  bytesRead: number;
}

function createBatch(bytesRead: number): Batch {
  return { validRows: [], refusedRows: [], repeatedCount: 0, skippedCount: 0, bytesRead };
}

function getKey(item: ImportItem, keyFields: string[]): string {
  return keyFields.map((field) => item[field]).join(', ');
}

export async function* readBatches(plan: ImportPlan): AsyncGenerator<Batch> {
  const { keyFields, batching } = KIND_DEFINITIONS[plan.kind];
  const convertRow = createRowConverter(plan);
  let batch = createBatch(0);
  for await (const { rows, bytesRead } of readDataRows(plan.table)) {
    for (const row of rows) {
      if (isLayoutRow(row, plan.table)) {
        batch.skippedCount++;
        continue;
      }
      const { line, cells } = row;
      const { item, cause } = convertRow(row);
      if (cause) batch.refusedRows.push({ line, cells, cause });
      else batch.validRows.push({ line, cells, item, key: getKey(item, keyFields) });

      const rowCount = batch.validRows.length + batch.refusedRows.length;
      if (rowCount >= batching.rowCount || bytesRead - batch.bytesRead >= MAX_BATCH_BYTES) {
        yield { ...batch, bytesRead };
        batch = createBatch(bytesRead);
      }
    }
  }
  yield { ...batch, bytesRead: plan.table.sizeBytes };
}

/**
 * Keeps the first valid row of each key. A later row that differs is refused, because letting it
 * win would silently replace one warrant with another.
 */
export async function* removeRepeatedKeys(
  batches: AsyncIterable<Batch>,
  keyFields: string[],
  findRepeatedKeys: RepeatedKeyFinder,
): AsyncGenerator<Batch> {
  for await (const batch of batches) {
    const repeatByLine = await findRepeatedKeys(batch.validRows);
    for (const { line, key, cells } of batch.validRows) {
      const repeat = repeatByLine.get(line);
      if (repeat?.hasSameValues) {
        batch.repeatedCount++;
      } else if (repeat) {
        const cause = `${keyFields.join(', ')}: "${key}" is a duplicate of line ${repeat.firstLine}, with different values`;
        batch.refusedRows.push({ line, cells, cause });
      }
    }
    batch.validRows = batch.validRows.filter(({ line }) => !repeatByLine.has(line));
    batch.refusedRows.sort((a, b) => a.line - b.line);
    yield batch;
  }
}
