import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  importPreviewSchema,
  importUploadListSchema,
  importUploadSchema,
  type UploadKind,
  type ImportOptions,
  type ImportPreview,
  type ImportRunOptions,
  type ImportUpload,
} from '@watchlamp/contract/import';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { z } from 'zod';
import { useApi } from './client';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const IMPORTS_PATH = '/admin/api/imports';
const UPLOADS_KEY = ['importUploads'];
const UPLOAD_LIST_KEY = [...UPLOADS_KEY, 'list'];
const POLL_INTERVAL_MS = 700;

interface FileUpload {
  kind: UploadKind;
  file: File;
  onProgress: (fraction: number) => void;
}

function getPollInterval(uploads: (ImportUpload | undefined)[] = []): number | false {
  return uploads.some((upload) => upload?.status === 'running') && POLL_INTERVAL_MS;
}

export function useImportUploads(): UseQueryResult<ImportUpload[]> {
  const api = useApi();
  return useQuery({
    queryKey: UPLOAD_LIST_KEY,
    queryFn: async () => importUploadListSchema.parse((await api.get(IMPORTS_PATH)).data).uploads,
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });
}

export function useImportUpload(id: string): UseQueryResult<ImportUpload> {
  const api = useApi();
  return useQuery({
    queryKey: [...UPLOADS_KEY, id],
    queryFn: async () =>
      importUploadSchema.parse((await api.get(`${IMPORTS_PATH}/${encodeURIComponent(id)}`)).data),
    refetchInterval: ({ state }) => getPollInterval([state.data]),
  });
}

export function useImportPreview(
  id: string,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['importPreview', id, options],
    queryFn: async () =>
      importPreviewSchema.parse((await api.post(`${IMPORTS_PATH}/${id}/preview`, options)).data),
    placeholderData: keepPreviousData,
    // An uploaded file never changes.
    staleTime: Infinity,
  });
}

export function useUploadImportFile(): ApiMutation<FileUpload, ImportUpload> {
  return useApiMutation(importUploadSchema, (api, { kind, file, onProgress }) =>
    api.postForm(
      IMPORTS_PATH,
      { file },
      {
        params: { kind },
        timeout: 0,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
    ),
  );
}

export function useStartImport(id: string): ApiMutation<ImportRunOptions> {
  return useApiMutation(
    importUploadSchema,
    (api, options) => api.post(`${IMPORTS_PATH}/${id}/run`, options),
    UPLOADS_KEY,
  );
}

export function useStopImport(id: string): ApiMutation {
  return useApiMutation(emptyReplySchema, (api) => api.post(`${IMPORTS_PATH}/${id}/stop`));
}

export function useDiscardImport(id: string): ApiMutation {
  return useApiMutation(
    emptyReplySchema,
    (api) => api.delete(`${IMPORTS_PATH}/${id}`),
    UPLOAD_LIST_KEY,
  );
}

export function useDownloadRefusedRows(id: string): ApiMutation<void, Blob> {
  return useApiMutation(z.instanceof(Blob), (api) =>
    api.get(`${IMPORTS_PATH}/${id}/refused`, { responseType: 'blob', timeout: 0 }),
  );
}
