import { useIsFocused } from '@react-navigation/native';
import type { Call } from '@watchlamp/contract/calls';
import type { CallComment } from '@watchlamp/contract/comments';
import { useEffect } from 'react';
import { useIsLive } from '@/api/connection';
import { useRuntime } from '@/api/context';
import { markCommentsRead } from '@/stores/readMarks';

/** Marks the call's comments as read while `areAllShown` holds on the screen in front. */
export function useReadMark(call: Call, comments: CallComment[], areAllShown: boolean): void {
  const { readMarksStore } = useRuntime();
  const isFocused = useIsFocused();
  const isLive = useIsLive();
  // Offline, the board can know of comments that the cached detail lacks. Live, a sequence
  // without a comment belongs to one that dispatch has removed.
  const lastLoadedSequence = comments.reduce(
    (latest, { sequence }) => Math.max(latest, sequence),
    0,
  );
  const sequence = isLive ? call.lastCommentSequence : lastLoadedSequence;

  useEffect(() => {
    if (isFocused && areAllShown) markCommentsRead(readMarksStore, call.id, sequence);
  }, [isFocused, areAllShown, readMarksStore, call.id, sequence]);
}
