import { Stack } from '@mantine/core';
import type { LinkRefusal } from '@watchlamp/contract/administration/link';
import { CircleCheck, CircleX } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionCard } from '../../components/ui/SectionCard';
import { SettingRow } from '../../components/ui/SettingRow';
import { useTimeFormatter } from '../../components/ui/useTimeFormatter';

export function RefusalsCard({ refusals }: { refusals: LinkRefusal[] }): ReactNode {
  const formatTime = useTimeFormatter('medium');
  return (
    <SectionCard
      title="Recent refusals"
      description="Nothing in a refused request is applied. Older ones are in the audit log."
    >
      <Stack>
        {refusals.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            title="No refusals"
            hint="A request that Watchlamp cannot accept appears here with its cause."
          />
        )}
        {refusals.map(({ id, at, keyName, ipAddress, route, message }) => (
          <SettingRow
            key={id}
            icon={CircleX}
            color="red"
            title={message}
            description={[formatTime(at), keyName ?? 'Unknown key', ipAddress, route]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
      </Stack>
    </SectionCard>
  );
}
