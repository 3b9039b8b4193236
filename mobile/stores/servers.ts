import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { savedServerSchema, type SavedServer } from '@/models/server';
import type { EncryptedStorage } from './encryptedStorage';

const STORAGE_KEY = 'servers';

export interface ServersState {
  servers: SavedServer[];
  /** Adds the server or replaces the one with its id, and makes it the current one. */
  saveCurrentServer: (server: Omit<SavedServer, 'isCurrent'>) => Promise<void>;
  deleteServer: (id: string) => Promise<void>;
}

export function selectCurrentServer({ servers }: ServersState): SavedServer | undefined {
  return servers.find((server) => server.isCurrent);
}

export async function loadServersStore(storage: EncryptedStorage): Promise<StoreApi<ServersState>> {
  const savedServers = await storage.readValue(STORAGE_KEY, z.array(savedServerSchema));

  return createStore<ServersState>((set, get) => {
    async function replaceServers(servers: SavedServer[]): Promise<void> {
      await storage.writeValue(STORAGE_KEY, servers);
      set({ servers });
    }

    return {
      servers: savedServers ?? [],
      saveCurrentServer(server) {
        const otherServers = get().servers.filter(({ id }) => id !== server.id);
        return replaceServers(
          [...otherServers, server]
            .map((entry) => ({ ...entry, isCurrent: entry.id === server.id }))
            .sort((left, right) => left.name.localeCompare(right.name)),
        );
      },
      deleteServer: (id) => replaceServers(get().servers.filter((server) => server.id !== id)),
    };
  });
}
