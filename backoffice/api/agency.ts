import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  managedAgencySchema,
  type AgencyUpdate,
  type LookupKey,
  type ManagedAgency,
} from '@watchlamp/contract/administration/agency';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { useOutletContext } from 'react-router';
import { useApi } from './client';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const AGENCY_KEY = ['agency'];

function getLookupPath({ list, id }: LookupKey): string {
  return `/admin/api/agency/${list}/${encodeURIComponent(id)}`;
}

export function useAgencyQuery(): UseQueryResult<ManagedAgency> {
  const api = useApi();
  return useQuery({
    queryKey: AGENCY_KEY,
    queryFn: async () => managedAgencySchema.parse((await api.get('/admin/api/agency')).data),
  });
}

/** The layout loads the agency before it renders any page. */
export function useAgency(): ManagedAgency {
  return useOutletContext();
}

export function useUpdateAgency(): ApiMutation<AgencyUpdate> {
  return useApiMutation(
    emptyReplySchema,
    (api, changes) => api.patch('/admin/api/agency', changes),
    AGENCY_KEY,
  );
}

export function useSaveLookup(): ApiMutation<LookupKey & { label: string }> {
  return useApiMutation(
    emptyReplySchema,
    (api, { label, ...key }) => api.put(getLookupPath(key), { label }),
    AGENCY_KEY,
  );
}

export function useRemoveLookup(): ApiMutation<LookupKey> {
  return useApiMutation(emptyReplySchema, (api, key) => api.delete(getLookupPath(key)), AGENCY_KEY);
}
