import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { z } from 'zod';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import { handleError, sendError } from './errorHandler';
import { RequestError } from './requestError';

/** Long enough for the longest id after percent-encoding. */
const MAX_PATH_PARAMETER_LENGTH = 1000;
/** Releases the request of a phone that lost coverage. Must exceed the longest long poll. */
const SOCKET_INACTIVITY_TIMEOUT_MS = 120_000;

function readTlsOptions({ TLS_CERT_FILE, TLS_KEY_FILE }: Config): SecureContextOptions | null {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return null;
  try {
    const options = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(options);
    return options;
  } catch (error) {
    throw new Error(`TLS_CERT_FILE, TLS_KEY_FILE: ${(error as Error).message}`, { cause: error });
  }
}

/** Fastify's own decoding would replace the bytes of a Latin-1 name with U+FFFD. */
function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (isUtf8(body)) void parseJson(request, body.toString(), done);
      else done(new RequestError(400, 'invalid_request', 'The request body is not UTF-8'));
    },
  );
}

function configureBodyHandling(server: FastifyInstance): void {
  // HTTP clients often send Content-Type on a POST with no body, which Fastify would refuse.
  server.addHook('onRequest', (request, _reply, done) => {
    const { headers } = request.raw;
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) delete headers['content-type'];
    done();
  });
  server.removeAllContentTypeParsers();
  registerJsonParser(server);
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const result = schema.safeParse(input ?? {});
    return result.success ? { value: result.data } : { error: result.error };
  });
  // Replies are checked against their schemas at compile time, not again on every request.
  server.setSerializerCompiler(() => (reply: unknown) => JSON.stringify(reply));
}

/** The query parser keeps an undecodable value as typed, so a search for it would find nothing. */
function registerQueryEncodingCheck(server: FastifyInstance): void {
  server.addHook('preValidation', (request, _reply, done) => {
    try {
      decodeURIComponent(request.url);
    } catch {
      throw new RequestError(
        400,
        'invalid_request',
        'The query string is not percent-encoded UTF-8',
      );
    }
    done();
  });
}

/** Builds the middleware once, where @fastify/helmet would build it again for every request. */
function registerSecurityHeaders(server: FastifyInstance): void {
  const setSecurityHeaders = helmet({
    // Under a sub-path of the agency's domain, the default would bind all its other subdomains.
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Every resource is same-origin, and upgrading would break plain http on loopback.
        upgradeInsecureRequests: null,
      },
    },
  });
  server.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined));
  });
}

export function createFastify(context: ServerContext): FastifyInstance {
  const server: FastifyInstance = fastify({
    https: readTlsOptions(context.config),
    loggerInstance: context.logger as FastifyBaseLogger,
    // Fastify's own request log contains the URL, and therefore search terms.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    frameworkErrors: (error, _request, reply) => {
      sendError(reply, new RequestError(400, 'invalid_request', error.message));
    },
  });
  server.decorateRequest('caller', null);
  configureBodyHandling(server);
  registerQueryEncodingCheck(server);
  server.setErrorHandler((error, request, reply) => handleError(context, error, request, reply));
  server.setNotFoundHandler((request, reply) => {
    const [path] = request.url.split('?');
    sendError(reply, new RequestError(404, 'not_found', `No route for ${request.method} ${path}`));
  });
  registerSecurityHeaders(server);
  return server;
}
