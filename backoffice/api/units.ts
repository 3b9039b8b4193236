import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unitIdsReplySchema } from '@watchlamp/contract/administration/units';
import { useApi } from './client';

export function useUnitIds(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['unitIds'],
    queryFn: async () => unitIdsReplySchema.parse((await api.get('/admin/api/units')).data).unitIds,
  });
}
