import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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
import { useApi } from './client';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const SECOND_FACTOR_KEY = ['secondFactor'];

export function useSignOut(): ApiMutation {
  return useApiMutation(emptyReplySchema, (api) => api.post('/auth/logout'));
}

export function useReportActivity(): ApiMutation<number> {
  return useApiMutation(emptyReplySchema, (api, idleMs) => api.post('/auth/activity', { idleMs }));
}

export function useChangePassword(): ApiMutation<PasswordChange> {
  return useApiMutation(emptyReplySchema, (api, body) => api.post('/auth/password', body));
}

export function useSecondFactorStatus(): UseQueryResult<SecondFactorStatus> {
  const api = useApi();
  return useQuery({
    queryKey: SECOND_FACTOR_KEY,
    queryFn: async () =>
      secondFactorStatusSchema.parse((await api.get('/auth/second-factor')).data),
  });
}

export function useStartEnrollment(): ApiMutation<PasswordConfirmation, Enrollment> {
  return useApiMutation(enrollmentSchema, (api, body) =>
    api.post('/auth/second-factor/start', body),
  );
}

export function useConfirmEnrollment(): ApiMutation<EnrollmentConfirmation, RecoveryCodes> {
  return useApiMutation(
    recoveryCodesSchema,
    (api, body) => api.post('/auth/second-factor/confirm', body),
    SECOND_FACTOR_KEY,
  );
}

export function useReplaceRecoveryCodes(): ApiMutation<PasswordConfirmation, RecoveryCodes> {
  return useApiMutation(
    recoveryCodesSchema,
    (api, body) => api.post('/auth/second-factor/recovery-codes', body),
    SECOND_FACTOR_KEY,
  );
}

export function useRemoveSecondFactor(): ApiMutation<PasswordConfirmation> {
  return useApiMutation(
    emptyReplySchema,
    (api, body) => api.post('/auth/second-factor/remove', body),
    SECOND_FACTOR_KEY,
  );
}
