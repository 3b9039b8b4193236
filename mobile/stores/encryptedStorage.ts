import { fromByteArray, toByteArray } from 'base64-js';
import type { z } from 'zod';
import type { Cipher } from '@/device/cryptography';
import type { KeyValueStorage } from '@/device/keyValueStorage';
import { decryptJson, encryptJson } from './encryption';
import { createTaskQueue } from './taskQueue';

/** Values are encrypted JSON. Keys are stored in the clear and must hold only identifiers. */
export interface EncryptedStorage {
  readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  writeValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export function createEncryptedStorage(storage: KeyValueStorage, cipher: Cipher): EncryptedStorage {
  // Encryption is asynchronous, so without a queue an older write could land after a newer one.
  const runInOrder = createTaskQueue();
  return {
    readValue: (key, schema) =>
      runInOrder(async () => {
        const base64 = await storage.getItem(key);
        return base64 === null ? null : decryptJson(cipher, toByteArray(base64), schema);
      }),
    writeValue: (key, value) =>
      runInOrder(async () => storage.setItem(key, fromByteArray(await encryptJson(cipher, value)))),
    removeValue: (key) => runInOrder(() => storage.removeItem(key)),
    listKeys: (prefix) =>
      runInOrder(async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))),
  };
}

export async function readAllValues<Value>(
  storage: EncryptedStorage,
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const keys = await storage.listKeys(prefix);
  const values = await Promise.all(keys.map((key) => storage.readValue(key, schema)));
  return values.filter((value) => value !== null);
}

/** For state that stays correct in memory and costs the user nothing if a restart forgets it. */
export function ignoreStorageFailure(operation: Promise<unknown>): void {
  operation.catch(() => undefined);
}
