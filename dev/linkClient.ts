import { errorReplySchema } from '@watchlamp/contract/errors';
import {
  actionsReplySchema,
  INITIAL_CURSOR,
  type ActionsReply,
} from '@watchlamp/contract/link/actions';
import {
  changeCountsSchema,
  type ChangeCounts,
  type LinkChanges,
} from '@watchlamp/contract/link/changes';

export interface LinkAddress {
  serverUrl: string;
  linkKey: string;
}

/** The link as an agency's system sees it. A refusal rejects with the server's message. */
export interface LinkClient {
  sendChanges(changes: LinkChanges): Promise<ChangeCounts>;
  getActions(options?: {
    cursor?: string;
    waitSeconds?: number;
    signal?: AbortSignal;
  }): Promise<ActionsReply>;
}

export function createLinkClient({ serverUrl, linkKey }: LinkAddress): LinkClient {
  async function sendRequest(path: string, options: RequestInit): Promise<unknown> {
    const response = await fetch(serverUrl + path, {
      ...options,
      headers: { authorization: `Bearer ${linkKey}`, 'content-type': 'application/json' },
    });
    const body = await response.json();
    if (response.ok) return body;
    throw new Error(
      `${path} returned ${response.status}: ${errorReplySchema.parse(body).error.message}`,
    );
  }

  return {
    async sendChanges(changes) {
      const body = JSON.stringify(changes);
      return changeCountsSchema.parse(await sendRequest('/link/changes', { method: 'POST', body }));
    },
    async getActions({ cursor = INITIAL_CURSOR, waitSeconds = 0, signal } = {}) {
      const path = `/link/actions?after=${cursor}&wait=${waitSeconds}`;
      return actionsReplySchema.parse(await sendRequest(path, { signal }));
    },
  };
}
