import type { UnitStatusRequest } from '@watchlamp/contract/units';
import { useUnitAction, type UnitAction } from '@/api/units';
import { useLiveRequirement } from '../Calls/useStatusActions';
import { showErrorToast, showToast } from '../ui/Toasts';

interface UnitActions {
  checkIn: () => void;
  setUnitStatus: (status: UnitStatusRequest['status']) => void;
  pendingAction: UnitAction['name'] | null;
}

export function useUnitActions(): UnitActions {
  const runIfLive = useLiveRequirement();
  const { mutateAsync, isPending, variables } = useUnitAction();
  return {
    checkIn: () =>
      runIfLive('Connect to check in', () => {
        mutateAsync({ name: 'check-in' }).then(
          (unit) =>
            showToast(
              'success',
              'Checked in',
              unit.timerMinutes > 0 ? 'Your timer has restarted.' : undefined,
            ),
          (error: unknown) => showErrorToast('Your check-in was not confirmed', error),
        );
      }),
    setUnitStatus: (status) =>
      runIfLive('Connect to change your status', () => {
        mutateAsync({ name: 'status', data: { status } }).catch((error: unknown) =>
          showErrorToast('Your status was not confirmed', error),
        );
      }),
    pendingAction: isPending ? variables.name : null,
  };
}
