import { Directory, File, Paths } from 'expo-file-system';

/**
 * Files that the system may purge and never backs up. Cached calls live here because Android caps
 * AsyncStorage at 6 MB, all of which must stay available to the outbox.
 */
export interface CacheFiles {
  readFile(name: string): Promise<Uint8Array | null>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'board');
}

export function createExpoCacheFiles(): CacheFiles {
  return {
    async readFile(name) {
      const file = new File(getCacheDirectory(), name);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(name, bytes) {
      const file = new File(getCacheDirectory(), name);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    async deleteAllFiles() {
      const directory = getCacheDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
