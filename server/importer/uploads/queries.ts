import { IMPORT_RETENTION_HOURS, type ImportUpload } from '@watchlamp/contract/import';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/schema';
import { RequestError } from '../../http/requestError';
import type { ImportTables } from './tables';

const LISTED_UPLOAD_COUNT = 20;
const HEARTBEAT_TIMEOUT_MS = 60_000;

export const INTERRUPTED_MESSAGE = 'The server stopped before the end of the file.';

/** A run whose node has died is reported as failed, not as running forever. */
function toUpload(row: Selectable<ImportTables['importUploads']>, now: Date): ImportUpload {
  const { updatedAt, runId, isStopRequested, ...upload } = row;
  const isAbandoned =
    upload.status === 'running' && now.getTime() - Date.parse(updatedAt) > HEARTBEAT_TIMEOUT_MS;
  return isAbandoned ? { ...upload, status: 'failed', failure: INTERRUPTED_MESSAGE } : upload;
}

function createNotFoundError(): RequestError {
  const message = `This import was not found. Uploads are kept for ${IMPORT_RETENTION_HOURS} hours.`;
  return new RequestError(404, 'import_not_found', message);
}

export async function getUpload(database: Database, id: string, now: Date): Promise<ImportUpload> {
  const row = await database
    .selectFrom('importUploads')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError());
  return toUpload(row, now);
}

export async function listUploads(database: Database, now: Date): Promise<ImportUpload[]> {
  const rows = await database
    .selectFrom('importUploads')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .limit(LISTED_UPLOAD_COUNT)
    .execute();
  return rows.map((row) => toUpload(row, now));
}

export async function hasRunningUpload(database: Database, now: Date): Promise<boolean> {
  const rows = await database
    .selectFrom('importUploads')
    .selectAll()
    .where('status', '=', 'running')
    .execute();
  return rows.some((row) => toUpload(row, now).status === 'running');
}
