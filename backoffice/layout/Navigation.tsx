import { Box, NavLink, Stack } from '@mantine/core';
import { Building2, Cable, CircleUserRound, FileUp, LogOut, ScrollText, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink as RouterLink } from 'react-router';
import { useSignOut } from '../api/account';
import { useSession } from '../session/session';
import { ICON_SIZE } from '../styles/theme';

const PAGES = [
  { path: '/users', label: 'Users', icon: Users },
  { path: '/agency', label: 'Agency', icon: Building2 },
  { path: '/link', label: 'Link', icon: Cable },
  { path: '/import', label: 'Import', icon: FileUp },
  { path: '/audit', label: 'Audit', icon: ScrollText },
];

export function Navigation({ onNavigate }: { onNavigate: () => void }): ReactNode {
  const { user, endSession } = useSession();
  const signOut = useSignOut();

  function handleSignOut(): void {
    signOut.mutate();
    endSession();
  }

  return (
    <Stack gap={4} flex={1}>
      {PAGES.map(({ path, label, icon: Icon }) => (
        <NavLink
          key={path}
          component={RouterLink}
          to={path}
          label={label}
          leftSection={<Icon size={ICON_SIZE.medium} />}
          onClick={onNavigate}
        />
      ))}
      <Box flex={1} />
      <NavLink
        component={RouterLink}
        to="/account"
        label="My account"
        description={user.displayName}
        leftSection={<CircleUserRound size={ICON_SIZE.medium} />}
        onClick={onNavigate}
      />
      <NavLink
        component="button"
        label="Sign out"
        leftSection={<LogOut size={ICON_SIZE.medium} />}
        onClick={handleSignOut}
      />
    </Stack>
  );
}
