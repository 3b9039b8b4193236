import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  auditActionsSchema,
  auditPageSchema,
  type AuditFilter,
  type AuditRow,
} from '@watchlamp/contract/administration/audit';
import { z } from 'zod';
import { useApi } from './client';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useAuditEntries(filter: AuditFilter): UseInfiniteQueryResult<AuditRow[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['audit', 'entries', filter],
    initialPageParam: null as string | null,
    async queryFn({ pageParam: cursor }) {
      const reply = await api.get('/admin/api/audit', { params: { ...filter, cursor } });
      return auditPageSchema.parse(reply.data);
    },
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    // Each read is itself audited, so the log is read only when the administrator asks for it.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}

export function useAuditActions(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['audit', 'actions'],
    queryFn: async () =>
      auditActionsSchema.parse((await api.get('/admin/api/audit/actions')).data).actions,
  });
}

export function useExportAudit(): ApiMutation<AuditFilter, Blob> {
  return useApiMutation(z.instanceof(Blob), (api, params) =>
    api.get('/admin/api/audit/export', { params, responseType: 'blob', timeout: 0 }),
  );
}
