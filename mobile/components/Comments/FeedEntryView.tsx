import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { FeedEntry } from '@/models/comment';
import { ConfirmedComment } from './CommentLine';
import { UnsentComment } from './UnsentComment';

export function FeedEntryView({
  entry,
  style,
}: {
  entry: FeedEntry;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View testID="comment" style={style}>
      {'payload' in entry ? <UnsentComment item={entry} /> : <ConfirmedComment comment={entry} />}
    </View>
  );
}
