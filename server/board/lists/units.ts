import type { ChangeCounts, LinkItem } from '@watchlamp/contract/link/changes';
import { sql } from 'kysely';
import type { Transaction } from '../../database/schema';
import { listRemovals } from '../../link/linkTable';
import type { UnitPublication } from '../publishUnits';
import { insertUnitFacts, type UnitFact } from '../unitFacts';
import { writeLinkList, type LinkList, type LinkRequest } from './linkList';

const UNITS: LinkList = {
  list: 'units',
  tableName: 'units',
  keyField: 'id',
  fields: ['id', 'zoneId'],
};

function getReportKind({ inService }: LinkItem<'units'>): UnitFact['kind'] {
  if (typeof inService !== 'boolean') return 'listed';
  return inService ? 'available' : 'outofservice';
}

/** Returns the calls that the units were on when they were removed, or have been on since. */
async function findCallsOfRemovedUnits(
  transaction: Transaction,
  removals: UnitFact[],
): Promise<string[]> {
  if (removals.length === 0) return [];
  const { rows } = await sql<{ callId: string }>`
    select call_id
    from json_to_recordset(${JSON.stringify(removals)}) as removal ("unitId" text, at timestamptz)
    join assignments on unit_id = "unitId" and (released_at is null or released_at >= removal.at)
  `.execute(transaction);
  return rows.map((row) => row.callId);
}

/** `unitIds` has one entry per item or removal. */
export async function writeUnits(
  request: LinkRequest,
): Promise<{ unitIds: string[]; callIds: string[] }> {
  const units = request.changes.units ?? [];
  const receivedAt = request.now.toISOString();
  const reports = units.map((unit): UnitFact => ({
    unitId: unit.id,
    kind: getReportKind(unit),
    at: unit.updatedAt ?? receivedAt,
  }));
  const removals = listRemovals(request.changes, UNITS.list).map(({ id, updatedAt }): UnitFact => ({
    unitId: id,
    kind: 'removed',
    at: updatedAt ?? receivedAt,
  }));
  const facts = [...reports, ...removals];

  await writeLinkList(request, UNITS, units);
  await insertUnitFacts(request.transaction, facts);
  return {
    unitIds: facts.map((fact) => fact.unitId),
    callIds: await findCallsOfRemovedUnits(request.transaction, removals),
  };
}

/** Every roster item stores a fact, so an item counts as a change only where its unit changed. */
export function countUnitChanges(unitIds: string[], publications: UnitPublication[]): ChangeCounts {
  const reportedIds = new Set(unitIds);
  const changedUnits = publications.filter(({ id }) => reportedIds.has(id));
  const added = changedUnits.filter(({ previous }) => !previous).length;
  return {
    added,
    changed: changedUnits.length - added,
    unchanged: unitIds.length - changedUnits.length,
  };
}
