import type { AuditRow } from '@watchlamp/contract/administration/audit';
import { stringify, type Options } from 'csv-stringify/sync';
import { DateTime } from 'luxon';
import type { Database } from '../database/schema';
import { listAuditEntries, type AuditSearch } from './queries';

/** Small enough that formatting one batch does not delay the live board. */
const BATCH_SIZE = 500;

const HEADER = [
  'Entry',
  'Time',
  'Actor type',
  'Actor ID',
  'Actor name',
  'IP address',
  'Action',
  'Record type',
  'Record ID',
  'Record',
  'Detail',
];

/** `escape_formulas` prefixes an apostrophe to any cell that a spreadsheet would evaluate. */
const CSV_OPTIONS: Options = { escape_formulas: true, quoted: true, record_delimiter: 'windows' };

function formatRow(entry: AuditRow, zone: string): unknown[] {
  return [
    entry.id,
    DateTime.fromMillis(Date.parse(entry.at), { zone }).toISO(),
    entry.actorType,
    entry.actorId,
    entry.actorName,
    entry.ipAddress,
    entry.action,
    entry.targetType,
    entry.targetId,
    entry.targetLabel,
    entry.detail,
  ];
}

/** Reads in batches, so a slow download holds neither memory nor a database connection. */
export async function* generateAuditCsv(
  database: Database,
  search: AuditSearch,
): AsyncGenerator<string> {
  yield stringify([HEADER], { ...CSV_OPTIONS, bom: true });
  let cursor: string | undefined;
  do {
    const page = await listAuditEntries(database, { ...search, cursor }, BATCH_SIZE);
    const rows = page.entries.map((entry) => formatRow(entry, search.timeZone));
    yield stringify(rows, CSV_OPTIONS);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
