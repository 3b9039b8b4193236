import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { AxiosError } from 'axios';
import { useMemo, useState, type ReactNode } from 'react';
import { ApiContext, createApiClient, getErrorMessage } from './client';

interface ApiProviderProps {
  token?: string;
  onUnauthorized?: (message: string) => void;
  children: ReactNode;
}

/** Offline, a request fails visibly. The default would pause it and send it unannounced later. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Holds one session's query cache, which is discarded when the provider unmounts. */
export function ApiProvider({ token, onUnauthorized, children }: ApiProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const api = useMemo(() => {
    const client = createApiClient(token);
    client.interceptors.response.use(undefined, (error: AxiosError) => {
      if (error.response?.status === 401) onUnauthorized?.(getErrorMessage(error));
      throw error;
    });
    return client;
  }, [token, onUnauthorized]);

  return (
    <QueryClientProvider client={queryClient}>
      <ApiContext value={api}>{children}</ApiContext>
    </QueryClientProvider>
  );
}
