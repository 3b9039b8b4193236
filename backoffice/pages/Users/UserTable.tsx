import { Anchor, Avatar, Box, Group, Table, Text } from '@mantine/core';
import type { ManagedUser } from '@watchlamp/contract/administration/users';
import type { ReactNode } from 'react';
import { createSearchParams, Link } from 'react-router';
import { useTimeFormatter } from '../../components/ui/useTimeFormatter';
import classes from './UserTable.module.css';
import { AccessTags, SignInTag, UnitLabel } from './UserTags';

export function UserTable({ users }: { users: ManagedUser[] }): ReactNode {
  const formatTime = useTimeFormatter();
  return (
    <Table highlightOnHover verticalSpacing="xs">
      <Table.Thead>
        <Table.Tr>
          <Table.Th>User</Table.Th>
          <Table.Th visibleFrom="sm">Unit</Table.Th>
          <Table.Th visibleFrom="sm">Access</Table.Th>
          <Table.Th visibleFrom="sm">Sign-in</Table.Th>
          <Table.Th visibleFrom="lg">Last signed in</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {users.map((user) => (
          <Table.Tr key={user.id} className={classes.row}>
            <Table.Td>
              <Group gap="sm" wrap="nowrap">
                <Avatar
                  name={user.displayName}
                  color={user.disabledAt ? 'gray' : 'green'}
                  visibleFrom="xs"
                  aria-hidden
                />
                <Box>
                  <Anchor
                    component={Link}
                    to={`?${createSearchParams({ user: user.id })}`}
                    className={classes.link}
                    size="sm"
                    fw={600}
                    c="inherit"
                  >
                    {user.displayName}
                  </Anchor>
                  <Text size="xs" c="dimmed">
                    {user.id}
                  </Text>
                  <Group hiddenFrom="sm" gap={4} mt={6}>
                    {user.unitId && <UnitLabel unitId={user.unitId} />}
                    <AccessTags user={user} />
                    <SignInTag user={user} />
                  </Group>
                </Box>
              </Group>
            </Table.Td>
            <Table.Td visibleFrom="sm">
              {user.unitId ? (
                <UnitLabel unitId={user.unitId} />
              ) : (
                <Text size="sm" c="dimmed">
                  –
                </Text>
              )}
            </Table.Td>
            <Table.Td visibleFrom="sm">
              <Group gap={4}>
                <AccessTags user={user} />
              </Group>
            </Table.Td>
            <Table.Td visibleFrom="sm">
              <SignInTag user={user} />
            </Table.Td>
            <Table.Td visibleFrom="lg" c="dimmed">
              {formatTime(user.lastSignInAt)}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
