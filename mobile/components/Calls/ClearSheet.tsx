import type { Call } from '@watchlamp/contract/calls';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useOpenCall } from '@/api/calls';
import { useIsLive } from '@/api/connection';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TapGuard } from '../ui/TapGuard';
import { DispositionPicker } from './DispositionPicker';
import { OFFLINE_CLEAR_MESSAGE } from './StatusActions';
import { useClearCall } from './useClearCall';

interface ClearSheetProps {
  /** Names the call even after it has left the board. */
  call: Call;
  onClose: () => void;
  onCleared: () => void;
}

export function ClearSheet({ call, onClose, onCleared }: ClearSheetProps): ReactNode {
  const isLive = useIsLive();
  const openCall = useOpenCall(call.id);
  const { otherUnitIds, clearCall, leaveCall, pendingAction, error } = useClearCall(
    openCall ?? call,
    onCleared,
  );
  const [disposition, setDisposition] = useState('');
  const hasOtherUnits = otherUnitIds.length > 0;
  const isAlreadyCleared = openCall === undefined && pendingAction === null;
  const isBlocked = !isLive || isAlreadyCleared;

  const footer = (
    <>
      {!isLive && <Notice tone="amber" icon={WifiOff} title={OFFLINE_CLEAR_MESSAGE} />}
      {isAlreadyCleared && <Notice tone="neutral" title="This call has already been cleared" />}
      {error && !isBlocked && <Notice tone="red" title="Not cleared" message={error.message} />}
      <Button
        label={hasOtherUnits ? 'Clear call for all units' : 'Clear call'}
        icon={CircleCheck}
        isBusy={pendingAction === 'clear'}
        isDisabled={isBlocked || disposition.trim() === '' || pendingAction === 'leave'}
        onPress={() => clearCall(disposition)}
      />
    </>
  );

  return (
    // The sheet stays open until the server answers, so that a failure cannot go unseen.
    <Sheet title="Clear call" onClose={pendingAction ? () => undefined : onClose} footer={footer}>
      <TapGuard signature={`${isBlocked} ${otherUnitIds.join()}`} style={layoutStyles.stack}>
        <AppText variant="secondary">{`${call.number} · ${call.nature}`}</AppText>
        {hasOtherUnits && (
          <Notice
            tone="neutral"
            icon={Users}
            title={`Also on this call: ${otherUnitIds.join(', ')}`}
            message="Clearing the call releases them too."
          >
            <Button
              label="Clear my unit only"
              icon={LogOut}
              isBusy={pendingAction === 'leave'}
              isDisabled={isBlocked || pendingAction === 'clear'}
              onPress={leaveCall}
            />
          </Notice>
        )}
        <DispositionPicker code={disposition} onChange={setDisposition} />
      </TapGuard>
    </Sheet>
  );
}
