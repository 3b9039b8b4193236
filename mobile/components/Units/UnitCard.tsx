import type { Unit } from '@watchlamp/contract/units';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { useOpenCall } from '@/api/calls';
import { findAssignment, formatAddress } from '@/models/call';
import { Age } from '../ui/Age';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { ListCard } from '../ui/ListCard';
import { Tag } from '../ui/Tag';
import { DeliveryTag } from './DeliveryTag';
import { STATUS_PRESENTATION } from './statusPresentation';
import { useUnitsStyles } from './styles';
import { TimerTag } from './TimerTag';

export function UnitSummary({ unit }: { unit: Unit }): ReactNode {
  const call = useOpenCall(unit.currentCallId);
  const assignment = call && findAssignment(call, unit.id);
  return (
    <>
      {call && (
        <View>
          <AppText>{call.nature}</AppText>
          <AppText variant="caption">{`${formatAddress(call)} · ${call.number}`}</AppText>
        </View>
      )}
      <View style={layoutStyles.wrappingRow}>
        <Tag {...STATUS_PRESENTATION[unit.status]} />
        <TimerTag timer={unit} />
        {assignment?.status === 'dispatched' && <DeliveryTag delivery={assignment.delivery} />}
      </View>
    </>
  );
}

interface UnitCardProps {
  unit: Unit;
  isSelected: boolean;
  onOpenCall: (callId: string) => void;
}

export const UnitCard = memo(function UnitCard({
  unit,
  isSelected,
  onOpenCall,
}: UnitCardProps): ReactNode {
  const styles = useUnitsStyles();
  const { getZoneName } = useAgency();
  const { currentCallId } = unit;
  return (
    <View style={styles.row}>
      <ListCard
        testID={`unit-card-${unit.id}`}
        title={unit.id}
        titleNote={getZoneName(unit.zoneId)}
        trailing={<Age since={unit.statusChangedAt} />}
        isSelected={isSelected}
        onPress={currentCallId === null ? undefined : () => onOpenCall(currentCallId)}
      >
        <UnitSummary unit={unit} />
      </ListCard>
    </View>
  );
});
