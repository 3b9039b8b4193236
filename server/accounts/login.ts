import { findUnsupportedReason } from '@watchlamp/contract/release';
import type { LoginReply, LoginRequest } from '@watchlamp/contract/sessions';
import { getAgencySettings } from '../agency/queries';
import type { AuditWriter } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { RequestError } from '../http/requestError';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';

export async function logIn(
  { database, clock, config }: ServerContext,
  { userId, password, deviceName }: LoginRequest,
  writeAudit: AuditWriter,
): Promise<LoginReply> {
  const agency = await getAgencySettings(database);
  const user = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  const isPasswordValid = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isPasswordValid || user.disabledAt !== null) {
    throw new RequestError(401, 'invalid_credentials', 'Invalid credentials');
  }
  if (!user.mobileEnabled) {
    throw new RequestError(403, 'mobile_not_enabled', 'Mobile access not enabled');
  }
  const unsupportedReason = findUnsupportedReason(agency);
  if (unsupportedReason !== null || agency.release === null) {
    throw new RequestError(
      403,
      'server_not_supported',
      `Server not supported. ${unsupportedReason}`,
    );
  }

  const token = await database.transaction().execute(async (transaction) => {
    await writeAudit(transaction, { actorType: 'user', actorId: userId });
    const owner = { userId, kind: 'officer', deviceName } as const;
    return createSession(transaction, owner, config.SESSION_SECRET, clock.getNow());
  });
  const { unitId, displayName, permissions } = user;
  return {
    token,
    user: { id: userId, agencyId: agency.id, unitId, displayName, permissions },
    release: agency.release,
    mobileLicensed: agency.mobileLicensed,
  };
}
