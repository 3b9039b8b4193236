import type { Database } from '../database/schema';

/** How long an expired session stays in the back office's list of a user's devices. */
const SESSION_RETENTION_MS = 30 * 24 * 60 * 60_000;

/** Deletes old sessions and expired challenges and codes. Safe to run on several nodes at once. */
export async function pruneAccountData(database: Database, now: Date): Promise<void> {
  const sessionCutoff = new Date(now.getTime() - SESSION_RETENTION_MS);
  await database
    .deleteFrom('sessions')
    .where('expiresAt', '<', sessionCutoff.toISOString())
    .execute();
  await database
    .deleteFrom('signInChallenges')
    .where('expiresAt', '<', now.toISOString())
    .execute();
  await database.deleteFrom('passwordCodes').where('expiresAt', '<', now.toISOString()).execute();
}
