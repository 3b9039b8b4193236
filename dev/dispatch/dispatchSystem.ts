import { appendFile, readFile } from 'node:fs/promises';
import type { FieldAction } from '@watchlamp/contract/link/actions';
import type { LinkClient } from '../linkClient';
import {
  applyJournalEntry,
  createDispatchState,
  type DispatchState,
  type JournalEntry,
} from './dispatchState';

export interface DispatchSystem extends Pick<LinkClient, 'sendChanges'> {
  readState(): Promise<DispatchState>;
  /** Returns the field actions that no earlier call returned, in this process or an earlier one. */
  receiveActions(options?: { waitSeconds: number; signal: AbortSignal }): Promise<FieldAction[]>;
}

/** The journal is append-only, so that several processes can write to it without a lock. */
export function createDispatchSystem(link: LinkClient, journalFile: string): DispatchSystem {
  function appendEntry(entry: JournalEntry): Promise<void> {
    return appendFile(journalFile, `${JSON.stringify(entry)}\n`);
  }

  async function readState(): Promise<DispatchState> {
    const state = createDispatchState();
    // The text after the last line break is empty, or an entry that is still being written.
    const lines = (await readFile(journalFile, 'utf8')).split('\n').slice(0, -1);
    for (const line of lines) applyJournalEntry(state, JSON.parse(line) as JournalEntry);
    return state;
  }

  return {
    readState,
    async sendChanges(changes) {
      const counts = await link.sendChanges(changes);
      if (Object.keys(changes).length > 0) await appendEntry({ sent: changes });
      return counts;
    },
    async receiveActions(options) {
      const { cursor } = await readState();
      const reply = await link.getActions({ cursor, ...options });
      // One write stores the actions with their cursor, so a crash neither skips nor repeats one.
      if (reply.actions.length > 0) await appendEntry({ received: reply });
      return reply.actions;
    },
  };
}
