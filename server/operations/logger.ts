import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from '../config';

/** PostgreSQL quotes row values in `message` and `detail`, so only identifiers are logged. */
function serializeError(error: unknown): object {
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    return { type: 'DatabaseError', code, table, column, constraint, routine };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack, cause, code } = error as NodeJS.ErrnoException;
  return { type: name, code, message, stack, cause: cause ? serializeError(cause) : undefined };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}
