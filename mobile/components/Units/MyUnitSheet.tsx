import type { Unit } from '@watchlamp/contract/units';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TapGuard } from '../ui/TapGuard';
import { STATUS_PRESENTATION } from './statusPresentation';
import { UnitSummary } from './UnitCard';
import { useUnitActions } from './useUnitActions';

export function AlertsNotice(): ReactNode {
  return (
    <Notice
      tone="neutral"
      icon={BellRing}
      title="Watchlamp alerts you only while it is open"
      message="Keep your radio on when the screen is locked or another app is in front. On silent, it only vibrates."
    />
  );
}

function UnitButtons({ unit }: { unit: Unit }): ReactNode {
  const { checkIn, setUnitStatus, pendingAction } = useUnitActions();
  const nextStatus = unit.status === 'outofservice' ? 'available' : 'outofservice';
  return (
    <TapGuard signature={unit.status} style={layoutStyles.stack}>
      <Button
        label="I'm OK"
        icon={ThumbsUp}
        isBusy={pendingAction === 'check-in'}
        onPress={checkIn}
      />
      <Button
        label={nextStatus === 'available' ? 'Go available' : 'Go out of service'}
        icon={STATUS_PRESENTATION[nextStatus].icon}
        variant={nextStatus === 'available' ? 'secondary' : 'neutral'}
        isBusy={pendingAction === 'status'}
        isDisabled={unit.currentCallId !== null}
        onPress={() => setUnitStatus(nextStatus)}
      />
    </TapGuard>
  );
}

interface MyUnitSheetProps {
  unitId: string;
  unit: Unit | undefined;
  onClose: () => void;
}

export function MyUnitSheet({ unitId, unit, onClose }: MyUnitSheetProps): ReactNode {
  return (
    <Sheet
      title={`My unit ${unitId}`}
      onClose={onClose}
      footer={unit && <UnitButtons unit={unit} />}
    >
      {unit ? (
        <UnitSummary unit={unit} />
      ) : (
        <AppText>Dispatch has not reported this unit yet.</AppText>
      )}
      {unit?.currentCallId ? (
        <AppText variant="secondary">Clear your call before you go out of service.</AppText>
      ) : null}
      <AlertsNotice />
    </Sheet>
  );
}
