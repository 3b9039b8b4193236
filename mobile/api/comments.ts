import type { Call } from '@watchlamp/contract/calls';
import { useStore } from 'zustand';
import { findDraft } from '@/stores/drafts';
import { getReadSequence } from '@/stores/readMarks';
import { useRuntime } from './context';

export function useUnreadCommentCount(call: Call): number {
  const readSequence = useStore(useRuntime().readMarksStore, (state) =>
    getReadSequence(state, call.id),
  );
  return Math.max(0, call.lastCommentSequence - readSequence);
}

export function useDraftText(callId: string): [string, (text: string) => void] {
  const { draftsStore } = useRuntime().comments;
  const text = useStore(draftsStore, (state) => findDraft(state, callId)?.text ?? '');
  return [text, (newText) => draftsStore.getState().setDraftText(callId, newText)];
}

export function useHasDraft(callId: string): boolean {
  return useStore(
    useRuntime().comments.draftsStore,
    (state) => findDraft(state, callId) !== undefined,
  );
}
