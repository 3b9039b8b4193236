import { Button, Group, Input, Stack } from '@mantine/core';
import {
  MAX_IMPORT_UPLOAD_BYTES,
  UPLOAD_TOO_LARGE_MESSAGE,
  type UploadKind,
  type ImportUpload,
} from '@watchlamp/contract/import';
import { ArrowRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useUploadImportFile } from '../../api/imports';
import { ErrorAlert } from '../../components/ui/ErrorAlert';
import { SectionCard } from '../../components/ui/SectionCard';
import { ICON_SIZE } from '../../styles/theme';
import { FileDropArea } from './FileDropArea';
import { KindPicker } from './KindPicker';
import { LabeledProgress } from './LabeledProgress';

function findFileProblem(file: File | null): string | undefined {
  if (!file) return 'Choose a file.';
  return file.size > MAX_IMPORT_UPLOAD_BYTES ? UPLOAD_TOO_LARGE_MESSAGE : undefined;
}

export function FileStep({
  onUploaded,
}: {
  onUploaded: (upload: ImportUpload) => void;
}): ReactNode {
  const [kind, setKind] = useState<UploadKind | null>(null);
  const [file, setFile] = useState<File | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [sentFraction, setSentFraction] = useState(0);
  const upload = useUploadImportFile();
  const fileProblem = findFileProblem(file);

  function submitFile(): void {
    setIsSubmitted(true);
    if (!kind || !file || fileProblem) return;
    setSentFraction(0);
    upload.mutate({ kind, file, onProgress: setSentFraction }, { onSuccess: onUploaded });
  }

  return (
    <SectionCard
      title="Choose a file"
      description="Nothing is imported until you have matched its columns and seen a preview."
    >
      <Stack>
        <Stack inert={upload.isPending}>
          <KindPicker
            value={kind}
            error={isSubmitted && !kind ? 'Choose what the file holds.' : undefined}
            onChange={setKind}
          />
          <FileDropArea file={file} onChange={setFile} />
        </Stack>
        {isSubmitted && fileProblem && <Input.Error role="alert">{fileProblem}</Input.Error>}
        {upload.variables?.file === file && (
          <ErrorAlert error={upload.error} title="The file was not accepted" />
        )}
        {upload.isPending && <LabeledProgress label="Uploading" fraction={sentFraction} />}
        <Group justify="flex-end">
          <Button
            loading={upload.isPending}
            rightSection={<ArrowRight size={ICON_SIZE.medium} />}
            onClick={submitFile}
          >
            Match columns
          </Button>
        </Group>
      </Stack>
    </SectionCard>
  );
}
