import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useUploadDrafts } from '@/api/attachments';
import { useApplication } from '@/api/context';
import { useUnsentCount } from '@/api/outbox';
import { formatCount } from '@/models/plural';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { sessions } = useApplication();
  const unsentCount = useUnsentCount();
  const hasDraftFiles = useUploadDrafts().some(({ files }) => files.length > 0);
  const deliveryMessage = hasDraftFiles
    ? 'Queued items go out the next time you sign in. Files in a draft wait until you upload them.'
    : 'Unsent items go out the next time you sign in.';
  return (
    <ConfirmSheet
      title="Sign out?"
      message="You will get no more calls or alerts on this device."
      confirmLabel="Sign out"
      confirmIcon={LogOut}
      onConfirm={() => void sessions.signOut()}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="amber"
          icon={CloudUpload}
          title={`${formatCount(unsentCount, 'unsent item')} waiting`}
          message={`${deliveryMessage} Signing in as a different user discards them.`}
        />
      )}
    </ConfirmSheet>
  );
}
