import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { writeAuditEntry, type AuditWriter } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { authenticateRequest, authorizeCaller, getActor } from './authenticate';
import { describeAccess, describeResponses } from './openApi';
import type { AuditDeclaration, Route } from './route';

function buildSchema(route: Route): FastifySchema {
  return {
    summary: route.summary,
    ...describeAccess(route),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...describeResponses(route),
  };
}

function getDeclaredAction(audit: AuditDeclaration): string | null {
  if (typeof audit === 'string') return audit;
  return 'action' in audit ? audit.action : null;
}

async function handleRequest(
  context: ServerContext,
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const now = context.clock.getNow();
  const declaredAction = getDeclaredAction(route.audit);
  let auditRowCount = 0;

  const writeAudit: AuditWriter = async (database, entry) => {
    if (!declaredAction) throw new Error(`${route.method} ${route.path} declares no audit action`);
    await writeAuditEntry(database, {
      at: now.toISOString(),
      ...getActor(request),
      ...entry,
      action: entry?.action ?? declaredAction,
    });
    auditRowCount++;
  };

  const { caller, params, query, body } = request;
  const result = await route.handle({
    caller,
    params,
    query,
    body,
    now,
    writeAudit,
    request,
    reply,
  });
  // Withholding the reply keeps a missing writeAudit call from releasing data unaudited.
  if (typeof route.audit === 'string' && auditRowCount === 0) {
    throw new Error(
      `${route.method} ${route.path} did not write its "${declaredAction}" audit row`,
    );
  }
  return result;
}

export function registerRoute(server: FastifyInstance, context: ServerContext, route: Route): void {
  server.route({
    ...route.fastifyOptions,
    method: route.method,
    url: route.path,
    schema: buildSchema(route),
    // onRequest runs before the body is read, so an unauthorized upload costs no parsing.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      request.caller = await authenticateRequest(context, request, route.access);
      authorizeCaller(request.caller, route);
    },
    handler: (request, reply) => handleRequest(context, route, request, reply),
  });
}
