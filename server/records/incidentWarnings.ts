import type { RecordReference, RecordType } from '@watchlamp/contract/records';
import type { SafetyBrief } from '@watchlamp/contract/safetyBrief';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import { selectInvolvements } from './involvementQuery';
import { toReferenceKey } from './queries';
import { addHolderLabels, getCarriedWarnings } from './warnings';

/** An incident itself, whose `role` is null, or a vehicle involved in it. */
interface WarningCarrier extends RecordReference {
  incidentId: string;
  role: string | null;
}

async function listCarriers(database: Database, incidentIds: string[]): Promise<WarningCarrier[]> {
  const { rows: vehicles } = await sql<WarningCarrier>`
    select incident_id, other_type as type, other_id as id, role
    from unnest(${incidentIds}::text[]) as incident_id,
      lateral (${selectInvolvements('incident', sql.ref('incident_id'))}) as involvement
    where other_type = 'vehicle'
    order by involvement.id
  `.execute(database);
  const incidents = incidentIds.map((id): WarningCarrier => ({
    type: 'incident',
    id,
    incidentId: id,
    role: null,
  }));
  return [...incidents, ...vehicles];
}

/** Selects the ids of the incidents whose warnings include those that `references` carry. */
export function selectCarryingIncidentIds(references: RecordReference[]): RawBuilder<string> {
  const listIds = (type: RecordType): string[] =>
    references.filter((reference) => reference.type === type).map(({ id }) => id);
  return sql`(
    select unnest(${listIds('incident')}::text[])
    union all
    select other_id from unnest(${listIds('vehicle')}::text[]) as vehicle_id,
      lateral (${selectInvolvements('vehicle', sql.ref('vehicle_id'))}) as involvement
    where other_type = 'incident'
  )`;
}

function describeRole(carrier: WarningCarrier, via: string | null): string | null {
  if (via === null) return carrier.role;
  return carrier.type === 'vehicle' ? `${via} of vehicle` : via;
}

/**
 * Returns, for every id, the active warnings that the incident and its vehicles carry. Each
 * warning appears once, warrants first, in an order that is stable between calls.
 */
export async function getIncidentWarnings(
  database: Database,
  incidentIds: string[],
  now: Date,
): Promise<Map<string, SafetyBrief['warnings']>> {
  const briefs = new Map<string, SafetyBrief['warnings']>(incidentIds.map((id) => [id, []]));
  if (incidentIds.length === 0) return briefs;

  const carriers = await listCarriers(database, incidentIds);
  const warningsByCarrier = await getCarriedWarnings(database, carriers, now);
  const warnings = carriers
    .flatMap((carrier) =>
      (warningsByCarrier.get(toReferenceKey(carrier)) ?? []).map((warning) => ({
        ...warning,
        carrier,
      })),
    )
    .sort((left, right) => Number(right.kind === 'warrant') - Number(left.kind === 'warrant'));

  for (const labeledWarning of await addHolderLabels(database, warnings)) {
    const { carrier, via, activeUntil, ...warning } = labeledWarning;
    const brief = briefs.get(carrier.incidentId);
    if (brief && !brief.some(({ id }) => id === warning.id)) {
      brief.push({ ...warning, role: describeRole(carrier, via) });
    }
  }
  return briefs;
}
