import { findUnsupportedReason, serverInfoSchema } from '@watchlamp/contract/release';
import { useStore } from 'zustand';
import { ApiError, getErrorMessage, isRefusal } from '@/models/apiError';
import type { SavedServer } from '@/models/server';
import { selectCurrentServer } from '@/stores/servers';
import { createApiClient } from './client';
import { useApplication } from './context';
import type { Transport } from './transport';

export interface ServerProblem {
  title: string;
  message: string;
  canRetry: boolean;
}

export type ServerCheck = { problem: ServerProblem } | { agencyName: string; release: string };

function describeCheckFailure(error: unknown): ServerProblem {
  if (isRefusal(error) && error.code === 'agency_not_initialized') {
    return { title: 'Server not supported', message: error.message, canRetry: false };
  }
  if (isRefusal(error) || (error instanceof ApiError && error.kind === 'invalidReply')) {
    const message = 'Something else answered at this address. Check it with your agency.';
    return { title: 'This is not a Watchlamp server', message, canRetry: false };
  }
  return { title: 'Unreachable', message: getErrorMessage(error), canRetry: true };
}

export async function checkServer(transport: Transport, serverUrl: string): Promise<ServerCheck> {
  try {
    const api = createApiClient({ transport, serverUrl });
    const info = await api.sendRequest(serverInfoSchema, { url: '/server/info' });
    const message = findUnsupportedReason(info);
    if (message) return { problem: { title: 'Server not supported', message, canRetry: false } };
    return { agencyName: info.agencyName, release: info.release ?? '' };
  } catch (error) {
    return { problem: describeCheckFailure(error) };
  }
}

export function useSavedServers(): SavedServer[] {
  return useStore(useApplication().serversStore, (state) => state.servers);
}

export function useCurrentServer(): SavedServer | undefined {
  return useStore(useApplication().serversStore, selectCurrentServer);
}
