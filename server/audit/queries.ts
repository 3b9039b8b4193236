import type { AuditFilter, AuditPage, AuditRow } from '@watchlamp/contract/administration/audit';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Database } from '../database/schema';
import { normalizeKeyword } from './keywords';

export interface AuditSearch extends AuditFilter {
  /** The zone of a `from` or `to` that has no offset. */
  timeZone: string;
  cursor?: string;
}

function encodeCursor({ at, id }: AuditRow): string {
  return `${Date.parse(at)}-${id}`;
}

function decodeCursor(cursor: string): { at: string; id: number } {
  const [time, id] = cursor.split('-');
  return { at: new Date(Number(time)).toISOString(), id: Number(id) };
}

function convertToInstant(time: string, zone: string): string {
  return DateTime.fromISO(time, { zone }).toJSDate().toISOString();
}

/** Newest first, with keyset paging. */
export async function listAuditEntries(
  database: Database,
  { user, record, action, from, to, timeZone, cursor }: AuditSearch,
  pageSize: number,
): Promise<AuditPage> {
  // The range and the order must name the columns of the index that drives the scan.
  const at = sql.ref<string>(record ? 'auditKeywords.at' : 'auditLog.at');
  const id = sql.ref<number>(record ? 'auditKeywords.entryId' : 'auditLog.id');

  let query = database
    .selectFrom('auditLog')
    .selectAll('auditLog')
    .select((builder) =>
      builder
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'auditLog.actorId')
        .where('auditLog.actorType', '!=', 'link')
        .as('actorName'),
    )
    .$if(Boolean(record), (builder) =>
      builder.innerJoin('auditKeywords', (join) =>
        join
          .on('keyword', '=', normalizeKeyword(record ?? ''))
          .onRef('auditKeywords.at', '=', 'auditLog.at')
          .onRef('auditKeywords.entryId', '=', 'auditLog.id'),
      ),
    );
  if (user) query = query.where('actorId', '=', user).where('actorType', '!=', 'link');
  if (action) query = query.where('action', '=', action);
  if (from) query = query.where(at, '>=', convertToInstant(from, timeZone));
  if (to) query = query.where(at, '<', convertToInstant(to, timeZone));
  if (cursor) {
    const position = decodeCursor(cursor);
    query = query.where(sql<boolean>`(${at}, ${id}) < (${position.at}, ${position.id})`);
  }

  const rows = await query
    .orderBy(at, 'desc')
    .orderBy(id, 'desc')
    .limit(pageSize + 1)
    .execute();
  const entries = rows.slice(0, pageSize);
  const lastEntry = entries.at(-1);
  return {
    entries,
    nextCursor: lastEntry && rows.length > pageSize ? encodeCursor(lastEntry) : null,
  };
}

/** Makes one index probe per action, where SELECT DISTINCT would scan the whole log. */
export async function listAuditActions(database: Database): Promise<string[]> {
  const { rows } = await sql<{ action: string }>`
    with recursive actions (action) as (
      select min(action) from audit_log
      union all
      select (select min(action) from audit_log where action > actions.action)
      from actions where action is not null
    )
    select action from actions where action is not null
  `.execute(database);
  return rows.map((row) => row.action);
}
