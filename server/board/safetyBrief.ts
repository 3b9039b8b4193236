import type { Badge } from '@watchlamp/contract/badges';
import type { SafetyBrief } from '@watchlamp/contract/safetyBrief';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { getIncidentWarnings } from '../records/incidentWarnings';
import { getCallHazards } from './callHazards';
import { groupRows, matchAny } from './rowSets';

const MAX_EARLIER_CALL_COUNT = 10;

type WithCallId<Entry> = Entry & { callId: string };
type Hazard = SafetyBrief['hazards'][number];
type EarlierCall = SafetyBrief['earlierCalls'][number];

export function createEmptyBrief(): SafetyBrief {
  return { hazards: [], warnings: [], earlierCalls: [] };
}

/** Two limits, so that a busy building cannot displace the history of the apartment itself. */
async function listEarlierCalls(
  database: Database,
  callIds: string[],
): Promise<WithCallId<EarlierCall>[]> {
  const inBuilding = sql`
    select id, number, nature, address,
      case when apartment_key = subject.apartment_key then 'same' else 'building' end as match,
      created_at
    from calls
    where building_key = subject.building_key and created_at < subject.created_at`;
  const latestOnly = sql`order by created_at desc, id limit ${MAX_EARLIER_CALL_COUNT}`;
  const { rows } = await sql<WithCallId<EarlierCall>>`
    select subject.id as call_id, earlier.*,
      (select call ->> 'disposition' from published_calls where id = earlier.id) as disposition
    from calls as subject, lateral (
      (${inBuilding} and apartment_key = subject.apartment_key ${latestOnly})
      union
      (${inBuilding} ${latestOnly})
    ) as earlier
    where subject.id = ${matchAny(callIds)}
    order by earlier.match desc, earlier.created_at desc, earlier.id
  `.execute(database);
  return rows;
}

function omitCallIds<Entry>(rows: WithCallId<Entry>[] = []): Omit<WithCallId<Entry>, 'callId'>[] {
  return rows.map(({ callId, ...entry }) => entry);
}

/** Returns briefs by call id. `today` is the date of `now` in the agency's time zone. */
export async function getSafetyBriefs(
  database: Database,
  calls: { id: string; address: string; incidentId: string | null }[],
  { now, today }: { now: Date; today: string },
): Promise<Map<string, SafetyBrief>> {
  if (calls.length === 0) return new Map();
  const callIds = calls.map((call) => call.id);
  const incidentIds = calls.flatMap((call) => call.incidentId ?? []);
  const hazards = await getCallHazards(database, calls, today);
  const earlierCalls = groupRows(await listEarlierCalls(database, callIds), (row) => row.callId);
  const warnings = await getIncidentWarnings(database, [...new Set(incidentIds)], now);
  return new Map(
    calls.map(({ id, incidentId }) => [
      id,
      {
        hazards: hazards.get(id) ?? [],
        warnings: incidentId ? (warnings.get(incidentId) ?? []) : [],
        earlierCalls: omitCallIds(earlierCalls.get(id)),
      },
    ]),
  );
}

function getHazardBadge({ match, isPossibleMatch }: Hazard): Badge {
  if (match === 'same') return { kind: 'alert' };
  return { kind: 'alert', via: isPossibleMatch ? 'Similar address' : 'Same building' };
}

/** Returns distinct badges, warrants first. */
export function getCallBadges({ warnings, hazards }: SafetyBrief): Badge[] {
  const badges: Badge[] = [
    ...warnings.map(({ kind, role }) => (role ? { kind, via: role } : { kind })),
    ...hazards.map(getHazardBadge),
  ];
  return [...new Map(badges.map((badge) => [JSON.stringify(badge), badge])).values()];
}
