import { modelName, osName } from 'expo-device';
import { createExpoAlarm, createExpoHaptics, type Alarm, type Haptics } from './alerts';
import { createExpoCacheFiles, type CacheFiles } from './cacheFiles';
import { createExpoCryptography, type Cryptography } from './cryptography';
import { createExpoDisplay, type Display } from './display';
import {
  createAsyncStorage,
  createExpoKeychain,
  type Keychain,
  type KeyValueStorage,
} from './keyValueStorage';
import { createNativeLifecycle, type Lifecycle } from './lifecycle';
import { createExpoMediaServices, type MediaServices } from './media';
import { createExpoScanner, type Scanner } from './scanner';

/** Everything that the app needs from the device. An entry point passes it to the root. */
export interface DeviceServices {
  /** Shown to the administrator in the list of a user's sessions. */
  deviceName: string;
  allowsPlainHttp: boolean;
  getNowMs: () => number;
  keychain: Keychain;
  storage: KeyValueStorage;
  cacheFiles: CacheFiles;
  cryptography: Cryptography;
  lifecycle: Lifecycle;
  haptics: Haptics;
  alarm: Alarm;
  display: Display;
  media: MediaServices;
  scanner: Scanner;
}

/** No factory calls a native module until its service is used. */
export function createExpoServices(): DeviceServices {
  return {
    deviceName: [modelName, osName].filter(Boolean).join(', '),
    allowsPlainHttp: false,
    getNowMs: () => Date.now(),
    keychain: createExpoKeychain(),
    storage: createAsyncStorage(),
    cacheFiles: createExpoCacheFiles(),
    cryptography: createExpoCryptography(),
    lifecycle: createNativeLifecycle(),
    haptics: createExpoHaptics(),
    alarm: createExpoAlarm(),
    display: createExpoDisplay(),
    media: createExpoMediaServices(),
    scanner: createExpoScanner(),
  };
}
