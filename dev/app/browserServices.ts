import { Asset } from 'expo-asset';
import type { Alarm } from '@/device/alerts';
import type { CacheFiles } from '@/device/cacheFiles';
import type { Keychain } from '@/device/keyValueStorage';
import type { DeviceServices } from '@/device/services';
import { createBrowserMediaServices } from './browserMedia';
import { createBrowserScanner } from './browserScanner';

const BOARD_CACHE_NAME = 'board';

/** A browser has no keychain, so these secrets are not protected. */
function createBrowserKeychain(): Keychain {
  return {
    getItem: async (key) => localStorage.getItem(`keychain/${key}`),
    setItem: async (key, value) => localStorage.setItem(`keychain/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`keychain/${key}`),
  };
}

function createBrowserCacheFiles(): CacheFiles {
  return {
    async readFile(name) {
      const response = await caches.match(`/${name}`, { cacheName: BOARD_CACHE_NAME });
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async writeFile(name, bytes) {
      const cache = await caches.open(BOARD_CACHE_NAME);
      await cache.put(`/${name}`, new Response(bytes.slice()));
    },
    async deleteAllFiles() {
      await caches.delete(BOARD_CACHE_NAME);
    },
  };
}

/** expo-audio leaves a browser's refusal to autoplay as an unhandled rejection. */
function createBrowserAlarm(): Alarm {
  const { uri } = Asset.fromModule(require('../../mobile/assets/assignment.wav'));
  return { playAssignmentTone: () => new Audio(uri).play() };
}

/** Replaces the services that a browser lacks, and keeps the shipped ones that work in it. */
export function createBrowserServices(services: DeviceServices): DeviceServices {
  return {
    ...services,
    deviceName: 'Browser preview',
    keychain: createBrowserKeychain(),
    cacheFiles: createBrowserCacheFiles(),
    alarm: createBrowserAlarm(),
    display: {
      ...services.display,
      hideInTaskSwitcher: () => Promise.resolve(),
      setColorScheme(scheme) {
        document.documentElement.style.colorScheme =
          scheme === 'unspecified' ? 'light dark' : scheme;
      },
    },
    media: createBrowserMediaServices(),
    scanner: createBrowserScanner(),
  };
}
