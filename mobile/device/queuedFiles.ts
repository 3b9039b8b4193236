import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists, writeWholeFile } from './fileSystem';

/** Files that the system never purges. app.json disables Android backups; iOS backups hold only ciphertext. */
export interface QueuedFiles {
  listFileNames(): Promise<string[]>;
  readFile(name: string): Promise<Uint8Array | null>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

function getQueueDirectory(): Directory {
  return new Directory(Paths.document, 'uploads');
}

export function createExpoQueuedFiles(): QueuedFiles {
  return {
    async listFileNames() {
      const directory = getQueueDirectory();
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
    async readFile(name) {
      const file = new File(getQueueDirectory(), name);
      return file.exists ? file.bytes() : null;
    },
    writeFile: async (name, bytes) => writeWholeFile(new File(getQueueDirectory(), name), bytes),
    deleteFile: async (name) => deleteIfExists(new File(getQueueDirectory(), name)),
  };
}
