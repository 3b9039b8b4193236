import type { TimelineEntry } from '@watchlamp/contract/callDetail';
import Clock from 'lucide-react-native/icons/clock';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { groupTimeline } from '@/models/timeline';
import { AppText } from '../ui/AppText';
import { DetailCard } from '../ui/DetailCard';
import { layoutStyles } from '../ui/layoutStyles';
import { useCallDetailStyles } from './styles';

const ENTRY_LABELS: Record<TimelineEntry['kind'], string> = {
  created: 'Call received',
  dispatched: 'Dispatched',
  acknowledged: 'Acknowledged',
  enroute: 'En route',
  onscene: 'On scene',
  checkedIn: 'Checked in OK',
  available: 'Left the call',
  cleared: 'Call cleared',
  reopened: 'Call reopened',
};

export function TimelineCard({ timeline }: { timeline: TimelineEntry[] }): ReactNode {
  const styles = useCallDetailStyles();
  const { formatDate, formatTime } = useAgency();
  const rows = groupTimeline(timeline);
  const dates = rows.map((row) => formatDate(row.at));
  return (
    <DetailCard title="Time line" icon={Clock}>
      <View style={layoutStyles.tightStack}>
        {rows.map(({ kind, at, unitIds }, index) => (
          <Fragment key={`${kind} ${at} ${unitIds[0]}`}>
            {dates[index] !== dates[index - 1] && <AppText variant="label">{dates[index]}</AppText>}
            <View accessible style={styles.timelineRow}>
              <AppText variant="caption" style={styles.time}>
                {formatTime(at)}
              </AppText>
              <AppText style={layoutStyles.fill}>
                {unitIds.length > 0 && (
                  <AppText variant="strong">{`${unitIds.join(', ')}  `}</AppText>
                )}
                {ENTRY_LABELS[kind]}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
    </DetailCard>
  );
}
