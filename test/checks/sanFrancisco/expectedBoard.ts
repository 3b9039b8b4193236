// This file is the oracle, so it imports nothing from the server, the app or the replay.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

const STATUSES = ['dispatched', 'enroute', 'onscene', 'available'];
const STATUS_COLUMNS = ['Dispatch DtTm', 'Response DtTm', 'On Scene DtTm', 'Available DtTm'];

/** The sample covers April, which is in daylight saving time. An empty time is never reached. */
function parseTime(text: string) {
  return text ? Date.parse(`${text} PDT`) : Infinity;
}

function createFileCall(row: Record<string, string>) {
  return {
    fields: {
      id: row['Call Number'],
      nature: row['Call Type'],
      address: row.Address,
      zoneId: row.Battalion,
      priority: row['Final Priority'] === '3' ? 1 : 3,
      createdAtMs: parseTime(row['Received DtTm']),
    },
    clearedAtMs: -Infinity,
    responses: [] as { unitId: string; statusTimes: number[] }[],
  };
}
type FileCall = ReturnType<typeof createFileCall>;

export function readFileCalls(file: string) {
  const callsByNumber = new Map<string, FileCall>();
  for (const row of parse<Record<string, string>>(readFileSync(file), { columns: true })) {
    const call = callsByNumber.get(row['Call Number']) ?? createFileCall(row);
    const statusTimes = STATUS_COLUMNS.map((column) => parseTime(row[column]));
    call.responses.push({ unitId: row['Unit ID'], statusTimes });
    call.clearedAtMs = Math.max(call.clearedAtMs, parseTime(row['Available DtTm']));
    callsByNumber.set(call.fields.id, call);
  }
  return [...callsByNumber.values()];
}

function listOpenCalls(calls: FileCall[], timeMs: number) {
  return calls.filter((call) => call.fields.createdAtMs <= timeMs && timeMs < call.clearedAtMs);
}

/** The status with the latest time stands, and on a tie the later status. */
function listAssignments(call: FileCall, timeMs: number) {
  return call.responses.flatMap(({ unitId, statusTimes }) => {
    const changedAtMs = Math.max(...statusTimes.filter((statusTime) => statusTime <= timeMs));
    const status = STATUSES[statusTimes.lastIndexOf(changedAtMs)];
    if (status === undefined || status === 'available') return [];
    return { callId: call.fields.id, unitId, status, changedAtMs, dispatchedAtMs: statusTimes[0] };
  });
}

function getExpectedCall(call: FileCall, timeMs: number) {
  const assignments = listAssignments(call, timeMs);
  const units = assignments.map(
    ({ unitId, status, changedAtMs }) => [unitId, { status, changedAtMs }] as const,
  );
  return { ...call.fields, units: Object.fromEntries(units) };
}

/** A unit shows its most advanced open assignment, and the older one on a tie. */
function getExpectedUnits(calls: FileCall[], timeMs: number) {
  const units: Record<string, { status: string; currentCallId: string | null }> = {};
  for (const { unitId, statusTimes } of calls.flatMap((call) => call.responses)) {
    if (statusTimes[0] <= timeMs) units[unitId] = { status: 'available', currentCallId: null };
  }
  const assignmentsByRisingPrecedence = listOpenCalls(calls, timeMs)
    .flatMap((call) => listAssignments(call, timeMs))
    .sort(
      (left, right) =>
        STATUSES.indexOf(left.status) - STATUSES.indexOf(right.status) ||
        right.dispatchedAtMs - left.dispatchedAtMs,
    );
  for (const { unitId, status, callId } of assignmentsByRisingPrecedence) {
    units[unitId] = { status, currentCallId: callId };
  }
  return units;
}

export function getExpectedBoard(calls: FileCall[], timeMs: number) {
  const openCalls = listOpenCalls(calls, timeMs).map((call) => getExpectedCall(call, timeMs));
  return {
    calls: Object.fromEntries(openCalls.map((call) => [call.id, call])),
    units: getExpectedUnits(calls, timeMs),
  };
}
export type ExpectedBoard = ReturnType<typeof getExpectedBoard>;

/** In screen order: by the least advanced unit, then by priority, then oldest first. */
export function listExpectedCards(board: ExpectedBoard) {
  const sections = ['pending', ...STATUSES];
  const cards = Object.values(board.calls).map((call) => {
    const statuses = Object.values(call.units).map((unit) => unit.status);
    return { ...call, section: STATUSES.find((status) => statuses.includes(status)) ?? 'pending' };
  });
  return cards.sort(
    (left, right) =>
      sections.indexOf(left.section) - sections.indexOf(right.section) ||
      left.priority - right.priority ||
      left.createdAtMs - right.createdAtMs ||
      left.id.localeCompare(right.id),
  );
}

export function findBusiestTime(calls: FileCall[]) {
  const times = calls.map((call) => call.fields.createdAtMs);
  const openCallCounts = times.map((timeMs) => listOpenCalls(calls, timeMs).length);
  return times[openCallCounts.indexOf(Math.max(...openCallCounts))];
}

/** Evenly spaced, and ending at the file's last time. */
export function listSampleTimes(calls: FileCall[], count: number) {
  const times = calls
    .flatMap((call) => call.responses.flatMap((response) => response.statusTimes))
    .filter(Number.isFinite);
  const [firstTimeMs, lastTimeMs] = [Math.min(...times), Math.max(...times)];
  const intervalMs = Math.floor((lastTimeMs - firstTimeMs) / count);
  return Array.from({ length: count }, (_, index) => lastTimeMs - index * intervalMs);
}
