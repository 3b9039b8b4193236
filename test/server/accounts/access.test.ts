import { PERMISSIONS } from '@watchlamp/contract/users';
import type { Route } from '@watchlamp/server/http/route';
import { createRoutes } from '@watchlamp/server/routes';
import { afterAll, describe, expect, test } from 'vitest';
import { addSignedInAdministrator } from '../../support/administrator';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const routes = createRoutes(server.context);

const clientByCredential = {
  none: server.createClient(),
  // The officer is an administrator too: the kind of session decides, not the user's role.
  officer: await server.addSignedInUser('diaz', { isAdministrator: true }),
  administrator: await addSignedInAdministrator(server),
  linkKey: server.createClient(server.linkKey),
};

const clientByMissingPermission = {};
for (const missing of PERMISSIONS) {
  const permissions = PERMISSIONS.filter((permission) => permission !== missing);
  clientByMissingPermission[missing] = await server.addSignedInUser(missing.toLowerCase(), {
    permissions,
  });
}

const REFUSAL_STATUS_BY_ACCESS = {
  officer: { none: 401, administrator: 403, linkKey: 401 },
  administrator: { none: 401, officer: 403, linkKey: 401 },
  user: { none: 401, linkKey: 401 },
  link: { none: 401, officer: 401, administrator: 401 },
};

function sendRouteRequest(client, { method, path }: Route) {
  return client.sendRequest(method, path.replace(/:\w+/g, 'any'));
}

for (const route of routes.filter(({ access }) => access !== 'open')) {
  describe(`${route.method} ${route.path}`, () => {
    test.for(Object.entries(REFUSAL_STATUS_BY_ACCESS[route.access]))(
      'refuses the credential "%s" with %i',
      async ([credential, expectedStatus]) => {
        const reply = await sendRouteRequest(clientByCredential[credential], route);

        expect(reply.status).toBe(expectedStatus);
      },
    );

    if (route.permission) {
      test(`refuses an officer without ${route.permission}`, async () => {
        const reply = await sendRouteRequest(clientByMissingPermission[route.permission], route);

        expect(reply).toMatchObject({
          status: 403,
          body: { error: { code: 'permission_denied' } },
        });
      });
    }
  });
}

function listPaths(isIncluded: (route: Route) => boolean) {
  return routes
    .filter(isIncluded)
    .map(({ path }) => path)
    .sort();
}

test('only the expected routes are open', () => {
  expect(listPaths(({ access }) => access === 'open')).toEqual([
    '/admin/api/login',
    '/auth/challenge',
    '/auth/login',
    '/auth/password/request-code',
    '/auth/password/reset',
    '/health',
    '/ready',
    '/server/info',
  ]);
});

test('every back office route except sign-in requires an administrator', () => {
  const paths = listPaths(
    ({ path, access }) => path.startsWith('/admin/') && access !== 'administrator',
  );

  expect(paths).toEqual(['/admin/api/login']);
});

test('a link key is accepted on exactly the routes under /link', () => {
  expect(listPaths(({ access }) => access === 'link')).toEqual(
    listPaths(({ path }) => path.startsWith('/link/')),
  );
});
