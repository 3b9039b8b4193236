import { readdir, stat } from 'node:fs/promises';
import type { ServerContext } from '../context';
import { isStorageKeyInUse } from './queries';
import {
  createDirectory,
  getContentPath,
  getPendingDirectory,
  getPendingPath,
  hasErrorCode,
  removePendingContent,
  removePendingMarker,
} from './storage';

/** Far above the upload idle timeout plus any clock difference between nodes and the volume. */
const ABANDONED_AFTER_MS = 60 * 60_000;

async function getModifiedTimeMs(path: string): Promise<number> {
  try {
    return (await stat(path)).mtimeMs;
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return 0;
    throw error;
  }
}

/**
 * Removes the files of uploads that never got a row, such as those of a killed node, and returns
 * their count. Safe to run on several nodes at once, beside uploads in progress.
 */
export async function pruneAbandonedUploads({
  config,
  clock,
  database,
}: Pick<ServerContext, 'config' | 'clock' | 'database'>): Promise<number> {
  const rootDirectory = config.ATTACHMENTS_DIR;
  const pendingDirectory = getPendingDirectory(rootDirectory);
  await createDirectory(pendingDirectory);

  let removedCount = 0;
  for (const storageKey of await readdir(pendingDirectory)) {
    const lastWriteMs = Math.max(
      await getModifiedTimeMs(getPendingPath(rootDirectory, storageKey)),
      await getModifiedTimeMs(getContentPath(rootDirectory, storageKey)),
    );
    if (clock.getNow().getTime() - lastWriteMs < ABANDONED_AFTER_MS) continue;
    if (await isStorageKeyInUse(database, storageKey)) {
      await removePendingMarker(rootDirectory, storageKey);
    } else {
      await removePendingContent(rootDirectory, storageKey);
      removedCount++;
    }
  }
  return removedCount;
}
