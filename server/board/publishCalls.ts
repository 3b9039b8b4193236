import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Transaction } from '../database/schema';
import { listAssignments, replaceAssignments } from './assignments';
import type { NewBoardEvent } from './boardEvents';
import type { BoardSettings } from './boardSettings';
import { loadCallSources, type CallSource } from './callSources';
import {
  deriveCall,
  deriveRemovedCall,
  getBriefSummary,
  isRemoved,
  summarizeBrief,
  type BriefSummary,
  type PublishedCall,
} from './deriveCall';
import { createEmptyBrief, getSafetyBriefs } from './safetyBrief';

export interface CallChanges {
  /** Calls whose row, facts or comment counter changed. */
  callIds?: string[];
  /** Calls whose safety brief may have changed. */
  briefCallIds?: string[];
  /** Calls that lost a comment or whose restricted data changed. */
  detailCallIds?: string[];
}

export interface CallPublication {
  previous: PublishedCall | undefined;
  current: PublishedCall;
}

/** Returns summaries for the open calls. A status change reuses the stored one and runs no query. */
async function getBriefSummaries(
  transaction: Transaction,
  sources: CallSource[],
  staleCallIds: Set<string>,
  settings: BoardSettings,
): Promise<Map<string, BriefSummary>> {
  const summaries = new Map<string, BriefSummary>();
  const staleRows = [];
  for (const { id, row, history, previous } of sources) {
    if (!row || history.clearing) continue;
    if (previous?.isOpen && !staleCallIds.has(id)) summaries.set(id, getBriefSummary(previous));
    else staleRows.push(row);
  }
  const histories = new Map(sources.map(({ id, history }) => [id, history]));
  for (const [id, brief] of await getSafetyBriefs(transaction, staleRows, settings)) {
    // The query reads published dispositions, and those of `sources` are not stored yet.
    for (const earlierCall of brief.earlierCalls) {
      const history = histories.get(earlierCall.id);
      if (history) earlierCall.disposition = history.clearing?.disposition ?? null;
    }
    summaries.set(id, summarizeBrief(brief, settings.today));
  }
  return summaries;
}

async function savePublishedCalls(
  transaction: Transaction,
  publications: CallPublication[],
): Promise<void> {
  const rows = publications
    .filter(({ previous, current }) => !isDeepStrictEqual(previous, current))
    .map(({ current }) => current);
  if (rows.length === 0) return;
  const columns = sql`call, is_open, building_key, incident_id,
    timeline_hash, brief_hash, warnings_hash, brief_date`;
  await sql`
    insert into published_calls (id, ${columns})
    select * from json_to_recordset(${JSON.stringify(rows)}) as incoming (
      id text, call json, "isOpen" boolean, "buildingKey" text, "incidentId" text,
      "timelineHash" text, "briefHash" text, "warningsHash" text, "briefDate" date
    )
    on conflict (id) do update set (${columns}) = (
      excluded.call, excluded.is_open, excluded.building_key, excluded.incident_id,
      excluded.timeline_hash, excluded.brief_hash, excluded.warnings_hash, excluded.brief_date
    )
  `.execute(transaction);
}

/** False for history: no client can have seen a call that is already cleared when it arrives. */
export function isKnownToClients({ previous, current }: CallPublication): boolean {
  return previous !== undefined || current.isOpen;
}

export function listCallEvents(publications: CallPublication[]): NewBoardEvent[] {
  return publications.filter(isKnownToClients).flatMap(({ previous, current }) => {
    const { call, isOpen } = current;
    // Clients advance lastCommentSequence from `comment:added`.
    const { lastCommentSequence } = call;
    if (isDeepStrictEqual({ ...previous?.call, lastCommentSequence }, call)) return [];
    return { name: isOpen ? 'call:updated' : 'call:cleared', payload: { call } };
  });
}

/** A unit that is not on the roster has the zone of its first call, so it follows these changes. */
function listRezonedUnitIds(sources: CallSource[]): string[] {
  return sources
    .filter(
      ({ row, previous }) =>
        !previous || isRemoved(previous) || previous.call.zoneId !== row?.zoneId,
    )
    .flatMap(({ id, history }) => listAssignments(id, history))
    .map(({ unitId }) => unitId);
}

/** Derives and stores the changed calls and their assignments. Returns the units to derive next. */
export async function publishCalls(
  transaction: Transaction,
  { callIds = [], briefCallIds = [], detailCallIds = [] }: CallChanges,
  settings: BoardSettings,
): Promise<{ publications: CallPublication[]; unitIds: string[] }> {
  const allCallIds = [...new Set([...callIds, ...briefCallIds, ...detailCallIds])];
  if (allCallIds.length === 0) return { publications: [], unitIds: [] };

  const sources = await loadCallSources(transaction, allCallIds, settings.timers);
  const briefs = await getBriefSummaries(transaction, sources, new Set(briefCallIds), settings);
  const emptyBrief = summarizeBrief(createEmptyBrief(), settings.today);
  const detailChanges = new Set(detailCallIds);
  const publications: CallPublication[] = [];
  for (const { id, row, history, previous, removedAt } of sources) {
    if (row) {
      const brief = briefs.get(id) ?? emptyBrief;
      const hasDetailChange = detailChanges.has(id);
      const current = deriveCall({ row, history, brief, previous, hasDetailChange });
      publications.push({ previous, current });
    } else if (previous && removedAt) {
      publications.push({ previous, current: deriveRemovedCall(previous, removedAt) });
    }
  }

  await savePublishedCalls(transaction, publications);
  const assignments = sources.flatMap(({ id, history }) => listAssignments(id, history));
  const unitIds = await replaceAssignments(transaction, allCallIds, assignments);
  return { publications, unitIds: [...unitIds, ...listRezonedUnitIds(sources)] };
}
