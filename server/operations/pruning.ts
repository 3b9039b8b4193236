import { pruneAccountData } from '../accounts/prune';
import type { ServerContext } from '../context';
import { startRepeatingTask, type RepeatingTask } from '../repeatingTask';

const PRUNING_INTERVAL_MS = 10 * 60_000;

/** Each job is safe to run on several nodes at once. */
function createPruningJobs(context: ServerContext): Record<string, () => Promise<unknown>> {
  const { database, clock } = context;
  return {
    accounts: () => pruneAccountData(database, clock.getNow()),
  };
}

/** A job that fails is logged and does not block the others. */
export async function pruneExpiredData(context: ServerContext): Promise<void> {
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
