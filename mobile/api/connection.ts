import { useStore } from 'zustand';
import { isLive } from '@/stores/connection';
import { useRuntime } from './context';

export function useIsLive(): boolean {
  return useStore(useRuntime().connectionStore, isLive);
}

/** Renders again only when the primitive that `select` derives from the server's time changes. */
export function useServerTime<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
): Value {
  return useStore(useRuntime().serverClock.tickStore, ({ nowMs }) => select(nowMs));
}
