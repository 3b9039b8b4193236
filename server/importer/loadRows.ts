import { Readable } from 'node:stream';
import type { ImportProgress } from '@watchlamp/contract/import';
import type { Database } from '../database/schema';
import { formatRefusedRows, formatRefusedRowsHeader } from './csv/refusedRowsFile';
import { KIND_DEFINITIONS } from './importKinds';
import { readBatches, removeRepeatedKeys, type Batch } from './readBatches';
import { refuseRemovedItems } from './removedItems';
import { runWithRepeatedKeyFinder } from './repeatedKeys';
import type { ImportRun } from './runImport';
import { countUnlinkedItems } from './unlinkedItems';
import { writeItems } from './writeItems';

const REPORTED_REFUSAL_COUNT = 10;

async function recordRefusedRows(
  run: ImportRun,
  { refusedRows }: Batch,
  { counts, firstRefusals }: ImportProgress,
): Promise<void> {
  if (refusedRows.length === 0) return;
  const header = counts.refused === 0 ? formatRefusedRowsHeader(run.plan.table.headers) : '';
  await run.appendRefusedText(header + formatRefusedRows(refusedRows));
  counts.refused += refusedRows.length;
  const reportedRows = refusedRows.slice(0, REPORTED_REFUSAL_COUNT - firstRefusals.length);
  firstRefusals.push(...reportedRows.map(({ line, cause }) => ({ line, cause })));
}

async function writeBatch(
  database: Database,
  { plan, isDryRun, actor }: ImportRun,
  batch: Batch,
  progress: ImportProgress,
): Promise<void> {
  const { kind, dateSettings, table } = plan;
  const { counts } = progress;
  const items = batch.validRows.map(({ item }) => item);
  const unlinkedCount = await countUnlinkedItems(database, kind, items);
  // Every batch carries the import's start time, so a link change that arrives meanwhile wins.
  const written = await writeItems(database, items, {
    kind,
    now: dateSettings.now,
    isDryRun,
    actor,
  });
  counts.added += written.added;
  counts.changed += written.changed;
  counts.unchanged += written.unchanged + batch.repeatedCount;
  counts.skipped += batch.skippedCount;
  counts.unlinked += unlinkedCount;
  progress.fraction = Math.max(progress.fraction, batch.bytesRead / table.sizeBytes);
}

/**
 * Loads every row and adds the outcome to `progress`, which stays true if the load fails midway.
 * No key is in two batches, so batches may commit in any order.
 */
export function loadRows(
  database: Database,
  run: ImportRun,
  progress: ImportProgress,
): Promise<void> {
  const { keyFields, batching } = KIND_DEFINITIONS[run.plan.kind];
  const concurrency = Math.min(batching.concurrency, run.maxConcurrency ?? Infinity);
  return runWithRepeatedKeyFinder(database, async (findRepeatedKeys) => {
    const source = refuseRemovedItems(readBatches(run.plan), database, run.plan);
    // The stream reads the next batch while the database looks for repeats in this one.
    const batches: AsyncIterable<Batch> = Readable.from(source, { highWaterMark: 1 });
    const pendingWrites: Promise<void>[] = [];
    try {
      for await (const batch of removeRepeatedKeys(batches, keyFields, findRepeatedKeys)) {
        await recordRefusedRows(run, batch, progress);
        const write = writeBatch(database, run, batch, progress);
        // A rejection surfaces when the write is awaited in its turn.
        write.catch(() => undefined);
        pendingWrites.push(write);
        if (pendingWrites.length >= concurrency) await pendingWrites.shift();
        await run.onProgress(progress);
      }
      await Promise.all(pendingWrites);
    } finally {
      await Promise.allSettled(pendingWrites);
    }
  });
}
