import { FlashList } from '@shopify/flash-list';
import type { Call } from '@watchlamp/contract/calls';
import type { CallComment } from '@watchlamp/contract/comments';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useQueuedComments } from '@/api/outbox';
import { usePrefs } from '@/api/prefs';
import { buildCommentFeed } from '@/models/comment';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layoutStyles';
import { SwitchRow } from '../ui/SwitchRow';
import { FeedEntryView } from './FeedEntryView';
import { useCommentsStyles } from './styles';
import { useFeedScroll } from './useFeedScroll';
import { useReadMark } from './useReadMark';

interface CommentFeedProps {
  call: Call;
  /** Undefined until they are loaded. Queued comments show regardless. */
  comments: CallComment[] | undefined;
  header: ReactNode;
}

export function CommentFeed({ call, comments, header }: CommentFeedProps): ReactNode {
  const styles = useCommentsStyles();
  const [{ autoScroll }, changePrefs] = usePrefs();
  const entries = buildCommentFeed(call.id, comments ?? [], useQueuedComments());
  const { listRef, listKey, hasNewComments, showNewComments, handleScroll, handleLayout } =
    useFeedScroll(call.id, entries.length, autoScroll);
  useReadMark(call, comments ?? [], comments !== undefined && !hasNewComments);

  return (
    <View style={[layoutStyles.contentColumn, styles.feedArea]}>
      <View style={styles.feed} onLayout={handleLayout}>
        <View style={styles.toolbar}>
          <SwitchRow
            label="Auto-scroll"
            value={autoScroll}
            onChange={(isOn) => changePrefs({ autoScroll: isOn })}
          />
        </View>
        <FlashList
          key={listKey}
          ref={listRef}
          testID="comment-list"
          tabIndex={0}
          data={entries}
          keyExtractor={(entry) => entry.id}
          getItemType={(entry) => ('payload' in entry ? 'unsent' : 'confirmed')}
          renderItem={({ item }) => <FeedEntryView entry={item} style={styles.feedRow} />}
          // FlashList reapplies this while it measures, so it must include a comment added meanwhile.
          initialScrollIndex={entries.length > 0 ? entries.length - 1 : undefined}
          onScroll={handleScroll}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.feedContent}
          ListHeaderComponent={header ? <View style={styles.feedRow}>{header}</View> : null}
          ListEmptyComponent={
            comments && (
              <EmptyState
                icon={MessageSquare}
                title="No comments yet"
                hint="What dispatch and other units write appears here."
              />
            )
          }
        />
        <View style={styles.chipArea}>
          {hasNewComments && (
            <Animated.View entering={FadeInDown}>
              <Button label="New comments ↓" onPress={showNewComments} style={styles.chip} />
            </Animated.View>
          )}
        </View>
      </View>
    </View>
  );
}
