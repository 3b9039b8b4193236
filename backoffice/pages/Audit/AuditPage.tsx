import { Button } from '@mantine/core';
import type { AuditFilter } from '@watchlamp/contract/administration/audit';
import { Download, ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { createSearchParams, useSearchParams } from 'react-router';
import { useAgency } from '../../api/agency';
import { useAuditEntries, useExportAudit } from '../../api/audit';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { QueryContent } from '../../components/ui/QueryContent';
import { saveFile } from '../../components/ui/saveFile';
import { SectionCard } from '../../components/ui/SectionCard';
import { showErrorToast } from '../../components/ui/toasts';
import { ICON_SIZE } from '../../styles/theme';
import { AuditFilterForm } from './AuditFilterForm';
import { AuditTable } from './AuditTable';

export function AuditPage(): ReactNode {
  const { timeZone } = useAgency();
  const [searchParams, setSearchParams] = useSearchParams();
  const filter: AuditFilter = Object.fromEntries(searchParams);
  const entriesQuery = useAuditEntries(filter);
  const exportRequest = useExportAudit();

  function applyFilter(values: Record<string, string>): void {
    const nextParams = createSearchParams(
      Object.entries(values).filter(([, value]) => value.trim() !== ''),
    );
    if (nextParams.toString() === searchParams.toString()) void entriesQuery.refetch();
    else setSearchParams(nextParams);
  }

  function exportEntries(): void {
    exportRequest
      .mutateAsync(filter)
      .then((csv) => saveFile(csv, 'watchlamp-audit.csv'), showErrorToast);
  }

  return (
    <Page
      title="Audit"
      subtitle={`Who did what, in ${timeZone.replaceAll('_', ' ')} time`}
      action={
        <Button
          variant="white"
          leftSection={<Download size={ICON_SIZE.medium} />}
          loading={exportRequest.isPending}
          onClick={exportEntries}
        >
          Export CSV
        </Button>
      }
    >
      <SectionCard>
        <AuditFilterForm key={searchParams.toString()} filter={filter} onSubmit={applyFilter} />
      </SectionCard>
      <SectionCard>
        <QueryContent query={entriesQuery}>
          {(entries) =>
            entries.length > 0 ? (
              <AuditTable entries={entries} />
            ) : (
              <EmptyState
                icon={ScrollText}
                title="No matching entries"
                hint="A record needs a whole last name, full name, plate, number or ID. Try fewer filters."
              />
            )
          }
        </QueryContent>
        {entriesQuery.hasNextPage && (
          <Button
            variant="light"
            fullWidth
            mt="md"
            loading={entriesQuery.isFetchingNextPage}
            onClick={() => void entriesQuery.fetchNextPage()}
          >
            Show older entries
          </Button>
        )}
      </SectionCard>
    </Page>
  );
}
