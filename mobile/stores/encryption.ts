import type { z } from 'zod';
import type { Cipher } from '@/device/cryptography';
import type { DeviceServices } from '@/device/services';

const KEYCHAIN_KEY = 'storageKey';

/** Loads the device's storage key, and generates it at first launch. */
export async function loadCipher({ keychain, cryptography }: DeviceServices): Promise<Cipher> {
  let hexKey = await keychain.getItem(KEYCHAIN_KEY);
  if (hexKey === null) {
    hexKey = await cryptography.generateHexKey();
    await keychain.setItem(KEYCHAIN_KEY, hexKey);
  }
  return cryptography.createCipher(hexKey);
}

export function encryptJson(cipher: Cipher, value: unknown): Promise<Uint8Array> {
  return cipher.encryptBytes(new TextEncoder().encode(JSON.stringify(value)));
}

/** Returns null for a damaged entry, so that one such entry cannot keep the app from starting. */
export async function decryptJson<Value>(
  cipher: Cipher,
  ciphertext: Uint8Array,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const plaintext = await cipher.decryptBytes(ciphertext);
    return schema.parse(JSON.parse(new TextDecoder().decode(plaintext)));
  } catch {
    return null;
  }
}
