import type { StateReturn } from '@watchlamp/contract/callDetail';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { AppText } from '../ui/AppText';
import { DetailCard } from '../ui/DetailCard';
import { layoutStyles } from '../ui/layoutStyles';
import { useCallDetailStyles } from './styles';

/** Verbatim and uninterpreted. Lines wrap rather than scroll, so that no word hides past the edge. */
export function StateReturnsCard({ stateReturns }: { stateReturns: StateReturn[] }): ReactNode {
  const styles = useCallDetailStyles();
  const { formatTime } = useAgency();
  return (
    <DetailCard title="State returns" icon={Landmark}>
      {stateReturns.map(({ id, queryType, receivedAt, body }) => (
        <View key={id} style={layoutStyles.tightStack}>
          <AppText variant="label">{`${queryType} · ${formatTime(receivedAt)}`}</AppText>
          <View style={styles.stateReturn}>
            <AppText variant="monospace">{body}</AppText>
          </View>
        </View>
      ))}
    </DetailCard>
  );
}
