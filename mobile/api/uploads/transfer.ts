import {
  attachmentSchema,
  type Attachment,
  type UploadFields,
} from '@watchlamp/contract/attachments';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { ApiError } from '@/models/apiError';
import type { OutboxItem } from '@/models/outboxItem';
import type { QueuedUpload } from '@/models/upload';
import type { ApiClient } from '../client';

const STALL_TIMEOUT_MS = 90_000;

interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

/** 25 MB can take an hour on a weak signal, so a transfer times out only when no byte moves. */
async function sendTransfer<Reply>(
  api: ApiClient,
  replySchema: z.ZodType<Reply>,
  config: AxiosRequestConfig,
  { signal, onUploadProgress }: TransferOptions,
): Promise<Reply> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  }

  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    return await api.sendRequest(replySchema, {
      ...config,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: restartStallTimer,
      onUploadProgress({ progress = 0 }) {
        restartStallTimer();
        onUploadProgress?.(progress);
      },
    });
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal?.aborted;
    throw hasStalled ? new ApiError('timeout', 'The connection stopped responding.') : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

export function postAttachment(
  api: ApiClient,
  { id, payload }: OutboxItem<QueuedUpload>,
  filePart: Blob,
  options: TransferOptions,
): Promise<Attachment> {
  const { target, description, fileName } = payload;
  const fields: UploadFields = {
    id,
    targetType: target.type,
    targetId: target.id,
    description,
    fileName,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', filePart);
  return sendTransfer(
    api,
    attachmentSchema,
    { method: 'POST', url: '/attachments', data: form },
    options,
  );
}

export async function downloadBytes(
  api: ApiClient,
  url: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const config: AxiosRequestConfig = { url, responseType: 'arraybuffer' };
  return new Uint8Array(await sendTransfer(api, z.instanceof(ArrayBuffer), config, { signal }));
}
