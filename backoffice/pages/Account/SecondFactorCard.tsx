import { Button, Divider, Modal } from '@mantine/core';
import { KeyRound, ShieldCheck, ShieldOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useSecondFactorStatus } from '../../api/account';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryContent } from '../../components/ui/QueryContent';
import { SectionCard } from '../../components/ui/SectionCard';
import { SettingRow } from '../../components/ui/SettingRow';
import { EnrollmentFlow, RecoveryCodesFlow, RemovalFlow } from './SecondFactorFlows';

export function SecondFactorCard(): ReactNode {
  const statusQuery = useSecondFactorStatus();
  const [openFlow, setOpenFlow] = useState<'enrollment' | 'recoveryCodes' | 'removal' | null>(null);
  const closeFlow = (): void => setOpenFlow(null);
  // A stray click must not dismiss recovery codes, which are shown only once.
  const modalProps = { onClose: closeFlow, closeOnClickOutside: false };

  return (
    <SectionCard
      title="Second factor"
      description="A code from an authenticator app, asked for at each sign-in."
    >
      <QueryContent query={statusQuery}>
        {({ isEnrolled, isRequired, recoveryCodeCount }) =>
          isEnrolled ? (
            <>
              <SettingRow
                icon={ShieldCheck}
                title="Authenticator is on"
                description={
                  isRequired ? 'Your agency requires it.' : 'Your agency leaves this to you.'
                }
              >
                <Button variant="default" onClick={() => setOpenFlow('enrollment')}>
                  Replace
                </Button>
                {!isRequired && (
                  <Button variant="default" onClick={() => setOpenFlow('removal')}>
                    Turn off
                  </Button>
                )}
              </SettingRow>
              <Divider />
              <SettingRow
                icon={KeyRound}
                title="Recovery codes"
                description={`${recoveryCodeCount} unused`}
              >
                <Button variant="default" onClick={() => setOpenFlow('recoveryCodes')}>
                  Get new codes
                </Button>
              </SettingRow>
            </>
          ) : (
            <EmptyState
              icon={ShieldOff}
              color="gray"
              title="No second factor"
              hint="Your password alone opens the back office."
            >
              <Button onClick={() => setOpenFlow('enrollment')}>Set up authenticator</Button>
            </EmptyState>
          )
        }
      </QueryContent>
      <Modal opened={openFlow === 'enrollment'} title="Set up your authenticator" {...modalProps}>
        <EnrollmentFlow onDone={closeFlow} />
      </Modal>
      <Modal opened={openFlow === 'recoveryCodes'} title="New recovery codes" {...modalProps}>
        <RecoveryCodesFlow onDone={closeFlow} />
      </Modal>
      <Modal opened={openFlow === 'removal'} title="Turn off your second factor?" {...modalProps}>
        <RemovalFlow onDone={closeFlow} />
      </Modal>
    </SectionCard>
  );
}
