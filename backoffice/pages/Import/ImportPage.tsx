import type { ReactNode } from 'react';
import { Page } from '../../components/ui/Page';
import { SectionCard } from '../../components/ui/SectionCard';

export function ImportPage(): ReactNode {
  return (
    <Page title="Import" subtitle="Load CSV exports from the agency’s system">
      <SectionCard title="File">Use the import admin command.</SectionCard>
    </Page>
  );
}
