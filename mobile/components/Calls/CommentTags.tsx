import type { Call } from '@watchlamp/contract/calls';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useHasDraft, useUnreadCommentCount } from '@/api/comments';
import { Tag } from '../ui/Tag';

export function CommentTags({ call }: { call: Call }): ReactNode {
  const unreadCount = useUnreadCommentCount(call);
  const hasDraft = useHasDraft(call.id);
  return (
    <>
      {unreadCount > 0 && (
        <Tag tone="green" icon={MessageSquareDot} label={`${unreadCount} unread`} />
      )}
      {hasDraft && <Tag icon={Pencil} label="Draft" />}
    </>
  );
}
