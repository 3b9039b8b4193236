import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreStorageFailure, type EncryptedStorage } from './encryptedStorage';

/** A store of plain data that is written to `key` after every change. */
export async function loadPersistedStore<State>(
  storage: EncryptedStorage,
  { key, schema, initialState }: { key: string; schema: z.ZodType<State>; initialState: State },
): Promise<StoreApi<State>> {
  const savedState = await storage.readValue(key, schema);
  const store = createStore<State>(() => savedState ?? initialState);
  store.subscribe((state) => ignoreStorageFailure(storage.writeValue(key, state)));
  return store;
}
