import type { SafetyBrief } from '@watchlamp/contract/safetyBrief';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { useTheme } from '@/styles/appearance';
import { SIZE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { DetailCard } from '../ui/DetailCard';
import { layoutStyles } from '../ui/layoutStyles';
import { openCall } from '../ui/navigation';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { useCallDetailStyles } from './styles';

export function EarlierCallsCard({ calls }: { calls: SafetyBrief['earlierCalls'] }): ReactNode {
  const styles = useCallDetailStyles();
  const { colors } = useTheme();
  const { formatDateTime, getDispositionLabel } = useAgency();
  return (
    <DetailCard title="Earlier calls here" icon={History}>
      {calls.map(({ id, nature, address, match, createdAt, disposition }) => (
        <Touchable
          key={id}
          onPress={() => openCall(id)}
          style={[styles.dividedRow, styles.linkRow]}
        >
          <View style={layoutStyles.row}>
            <AppText variant="strong" style={layoutStyles.fill}>
              {nature}
            </AppText>
            <ChevronRight size={SIZE.smallIcon} color={colors.secondaryText} />
          </View>
          <AppText variant="caption">
            {formatDateTime(createdAt) +
              (disposition ? ` · ${getDispositionLabel(disposition)}` : '')}
          </AppText>
          {match === 'building' && (
            <View style={layoutStyles.wrappingRow}>
              <Tag icon={Building} label={`Same building · ${address}`} />
            </View>
          )}
        </Touchable>
      ))}
    </DetailCard>
  );
}
