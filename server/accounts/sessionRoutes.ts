import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { activityRequestSchema, loginRequestSchema } from '@watchlamp/contract/sessions';
import { challengeAnswerSchema, signInReplySchema } from '@watchlamp/contract/signIn';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import type { AccountContextFactory } from './accountContext';
import { answerChallenge } from './answerChallenge';
import { delayRefusal } from './delayRefusal';
import { logIn } from './login';
import { SIGN_IN_RATE_LIMIT } from './rateLimits';
import { endSessions, recordSessionActivity } from './sessions';

export function createSessionRoutes(
  { database }: ServerContext,
  createContext: AccountContextFactory,
): Route[] {
  return [
    defineRoute({
      method: 'POST',
      path: '/auth/login',
      summary: 'Sign in to the app. Replies with a session, or with a challenge if steps remain',
      access: 'open',
      audit: 'session.login',
      body: loginRequestSchema,
      reply: signInReplySchema,
      fastifyOptions: SIGN_IN_RATE_LIMIT,
      handle: (input) => delayRefusal(logIn(createContext(input), 'officer', input.body)),
    }),
    defineRoute({
      method: 'POST',
      path: '/admin/api/login',
      summary: 'Sign in to the back office',
      access: 'open',
      audit: 'session.login',
      body: loginRequestSchema,
      reply: signInReplySchema,
      fastifyOptions: SIGN_IN_RATE_LIMIT,
      handle: (input) => delayRefusal(logIn(createContext(input), 'administrator', input.body)),
    }),
    defineRoute({
      method: 'POST',
      path: '/auth/challenge',
      summary: 'Answer a sign-in step. Replies with the next step, or with the session',
      access: 'open',
      audit: { action: 'session.login', skippedWhen: 'Further steps remain' },
      body: challengeAnswerSchema,
      reply: signInReplySchema,
      fastifyOptions: SIGN_IN_RATE_LIMIT,
      handle: (input) => answerChallenge(createContext(input), input.body),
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
