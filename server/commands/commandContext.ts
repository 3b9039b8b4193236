import { COMMAND_ACTOR, writeAuditEntry, type AuditSubject } from '../audit/auditLog';
import { createSystemClock } from '../clock';
import { parseDatabaseUrl } from '../config';
import type { ServerContext } from '../context';
import { openDatabase } from '../database/open';
import type { Database } from '../database/schema';

export type CommandContext = Pick<ServerContext, 'database' | 'clock'>;

export async function runWithDatabase(
  run: (context: CommandContext) => Promise<void>,
): Promise<void> {
  // A lost connection also rejects the query in progress, which is where it gets reported.
  const database = await openDatabase(parseDatabaseUrl(process.env), () => undefined);
  try {
    await run({ database, clock: createSystemClock() });
  } finally {
    await database.destroy();
  }
}

export function auditCommand(
  database: Database,
  entry: AuditSubject & { action: string },
  now: Date,
): Promise<void> {
  return writeAuditEntry(database, { at: now.toISOString(), ...COMMAND_ACTOR, ...entry });
}
