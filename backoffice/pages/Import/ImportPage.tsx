import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { Page } from '../../components/ui/Page';
import { ICON_SIZE } from '../../styles/theme';
import { FileStep } from './FileStep';
import { RecentUploads } from './RecentUploads';
import { UploadSteps } from './UploadSteps';

/** The open upload is in the address, so that a reload or a new sign-in returns to it. */
export function ImportPage(): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const uploadId = searchParams.get('upload');
  const closeUpload = (): void => setSearchParams({});

  return (
    <Page
      title="Import"
      subtitle="Load CSV exports from the agency’s system"
      action={
        uploadId && (
          <Button
            variant="white"
            leftSection={<Plus size={ICON_SIZE.medium} />}
            onClick={closeUpload}
          >
            New import
          </Button>
        )
      }
    >
      {uploadId ? (
        <UploadSteps key={uploadId} uploadId={uploadId} onDiscarded={closeUpload} />
      ) : (
        <>
          <FileStep onUploaded={({ id }) => setSearchParams({ upload: id })} />
          <RecentUploads />
        </>
      )}
    </Page>
  );
}
