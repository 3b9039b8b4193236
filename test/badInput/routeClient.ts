import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest, type OutgoingHttpHeaders } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createSession } from '@watchlamp/server/accounts/sessions';
import type { Route } from '@watchlamp/server/http/route';
import type { TestServer } from '../support/testServer';
import { buildExamples, EXAMPLE_ID } from './schemaExamples';

export const INPUT_LOCATIONS = ['params', 'query', 'body'] as const;

interface RouteRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** A Buffer is sent as it is, and anything else as JSON. */
  body?: unknown;
  headers?: OutgoingHttpHeaders;
}

export function formatRoute({ method, path }: Route) {
  return `${method} ${path}`;
}

/** A Buffer stands for its bytes, which need not be UTF-8. */
function encodeComponent(value: unknown) {
  if (Buffer.isBuffer(value)) return value.toString('hex').replace(/../g, '%$&');
  return encodeURIComponent(String(value));
}

function formatPath({ path }: Route, { params = {}, query = {} }: RouteRequest) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encodeComponent(value)}`),
  );
  return `${path.replace(/:(\w+)/g, (_, name) => encodeComponent(params[name]))}?${pairs.join('&')}`;
}

/** Each client has its own user, whom its requests may lock out or sign out. */
async function createCredential(server: TestServer, { access }: Route) {
  if (access === 'open') return undefined;
  if (access === 'link') return server.linkKey;
  const userId = randomUUID();
  await server.addUser(userId, { unitId: EXAMPLE_ID, isAdministrator: true });
  const owner = { userId, kind: access === 'user' ? 'officer' : access } as const;
  const { config, clock } = server.context;
  return server.database
    .transaction()
    .execute((transaction) =>
      createSession(transaction, owner, config.SESSION_SECRET, clock.getNow()),
    );
}

/** Returns a function that sends a valid, authorized request to `route`, with `overrides` applied. */
export async function createRouteClient(server: TestServer, route: Route) {
  const credential = await createCredential(server, route);
  const validInput = Object.fromEntries(
    INPUT_LOCATIONS.map((location) => [
      location,
      route[location] && buildExamples(route[location])[0],
    ]),
  );

  // Unlike fetch, node:http sends any path as it is, and a Content-Length that the body does not fill.
  return async function sendRequest(overrides: RouteRequest = {}) {
    const input: RouteRequest = { ...validInput, ...overrides };
    const body = Buffer.isBuffer(input.body) ? input.body : (JSON.stringify(input.body) ?? '');
    const request = createRequest(server.url, {
      method: route.method,
      path: formatPath(route, input),
      headers: {
        ...(credential && { authorization: `Bearer ${credential}` }),
        'content-type': 'application/json',
        'content-length': Buffer.byteLength(body),
        ...input.headers,
      },
    });
    const [response] = await once(request.end(body), 'response');
    const text = await readText(response);
    const status: number = response.statusCode;
    return { status, message: status >= 400 ? JSON.parse(text).error.message : null };
  };
}
