import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { EncryptedStorage } from './encryptedStorage';
import { loadPersistedStore } from './persistedStore';

const MAX_MARK_COUNT = 500;

const readMarksSchema = z.object({
  marks: z.array(z.object({ callId: z.string(), sequence: z.number() })),
});
type ReadMarksState = z.infer<typeof readMarksSchema>;
export type ReadMarksStore = StoreApi<ReadMarksState>;

export function loadReadMarksStore(storage: EncryptedStorage): Promise<ReadMarksStore> {
  return loadPersistedStore<ReadMarksState>(storage, {
    key: 'readMarks',
    schema: readMarksSchema,
    initialState: { marks: [] },
  });
}

/** The sequence of the latest comment that the user has seen on the call, or zero. */
export function getReadSequence({ marks }: ReadMarksState, callId: string): number {
  return marks.find((mark) => mark.callId === callId)?.sequence ?? 0;
}

export function markCommentsRead(store: ReadMarksStore, callId: string, sequence: number): void {
  if (sequence <= getReadSequence(store.getState(), callId)) return;
  const otherMarks = store.getState().marks.filter((mark) => mark.callId !== callId);
  store.setState({ marks: [{ callId, sequence }, ...otherMarks].slice(0, MAX_MARK_COUNT) });
}
