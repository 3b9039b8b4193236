import { mkdir, readdir, stat } from 'node:fs/promises';
import { IMPORT_RETENTION_HOURS } from '@watchlamp/contract/import';
import type { ServerContext } from '../context';
import { deleteUploadFiles, getUploadPaths, getUploadsDirectory } from './uploads/files';

/** Deletes uploads that have been idle for the retention period, and files left without a row. */
export async function pruneImports({ database, config, clock }: ServerContext): Promise<void> {
  const cutoff = new Date(clock.getNow().getTime() - IMPORT_RETENTION_HOURS * 3_600_000);
  await database
    .deleteFrom('importUploads')
    .where('updatedAt', '<', cutoff.toISOString())
    .execute();
  const keptUploads = await database.selectFrom('importUploads').select('id').execute();
  const keptIds = new Set(keptUploads.map(({ id }) => id));

  await mkdir(getUploadsDirectory(config), { recursive: true, mode: 0o700 });
  for (const uploadId of await readdir(getUploadsDirectory(config))) {
    if (keptIds.has(uploadId)) continue;
    // A recent directory is an upload still arriving; a missing one was pruned by another node.
    const stats = await stat(getUploadPaths(config, uploadId).directory).catch(() => null);
    if (stats && stats.mtime < cutoff) await deleteUploadFiles(config, uploadId);
  }
}
