import { QueryClient } from '@tanstack/react-query';
import { AGENCY_KEY, DETAIL_KEY, SNAPSHOT_KEY } from './live/boardQueries';

/** How long a call that the user has opened stays readable offline after its screen closes. */
const DETAIL_RETENTION_MS = 2 * 60 * 60_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // In the default network mode an offline mutation would be sent later, and a late status
      // misleads dispatch. Retries belong to the live connection and the outbox.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // Events keep these current, and already preserve the identity of unchanged entities.
  const liveDefaults = { staleTime: Infinity, gcTime: Infinity };
  queryClient.setQueryDefaults(AGENCY_KEY, liveDefaults);
  queryClient.setQueryDefaults(SNAPSHOT_KEY, { ...liveDefaults, structuralSharing: false });
  queryClient.setQueryDefaults(DETAIL_KEY, { gcTime: DETAIL_RETENTION_MS });
  return queryClient;
}
