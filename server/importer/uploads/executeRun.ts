import { appendFile, rm } from 'node:fs/promises';
import type { ImportProgress, ImportUpload } from '@watchlamp/contract/import';
import type { ServerContext } from '../../context';
import { ImportError } from '../importError';
import { createInitialProgress, runImport, type ImportRun } from '../runImport';
import { getUploadPaths } from './files';
import { INTERRUPTED_MESSAGE } from './queries';

const PROGRESS_INTERVAL_MS = 500;
/** More would finish sooner, but would take cores and disk time from dispatches and searches. */
const MAX_BATCH_CONCURRENCY = 2;

export interface UploadRun extends Pick<ImportRun, 'plan' | 'fileName' | 'isDryRun' | 'actor'> {
  uploadId: string;
  runId: string;
}

type RunContext = Pick<
  ServerContext,
  'database' | 'clock' | 'config' | 'logger' | 'shutdownSignal'
>;

class RunStoppedError extends Error {}

/** Runs an import to its end, and records its progress and outcome in the upload's row. */
export async function executeRun(context: RunContext, run: UploadRun): Promise<void> {
  const { database, clock, config, logger, shutdownSignal } = context;
  const paths = getUploadPaths(config, run.uploadId);
  let progress = createInitialProgress();
  let lastSaveMs = -Infinity;

  async function saveState(state: Partial<ImportUpload>): Promise<{ mustStop: boolean }> {
    const row = await database
      .updateTable('importUploads')
      .set({ ...state, progress, updatedAt: clock.getNow().toISOString() })
      .where('id', '=', run.uploadId)
      .where('runId', '=', run.runId)
      .returning('isStopRequested')
      .executeTakeFirst();
    return { mustStop: row?.isStopRequested ?? true };
  }

  async function recordProgress(latestProgress: ImportProgress): Promise<void> {
    progress = latestProgress;
    if (shutdownSignal.aborted) throw new RunStoppedError(INTERRUPTED_MESSAGE);
    const isRecentlySaved = performance.now() - lastSaveMs < PROGRESS_INTERVAL_MS;
    if (progress.phase === 'checking' && isRecentlySaved) return;
    lastSaveMs = performance.now();
    const { mustStop } = await saveState({});
    if (mustStop) throw new RunStoppedError('An administrator stopped it.');
  }

  try {
    await rm(paths.refusedRows, { force: true });
    progress = await runImport(context, {
      ...run,
      maxConcurrency: MAX_BATCH_CONCURRENCY,
      appendRefusedText: (text) => appendFile(paths.refusedRows, text, { mode: 0o600 }),
      onProgress: recordProgress,
    });
    await saveState({ status: 'finished' });
  } catch (error) {
    const isExpected = error instanceof ImportError || error instanceof RunStoppedError;
    if (!isExpected) logger.warn({ err: error }, 'Import failed');
    const failure = isExpected ? error.message : 'The server had an error. Its log has the cause.';
    await saveState({ status: 'failed', failure });
  }
}
