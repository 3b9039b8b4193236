import { hash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { RequestError } from '../http/requestError';

/** `lastUsedAt` is rewritten at most this often, which spares most link requests a commit. */
const LAST_USED_RESOLUTION_MS = 1000;

export interface LinkCaller {
  kind: 'link';
  keyId: string;
  keyName: string;
}

/** A key has 256 random bits, so a fast hash is enough to protect it at rest. */
function hashLinkKey(key: string): string {
  return hash('sha256', key);
}

function createInvalidKeyError(): RequestError {
  return new RequestError(401, 'invalid_link_key', 'The link key is unknown or revoked');
}

export async function createLinkKey(
  database: Database,
  name: string,
  now: Date,
): Promise<{ id: string; key: string }> {
  const key = `wlk_${randomBytes(32).toString('base64url')}`;
  const { id } = await database
    .insertInto('linkKeys')
    .values({ name, keyHash: hashLinkKey(key), createdAt: now.toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, key };
}

/** Also records the request as a sign of life, whether or not its body is later accepted. */
export async function authenticateLinkKey(
  database: Database,
  key: string,
  now: Date,
): Promise<LinkCaller> {
  const { id, name, lastUsedAt } = await database
    .selectFrom('linkKeys')
    .select(['id', 'name', 'lastUsedAt'])
    .where('keyHash', '=', hashLinkKey(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createInvalidKeyError());
  // A `lastUsedAt` in the future, left by a clock that was set back, would hide a later silence.
  if (!lastUsedAt || Math.abs(now.getTime() - Date.parse(lastUsedAt)) >= LAST_USED_RESOLUTION_MS) {
    await database
      .updateTable('linkKeys')
      .set({ lastUsedAt: now.toISOString() })
      .where('id', '=', id)
      // A dispatch must not wait for the disk twice, and a crash may lose this value harmlessly.
      .returning(sql`set_config('synchronous_commit', 'off', true)`.as('synchronousCommit'))
      .execute();
  }
  return { kind: 'link', keyId: id, keyName: name };
}

export async function assertLinkKeyActive(database: Database, keyId: string): Promise<void> {
  await database
    .selectFrom('linkKeys')
    .select('id')
    .where('id', '=', keyId)
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createInvalidKeyError());
}

export async function getLinkLastHeardAt(database: Database): Promise<string | null> {
  const { lastHeardAt } = await database
    .selectFrom('linkKeys')
    .select((builder) => builder.fn.max('lastUsedAt').as('lastHeardAt'))
    .executeTakeFirstOrThrow();
  return lastHeardAt;
}
