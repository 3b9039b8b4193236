import { Alert, Divider, SimpleGrid, Text } from '@mantine/core';
import type { LinkStatus } from '@watchlamp/contract/administration/link';
import { findUnsupportedReason } from '@watchlamp/contract/release';
import { Cable, TriangleAlert, Unplug } from 'lucide-react';
import type { ReactNode } from 'react';
import { SettingRow } from '../../components/ui/SettingRow';
import { useTimeFormatter } from '../../components/ui/useTimeFormatter';
import { ICON_SIZE } from '../../styles/theme';

function ConnectionState({ status }: { status: LinkStatus }): ReactNode {
  if (status.isConnected) {
    return (
      <SettingRow
        icon={Cable}
        title="Connected"
        description="The agency’s system was heard within the last minute."
      />
    );
  }
  if (status.lastHeardAt === null) {
    return (
      <SettingRow
        icon={Unplug}
        color="gray"
        title="Not connected yet"
        description="Create a key and give it to whoever connects the agency’s system."
      />
    );
  }
  return (
    <SettingRow
      icon={Unplug}
      color="red"
      title="Link down"
      description="The agency’s system has been silent for over a minute. Phones tell officers to use the radio."
    />
  );
}

function LagAlert({ lagSeconds }: { lagSeconds: number }): ReactNode {
  const duration = `about ${Math.round(Math.abs(lagSeconds) / 60)} min`;
  return (
    <Alert
      color="yellow"
      title={`Dispatch’s times are ${duration} ${lagSeconds > 0 ? 'behind' : 'ahead'}`}
      icon={<TriangleAlert size={ICON_SIZE.medium} />}
    >
      {lagSeconds > 0
        ? 'A clock is wrong, or the link is delayed. Timers expire early, and a status can be ignored as older than an officer’s.'
        : 'A clock is wrong, so timers expire late.'}{' '}
      Check the clock and time zone of the agency’s system and of this server.
    </Alert>
  );
}

export function LinkSummary({ status }: { status: LinkStatus }): ReactNode {
  const formatTime = useTimeFormatter('medium');
  const unsupportedReason = findUnsupportedReason(status);
  const facts = [
    { label: 'Last heard', value: formatTime(status.lastHeardAt) },
    { label: 'System release', value: status.release ?? 'Not reported' },
    { label: 'Mobile module', value: status.mobileLicensed ? 'Licensed' : 'No license reported' },
  ];

  return (
    <>
      <ConnectionState status={status} />
      <Divider />
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        {facts.map(({ label, value }) => (
          <div key={label}>
            <Text size="xs" fw={600} c="dimmed" tt="uppercase" lts="0.04em">
              {label}
            </Text>
            <Text fw={500}>{value}</Text>
          </div>
        ))}
      </SimpleGrid>
      {status.lagSeconds !== null && <LagAlert lagSeconds={status.lagSeconds} />}
      {unsupportedReason && (
        <Alert
          color="yellow"
          title="Officers cannot sign in"
          icon={<TriangleAlert size={ICON_SIZE.medium} />}
        >
          {unsupportedReason}
        </Alert>
      )}
    </>
  );
}
