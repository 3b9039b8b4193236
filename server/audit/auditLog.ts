import type { Database } from '../database/schema';
import type { ActorType } from './tables';

export interface Actor {
  actorType: ActorType;
  actorId: string | null;
  ipAddress: string | null;
}

/** `detail` must never hold a password, a token, a state return or a caller's location. */
export interface AuditSubject {
  targetType?: string;
  targetId?: string;
  detail?: Record<string, unknown>;
}

export interface AuditEntry extends Actor, AuditSubject {
  at: string;
  action: string;
}

/** Pass the transaction of a change, so that the change and its audit row commit together. */
export type AuditWriter = (database: Database, entry?: Partial<AuditEntry>) => Promise<void>;

export const COMMAND_ACTOR: Actor = { actorType: 'command', actorId: null, ipAddress: null };

export async function writeAuditEntry(database: Database, entry: AuditEntry): Promise<void> {
  await database.insertInto('auditLog').values(entry).execute();
}
