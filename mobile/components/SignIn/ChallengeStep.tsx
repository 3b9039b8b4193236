import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { newPasswordFormSchema } from '@watchlamp/contract/passwords';
import type { SignInStep, StepAnswer } from '@watchlamp/contract/signIn';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CodeForm } from '../Account/CodeForm';
import { EnrollmentForm } from '../Account/EnrollmentForm';
import { NewPasswordFields } from '../Account/NewPasswordFields';
import { RecoveryCodeList } from '../Account/RecoveryCodeList';
import { RequestForm, type RequestState } from '../Account/RequestForm';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface StepProps {
  request: RequestState & { reset: () => void };
  onAnswer: (answer: StepAnswer) => void;
}

function SecondFactorStep({ request, onAnswer }: StepProps): ReactNode {
  const [isRecovery, setIsRecovery] = useState(false);
  const kind = isRecovery ? 'recovery' : 'authenticator';

  function toggleKind(): void {
    request.reset();
    setIsRecovery(!isRecovery);
  }

  return (
    <>
      <AppText>
        {isRecovery
          ? 'Type one of the recovery codes that you saved.'
          : 'Type the code that your authenticator app shows for Watchlamp.'}
      </AppText>
      <CodeForm
        key={kind}
        kind={kind}
        autoFocus
        request={request}
        onSubmit={(code) => onAnswer({ step: 'secondFactor', code })}
      />
      <Button
        label={isRecovery ? 'Use the authenticator app' : 'Use a recovery code'}
        variant="secondary"
        isDisabled={request.isPending}
        onPress={toggleKind}
      />
    </>
  );
}

function PasswordChangeStep({ request, onAnswer }: StepProps): ReactNode {
  const form = useForm({
    resolver: standardSchemaResolver(newPasswordFormSchema),
    defaultValues: { newPassword: '', confirmation: '' },
  });
  return (
    <>
      <AppText>The password that you were given is temporary.</AppText>
      <RequestForm
        form={form}
        request={request}
        submitLabel="Set password"
        onSubmit={({ newPassword }) => onAnswer({ step: 'passwordChange', newPassword })}
      >
        {(submitForm) => <NewPasswordFields onSubmit={submitForm} />}
      </RequestForm>
    </>
  );
}

export function ChallengeStep({ step, ...stepProps }: StepProps & { step: SignInStep }): ReactNode {
  const { request, onAnswer } = stepProps;
  const errorNotice = request.error && <Notice tone="red" message={request.error.message} />;

  switch (step.name) {
    case 'secondFactor':
      return <SecondFactorStep {...stepProps} />;
    case 'passwordChange':
      return <PasswordChangeStep {...stepProps} />;
    case 'enrollment':
      return (
        <EnrollmentForm
          enrollment={step}
          request={request}
          onSubmit={(code) => onAnswer({ step: 'enrollment', code })}
        />
      );
    case 'recoveryCodes':
      return (
        <>
          <RecoveryCodeList recoveryCodes={step.recoveryCodes} />
          {errorNotice}
          <Button
            label="I have saved them"
            isBusy={request.isPending}
            onPress={() => onAnswer({ step: 'recoveryCodes' })}
          />
        </>
      );
    case 'useNotice':
      return (
        <>
          <AppText>{step.text}</AppText>
          {errorNotice}
          <Button
            label="I acknowledge"
            isBusy={request.isPending}
            onPress={() => onAnswer({ step: 'useNotice' })}
          />
        </>
      );
    case 'secondFactorPolicy':
      // The server asks this only in the back office.
      return null;
  }
}
