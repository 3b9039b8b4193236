import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createEmptyDraft,
  uploadDraftSchema,
  type AttachOrigin,
  type UploadDraft,
} from '@/models/upload';
import {
  createAccountStorage,
  listAccounts,
  listOutboxEntries,
  type OutboxEntry,
} from './accountStorage';
import { readAllValues, type EncryptedStorage } from './encryptedStorage';

const KEY_PREFIX = 'uploadDrafts/';

/** The Attach form, saved for each origin. A camera photo exists nowhere else until it is queued. */
export interface UploadDrafts {
  store: StoreApi<{ drafts: UploadDraft[] }>;
  getDraft(origin: AttachOrigin): UploadDraft;
  /** Changes the store at once, and resolves when the change is on disk. */
  updateDraft(origin: AttachOrigin, changes: Partial<UploadDraft>): Promise<void>;
}

function isEmptyDraft({ files, description, reportNumber, isPicking }: UploadDraft): boolean {
  return files.length === 0 && description === '' && reportNumber === null && !isPicking;
}

export function findUploadDraft(
  drafts: UploadDraft[],
  origin: AttachOrigin,
): UploadDraft | undefined {
  return drafts.find((draft) => draft.origin.key === origin.key);
}

export async function loadUploadDrafts(storage: EncryptedStorage): Promise<UploadDrafts> {
  const savedDrafts = await readAllValues(storage, KEY_PREFIX, uploadDraftSchema);
  const store = createStore(() => ({ drafts: savedDrafts }));

  function getDraft(origin: AttachOrigin): UploadDraft {
    return findUploadDraft(store.getState().drafts, origin) ?? createEmptyDraft(origin);
  }

  return {
    store,
    getDraft,
    updateDraft(origin, changes) {
      const draft = { ...getDraft(origin), ...changes, origin };
      const otherDrafts = store
        .getState()
        .drafts.filter((other) => other.origin.key !== origin.key);
      store.setState({ drafts: isEmptyDraft(draft) ? otherDrafts : [...otherDrafts, draft] });

      const key = KEY_PREFIX + encodeURIComponent(origin.key);
      return isEmptyDraft(draft) ? storage.removeValue(key) : storage.writeValue(key, draft);
    },
  };
}

/** Every account's draft files and outbox items: all that a different user's sign-in would discard. */
export async function listUnsentEntries(deviceStorage: EncryptedStorage): Promise<OutboxEntry[]> {
  const draftEntries: OutboxEntry[] = [];
  for (const account of await listAccounts(deviceStorage)) {
    const storage = createAccountStorage(deviceStorage, account);
    const drafts = await readAllValues(storage, KEY_PREFIX, uploadDraftSchema);
    for (const file of drafts.flatMap((draft) => draft.files)) {
      draftEntries.push({ ...account, laneName: 'uploads', itemId: file.id });
    }
  }
  // Drafts are read first, so that a file moving to the outbox meanwhile is not missed.
  return [...draftEntries, ...(await listOutboxEntries(deviceStorage))];
}
