import { DEFAULT_PREFS, type PrefsUpdate, type UserPrefs } from '@watchlamp/contract/prefs';
import type { Database } from '../database/schema';

export async function getPrefs(database: Database, userId: string): Promise<UserPrefs> {
  const prefs = await database
    .selectFrom('userPrefs')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return prefs ?? { userId, ...DEFAULT_PREFS };
}

export function savePrefs(
  database: Database,
  userId: string,
  prefs: PrefsUpdate,
): Promise<UserPrefs> {
  return database
    .insertInto('userPrefs')
    .values({ userId, ...prefs })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(prefs))
    .returningAll()
    .executeTakeFirstOrThrow();
}
