import { useStore } from 'zustand';
import { describeConnectionProblem, isLive } from '@/stores/connection';
import { useAgency } from './agency';
import { useRuntime } from './context';

export function useIsLive(): boolean {
  return useStore(useRuntime().connectionStore, isLive);
}

export function useConnectionProblem(): string | null {
  const { formatTime } = useAgency();
  return useStore(useRuntime().connectionStore, (state) =>
    describeConnectionProblem(state, formatTime),
  );
}

/** Renders again only when the primitive that `select` derives from the server's time changes. */
export function useServerTime<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
): Value {
  return useStore(useRuntime().serverClock.tickStore, ({ nowMs }) => select(nowMs));
}
