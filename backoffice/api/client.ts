import { errorReplySchema, type ErrorReply } from '@watchlamp/contract/errors';
import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { createContext, use } from 'react';

const REQUEST_TIMEOUT_MS = 30_000;

/** The pages are served at <root>/admin/, so their parent directory is the server's root. */
export function createApiClient(token?: string): AxiosInstance {
  return axios.create({
    baseURL: new URL('..', window.location.href).href,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export const ApiContext = createContext<AxiosInstance | null>(null);

export function useApi(): AxiosInstance {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an ApiContext provider');
  return api;
}

export function getRefusal(error: unknown): ErrorReply['error'] | undefined {
  if (!isAxiosError(error)) return undefined;
  return errorReplySchema.safeParse(error.response?.data).data?.error;
}

export function getErrorMessage(error: unknown): string {
  const refusal = getRefusal(error);
  if (refusal) return refusal.message;
  if (isAxiosError(error) && !error.response) {
    return 'The server cannot be reached. Check your connection and try again.';
  }
  return 'The server sent an unexpected reply. Reload the page and try again.';
}
