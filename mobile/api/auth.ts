import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PasswordReset } from '@watchlamp/contract/account';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import type { LoginRequest } from '@watchlamp/contract/sessions';
import {
  signInReplySchema,
  type ChallengeAnswer,
  type SignInChallenge,
} from '@watchlamp/contract/signIn';
import { selectCurrentServer } from '@/stores/servers';
import { createApiClient, type ApiClient } from './client';
import { useApplication } from './context';

/** The server queues password checks, and a retry at shift change would rejoin the end of the queue. */
const SIGN_IN_TIMEOUT_MS = 45_000;

function useSignedOutClient(serverUrl: string): ApiClient {
  return createApiClient({ transport: useApplication().transport, serverUrl });
}

/** Sends the credentials or a step's answer. Resolves with the next step, or null once signed in. */
export function useSignIn(
  serverUrl: string,
): UseMutationResult<SignInChallenge | null, Error, LoginRequest | ChallengeAnswer> {
  const { services, sessions, serversStore } = useApplication();
  const api = useSignedOutClient(serverUrl);
  return useMutation({
    async mutationFn(body) {
      const request =
        'challenge' in body
          ? { url: '/auth/challenge', data: body }
          : { url: '/auth/login', data: { ...body, deviceName: services.deviceName } };
      const reply = await api.sendRequest(signInReplySchema, {
        ...request,
        method: 'POST',
        timeout: SIGN_IN_TIMEOUT_MS,
      });
      if ('challenge' in reply) return reply;
      // The user may have changed the server while the request was in flight.
      const isCurrentServer = selectCurrentServer(serversStore.getState())?.baseUrl === serverUrl;
      if (isCurrentServer) await sessions.startSession(serverUrl, reply);
      return null;
    },
  });
}

export function useRequestPasswordCode(
  serverUrl: string,
): UseMutationResult<unknown, Error, { userId: string }> {
  const api = useSignedOutClient(serverUrl);
  return useMutation({
    mutationFn: (data) =>
      api.sendRequest(emptyReplySchema, {
        method: 'POST',
        url: '/auth/password/request-code',
        data,
      }),
  });
}

export function useResetPassword(
  serverUrl: string,
): UseMutationResult<unknown, Error, PasswordReset> {
  const api = useSignedOutClient(serverUrl);
  return useMutation({
    mutationFn: (data) =>
      api.sendRequest(emptyReplySchema, { method: 'POST', url: '/auth/password/reset', data }),
  });
}
