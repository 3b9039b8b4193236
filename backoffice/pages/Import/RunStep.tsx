import { Alert, Button, Group, Stack, Text, VisuallyHidden } from '@mantine/core';
import type { ImportProgress, ImportRunOptions, ImportUpload } from '@watchlamp/contract/import';
import { CircleAlert, TriangleAlert } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useStartImport, useStopImport } from '../../api/imports';
import { ErrorAlert } from '../../components/ui/ErrorAlert';
import { SectionCard } from '../../components/ui/SectionCard';
import { showErrorToast } from '../../components/ui/toasts';
import { ICON_SIZE } from '../../styles/theme';
import { CountTiles } from './CountTiles';
import { formatRowCount } from './importLabels';
import { LabeledProgress } from './LabeledProgress';
import { RefusedRowsCard } from './RefusedRowsCard';

interface RunStepProps {
  upload: ImportUpload;
  options: ImportRunOptions;
  progress: ImportProgress;
  onEdit: () => void;
}

function describeRun({ upload, options, progress }: RunStepProps): {
  title: string;
  description: string;
} {
  const subject = options.isDryRun ? 'Dry run' : 'Import';
  if (upload.status === 'running') {
    return { title: `${subject} in progress`, description: 'It continues if you leave this page.' };
  }
  const hasSavedRows = !options.isDryRun && progress.counts.added + progress.counts.changed > 0;
  if (upload.status === 'failed') {
    const savedText = 'The rows counted here are saved. Run it again to load the rest.';
    return {
      title: `${subject} stopped`,
      description: hasSavedRows ? savedText : 'Nothing was changed.',
    };
  }
  return {
    title: `${subject} finished`,
    description: hasSavedRows ? 'The changes are saved.' : 'Nothing was changed.',
  };
}

function StopButton({ uploadId }: { uploadId: string }): ReactNode {
  const stop = useStopImport(uploadId);
  return (
    <Button
      variant="default"
      loading={stop.isPending || stop.isSuccess}
      onClick={() => stop.mutate(undefined, { onError: (error) => showErrorToast(error) })}
    >
      Stop
    </Button>
  );
}

export function RunStep(props: RunStepProps): ReactNode {
  const { upload, options, progress, onEdit } = props;
  const { counts, phase, fraction } = progress;
  const start = useStartImport(upload.id);
  const heading = describeRun(props);
  const isRunning = upload.status === 'running';

  // This step replaces a long form whose buttons are at the bottom.
  useEffect(() => {
    window.scrollTo(0, 0);
  }, []);

  return (
    <>
      <SectionCard {...heading}>
        <VisuallyHidden role="status">{heading.title}</VisuallyHidden>
        <Stack>
          {isRunning && (
            <LabeledProgress
              key={phase}
              label={
                phase === 'checking'
                  ? 'Step 1 of 2: checking the file'
                  : 'Step 2 of 2: processing rows'
              }
              fraction={fraction}
            />
          )}
          {upload.failure && (
            <Alert color="red" icon={<CircleAlert size={ICON_SIZE.medium} />}>
              {upload.failure}
            </Alert>
          )}
          {(isRunning || phase === 'loading') && (
            <CountTiles counts={counts} isDryRun={options.isDryRun} />
          )}
          {counts.unlinked > 0 && (
            <Alert
              color="yellow"
              title={`No matching record for ${formatRowCount(counts.unlinked)}`}
              icon={<TriangleAlert size={ICON_SIZE.medium} />}
            >
              Officers see such a row only once its record is stored. Import the records too, and
              check that the IDs match, leading zeros included.
            </Alert>
          )}
          {counts.skipped > 0 && (
            <Text size="sm" c="dimmed">
              Skipped as totals, footers or repeated headers: {formatRowCount(counts.skipped)}.
            </Text>
          )}
          <ErrorAlert error={start.error} title="The import did not start" />
          <Group justify="flex-end" gap="sm">
            {isRunning ? (
              <StopButton uploadId={upload.id} />
            ) : (
              <Button variant="default" onClick={onEdit}>
                Back to columns
              </Button>
            )}
            {upload.status === 'failed' && (
              <Button loading={start.isPending} onClick={() => start.mutate(options)}>
                Run again
              </Button>
            )}
            {upload.status === 'finished' && options.isDryRun && (
              <Button
                loading={start.isPending}
                onClick={() => start.mutate({ ...options, isDryRun: false })}
              >
                Import
              </Button>
            )}
          </Group>
        </Stack>
      </SectionCard>
      {!isRunning && counts.refused > 0 && <RefusedRowsCard upload={upload} progress={progress} />}
    </>
  );
}
