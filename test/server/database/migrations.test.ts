import { openDatabase } from '@watchlamp/server/database/open';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { getDatabaseUrl } from '../../../dev/postgres';
import { test } from '../../support/serverTest';
import { createTemporaryDatabase, reserveDatabaseName } from '../../support/temporaryResources';

async function migrateAndReadCounter(databaseUrl) {
  const database = await openDatabase(databaseUrl, () => undefined);
  const rows = await database.selectFrom('fieldActionCounter').selectAll().execute();
  await database.destroy();
  return rows;
}

test('nodes that start together on an empty database migrate it once', async () => {
  const databaseUrl = await createTemporaryDatabase();

  const results = await Promise.all([1, 2, 3, 4].map(() => migrateAndReadCounter(databaseUrl)));

  expect(results).toEqual(Array(4).fill([{ lastSequence: 0 }]));
});

test('a database that a newer release has migrated is refused', async ({ server }) => {
  await sql`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`.execute(
    server.database,
  );

  await expect(migrateAndReadCounter(server.context.config.DATABASE_URL)).rejects.toThrow(
    /^DATABASE_URL: .*999-future/,
  );
});

test('a database that is not UTF-8 is refused', async ({ server }) => {
  const databaseName = reserveDatabaseName();
  await sql
    .raw(`create database ${databaseName} template template0 encoding 'LATIN1' locale 'C'`)
    .execute(server.database);

  await expect(migrateAndReadCounter(getDatabaseUrl(databaseName))).rejects.toThrow(
    'its encoding is LATIN1 and must be UTF8',
  );
});
