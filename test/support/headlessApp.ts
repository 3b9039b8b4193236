import { QueryObserver } from '@tanstack/react-query';
import type { CallsSnapshot } from '@watchlamp/contract/calls';
import { loginReplySchema } from '@watchlamp/contract/sessions';
import type { UnitsSnapshot } from '@watchlamp/contract/units';
import { loadApplication } from '@/api/application';
import { createApiClient } from '@/api/client';
import { CALLS_KEY, getDetailKey, UNITS_KEY } from '@/api/live/boardQueries';
import { createNetworkTransport } from '@/api/transport';
import type { CachedDetail } from '@/models/callDetail';
import type { MemoryDevice } from './memoryDevice';

/** Launches the app's own code without its screens. Launching again on one device is a restart. */
export async function launchHeadlessApp(
  device: MemoryDevice,
  transport = createNetworkTransport(),
) {
  const application = await loadApplication(device.services, transport);
  const { sessions, serversStore } = application;

  function getRuntime() {
    const { runtime, endReason } = sessions.store.getState();
    if (!runtime) throw new Error(`The app is signed out (endReason: ${endReason})`);
    return runtime;
  }

  return {
    application,
    getRuntime,
    isSignedIn: () => sessions.store.getState().runtime !== null,
    getEndReason: () => sessions.store.getState().endReason,
    getStatus: () => getRuntime().connectionStore.getState().status,
    getCalls: () => getRuntime().queryClient.getQueryData<CallsSnapshot>(CALLS_KEY)?.calls,
    getUnits: () => getRuntime().queryClient.getQueryData<UnitsSnapshot>(UNITS_KEY)?.units,
    getDetail: (callId: string) =>
      getRuntime().queryClient.getQueryData<CachedDetail>(getDetailKey(callId)),
    getQueuedComments: () => getRuntime().comments.lane.store.getState().items,
    async signIn(serverUrl: string, userId: string, password: string) {
      await serversStore.getState().saveCurrentServer({
        id: serverUrl,
        name: serverUrl,
        baseUrl: serverUrl,
        lastReleaseChecked: '6.3',
      });
      const reply = await createApiClient({ transport, serverUrl }).sendRequest(loginReplySchema, {
        method: 'POST',
        url: '/auth/login',
        data: { userId, password },
      });
      await sessions.startSession(serverUrl, reply);
    },
    /** Observes a call as its screen does. Returns the function that closes it. */
    openCall(callId: string) {
      const { queryClient, boardQueries } = getRuntime();
      const options = { ...boardQueries.getDetailQuery(callId), refetchOnMount: 'always' } as const;
      return new QueryObserver(queryClient, options).subscribe(() => undefined);
    },
    sendComment(callId: string, text: string) {
      const { comments } = getRuntime();
      comments.draftsStore.getState().setDraftText(callId, text);
      return comments.submitDraft({ id: callId, number: callId });
    },
    /** Stops the app without signing out, as when the system kills it. */
    kill: async () => sessions.store.getState().runtime?.stop(),
  };
}

export type HeadlessApp = Awaited<ReturnType<typeof launchHeadlessApp>>;
