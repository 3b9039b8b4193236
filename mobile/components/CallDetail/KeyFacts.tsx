import type { Call } from '@watchlamp/contract/calls';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { useServerTime } from '@/api/connection';
import { formatAddress } from '@/models/call';
import { formatAge } from '@/models/time';
import { ExpiredTimersTag, UrgencyTags } from '../Calls/CallTags';
import { AppText } from '../ui/AppText';
import { CopyButton } from '../ui/CopyButton';
import { layoutStyles } from '../ui/layoutStyles';
import { Tag } from '../ui/Tag';
import { useCallDetailStyles } from './styles';

export function KeyFacts({ call }: { call: Call }): ReactNode {
  const styles = useCallDetailStyles();
  const { getDispositionLabel } = useAgency();
  const age = useServerTime((nowMs) => formatAge(call.createdAt, nowMs));
  const clearedLabel = call.disposition
    ? `Cleared · ${getDispositionLabel(call.disposition)}`
    : 'Cleared';
  return (
    <View style={layoutStyles.tightStack}>
      <View style={[layoutStyles.row, styles.linkRow]}>
        <AppText variant="heading" selectable style={layoutStyles.fill}>
          {formatAddress(call)}
        </AppText>
        {call.address ? <CopyButton label="Copy address" text={call.address} /> : null}
      </View>
      <View style={layoutStyles.wrappingRow}>
        {call.state === 'cleared' && <Tag tone="green" icon={CircleCheck} label={clearedLabel} />}
        <UrgencyTags call={call} />
        <ExpiredTimersTag call={call} />
        <Tag icon={Clock} label={`${age} ago`} />
      </View>
    </View>
  );
}
