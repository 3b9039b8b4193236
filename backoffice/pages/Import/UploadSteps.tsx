import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useDiscardImport, useImportUpload } from '../../api/imports';
import { confirmAction } from '../../components/ui/confirmAction';
import { QueryContent } from '../../components/ui/QueryContent';
import { SectionCard } from '../../components/ui/SectionCard';
import { showErrorToast } from '../../components/ui/toasts';
import { MatchStep } from './MatchStep';
import { RunStep } from './RunStep';
import { UploadSummary } from './UploadSummary';

const DISCARD_CONFIRMATION = {
  title: 'Delete this file?',
  consequence: 'The uploaded file and its refused rows leave the server. Imported rows stay.',
  confirmLabel: 'Delete file',
};

interface UploadStepsProps {
  uploadId: string;
  onDiscarded: () => void;
}

export function UploadSteps({ uploadId, onDiscarded }: UploadStepsProps): ReactNode {
  const query = useImportUpload(uploadId);
  const discard = useDiscardImport(uploadId);
  const [isEditing, setIsEditing] = useState(false);

  function confirmDiscard(): void {
    confirmAction(DISCARD_CONFIRMATION, () => {
      discard.mutate(undefined, {
        onSuccess: onDiscarded,
        onError: (error) => showErrorToast(error),
      });
    });
  }

  function renderStep(): ReactNode {
    if (!query.data) return null;
    const { options, progress } = query.data;
    if (isEditing || !options || !progress) {
      return <MatchStep upload={query.data} onStarted={() => setIsEditing(false)} />;
    }
    return (
      <RunStep
        upload={query.data}
        options={options}
        progress={progress}
        onEdit={() => setIsEditing(true)}
      />
    );
  }

  return (
    <>
      <SectionCard>
        <QueryContent query={query}>
          {(upload) => (
            <Group gap="sm">
              <UploadSummary upload={upload} />
              <Button
                variant="default"
                disabled={upload.status === 'running'}
                loading={discard.isPending}
                onClick={confirmDiscard}
              >
                Delete file
              </Button>
            </Group>
          )}
        </QueryContent>
      </SectionCard>
      {renderStep()}
    </>
  );
}
