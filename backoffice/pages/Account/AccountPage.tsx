import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { Page } from '../../components/ui/Page';
import { useSession } from '../../session/session';
import { PasswordCard } from './PasswordCard';
import { SecondFactorCard } from './SecondFactorCard';

export function AccountPage(): ReactNode {
  const { user } = useSession();
  return (
    <Page title="My account" subtitle={`${user.displayName} · ${user.id}`}>
      <SimpleGrid cols={{ base: 1, sm: 2 }} style={{ alignItems: 'start' }}>
        <PasswordCard />
        <SecondFactorCard />
      </SimpleGrid>
    </Page>
  );
}
