import type { ImportOptions, ImportRunOptions, ImportUpload } from '@watchlamp/contract/import';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database/schema';
import { RequestError } from '../../http/requestError';
import { ImportError } from '../importError';
import { planImport, type ImportPlan } from '../importPlan';
import { createInitialProgress } from '../runImport';
import { getUploadPaths } from './files';
import { getUpload, hasRunningUpload } from './queries';

type NewUpload = Pick<ImportUpload, 'id' | 'kind' | 'fileName' | 'sizeBytes' | 'createdBy'>;

export function planUpload(
  { database, config, clock }: ServerContext,
  { id, kind }: Pick<ImportUpload, 'id' | 'kind'>,
  options: ImportOptions,
): Promise<ImportPlan> {
  const path = getUploadPaths(config, id).source;
  return planImport(database, { ...options, kind, path }, clock.getNow());
}

/** Refuses a file that no option makes readable, such as a workbook. */
export async function assertUploadReadable(
  context: ServerContext,
  upload: NewUpload,
): Promise<void> {
  try {
    await planUpload(context, upload, { mapping: {} });
  } catch (error) {
    const needsEncoding = error instanceof ImportError && error.code === 'unsupported_encoding';
    if (!needsEncoding) throw error;
  }
}

export async function addUpload(
  transaction: Transaction,
  upload: NewUpload,
  now: Date,
): Promise<void> {
  const createdAt = now.toISOString();
  await transaction
    .insertInto('importUploads')
    .values({ ...upload, status: 'uploaded', createdAt, updatedAt: createdAt })
    .execute();
}

/** One lock covers all uploads, so that two cannot start at once. */
async function lockIdleUpload(transaction: Transaction, id: string, now: Date): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('import_uploads'))`.execute(transaction);
  const { status } = await getUpload(transaction, id, now);
  if (status === 'running') {
    throw new RequestError(409, 'import_running', 'This import is still running.');
  }
}

export async function claimUpload(
  transaction: Transaction,
  id: string,
  { runId, options, now }: { runId: string; options: ImportRunOptions; now: Date },
): Promise<ImportUpload> {
  await lockIdleUpload(transaction, id, now);
  // A run takes several pooled connections and processor time from live traffic.
  if (await hasRunningUpload(transaction, now)) {
    const message = 'Another import is running. Wait for it to finish.';
    throw new RequestError(409, 'import_running', message);
  }
  await transaction
    .updateTable('importUploads')
    .set({
      status: 'running',
      runId,
      isStopRequested: false,
      options,
      progress: createInitialProgress(),
      failure: null,
      updatedAt: now.toISOString(),
    })
    .where('id', '=', id)
    .execute();
  return getUpload(transaction, id, now);
}

/** The run may be on another node, which sees the request when it next saves its progress. */
export async function requestStop(database: Database, id: string): Promise<void> {
  await database
    .updateTable('importUploads')
    .set({ isStopRequested: true })
    .where('id', '=', id)
    .execute();
}

export async function deleteUpload(transaction: Transaction, id: string, now: Date): Promise<void> {
  await lockIdleUpload(transaction, id, now);
  await transaction.deleteFrom('importUploads').where('id', '=', id).execute();
}
