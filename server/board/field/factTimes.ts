import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import { MAX_TRANSIT_MS } from '../clockLag';

const LAG_SAMPLE_PERIOD_MS = 60 * 60_000;
const MAX_LAG_SAMPLE_COUNT = 200;

/**
 * Returns `callLagMs`, or a shorter lag that a fact on any call has had since the hour before a
 * delay of that length would have begun. Dispatch's clock is behind by no more than that.
 */
async function getShortestLag(database: Database, callLagMs: number, now: Date): Promise<number> {
  const since = new Date(now.getTime() - callLagMs - LAG_SAMPLE_PERIOD_MS).toISOString();
  const lagMs = sql<number>`(extract(epoch from received_at - at) * 1000)::bigint`;
  // The oldest facts are the likeliest to precede a delay.
  const samples = await database
    .selectFrom('callFacts')
    .select(lagMs.as('lagMs'))
    .where('dispatchAt', 'is', null)
    .where('at', '>', since)
    .where('receivedAt', '>', since)
    .where(lagMs, '<', callLagMs)
    .orderBy('at')
    .limit(MAX_LAG_SAMPLE_COUNT)
    .execute();
  return Math.min(callLagMs, ...samples.map((sample) => sample.lagMs));
}

/**
 * Returns the times for a fact from the field that follows the facts of `unitId`, or of the whole
 * call. `at` is `now`, unless one of them was dated ahead of its arrival. The same lead is then
 * added, so the new fact also follows what dispatch has sent since and is still in transit.
 * `dispatchAt` is earlier than `at` where dispatch's clock may be behind.
 */
export async function getFieldFactTimes(
  database: Database,
  filter: { callId: string; unitId?: string },
  now: Date,
): Promise<{ at: string; dispatchAt: string }> {
  const facts = await database
    .selectFrom('callFacts')
    .select(['at', 'dispatchAt', 'receivedAt'])
    .where((builder) => builder.and(filter))
    .execute();
  let time = now.getTime();
  let dispatchTime = 0;
  for (const { at, dispatchAt, receivedAt } of facts) {
    const elapsedMs = Math.max(1, now.getTime() - Date.parse(receivedAt));
    time = Math.max(time, Date.parse(at) + elapsedMs);
    dispatchTime = Math.max(dispatchTime, Date.parse(dispatchAt ?? at) + elapsedMs);
  }

  const at = new Date(time).toISOString();
  let lagMs = now.getTime() - dispatchTime;
  if (lagMs > MAX_TRANSIT_MS) lagMs = await getShortestLag(database, lagMs, now);
  if (lagMs <= MAX_TRANSIT_MS) return { at, dispatchAt: at };
  return { at, dispatchAt: new Date(now.getTime() - lagMs).toISOString() };
}
