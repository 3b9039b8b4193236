import { formatValidationError, type ErrorReply } from '@watchlamp/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { writeAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { getActor } from './authenticate';
import { RequestError } from './requestError';

const MAX_MESSAGE_LENGTH = 1000;

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function toRequestError(error: unknown, request: FastifyRequest): RequestError {
  if (error instanceof RequestError) return error;
  if (error instanceof z.ZodError) {
    return new RequestError(400, 'invalid_request', formatValidationError(error));
  }
  const { statusCode = 500, code, message } = error as FastifyError;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new RequestError(413, 'too_large', `The request body is over ${bodyLimit} bytes`);
  }
  if (code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    const expectedTypes = 'application/json, or multipart/form-data for a file';
    return new RequestError(415, 'unsupported_media_type', `Content-Type must be ${expectedTypes}`);
  }
  if (statusCode < 500) {
    return new RequestError(statusCode, CODE_BY_STATUS[statusCode] ?? 'invalid_request', message);
  }
  return new RequestError(500, 'internal_error', 'The server could not complete the request');
}

/** A message can quote the caller's input, which may be huge or not storable in PostgreSQL. */
function sanitizeMessage(message: string): string {
  return message.slice(0, MAX_MESSAGE_LENGTH).toWellFormed().replaceAll('\0', '');
}

export function sendError(reply: FastifyReply, { status, code, message }: RequestError): void {
  const body: ErrorReply = { error: { code, message: sanitizeMessage(message) } };
  void reply.status(status).type('application/json').removeHeader('content-disposition').send(body);
}

/** Requests without any credential are not audited, because anybody could fill the log with them. */
function isAuditedRefusal(request: FastifyRequest, { status }: RequestError): boolean {
  if (status >= 500 || status === 429) return false;
  return Boolean(request.caller) || (status === 401 && Boolean(request.headers.authorization));
}

async function auditRefusal(
  { database, clock }: ServerContext,
  request: FastifyRequest,
  { status, code, message }: RequestError,
): Promise<void> {
  const path = request.routeOptions.url ?? '';
  await writeAuditEntry(database, {
    at: clock.getNow().toISOString(),
    ...getActor(request),
    action: path.startsWith('/link/') ? 'link.refused' : 'request.refused',
    detail: { route: `${request.method} ${path}`, status, code, message: sanitizeMessage(message) },
  });
}

export async function handleError(
  context: ServerContext,
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const requestError = toRequestError(error, request);
  if (requestError.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (isAuditedRefusal(request, requestError)) {
    await auditRefusal(context, request, requestError).catch((auditError: unknown) => {
      request.log.error({ err: auditError }, 'Could not audit a refusal');
    });
  }
  sendError(reply, requestError);
}
