import { z } from 'zod';
import {
  countCodePoints,
  createTextSchema,
  instantSchema,
  MAX_LONG_TEXT_LENGTH,
} from './primitives';

export const MAX_COMMENT_CODE_POINTS = 1000;

export const commentTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH)
  .trim()
  .min(1, 'A comment cannot be empty')
  .refine(
    (text) => countCodePoints(text) <= MAX_COMMENT_CODE_POINTS,
    'A comment can have up to 1,000 characters',
  );

export const addCommentRequestSchema = z.object({
  id: z.guid('Must be a UUID'),
  text: commentTextSchema,
  writtenAt: instantSchema.nullish(),
});
export type AddCommentRequest = z.infer<typeof addCommentRequestSchema>;

export const callCommentSchema = z.object({
  id: z.string(),
  callId: z.string(),
  /** One-based arrival order within the call. An edit from dispatch keeps it. */
  sequence: z.int(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  createdAt: z.string(),
  /** When the officer wrote it, which is earlier than `createdAt` if it waited in an outbox. */
  writtenAt: z.string().nullable(),
});
export type CallComment = z.infer<typeof callCommentSchema>;

/** The order of a call's comments, in snapshots and after events. */
export function compareComments(left: CallComment, right: CallComment): number {
  return Date.parse(left.createdAt) - Date.parse(right.createdAt) || left.sequence - right.sequence;
}
