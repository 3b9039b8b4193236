import type { LoginRequest } from '@watchlamp/contract/sessions';
import type { ChallengeAnswer, SignInChallenge } from '@watchlamp/contract/signIn';
import { useState } from 'react';
import { useSignIn } from '@/api/auth';
import { isRefusal } from '@/models/apiError';
import type { RequestState } from '../Account/RequestForm';

/** `userId` carries what the user has typed from one form to the next. */
type SignInView = { userId: string; notice?: string } & (
  | { name: 'credentials' }
  | { name: 'requestCode' }
  | { name: 'redeemCode' }
  | ({ name: 'challenge' } & SignInChallenge)
);

interface SignInFlowState {
  view: SignInView;
  request: RequestState & { reset: () => void };
  showView: (view: SignInView) => void;
  submitStep: (body: LoginRequest | ChallengeAnswer) => void;
}

export function useSignInFlow(serverUrl: string): SignInFlowState {
  const [view, setView] = useState<SignInView>({ name: 'credentials', userId: '' });
  const request = useSignIn(serverUrl);

  function showView(nextView: SignInView): void {
    request.reset();
    setView(nextView);
  }

  function submitStep(body: LoginRequest | ChallengeAnswer): void {
    if (request.isPending) return;
    const userId = 'userId' in body ? body.userId : view.userId;
    request.mutate(body, {
      onSuccess(challenge) {
        if (challenge) setView({ name: 'challenge', userId, ...challenge });
      },
      onError(error) {
        if (isRefusal(error) && error.status === 401) setView({ name: 'credentials', userId });
      },
    });
  }

  return { view, request, showView, submitStep };
}
