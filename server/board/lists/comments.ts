import type { CallComment } from '@watchlamp/contract/comments';
import type { ChangeCounts } from '@watchlamp/contract/link/changes';
import { assignCommentSequences, getFieldComments, listComments } from '../commentQueries';
import { writeChildList, type ChildList, type LinkRequest } from './linkList';

const COMMENTS: ChildList = {
  list: 'comments',
  tableName: 'callComments',
  keyField: 'id',
  parentField: 'callId',
  fields: ['id', 'callId', 'authorId', 'authorName', 'text', 'createdAt'],
};

interface CommentListResult {
  counts: ChangeCounts;
  /** New or edited comments. */
  comments: CallComment[];
  /** Calls that lost a comment. No event expresses that, so their detail must be refetched. */
  detailCallIds: string[];
}

/** An item under the id of a field comment is an echo, and never alters the officer's words. */
export async function writeComments(request: LinkRequest): Promise<CommentListResult> {
  const { transaction } = request;
  const items = request.changes.comments ?? [];
  const itemIds = [...new Set(items.map((item) => item.id))];
  const fieldComments = await getFieldComments(transaction, itemIds);
  const rows = items
    .filter((item) => !fieldComments.has(item.id.toLowerCase()))
    .map((item) => ({ ...item, authorName: item.authorName || item.authorId }));

  const { counts, parentChanges } = await writeChildList(request, COMMENTS, rows);
  const moves = parentChanges.filter(({ before, after }) => before !== after);
  const movedIds = new Set(moves.map(({ key }) => key));
  const arrivedIds = itemIds.filter((id) => movedIds.has(id));
  await assignCommentSequences(transaction, arrivedIds);

  const changedIds = parentChanges.map(({ key }) => key);
  return {
    counts: { ...counts, unchanged: counts.unchanged + items.length - rows.length },
    comments: await listComments(transaction, 'id', changedIds),
    detailCallIds: moves.flatMap(({ before }) => before ?? []),
  };
}
