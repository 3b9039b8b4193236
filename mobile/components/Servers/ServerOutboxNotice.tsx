import type { ReactNode } from 'react';
import { useWaitingEntries } from '@/api/outbox';
import { formatCount } from '@/models/plural';
import { Notice } from '../ui/Notice';

/** Warns that deleting or changing an address leaves its unsent items waiting. */
export function ServerOutboxNotice({ serverUrl }: { serverUrl: string }): ReactNode {
  const itemCount = useWaitingEntries(serverUrl).length;
  if (itemCount === 0) return null;
  return (
    <Notice
      tone="amber"
      title={`${formatCount(itemCount, 'unsent item')} on this device`}
      message={`Unsent items are kept, and go only to ${serverUrl}. Sign in at that address to send them.`}
    />
  );
}
