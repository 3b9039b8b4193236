import { recordFieldAction } from '@watchlamp/server/link/fieldActions';
import type { TestServer } from '../../support/testServer';

export function buildCommentAction(id: string) {
  const at = '2027-01-09T03:00:00.000Z';
  return {
    id,
    kind: 'comment',
    userId: 'diaz',
    at,
    callId: 'c1',
    text: id,
    writtenAt: null,
  } as const;
}

export function recordCommentActions({ database }: TestServer, ids: string[]) {
  return database.transaction().execute(async (transaction) => {
    for (const id of ids) await recordFieldAction(transaction, buildCommentAction(id));
  });
}

export function getActionIds(reply: { actions: { id: string }[] }) {
  return reply.actions.map((action) => action.id);
}
