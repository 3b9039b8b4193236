import {
  passwordChangeSchema,
  passwordCodeRequestSchema,
  passwordResetSchema,
} from '@watchlamp/contract/account';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { defineRoute, type Route } from '../http/route';
import type { AccountContextFactory } from './accountContext';
import { changePassword } from './changePassword';
import { delayRefusal } from './delayRefusal';
import { redeemPasswordCode, requestPasswordCode } from './passwordCodes';
import { PASSWORD_CODE_RATE_LIMIT, SIGN_IN_RATE_LIMIT } from './rateLimits';

export function createPasswordRoutes(createContext: AccountContextFactory): Route[] {
  return [
    defineRoute({
      method: 'POST',
      path: '/auth/password',
      summary: 'Change your password and end your other sessions',
      access: 'user',
      audit: 'password.change',
      body: passwordChangeSchema,
      reply: emptyReplySchema,
      fastifyOptions: SIGN_IN_RATE_LIMIT,
      async handle(input) {
        await changePassword(createContext(input), input.caller, input.body);
        return {};
      },
    }),
    defineRoute({
      method: 'POST',
      path: '/auth/password/request-code',
      summary: 'Mail a reset code, if the user exists and has an email address',
      access: 'open',
      audit: {
        action: 'password.requestCode',
        skippedWhen: 'Written after the reply, for uniform timing',
      },
      body: passwordCodeRequestSchema,
      reply: emptyReplySchema,
      fastifyOptions: PASSWORD_CODE_RATE_LIMIT,
      async handle(input) {
        requestPasswordCode(createContext(input), input.body.userId);
        return {};
      },
    }),
    defineRoute({
      method: 'POST',
      path: '/auth/password/reset',
      summary: 'Set a password with an invitation or reset code',
      access: 'open',
      audit: 'password.reset',
      body: passwordResetSchema,
      reply: emptyReplySchema,
      fastifyOptions: SIGN_IN_RATE_LIMIT,
      async handle(input) {
        await delayRefusal(redeemPasswordCode(createContext(input), input.body));
        return {};
      },
    }),
  ];
}
