import { pruneAccountData } from '../accounts/prune';
import { pruneAbandonedUploads } from '../attachments/pruning';
import { pruneBoardEvents } from '../board/boardEvents';
import { pruneUnitFacts } from '../board/unitFacts';
import type { ServerContext } from '../context';
import { pruneImports } from '../importer/pruneImports';
import { startRepeatingTask, type RepeatingTask } from '../repeatingTask';

const PRUNING_INTERVAL_MS = 10 * 60_000;
const BOARD_RETENTION_MS = 60 * 60_000;

/** Each job is safe to run on several nodes at once. */
function createPruningJobs(context: ServerContext): Record<string, () => Promise<unknown>> {
  const { database, clock } = context;
  const now = clock.getNow();
  const boardCutoff = new Date(now.getTime() - BOARD_RETENTION_MS);
  return {
    accounts: () => pruneAccountData(database, now),
    boardEvents: () => pruneBoardEvents(database, boardCutoff),
    unitFacts: () => pruneUnitFacts(database, boardCutoff),
    imports: () => pruneImports(context),
    uploads: () => pruneAbandonedUploads(context),
  };
}

/** A job that fails is logged and does not block the others. */
async function pruneExpiredData(context: ServerContext): Promise<void> {
  for (const [job, runJob] of Object.entries(createPruningJobs(context))) {
    await runJob().catch((error: unknown) => {
      context.logger.warn({ err: error, job }, 'Pruning failed');
    });
  }
}

export function startPruning(context: ServerContext): RepeatingTask {
  return startRepeatingTask({
    run: () => pruneExpiredData(context),
    delayMs: PRUNING_INTERVAL_MS,
    onError: (error) => context.logger.error({ err: error }, 'Pruning failed'),
  });
}
