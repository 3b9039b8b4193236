import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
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

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Renders again only when the primitive that `select` derives from the server's time changes. A
 * screen behind another one does not render ticks, and catches up as it comes to the front.
 */
export function useServerTime<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
): Value {
  const { tickStore } = useRuntime().serverClock;
  return useSyncExternalStore(useIsFocused() ? tickStore.subscribe : skipSubscription, () =>
    select(tickStore.getState().nowMs),
  );
}

/** Renders on every tick. Use it for work over the whole board, which a selector would repeat. */
export function useTickMs(): number {
  return useServerTime((nowMs) => nowMs);
}
