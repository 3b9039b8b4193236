import { getDownloadFileName } from '@watchlamp/contract/attachmentFiles';
import type { Attachment } from '@watchlamp/contract/attachments';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TemporaryFile } from '@/device/temporaryFiles';
import type { OutboxItem } from '@/models/outboxItem';
import {
  queuedUploadSchema,
  type FileInfo,
  type QueuedUpload,
  type UploadTarget,
} from '@/models/upload';
import {
  createEncryptedFiles,
  throwStorageError,
  type EncryptedFiles,
} from '@/stores/encryptedFiles';
import { startOutboxLane, type OutboxLane } from '@/stores/outboxLane';
import { listUnsentEntries } from '@/stores/uploadDrafts';
import type { AppScope, SessionScope } from './scopes';
import { loadDraftEditor, type DraftEditor } from './uploads/draftEditor';
import { postAttachment } from './uploads/transfer';

interface TransferState {
  activeUpload: { id: string; fraction: number } | null;
  /** What this session has uploaded, so that a list on screen shows it without a refetch. */
  uploaded: Attachment[];
}

export interface UploadOutbox {
  lane: OutboxLane<QueuedUpload>;
  files: EncryptedFiles;
  draftEditor: DraftEditor;
  transferStore: StoreApi<TransferState>;
  /** For uploads that the server refused. They keep their ids and files, and go again. */
  changeTarget(ids: string[], target: UploadTarget): Promise<void>;
}

export function createTemporaryCopy(
  { services }: AppScope,
  { fileName, mimeType }: FileInfo,
  bytes: Uint8Array,
): Promise<TemporaryFile> {
  // The name becomes part of a file: URI, in which characters such as % and # have a meaning.
  const name = getDownloadFileName(fileName, mimeType).replace(/[^\w.-]/g, '_');
  return services.media.temporaryFiles
    .createFile({ name, mimeType, bytes })
    .catch(throwStorageError);
}

export async function startUploadOutbox(scope: SessionScope): Promise<UploadOutbox> {
  const files = createEncryptedFiles(scope.services.media.queuedFiles, scope.cipher);
  const transferStore = createStore<TransferState>(() => ({ activeUpload: null, uploaded: [] }));

  async function sendUpload(item: OutboxItem<QueuedUpload>, signal: AbortSignal): Promise<void> {
    const { id, payload } = item;
    // A canceled upload can still report after the next one has started.
    function updateIfActive(activeUpload: TransferState['activeUpload']): void {
      if (transferStore.getState().activeUpload?.id === id)
        transferStore.setState({ activeUpload });
    }

    transferStore.setState({ activeUpload: { id, fraction: 0 } });
    try {
      const copy = await createTemporaryCopy(scope, payload, await files.readContent(id));
      const attachment = await postAttachment(scope.api, item, copy.formPart, {
        signal,
        onUploadProgress: (fraction) => updateIfActive({ id, fraction }),
      }).finally(() => copy.deleteFile());
      transferStore.setState(({ uploaded }) => ({ uploaded: [...uploaded, attachment] }));
    } finally {
      updateIfActive(null);
    }
  }

  const lane = await startOutboxLane({
    name: 'uploads',
    storage: scope.accountStorage,
    connectionStore: scope.connectionStore,
    payloadSchema: queuedUploadSchema,
    // One file at a time: on a weak signal, parallel uploads would all stay unfinished.
    getOrderKey: () => 'uploads',
    sendItem: sendUpload,
    onItemDeleted: (id) => files.deleteFile(id),
  });

  async function changeTarget(ids: string[], target: UploadTarget): Promise<void> {
    for (const { id, payload } of lane.store.getState().items) {
      if (ids.includes(id))
        await lane.enqueueItem(id, { ...payload, target }).catch(throwStorageError);
    }
  }

  return {
    lane,
    files,
    transferStore,
    changeTarget,
    draftEditor: await loadDraftEditor(scope, files, lane),
  };
}

async function removeOrphanedQueuedFiles({
  services,
  cipher,
  deviceStorage,
  activePickIds,
}: AppScope): Promise<void> {
  // A pick writes its file before the draft that refers to it.
  if (activePickIds.size > 0) return;
  const files = createEncryptedFiles(services.media.queuedFiles, cipher);
  const storedIds = await files.listIds();
  const unsentEntries = await listUnsentEntries(deviceStorage);
  const referencedIds = new Set(unsentEntries.map((entry) => entry.itemId));
  for (const id of storedIds) {
    if (!referencedIds.has(id)) await files.deleteFile(id);
  }
}

/** Runs while no session is open: at launch, before a session starts and after one ends. */
export async function removeUnreferencedFiles(scope: AppScope): Promise<void> {
  await Promise.allSettled([
    scope.services.media.temporaryFiles.deleteAllFiles(),
    removeOrphanedQueuedFiles(scope),
  ]);
}
