import { QueryObserver } from '@tanstack/react-query';
import type { Call } from '@watchlamp/contract/calls';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useRuntime } from '@/api/context';
import { useUser } from '@/api/session';
import { findAssignment } from '@/models/call';
import { showToast } from '../ui/Toasts';

/** The ids of the calls that the user has asked to clear or leave, and that are still on the board. */
export const RequestedReleasesContext = createContext<Set<string> | null>(null);

/** Warns when someone else clears the user's call or removes their unit from it. */
export function ReleaseNotifier({ children }: { children: ReactNode }): ReactNode {
  const { queryClient, boardQueries, services } = useRuntime();
  const { unitId } = useUser();
  const [requestedReleases] = useState(() => new Set<string>());

  useEffect(() => {
    const observer = new QueryObserver(queryClient, { ...boardQueries.calls, enabled: false });
    function listAssignedCalls(): Call[] {
      const calls = observer.getCurrentResult().data?.calls ?? [];
      return calls.filter((call) => findAssignment(call, unitId));
    }

    let previousCalls = listAssignedCalls();
    return observer.subscribe(() => {
      const assignedCalls = listAssignedCalls();
      for (const call of previousCalls) {
        if (assignedCalls.some(({ id }) => id === call.id)) continue;
        const wasRequested = requestedReleases.delete(call.id);
        if (wasRequested) continue;
        services.haptics.signalWarning();
        showToast('warning', 'You are no longer on this call', `${call.number} · ${call.nature}`);
      }
      previousCalls = assignedCalls;
    });
  }, [queryClient, boardQueries, services, unitId, requestedReleases]);

  return <RequestedReleasesContext value={requestedReleases}>{children}</RequestedReleasesContext>;
}
