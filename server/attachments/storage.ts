import { createHash, randomBytes } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const DIRECTORY_MODE = 0o700;
export const FILE_MODE = 0o600;

export interface StoredContent {
  sizeBytes: number;
  sha256: string;
}

/** Each attempt writes its own file, so concurrent repeats of one id never share a path. */
export function createStorageKey(attachmentId: string): string {
  return `${attachmentId}.${randomBytes(6).toString('hex')}`;
}

export function getContentPath(rootDirectory: string, storageKey: string): string {
  return join(rootDirectory, 'content', storageKey.slice(0, 2), storageKey);
}

export function getThumbnailPath(rootDirectory: string, storageKey: string): string {
  return `${getContentPath(rootDirectory, storageKey)}.thumbnail`;
}

/** Holds one marker, named by storage key, for each file that may have no row yet. */
export function getPendingDirectory(rootDirectory: string): string {
  return join(rootDirectory, 'pending');
}

export function getPendingPath(rootDirectory: string, storageKey: string): string {
  return join(getPendingDirectory(rootDirectory), storageKey);
}

export async function createDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: DIRECTORY_MODE });
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot fsync a directory, and NTFS journals directory entries.
  if (process.platform === 'win32') return;
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Resolves once the content and every directory entry that leads to it survive a power loss. */
export async function writePendingContent(
  rootDirectory: string,
  storageKey: string,
  chunks: AsyncIterable<Buffer>,
): Promise<StoredContent> {
  const contentPath = getContentPath(rootDirectory, storageKey);
  const shardDirectory = dirname(contentPath);
  await Promise.all([getPendingDirectory(rootDirectory), shardDirectory].map(createDirectory));
  await writeFile(getPendingPath(rootDirectory, storageKey), '', { mode: FILE_MODE });

  const hash = createHash('sha256');
  let sizeBytes = 0;
  const handle = await open(contentPath, 'ax', FILE_MODE);
  try {
    for await (const chunk of chunks) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      await handle.appendFile(chunk);
    }
    await handle.sync();
  } finally {
    await handle.close();
  }
  await Promise.all([shardDirectory, dirname(shardDirectory), rootDirectory].map(syncDirectory));
  return { sizeBytes, sha256: hash.digest('hex') };
}

export async function removePendingMarker(
  rootDirectory: string,
  storageKey: string,
): Promise<void> {
  await rm(getPendingPath(rootDirectory, storageKey), { force: true });
}

export async function removePendingContent(
  rootDirectory: string,
  storageKey: string,
): Promise<void> {
  await rm(getContentPath(rootDirectory, storageKey), { force: true });
  await removePendingMarker(rootDirectory, storageKey);
}
