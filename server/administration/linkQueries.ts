import type { LinkRefusal, LinkStatus } from '@watchlamp/contract/administration/link';
import { LINK_SILENCE_TIMEOUT_MS } from '@watchlamp/contract/events';
import { sql } from 'kysely';
import { getServerInfo } from '../agency/queries';
import { findUnusualLagSeconds } from '../board/statusLag';
import type { Database, Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import { getLinkLastHeardAt } from '../link/keys';

const MAX_REFUSAL_COUNT = 20;

function listRecentRefusals(database: Database): Promise<LinkRefusal[]> {
  return database
    .selectFrom('auditLog')
    .select(['id', 'at', 'actorId as keyName', 'ipAddress'])
    .select(sql<string>`detail ->> 'route'`.as('route'))
    .select(sql<string>`detail ->> 'message'`.as('message'))
    .where('action', '=', 'link.refused')
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_REFUSAL_COUNT)
    .execute();
}

export async function getLinkStatus(database: Database, now: Date): Promise<LinkStatus> {
  const { release, minimumRelease, mobileLicensed } = await getServerInfo(database);
  const lastHeardAt = await getLinkLastHeardAt(database);
  const keys = await database
    .selectFrom('linkKeys')
    .select(['id', 'name', 'createdAt', 'lastUsedAt', 'revokedAt'])
    .orderBy('revokedAt', (order) => order.desc().nullsFirst())
    .orderBy('createdAt', 'desc')
    .execute();
  return {
    lastHeardAt,
    isConnected:
      lastHeardAt !== null && now.getTime() - Date.parse(lastHeardAt) < LINK_SILENCE_TIMEOUT_MS,
    lagSeconds: await findUnusualLagSeconds(database, now),
    release,
    minimumRelease,
    mobileLicensed,
    keys,
    refusals: await listRecentRefusals(database),
  };
}

export function revokeLinkKey(
  transaction: Transaction,
  id: string,
  now: Date,
): Promise<{ name: string }> {
  return transaction
    .updateTable('linkKeys')
    .set({ revokedAt: sql`coalesce(revoked_at, ${now.toISOString()})` })
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow(
      () => new RequestError(404, 'link_key_not_found', 'There is no such link key'),
    );
}
