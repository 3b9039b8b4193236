import { Button, Divider, Stack } from '@mantine/core';
import type { ManagedUser } from '@watchlamp/contract/administration/users';
import { KeyRound, ShieldCheck, ShieldOff, UserCheck, UserX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useAgency } from '../../api/agency';
import { SettingRow } from '../../components/ui/SettingRow';
import { useTimeFormatter } from '../../components/ui/useTimeFormatter';
import { useSession } from '../../session/session';
import { TemporaryPasswordButton } from './TemporaryPasswordButton';
import { UserActionButton } from './UserActionButton';

interface UserProps {
  user: ManagedUser;
}

function describePassword({ hasPassword, mustChangePassword }: ManagedUser): string {
  if (!hasPassword) return 'None yet, so they cannot sign in.';
  return mustChangePassword
    ? 'Temporary. They must change it at first use.'
    : 'They have their own password.';
}

function PasswordRow({ user }: UserProps): ReactNode {
  const { isMailConfigured } = useAgency();
  const canReceiveCode = isMailConfigured && user.email !== null && user.disabledAt === null;
  return (
    <SettingRow icon={KeyRound} title="Password" description={describePassword(user)}>
      {canReceiveCode && (
        <UserActionButton
          user={user}
          action="send-code"
          label={user.hasPassword ? 'Email reset code' : 'Email invitation'}
          successMessage={`Code sent to ${user.email}`}
        />
      )}
      <TemporaryPasswordButton user={user} />
    </SettingRow>
  );
}

function SecondFactorRow({ user }: UserProps): ReactNode {
  const { secondFactorRequired } = useAgency();
  const nextSignIn = secondFactorRequired
    ? 'They must set up an authenticator at their next sign-in.'
    : 'Their password alone signs them in.';
  if (!user.hasSecondFactor) {
    return (
      <SettingRow icon={ShieldOff} color="gray" title="No second factor" description={nextSignIn} />
    );
  }
  return (
    <SettingRow
      icon={ShieldCheck}
      title="Second factor"
      description="An authenticator app is set up."
    >
      <UserActionButton
        user={user}
        action="reset-second-factor"
        label="Reset"
        successMessage="Second factor reset"
        confirmation={{
          title: `Reset the second factor of ${user.displayName}?`,
          consequence: `Their authenticator and recovery codes stop working. ${nextSignIn}`,
          confirmLabel: 'Reset second factor',
        }}
      />
    </SettingRow>
  );
}

function AccountStateRow({ user }: UserProps): ReactNode {
  const formatTime = useTimeFormatter();
  if (user.disabledAt) {
    return (
      <SettingRow
        icon={UserX}
        color="gray"
        title="Account is disabled"
        description={`Since ${formatTime(user.disabledAt)}`}
      >
        <UserActionButton
          user={user}
          action="enable"
          label="Enable"
          successMessage="Account enabled"
        />
      </SettingRow>
    );
  }
  return (
    <SettingRow
      icon={UserCheck}
      title="Account is enabled"
      description={`Last signed in: ${formatTime(user.lastSignInAt)}`}
    >
      <UserActionButton
        user={user}
        action="disable"
        label="Disable"
        successMessage="Account disabled"
        confirmation={{
          title: `Disable ${user.displayName}?`,
          consequence:
            'They are signed out on every device at once, and cannot sign in until you enable them again.',
          confirmLabel: 'Disable user',
        }}
      />
    </SettingRow>
  );
}

export function SignInSettings({ user }: UserProps): ReactNode {
  const isOwnAccount = useSession().user.id === user.id;
  return (
    <Stack>
      {isOwnAccount ? (
        <SettingRow
          icon={KeyRound}
          title="Password and second factor"
          description="This is your own account."
        >
          <Button component={Link} to="/account" variant="default">
            My account
          </Button>
        </SettingRow>
      ) : (
        <>
          <PasswordRow user={user} />
          <Divider />
          <SecondFactorRow user={user} />
        </>
      )}
      <Divider />
      <AccountStateRow user={user} />
    </Stack>
  );
}
