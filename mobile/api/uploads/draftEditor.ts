import {
  FILE_ERROR_MESSAGES,
  findFileSizeError,
  findMimeTypeByExtension,
  sanitizeFileName,
  toAttachmentMimeType,
} from '@watchlamp/contract/attachmentFiles';
import type { FileSource, PickedFile } from '@/device/filePicker';
import { getErrorMessage } from '@/models/apiError';
import { isImage } from '@/models/attachment';
import {
  createEmptyDraft,
  type AttachOrigin,
  type FileInfo,
  type QueuedUpload,
  type UploadDraft,
  type UploadTarget,
} from '@/models/upload';
import { throwStorageError, type EncryptedFiles } from '@/stores/encryptedFiles';
import { ignoreStorageFailure } from '@/stores/encryptedStorage';
import type { OutboxLane } from '@/stores/outboxLane';
import { createTaskQueue } from '@/stores/taskQueue';
import { loadUploadDrafts, type UploadDrafts } from '@/stores/uploadDrafts';
import type { SessionScope } from '../scopes';

export interface PickResult {
  isPermissionDenied: boolean;
  rejectedFiles: { fileName: string; sizeBytes: number; message: string }[];
}

export interface DraftEditor {
  store: UploadDrafts['store'];
  /** Each accepted file is encrypted and on disk when this resolves. */
  pickFiles(origin: AttachOrigin, source: FileSource): Promise<PickResult>;
  setFields(
    origin: AttachOrigin,
    fields: Partial<Pick<UploadDraft, 'description' | 'reportNumber'>>,
  ): void;
  deleteFile(origin: AttachOrigin, fileId: string): void;
  discardDraft(origin: AttachOrigin): void;
  /** Moves the draft's files to the outbox and returns their ids. A file that fails stays in the draft. */
  submitDraft(origin: AttachOrigin, target: UploadTarget): Promise<string[]>;
}

/** Throws, without reading the file, if its size or declared type may not be attached. */
function validateFile({ name, mimeType: declaredType, sizeBytes }: PickedFile): FileInfo {
  const sizeError = findFileSizeError(sizeBytes);
  if (sizeError) throw new Error(FILE_ERROR_MESSAGES[sizeError]);
  const mimeType = toAttachmentMimeType(declaredType ?? '') ?? findMimeTypeByExtension(name);
  if (!mimeType) throw new Error(FILE_ERROR_MESSAGES.unsupported_file_type);
  return { fileName: sanitizeFileName(name), mimeType, sizeBytes };
}

export async function loadDraftEditor(
  { services, accountStorage, activePickIds }: SessionScope,
  files: EncryptedFiles,
  lane: OutboxLane<QueuedUpload>,
): Promise<DraftEditor> {
  const { picker } = services.media;
  const { store, getDraft, updateDraft } = await loadUploadDrafts(accountStorage);
  const runInOrder = createTaskQueue();

  async function importFile(origin: AttachOrigin, pickedFile: PickedFile): Promise<void> {
    const file = { id: services.cryptography.createUuid(), ...validateFile(pickedFile) };
    const thumbnail = isImage(file) ? await pickedFile.renderThumbnail().catch(() => null) : null;
    await files.writeFile(file.id, await pickedFile.readBytes(), thumbnail);
    // If this write fails the file can still be submitted, which reports a full disk itself.
    await updateDraft(origin, { files: [...getDraft(origin).files, file] }).catch(() => undefined);
  }

  function removeFromDraft(origin: AttachOrigin, fileId: string): void {
    const remainingFiles = getDraft(origin).files.filter(({ id }) => id !== fileId);
    ignoreStorageFailure(updateDraft(origin, { files: remainingFiles }));
  }

  /** Finishes whichever pick or submit the app was killed in. */
  async function recoverDrafts(): Promise<void> {
    const { drafts } = store.getState();
    const unqueuedIds = new Set(await files.listIds());
    for (const { id } of lane.store.getState().items) unqueuedIds.delete(id);
    for (const draft of drafts) {
      const unqueuedFiles = draft.files.filter(({ id }) => unqueuedIds.has(id));
      ignoreStorageFailure(updateDraft(draft.origin, { files: unqueuedFiles, isPicking: false }));
    }
    const pickingDraft = drafts.find((draft) => draft.isPicking);
    await picker.recoverFiles(async (file) => {
      if (pickingDraft) await importFile(pickingDraft.origin, file).catch(() => undefined);
    });
  }

  // A failed recovery must not keep the officer from signing in.
  await recoverDrafts().catch(() => undefined);
  return {
    store,
    async pickFiles(origin, source) {
      const rejectedFiles: PickResult['rejectedFiles'] = [];
      const pickId = services.cryptography.createUuid();
      activePickIds.add(pickId);
      await updateDraft(origin, { isPicking: true }).catch(() => undefined);
      try {
        const { isPermissionDenied } = await picker.pickFiles(source, (file) =>
          importFile(origin, file).catch((error: unknown) => {
            const { name, sizeBytes } = file;
            rejectedFiles.push({
              fileName: sanitizeFileName(name),
              sizeBytes,
              message: getErrorMessage(error),
            });
          }),
        );
        return { isPermissionDenied, rejectedFiles };
      } finally {
        activePickIds.delete(pickId);
        ignoreStorageFailure(updateDraft(origin, { isPicking: false }));
      }
    },
    setFields: (origin, fields) => ignoreStorageFailure(updateDraft(origin, fields)),
    deleteFile(origin, fileId) {
      void runInOrder(async () => {
        // A submit that ran first has moved the file to the outbox, which now owns it.
        if (!getDraft(origin).files.some(({ id }) => id === fileId)) return;
        removeFromDraft(origin, fileId);
        ignoreStorageFailure(files.deleteFile(fileId));
      });
    },
    discardDraft(origin) {
      void runInOrder(async () => {
        for (const { id } of getDraft(origin).files) ignoreStorageFailure(files.deleteFile(id));
        ignoreStorageFailure(updateDraft(origin, createEmptyDraft(origin)));
      });
    },
    submitDraft: (origin, target) =>
      runInOrder(async () => {
        const { files: draftFiles, description } = getDraft(origin);
        for (const { id, ...fileInfo } of draftFiles) {
          const upload = { ...fileInfo, description: description.trim(), target, origin };
          await lane.enqueueItem(id, upload).catch(throwStorageError);
          removeFromDraft(origin, id);
        }
        ignoreStorageFailure(updateDraft(origin, { description: '', reportNumber: null }));
        return draftFiles.map((file) => file.id);
      }),
  };
}
