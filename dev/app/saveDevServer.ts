import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { checkServer } from '@/api/servers';
import type { Transport } from '@/api/transport';
import type { DeviceServices } from '@/device/services';
import { createEncryptedStorage } from '@/stores/encryptedStorage';
import { loadCipher } from '@/stores/encryption';
import { loadServersStore } from '@/stores/servers';

/** The development server runs on the machine that served this bundle. */
function getBundlerHost(): string | undefined {
  return Platform.OS === 'web'
    ? window.location.hostname
    : Constants.expoConfig?.hostUri?.split(':')[0];
}

/** Spares a developer typing the address at first launch under `npm run dev`. */
export async function saveDevServer(services: DeviceServices, transport: Transport): Promise<void> {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  if (!port) return;
  const storage = createEncryptedStorage(services.storage, await loadCipher(services));
  const { servers, saveCurrentServer } = (await loadServersStore(storage)).getState();
  if (servers.length > 0) return;

  const baseUrl = `http://${getBundlerHost()}:${port}`;
  const check = await checkServer(transport, baseUrl);
  if ('problem' in check) return;
  await saveCurrentServer({
    id: services.cryptography.createUuid(),
    name: check.agencyName,
    baseUrl,
    lastReleaseChecked: check.release,
  });
}
