import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  userDetailSchema,
  usersReplySchema,
  type NewUserRequest,
  type UserDetail,
  type UserSettings,
  type UsersQuery,
  type UsersReply,
} from '@watchlamp/contract/administration/users';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { useApi } from './client';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const USERS_KEY = ['users'];
const DEVICE_POLL_INTERVAL_MS = 5000;

export type UserAction = 'disable' | 'enable' | 'unlock' | 'send-code' | 'reset-second-factor';

function getUserPath(userId: string): string {
  return `/admin/api/users/${encodeURIComponent(userId)}`;
}

export function useUsers(params: Partial<UsersQuery>): UseQueryResult<UsersReply> {
  const api = useApi();
  return useQuery({
    queryKey: [...USERS_KEY, 'list', params],
    queryFn: async () =>
      usersReplySchema.parse((await api.get('/admin/api/users', { params })).data),
    placeholderData: keepPreviousData,
  });
}

export function useUserDetail(userId: string): UseQueryResult<UserDetail> {
  const api = useApi();
  return useQuery({
    queryKey: [...USERS_KEY, 'detail', userId],
    queryFn: async () => userDetailSchema.parse((await api.get(getUserPath(userId))).data),
    // The edit form takes its initial values from this query, so they must not come from the cache.
    gcTime: 0,
    refetchInterval: DEVICE_POLL_INTERVAL_MS,
  });
}

export function useAddUser(): ApiMutation<NewUserRequest> {
  return useApiMutation(
    emptyReplySchema,
    (api, user) => api.post('/admin/api/users', user),
    USERS_KEY,
  );
}

export function useUpdateUser(userId: string): ApiMutation<Partial<UserSettings>> {
  return useApiMutation(
    emptyReplySchema,
    (api, changes) => api.patch(getUserPath(userId), changes),
    USERS_KEY,
  );
}

export function useUserAction(): ApiMutation<{ userId: string; action: UserAction }> {
  return useApiMutation(
    emptyReplySchema,
    (api, { userId, action }) => api.post(`${getUserPath(userId)}/${action}`),
    USERS_KEY,
  );
}

export function useSetTemporaryPassword(
  userId: string,
): ApiMutation<{ temporaryPassword: string }> {
  return useApiMutation(
    emptyReplySchema,
    (api, body) => api.post(`${getUserPath(userId)}/password`, body),
    USERS_KEY,
  );
}

export function useEndSession(sessionId: string): ApiMutation {
  return useApiMutation(
    emptyReplySchema,
    (api) => api.post(`/admin/api/sessions/${sessionId}/end`),
    USERS_KEY,
  );
}
