import type { PrefsUpdate } from '@watchlamp/contract/prefs';
import { useStore } from 'zustand';
import { changePrefs } from '@/stores/prefs';
import { useRuntime } from './context';

export function usePrefs(): [PrefsUpdate, (change: Partial<PrefsUpdate>) => void] {
  const { prefsStore } = useRuntime();
  const prefs = useStore(prefsStore, (state) => state.prefs);
  return [prefs, (change) => changePrefs(prefsStore, change)];
}
