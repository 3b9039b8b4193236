import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { searchReplySchema, type SearchQuery, type SearchReply } from '@watchlamp/contract/search';
import { useRuntime } from './context';
import { useSnapshotOptions, type Snapshot } from './snapshotOptions';

export function useSearch(query: SearchQuery | null): UseQueryResult<Snapshot<SearchReply>> {
  const { api, serverClock } = useRuntime();
  return useQuery({
    ...useSnapshotOptions(),
    queryKey: ['search', query],
    queryFn: query
      ? async () => ({
          fetchedAtMs: serverClock.getNowMs(),
          ...(await api.sendRequest(searchReplySchema, { url: '/search', params: query })),
        })
      : skipToken,
  });
}
