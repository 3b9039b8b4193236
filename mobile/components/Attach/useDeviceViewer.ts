import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { loadTemporaryCopy } from '@/api/attachments';
import { useRuntime } from '@/api/context';
import type { TemporaryFile } from '@/device/temporaryFiles';
import type { AttachmentEntry } from '@/models/attachment';
import { showErrorToast, showToast } from '../ui/Toasts';

/** An Android viewer that opens in its own task reports back before it has read the file. */
const DELETE_DELAY_MS = 60_000;

async function showCopy(copy: TemporaryFile): Promise<void> {
  try {
    await copy.openInViewer();
    setTimeout(() => copy.deleteFile(), DELETE_DELAY_MS);
  } catch {
    copy.deleteFile();
    showToast('error', 'Could not open the file', 'No app on this device can display it.');
  }
}

/** Opens a file in another app. Leaving the screen cancels the download. */
export function useDeviceViewer(entry: AttachmentEntry): {
  openFile: () => void;
  isLoading: boolean;
} {
  const runtime = useRuntime();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending } = useMutation({
    async mutationFn(signal: AbortSignal) {
      const copy = await loadTemporaryCopy(runtime, entry, signal);
      if (signal.aborted) copy.deleteFile();
      else void showCopy(copy);
    },
  });

  function openFile(): void {
    controllerRef.current = new AbortController();
    mutate(controllerRef.current.signal, {
      onError: (error) => showErrorToast('Could not open the file', error),
    });
  }
  return { openFile, isLoading: isPending };
}
