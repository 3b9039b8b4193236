/**
 * Replaces the libraries whose native half jest-expo does not emulate. The app's own device
 * services run unchanged on top of them.
 */
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// FlashList measures native views, of which there are none.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => values.set(key, value),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const cryptography = jest.requireActual('../support/memoryDevice').createNodeCryptography();
  return {
    randomUUID: cryptography.createUuid,
    AESKeySize: { AES256: 256 },
    AESEncryptionKey: {
      generate: async () => ({ encoded: cryptography.generateHexKey }),
      import: cryptography.createCipher,
    },
    AESSealedData: { fromCombined: (bytes) => bytes },
    aesEncryptAsync: async (bytes, cipher) => ({ combined: () => cipher.encryptBytes(bytes) }),
    aesDecryptAsync: (bytes, cipher) => cipher.decryptBytes(bytes),
  };
});

jest.mock('expo-audio', () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  return { setAudioModeAsync: jest.fn(), createAudioPlayer: () => player };
});

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

// The app's URL scheme comes from a manifest that only a native build embeds.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `watchlamp://${path}`,
  addEventListener: () => ({ remove: jest.fn() }),
}));

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
