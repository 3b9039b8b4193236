import type { SecondFactorStatus } from '@watchlamp/contract/account';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useSecondFactorStatus } from '@/api/account';
import { Button } from '../ui/Button';
import { DetailCard } from '../ui/DetailCard';
import { ActionRow } from './ActionRow';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { EnrollmentSheet, RecoveryCodesSheet, RemoveSecondFactorSheet } from './SecondFactorSheets';

type SheetName = 'password' | 'enrollment' | 'recoveryCodes' | 'removal';

interface SecondFactorRowsProps {
  status: SecondFactorStatus;
  onOpen: (sheet: SheetName) => void;
}

function SecondFactorRows({ status, onOpen }: SecondFactorRowsProps): ReactNode {
  if (!status.isEnrolled) {
    return (
      <ActionRow
        label="Second factor"
        value={status.isRequired ? 'Required at your next sign-in' : 'Off'}
      >
        <Button
          label="Set up"
          accessibilityLabel="Set up authenticator"
          variant="link"
          onPress={() => onOpen('enrollment')}
        />
      </ActionRow>
    );
  }
  return (
    <>
      <ActionRow
        label="Second factor"
        value={status.isRequired ? 'On, as your agency requires' : 'On'}
      >
        <Button
          label="Replace"
          accessibilityLabel="Replace authenticator"
          variant="link"
          onPress={() => onOpen('enrollment')}
        />
      </ActionRow>
      <ActionRow label="Recovery codes" value={`${status.recoveryCodeCount} unused`}>
        <Button
          label="Replace"
          accessibilityLabel="Replace recovery codes"
          variant="link"
          onPress={() => onOpen('recoveryCodes')}
        />
      </ActionRow>
      {!status.isRequired && (
        <Button
          label="Turn off second factor"
          variant="neutral"
          onPress={() => onOpen('removal')}
        />
      )}
    </>
  );
}

export function AccountSecurity(): ReactNode {
  const { data: status, isFetching, refetch } = useSecondFactorStatus();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <DetailCard title="Security" icon={ShieldCheck}>
      {status ? (
        <SecondFactorRows status={status} onOpen={setOpenSheet} />
      ) : (
        <ActionRow label="Second factor" value={isFetching ? 'Checking…' : 'Could not be checked'}>
          <Button
            label="Check"
            accessibilityLabel="Check second factor"
            variant="link"
            isBusy={isFetching}
            onPress={() => void refetch()}
          />
        </ActionRow>
      )}
      <Button
        label="Change password"
        variant="secondary"
        onPress={() => setOpenSheet('password')}
      />
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'enrollment' && <EnrollmentSheet onClose={closeSheet} />}
      {openSheet === 'recoveryCodes' && <RecoveryCodesSheet onClose={closeSheet} />}
      {openSheet === 'removal' && <RemoveSecondFactorSheet onClose={closeSheet} />}
    </DetailCard>
  );
}
