import type { CallComment } from '@watchlamp/contract/comments';
import type { ReactNode } from 'react';
import { useAgency } from '@/api/agency';
import { useServerTime } from '@/api/connection';
import { useUser } from '@/api/session';
import { getLateWrittenAt } from '@/models/comment';
import { useTheme } from '@/styles/appearance';
import { AppText } from '../ui/AppText';
import { useCommentsStyles } from './styles';

/** Beyond this age a time alone could be mistaken for one of the current shift. */
const DATE_THRESHOLD_MS = 12 * 60 * 60_000;

interface CommentLineProps {
  at: string;
  authorName: string;
  isOwn: boolean;
  text: string;
  note?: string;
}

/** Time, author and text run together, so that a short comment takes one line. */
export function CommentLine({ at, authorName, isOwn, text, note }: CommentLineProps): ReactNode {
  const styles = useCommentsStyles();
  const { colors } = useTheme();
  const { formatTime, formatDateTime } = useAgency();
  const isOld = useServerTime((nowMs) => nowMs - Date.parse(at) > DATE_THRESHOLD_MS);
  return (
    <AppText selectable>
      <AppText
        variant="secondary"
        style={styles.time}
      >{`${isOld ? formatDateTime(at) : formatTime(at)}  `}</AppText>
      <AppText
        variant="strong"
        color={isOwn ? colors.accent : undefined}
      >{`${authorName}  `}</AppText>
      {text}
      {note ? <AppText variant="secondary">{`  ${note}`}</AppText> : null}
    </AppText>
  );
}

export function ConfirmedComment({ comment }: { comment: CallComment }): ReactNode {
  const { formatTime } = useAgency();
  const isOwn = comment.authorId === useUser().id;
  const lateWrittenAt = getLateWrittenAt(comment);
  const note = [lateWrittenAt && `(written ${formatTime(lateWrittenAt)})`, isOwn && '✓\u00A0Sent']
    .filter(Boolean)
    .join(' ');
  return (
    <CommentLine
      at={comment.createdAt}
      authorName={comment.authorName}
      isOwn={isOwn}
      text={comment.text}
      note={note}
    />
  );
}
