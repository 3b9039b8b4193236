import type { RecentCalls } from '@watchlamp/contract/calls';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { useRecentCalls } from '@/api/calls';
import { formatAddress } from '@/models/call';
import { formatAge } from '@/models/time';
import { CallPane, useCallSelection } from '../CallDetail/CallPane';
import { AppText } from '../ui/AppText';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layoutStyles';
import { ListCard } from '../ui/ListCard';
import { LiveHeader } from '../ui/LiveHeader';
import { LoadingCards } from '../ui/LoadingCards';
import { navigateBack } from '../ui/navigation';
import { Notice } from '../ui/Notice';
import { PullToRefresh } from '../ui/PullToRefresh';
import { ScrollingContent } from '../ui/ScrollingContent';
import { SplitView } from '../ui/SplitView';
import { Tag } from '../ui/Tag';
import { CommentTags } from './CommentTags';

export function RecentCallsScreen(): ReactNode {
  const { data, error, isPending, refetch } = useRecentCalls();
  const { formatDate, formatTime, getDispositionLabel } = useAgency();
  const { selectedCallId, selectCall, clearSelection } = useCallSelection();

  function renderCall(call: RecentCalls['calls'][number]): ReactNode {
    const duration = formatAge(call.assignedAt, Date.parse(call.releasedAt));
    return (
      <ListCard
        key={call.id}
        title={call.nature}
        isSelected={call.id === selectedCallId}
        onPress={() => selectCall(call.id)}
      >
        <View>
          <AppText>{formatAddress(call)}</AppText>
          <AppText variant="caption">{`${call.number} · ${formatDate(call.assignedAt)}`}</AppText>
        </View>
        <View style={layoutStyles.wrappingRow}>
          <Tag
            icon={Clock}
            label={`${formatTime(call.assignedAt)} to ${formatTime(call.releasedAt)} · ${duration}`}
          />
          {call.state === 'cleared' ? (
            <Tag
              tone="green"
              icon={CircleCheck}
              label={call.disposition ? getDispositionLabel(call.disposition) : 'Cleared'}
            />
          ) : (
            <Tag label="Still open" />
          )}
          <CommentTags call={call} />
        </View>
      </ListCard>
    );
  }

  return (
    <SplitView detail={<CallPane callId={selectedCallId} onCleared={clearSelection} />}>
      <LiveHeader
        title="My recent calls"
        subtitle="The last 24 hours"
        isSnapshot
        onBack={navigateBack}
      />
      {isPending ? (
        <LoadingCards />
      ) : (
        <ScrollingContent refreshControl={<PullToRefresh refresh={refetch} />}>
          {error && !data && (
            <ErrorState
              title="Recent calls could not be loaded"
              error={error}
              onRetry={() => void refetch()}
            />
          )}
          {error && data && (
            <Notice tone="amber" title="This list may be out of date" message={error.message} />
          )}
          {data?.calls.length === 0 && (
            <EmptyState
              icon={History}
              title="No recent calls"
              hint="Calls that you clear stay here for 24 hours, with their times and comments."
            />
          )}
          {data?.calls.map(renderCall)}
        </ScrollingContent>
      )}
    </SplitView>
  );
}
