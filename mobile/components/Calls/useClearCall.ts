import type { Call } from '@watchlamp/contract/calls';
import { use, useState } from 'react';
import { useCallAction, type CallAction } from '@/api/calls';
import { useUser } from '@/api/session';
import { getErrorCode } from '@/models/apiError';
import { RequestedReleasesContext } from '../Session/ReleaseNotifier';
import { showToast } from '../ui/Toasts';

interface ClearCallState {
  /** The other units that the sheet names, and that closing the call would release. */
  otherUnitIds: string[];
  clearCall: (disposition: string) => void;
  leaveCall: () => void;
  pendingAction: CallAction['name'] | null;
  error: Error | null;
}

export function useClearCall(call: Call, onDone: () => void): ClearCallState {
  const { unitId } = useUser();
  const { mutateAsync, isPending, variables, error } = useCallAction();
  const requestedReleases = use(RequestedReleasesContext);
  const currentUnitIds = call.units.map((unit) => unit.unitId);
  // The sheet holds still while the officer chooses. If a unit joins meanwhile, the server refuses
  // the close, and only then does the sheet show the new list.
  const [heldUnitIds, setHeldUnitIds] = useState(currentUnitIds);
  const seenUnitIds = getErrorCode(error) === 'units_changed' ? currentUnitIds : heldUnitIds;

  function runAction(action: CallAction, successTitle: string): void {
    setHeldUnitIds(seenUnitIds);
    requestedReleases?.add(call.id);
    mutateAsync(action).then(
      () => {
        onDone();
        showToast('success', successTitle, `${call.number} · ${call.nature}`);
      },
      // The sheet shows `error`.
      () => requestedReleases?.delete(call.id),
    );
  }

  return {
    otherUnitIds: seenUnitIds.filter((id) => id !== unitId),
    clearCall: (disposition) =>
      runAction(
        { name: 'clear', callId: call.id, data: { disposition, seenUnitIds } },
        'Call cleared',
      ),
    leaveCall: () => runAction({ name: 'leave', callId: call.id }, 'Your unit is clear'),
    pendingAction: isPending ? variables.name : null,
    error,
  };
}
