import { prefsUpdateSchema } from '@watchlamp/contract/prefs';
import { isLive } from '@/stores/connection';
import type { PrefsStore } from '@/stores/prefs';
import type { SessionScope } from './scopes';

/** Prefs change on the device at once, offline too, and are merged into the server's when live. */
export function startPrefsSync(
  { api, connectionStore }: SessionScope,
  store: PrefsStore,
): { stop(): void } {
  let isSyncing = false;
  let hasFetched = false;

  async function syncPrefs(): Promise<void> {
    const { unsentChange } = store.getState();
    if (isSyncing || !isLive(connectionStore.getState()) || (hasFetched && !unsentChange)) return;
    isSyncing = true;
    try {
      let prefs = await api.sendRequest(prefsUpdateSchema, { url: '/prefs' });
      if (unsentChange) {
        const data = { ...prefs, ...unsentChange };
        prefs = await api.sendRequest(prefsUpdateSchema, { method: 'PUT', url: '/prefs', data });
      }
      hasFetched = true;
      if (store.getState().unsentChange === unsentChange)
        store.setState({ prefs, unsentChange: null });
    } catch {
      // The next heartbeat updates `connectionStore`, which retries.
      return;
    } finally {
      isSyncing = false;
    }
    // Sends whatever the user changed during the requests.
    await syncPrefs();
  }

  const unsubscribeFromPrefs = store.subscribe(() => void syncPrefs());
  const unsubscribeFromConnection = connectionStore.subscribe(() => void syncPrefs());
  return {
    stop() {
      unsubscribeFromPrefs();
      unsubscribeFromConnection();
    },
  };
}
