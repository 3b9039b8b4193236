import type { StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '@/device/services';
import { loadDisplaySettings, type DisplaySettings } from '@/stores/displaySettings';
import { createEncryptedStorage } from '@/stores/encryptedStorage';
import { loadCipher } from '@/stores/encryption';
import { loadServersStore, selectCurrentServer, type ServersState } from '@/stores/servers';
import { createSessionStorage } from '@/stores/session';
import type { AppScope } from './scopes';
import { loadSessionController, type SessionController } from './sessionController';
import type { Transport } from './transport';

export interface Application extends AppScope {
  serversStore: StoreApi<ServersState>;
  displayStore: StoreApi<DisplaySettings>;
  sessions: SessionController;
}

/** Everything that launch does before the first screen. */
export async function loadApplication(
  services: DeviceServices,
  transport: Transport,
): Promise<Application> {
  const cipher = await loadCipher(services);
  const deviceStorage = createEncryptedStorage(services.storage, cipher);
  const sessionStorage = createSessionStorage(deviceStorage, services.keychain);
  const scope = {
    services,
    transport,
    cipher,
    deviceStorage,
    sessionStorage,
    activePickIds: new Set<string>(),
  };

  const serversStore = await loadServersStore(deviceStorage);
  const displayStore = await loadDisplaySettings(deviceStorage);
  const currentServer = selectCurrentServer(serversStore.getState());
  const sessions = await loadSessionController(scope, currentServer?.baseUrl);
  return { ...scope, serversStore, displayStore, sessions };
}
