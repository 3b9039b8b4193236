import type { CallDetail } from '@watchlamp/contract/callDetail';
import type { Call, CallsSnapshot } from '@watchlamp/contract/calls';
import { compareComments, type CallComment } from '@watchlamp/contract/comments';
import type { BoardEvent } from '@watchlamp/contract/events';
import type { UnitsSnapshot } from '@watchlamp/contract/units';
import { sortByNaturalId } from './unit';

export type BoardSnapshot = CallsSnapshot | UnitsSnapshot | CallDetail;

/** Untouched entities keep their identity, so that their rows do not render again. */
function upsertById<Entity extends { id: string }>(entities: Entity[], entity: Entity): Entity[] {
  return entities.some(({ id }) => id === entity.id)
    ? entities.map((existing) => (existing.id === entity.id ? entity : existing))
    : [...entities, entity];
}

function removeById<Entity extends { id: string }>(entities: Entity[], id: string): Entity[] {
  return entities.filter((entity) => entity.id !== id);
}

function advanceCommentSequence(call: Call, comment: CallComment): Call {
  const isNewComment = call.id === comment.callId && comment.sequence > call.lastCommentSequence;
  return isNewComment ? { ...call, lastCommentSequence: comment.sequence } : call;
}

function getCallsChange({ calls }: CallsSnapshot, event: BoardEvent): Partial<CallsSnapshot> {
  switch (event.name) {
    case 'call:updated':
    case 'call:cleared': {
      const { call } = event.payload;
      return {
        calls: call.state === 'cleared' ? removeById(calls, call.id) : upsertById(calls, call),
      };
    }
    case 'comment:added':
      return { calls: calls.map((call) => advanceCommentSequence(call, event.payload.comment)) };
    case 'unit:updated':
      return {};
  }
}

function getUnitsChange({ units }: UnitsSnapshot, event: BoardEvent): Partial<UnitsSnapshot> {
  if (event.name !== 'unit:updated') return {};
  const { unit, removed } = event.payload;
  if (removed) return { units: removeById(units, unit.id) };
  const nextUnits = upsertById(units, unit);
  return { units: nextUnits.length > units.length ? sortByNaturalId(nextUnits) : nextUnits };
}

function getDetailChange(detail: CallDetail, event: BoardEvent): Partial<CallDetail> {
  switch (event.name) {
    case 'call:updated':
    case 'call:cleared':
      return event.payload.call.id === detail.call.id ? { call: event.payload.call } : {};
    case 'comment:added': {
      const { comment } = event.payload;
      if (comment.callId !== detail.call.id) return {};
      return {
        call: advanceCommentSequence(detail.call, comment),
        comments: upsertById(detail.comments, comment).sort(compareComments),
      };
    }
    case 'unit:updated':
      return {};
  }
}

function getSnapshotChange(snapshot: BoardSnapshot, event: BoardEvent): Partial<BoardSnapshot> {
  if ('calls' in snapshot) return getCallsChange(snapshot, event);
  if ('units' in snapshot) return getUnitsChange(snapshot, event);
  return getDetailChange(snapshot, event);
}

/**
 * Returns `snapshot` itself unless `event` has the very next revision. An older event is already
 * contained in it, and applying a later one would hide the gap before it.
 */
export function applyBoardEvent<Snapshot extends BoardSnapshot>(
  snapshot: Snapshot,
  event: BoardEvent,
): Snapshot {
  const { revision } = event.payload;
  if (revision !== snapshot.revision + 1) return snapshot;
  return { ...snapshot, ...getSnapshotChange(snapshot, event), revision };
}
