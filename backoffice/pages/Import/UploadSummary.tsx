import { Box, Text, ThemeIcon } from '@mantine/core';
import type { ImportUpload } from '@watchlamp/contract/import';
import { Check, CircleAlert, CircleDashed, FlaskConical, Loader } from 'lucide-react';
import type { ReactNode } from 'react';
import { Tag } from '../../components/ui/Tag';
import { useTimeFormatter } from '../../components/ui/useTimeFormatter';
import { ICON_SIZE } from '../../styles/theme';
import { formatCount, KIND_LABELS } from './importLabels';

function StatusTag({ upload: { status, options, progress } }: { upload: ImportUpload }): ReactNode {
  if (status === 'uploaded') return <Tag icon={CircleDashed}>Not imported yet</Tag>;
  if (status === 'running')
    return (
      <Tag icon={Loader} color="green">
        Running
      </Tag>
    );
  if (status === 'failed')
    return (
      <Tag icon={CircleAlert} color="red">
        Stopped
      </Tag>
    );
  if (options?.isDryRun) return <Tag icon={FlaskConical}>Dry run only</Tag>;
  if (!progress?.counts.refused)
    return (
      <Tag icon={Check} color="green">
        Imported
      </Tag>
    );
  return (
    <Tag
      icon={CircleAlert}
      color="yellow"
    >{`Imported, ${formatCount(progress.counts.refused)} refused`}</Tag>
  );
}

/** The children of a flex row: the kind's icon, the file and its status. */
export function UploadSummary({ upload }: { upload: ImportUpload }): ReactNode {
  const formatTime = useTimeFormatter();
  const { label, icon: Icon } = KIND_LABELS[upload.kind];
  return (
    <>
      <ThemeIcon variant="light" size={42} radius="50%">
        <Icon size={ICON_SIZE.medium} />
      </ThemeIcon>
      <Box flex="1 1 190px" miw={0}>
        <Text fw={600} truncate>
          {upload.fileName}
        </Text>
        <Text size="sm" c="dimmed">
          {label} · {formatTime(upload.createdAt)} · {upload.createdBy}
        </Text>
      </Box>
      <StatusTag upload={upload} />
    </>
  );
}
