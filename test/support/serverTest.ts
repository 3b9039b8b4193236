import { test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

/** Vitest's `test` with a `server` fixture: a new server and database for each test that uses it. */
export const test = baseTest.extend<{ server: TestServer }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads fixture dependencies from the pattern.
  async server({}, provide) {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
});
