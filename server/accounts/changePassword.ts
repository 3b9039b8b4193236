import type { PasswordChange } from '@watchlamp/contract/account';
import type { AccountContext } from './accountContext';
import { buildUserTarget } from './auditTarget';
import { checkPassword, runWithConfirmedPassword } from './checkPassword';
import { createUnchangedPasswordError, hashNewPassword } from './passwordPolicy';
import { endOtherSessions, type Session } from './sessions';
import { setPassword } from './users';

/** Keeps `session` open and ends the user's other sessions. */
export async function changePassword(
  context: AccountContext,
  session: Session,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const userId = session.user.id;
  if (newPassword === currentPassword) throw createUnchangedPasswordError();
  const passwordHash = await context.queueHash(() => hashNewPassword(newPassword, userId));
  const check = await checkPassword(context, userId, currentPassword);
  await runWithConfirmedPassword(context, check, async (transaction, user) => {
    await setPassword(transaction, userId, { passwordHash, mustChangePassword: false });
    await endOtherSessions(transaction, session, context.now);
    await context.writeAudit(transaction, buildUserTarget(user));
  });
}
