import { AppShell, Box, Burger, Group } from '@mantine/core';
import { useDisclosure, useMediaQuery } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useAgencyQuery } from '../api/agency';
import { QueryContent } from '../components/ui/QueryContent';
import { Brand } from './Brand';
import { Navigation } from './Navigation';

/** Below Mantine's `md` breakpoint, the navigation is a menu. */
const NARROW_SCREEN_QUERY = '(width < 62em)';

export function AppLayout(): ReactNode {
  const agencyQuery = useAgencyQuery();
  const agency = agencyQuery.data;
  const [isMenuOpen, menu] = useDisclosure();
  const isNarrow = useMediaQuery(NARROW_SCREEN_QUERY, undefined, {
    getInitialValueInEffect: false,
  });

  return (
    <AppShell
      header={{ height: isNarrow ? 60 : 0 }}
      navbar={{ width: 248, breakpoint: 'md', collapsed: { mobile: !isMenuOpen } }}
    >
      {isNarrow && (
        <AppShell.Header px="md">
          <Group h="100%" justify="space-between" wrap="nowrap">
            <Brand agencyName={agency?.name} />
            <Burger
              opened={isMenuOpen}
              onClick={menu.toggle}
              aria-label="Menu"
              aria-expanded={isMenuOpen}
              size="sm"
              p={13}
              w={44}
              h={44}
            />
          </Group>
        </AppShell.Header>
      )}
      <AppShell.Navbar p="sm" inert={isNarrow && !isMenuOpen} style={{ overflowY: 'auto' }}>
        {!isNarrow && (
          <Box px="xs" pt="md" pb="xl">
            <Brand agencyName={agency?.name} />
          </Box>
        )}
        <Navigation onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main>
        {agency ? (
          <Outlet context={agency} />
        ) : (
          <Box p="xl">
            <QueryContent query={agencyQuery}>{() => null}</QueryContent>
          </Box>
        )}
      </AppShell.Main>
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </AppShell>
  );
}
