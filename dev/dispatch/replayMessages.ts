import type { LinkChanges } from '@watchlamp/contract/link/changes';
import type { AssignmentItem, CallItem } from './dispatchState';
import type { ResponseRow } from './sanFranciscoFile';

/** In the file, 3 is the emergency. */
const PRIORITY_BY_FINAL_PRIORITY = { '3': 1, '2': 3 };

const STATUS_COLUMNS = [
  ['dispatched', 'Dispatch DtTm'],
  ['enroute', 'Response DtTm'],
  ['onscene', 'On Scene DtTm'],
  ['available', 'Available DtTm'],
] as const;

/** One link item, and the time in the file at which a live system would have sent it. */
export interface ReplayMessage {
  fileTimeMs: number;
  call?: CallItem;
  assignment?: AssignmentItem;
}

export interface ReplayMapping {
  /** Lets a file be replayed again: a cleared call would ignore a repeat of its id. */
  callIdPrefix: string;
  toInstant(fileTimeMs: number): string;
}

function buildAssignmentMessages(row: ResponseRow, mapping: ReplayMapping): ReplayMessage[] {
  const callId = mapping.callIdPrefix + row['Call Number'];
  return STATUS_COLUMNS.flatMap(([status, column]) => {
    const fileTimeMs = row[column];
    if (fileTimeMs === null) return [];
    const at = mapping.toInstant(fileTimeMs);
    return { fileTimeMs, assignment: { callId, unitId: row['Unit ID'], status, at } };
  });
}

function buildCall(row: ResponseRow, mapping: ReplayMapping): CallItem {
  return {
    id: mapping.callIdPrefix + row['Call Number'],
    number: row['Call Number'],
    nature: row['Call Type'],
    priority: PRIORITY_BY_FINAL_PRIORITY[row['Final Priority']],
    address: row.Address,
    zoneId: row.Battalion,
    createdAt: mapping.toInstant(row['Received DtTm']),
  };
}

/** Returns, for each call, the row of the last unit to leave it. A unit may never have left. */
function selectLastReleasedRows(rows: ResponseRow[]): ResponseRow[] {
  const getReleaseTime = (row: ResponseRow): number =>
    row['Available DtTm'] ?? Number.MAX_SAFE_INTEGER;
  const sortedRows = rows.toSorted((left, right) => getReleaseTime(left) - getReleaseTime(right));
  return [...new Map(sortedRows.map((row) => [row['Call Number'], row])).values()];
}

function buildClearMessages(row: ResponseRow, mapping: ReplayMapping): ReplayMessage[] {
  const fileTimeMs = row['Available DtTm'];
  if (fileTimeMs === null) return [];
  const clearing = {
    clearedAt: mapping.toInstant(fileTimeMs),
    disposition: row['Call Final Disposition'],
  };
  return [{ fileTimeMs, call: { ...buildCall(row, mapping), ...clearing } }];
}

/** The layout has no clearing time, so a call clears when its last unit becomes available. */
export function buildReplayMessages(rows: ResponseRow[], mapping: ReplayMapping): ReplayMessage[] {
  const callRows = selectLastReleasedRows(rows);
  // The sort is stable, so on equal times a call opens before its statuses and clears after them.
  return [
    ...callRows.map((row) => ({ fileTimeMs: row['Received DtTm'], call: buildCall(row, mapping) })),
    ...rows.flatMap((row) => buildAssignmentMessages(row, mapping)),
    ...callRows.flatMap((row) => buildClearMessages(row, mapping)),
  ].sort((left, right) => left.fileTimeMs - right.fileTimeMs);
}

export function toLinkChanges(messages: ReplayMessage[]): LinkChanges {
  return {
    calls: messages.flatMap((message) => message.call ?? []),
    assignments: messages.flatMap((message) => message.assignment ?? []),
  };
}
