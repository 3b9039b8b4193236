import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { QueuedComment } from '@/models/comment';
import type { OutboxItem } from '@/models/outboxItem';
import { listOutboxEntries, type OutboxEntry } from '@/stores/accountStorage';
import { useApplication, useRuntime } from './context';

export function useQueuedComments(): OutboxItem<QueuedComment>[] {
  return useStore(useRuntime().comments.lane.store, (state) => state.items);
}

export function useUnsentCount(): number {
  const uploadCount = useStore(useRuntime().uploads.lane.store, (state) => state.items.length);
  return useQueuedComments().length + uploadCount;
}

/** The unsent items that wait on the device for a server, for screens that show while signed out. */
export function useWaitingEntries(serverUrl: string | undefined): OutboxEntry[] {
  const { deviceStorage } = useApplication();
  const { data: entries = [] } = useQuery({
    queryKey: ['outboxEntries'],
    queryFn: () => listOutboxEntries(deviceStorage),
    gcTime: 0,
  });
  return entries.filter((entry) => entry.serverUrl === serverUrl);
}
