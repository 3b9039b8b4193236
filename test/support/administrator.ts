import { createSession } from '@watchlamp/server/accounts/sessions';
import type { TestServer } from './testServer';

/** Adds an administrator and returns a client with a back office session, skipping the sign-in steps. */
export async function addSignedInAdministrator(server: TestServer, userId = 'admin') {
  await server.addUser(userId, {
    displayName: `Administrator ${userId}`,
    isAdministrator: true,
    mobileEnabled: false,
    permissions: [],
  });
  const token = await server.database
    .transaction()
    .execute((transaction) =>
      createSession(
        transaction,
        { userId, kind: 'administrator' },
        server.context.config.SESSION_SECRET,
        server.clock.getNow(),
      ),
    );
  return server.createClient(token);
}
