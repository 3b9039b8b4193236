import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useUploadDraft } from '@/api/attachments';
import { useRuntime } from '@/api/context';
import type { PickResult } from '@/api/uploads/draftEditor';
import type { FileSource } from '@/device/filePicker';
import type { AttachOrigin, UploadDraft, UploadTarget } from '@/models/upload';
import { showErrorToast } from '../ui/Toasts';
import { useTargetSelection, type TargetSelection } from './useTargetSelection';

export interface AttachForm {
  draft: UploadDraft;
  selection: TargetSelection;
  pick: UseMutationResult<PickResult, Error, FileSource>;
  hasTriedSubmit: boolean;
  isSubmitting: boolean;
  /** Empty until the draft has been queued. */
  submittedIds: string[];
  submitDraft: () => void;
}

export function useAttachForm(origin: AttachOrigin): AttachForm {
  const { draftEditor } = useRuntime().uploads;
  const draft = useUploadDraft(origin);
  const selection = useTargetSelection(origin, draft.reportNumber);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const [submittedIds, setSubmittedIds] = useState<string[]>([]);

  const pick = useMutation({
    mutationFn: (source: FileSource) => draftEditor.pickFiles(origin, source),
  });
  const submit = useMutation({
    mutationFn: (target: UploadTarget) => draftEditor.submitDraft(origin, target),
    // A repeated tap queues nothing, and must not replace the ids of the first.
    onSuccess: (ids) => setSubmittedIds((earlierIds) => [...earlierIds, ...ids]),
    onError: (error) => showErrorToast('Could not queue the upload', error),
  });

  function submitDraft(): void {
    setHasTriedSubmit(true);
    if (selection.target) submit.mutate(selection.target);
  }
  return {
    draft,
    selection,
    pick,
    hasTriedSubmit,
    isSubmitting: submit.isPending,
    submittedIds,
    submitDraft,
  };
}
