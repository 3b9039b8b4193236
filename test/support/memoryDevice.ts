import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Cryptography } from '@/device/cryptography';
import type { DeviceServices } from '@/device/services';
import { createMemoryMedia } from './memoryMedia';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** Produces the same ciphertext layout as expo-crypto. */
export function createNodeCryptography(): Cryptography {
  return {
    createUuid: () => randomUUID(),
    generateHexKey: async () => randomBytes(32).toString('hex'),
    async createCipher(hexKey) {
      const key = Buffer.from(hexKey, 'hex');
      return {
        async encryptBytes(plaintext) {
          const nonce = randomBytes(NONCE_LENGTH);
          const cipher = createCipheriv('aes-256-gcm', key, nonce);
          return Buffer.concat([
            nonce,
            cipher.update(plaintext),
            cipher.final(),
            cipher.getAuthTag(),
          ]);
        },
        async decryptBytes(ciphertext) {
          const decipher = createDecipheriv(
            'aes-256-gcm',
            key,
            ciphertext.subarray(0, NONCE_LENGTH),
          );
          decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
          return Buffer.concat([
            decipher.update(ciphertext.subarray(NONCE_LENGTH, -TAG_LENGTH)),
            decipher.final(),
          ]);
        },
      };
    },
  };
}

/** A phone in memory. Its storage outlives an app launch. Tests read and set `state`. */
export function createMemoryDevice() {
  const media = createMemoryMedia();
  const lifecycleEvents = new EventEmitter();
  const state = {
    keychain: new Map<string, string>(),
    storage: new Map<string, string>(),
    cacheFiles: new Map<string, Uint8Array>(),
    isStorageFull: false,
    clockOffsetMs: 0,
    /** Every haptic and sound, in order. */
    signals: [] as string[],
    media: media.state,
  };

  function assertStorageSpace() {
    if (state.isStorageFull) throw new Error('database or disk is full');
  }

  function createKeyValueStorage(values: Map<string, string>) {
    return {
      getItem: async (key: string) => values.get(key) ?? null,
      async setItem(key: string, value: string) {
        assertStorageSpace();
        values.set(key, value);
      },
      removeItem: async (key: string) => void values.delete(key),
      getAllKeys: async () => [...values.keys()],
    };
  }

  function subscribeToEvent(name: string, listener: (value: boolean) => void) {
    lifecycleEvents.on(name, listener);
    return () => void lifecycleEvents.off(name, listener);
  }

  const services: Omit<DeviceServices, 'scanner'> = {
    deviceName: 'Test phone',
    allowsPlainHttp: true,
    getNowMs: () => Date.now() + state.clockOffsetMs,
    keychain: createKeyValueStorage(state.keychain),
    storage: createKeyValueStorage(state.storage),
    cacheFiles: {
      readFile: async (name) => state.cacheFiles.get(name) ?? null,
      async writeFile(name, bytes) {
        assertStorageSpace();
        state.cacheFiles.set(name, bytes);
      },
      deleteAllFiles: async () => state.cacheFiles.clear(),
    },
    cryptography: createNodeCryptography(),
    lifecycle: {
      subscribeToForeground: (listener) => subscribeToEvent('foreground', listener),
      subscribeToNetworkAvailable: (listener) => subscribeToEvent('network', listener),
    },
    haptics: {
      signalAssignment: () => state.signals.push('assignmentHaptic'),
      signalWarning: () => state.signals.push('warningHaptic'),
      signalSuccess: () => state.signals.push('successHaptic'),
    },
    alarm: { playAssignmentTone: async () => void state.signals.push('assignmentTone') },
    display: {
      hideInTaskSwitcher: async () => undefined,
      setKeepAwake: async () => undefined,
      setColorScheme: () => undefined,
    },
    media: media.services,
  };

  return {
    // Only screens use the scanner.
    services: services as DeviceServices,
    state,
    setForeground: (isForeground: boolean) => lifecycleEvents.emit('foreground', isForeground),
    announceNetwork: () => lifecycleEvents.emit('network'),
    /** Every key and byte outside the keychain, with base64 values decoded as well. */
    readRawStorage: () =>
      Buffer.concat([
        ...[...state.storage].flatMap(([key, value]) => [
          Buffer.from(key + value),
          Buffer.from(value, 'base64'),
        ]),
        ...state.cacheFiles.values(),
        ...media.state.queuedFiles.values(),
      ]),
  };
}

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;
