import { Button, Table, Text } from '@mantine/core';
import {
  getRefusedRowsFileName,
  type ImportProgress,
  type ImportUpload,
} from '@watchlamp/contract/import';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useDownloadRefusedRows } from '../../api/imports';
import { saveFile } from '../../components/ui/saveFile';
import { SectionCard } from '../../components/ui/SectionCard';
import { showErrorToast } from '../../components/ui/toasts';
import { ICON_SIZE } from '../../styles/theme';
import classes from './Import.module.css';
import { formatCount } from './importLabels';

interface RefusedRowsCardProps {
  upload: ImportUpload;
  progress: ImportProgress;
}

export function RefusedRowsCard({ upload, progress }: RefusedRowsCardProps): ReactNode {
  const download = useDownloadRefusedRows(upload.id);
  const unlistedCount = progress.counts.refused - progress.firstRefusals.length;

  function downloadFile(): void {
    download
      .mutateAsync()
      .then(
        (content) => saveFile(content, getRefusedRowsFileName(upload.fileName)),
        showErrorToast,
      );
  }

  return (
    <SectionCard
      title="Refused rows"
      description="Download them, correct them in a spreadsheet, and import that file."
      action={
        <Button
          variant="light"
          leftSection={<Download size={ICON_SIZE.medium} />}
          loading={download.isPending}
          onClick={downloadFile}
        >
          Download refused rows
        </Button>
      }
    >
      <Table>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={88}>Line</Table.Th>
            <Table.Th>Cause</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {progress.firstRefusals.map(({ line, cause }) => (
            <Table.Tr key={line}>
              <Table.Td c="dimmed">{line}</Table.Td>
              <Table.Td className={classes.cause}>{cause}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {unlistedCount > 0 && (
        <Text size="sm" c="dimmed" mt="sm">
          The download has {formatCount(unlistedCount)} more.
        </Text>
      )}
    </SectionCard>
  );
}
