import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Attachment } from '@watchlamp/contract/attachments';
import { typedRecordSchemas, type Report } from '@watchlamp/contract/records';
import { fromByteArray } from 'base64-js';
import { useStore } from 'zustand';
import type { TemporaryFile } from '@/device/temporaryFiles';
import { isRefusal } from '@/models/apiError';
import {
  isImage,
  toQueuedAttachment,
  type AttachmentEntry,
  type QueuedAttachment,
} from '@/models/attachment';
import { createEmptyDraft, type AttachOrigin, type UploadDraft } from '@/models/upload';
import { findUploadDraft } from '@/stores/uploadDrafts';
import type { ApiClient } from './client';
import { useRuntime } from './context';
import type { SessionRuntime } from './sessionRuntime';
import { createTemporaryCopy } from './uploadOutbox';
import { downloadBytes } from './uploads/transfer';

const LOOKUP_DEBOUNCE_MS = 400;

export function useQueuedAttachments(): QueuedAttachment[] {
  return useStore(useRuntime().uploads.lane.store, (state) => state.items).map(toQueuedAttachment);
}

export function useUploadedAttachments(): Attachment[] {
  return useStore(useRuntime().uploads.transferStore, (state) => state.uploaded);
}

/** Null unless the upload is in flight. */
export function useUploadPercent(id: string): number | null {
  return useStore(useRuntime().uploads.transferStore, ({ activeUpload }) =>
    activeUpload?.id === id ? Math.floor(Math.min(activeUpload.fraction, 1) * 100) : null,
  );
}

export function useUploadDrafts(): UploadDraft[] {
  return useStore(useRuntime().uploads.draftEditor.store, (state) => state.drafts);
}

export function useUploadDraft(origin: AttachOrigin): UploadDraft {
  return findUploadDraft(useUploadDrafts(), origin) ?? createEmptyDraft(origin);
}

async function loadThumbnail(
  { api, uploads }: SessionRuntime,
  entry: AttachmentEntry,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  if (entry.uploadState !== 'done') return uploads.files.readThumbnail(entry.id);
  return entry.thumbnailUrl ? downloadBytes(api, entry.thumbnailUrl, signal) : null;
}

/** A data URI, which stays in memory. The thumbnail of a queued file is kept after its upload. */
export function useThumbnailUri(entry: AttachmentEntry): string | null {
  const runtime = useRuntime();
  const { data = null } = useQuery({
    queryKey: ['attachmentThumbnail', entry.id],
    async queryFn({ signal }) {
      const jpeg = await loadThumbnail(runtime, entry, signal);
      return jpeg && `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
    },
    enabled: isImage(entry),
    staleTime: Infinity,
  });
  return data;
}

/** The caller must delete the copy. */
export async function loadTemporaryCopy(
  runtime: SessionRuntime,
  entry: AttachmentEntry,
  signal?: AbortSignal,
): Promise<TemporaryFile> {
  const bytes =
    entry.uploadState === 'done'
      ? await downloadBytes(runtime.api, entry.storageUrl, signal)
      : await runtime.uploads.files.readContent(entry.id);
  return createTemporaryCopy(runtime, entry, bytes);
}

async function findReport(
  api: ApiClient,
  reportNumber: string,
  signal: AbortSignal,
): Promise<Report | null> {
  const url = `/records/report/${encodeURIComponent(reportNumber)}`;
  try {
    return (await api.sendRequest(typedRecordSchemas.report, { url, signal })).record;
  } catch (error) {
    if (isRefusal(error) && error.status === 404) return null;
    throw error;
  }
}

/** The data is null if no report has the number. A null `reportNumber` sends no request. */
export function useReportLookup(reportNumber: string | null): UseQueryResult<Report | null> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['reportLookup', reportNumber],
    queryFn: reportNumber
      ? async ({ signal }) => {
          // The next keystroke aborts `signal`, so only a pause in typing sends a request.
          await new Promise((resolve) => setTimeout(resolve, LOOKUP_DEBOUNCE_MS));
          return findReport(api, reportNumber, signal);
        }
      : skipToken,
    gcTime: 0,
  });
}
