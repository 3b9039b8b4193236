import { sql } from 'kysely';
import { connectDatabase } from './connect';
import { migrateDatabase } from './migrate';
import type { Database } from './schema';

/** Another encoding would refuse or garble names and comments long after a successful start. */
async function assertUtf8Encoding(database: Database): Promise<void> {
  const { encoding } = await database
    .selectNoFrom(sql<string>`current_setting('server_encoding')`.as('encoding'))
    .executeTakeFirstOrThrow();
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding} and must be UTF8`);
}

/** Connects and migrates. A failure names DATABASE_URL, which is the setting to check. */
export async function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Promise<Database> {
  const database = connectDatabase(databaseUrl, onConnectionError);
  try {
    await assertUtf8Encoding(database);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.destroy();
    // A refused connection to a host with several addresses has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`DATABASE_URL: Cannot open the database (${message || code})`, {
      cause: error,
    });
  }
}
