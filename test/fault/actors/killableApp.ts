import { setImmediate } from 'node:timers/promises';
import type { Transport } from '@/api/transport';
import { launchHeadlessApp } from '../../support/headlessApp';
import type { MemoryDevice } from '../../support/memoryDevice';

/** Launches the app on a disk that takes time to answer, so that a kill can come between writes. */
export async function launchKillableApp(device: MemoryDevice, transport: Transport) {
  let isKilled = false;
  let remainingAccessCount = Infinity;

  function guardStorage<Storage extends object>(storage: Storage) {
    const methods = Object.entries(storage).map(([name, method]) => [
      name,
      async (...args: unknown[]) => {
        await setImmediate();
        if (remainingAccessCount-- === 0) void kill();
        if (isKilled) throw new Error(`${name} was called after the app was killed`);
        return method(...args);
      },
    ]);
    return Object.fromEntries(methods) as Storage;
  }

  const { keychain, storage, cacheFiles, media } = device.services;
  const services = {
    ...device.services,
    keychain: guardStorage(keychain),
    storage: guardStorage(storage),
    cacheFiles: guardStorage(cacheFiles),
    media: { ...media, queuedFiles: guardStorage(media.queuedFiles) },
  };
  const app = await launchHeadlessApp({ ...device, services }, transport);

  async function kill() {
    isKilled = true;
    // A sign-in that is past its last disk access would otherwise start a runtime.
    app.application.sessions.store.subscribe(app.kill);
    await app.kill();
  }

  return {
    ...app,
    kill,
    isKilled: () => isKilled,
    killAfterDiskAccesses: (count: number) => void (remainingAccessCount = count),
  };
}
