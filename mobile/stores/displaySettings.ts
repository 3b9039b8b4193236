import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { EncryptedStorage } from './encryptedStorage';
import { loadPersistedStore } from './persistedStore';

const displaySettingsSchema = z.object({
  themeChoice: z.enum(['system', 'light', 'night']),
  textScale: z.number(),
  keepAwake: z.boolean(),
});
export type DisplaySettings = z.infer<typeof displaySettingsSchema>;

/** These belong to the device, not the user: a mounted tablet keeps them across shifts. */
export function loadDisplaySettings(storage: EncryptedStorage): Promise<StoreApi<DisplaySettings>> {
  return loadPersistedStore<DisplaySettings>(storage, {
    key: 'display',
    schema: displaySettingsSchema,
    initialState: { themeChoice: 'system', textScale: 1, keepAwake: false },
  });
}
