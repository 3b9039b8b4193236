import type { Directory, File } from 'expo-file-system';

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Leaves the whole file or none. On Android a write to a full disk can stop short without an error. */
export function writeWholeFile(file: File, bytes: Uint8Array): void {
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}
