import type { Cipher } from '@/device/cryptography';
import type { QueuedFiles } from '@/device/queuedFiles';

const THUMBNAIL_SUFFIX = '.thumbnail';

/** The bytes of picked and queued attachments, by attachment id. */
export interface EncryptedFiles {
  listIds(): Promise<string[]>;
  writeFile(id: string, content: Uint8Array, thumbnail: Uint8Array | null): Promise<void>;
  readContent(id: string): Promise<Uint8Array>;
  readThumbnail(id: string): Promise<Uint8Array | null>;
  deleteFile(id: string): Promise<void>;
}

/** Neither platform reports a full disk by a code, and it is the one cause that a user can fix. */
export function throwStorageError(cause: unknown): never {
  throw new Error('This device’s storage is full or unavailable. Free up space and try again.', {
    cause,
  });
}

export function createEncryptedFiles(files: QueuedFiles, cipher: Cipher): EncryptedFiles {
  async function writeEncrypted(name: string, bytes: Uint8Array): Promise<void> {
    await files.writeFile(name, await cipher.encryptBytes(bytes));
  }

  /** Null if the file is missing or fails authentication. */
  async function readDecrypted(name: string): Promise<Uint8Array | null> {
    const ciphertext = await files.readFile(name);
    return ciphertext && cipher.decryptBytes(ciphertext).catch(() => null);
  }

  return {
    async listIds() {
      const names = await files.listFileNames();
      return names.filter((name) => !name.endsWith(THUMBNAIL_SUFFIX));
    },
    async writeFile(id, content, thumbnail) {
      await writeEncrypted(id, content).catch(throwStorageError);
      // Without its thumbnail, the file is listed with an icon.
      if (thumbnail) await writeEncrypted(id + THUMBNAIL_SUFFIX, thumbnail).catch(() => undefined);
    },
    async readContent(id) {
      const content = await readDecrypted(id);
      if (!content) throw new Error('The copy on this device is missing or damaged.');
      return content;
    },
    readThumbnail: (id) => readDecrypted(id + THUMBNAIL_SUFFIX),
    async deleteFile(id) {
      await files.deleteFile(id + THUMBNAIL_SUFFIX);
      await files.deleteFile(id);
    },
  };
}
