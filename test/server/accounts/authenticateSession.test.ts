import { createSessionAuthenticator } from '@watchlamp/server/accounts/authenticateSession';
import { expect } from 'vitest';
import { test } from '../../support/serverTest';

test('concurrent calls each get the session of their own token', async ({ server }) => {
  const userIds = ['diaz', 'okafor', 'tran'];
  const clients = await Promise.all(userIds.map((userId) => server.addSignedInUser(userId)));
  const sessions = await Promise.all(
    clients.map(({ token }) => server.context.authenticateSession(token)),
  );
  expect(sessions.map((session) => session.user.id)).toEqual(userIds);
});

test('a call after a sign-out does not reuse a query from before it', async ({ server }) => {
  const client = await server.addSignedInUser('diaz');
  let releaseFirstResult: (() => void) | undefined;
  const database = server.database.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (!releaseFirstResult) await new Promise<void>((resolve) => (releaseFirstResult = resolve));
      return result;
    },
  });
  const { SESSION_SECRET } = server.context.config;
  const authenticateSession = await createSessionAuthenticator(
    database,
    server.clock,
    SESSION_SECRET,
  );

  const earlierCall = authenticateSession(client.token);
  await expect.poll(() => releaseFirstResult).toBeDefined();
  await client.post('/auth/logout');
  await expect(authenticateSession(client.token)).rejects.toMatchObject({ code: 'session_ended' });

  releaseFirstResult();
  await earlierCall;
});
