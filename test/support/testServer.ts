import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PERMISSIONS } from '@watchlamp/contract/users';
import { hashPassword } from '@watchlamp/server/accounts/passwords';
import { addUser, type NewUser } from '@watchlamp/server/accounts/users';
import { initializeAgency } from '@watchlamp/server/agency/actions';
import { parseConfig } from '@watchlamp/server/config';
import { createServer } from '@watchlamp/server/createServer';
import { createLinkKey } from '@watchlamp/server/link/keys';
import type { Mailer } from '@watchlamp/server/mail/mailer';
import { createLogger } from '@watchlamp/server/operations/logger';
import { allowBrowserApp } from '../../dev/allowBrowserApp';
import { createLinkClient } from '../../dev/linkClient';
import { createDatabase, dropDatabase } from '../../dev/postgres';
import { createTestClock } from './clock';
import { createHttpClient } from './httpClient';

const PINO_ERROR_LEVEL = 50;

export const TEST_PASSWORD = randomBytes(12).toString('hex');
export const TEST_AGENCY = { name: 'Harbor Point Police', timeZone: 'America/Los_Angeles' };

export const BASE_LINK_CHANGES = {
  system: { release: '2020.2.2', mobileLicensed: true },
  zones: [
    { id: 'A', name: 'Zone A' },
    { id: 'B', name: 'Zone B' },
  ],
  dispositions: [
    { code: 'RPT', label: 'Report taken' },
    { code: 'GOA', label: 'Gone on arrival' },
  ],
};

interface TestServerOptions {
  /** Leaves the database as the migrations made it: no agency, zones or dispositions. */
  isEmpty?: boolean;
  mailer?: Mailer;
  backOfficeDirectory?: string;
  environment?: Record<string, string>;
}

/** Starts the real server on a loopback port and a new database. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseName = `watchlamp_test_${randomBytes(6).toString('hex')}`;
  const config = parseConfig({
    DATABASE_URL: await createDatabase(databaseName),
    SESSION_SECRET: randomBytes(32).toString('hex'),
    ATTACHMENTS_DIR: await mkdtemp(join(tmpdir(), 'watchlamp-attachments-')),
    ...options.environment,
  });
  const clock = createTestClock();
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= PINO_ERROR_LEVEL) console.error(line);
    },
  });
  const { http, context } = await createServer({
    config,
    clock,
    logger,
    mailer: options.mailer ?? null,
    backOfficeDirectory: options.backOfficeDirectory ?? null,
  });
  await allowBrowserApp(http);
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  const { database } = context;
  const { key: linkKey } = await createLinkKey(database, 'test', clock.getNow());
  const link = createLinkClient({ serverUrl: url, linkKey });
  if (!options.isEmpty) {
    await database
      .transaction()
      .execute((transaction) => initializeAgency(transaction, TEST_AGENCY));
    await link.sendChanges(BASE_LINK_CHANGES);
  }

  /** Adds a user with TEST_PASSWORD and, by default, every permission and no unit. */
  async function addTestUser(id: string, overrides: Partial<NewUser> = {}) {
    const user: NewUser = {
      id,
      displayName: `Officer ${id}`,
      unitId: null,
      permissions: [...PERMISSIONS],
      mobileEnabled: true,
      isAdministrator: false,
      passwordHash: await hashPassword(TEST_PASSWORD),
      ...overrides,
    };
    await database
      .transaction()
      .execute((transaction) => addUser(transaction, user, clock.getNow()));
  }

  /** Signs in over HTTP and returns a client that sends the session's token. */
  async function signIn(userId: string) {
    const reply = await createHttpClient(url).post('/auth/login', {
      userId,
      password: TEST_PASSWORD,
    });
    if (!reply.body.token)
      throw new Error(`Sign-in of "${userId}" failed: ${JSON.stringify(reply.body)}`);
    return createHttpClient(url, reply.body.token);
  }

  return {
    url,
    context,
    database,
    clock,
    logLines,
    link,
    linkKey,
    addUser: addTestUser,
    signIn,
    async addSignedInUser(id: string, overrides?: Partial<NewUser>) {
      await addTestUser(id, overrides);
      return signIn(id);
    },
    createClient: (token?: string) => createHttpClient(url, token),
    listAuditEntries: (action: string) =>
      database
        .selectFrom('auditLog')
        .selectAll()
        .where('action', '=', action)
        .orderBy('id')
        .execute(),
    async close() {
      const closing = http.close();
      // Browsers hold connections that never carried a request, which a graceful close waits for.
      const interval = setInterval(() => http.server.closeAllConnections(), 50);
      await closing;
      clearInterval(interval);
      await dropDatabase(databaseName);
      await rm(config.ATTACHMENTS_DIR, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
