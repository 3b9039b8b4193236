import type { RecoveryCodes } from '@watchlamp/contract/account';
import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { SecretText } from './SecretText';

export function RecoveryCodeList({ recoveryCodes }: RecoveryCodes): ReactNode {
  return (
    <>
      <AppText>
        If you lose your authenticator, each code signs you in once. Keep them somewhere other than
        this phone. They are not shown again.
      </AppText>
      <SecretText label="Recovery codes" text={recoveryCodes.join('\n')} />
    </>
  );
}
