import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { buildKeywords } from './keywords';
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
  /** What people call the target: "Last, First" for a person, a plate, a call number. */
  targetLabel?: string;
  /** Further ids and labels by which the record filter finds this entry. Not displayed. */
  searchTerms?: string[];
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
  const { searchTerms = [], ...row } = entry;
  const keywords = buildKeywords([row.targetId ?? '', row.targetLabel ?? '', ...searchTerms]);
  await database
    .with('entry', (query) => query.insertInto('auditLog').values(row).returningAll())
    .insertInto('auditKeywords')
    .columns(['keyword', 'at', 'entryId', 'actorId', 'action'])
    .expression(sql`select unnest(${keywords}::text[]), at, id, actor_id, action from entry`)
    .execute();
}
