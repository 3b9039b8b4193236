import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { createSystemClock } from './clock';
import { connectDatabase } from './database/connect';
import { executeRun } from './importer/uploads/executeRun';
import type { RunMessage } from './importer/uploads/runProcess';
import { createLogger } from './operations/logger';

// The server forks this entry point for each back-office import. `disconnect` means that it died.
const shutdown = new AbortController();
for (const event of ['SIGTERM', 'SIGINT', 'disconnect']) process.on(event, () => shutdown.abort());

// Live traffic goes first. A higher value is a lower priority, and only root may decrease it.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const [{ config, run }] = (await once(process, 'message')) as [RunMessage];
const logger = createLogger(config.LOG_LEVEL);
const database = connectDatabase(
  config.DATABASE_URL,
  (error) => logger.warn({ err: error }, 'Import connection lost'),
  config.QUERY_TIMEOUT_SECONDS * 1000,
);
try {
  const clock = createSystemClock();
  await executeRun({ config, logger, database, clock, shutdownSignal: shutdown.signal }, run);
} catch (error) {
  // Uncaught, a database error would print the row values that the logger leaves out.
  logger.warn({ err: error }, 'Import outcome not saved');
}
await database.destroy();
if (process.connected) process.disconnect();
