import { connectDatabase, connectLookupDatabase } from '@watchlamp/server/database/connect';
import { listenForNotifications, sendNotification } from '@watchlamp/server/database/notifications';
import { MAX_PREPARED_STATEMENT_COUNT } from '@watchlamp/server/database/preparedStatements';
import { createLogger } from '@watchlamp/server/operations/logger';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../support/tcpProxy';
import { createTemporaryDatabase } from '../../support/temporaryResources';

const QUERY_TIMEOUT_MS = 2000;

const POOL_KINDS = [
  { kind: 'general', connect: connectDatabase },
  { kind: 'lookup', connect: connectLookupDatabase },
];

function connectPool(databaseUrl, connect = connectDatabase) {
  const database = connect(databaseUrl, () => undefined, QUERY_TIMEOUT_MS);
  onTestFinished(() => database.destroy());
  return database;
}

async function getBackendId(database) {
  return (await sql`select pg_backend_pid() as id`.execute(database)).rows[0].id;
}

test.for(POOL_KINDS)('a stalled $kind connection fails and is replaced', async ({ connect }) => {
  const proxy = await startDatabaseProxy(await createTemporaryDatabase());
  onTestFinished(proxy.close);
  const database = connectPool(proxy.url, connect);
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

test('a lookup connection plans a repeated statement once', async () => {
  const database = connectPool(await createTemporaryDatabase(), connectLookupDatabase);

  for (const text of ['a', 'b', 'c']) await sql`select upper(${text})`.execute(database);

  const { rows } = await sql`
    select generic_plans, custom_plans from pg_prepared_statements where statement like 'select upper%'
  `.execute(database);
  expect(rows).toEqual([{ genericPlans: 3, customPlans: 0 }]);
});

test('a lookup connection keeps a bounded number of statements', async () => {
  const database = connectPool(await createTemporaryDatabase(), connectLookupDatabase);

  for (let index = 0; index < MAX_PREPARED_STATEMENT_COUNT + 10; index++) {
    await sql`select ${sql.lit(index)}`.execute(database);
  }

  const { rows } = await sql`select count(*) from pg_prepared_statements`.execute(database);
  expect(rows).toEqual([{ count: MAX_PREPARED_STATEMENT_COUNT }]);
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
