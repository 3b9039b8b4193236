import { Button, Stack } from '@mantine/core';
import type { LinkKey } from '@watchlamp/contract/administration/link';
import { Ban, KeyRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { useRevokeLinkKey } from '../../api/link';
import { confirmAction } from '../../components/ui/confirmAction';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionCard } from '../../components/ui/SectionCard';
import { SettingRow } from '../../components/ui/SettingRow';
import { Tag } from '../../components/ui/Tag';
import { showErrorToast, showSuccessToast } from '../../components/ui/toasts';
import { useTimeFormatter } from '../../components/ui/useTimeFormatter';

export function KeysCard({ keys }: { keys: LinkKey[] }): ReactNode {
  const revocation = useRevokeLinkKey();
  const formatTime = useTimeFormatter();

  function confirmRevocation({ id, name }: LinkKey): void {
    const confirmation = {
      title: `Revoke ${name}?`,
      consequence:
        'A system that uses this key is cut off at once, and its calls stop reaching phones. This cannot be undone.',
      confirmLabel: 'Revoke key',
    };
    confirmAction(confirmation, () => {
      revocation.mutateAsync(id).then(() => showSuccessToast(`${name} revoked`), showErrorToast);
    });
  }

  return (
    <SectionCard
      title="Keys"
      description="To replace a key without a gap, put the new one to use before you revoke the old one."
    >
      <Stack>
        {keys.length === 0 && (
          <EmptyState
            icon={KeyRound}
            title="No keys yet"
            hint="The agency’s system needs one to send calls and records. Choose New key."
          />
        )}
        {keys.map((key) => (
          <SettingRow
            key={key.id}
            icon={KeyRound}
            color={key.revokedAt ? 'gray' : 'green'}
            title={key.name}
            description={`Last used: ${formatTime(key.lastUsedAt)} · Created: ${formatTime(key.createdAt)}`}
          >
            {key.revokedAt ? (
              <Tag icon={Ban}>{`Revoked ${formatTime(key.revokedAt)}`}</Tag>
            ) : (
              <Button
                variant="default"
                aria-label={`Revoke ${key.name}`}
                onClick={() => confirmRevocation(key)}
              >
                Revoke
              </Button>
            )}
          </SettingRow>
        ))}
      </Stack>
    </SectionCard>
  );
}
