import type { Call } from '@watchlamp/contract/calls';
import {
  callCommentSchema,
  commentTextSchema,
  compareComments,
  type CallComment,
} from '@watchlamp/contract/comments';
import type { CachedDetail } from '@/models/callDetail';
import { queuedCommentSchema, type QueuedComment } from '@/models/comment';
import type { OutboxItem } from '@/models/outboxItem';
import { findDraft, loadDraftsStore, type DraftsStore } from '@/stores/drafts';
import { startOutboxLane, type OutboxLane } from '@/stores/outboxLane';
import { getCallPath, getDetailKey } from './live/boardQueries';
import type { SessionScope } from './scopes';

export interface CommentOutbox {
  lane: OutboxLane<QueuedComment>;
  draftsStore: DraftsStore;
  /** Queues the call's draft if it is a valid comment. The draft is cleared only once that is on disk. */
  submitDraft(call: Pick<Call, 'id' | 'number'>): Promise<void>;
}

/** Keeps the comment on screen between its reply and its event. */
function addConfirmedComment({ queryClient }: SessionScope, comment: CallComment): void {
  queryClient.setQueryData<CachedDetail>(getDetailKey(comment.callId), (detail) => {
    if (!detail || detail.comments.some(({ id }) => id === comment.id)) return undefined;
    return { ...detail, comments: [...detail.comments, comment].sort(compareComments) };
  });
}

async function sendComment(
  scope: SessionScope,
  { id, payload }: OutboxItem<QueuedComment>,
  signal: AbortSignal,
): Promise<void> {
  const comment = await scope.api.sendRequest(callCommentSchema, {
    method: 'POST',
    url: `${getCallPath(payload.callId)}/comments`,
    data: { id, text: payload.text, writtenAt: payload.writtenAt },
    signal,
  });
  addConfirmedComment(scope, comment);
}

export async function startCommentOutbox(scope: SessionScope): Promise<CommentOutbox> {
  const { accountStorage, connectionStore, services, serverClock } = scope;
  const draftsStore = await loadDraftsStore(accountStorage, () =>
    services.cryptography.createUuid(),
  );
  const { drafts, setDraftText } = draftsStore.getState();
  const lane = await startOutboxLane({
    name: 'comments',
    storage: accountStorage,
    connectionStore,
    payloadSchema: queuedCommentSchema,
    getOrderKey: (comment) => comment.callId,
    sendItem: (item, signal) => sendComment(scope, item, signal),
  });
  const submittingIds = new Set<string>();

  // The app may have been killed after it queued a comment and before it deleted the draft.
  for (const { commentId, callId } of drafts) {
    if (lane.store.getState().items.some(({ id }) => id === commentId)) setDraftText(callId, '');
  }

  return {
    lane,
    draftsStore,
    async submitDraft({ id: callId, number: callNumber }) {
      const draft = findDraft(draftsStore.getState(), callId);
      const text = commentTextSchema.safeParse(draft?.text).data;
      if (!draft || !text || submittingIds.has(draft.commentId)) return;

      submittingIds.add(draft.commentId);
      try {
        const writtenAt = new Date(serverClock.getNowMs()).toISOString();
        await lane.enqueueItem(draft.commentId, { callId, callNumber, text, writtenAt });
      } finally {
        submittingIds.delete(draft.commentId);
      }

      // Whatever was typed during the write becomes a new draft, with a new comment id.
      const currentText = findDraft(draftsStore.getState(), callId)?.text ?? '';
      const remainder = currentText.startsWith(draft.text)
        ? currentText.slice(draft.text.length)
        : currentText;
      setDraftText(callId, '');
      if (remainder) setDraftText(callId, remainder);
    },
  };
}
