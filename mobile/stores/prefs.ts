import { DEFAULT_PREFS, prefsUpdateSchema, type PrefsUpdate } from '@watchlamp/contract/prefs';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { EncryptedStorage } from './encryptedStorage';
import { loadPersistedStore } from './persistedStore';

const prefsStateSchema = z.object({
  prefs: prefsUpdateSchema,
  /** The fields that were changed on this device and have not reached the server. */
  unsentChange: prefsUpdateSchema.partial().nullable(),
});
type PrefsState = z.infer<typeof prefsStateSchema>;
export type PrefsStore = StoreApi<PrefsState>;

export function loadPrefsStore(storage: EncryptedStorage): Promise<PrefsStore> {
  return loadPersistedStore<PrefsState>(storage, {
    key: 'prefs',
    schema: prefsStateSchema,
    initialState: { prefs: DEFAULT_PREFS, unsentChange: null },
  });
}

export function changePrefs(store: PrefsStore, change: Partial<PrefsUpdate>): void {
  store.setState(({ prefs, unsentChange }) => ({
    prefs: { ...prefs, ...change },
    unsentChange: { ...unsentChange, ...change },
  }));
}
