import { Readable } from 'node:stream';
import type { ImportProgress } from '@watchlamp/contract/import';
import { writeAuditEntry, type Actor } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { getAuditSubject } from './auditSubject';
import { checkFile } from './checkFile';
import { assertMatchesComplete } from './columns/matchProblems';
import { formatRefusedRows, formatRefusedRowsHeader } from './csv/refusedRowsFile';
import { KIND_DEFINITIONS } from './importKinds';
import type { ImportPlan } from './importPlan';
import { readBatches, removeRepeatedKeys, type Batch } from './readBatches';
import { runWithRepeatedKeyFinder } from './repeatedKeys';
import { countUnlinkedItems } from './unlinkedItems';
import { analyzeTables, writeItems } from './writeItems';

const REPORTED_REFUSAL_COUNT = 10;
const MIN_ADDED_COUNT_FOR_ANALYZE = 10_000;

export interface ImportRun {
  plan: ImportPlan;
  fileName: string;
  isDryRun: boolean;
  actor: Actor;
  /** Receives the text of the refused-rows file, piece by piece. Not called if none is refused. */
  appendRefusedText(text: string): Promise<void>;
  /** Throwing here stops the import. The batches that were committed stay. */
  onProgress(progress: ImportProgress): void | Promise<void>;
}

export function createInitialProgress(): ImportProgress {
  const counts = { added: 0, changed: 0, unchanged: 0, refused: 0, skipped: 0, unlinked: 0 };
  return { phase: 'checking', fraction: 0, counts, firstRefusals: [] };
}

/** Lets a stage prepare its next batch while the following stage waits for the database. */
function readAhead(batches: AsyncIterable<Batch>): AsyncIterable<Batch> {
  return Readable.from(batches, { highWaterMark: 1 });
}

async function loadBatch(
  database: Database,
  run: ImportRun,
  batch: Batch,
  progress: ImportProgress,
): Promise<void> {
  const { kind, table, dateSettings } = run.plan;
  const { counts, firstRefusals } = progress;
  const items = batch.validRows.map(({ item }) => item);
  // Every batch carries the import's start time, so a link change that arrives meanwhile wins.
  const written = await writeItems(database, items, {
    kind,
    now: dateSettings.now,
    isDryRun: run.isDryRun,
    actor: run.actor,
  });
  counts.added += written.added;
  counts.changed += written.changed;
  counts.unchanged += written.unchanged + batch.repeatedCount;
  counts.skipped += batch.skippedCount;
  counts.unlinked += await countUnlinkedItems(database, kind, items);

  if (batch.refusedRows.length > 0) {
    const header = counts.refused === 0 ? formatRefusedRowsHeader(table.headers) : '';
    await run.appendRefusedText(header + formatRefusedRows(batch.refusedRows));
    counts.refused += batch.refusedRows.length;
    const reportedRows = batch.refusedRows.slice(0, REPORTED_REFUSAL_COUNT - firstRefusals.length);
    firstRefusals.push(...reportedRows.map(({ line, cause }) => ({ line, cause })));
  }
  await run.onProgress({ ...progress, fraction: batch.bytesRead / table.sizeBytes });
}

/** Checks the whole file, then loads it in batches that each commit on their own. */
export async function runImport(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  run: ImportRun,
): Promise<ImportProgress> {
  const { plan, fileName, isDryRun, actor } = run;
  assertMatchesComplete(plan.matches, plan.table);
  await checkFile(plan, async (bytesRead) => {
    await run.onProgress({
      ...createInitialProgress(),
      fraction: bytesRead / plan.table.sizeBytes,
    });
  });

  const writeAudit = (action: string, detail?: object): Promise<void> =>
    writeAuditEntry(database, {
      ...actor,
      at: clock.getNow().toISOString(),
      action,
      ...getAuditSubject({ kind: plan.kind, fileName }),
      detail: { isDryRun, ...detail },
    });
  const progress: ImportProgress = { ...createInitialProgress(), phase: 'loading', fraction: 1 };
  const { keyField } = KIND_DEFINITIONS[plan.kind];

  // Written first, so that an import whose process is killed has still left its audit row.
  await writeAudit('import.start', { sizeBytes: plan.table.sizeBytes });
  try {
    await runWithRepeatedKeyFinder(database, async (findRepeatedKeys) => {
      const batches = removeRepeatedKeys(readAhead(readBatches(plan)), keyField, findRepeatedKeys);
      try {
        for await (const batch of readAhead(batches)) {
          await loadBatch(database, run, batch, progress);
        }
      } finally {
        // Waits for a batch being read ahead, which must not use the finder's released connection.
        await batches.return(undefined);
      }
    });
  } catch (error) {
    await writeAudit('import.interrupt', progress.counts);
    throw error;
  }
  await writeAudit('import.finish', progress.counts);
  if (progress.counts.added >= MIN_ADDED_COUNT_FOR_ANALYZE) {
    await analyzeTables(database, plan.kind);
  }
  return progress;
}
