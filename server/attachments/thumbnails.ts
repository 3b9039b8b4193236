import { readFile, rename, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { ServerContext } from '../context';
import { RequestError } from '../http/requestError';
import { hasThumbnail } from './queries';
import {
  createStorageKey,
  FILE_MODE,
  getContentPath,
  getPendingPath,
  getThumbnailPath,
  hasErrorCode,
} from './storage';
import type { AttachmentRow } from './tables';

const MAX_EDGE_PIXELS = 384;
const RENDER_TIMEOUT_SECONDS = 15;

async function renderThumbnail(contentPath: string): Promise<Buffer> {
  try {
    // Some phone cameras write JPEGs that decode correctly but raise warnings.
    return await sharp(contentPath, { autoOrient: true, failOn: 'error' })
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .timeout({ seconds: RENDER_TIMEOUT_SECONDS })
      .toBuffer();
  } catch (cause) {
    throw new RequestError(422, 'unreadable_image', 'The image could not be decoded', { cause });
  }
}

/** The rename keeps a concurrent request from reading a partial file. */
async function saveThumbnail(
  rootDirectory: string,
  row: AttachmentRow,
  thumbnail: Buffer,
): Promise<void> {
  const temporaryPath = getPendingPath(rootDirectory, createStorageKey(row.id));
  await writeFile(temporaryPath, thumbnail, { mode: FILE_MODE, flush: true });
  await rename(temporaryPath, getThumbnailPath(rootDirectory, row.storageKey));
}

/** An upright JPEG without metadata, rendered on first request and then read from disk. */
export async function getThumbnail(
  { config, logger }: ServerContext,
  row: AttachmentRow,
): Promise<Buffer> {
  if (!hasThumbnail(row)) {
    throw new RequestError(404, 'no_thumbnail', 'Only JPEG and PNG attachments have a thumbnail');
  }
  const rootDirectory = config.ATTACHMENTS_DIR;
  try {
    return await readFile(getThumbnailPath(rootDirectory, row.storageKey));
  } catch (error) {
    if (!hasErrorCode(error, 'ENOENT')) throw error;
  }
  const thumbnail = await renderThumbnail(getContentPath(rootDirectory, row.storageKey));
  await saveThumbnail(rootDirectory, row, thumbnail).catch((error: unknown) => {
    logger.warn({ err: error }, 'Could not cache a thumbnail');
  });
  return thumbnail;
}
