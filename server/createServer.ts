import { setMaxListeners } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import fastifyMultipart from '@fastify/multipart';
import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { createSessionAuthenticator } from './accounts/authenticateSession';
import type { ServerContext } from './context';
import { connectDatabase, connectLookupDatabase } from './database/connect';
import { listenForNotifications } from './database/notifications';
import { openDatabase } from './database/open';
import { createDispatchPriority } from './dispatchPriority';
import { registerBackOfficeFiles } from './http/backOfficeFiles';
import { registerConnectionDraining } from './http/connectionDraining';
import { createFastify } from './http/createFastify';
import { registerOpenApi } from './http/openApi';
import { registerRoute } from './http/registerRoute';
import { startLiveBoard } from './live/liveBoard';
import { startPruning } from './operations/pruning';
import { registerTelemetry } from './operations/telemetry';
import { createRoutes } from './routes';

export interface ServerOptions extends Pick<
  ServerContext,
  'config' | 'clock' | 'mailer' | 'logger' | 'importEntryPoint'
> {
  /** The built back office. Null serves the API alone. */
  backOfficeDirectory: string | null;
}

export interface WatchlampServer {
  /** Not yet listening. Closing it releases everything that the server holds. */
  http: FastifyInstance;
  context: ServerContext;
}

async function prepareAttachmentsDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.R_OK | constants.W_OK);
  } catch (error) {
    throw new Error(`ATTACHMENTS_DIR: ${(error as Error).message}`, { cause: error });
  }
}

/** Migrations run on a pool of their own, which has no query timeout. */
async function prepareDatabase({
  config,
  logger,
}: ServerOptions): Promise<Pick<ServerContext, 'database' | 'lookupDatabase'>> {
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  const migrationDatabase = await openDatabase(config.DATABASE_URL, logError);
  await migrationDatabase.destroy();
  const queryTimeoutMs = config.QUERY_TIMEOUT_SECONDS * 1000;
  return {
    database: connectDatabase(config.DATABASE_URL, logError, queryTimeoutMs),
    lookupDatabase: connectLookupDatabase(config.DATABASE_URL, logError, queryTimeoutMs),
  };
}

export async function createServer(options: ServerOptions): Promise<WatchlampServer> {
  const { config, clock, mailer, logger, importEntryPoint, backOfficeDirectory } = options;
  await prepareAttachmentsDirectory(config.ATTACHMENTS_DIR);
  const { database, lookupDatabase } = await prepareDatabase(options);
  const notifications = await listenForNotifications(config.DATABASE_URL, logger);
  const shutdown = new AbortController();
  const shutdownSignal = shutdown.signal;
  setMaxListeners(0, shutdownSignal);
  const context: ServerContext = {
    config,
    clock,
    mailer,
    logger,
    database,
    lookupDatabase,
    notifications,
    dispatchPriority: createDispatchPriority(),
    shutdownSignal,
    importEntryPoint,
    authenticateSession: await createSessionAuthenticator(
      lookupDatabase,
      clock,
      config.SESSION_SECRET,
    ),
  };

  const http = createFastify(context);
  const liveBoard = await startLiveBoard(http.server, context);
  http.addHook('preClose', async () => {
    shutdown.abort();
    await liveBoard.close();
  });
  registerConnectionDraining(http);
  const pruning = startPruning(context);
  http.addHook('onClose', async () => {
    await pruning.stop();
    await notifications.close();
    await Promise.all([database.destroy(), lookupDatabase.destroy()]);
  });

  await registerTelemetry(http, context, liveBoard);
  await http.register(fastifyMultipart);
  await http.register(fastifyRateLimit, { global: false });
  await registerOpenApi(http);
  for (const route of createRoutes(context)) registerRoute(http, context, route);
  if (backOfficeDirectory) await registerBackOfficeFiles(http, backOfficeDirectory);
  return { http, context };
}
