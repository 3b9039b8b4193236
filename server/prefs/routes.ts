import { prefsUpdateSchema, userPrefsSchema } from '@watchlamp/contract/prefs';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import { getPrefs, savePrefs } from './queries';

export function createPrefsRoutes({ database }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'GET',
      path: '/prefs',
      summary: 'Get the user’s filters and auto-scroll setting',
      access: 'officer',
      audit: { none: 'Display settings only' },
      reply: userPrefsSchema,
      handle: ({ caller }) => getPrefs(database, caller.user.id),
    }),
    defineRoute({
      method: 'PUT',
      path: '/prefs',
      summary: 'Save the user’s filters and auto-scroll setting',
      access: 'officer',
      audit: { none: 'Display settings only' },
      body: prefsUpdateSchema,
      reply: userPrefsSchema,
      handle: ({ caller, body }) => savePrefs(database, caller.user.id, body),
    }),
  ];
}
