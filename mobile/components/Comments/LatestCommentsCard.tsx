import type { Call } from '@watchlamp/contract/calls';
import type { CallComment } from '@watchlamp/contract/comments';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useQueuedComments } from '@/api/outbox';
import { buildCommentFeed } from '@/models/comment';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DetailCard } from '../ui/DetailCard';
import { FeedEntryView } from './FeedEntryView';

const PREVIEW_COUNT = 3;

interface LatestCommentsCardProps {
  call: Call;
  comments: CallComment[];
  onShowAll: () => void;
}

/** The card may be scrolled out of view, so it marks nothing as read. */
export function LatestCommentsCard({
  call,
  comments,
  onShowAll,
}: LatestCommentsCardProps): ReactNode {
  const entries = buildCommentFeed(call.id, comments, useQueuedComments());
  return (
    <DetailCard title="Latest comments" icon={MessageSquare}>
      {entries.length === 0 && <AppText variant="secondary">No comments yet.</AppText>}
      {entries.slice(-PREVIEW_COUNT).map((entry) => (
        <FeedEntryView key={entry.id} entry={entry} />
      ))}
      {entries.length > PREVIEW_COUNT && (
        <Button
          label={`Show all ${entries.length} comments`}
          variant="neutral"
          onPress={onShowAll}
        />
      )}
    </DetailCard>
  );
}
