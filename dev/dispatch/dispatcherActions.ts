import { randomUUID } from 'node:crypto';
import type { LinkChanges } from '@watchlamp/contract/link/changes';
import { DISPATCHER } from '../agency/callDetails';
import { formatCaseNumber } from '../agency/timeline';
import { buildAddress } from '../agency/vocabulary';
import {
  getNextCallSequence,
  listOpenAssignments,
  listOpenCalls,
  type AssignmentItem,
  type CallItem,
  type DispatchState,
} from './dispatchState';
import { MANUAL_CALL_ID_PREFIX } from './simulation';

export interface DispatcherInput {
  state: DispatchState;
  at: string;
}

export interface DispatcherAction {
  changes: LinkChanges;
  confirmation: string;
}

/** `reference` is the end of a call number. The default is the newest call, manual ones first. */
function selectCall(calls: CallItem[], reference: string | undefined): CallItem {
  if (reference === undefined) {
    const call = calls.findLast(({ id }) => id.startsWith(MANUAL_CALL_ID_PREFIX)) ?? calls.at(-1);
    if (!call) throw new Error('There is no open call for this command.');
    return call;
  }
  const [call, ...otherMatches] = calls.filter(({ number }) => number.endsWith(reference));
  if (!call)
    throw new Error(`No open call for this command has a number that ends in "${reference}".`);
  if (otherMatches.length > 0) throw new Error(`Several call numbers end in "${reference}".`);
  return call;
}

/** The link would create an unknown unit, which here is more likely a typing error. */
function resolveUnitId({ units }: DispatchState, reference: string): string {
  const unitId = reference.toUpperCase();
  if (units.has(unitId)) return unitId;
  throw new Error(`Unknown unit "${reference}". The units are ${[...units.keys()].join(', ')}.`);
}

export interface NewCallOptions {
  address?: string;
  priority: number;
  zone: string;
  unit?: string[];
}

export function createCall(
  { state, at }: DispatcherInput,
  nature: string,
  options: NewCallOptions,
): DispatcherAction {
  const sequence = getNextCallSequence(state);
  const { address = buildAddress(sequence), priority, zone: zoneId } = options;
  const callId = MANUAL_CALL_ID_PREFIX + randomUUID();
  const number = formatCaseNumber(at, sequence);
  const unitIds = (options.unit ?? []).map((unit) => resolveUnitId(state, unit));
  return {
    changes: {
      calls: [{ id: callId, number, nature, priority, address, zoneId, createdAt: at }],
      assignments: unitIds.map((unitId) => ({ callId, unitId, status: 'dispatched', at })),
    },
    confirmation: `Created ${number} and sent ${unitIds.join(', ') || 'no unit'}.`,
  };
}

export function sendUnit(
  { state, at }: DispatcherInput,
  unit: string,
  callReference?: string,
): DispatcherAction {
  const unitId = resolveUnitId(state, unit);
  const call = selectCall(listOpenCalls(state), callReference);
  return {
    changes: { assignments: [{ callId: call.id, unitId, status: 'dispatched', at }] },
    confirmation: `Sent ${unitId} to ${call.number}.`,
  };
}

export function setUnitStatus(
  { state, at }: DispatcherInput,
  options: { unit: string; status: AssignmentItem['status']; callReference?: string },
): DispatcherAction {
  const unitId = resolveUnitId(state, options.unit);
  const assignedCalls = listOpenCalls(state).filter((call) =>
    listOpenAssignments(state, call).some((assignment) => assignment.unitId === unitId),
  );
  if (assignedCalls.length === 0) throw new Error(`${unitId} is on no call. Send it to one first.`);
  const call = selectCall(assignedCalls, options.callReference);
  return {
    changes: { assignments: [{ callId: call.id, unitId, status: options.status, at }] },
    confirmation: `Set ${unitId} to ${options.status} on ${call.number}.`,
  };
}

export function addComment(
  { state, at }: DispatcherInput,
  text: string,
  callReference?: string,
): DispatcherAction {
  const call = selectCall(listOpenCalls(state), callReference);
  return {
    changes: {
      comments: [{ id: randomUUID(), callId: call.id, ...DISPATCHER, text, createdAt: at }],
    },
    confirmation: `Commented on ${call.number}.`,
  };
}

export function clearCall(
  { state, at }: DispatcherInput,
  disposition: string,
  callReference?: string,
): DispatcherAction {
  const call = selectCall(listOpenCalls(state), callReference);
  return {
    changes: { calls: [{ ...call, clearedAt: at, disposition }] },
    confirmation: `Cleared ${call.number} as ${disposition}.`,
  };
}

export interface WarrantOptions {
  text: string;
  recall?: boolean;
}

export function setWarrant(
  { state }: DispatcherInput,
  name: string,
  { text, recall }: WarrantOptions,
): DispatcherAction {
  const person = [...state.persons.values()].find(
    ({ firstName, lastName }) => `${firstName} ${lastName}`.toLowerCase() === name.toLowerCase(),
  );
  if (!person)
    throw new Error(`No person is named "${name}". Use a full name, such as "Dana Keller".`);
  const id = `manual-warrant-${person.id}`;
  if (recall) {
    return {
      changes: { removed: [{ list: 'warnings', id }] },
      confirmation: `Recalled the warrant that this command issued for ${name}.`,
    };
  }
  return {
    changes: {
      warnings: [{ id, recordType: 'person', recordId: person.id, kind: 'warrant', text }],
    },
    confirmation: `Issued a warrant for ${name}.`,
  };
}
