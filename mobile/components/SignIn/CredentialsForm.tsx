import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { loginRequestSchema, type LoginRequest } from '@watchlamp/contract/sessions';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { getErrorCode, isRefusal } from '@/models/apiError';
import type { RequestState } from '../Account/RequestForm';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { PasswordField } from '../ui/PasswordField';
import { useSignInStyles } from './styles';

/** The server never says that an account is locked, so every refusal mentions the possibility. */
const LOCKOUT_HINT = 'After five failed tries, an administrator must unlock the account.';

export const USER_ID_FIELD = {
  name: 'userId',
  label: 'User ID',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

interface CredentialsFormProps {
  defaultUserId: string;
  request: RequestState;
  onSubmit: (credentials: LoginRequest) => void;
  onRequestCode: (userId: string) => void;
  onRedeemCode: (userId: string) => void;
}

export function CredentialsForm(props: CredentialsFormProps): ReactNode {
  const { defaultUserId, request, onSubmit, onRequestCode, onRedeemCode } = props;
  const { error, isPending } = request;
  const styles = useSignInStyles();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: standardSchemaResolver(loginRequestSchema),
    defaultValues: { userId: defaultUserId, password: '' },
  });
  const submitForm = handleSubmit((credentials) => onSubmit(credentials));
  const errorHint = getErrorCode(error) === 'invalid_credentials' ? LOCKOUT_HINT : undefined;

  return (
    <>
      <FormField
        {...USER_ID_FIELD}
        control={control}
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
      {error && <Notice tone="red" title={error.message} message={errorHint} />}
      <Button
        label={error && !isRefusal(error) ? 'Retry' : 'Sign in'}
        isBusy={isPending}
        onPress={() => void submitForm()}
      />
      <View style={styles.links}>
        <Button
          label="Forgot password"
          variant="link"
          onPress={() => onRequestCode(getValues('userId'))}
        />
        <Button
          label="I have a code"
          variant="link"
          onPress={() => onRedeemCode(getValues('userId'))}
        />
      </View>
    </>
  );
}
