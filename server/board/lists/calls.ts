import type { ChangeCounts, LinkItem } from '@watchlamp/contract/link/changes';
import { listRemovals } from '../../link/linkTable';
import { parseAddress } from '../address';
import { insertCallFacts, type NewCallFact } from '../callFacts';
import { writeLinkList, type LinkList, type LinkRequest } from './linkList';

const CALLS: LinkList = {
  list: 'calls',
  tableName: 'calls',
  keyField: 'id',
  fields: [
    'id',
    'number',
    'nature',
    'priority',
    'address',
    'buildingKey',
    'apartmentKey',
    'zoneId',
    'createdAt',
    'incidentId',
  ],
};

export interface CallListResult {
  counts: ChangeCounts;
  callIds: string[];
}

function listClearingFacts(call: LinkItem<'calls'>): NewCallFact[] {
  const { id: callId, clearedAt, reopenedAt, updatedAt } = call;
  const disposition = call.disposition || null;
  const facts: NewCallFact[] = [];
  if (clearedAt) facts.push({ callId, kind: 'cleared', at: clearedAt, disposition, updatedAt });
  if (reopenedAt) facts.push({ callId, kind: 'reopened', at: reopenedAt, updatedAt });
  return facts;
}

/** A clearing or reopening counts even in an item that is too old to change the call's fields. */
export async function writeCalls(request: LinkRequest): Promise<CallListResult> {
  const calls = request.changes.calls ?? [];
  const rows = calls.map((call) => ({ ...call, ...parseAddress(call.address) }));
  const { counts, affectedKeys } = await writeLinkList(request, CALLS, rows);
  const facts = calls.flatMap(listClearingFacts);
  const changedFacts = await insertCallFacts(request.transaction, facts, request.now);

  const callIds = new Set([...affectedKeys, ...changedFacts.map((fact) => fact.callId)]);
  const factOnlyCount = callIds.size - new Set(affectedKeys).size;
  return {
    counts: {
      added: counts.added,
      changed: counts.changed + factOnlyCount,
      unchanged: counts.unchanged - factOnlyCount,
    },
    // A removal that deletes no row still sets the time at which the call's units were released.
    callIds: [...callIds, ...listRemovals(request.changes, CALLS.list).map(({ id }) => id)],
  };
}

export async function writeAssignments(request: LinkRequest): Promise<CallListResult> {
  const assignments = request.changes.assignments ?? [];
  const facts = assignments.map(({ status, ...assignment }) => ({ ...assignment, kind: status }));
  const changedFacts = await insertCallFacts(request.transaction, facts, request.now);
  const added = changedFacts.filter((fact) => fact.isNew).length;
  return {
    counts: {
      added,
      changed: changedFacts.length - added,
      unchanged: facts.length - changedFacts.length,
    },
    callIds: changedFacts.map((fact) => fact.callId),
  };
}
