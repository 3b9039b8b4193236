import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { AxiosInstance, AxiosResponse } from 'axios';
import type { z } from 'zod';
import { useApi } from './client';

export type ApiMutation<Input = void, Reply = unknown> = UseMutationResult<Reply, Error, Input>;

/** Stays pending until the queries under `staleKey` have refetched, so the page shows the change. */
export function useApiMutation<Input, Reply>(
  replySchema: z.ZodType<Reply>,
  sendRequest: (api: AxiosInstance, input: Input) => Promise<AxiosResponse>,
  staleKey?: QueryKey,
): ApiMutation<Input, Reply> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input: Input) => replySchema.parse((await sendRequest(api, input)).data),
    onSuccess: () => staleKey && queryClient.invalidateQueries({ queryKey: staleKey }),
  });
}
