import { randomUUID } from 'node:crypto';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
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

/** Far above the upload idle timeout. */
const ABANDONED_AFTER_MS = 60 * 60_000;

async function getModifiedTimeMs(path: string): Promise<number> {
  try {
    return (await stat(path)).mtimeMs;
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return 0;
    throw error;
  }
}

/** A network volume stamps files by its own clock, which can be hours away from a node's. */
async function readVolumeTimeMs(rootDirectory: string): Promise<number> {
  const probePath = getPendingPath(rootDirectory, randomUUID());
  await writeFile(probePath, '');
  const { mtimeMs } = await stat(probePath);
  await rm(probePath, { force: true });
  return mtimeMs;
}

/**
 * Removes the files of uploads that never got a row, such as those of a killed node, and returns
 * their count. Safe to run on several nodes at once, beside uploads in progress.
 */
export async function pruneAbandonedUploads({
  config,
  database,
}: Pick<ServerContext, 'config' | 'database'>): Promise<number> {
  const rootDirectory = config.ATTACHMENTS_DIR;
  const pendingDirectory = getPendingDirectory(rootDirectory);
  await createDirectory(pendingDirectory);

  const storageKeys = await readdir(pendingDirectory);
  if (storageKeys.length === 0) return 0;

  const volumeTimeMs = await readVolumeTimeMs(rootDirectory);
  let removedCount = 0;
  for (const storageKey of storageKeys) {
    const lastWriteMs = Math.max(
      await getModifiedTimeMs(getPendingPath(rootDirectory, storageKey)),
      await getModifiedTimeMs(getContentPath(rootDirectory, storageKey)),
    );
    if (volumeTimeMs - lastWriteMs < ABANDONED_AFTER_MS) continue;
    if (await isStorageKeyInUse(database, storageKey)) {
      await removePendingMarker(rootDirectory, storageKey);
    } else {
      await removePendingContent(rootDirectory, storageKey);
      removedCount++;
    }
  }
  return removedCount;
}
