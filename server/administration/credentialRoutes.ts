import { temporaryPasswordSchema } from '@watchlamp/contract/administration/users';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { buildUserTarget } from '../accounts/auditTarget';
import { getMailer, issuePasswordCode } from '../accounts/passwordCodes';
import { hashNewPassword } from '../accounts/passwordPolicy';
import { endSessions, getSessionStates, type Session } from '../accounts/sessions';
import { getUserForUpdate, removeSecondFactor, resetPassword } from '../accounts/users';
import type { AuditWriter } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { RequestError } from '../http/requestError';
import { defineRoute, type Route } from '../http/route';
import { userParamsSchema, uuidParamsSchema } from './params';

/** These routes do not ask for the current password, so they must not apply to the caller. */
function assertOtherUser(caller: Session, userId: string): void {
  if (caller.user.id === userId) {
    const message = 'Change your own password and second factor on the My account page.';
    throw new RequestError(409, 'own_account', message);
  }
}

async function sendPasswordCode(
  context: ServerContext,
  userId: string,
  now: Date,
  writeAudit: AuditWriter,
): Promise<void> {
  const mailer = getMailer(context);
  const mail = await context.database.transaction().execute(async (transaction) => {
    const user = await getUserForUpdate(transaction, userId);
    if (user.disabledAt !== null) {
      throw new RequestError(409, 'user_disabled', `${user.displayName} is disabled.`);
    }
    if (user.email === null) {
      throw new RequestError(409, 'no_email', `${user.displayName} has no email address.`);
    }
    await writeAudit(transaction, { ...buildUserTarget(user), detail: { email: user.email } });
    return issuePasswordCode(transaction, user, user.email, now);
  });
  await mailer.sendMail(mail).catch((cause: Error) => {
    const message = `The mail relay did not accept the message: ${cause.message}`;
    throw new RequestError(424, 'mail_failed', message, { cause });
  });
}

export function createCredentialRoutes(context: ServerContext): Route[] {
  const { database } = context;
  return [
    defineRoute({
      method: 'POST',
      path: '/admin/api/users/:id/password',
      summary: 'Set a password that must be changed at first use, and end the user’s sessions',
      access: 'administrator',
      audit: 'password.set',
      params: userParamsSchema,
      body: temporaryPasswordSchema,
      reply: emptyReplySchema,
      async handle({ caller, params, body, now, writeAudit }) {
        assertOtherUser(caller, params.id);
        const passwordHash = await hashNewPassword(body.temporaryPassword, params.id);
        await database.transaction().execute(async (transaction) => {
          const update = { passwordHash, mustChangePassword: true };
          const user = await resetPassword(transaction, params.id, update, now);
          await writeAudit(transaction, buildUserTarget(user));
        });
        return {};
      },
    }),
    defineRoute({
      method: 'POST',
      path: '/admin/api/users/:id/send-code',
      summary: 'Mail an invitation code, or a reset code if the user has a password',
      access: 'administrator',
      audit: 'password.sendCode',
      params: userParamsSchema,
      reply: emptyReplySchema,
      async handle({ params, now, writeAudit }) {
        await sendPasswordCode(context, params.id, now, writeAudit);
        return {};
      },
    }),
    defineRoute({
      method: 'POST',
      path: '/admin/api/users/:id/reset-second-factor',
      summary: 'Remove a user’s authenticator and recovery codes',
      access: 'administrator',
      audit: 'secondFactor.remove',
      params: userParamsSchema,
      reply: emptyReplySchema,
      handle: ({ caller, params, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          assertOtherUser(caller, params.id);
          const user = await removeSecondFactor(transaction, params.id);
          await writeAudit(transaction, buildUserTarget(user));
          return {};
        }),
    }),
    defineRoute({
      method: 'POST',
      path: '/admin/api/sessions/:id/end',
      summary: 'End one session, such as that of a lost phone',
      access: 'administrator',
      audit: 'session.end',
      params: uuidParamsSchema,
      reply: emptyReplySchema,
      handle: ({ params, now, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          const [session] = await getSessionStates(transaction, [params.id], now);
          if (!session)
            throw new RequestError(404, 'session_not_found', 'There is no such session');
          await endSessions(transaction, { id: session.id }, now);
          const detail = { kind: session.kind };
          await writeAudit(transaction, { ...buildUserTarget(session.user), detail });
          return {};
        }),
    }),
  ];
}
