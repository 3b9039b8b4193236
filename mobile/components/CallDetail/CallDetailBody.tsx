import type { CallDetail } from '@watchlamp/contract/callDetail';
import type { Call } from '@watchlamp/contract/calls';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useUnreadCommentCount } from '@/api/comments';
import { useServerTime } from '@/api/connection';
import { isTimerExpired } from '@/models/timer';
import { useLayout } from '@/styles/appearance';
import { CommentFeed } from '../Comments/CommentFeed';
import { DetailCard, OverlapCard } from '../ui/DetailCard';
import { LabeledValue } from '../ui/LabeledValue';
import { layoutStyles } from '../ui/layoutStyles';
import { ScrollingContent } from '../ui/ScrollingContent';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { TapGuard } from '../ui/TapGuard';
import { CallBottomBar } from './CallBottomBar';
import { CallOverview } from './CallOverview';
import { DetailPlaceholder } from './DetailPlaceholder';
import { KeyFacts } from './KeyFacts';
import { useCallDetailStyles } from './styles';

/** The header's three lines may cut off a longer nature, so it is repeated whole. */
const MAX_TITLE_LENGTH = 45;

interface CallDetailBodyProps {
  call: Call;
  /** Undefined while loading, and offline for a call that was never opened. */
  detail: CallDetail | undefined;
  error: Error | null;
  onCleared: () => void;
}

/** Comments have their own tab, so that following them never scrolls the safety brief away. */
export function CallDetailBody({ call, detail, error, onCleared }: CallDetailBodyProps): ReactNode {
  const styles = useCallDetailStyles();
  const [tab, setTab] = useState<'details' | 'comments'>('details');
  const unreadCount = useUnreadCommentCount(call);
  const { isCompact } = useLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const expiredCount = useServerTime(
    (nowMs) => call.units.filter((unit) => isTimerExpired(unit, nowMs)).length,
  );
  const showComments = (): void => setTab('comments');
  const placeholder = detail ? null : <DetailPlaceholder error={error} />;

  return (
    <>
      <OverlapCard>
        {!isCompact && !isKeyboardVisible && (
          <View style={styles.pinnedKeyFacts}>
            <KeyFacts call={call} />
          </View>
        )}
        <TapGuard
          signature={`${call.nature} ${call.address} ${call.state} ${call.badges.length} ${expiredCount}`}
        >
          <SegmentedTabs
            label="Call"
            value={tab}
            onChange={setTab}
            segments={[
              { value: 'details', label: 'Details' },
              {
                value: 'comments',
                label: 'Comments',
                count: unreadCount,
                accessibilityLabel: unreadCount > 0 ? `Comments, ${unreadCount} unread` : undefined,
              },
            ]}
          />
        </TapGuard>
      </OverlapCard>
      <View style={layoutStyles.fill}>
        {tab === 'comments' ? (
          <CommentFeed
            key={String(detail === undefined)}
            call={call}
            comments={detail?.comments}
            header={placeholder}
          />
        ) : (
          <ScrollingContent enabled={false}>
            {isCompact && (
              <DetailCard>
                <KeyFacts call={call} />
              </DetailCard>
            )}
            {call.nature.length > MAX_TITLE_LENGTH && (
              <DetailCard>
                <LabeledValue label="Nature" value={call.nature} />
              </DetailCard>
            )}
            {placeholder}
            <CallOverview call={call} detail={detail} onShowComments={showComments} />
          </ScrollingContent>
        )}
      </View>
      <CallBottomBar call={call} onCompose={showComments} onCleared={onCleared} />
    </>
  );
}
