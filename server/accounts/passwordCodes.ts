import type { PasswordReset } from '@watchlamp/contract/account';
import { getAgencySettings } from '../agency/queries';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import type { Mailer, MailMessage } from '../mail/mailer';
import {
  buildInvitationMail,
  buildResetMail,
  INVITATION_LIFETIME_HOURS,
  RESET_LIFETIME_MINUTES,
} from '../mail/messages';
import type { AccountContext } from './accountContext';
import { buildOwnAccountEntry, buildUserTarget } from './auditTarget';
import { generateCode, hashCode } from './codes';
import { commitBeforeRefusal } from './lockout';
import { hashNewPassword } from './passwordPolicy';
import type { UserRow } from './tables';
import { findUserForUpdate, resetPassword } from './users';

/** Limits how much mail an anonymous caller can have sent to one user. */
const MAX_UNEXPIRED_CODE_COUNT = 3;

export function getMailer({ mailer }: ServerContext): Mailer {
  if (mailer) return mailer;
  const message = 'This server does not send mail. An administrator can set a temporary password.';
  throw new RequestError(409, 'mail_not_configured', message);
}

/** Stores a code and returns the mail that carries it: an invitation if `user` has no password. */
export async function issuePasswordCode(
  transaction: Transaction,
  user: UserRow,
  email: string,
  now: Date,
): Promise<MailMessage> {
  const isInvitation = user.passwordHash === null;
  const lifetimeMinutes = isInvitation ? INVITATION_LIFETIME_HOURS * 60 : RESET_LIFETIME_MINUTES;
  const code = generateCode();
  await transaction
    .insertInto('passwordCodes')
    .values({
      userId: user.id,
      codeHash: hashCode(user.id, code),
      expiresAt: new Date(now.getTime() + lifetimeMinutes * 60_000).toISOString(),
    })
    .execute();
  const agency = await getAgencySettings(transaction);
  const content = {
    to: email,
    agencyName: agency.name,
    userId: user.id,
    code,
    isLocked: user.lockedAt !== null,
  };
  return isInvitation ? buildInvitationMail(content) : buildResetMail(content);
}

async function listUnexpiredCodeHashes(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('passwordCodes')
    .select('codeHash')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now.toISOString())
    .execute();
  return rows.map((row) => row.codeHash);
}

async function sendRequestedCode(
  { database, now, writeAudit }: AccountContext,
  mailer: Mailer,
  userId: string,
): Promise<void> {
  const message = await database.transaction().execute(async (transaction) => {
    const user = await findUserForUpdate(transaction, userId);
    await writeAudit(transaction, {
      action: 'password.requestCode',
      ...(user && buildUserTarget(user)),
    });
    if (!user?.email || user.disabledAt !== null) return null;
    const codeHashes = await listUnexpiredCodeHashes(transaction, userId, now);
    if (codeHashes.length >= MAX_UNEXPIRED_CODE_COUNT) return null;
    return issuePasswordCode(transaction, user, user.email, now);
  });
  if (message) await mailer.sendMail(message);
}

/** Returns before the user is looked up, so neither the reply nor its timing depends on `userId`. */
export function requestPasswordCode(context: AccountContext, userId: string): void {
  sendRequestedCode(context, getMailer(context), userId).catch((error: NodeJS.ErrnoException) => {
    // A relay's error message can quote the recipient's address, which must stay out of the log.
    context.logger.warn({ code: error.code }, 'Could not send a requested password code');
  });
}

/** Creates no session and keeps any lockout and second factor: mail is never a second factor. */
export async function redeemPasswordCode(
  context: AccountContext,
  { userId, code, newPassword }: PasswordReset,
): Promise<void> {
  const { now, writeAudit } = context;
  const passwordHash = await context.queueHash(() => hashNewPassword(newPassword, userId));
  await commitBeforeRefusal(context.database, async (transaction) => {
    const user = await findUserForUpdate(transaction, userId);
    const codeHashes = await listUnexpiredCodeHashes(transaction, userId, now);
    if (!codeHashes.includes(hashCode(userId, code)) || !user) {
      await writeAudit(transaction, { action: 'password.resetRefused', actorId: user?.id ?? null });
      const message = 'That code is wrong, used or expired, or is for another user ID.';
      return new RequestError(400, 'invalid_code', message);
    }
    await resetPassword(transaction, userId, { passwordHash, mustChangePassword: false }, now);
    return writeAudit(transaction, buildOwnAccountEntry('password.reset', user));
  });
}
