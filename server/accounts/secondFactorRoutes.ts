import {
  enrollmentConfirmationSchema,
  enrollmentSchema,
  passwordConfirmationSchema,
  recoveryCodesSchema,
  secondFactorStatusSchema,
} from '@watchlamp/contract/account';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import { defineRoute, type Route, type RouteInput } from '../http/route';
import type { AccountContext, AccountContextFactory } from './accountContext';
import { buildUserTarget } from './auditTarget';
import { checkPassword, runWithConfirmedPassword } from './checkPassword';
import {
  confirmEnrollment,
  getSecondFactorStatus,
  replaceRecoveryCodes,
  startEnrollment,
} from './secondFactor';
import type { UserRow } from './tables';
import { removeSecondFactor } from './users';

export function createSecondFactorRoutes(
  { database }: ServerContext,
  createContext: AccountContextFactory,
): Route[] {
  /** Every change needs the password, so an unattended session cannot take over the account. */
  async function runWithPassword<Result>(
    input: RouteInput<'user', unknown, unknown, { currentPassword: string }>,
    run: (context: AccountContext, transaction: Transaction, user: UserRow) => Promise<Result>,
  ): Promise<Result> {
    const context = createContext(input);
    const check = await checkPassword(context, input.caller.user.id, input.body.currentPassword);
    return runWithConfirmedPassword(context, check, (transaction, user) =>
      run(context, transaction, user),
    );
  }

  return [
    defineRoute({
      method: 'GET',
      path: '/auth/second-factor',
      summary: 'Get the state of your second factor',
      access: 'user',
      audit: { none: 'The caller’s own settings, with no secret' },
      reply: secondFactorStatusSchema,
      handle: ({ caller }) => getSecondFactorStatus(database, caller.user.id),
    }),
    defineRoute({
      method: 'POST',
      path: '/auth/second-factor/start',
      summary: 'Get a new authenticator key',
      access: 'user',
      // A wrong password can lock the account, which needs a route that may write audit rows.
      audit: {
        action: 'user.lock',
        skippedWhen: 'The account stays unlocked. The key has no effect until it is confirmed',
      },
      body: passwordConfirmationSchema,
      reply: enrollmentSchema,
      handle: (input) => runWithPassword(input, startEnrollment),
    }),
    defineRoute({
      method: 'POST',
      path: '/auth/second-factor/confirm',
      summary: 'Confirm the new authenticator with a code, and get recovery codes',
      access: 'user',
      audit: 'secondFactor.enroll',
      body: enrollmentConfirmationSchema,
      reply: recoveryCodesSchema,
      handle: (input) =>
        runWithPassword(input, async (context, transaction, user) => ({
          recoveryCodes: await confirmEnrollment(context, transaction, user, input.body.code),
        })),
    }),
    defineRoute({
      method: 'POST',
      path: '/auth/second-factor/recovery-codes',
      summary: 'Replace your recovery codes',
      access: 'user',
      audit: 'secondFactor.replaceRecoveryCodes',
      body: passwordConfirmationSchema,
      reply: recoveryCodesSchema,
      handle: (input) =>
        runWithPassword(input, async ({ writeAudit }, transaction, user) => {
          if (user.totpSecret === null) {
            throw new RequestError(409, 'not_enrolled', 'Set up an authenticator app first.');
          }
          await writeAudit(transaction, buildUserTarget(user));
          return { recoveryCodes: await replaceRecoveryCodes(transaction, user.id) };
        }),
    }),
    defineRoute({
      method: 'POST',
      path: '/auth/second-factor/remove',
      summary: 'Turn off your second factor, unless the agency requires one',
      access: 'user',
      audit: 'secondFactor.remove',
      body: passwordConfirmationSchema,
      reply: emptyReplySchema,
      handle: (input) =>
        runWithPassword(input, async ({ writeAudit }, transaction, user) => {
          const { isRequired } = await getSecondFactorStatus(transaction, user.id);
          if (isRequired) {
            const message = 'Your agency requires a second factor.';
            throw new RequestError(409, 'second_factor_required', message);
          }
          await removeSecondFactor(transaction, user.id);
          await writeAudit(transaction, buildUserTarget(user));
          return {};
        }),
    }),
  ];
}
