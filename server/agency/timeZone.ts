import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { RequestError } from '../http/requestError';

/** Intl reads CST as Chicago and PostgreSQL as a fixed offset. Neither gives EST daylight saving. */
const ABBREVIATION = /^(?!UTC$)[A-Z]{3}$/i;

/** Warning expiry is computed in PostgreSQL and displayed times by Intl, so the two must agree. */
export async function assertTimeZoneSupported(database: Database, timeZone: string): Promise<void> {
  if (ABBREVIATION.test(timeZone)) {
    const message = `timeZone: "${timeZone}" is an abbreviation. Use a name such as America/Chicago`;
    throw new RequestError(400, 'invalid_request', message);
  }
  const { rows } = await sql`
    select name from pg_timezone_names where lower(name) = lower(${timeZone})
  `.execute(database);
  if (rows.length === 0) {
    const message = `timeZone: The database server does not know "${timeZone}"`;
    throw new RequestError(400, 'invalid_request', message);
  }
}
