import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useRuntime } from '@/api/context';
import type { FeedEntry } from '@/models/comment';

const END_TOLERANCE = 8;

interface FeedScroll {
  listRef: RefObject<FlashListRef<FeedEntry> | null>;
  /** Changes when the feed shrinks, which must remount the list. */
  listKey: number;
  hasNewComments: boolean;
  showNewComments: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleLayout: () => void;
}

export function useFeedScroll(
  callId: string,
  entryCount: number,
  isAutoScrollOn: boolean,
): FeedScroll {
  const { lane } = useRuntime().comments;
  const listRef = useRef<FlashListRef<FeedEntry>>(null);
  const isAtEndRef = useRef(true);
  const [seenCount, setSeenCount] = useState(entryCount);
  const [isScrollRequested, setIsScrollRequested] = useState(false);
  const [scrollCount, setScrollCount] = useState(0);
  const [mount, setMount] = useState({
    listKey: 0,
    maxCount: entryCount,
  });

  // FlashList throws on a layout event for a row that is past the end of shortened data.
  // The feed shrinks only when dispatch removes a comment.
  if (entryCount < mount.maxCount) {
    setMount({ listKey: mount.listKey + 1, maxCount: entryCount });
    setSeenCount(entryCount);
  } else if (entryCount > mount.maxCount) {
    setMount({ ...mount, maxCount: entryCount });
  }

  if (isScrollRequested || (isAutoScrollOn && entryCount > seenCount)) {
    setIsScrollRequested(false);
    setSeenCount(entryCount);
    setScrollCount(scrollCount + 1);
  }

  useEffect(() => {
    if (scrollCount > 0) listRef.current?.scrollToEnd({ animated: false });
  }, [scrollCount]);

  // The officer's own comment is always brought into view, with auto-scroll off too.
  useEffect(
    () =>
      lane.store.subscribe(({ items }, previous) => {
        const isAdded = items.length > previous.items.length;
        if (isAdded && items.at(-1)?.payload.callId === callId) setIsScrollRequested(true);
      }),
    [lane, callId],
  );

  return {
    listRef,
    listKey: mount.listKey,
    hasNewComments: entryCount > seenCount,
    showNewComments: () => setIsScrollRequested(true),
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      isAtEndRef.current =
        contentSize.height - contentOffset.y - layoutMeasurement.height <= END_TOLERANCE;
      if (isAtEndRef.current) setSeenCount(entryCount);
    },
    // The keyboard shrinks the list from below, which would hide the latest comments.
    handleLayout() {
      if (isAtEndRef.current && entryCount === seenCount)
        listRef.current?.scrollToEnd({ animated: false });
    },
  };
}
