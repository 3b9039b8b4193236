import type { StatusTimers } from '@watchlamp/contract/timers';
import { DateTime } from 'luxon';
import { getAgencySettings } from '../agency/queries';
import type { Database } from '../database/schema';

/** What calls and units depend on besides their own rows. */
export interface BoardSettings {
  timers: StatusTimers;
  now: Date;
  /** The date of `now` in the agency's time zone. */
  today: string;
}

export async function getBoardSettings(database: Database, now: Date): Promise<BoardSettings> {
  const { statusTimers, timeZone } = await getAgencySettings(database);
  const today = DateTime.fromJSDate(now, { zone: timeZone }).toFormat('yyyy-MM-dd');
  return { timers: statusTimers, now, today };
}
