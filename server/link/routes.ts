import { actionsQuerySchema, actionsReplySchema } from '@watchlamp/contract/link/actions';
import {
  changeCountsSchema,
  countLinkItems,
  linkChangesSchema,
  MAX_LINK_BODY_BYTES,
  MAX_LINK_ITEM_COUNT,
  type LinkChanges,
} from '@watchlamp/contract/link/changes';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import { defineRoute, type Route } from '../http/route';
import { applyLinkChanges, hasDispatchChanges } from './applyLinkChanges';
import { waitForFieldActions } from './fieldActions';
import { assertLinkKeyActive } from './keys';

/** A larger request is a bulk load, which needs plans that are made for its number of rows. */
const MAX_DISPATCH_ITEM_COUNT = 100;

function runLinkTransaction<Result>(
  { database, lookupDatabase, dispatchPriority }: ServerContext,
  changes: LinkChanges,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const isDispatch =
    hasDispatchChanges(changes) && countLinkItems(changes) <= MAX_DISPATCH_ITEM_COUNT;
  if (!isDispatch) return database.transaction().execute(task);
  return dispatchPriority.runDispatch(() => lookupDatabase.transaction().execute(task));
}

function checkItemCount(
  request: FastifyRequest,
  _reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  const itemCount = countLinkItems(request.body);
  if (itemCount > MAX_LINK_ITEM_COUNT) {
    const message = `The request has ${itemCount} items; the limit is ${MAX_LINK_ITEM_COUNT}`;
    throw new RequestError(413, 'too_many_items', message);
  }
  done();
}

export function createLinkRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'POST',
      path: '/link/changes',
      summary: 'Apply changes from the agency’s system, all or none',
      access: 'link',
      audit: { action: 'link.changes', skippedWhen: 'A keep-alive or a repeat changes nothing' },
      body: linkChangesSchema,
      reply: changeCountsSchema,
      fastifyOptions: { bodyLimit: MAX_LINK_BODY_BYTES, preValidation: checkItemCount },
      handle: ({ body, now, writeAudit }) =>
        runLinkTransaction(context, body, async (transaction) => {
          const counts = await applyLinkChanges(transaction, body, now);
          if (counts.added + counts.changed > 0) {
            await writeAudit(transaction, { detail: { lists: Object.keys(body), ...counts } });
          }
          return counts;
        }),
    }),
    defineRoute({
      method: 'GET',
      path: '/link/actions',
      summary: 'List what was done in the field, in commit order',
      access: 'link',
      audit: { none: 'Polled continuously, and each action was audited when it was done' },
      query: actionsQuerySchema,
      reply: actionsReplySchema,
      async handle({ caller, query, request }) {
        const reply = await waitForFieldActions(context, {
          cursor: query.after,
          timeoutMs: query.wait * 1000,
          requestSignal: request.signal,
        });
        // The key may have been revoked during the wait.
        if (reply.actions.length > 0) await assertLinkKeyActive(context.database, caller.keyId);
        return reply;
      },
    }),
  ];
}
