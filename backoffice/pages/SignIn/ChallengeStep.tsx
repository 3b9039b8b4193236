import { Button, Paper, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { codeFormSchema } from '@watchlamp/contract/account';
import { newPasswordFormSchema } from '@watchlamp/contract/passwords';
import type { SignInStep, StepAnswer } from '@watchlamp/contract/signIn';
import type { ReactNode } from 'react';
import { EnrollmentForm } from '../../components/account/EnrollmentForm';
import { NewPasswordFields } from '../../components/account/NewPasswordFields';
import { RecoveryCodeList } from '../../components/account/RecoveryCodeList';
import { ErrorAlert } from '../../components/ui/ErrorAlert';
import { SubmitForm, type RequestState } from '../../components/ui/SubmitForm';

interface StepProps {
  request: RequestState;
  onAnswer: (answer: StepAnswer) => void;
}

function SecondFactorStep({ request, onAnswer }: StepProps): ReactNode {
  const form = useForm({ initialValues: { code: '' }, validate: schemaResolver(codeFormSchema) });
  return (
    <SubmitForm
      onSubmit={form.onSubmit(({ code }) => onAnswer({ step: 'secondFactor', code }))}
      request={request}
      submitLabel="Verify"
    >
      <TextInput
        label="Code"
        description="The 6 digits in your authenticator app, or one of your recovery codes."
        autoComplete="one-time-code"
        spellCheck={false}
        autoFocus
        {...form.getInputProps('code')}
      />
    </SubmitForm>
  );
}

function PasswordChangeStep({ request, onAnswer }: StepProps): ReactNode {
  const form = useForm({
    initialValues: { newPassword: '', confirmation: '' },
    validate: schemaResolver(newPasswordFormSchema),
  });
  return (
    <SubmitForm
      onSubmit={form.onSubmit(({ newPassword }) =>
        onAnswer({ step: 'passwordChange', newPassword }),
      )}
      request={request}
      submitLabel="Set password"
    >
      <Text size="sm">The password that you were given is temporary.</Text>
      <NewPasswordFields getInputProps={form.getInputProps} />
    </SubmitForm>
  );
}

function PolicyStep({ request, onAnswer }: StepProps): ReactNode {
  const submitChoice = (isRequired: boolean): void =>
    onAnswer({ step: 'secondFactorPolicy', isRequired });
  return (
    <>
      <Text size="sm">
        If it does, everyone signs in with a code from an authenticator app as well as a password,
        starting with you. The FBI’s CJIS Security Policy calls for this wherever criminal justice
        information is accessed.
      </Text>
      <Text size="sm" c="dimmed">
        You can change this later on the Agency page.
      </Text>
      <ErrorAlert error={request.error} />
      <Button size="md" fz="sm" disabled={request.isPending} onClick={() => submitChoice(true)}>
        Require it for everyone
      </Button>
      <Button
        size="md"
        fz="sm"
        variant="default"
        disabled={request.isPending}
        onClick={() => submitChoice(false)}
      >
        Let each user choose
      </Button>
    </>
  );
}

export function ChallengeStep({ step, ...stepProps }: StepProps & { step: SignInStep }): ReactNode {
  const { request, onAnswer } = stepProps;
  switch (step.name) {
    case 'secondFactor':
      return <SecondFactorStep {...stepProps} />;
    case 'passwordChange':
      return <PasswordChangeStep {...stepProps} />;
    case 'secondFactorPolicy':
      return <PolicyStep {...stepProps} />;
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
        <SubmitForm
          onSubmit={() => onAnswer({ step: 'recoveryCodes' })}
          request={request}
          submitLabel="I have saved them"
        >
          <RecoveryCodeList recoveryCodes={step.recoveryCodes} />
        </SubmitForm>
      );
    case 'useNotice':
      return (
        <SubmitForm
          onSubmit={() => onAnswer({ step: 'useNotice' })}
          request={request}
          submitLabel="I acknowledge"
        >
          <Paper bg="var(--app-page-background)" p="md" withBorder>
            <Text size="sm" style={{ whiteSpace: 'pre-wrap' }}>
              {step.text}
            </Text>
          </Paper>
        </SubmitForm>
      );
  }
}
