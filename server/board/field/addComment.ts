import type { AddCommentRequest, CallComment } from '@watchlamp/contract/comments';
import { RequestError } from '../../http/requestError';
import { assignCommentSequences, getFieldComments, listComments } from '../commentQueries';
import { publishChanges } from '../publishChanges';
import { getCall } from '../queries';
import type { FieldRequest, FieldResult } from './fieldRequest';

function createConflictError(): RequestError {
  const message = 'A different comment was already sent with this ID. Send yours as a new comment.';
  return new RequestError(409, 'comment_conflict', message);
}

async function insertComment(
  { transaction, user, now }: FieldRequest,
  callId: string,
  { id, text, writtenAt }: AddCommentRequest,
): Promise<CallComment> {
  const createdAt = now.toISOString();
  const author = { authorId: user.id, authorName: user.displayName };
  // A phone whose clock is ahead must not date a comment after its arrival.
  const isWrittenInFuture = writtenAt && Date.parse(writtenAt) > now.getTime();
  const times = {
    createdAt,
    updatedAt: createdAt,
    writtenAt: isWrittenInFuture ? createdAt : writtenAt,
  };
  await transaction
    .insertInto('callComments')
    .values({ id, callId, text, ...author, ...times })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createConflictError());
  await assignCommentSequences(transaction, [id]);

  const [comment] = await listComments(transaction, 'id', [id]);
  if (!comment) throw new Error(`Comment "${id}" is missing after its insertion`);
  await transaction.insertInto('fieldComments').values({ id: id.toLowerCase(), comment }).execute();
  return comment;
}

/** A repeated id gets the first reply. A cleared call accepts comments too. */
export async function addComment(
  request: FieldRequest,
  callId: string,
  body: AddCommentRequest,
): Promise<FieldResult<CallComment>> {
  const { transaction, user, now } = request;
  const [stored] = (await getFieldComments(transaction, [body.id])).values();
  if (stored) {
    const isRepeat =
      stored.authorId === user.id && stored.callId === callId && stored.text === body.text;
    if (!isRepeat) throw createConflictError();
    return { reply: stored, action: null };
  }

  const call = await getCall(transaction, callId);
  const comment = await insertComment(request, call.id, body);
  await publishChanges(transaction, { callIds: [callId], comments: [comment] }, now);
  const { id, text, createdAt, writtenAt } = comment;
  return {
    reply: comment,
    action: { id, kind: 'comment', userId: user.id, at: createdAt, callId, text, writtenAt },
  };
}
