import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema } from '@watchlamp/contract/sessions';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSignIn } from '@/api/auth';
import { isRefusal } from '@/models/apiError';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { PasswordField } from '../ui/PasswordField';

export function CredentialsForm({ serverUrl }: { serverUrl: string }): ReactNode {
  const { mutate: signIn, error, isPending } = useSignIn(serverUrl);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { userId: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => signIn(credentials));

  return (
    <>
      <FormField
        control={control}
        name="userId"
        label="User ID"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      {error && <Notice tone="red" title={error.message} />}
      <Button
        label={error && !isRefusal(error) ? 'Retry' : 'Sign in'}
        isBusy={isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
