import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { deleteIfExists } from './fileSystem';

const THUMBNAIL_WIDTH = 240;

/** Returns the URI of a small upright JPEG, which the caller must delete. */
export async function saveThumbnail(imageUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri).resize({ width: THUMBNAIL_WIDTH });
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })).uri;
  } finally {
    image.release();
    context.release();
  }
}

export async function renderThumbnail(imageUri: string): Promise<Uint8Array> {
  const file = new File(await saveThumbnail(imageUri));
  return file.bytes().finally(() => deleteIfExists(file));
}
