import { sql } from 'kysely';
import type { Database } from '../database/schema';

/** A link that polls the agency's system delays its messages by up to this much. */
const MAX_USUAL_LAG_SECONDS = 30;
/** Long enough for a wrong UTC offset to show. An older status is history that was loaded. */
const RECENT_STATUS_PERIOD_MS = 24 * 60 * 60_000;
const SAMPLE_COUNT = 9;

/**
 * Returns the median time from `at` to arrival of dispatch's latest statuses, which is negative for
 * a clock that is ahead. Returns null where it is within MAX_USUAL_LAG_SECONDS.
 */
export async function findUnusualLagSeconds(database: Database, now: Date): Promise<number | null> {
  const periodStart = new Date(now.getTime() - RECENT_STATUS_PERIOD_MS).toISOString();
  const { rows } = await sql<{ lagSeconds: number | null }>`
    select extract(epoch from percentile_disc(0.5) within group (order by received_at - at))::bigint
      as lag_seconds
    from (
      select at, received_at from call_facts where unit_id is not null and assigned_at is null
      order by received_at desc limit ${SAMPLE_COUNT}
    ) as latest
    where at > ${periodStart}
  `.execute(database);
  const lagSeconds = rows[0]?.lagSeconds ?? 0;
  return Math.abs(lagSeconds) > MAX_USUAL_LAG_SECONDS ? lagSeconds : null;
}
