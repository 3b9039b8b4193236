import type { ReactNode } from 'react';
import {
  useConfirmEnrollment,
  useRemoveSecondFactor,
  useReplaceRecoveryCodes,
  useStartEnrollment,
} from '@/api/account';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toasts';
import { EnrollmentForm } from './EnrollmentForm';
import { PasswordPrompt } from './PasswordPrompt';
import { RecoveryCodeList } from './RecoveryCodeList';

interface SheetProps {
  onClose: () => void;
}

interface CodeIssuingSheetProps extends SheetProps {
  title: string;
  /** Replaces `children` once the server has issued them. */
  recoveryCodes: string[] | undefined;
  children: ReactNode;
}

function CodeIssuingSheet({
  title,
  recoveryCodes,
  onClose,
  children,
}: CodeIssuingSheetProps): ReactNode {
  if (!recoveryCodes)
    return (
      <Sheet title={title} onClose={onClose}>
        {children}
      </Sheet>
    );
  return (
    <Sheet
      title="Save your recovery codes"
      // The codes are shown only once, so a stray swipe must not dismiss them.
      onClose={() => showToast('warning', 'Save the codes first', 'Then tap “I have saved them”.')}
      footer={<Button label="I have saved them" onPress={onClose} />}
    >
      <RecoveryCodeList recoveryCodes={recoveryCodes} />
    </Sheet>
  );
}

export function EnrollmentSheet({ onClose }: SheetProps): ReactNode {
  const start = useStartEnrollment();
  const confirmation = useConfirmEnrollment();
  return (
    <CodeIssuingSheet
      title="Set up your authenticator"
      recoveryCodes={confirmation.data?.recoveryCodes}
      onClose={onClose}
    >
      {start.isSuccess ? (
        <EnrollmentForm
          enrollment={start.data}
          request={confirmation}
          onSubmit={(code) => confirmation.mutate({ ...start.variables, code })}
        />
      ) : (
        <PasswordPrompt
          explanation="First confirm that it is you."
          submitLabel="Continue"
          request={start}
          onSubmit={start.mutate}
        />
      )}
    </CodeIssuingSheet>
  );
}

export function RecoveryCodesSheet({ onClose }: SheetProps): ReactNode {
  const request = useReplaceRecoveryCodes();
  return (
    <CodeIssuingSheet
      title="New recovery codes"
      recoveryCodes={request.data?.recoveryCodes}
      onClose={onClose}
    >
      <PasswordPrompt
        explanation="Your current recovery codes will stop working."
        submitLabel="Continue"
        request={request}
        onSubmit={request.mutate}
      />
    </CodeIssuingSheet>
  );
}

export function RemoveSecondFactorSheet({ onClose }: SheetProps): ReactNode {
  const request = useRemoveSecondFactor();
  return (
    <Sheet title="Turn off your second factor?" onClose={onClose}>
      <PasswordPrompt
        explanation="Your password alone will sign you in."
        submitLabel="Turn off"
        request={request}
        onSubmit={(values) => request.mutate(values, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
