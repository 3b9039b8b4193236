import { Alert, Anchor, Group, Tabs, Text } from '@mantine/core';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { createSearchParams, Link } from 'react-router';
import { useUserDetail } from '../../api/users';
import { QueryContent } from '../../components/ui/QueryContent';
import { SideDrawer } from '../../components/ui/SideDrawer';
import { useTimeFormatter } from '../../components/ui/useTimeFormatter';
import { ICON_SIZE } from '../../styles/theme';
import { DeviceList } from './DeviceList';
import { EditUserForm } from './EditUserForm';
import { SignInSettings } from './SignInSettings';
import { UserActionButton } from './UserActionButton';
import { SignInTag } from './UserTags';

export function UserDrawer({
  userId,
  onClose,
}: {
  userId: string;
  onClose: () => void;
}): ReactNode {
  const detailQuery = useUserDetail(userId);
  const formatTime = useTimeFormatter();

  return (
    <SideDrawer onClose={onClose} title={detailQuery.data?.user.displayName ?? userId}>
      <QueryContent query={detailQuery}>
        {({ user, sessions }) => (
          <>
            <Group gap="xs">
              <Text size="sm" c="dimmed">
                {user.id}
              </Text>
              <SignInTag user={user} />
              <Anchor
                component={Link}
                to={`/audit?${createSearchParams({ user: user.id })}`}
                size="sm"
                fw={500}
                ml="auto"
              >
                View activity
              </Anchor>
            </Group>
            {user.lockedAt && (
              <Alert
                color="red"
                icon={<Lock size={ICON_SIZE.medium} />}
                title="Locked after five failed sign-ins"
              >
                <Text size="sm" mb="xs">
                  Since {formatTime(user.lockedAt)}. Sessions that were open stay open.
                </Text>
                <UserActionButton
                  user={user}
                  action="unlock"
                  label="Unlock"
                  successMessage="Account unlocked"
                />
              </Alert>
            )}
            <Tabs defaultValue="profile" keepMountedMode="display-none">
              <Tabs.List grow mb="md">
                <Tabs.Tab value="profile">Profile</Tabs.Tab>
                <Tabs.Tab value="signIn">Sign-in</Tabs.Tab>
                <Tabs.Tab value="devices">Devices</Tabs.Tab>
              </Tabs.List>
              <Tabs.Panel value="profile">
                <EditUserForm user={user} onSaved={onClose} />
              </Tabs.Panel>
              <Tabs.Panel value="signIn">
                <SignInSettings user={user} />
              </Tabs.Panel>
              <Tabs.Panel value="devices">
                <DeviceList sessions={sessions} />
              </Tabs.Panel>
            </Tabs>
          </>
        )}
      </QueryContent>
    </SideDrawer>
  );
}
