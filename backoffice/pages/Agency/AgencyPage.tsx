import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useAgency, useAgencyQuery } from '../../api/agency';
import { Page } from '../../components/ui/Page';
import { LookupCard } from './LookupCard';
import { SettingsForm } from './SettingsForm';

export function AgencyPage(): ReactNode {
  // Mounting the query refetches it, since the link or an import may have changed the lists.
  useAgencyQuery();
  const { dispositions, zones } = useAgency();

  return (
    <Page title="Agency" subtitle="Saved changes reach open phones at once">
      <SettingsForm />
      <SimpleGrid cols={{ base: 1, sm: 2 }} mb="xl" style={{ alignItems: 'start' }}>
        <LookupCard
          list="dispositions"
          items={dispositions.map(({ code, label }) => ({ id: code, label }))}
        />
        <LookupCard list="zones" items={zones.map(({ id, name }) => ({ id, label: name }))} />
      </SimpleGrid>
    </Page>
  );
}
