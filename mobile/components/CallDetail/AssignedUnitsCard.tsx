import type { Call } from '@watchlamp/contract/calls';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { useUser } from '@/api/session';
import { AppText } from '../ui/AppText';
import { DetailCard } from '../ui/DetailCard';
import { layoutStyles } from '../ui/layoutStyles';
import { Tag } from '../ui/Tag';
import { DeliveryTag } from '../Units/DeliveryTag';
import { STATUS_PRESENTATION } from '../Units/statusPresentation';
import { TimerTag } from '../Units/TimerTag';
import { useCallDetailStyles } from './styles';

export function AssignedUnitsCard({ call }: { call: Call }): ReactNode {
  const styles = useCallDetailStyles();
  const { formatTime } = useAgency();
  const { unitId } = useUser();
  const ownUnitFirst = [
    ...call.units.filter((unit) => unit.unitId === unitId),
    ...call.units.filter((unit) => unit.unitId !== unitId),
  ];
  return (
    <DetailCard title="Assigned units" icon={CarFront}>
      {call.units.length === 0 && <AppText variant="secondary">No unit is assigned yet.</AppText>}
      {ownUnitFirst.map((unit) => (
        <View
          key={unit.unitId}
          accessible
          testID={`assignment-${unit.unitId}`}
          style={styles.dividedRow}
        >
          <View style={layoutStyles.wrappingRow}>
            <AppText variant="strong">
              {unit.unitId === unitId ? `${unit.unitId} (you)` : unit.unitId}
            </AppText>
            <AppText variant="caption">{`since ${formatTime(unit.statusChangedAt)}`}</AppText>
          </View>
          <View style={layoutStyles.wrappingRow}>
            <Tag {...STATUS_PRESENTATION[unit.status]} />
            <TimerTag timer={unit} />
            <DeliveryTag delivery={unit.delivery} />
          </View>
        </View>
      ))}
    </DetailCard>
  );
}
