import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { QueuedComment } from '@/models/comment';
import type { OutboxItem } from '@/models/outboxItem';
import type { OutboxEntry } from '@/stores/accountStorage';
import { listUnsentEntries } from '@/stores/uploadDrafts';
import { useApplication, useRuntime } from './context';

export function useQueuedComments(): OutboxItem<QueuedComment>[] {
  return useStore(useRuntime().comments.lane.store, (state) => state.items);
}

export function useUnsentCount(): number {
  const { lane, draftEditor } = useRuntime().uploads;
  const uploadCount = useStore(lane.store, (state) => state.items.length);
  const draftFileCount = useStore(
    draftEditor.store,
    ({ drafts }) => drafts.flatMap((draft) => draft.files).length,
  );
  return useQueuedComments().length + uploadCount + draftFileCount;
}

/** The unsent items that wait on the device for a server, for screens that show while signed out. */
export function useWaitingEntries(serverUrl: string | undefined): OutboxEntry[] {
  const { deviceStorage } = useApplication();
  const { data: entries = [] } = useQuery({
    queryKey: ['outboxEntries'],
    queryFn: () => listUnsentEntries(deviceStorage),
    gcTime: 0,
  });
  return entries.filter((entry) => entry.serverUrl === serverUrl);
}
