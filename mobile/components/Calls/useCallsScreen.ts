import { useState } from 'react';
import { useCalls } from '@/api/calls';
import { useTickMs } from '@/api/connection';
import { usePrefs } from '@/api/prefs';
import { useUser } from '@/api/session';
import { groupCalls } from '@/models/call';
import { buildCallRows, type CallListRow } from '@/models/callRows';

interface CallsScreenState {
  /** Null until the first snapshot or the saved board has loaded. */
  rows: CallListRow[] | null;
  error: Error | null;
  callCount: number;
  pendingCount: number | null;
  isPendingOnly: boolean;
  togglePendingOnly: () => void;
}

export function useCallsScreen(): CallsScreenState {
  const { data: calls, error } = useCalls();
  const { unitId } = useUser();
  const [prefs] = usePrefs();
  const nowMs = useTickMs();
  const [isPendingOnly, setIsPendingOnly] = useState(false);

  const sections = groupCalls(calls ?? [], unitId, prefs);
  const shownSections = sections.filter(
    ({ name }) => name === 'mine' || (isPendingOnly ? name === 'pending' : !prefs.onlyMyCalls),
  );
  const pendingCount = sections.find(({ name }) => name === 'pending')?.calls.length ?? 0;

  return {
    rows: calls ? buildCallRows(shownSections, nowMs) : null,
    error,
    callCount: shownSections.reduce((count, section) => count + section.calls.length, 0),
    pendingCount: calls ? pendingCount : null,
    isPendingOnly,
    togglePendingOnly: () => setIsPendingOnly(!isPendingOnly),
  };
}
