import {
  createdLinkKeySchema,
  linkStatusSchema,
  newLinkKeySchema,
} from '@watchlamp/contract/administration/link';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import { createLinkKey } from '../link/keys';
import { getLinkStatus, revokeLinkKey } from './linkQueries';
import { uuidParamsSchema } from './params';

export function createLinkKeyRoutes({ database }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'GET',
      path: '/admin/api/link',
      summary: 'Get the link’s state, keys and recent refusals',
      access: 'administrator',
      audit: { none: 'Polled while the Link page is open, and returns no key or record' },
      reply: linkStatusSchema,
      handle: ({ now }) => getLinkStatus(database, now),
    }),
    defineRoute({
      method: 'POST',
      path: '/admin/api/link/keys',
      summary: 'Create a link key. The reply holds the only copy',
      access: 'administrator',
      audit: 'linkKey.create',
      body: newLinkKeySchema,
      reply: createdLinkKeySchema,
      handle: ({ body: { name }, now, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          const { id, key } = await createLinkKey(transaction, name, now);
          await writeAudit(transaction, { targetType: 'linkKey', targetId: id, targetLabel: name });
          return { id, key };
        }),
    }),
    defineRoute({
      method: 'POST',
      path: '/admin/api/link/keys/:id/revoke',
      summary: 'Revoke a link key',
      access: 'administrator',
      audit: 'linkKey.revoke',
      params: uuidParamsSchema,
      reply: emptyReplySchema,
      handle: ({ params: { id }, now, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          const { name } = await revokeLinkKey(transaction, id, now);
          await writeAudit(transaction, { targetType: 'linkKey', targetId: id, targetLabel: name });
          return {};
        }),
    }),
  ];
}
