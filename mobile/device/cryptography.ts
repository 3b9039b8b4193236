import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

/** AES-256-GCM. Ciphertext is the 12-byte nonce, the encrypted bytes and the 16-byte tag. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array): Promise<Uint8Array>;
  decryptBytes(ciphertext: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  createUuid(): string;
  generateHexKey(): Promise<string>;
  createCipher(hexKey: string): Promise<Cipher>;
}

export function createExpoCryptography(): Cryptography {
  return {
    createUuid: () => randomUUID(),
    async generateHexKey() {
      const key = await AESEncryptionKey.generate(AESKeySize.AES256);
      return key.encoded('hex');
    },
    async createCipher(hexKey) {
      const key = await AESEncryptionKey.import(hexKey, 'hex');
      return {
        encryptBytes: async (plaintext) => (await aesEncryptAsync(plaintext, key)).combined(),
        decryptBytes: (ciphertext) => aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key),
      };
    },
  };
}
