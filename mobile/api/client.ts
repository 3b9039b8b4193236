import { errorReplySchema } from '@watchlamp/contract/errors';
import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError } from '@/models/apiError';
import type { Transport } from './transport';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  transport: Transport;
  serverUrl: string;
  token?: string;
  onUnauthorized?: (error: ApiError) => void;
}

export interface ApiClient {
  /** Parses the reply with `replySchema`. Rejects with an ApiError. */
  sendRequest<Reply>(replySchema: z.ZodType<Reply>, config: AxiosRequestConfig): Promise<Reply>;
}

function toApiError(error: AxiosError): ApiError {
  if (error.response && error.response.status >= 300) {
    const { status, data } = error.response;
    const refusal = errorReplySchema.safeParse(data).data?.error;
    const message = refusal?.message ?? `The server answered with error ${status}.`;
    return new ApiError('status', message, { status, code: refusal?.code });
  }
  return error.code === AxiosError.ETIMEDOUT
    ? new ApiError('timeout', 'The server took too long to answer.')
    : new ApiError('unreachable', 'The server could not be reached. Check your connection.');
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { transport, serverUrl, token, onUnauthorized } = options;
  const http = axios.create({
    baseURL: serverUrl,
    adapter: transport.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return {
    async sendRequest(replySchema, config) {
      const response = await http.request<unknown>(config).catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        const apiError = toApiError(error);
        if (apiError.status === 401) onUnauthorized?.(apiError);
        throw apiError;
      });
      const result = replySchema.safeParse(response.data);
      if (!result.success) {
        throw new ApiError('invalidReply', 'The server sent a reply that Watchlamp cannot read.');
      }
      return result.data;
    },
  };
}
