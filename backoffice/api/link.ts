import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createdLinkKeySchema,
  linkStatusSchema,
  type LinkStatus,
} from '@watchlamp/contract/administration/link';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { useApi } from './client';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const LINK_KEY = ['link'];
const POLL_INTERVAL_MS = 5000;

export function useLinkStatus(): UseQueryResult<LinkStatus> {
  const api = useApi();
  return useQuery({
    queryKey: LINK_KEY,
    queryFn: async () => linkStatusSchema.parse((await api.get('/admin/api/link')).data),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useCreateLinkKey(): ApiMutation<{ name: string }, { key: string }> {
  return useApiMutation(
    createdLinkKeySchema,
    (api, body) => api.post('/admin/api/link/keys', body),
    LINK_KEY,
  );
}

export function useRevokeLinkKey(): ApiMutation<string> {
  return useApiMutation(
    emptyReplySchema,
    (api, keyId) => api.post(`/admin/api/link/keys/${keyId}/revoke`),
    LINK_KEY,
  );
}
