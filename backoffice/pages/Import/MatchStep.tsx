import { Button, Divider, Group, Stack, Text } from '@mantine/core';
import type { ImportOptions, ImportUpload } from '@watchlamp/contract/import';
import { Columns3 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useImportPreview, useStartImport } from '../../api/imports';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorAlert } from '../../components/ui/ErrorAlert';
import { QueryContent } from '../../components/ui/QueryContent';
import { SectionCard } from '../../components/ui/SectionCard';
import { ColumnSelectors } from './ColumnSelectors';
import { FileOptions } from './FileOptions';
import { PreviewTable } from './PreviewTable';

interface MatchStepProps {
  upload: ImportUpload;
  onStarted: () => void;
}

export function MatchStep({ upload, onStarted }: MatchStepProps): ReactNode {
  const [options, setOptions] = useState<ImportOptions>(upload.options ?? { mapping: {} });
  const query = useImportPreview(upload.id, options);
  const start = useStartImport(upload.id);
  const unmatchedLabels =
    query.data?.fields.filter(({ problem }) => problem).map(({ label }) => label) ?? [];
  const isReady = unmatchedLabels.length === 0 && !query.isPlaceholderData;

  function renderStartButton(label: string, isDryRun: boolean): ReactNode {
    return (
      <Button
        variant={isDryRun ? 'default' : 'filled'}
        disabled={!isReady}
        loading={start.isPending && start.variables.isDryRun === isDryRun}
        onClick={() => start.mutate({ ...options, isDryRun }, { onSuccess: onStarted })}
      >
        {label}
      </Button>
    );
  }

  return (
    <>
      <SectionCard
        title="Match columns"
        description="Pick several columns to join them, in order. A field with no column keeps its stored value."
      >
        <QueryContent query={query}>
          {(preview) => (
            <ColumnSelectors preview={preview} options={options} onChange={setOptions} />
          )}
        </QueryContent>
        <Divider my="md" />
        <FileOptions options={options} preview={query.data} onChange={setOptions} />
      </SectionCard>
      {query.data && (
        <SectionCard title="Preview" description="The first rows, as they will be stored.">
          <Stack>
            {unmatchedLabels.length > 0 ? (
              <EmptyState
                icon={Columns3}
                title="Some fields need a column"
                hint={`Choose one above for: ${unmatchedLabels.join(', ')}.`}
              />
            ) : (
              <PreviewTable preview={query.data} />
            )}
            <ErrorAlert error={start.error} title="The import did not start" />
            <Group justify="flex-end" gap="sm">
              <Text size="sm" c="dimmed" flex="1 1 240px">
                A dry run checks every row and saves nothing.
              </Text>
              {renderStartButton('Dry run', true)}
              {renderStartButton('Import', false)}
            </Group>
          </Stack>
        </SectionCard>
      )}
    </>
  );
}
