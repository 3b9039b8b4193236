import type { Enrollment, SecondFactorStatus } from '@watchlamp/contract/account';
import { Secret, TOTP } from 'otpauth';
import { getAgencySettings } from '../agency/queries';
import type { Database, Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import type { AccountContext } from './accountContext';
import { buildOwnAccountEntry } from './auditTarget';
import { generateCode, hashCode, normalizeCode } from './codes';
import type { SecondFactorMethod, UserRow } from './tables';
import { decryptTotpSecret, encryptTotpSecret } from './totpSecrets';
import { updateUserRow } from './users';

const RECOVERY_CODE_COUNT = 10;
/** Codes of the previous and the next 30-second period are accepted, to allow for clock drift. */
const TOTP_WINDOW = 1;

export async function getSecondFactorStatus(
  database: Database,
  userId: string,
): Promise<SecondFactorStatus> {
  const { totpSecret, recoveryCodeHashes, secondFactorRequired } = await database
    .selectFrom(['users', 'agency'])
    .select(['totpSecret', 'recoveryCodeHashes', 'secondFactorRequired'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    isEnrolled: totpSecret !== null,
    isRequired: secondFactorRequired === true,
    recoveryCodeCount: recoveryCodeHashes.length,
  };
}

/** Returns the TOTP counter at which `code` is valid, or null. */
async function findTotpCounter(
  { config, now }: AccountContext,
  userId: string,
  encryptedSecret: string | null,
  code: string,
): Promise<number | null> {
  if (encryptedSecret === null) return null;
  const totp = new TOTP({ secret: await decryptTotpSecret(config, userId, encryptedSecret) });
  const timestamp = now.getTime();
  const delta = totp.validate({ token: normalizeCode(code), timestamp, window: TOTP_WINDOW });
  return delta === null ? null : totp.counter({ timestamp }) + delta;
}

/** Accepts each code once. `user` must be locked for update. Returns null for an invalid code. */
export async function consumeSecondFactorCode(
  context: AccountContext,
  transaction: Transaction,
  user: UserRow,
  code: string,
): Promise<SecondFactorMethod | null> {
  const codeHash = hashCode(user.id, code);
  if (user.recoveryCodeHashes.includes(codeHash)) {
    const recoveryCodeHashes = user.recoveryCodeHashes.filter((stored) => stored !== codeHash);
    await updateUserRow(transaction, user.id, { recoveryCodeHashes });
    return 'recoveryCode';
  }
  const counter = await findTotpCounter(context, user.id, user.totpSecret, code);
  if (counter === null || counter <= (user.lastTotpCounter ?? 0)) return null;
  await updateUserRow(transaction, user.id, { lastTotpCounter: counter });
  return 'totp';
}

/** An existing authenticator keeps working until the new one is confirmed. */
export async function startEnrollment(
  { config }: AccountContext,
  transaction: Transaction,
  user: UserRow,
): Promise<Enrollment> {
  const secret = new Secret();
  const pendingTotpSecret = await encryptTotpSecret(config, user.id, secret);
  await updateUserRow(transaction, user.id, { pendingTotpSecret });
  const agency = await getAgencySettings(transaction);
  // A colon separates the issuer from the label in an otpauth URI.
  const label = `${user.id} (${agency.name})`.replaceAll(':', ' ');
  return {
    secret: secret.base32,
    uri: new TOTP({ issuer: 'Watchlamp', label, secret }).toString(),
  };
}

export async function replaceRecoveryCodes(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const recoveryCodes = Array.from({ length: RECOVERY_CODE_COUNT }, generateCode);
  const recoveryCodeHashes = recoveryCodes.map((code) => hashCode(userId, code));
  await updateUserRow(transaction, userId, { recoveryCodeHashes });
  return recoveryCodes;
}

/**
 * Returns the new recovery codes. An invalid code does not count toward the lockout, because the
 * caller was just given the secret and has nothing to guess.
 */
export async function confirmEnrollment(
  context: AccountContext,
  transaction: Transaction,
  user: UserRow,
  code: string,
): Promise<string[]> {
  const lastTotpCounter = await findTotpCounter(context, user.id, user.pendingTotpSecret, code);
  if (lastTotpCounter === null) {
    const message =
      'That code does not match. Check the key and the phone’s clock, then try again.';
    throw new RequestError(400, 'invalid_code', message);
  }
  await updateUserRow(transaction, user.id, {
    totpSecret: user.pendingTotpSecret,
    pendingTotpSecret: null,
    lastTotpCounter,
  });
  await context.writeAudit(transaction, buildOwnAccountEntry('secondFactor.enroll', user));
  return replaceRecoveryCodes(transaction, user.id);
}
