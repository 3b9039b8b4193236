import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  callSchema,
  recentCallsSchema,
  type Call,
  type CallsSnapshot,
  type ClearCallRequest,
  type RecentCalls,
} from '@watchlamp/contract/calls';
import type { CachedDetail } from '@/models/callDetail';
import { useRuntime } from './context';
import { getCallPath } from './live/boardQueries';

export type CallAction =
  | { name: 'enroute' | 'arrive' | 'leave'; callId: string; data?: undefined }
  | { name: 'clear'; callId: string; data: ClearCallRequest };

function selectCalls(snapshot: CallsSnapshot): Call[] {
  return snapshot.calls;
}

/** A screen behind another one does not render events, and catches up as it comes to the front. */
export function useCalls(): UseQueryResult<Call[]> {
  return useQuery({
    ...useRuntime().boardQueries.calls,
    select: selectCalls,
    subscribed: useIsFocused(),
  });
}

/** Undefined while the board is loading, and for a call that is not open. */
export function useOpenCall(callId: string | null): Call | undefined {
  return useQuery({
    ...useRuntime().boardQueries.calls,
    select: ({ calls }) => calls.find((call) => call.id === callId),
    enabled: false,
    subscribed: useIsFocused() && callId !== null,
  }).data;
}

/** Every opening fetches, even with a current cache, because the server audits each view. */
export function useCallDetail(callId: string): UseQueryResult<CachedDetail> {
  return useQuery({
    ...useRuntime().boardQueries.getDetailQuery(callId),
    refetchOnMount: 'always',
  });
}

export function useRecentCalls(): UseQueryResult<RecentCalls> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['recentCalls'],
    queryFn: ({ signal }) => api.sendRequest(recentCallsSchema, { url: '/me/calls', signal }),
  });
}

/** The reply carries no revision, so it is not cached: the action's own events update the board. */
export function useCallAction(): UseMutationResult<Call, Error, CallAction> {
  const { api, services } = useRuntime();
  return useMutation({
    mutationFn: ({ name, callId, data }) =>
      api.sendRequest(callSchema, { method: 'POST', url: `${getCallPath(callId)}/${name}`, data }),
    onSuccess: () => services.haptics.signalSuccess(),
  });
}
