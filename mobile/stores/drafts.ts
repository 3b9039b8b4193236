import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readAllValues, type EncryptedStorage } from './encryptedStorage';

const KEY_PREFIX = 'drafts/';

/** A draft already has its comment's id, so submitting it twice queues one comment. */
const draftSchema = z.object({ commentId: z.string(), callId: z.string(), text: z.string() });
export type Draft = z.infer<typeof draftSchema>;

export interface DraftsState {
  drafts: Draft[];
  hasSaveFailed: boolean;
  /** Empty text deletes the draft. */
  setDraftText: (callId: string, text: string) => void;
}
export type DraftsStore = StoreApi<DraftsState>;

export function findDraft({ drafts }: DraftsState, callId: string): Draft | undefined {
  return drafts.find((draft) => draft.callId === callId);
}

export async function loadDraftsStore(
  storage: EncryptedStorage,
  createUuid: () => string,
): Promise<DraftsStore> {
  const savedDrafts = await readAllValues(storage, KEY_PREFIX, draftSchema);

  return createStore<DraftsState>((set, get) => ({
    drafts: savedDrafts,
    hasSaveFailed: false,
    setDraftText(callId, text) {
      const draft = {
        commentId: findDraft(get(), callId)?.commentId ?? createUuid(),
        callId,
        text,
      };
      const otherDrafts = get().drafts.filter((other) => other.callId !== callId);
      set({ drafts: text ? [...otherDrafts, draft] : otherDrafts });

      const key = KEY_PREFIX + encodeURIComponent(callId);
      const save = text ? storage.writeValue(key, draft) : storage.removeValue(key);
      save.then(
        () => set({ hasSaveFailed: false }),
        () => set({ hasSaveFailed: true }),
      );
    },
  }));
}
