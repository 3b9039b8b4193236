import type { PasswordReset } from '@watchlamp/contract/account';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import type { LoginRequest } from '@watchlamp/contract/sessions';
import {
  signInReplySchema,
  type ChallengeAnswer,
  type SignInReply,
} from '@watchlamp/contract/signIn';
import { useApiMutation, type ApiMutation } from './useApiMutation';

/** Sends the credentials, or the answer to a further step. */
export function useSignIn(): ApiMutation<LoginRequest | ChallengeAnswer, SignInReply> {
  return useApiMutation(signInReplySchema, (api, body) =>
    api.post('challenge' in body ? '/auth/challenge' : '/admin/api/login', body),
  );
}

export function useRequestPasswordCode(): ApiMutation<{ userId: string }> {
  return useApiMutation(emptyReplySchema, (api, body) =>
    api.post('/auth/password/request-code', body),
  );
}

export function useResetPassword(): ApiMutation<PasswordReset> {
  return useApiMutation(emptyReplySchema, (api, body) => api.post('/auth/password/reset', body));
}
