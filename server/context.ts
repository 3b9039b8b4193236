import type { Logger } from 'pino';
import type { SessionAuthenticator } from './accounts/authenticateSession';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Notifications } from './database/notifications';
import type { Database } from './database/schema';
import type { DispatchPriority } from './dispatchPriority';
import type { Mailer } from './mail/mailer';

export interface ServerContext {
  config: Config;
  clock: Clock;
  /** Null when the agency has configured no mail relay. */
  mailer: Mailer | null;
  logger: Logger;
  database: Database;
  /** The same database with cached plans, for frequent statements that read or write few rows. */
  lookupDatabase: Database;
  notifications: Notifications;
  dispatchPriority: DispatchPriority;
  authenticateSession: SessionAuthenticator;
  /** The module that is forked for a back-office import. Without it, imports run in this process. */
  importEntryPoint?: string;
  /** Aborted when the server begins to close, so that long-running work can stop early. */
  shutdownSignal: AbortSignal;
}
