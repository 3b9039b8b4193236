import { Button } from '@mantine/core';
import { modals } from '@mantine/modals';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLinkStatus } from '../../api/link';
import { Page } from '../../components/ui/Page';
import { QueryContent } from '../../components/ui/QueryContent';
import { SectionCard } from '../../components/ui/SectionCard';
import { ICON_SIZE } from '../../styles/theme';
import { KeysCard } from './KeysCard';
import { LinkSummary } from './LinkSummary';
import { NewKeyForm } from './NewKeyForm';
import { RefusalsCard } from './RefusalsCard';

function openNewKeyForm(): void {
  modals.open({
    title: 'New link key',
    closeOnClickOutside: false,
    children: <NewKeyForm onDone={() => modals.closeAll()} />,
  });
}

export function LinkPage(): ReactNode {
  const statusQuery = useLinkStatus();
  return (
    <Page
      title="Link"
      subtitle="The connection to the agency’s dispatch and records system"
      action={
        <Button
          variant="white"
          leftSection={<Plus size={ICON_SIZE.medium} />}
          onClick={openNewKeyForm}
        >
          New key
        </Button>
      }
    >
      <SectionCard>
        <QueryContent query={statusQuery}>
          {(status) => <LinkSummary status={status} />}
        </QueryContent>
      </SectionCard>
      {statusQuery.data && (
        <>
          <KeysCard keys={statusQuery.data.keys} />
          <RefusalsCard refusals={statusQuery.data.refusals} />
        </>
      )}
    </Page>
  );
}
