import type { CallComment } from '@watchlamp/contract/comments';
import { z } from 'zod';
import type { OutboxItem } from './outboxItem';

const LATE_COMMENT_THRESHOLD_MS = 60_000;

/** `callNumber` labels the comment in Settings after its call has left the board. */
export const queuedCommentSchema = z.object({
  callId: z.string(),
  callNumber: z.string(),
  text: z.string(),
  writtenAt: z.string(),
});
export type QueuedComment = z.infer<typeof queuedCommentSchema>;

export type FeedEntry = CallComment | OutboxItem<QueuedComment>;

/** A comment's event can arrive before the reply that takes it out of the outbox. */
export function buildCommentFeed(
  callId: string,
  comments: CallComment[],
  queuedItems: OutboxItem<QueuedComment>[],
): FeedEntry[] {
  const unconfirmedItems = queuedItems.filter(
    (item) => item.payload.callId === callId && !comments.some(({ id }) => id === item.id),
  );
  return [...comments, ...unconfirmedItems];
}

/** Returns when the comment was written, if that was noticeably before it arrived. */
export function getLateWrittenAt({ createdAt, writtenAt }: CallComment): string | null {
  if (writtenAt === null) return null;
  return Date.parse(createdAt) - Date.parse(writtenAt) >= LATE_COMMENT_THRESHOLD_MS
    ? writtenAt
    : null;
}
