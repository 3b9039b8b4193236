import type { Call } from '@watchlamp/contract/calls';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { useHasPermission, useUser } from '@/api/session';
import { findAssignment } from '@/models/call';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { TapGuard } from '../ui/TapGuard';
import { useUnitActions } from '../Units/useUnitActions';
import { useLiveRequirement, useStatusActions } from './useStatusActions';

export const OFFLINE_CLEAR_MESSAGE = 'Connect to clear call';

/** Arrive and Clear keep their positions in every status, so a thumb can find them without looking. */
export function StatusActions({ call, onClear }: { call: Call; onClear: () => void }): ReactNode {
  const { unitId } = useUser();
  const canClear = useHasPermission('clearCall');
  const runIfLive = useLiveRequirement();
  const { sendStatus, pendingStatus } = useStatusActions(call.id);
  const { checkIn, pendingAction } = useUnitActions();
  const status = findAssignment(call, unitId)?.status;
  if (!status) return null;

  return (
    <TapGuard signature={`${status} ${canClear}`} style={layoutStyles.row}>
      {status === 'dispatched' ? (
        <Button
          isDense
          label="En route"
          icon={Navigation}
          isBusy={pendingStatus === 'enroute'}
          onPress={() => sendStatus('enroute')}
        />
      ) : (
        <Button
          isDense
          label="I'm OK"
          icon={ThumbsUp}
          variant="secondary"
          isBusy={pendingAction !== null}
          onPress={checkIn}
        />
      )}
      <Button
        isDense
        label={status === 'onscene' ? 'Arrived' : 'Arrive'}
        icon={MapPin}
        variant={status === 'enroute' ? 'primary' : 'secondary'}
        isBusy={pendingStatus === 'arrive'}
        isDisabled={status === 'onscene'}
        onPress={() => sendStatus('arrive')}
      />
      {canClear && (
        <Button
          isDense
          label="Clear"
          icon={CircleCheck}
          variant={status === 'onscene' ? 'primary' : 'secondary'}
          onPress={() => runIfLive(OFFLINE_CLEAR_MESSAGE, onClear)}
        />
      )}
    </TapGuard>
  );
}
