import { connectDatabase } from './connect';
import { migrateDatabase } from './migrate';
import type { Database } from './schema';

/** Connects and migrates. A failure names DATABASE_URL, which is the setting to check. */
export async function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Promise<Database> {
  const database = connectDatabase(databaseUrl, onConnectionError);
  try {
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
