import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useRuntime } from './context';

const STALE_AFTER_MS = 60_000;

/** `fetchedAtMs` is the server's time when the request was sent. */
export type Snapshot<Reply> = Reply & { fetchedAtMs: number };

interface SnapshotOptions {
  enabled: boolean;
  staleTime: number;
  gcTime: number;
  refetchOnMount: 'always';
}

/** False while the live connection is only resynchronizing, when requests still succeed. */
export function useIsOffline(): boolean {
  return useStore(useRuntime().connectionStore, ({ status }) => status === 'offline');
}

/**
 * Query options for data that no event keeps current. It is never reused by a later screen, so
 * each view is audited, and it is fetched again when its screen or the connection returns.
 */
export function useSnapshotOptions(): SnapshotOptions {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  return {
    enabled: isFocused && !isOffline,
    staleTime: STALE_AFTER_MS,
    gcTime: 0,
    refetchOnMount: 'always',
  };
}
