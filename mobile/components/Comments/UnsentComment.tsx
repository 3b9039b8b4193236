import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRuntime } from '@/api/context';
import { useUser } from '@/api/session';
import type { QueuedComment } from '@/models/comment';
import type { OutboxItem } from '@/models/outboxItem';
import { Button } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { layoutStyles } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { CommentLine } from './CommentLine';

export function UnsentComment({ item }: { item: OutboxItem<QueuedComment> }): ReactNode {
  const { lane } = useRuntime().comments;
  const { displayName } = useUser();
  const { id, payload, failure } = item;
  return (
    <View style={layoutStyles.tightStack}>
      <CommentLine at={payload.writtenAt} authorName={displayName} isOwn text={payload.text} />
      {failure ? (
        <Notice tone="red" icon={CircleAlert} title="Failed" message={failure.message}>
          <View style={layoutStyles.row}>
            <Button isDense label="Retry" icon={RotateCw} onPress={() => lane.retryItem(id)} />
            <CopyButton label="Copy comment" text={payload.text} />
          </View>
        </Notice>
      ) : (
        <View style={layoutStyles.wrappingRow}>
          <Tag icon={Clock} label="Pending" />
        </View>
      )}
    </View>
  );
}
