import type { ImportProgress } from '@watchlamp/contract/import';
import { writeAuditEntry, type Actor } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { getAuditSubject } from './auditSubject';
import { checkFile } from './checkFile';
import { assertMatchesComplete } from './columns/matchProblems';
import type { ImportPlan } from './importPlan';
import { loadRows } from './loadRows';
import { analyzeTables } from './writeItems';

const MIN_ADDED_COUNT_FOR_ANALYZE = 10_000;

export interface ImportRun {
  plan: ImportPlan;
  fileName: string;
  isDryRun: boolean;
  actor: Actor;
  /** Lowers the number of batches that are written at once. */
  maxConcurrency?: number;
  /** Receives the text of the refused-rows file, piece by piece. Not called if none is refused. */
  appendRefusedText(text: string): Promise<void>;
  /** Throwing here stops the import. The batches that were committed stay. */
  onProgress(progress: ImportProgress): void | Promise<void>;
}

export function createInitialProgress(): ImportProgress {
  const counts = { added: 0, changed: 0, unchanged: 0, refused: 0, skipped: 0, unlinked: 0 };
  return { phase: 'checking', fraction: 0, counts, firstRefusals: [] };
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
  const progress: ImportProgress = { ...createInitialProgress(), phase: 'loading' };

  // Written first, so that an import whose process is killed has still left its audit row.
  await writeAudit('import.start', { sizeBytes: plan.table.sizeBytes });
  try {
    await loadRows(database, run, progress);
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
