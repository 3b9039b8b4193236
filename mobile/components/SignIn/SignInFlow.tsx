import { SIGN_IN_STEP_TITLES } from '@watchlamp/contract/signIn';
import type { ReactNode } from 'react';
import type { SavedServer } from '@/models/server';
import { Notice } from '../ui/Notice';
import { ChallengeStep } from './ChallengeStep';
import { CredentialsForm } from './CredentialsForm';
import { RedeemCodeForm, RequestCodeForm } from './PasswordCodeForms';
import { ServerSummary } from './ServerSummary';
import { SignInFrame } from './SignInFrame';
import { StepFrame } from './StepFrame';
import { useSignInFlow } from './useSignInFlow';

const CODE_REQUESTED_NOTICE = 'If that user has an email address, a code is on its way.';
const PASSWORD_SET_NOTICE = 'Your password is set. Sign in with it.';

export function SignInFlow({ server }: { server: SavedServer }): ReactNode {
  const { view, request, showView, submitStep } = useSignInFlow(server.baseUrl);
  const showCredentials = (): void => showView({ name: 'credentials', userId: view.userId });
  const codeFormProps = { serverUrl: server.baseUrl, defaultUserId: view.userId };
  const notice = view.notice ? <Notice tone="green" message={view.notice} /> : null;

  switch (view.name) {
    case 'credentials':
      return (
        <SignInFrame>
          <ServerSummary server={server} />
          {notice}
          <CredentialsForm
            defaultUserId={view.userId}
            request={request}
            onSubmit={submitStep}
            onRequestCode={(userId) => showView({ name: 'requestCode', userId })}
            onRedeemCode={(userId) => showView({ name: 'redeemCode', userId })}
          />
        </SignInFrame>
      );
    case 'requestCode':
      return (
        <StepFrame title="Reset your password" onBack={showCredentials}>
          <RequestCodeForm
            {...codeFormProps}
            onDone={(userId) =>
              showView({ name: 'redeemCode', userId, notice: CODE_REQUESTED_NOTICE })
            }
          />
        </StepFrame>
      );
    case 'redeemCode':
      return (
        <StepFrame title="Set your password" onBack={showCredentials}>
          {notice}
          <RedeemCodeForm
            {...codeFormProps}
            onDone={(userId) =>
              showView({ name: 'credentials', userId, notice: PASSWORD_SET_NOTICE })
            }
          />
        </StepFrame>
      );
    case 'challenge':
      return (
        <StepFrame
          title={SIGN_IN_STEP_TITLES[view.step.name]}
          // Recovery codes are shown only once, so a stray tap must not leave them.
          onBack={view.step.name === 'recoveryCodes' ? undefined : showCredentials}
        >
          <ChallengeStep
            step={view.step}
            request={request}
            onAnswer={(answer) => submitStep({ challenge: view.challenge, answer })}
          />
        </StepFrame>
      );
  }
}
