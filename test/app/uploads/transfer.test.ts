import { CanceledError, type AxiosProgressEvent, type InternalAxiosRequestConfig } from 'axios';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApiClient } from '@/api/client';
import { createNetworkTransport } from '@/api/transport';
import { postAttachment } from '@/api/uploads/transfer';
import { ORIGIN, TARGET } from './support';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts an upload whose request never completes. */
async function startPendingUpload() {
  const httpAdapter = vi.fn(
    ({ signal }: InternalAxiosRequestConfig) =>
      new Promise<never>((_resolve, reject) =>
        signal?.addEventListener?.('abort', () => reject(new CanceledError())),
      ),
  );
  const api = createApiClient({
    serverUrl: 'http://127.0.0.1',
    transport: { ...createNetworkTransport(), httpAdapter },
  });
  const payload = {
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1,
    description: '',
    target: TARGET,
    origin: ORIGIN,
  } as const;
  const onError = vi.fn();
  postAttachment(api, { id: 'id', sequence: 1, failure: null, payload }, new Blob(['a']), {}).catch(
    onError,
  );
  await vi.advanceTimersByTimeAsync(0);
  return { request: httpAdapter.mock.calls[0]![0], onError };
}

test('an upload that keeps moving has no deadline', async () => {
  const { request, onError } = await startPendingUpload();

  for (let minute = 1; minute <= 60; minute++) {
    await vi.advanceTimersByTimeAsync(60_000);
    request.onUploadProgress!({ progress: minute / 60 } as AxiosProgressEvent);
  }

  expect(request.timeout).toBe(0);
  expect(onError).not.toHaveBeenCalled();
});

test('an upload that stalls for 90 seconds fails with a timeout', async () => {
  const { onError } = await startPendingUpload();

  await vi.advanceTimersByTimeAsync(90_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});
