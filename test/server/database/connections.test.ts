import { connectDatabase } from '@watchlamp/server/database/connect';
import { listenForNotifications, sendNotification } from '@watchlamp/server/database/notifications';
import { createLogger } from '@watchlamp/server/operations/logger';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../support/tcpProxy';
import { createTemporaryDatabase } from '../../support/temporaryResources';

const QUERY_TIMEOUT_MS = 2000;

function connectPool(databaseUrl) {
  const database = connectDatabase(databaseUrl, () => undefined, QUERY_TIMEOUT_MS);
  onTestFinished(() => database.destroy());
  return database;
}

async function getBackendId(database) {
  return (await sql`select pg_backend_pid() as id`.execute(database)).rows[0].id;
}

test('a stalled pool connection fails its transaction and is replaced', async () => {
  const proxy = await startDatabaseProxy(await createTemporaryDatabase());
  onTestFinished(proxy.close);
  const database = connectPool(proxy.url);
  let stalledBackendId;

  const result = database.transaction().execute(async (transaction) => {
    stalledBackendId = await getBackendId(transaction);
    proxy.stallConnections();
    await getBackendId(transaction);
  });

  await expect(result).rejects.toThrow();
  expect(await getBackendId(database)).not.toBe(stalledBackendId);
});

test('PostgreSQL cancels a statement that exceeds the query timeout', async () => {
  const database = connectPool(await createTemporaryDatabase());

  await expect(sql`select pg_sleep(60)`.execute(database)).rejects.toMatchObject({ code: '57014' });
});

test.for(['stallConnections', 'destroyConnections'])(
  'the LISTEN connection is replaced after %s',
  async (fault) => {
    const databaseUrl = await createTemporaryDatabase();
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(proxy.close);
    const notifications = await listenForNotifications(proxy.url, createLogger('silent'));
    onTestFinished(() => notifications.close());
    let notificationCount = 0;
    notifications.subscribe('actions', () => notificationCount++);

    proxy[fault]();
    // The new connection notifies every subscriber, so that it reads what it missed.
    await expect.poll(() => notificationCount).toBeGreaterThanOrEqual(1);
    await sendNotification(connectPool(databaseUrl), 'actions');

    await expect.poll(() => notificationCount).toBeGreaterThanOrEqual(2);
  },
);
