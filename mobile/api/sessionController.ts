import { emptyReplySchema } from '@watchlamp/contract/primitives';
import type { SessionEndReason } from '@watchlamp/contract/sessions';
import type { User } from '@watchlamp/contract/users';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getNextLimit, getTokenLifetimeMs, type Session } from '@/models/session';
import { discardOtherAccounts } from '@/stores/accountStorage';
import { ignoreStorageFailure } from '@/stores/encryptedStorage';
import { createTaskQueue } from '@/stores/taskQueue';
import { createApiClient } from './client';
import type { AppScope } from './scopes';
import { startSessionRuntime, type SessionRuntime } from './sessionRuntime';
import { removeUnreferencedFiles } from './uploadOutbox';

interface SessionControllerState {
  runtime: SessionRuntime | null;
  /** Why the previous session ended, unless the user signed out. */
  endReason: SessionEndReason | null;
}

export interface SessionController {
  store: StoreApi<SessionControllerState>;
  /** Call it with the reply of a successful sign-in. */
  startSession(serverUrl: string, login: { token: string; user: User }): Promise<void>;
  signOut(): Promise<void>;
}

/** Resumes the stored session if it belongs to `currentServerUrl` and is within its limits. */
export async function loadSessionController(
  scope: AppScope,
  currentServerUrl: string | undefined,
): Promise<SessionController> {
  const { services, sessionStorage, transport } = scope;
  const store = createStore<SessionControllerState>(() => ({ runtime: null, endReason: null }));
  // The cleanup of one session must finish before the next session writes anything.
  const runInOrder = createTaskQueue();

  /** Each step runs even if another fails, so that as little as possible stays on the device. */
  async function eraseSessionData(): Promise<void> {
    await Promise.allSettled([
      sessionStorage.removeSession(),
      services.cacheFiles.deleteAllFiles(),
      removeUnreferencedFiles(scope),
    ]);
  }

  /** If the server cannot be reached, its own idle limit ends the session there. */
  function revokeToken({ serverUrl, token }: Session): void {
    createApiClient({ transport, serverUrl, token })
      .sendRequest(emptyReplySchema, { method: 'POST', url: '/auth/logout' })
      .catch(() => undefined);
  }

  async function endSession(session: Session, endReason: SessionEndReason | null): Promise<void> {
    const { runtime } = store.getState();
    // A late 401 from an earlier session must not end the current one.
    if (runtime?.sessionStore.getState().token !== session.token) return;
    store.setState({ runtime: null, endReason });
    const stopping = runtime.stop();
    if (endReason !== 'session_ended') revokeToken(session);
    await runInOrder(() => stopping.then(eraseSessionData));
  }

  async function runSession(session: Session): Promise<void> {
    const runtime = await startSessionRuntime(
      scope,
      session,
      (reason) => void endSession(session, reason),
    );
    store.setState({ runtime, endReason: null });
  }

  async function resumeStoredSession(): Promise<void> {
    const session = await sessionStorage.readSession();
    if (!session || session.serverUrl !== currentServerUrl) return eraseSessionData();
    const { limit, atMs } = getNextLimit(session);
    if (atMs <= services.getNowMs()) {
      store.setState({ endReason: limit });
      return eraseSessionData();
    }
    await removeUnreferencedFiles(scope);
    await runSession(session);
  }

  await resumeStoredSession();
  return {
    store,
    startSession: (serverUrl, { token, user }) =>
      runInOrder(async () => {
        const nowMs = services.getNowMs();
        const expiresAtMs = nowMs + getTokenLifetimeMs(token);
        const session = { serverUrl, token, user, expiresAtMs, lastTouchAtMs: nowMs };
        // Two overlapping sign-ins must not leave two runtimes sending one outbox.
        if (store.getState().runtime) return revokeToken(session);

        await discardOtherAccounts(scope.deviceStorage, { serverUrl, userId: user.id });
        await eraseSessionData();
        // On a full disk the officer still signs in; the session just does not survive a restart.
        ignoreStorageFailure(sessionStorage.writeToken(token));
        ignoreStorageFailure(sessionStorage.writeSession(session));
        await runSession(session);
      }),
    async signOut() {
      const session = store.getState().runtime?.sessionStore.getState();
      if (session) await endSession(session, null);
    },
  };
}
