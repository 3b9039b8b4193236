import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { loginReplySchema, type LoginRequest } from '@watchlamp/contract/sessions';
import { createApiClient } from './client';
import { useApplication } from './context';

export function useSignIn(serverUrl: string): UseMutationResult<void, Error, LoginRequest> {
  const { transport, services, sessions } = useApplication();
  return useMutation({
    async mutationFn(credentials) {
      const reply = await createApiClient({ transport, serverUrl }).sendRequest(loginReplySchema, {
        method: 'POST',
        url: '/auth/login',
        data: { ...credentials, deviceName: services.deviceName },
      });
      await sessions.startSession(serverUrl, reply);
    },
  });
}
