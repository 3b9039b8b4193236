import { Button, Stack } from '@mantine/core';
import type { DeviceSession } from '@watchlamp/contract/administration/users';
import { LogOut, Monitor, Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useEndSession } from '../../api/users';
import { confirmAction } from '../../components/ui/confirmAction';
import { EmptyState } from '../../components/ui/EmptyState';
import { SettingRow } from '../../components/ui/SettingRow';
import { Tag } from '../../components/ui/Tag';
import { showErrorToast, showSuccessToast } from '../../components/ui/toasts';
import { useTimeFormatter } from '../../components/ui/useTimeFormatter';

const DEVICE_BY_KIND = {
  officer: {
    icon: Smartphone,
    defaultName: 'Phone or tablet',
    consequence:
      'It loses access at once, and erases its cached calls as soon as it is online. If it is lost, reset the second factor too.',
  },
  administrator: {
    icon: Monitor,
    defaultName: 'Back office',
    consequence: 'That browser loses access at once.',
  },
};

function DeviceRow({ session }: { session: DeviceSession }): ReactNode {
  const request = useEndSession(session.id);
  const formatTime = useTimeFormatter();
  const { icon, defaultName, consequence } = DEVICE_BY_KIND[session.kind];
  const name = session.deviceName || defaultName;

  function confirmEnd(): void {
    confirmAction(
      {
        title: `End the session on ${session.deviceName || 'this device'}?`,
        consequence,
        confirmLabel: 'End it now',
      },
      () => {
        request.mutateAsync().then(() => showSuccessToast('Session ended'), showErrorToast);
      },
    );
  }

  return (
    <SettingRow
      icon={icon}
      color={session.isOpen ? 'green' : 'gray'}
      title={name}
      description={
        <>
          Signed in {formatTime(session.createdAt)}
          <br />
          Last active {formatTime(session.lastActiveAt)}
        </>
      }
    >
      {session.isOpen ? (
        <Button variant="default" loading={request.isPending} onClick={confirmEnd}>
          End session
        </Button>
      ) : (
        <Tag icon={LogOut}>Signed out</Tag>
      )}
    </SettingRow>
  );
}

export function DeviceList({ sessions }: { sessions: DeviceSession[] }): ReactNode {
  if (sessions.length === 0) {
    return (
      <EmptyState
        icon={Smartphone}
        title="No recent devices"
        hint="A device appears here when the user signs in on it."
      />
    );
  }
  return (
    <Stack gap="lg">
      {sessions.map((session) => (
        <DeviceRow key={session.id} session={session} />
      ))}
    </Stack>
  );
}
