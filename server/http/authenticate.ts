import type { FastifyRequest } from 'fastify';
import type { Actor } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { authenticateLinkKey } from '../link/keys';
import { RequestError } from './requestError';
import type { Access, Caller, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

export async function authenticateRequest(
  context: ServerContext,
  request: FastifyRequest,
  access: Access,
): Promise<Caller> {
  if (access === 'open') return null;
  const credential = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!credential) {
    throw new RequestError(401, 'unauthenticated', 'The Authorization header has no bearer token');
  }
  if (access !== 'link') return context.authenticateSession(credential);
  return context.dispatchPriority.runDispatch(() =>
    authenticateLinkKey(context.lookupDatabase, credential, context.clock.getNow()),
  );
}

export function authorizeCaller(caller: Caller, { access, permission }: Route): void {
  if (caller === null || caller.kind === 'link') return;
  if (access !== 'user' && caller.kind !== access) {
    throw new RequestError(403, 'wrong_session_kind', `This route requires an ${access} session`);
  }
  if (permission && !caller.user.permissions.includes(permission)) {
    throw new RequestError(
      403,
      'permission_denied',
      `You do not have the ${permission} permission`,
    );
  }
}

export function getActor({ caller, ip: ipAddress }: FastifyRequest): Actor {
  if (!caller) return { actorType: 'anonymous', actorId: null, ipAddress };
  if (caller.kind === 'link') return { actorType: 'link', actorId: caller.keyName, ipAddress };
  return { actorType: 'user', actorId: caller.user.id, ipAddress };
}
