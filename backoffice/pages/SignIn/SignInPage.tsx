import { Alert, Button, Group } from '@mantine/core';
import type { LoginRequest } from '@watchlamp/contract/sessions';
import {
  SIGN_IN_STEP_TITLES,
  type BackOfficeLoginReply,
  type ChallengeAnswer,
  type SignInChallenge,
} from '@watchlamp/contract/signIn';
import { isAxiosError } from 'axios';
import { Info } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useSignIn } from '../../api/signIn';
import { ICON_SIZE } from '../../styles/theme';
import { ChallengeStep } from './ChallengeStep';
import { CredentialsForm } from './CredentialsForm';
import { RedeemCodeForm, RequestCodeForm } from './PasswordCodeForms';
import { SignInCard } from './SignInCard';

type View =
  | { name: 'credentials' | 'requestCode' | 'redeemCode'; notice?: string }
  | ({ name: 'challenge' } & SignInChallenge);

const VIEW_TITLES = {
  credentials: 'Sign in to the back office',
  requestCode: 'Reset your password',
  redeemCode: 'Set your password',
};

interface SignInPageProps {
  /** Why the previous session ended. */
  endMessage?: string;
  onSignedIn: (reply: BackOfficeLoginReply) => void;
}

export function SignInPage({ endMessage, onSignedIn }: SignInPageProps): ReactNode {
  const [view, setView] = useState<View>({ name: 'credentials', notice: endMessage });
  const signIn = useSignIn();

  function showView(nextView: View): void {
    signIn.reset();
    setView(nextView);
  }

  function submitStep(body: LoginRequest | ChallengeAnswer): void {
    signIn.mutate(body, {
      onSuccess(reply) {
        if ('token' in reply) onSignedIn(reply);
        else setView({ name: 'challenge', ...reply });
      },
      onError(error) {
        if (isAxiosError(error) && error.status === 401) setView({ name: 'credentials' });
      },
    });
  }

  // Recovery codes are shown only once, so a stray click must not leave them.
  const canGoBack =
    view.name === 'challenge' ? view.step.name !== 'recoveryCodes' : view.name !== 'credentials';

  return (
    <SignInCard
      title={
        view.name === 'challenge' ? SIGN_IN_STEP_TITLES[view.step.name] : VIEW_TITLES[view.name]
      }
    >
      {view.name !== 'challenge' && view.notice && (
        <Alert icon={<Info size={ICON_SIZE.medium} />}>{view.notice}</Alert>
      )}
      {view.name === 'credentials' && <CredentialsForm request={signIn} onSubmit={submitStep} />}
      {view.name === 'challenge' && (
        <ChallengeStep
          step={view.step}
          request={signIn}
          onAnswer={(answer) => submitStep({ challenge: view.challenge, answer })}
        />
      )}
      {view.name === 'requestCode' && (
        <RequestCodeForm onDone={(notice) => showView({ name: 'redeemCode', notice })} />
      )}
      {view.name === 'redeemCode' && (
        <RedeemCodeForm onDone={(notice) => showView({ name: 'credentials', notice })} />
      )}
      {view.name === 'credentials' && (
        <Group justify="center" gap={0}>
          <Button variant="subtle" onClick={() => showView({ name: 'requestCode' })}>
            Forgot password
          </Button>
          <Button variant="subtle" onClick={() => showView({ name: 'redeemCode' })}>
            I have a code
          </Button>
        </Group>
      )}
      {canGoBack && (
        <Button variant="subtle" onClick={() => showView({ name: 'credentials' })}>
          Back to sign in
        </Button>
      )}
    </SignInCard>
  );
}
