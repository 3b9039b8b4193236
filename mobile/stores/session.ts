import type { StoreApi } from 'zustand/vanilla';
import type { Keychain } from '@/device/keyValueStorage';
import { storedSessionSchema, type Session, type SessionLimit } from '@/models/session';
import type { EncryptedStorage } from './encryptedStorage';

const STORAGE_KEY = 'session';
const KEYCHAIN_KEY = 'sessionToken';

export interface SessionState extends Session {
  /** The limit that is less than two minutes away, if any. */
  approachingLimit: SessionLimit | null;
  isWarningDismissed: boolean;
}
export type SessionStore = StoreApi<SessionState>;

export interface SessionStorage {
  readSession(): Promise<Session | null>;
  writeToken(token: string): Promise<void>;
  writeSession(session: Session): Promise<void>;
  removeSession(): Promise<void>;
}

export function createSessionStorage(
  storage: EncryptedStorage,
  keychain: Keychain,
): SessionStorage {
  return {
    async readSession() {
      const storedSession = await storage.readValue(STORAGE_KEY, storedSessionSchema);
      const token = await keychain.getItem(KEYCHAIN_KEY);
      return storedSession && token ? { ...storedSession, token } : null;
    },
    writeToken: (token) => keychain.setItem(KEYCHAIN_KEY, token),
    // Parsing strips the token, which belongs only in the keychain.
    writeSession: (session) => storage.writeValue(STORAGE_KEY, storedSessionSchema.parse(session)),
    async removeSession() {
      await Promise.all([keychain.removeItem(KEYCHAIN_KEY), storage.removeValue(STORAGE_KEY)]);
    },
  };
}
