import type { Call } from '@watchlamp/contract/calls';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { formatAddress } from '@/models/call';
import { Age } from '../ui/Age';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { ListCard } from '../ui/ListCard';
import { Tag } from '../ui/Tag';
import { AssignedUnitTags, ExpiredTimersTag, UrgencyTags } from './CallTags';
import { CommentTags } from './CommentTags';
import { StatusActions } from './StatusActions';
import { useCallsStyles } from './styles';

interface CallCardProps {
  call: Call;
  isMine: boolean;
  isOutsideZones: boolean;
  isSelected: boolean;
  onOpen: (callId: string) => void;
  onClear: (call: Call) => void;
}

/** Memoized by hand, because the list calls `renderItem` for every visible row on each event. */
export const CallCard = memo(function CallCard(props: CallCardProps): ReactNode {
  const { call, isMine, isOutsideZones, isSelected, onOpen, onClear } = props;
  const styles = useCallsStyles();
  const { getZoneName } = useAgency();
  return (
    <View testID={isMine ? 'my-call' : undefined} style={[styles.row, isMine && styles.bandRow]}>
      <ListCard
        testID={`call-card-${call.id}`}
        title={call.nature}
        trailing={<Age since={call.createdAt} />}
        isSelected={isSelected}
        onPress={() => onOpen(call.id)}
        footer={isMine && <StatusActions key={call.id} call={call} onClear={() => onClear(call)} />}
      >
        <View>
          <AppText>{formatAddress(call)}</AppText>
          <AppText variant="caption">{`${call.number} · ${getZoneName(call.zoneId)}`}</AppText>
        </View>
        <View style={layoutStyles.wrappingRow}>
          <UrgencyTags call={call} />
          <ExpiredTimersTag call={call} />
          <AssignedUnitTags call={call} />
          {isOutsideZones && <Tag icon={MapPinOff} label="Outside your zones" />}
          <CommentTags call={call} />
        </View>
      </ListCard>
    </View>
  );
});
