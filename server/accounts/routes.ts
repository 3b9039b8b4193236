import { emptyReplySchema } from '@watchlamp/contract/primitives';
import {
  activityRequestSchema,
  loginReplySchema,
  loginRequestSchema,
} from '@watchlamp/contract/sessions';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import { logIn } from './login';
import { endSessions, recordSessionActivity } from './sessions';

export function createAccountRoutes(context: ServerContext): Route[] {
  const { database } = context;
  return [
    defineRoute({
      method: 'POST',
      path: '/auth/login',
      summary: 'Sign in to the app',
      access: 'open',
      audit: 'session.login',
      body: loginRequestSchema,
      reply: loginReplySchema,
      handle: ({ body, writeAudit }) => logIn(context, body, writeAudit),
    }),
    defineRoute({
      method: 'POST',
      path: '/auth/logout',
      summary: 'End the session',
      access: 'user',
      audit: 'session.logout',
      reply: emptyReplySchema,
      handle: ({ caller, now, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          await endSessions(transaction, { id: caller.id }, now);
          await writeAudit(transaction);
          return {};
        }),
    }),
    defineRoute({
      method: 'POST',
      path: '/auth/activity',
      summary: 'Report the user’s latest touch, which restarts the idle timeout',
      access: 'user',
      audit: { none: 'Reads no data and changes only the session’s idle time' },
      body: activityRequestSchema,
      reply: emptyReplySchema,
      async handle({ caller, body, now }) {
        await recordSessionActivity(database, caller.id, new Date(now.getTime() - body.idleMs));
        return {};
      },
    }),
  ];
}
