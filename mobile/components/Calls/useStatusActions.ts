import { useCallAction } from '@/api/calls';
import { useIsLive } from '@/api/connection';
import { showErrorToast, showToast } from '../ui/Toasts';

type StatusAction = 'enroute' | 'arrive';

const MESSAGES: Record<StatusAction, { offline: string; failure: string }> = {
  enroute: { offline: 'Connect to go en route', failure: 'En route was not confirmed' },
  arrive: { offline: 'Connect to mark arrival', failure: 'Your arrival was not confirmed' },
};

interface StatusActions {
  sendStatus: (action: StatusAction) => void;
  pendingStatus: StatusAction | null;
}

/** A status is never queued, because a late one misleads dispatch. */
export function useLiveRequirement(): (offlineTitle: string, action: () => void) => void {
  const isLive = useIsLive();
  return (offlineTitle, action) => {
    if (isLive) action();
    else showToast('warning', offlineTitle, 'Nothing was sent. Use the radio meanwhile.');
  };
}

export function useStatusActions(callId: string): StatusActions {
  const runIfLive = useLiveRequirement();
  const { mutateAsync, isPending, variables } = useCallAction();
  const pendingName = isPending ? variables.name : null;
  return {
    sendStatus: (name) =>
      runIfLive(MESSAGES[name].offline, () => {
        // Unlike the callbacks of `mutate`, this reports a failure after the officer has left the screen.
        mutateAsync({ name, callId }).catch((error: unknown) =>
          showErrorToast(MESSAGES[name].failure, error),
        );
      }),
    pendingStatus: pendingName === 'enroute' || pendingName === 'arrive' ? pendingName : null,
  };
}
