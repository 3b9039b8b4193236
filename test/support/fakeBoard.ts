import type { CallDetail } from '@watchlamp/contract/callDetail';
import type { Call, CallUnit } from '@watchlamp/contract/calls';
import type { CallComment } from '@watchlamp/contract/comments';
import type { Unit } from '@watchlamp/contract/units';

/** The fake server's calls, units and comments. Each change emits the next numbered event. */
export function createFakeBoard(emit: (name: string, payload: unknown) => void) {
  const state = {
    revision: 0,
    calls: new Map<string, Call>(),
    units: new Map<string, Unit>(),
    comments: [] as CallComment[],
    /** Merged into every detail reply. */
    detail: {} as Partial<CallDetail>,
    /** Makes changes without emitting their events. */
    isDroppingEvents: false,
  };

  function emitEvent(name: string, payload: object) {
    state.revision++;
    if (!state.isDroppingEvents) emit(name, { revision: state.revision, ...payload });
  }

  function putCall(call: Call) {
    state.calls.set(call.id, call);
    emitEvent(call.state === 'cleared' ? 'call:cleared' : 'call:updated', { call });
    return call;
  }

  function updateCall(callId: string, change: Partial<Call>) {
    return putCall({ ...state.calls.get(callId)!, ...change });
  }

  return {
    state,
    putCall,
    updateCall,
    updateAssignment(callId: string, unitId: string | null, change: Partial<CallUnit>) {
      const { units } = state.calls.get(callId)!;
      return updateCall(callId, {
        units: units.map((unit) => (unit.unitId === unitId ? { ...unit, ...change } : unit)),
      });
    },
    putUnit(unit: Unit) {
      state.units.set(unit.id, unit);
      emitEvent('unit:updated', { unit });
    },
    addComment(fields: Pick<CallComment, 'id' | 'callId' | 'authorId' | 'text'>) {
      const existingComment = state.comments.find(({ id }) => id === fields.id);
      if (existingComment) return existingComment;
      const call = state.calls.get(fields.callId)!;
      const sequence = call.lastCommentSequence + 1;
      const comment = {
        writtenAt: null,
        ...fields,
        authorName: fields.authorId,
        sequence,
        createdAt: new Date().toISOString(),
      };
      state.calls.set(call.id, { ...call, lastCommentSequence: sequence });
      state.comments.push(comment);
      emitEvent('comment:added', { comment });
      return comment;
    },
    getCallsSnapshot: () => ({
      revision: state.revision,
      calls: [...state.calls.values()].filter((call) => call.state !== 'cleared'),
    }),
    getUnitsSnapshot: () => ({ revision: state.revision, units: [...state.units.values()] }),
    getDetail(callId: string): CallDetail | undefined {
      const call = state.calls.get(callId);
      if (!call) return undefined;
      return {
        revision: state.revision,
        call,
        timeline: [{ kind: 'created', at: call.createdAt, unitId: null }],
        comments: state.comments.filter((comment) => comment.callId === callId),
        safetyBrief: { hazards: [], warnings: [], earlierCalls: [] },
        ...state.detail,
      };
    },
  };
}
