import { useSessionStorage } from '@mantine/hooks';
import type { BackOfficeLoginReply } from '@watchlamp/contract/signIn';
import { createContext, use } from 'react';

interface StoredSession extends BackOfficeLoginReply {
  /** On the browser's clock, so the time limit does not depend on that clock being right. */
  signedInAtMs: number;
}

interface SessionStore {
  session: StoredSession | null;
  saveSession: (reply: BackOfficeLoginReply) => void;
  removeSession: () => void;
}

/** Session storage survives a reload and is cleared when the tab closes. */
export function useStoredSession(): SessionStore {
  const [session, setSession, removeSession] = useSessionStorage<StoredSession | null>({
    key: 'watchlamp.session',
    defaultValue: null,
    getInitialValueInEffect: false,
  });
  return {
    session,
    saveSession: (reply) => setSession({ ...reply, signedInAtMs: Date.now() }),
    removeSession,
  };
}

interface ActiveSession extends StoredSession {
  /** `message` tells the user why, on the sign-in page. */
  endSession: (message?: string) => void;
}

export const SessionContext = createContext<ActiveSession | null>(null);

export function useSession(): ActiveSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}
