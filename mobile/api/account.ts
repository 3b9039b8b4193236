import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  enrollmentSchema,
  recoveryCodesSchema,
  secondFactorStatusSchema,
  type Enrollment,
  type EnrollmentConfirmation,
  type PasswordChange,
  type PasswordConfirmation,
  type RecoveryCodes,
  type SecondFactorStatus,
} from '@watchlamp/contract/account';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import type { z } from 'zod';
import { useRuntime } from './context';

const SECOND_FACTOR_KEY = ['secondFactor'];

type AccountMutation<Body, Reply = unknown> = UseMutationResult<Reply, Error, Body>;

function useAccountMutation<Body, Reply>(
  url: string,
  replySchema: z.ZodType<Reply>,
): AccountMutation<Body, Reply> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (data) => api.sendRequest(replySchema, { method: 'POST', url, data }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SECOND_FACTOR_KEY }),
  });
}

export function useSecondFactorStatus(): UseQueryResult<SecondFactorStatus> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: SECOND_FACTOR_KEY,
    queryFn: () => api.sendRequest(secondFactorStatusSchema, { url: '/auth/second-factor' }),
  });
}

export function useChangePassword(): AccountMutation<PasswordChange> {
  return useAccountMutation('/auth/password', emptyReplySchema);
}

export function useStartEnrollment(): AccountMutation<PasswordConfirmation, Enrollment> {
  return useAccountMutation('/auth/second-factor/start', enrollmentSchema);
}

export function useConfirmEnrollment(): AccountMutation<EnrollmentConfirmation, RecoveryCodes> {
  return useAccountMutation('/auth/second-factor/confirm', recoveryCodesSchema);
}

export function useReplaceRecoveryCodes(): AccountMutation<PasswordConfirmation, RecoveryCodes> {
  return useAccountMutation('/auth/second-factor/recovery-codes', recoveryCodesSchema);
}

export function useRemoveSecondFactor(): AccountMutation<PasswordConfirmation> {
  return useAccountMutation('/auth/second-factor/remove', emptyReplySchema);
}
