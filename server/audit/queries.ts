import type { AuditFilter, AuditPage, AuditRow } from '@watchlamp/contract/administration/audit';
import { sql, type AliasedExpression } from 'kysely';
import { DateTime } from 'luxon';
import type { Database } from '../database/schema';
import { normalizeKeyword } from './keywords';
import type { AuditTables } from './tables';

type FilterColumns = Omit<AuditTables['auditKeywords'], 'keyword'>;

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

function selectEntryKeys(
  database: Database,
  { user, record, action, from, to, timeZone, cursor }: AuditSearch,
  rowCount: number,
): AliasedExpression<{ at: string; entryId: number }, 'page'> {
  const source = record
    ? sql`(select * from audit_keywords where keyword = ${normalizeKeyword(record)})`
    : sql`(select at, id as entry_id, actor_id, action from audit_log)`;
  let query = database
    .selectFrom(source.$castTo<FilterColumns>().as('source'))
    .select(['at', 'entryId']);
  if (user) query = query.where('actorId', '=', user);
  if (action) query = query.where('action', '=', action);
  if (from) query = query.where('at', '>=', convertToInstant(from, timeZone));
  if (to) query = query.where('at', '<', convertToInstant(to, timeZone));
  if (cursor) {
    const { at, id } = decodeCursor(cursor);
    query = query.where(sql<boolean>`(at, entry_id) < (${at}, ${id})`);
  }
  return query.orderBy('at', 'desc').orderBy('entryId', 'desc').limit(rowCount).as('page');
}

/** Newest first. The page is chosen before the join, which would otherwise read every match. */
export async function listAuditEntries(
  database: Database,
  search: AuditSearch,
  pageSize: number,
): Promise<AuditPage> {
  const rows = await database
    .selectFrom(selectEntryKeys(database, search, pageSize + 1))
    .innerJoin('auditLog', (join) =>
      join.onRef('auditLog.at', '=', 'page.at').onRef('auditLog.id', '=', 'page.entryId'),
    )
    .selectAll('auditLog')
    .select((builder) =>
      builder
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'auditLog.actorId')
        .where('auditLog.actorType', '!=', 'link')
        .as('actorName'),
    )
    .orderBy('page.at', 'desc')
    .orderBy('page.entryId', 'desc')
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
