import { hash } from 'node:crypto';
import type { Call } from '@watchlamp/contract/calls';
import type { SafetyBrief } from '@watchlamp/contract/safetyBrief';
import type { CallHistory } from './callHistory';
import { getCallBadges } from './safetyBrief';
import type { BoardTables, CallFields } from './tables';

export type PublishedCall = BoardTables['publishedCalls'];
export type CallRow = CallFields & { buildingKey: string | null; lastSequence: number | null };

/** What a published call keeps of its safety brief. */
export type BriefSummary = Pick<Call, 'badges'> &
  Pick<PublishedCall, 'briefHash' | 'warningsHash' | 'briefDate'>;

export function hashJson(value: unknown): string {
  return hash('sha256', JSON.stringify(value), 'base64');
}

export function summarizeBrief(brief: SafetyBrief, briefDate: string): BriefSummary {
  return {
    badges: getCallBadges(brief),
    briefHash: hashJson(brief),
    warningsHash: hashJson(brief.warnings),
    briefDate,
  };
}

export function getBriefSummary(published: PublishedCall): BriefSummary {
  const { call, briefHash, warningsHash, briefDate } = published;
  return { badges: call.badges, briefHash, warningsHash, briefDate };
}

function getCallState({ clearing, openUnits }: CallHistory): Call['state'] {
  if (clearing) return 'cleared';
  return openUnits.size > 0 ? 'active' : 'pending';
}

export function deriveCall(source: {
  row: CallRow;
  history: CallHistory;
  brief: BriefSummary;
  previous: PublishedCall | undefined;
  /** Whether a comment was removed or restricted data changed. */
  hasDetailChange: boolean;
}): PublishedCall {
  const { history, previous } = source;
  const { buildingKey, lastSequence, ...fields } = source.row;
  const { badges, ...briefColumns } = source.brief;
  const timelineHash = hashJson([fields.createdAt, history.timeline]);
  const isDetailChanged =
    source.hasDetailChange ||
    timelineHash !== previous?.timelineHash ||
    briefColumns.briefHash !== previous.briefHash;
  return {
    id: fields.id,
    call: {
      ...fields,
      state: getCallState(history),
      disposition: history.clearing?.disposition ?? null,
      clearedAt: history.clearing?.at ?? null,
      units: [...history.openUnits.values()],
      badges,
      lastCommentSequence: lastSequence ?? 0,
      detailVersion: (previous?.call.detailVersion ?? 0) + Number(isDetailChanged),
    },
    isOpen: !history.clearing,
    buildingKey,
    incidentId: fields.incidentId,
    timelineHash,
    ...briefColumns,
  };
}

export function isRemoved(published: PublishedCall): boolean {
  return published.timelineHash === null;
}

/** Clients see a removed call as cleared. Its `detailVersion` rises, and the refetch gets a 404. */
export function deriveRemovedCall(previous: PublishedCall, removedAt: string): PublishedCall {
  if (isRemoved(previous)) return previous;
  const call: Call = {
    ...previous.call,
    state: 'cleared',
    clearedAt: previous.call.clearedAt ?? removedAt,
    units: [],
    badges: [],
    detailVersion: previous.call.detailVersion + 1,
  };
  return { ...previous, call, isOpen: false, timelineHash: null };
}
