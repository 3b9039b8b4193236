import { hash, randomBytes } from 'node:crypto';
import type { Database, Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import type { AccountTables } from './tables';

/** Long enough to install an authenticator app during enrollment. */
const CHALLENGE_LIFETIME_MS = 15 * 60_000;

/** A sign-in whose password has been verified. It is stored only while steps remain. */
export type Challenge = Omit<AccountTables['signInChallenges'], 'tokenHash'> & { token: string };

function hashToken(token: string): string {
  return hash('sha256', token);
}

export function buildChallenge(
  owner: Pick<Challenge, 'userId' | 'kind' | 'deviceName'>,
  now: Date,
): Challenge {
  return {
    ...owner,
    token: randomBytes(32).toString('base64url'),
    secondFactor: null,
    useNoticeAcknowledged: false,
    expiresAt: new Date(now.getTime() + CHALLENGE_LIFETIME_MS).toISOString(),
  };
}

export async function getChallenge(
  database: Database,
  token: string,
  now: Date,
): Promise<Challenge> {
  const { tokenHash, ...challenge } = await database
    .selectFrom('signInChallenges')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow(
      () => new RequestError(401, 'challenge_expired', 'This sign-in has expired. Sign in again.'),
    );
  return { ...challenge, token };
}

export async function saveChallenge(
  transaction: Transaction,
  { token, ...challenge }: Challenge,
): Promise<void> {
  await transaction
    .insertInto('signInChallenges')
    .values({ ...challenge, tokenHash: hashToken(token) })
    .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet(challenge))
    .execute();
}

export async function deleteChallenge(transaction: Transaction, token: string): Promise<void> {
  await transaction
    .deleteFrom('signInChallenges')
    .where('tokenHash', '=', hashToken(token))
    .execute();
}
