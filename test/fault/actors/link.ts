import { INITIAL_CURSOR, type FieldAction } from '@watchlamp/contract/link/actions';
import type { LinkChanges } from '@watchlamp/contract/link/changes';
import { createLinkClient } from '../../../dev/linkClient';
import type { Cluster } from '../cluster/cluster';
import type { RunContext } from '../runContext';

const MAX_MESSAGES_PER_REQUEST = 200;
const RECENT_MESSAGE_COUNT = 300;
const REQUEST_INTERVAL_MS = 200;
const LONG_POLL_SECONDS = 2;

function mergeMessages(messages: LinkChanges[]) {
  const changes: LinkChanges = {};
  for (const [list, items] of messages.flatMap(Object.entries)) {
    changes[list] = [...(changes[list] ?? []), ...items];
  }
  return changes;
}

/** The agency's end of the link: it sends each message until it is accepted, and reads actions. */
export async function startLink(run: RunContext, cluster: Cluster) {
  const random = run.createRandom();
  const proxy = await cluster.startProxy();
  const client = createLinkClient({ serverUrl: proxy.url, linkKey: cluster.linkKey });
  /** A message leaves the queue only once the server has accepted it. */
  const queue: LinkChanges[] = [];
  const actions: FieldAction[] = [];
  let recentMessages: LinkChanges[] = [];
  let delayedMessages: LinkChanges[] | null = null;

  /** A 4xx is not retried: every message of the run is valid in any order. */
  async function retryRequest<Reply>(sendRequest: () => Promise<Reply>) {
    for (;;) {
      try {
        return await sendRequest();
      } catch (error) {
        if (/returned 4\d\d/.test(String(error))) throw error;
        await run.sleep(REQUEST_INTERVAL_MS);
      }
    }
  }

  async function sendMessages(messages: LinkChanges[]) {
    await retryRequest(() => client.sendChanges(mergeMessages(messages)));
    recentMessages = [...recentMessages, ...messages].slice(-RECENT_MESSAGE_COUNT);
    messages.forEach(() => run.operations.increment('linkMessage'));
  }

  void run.startTask(async () => {
    for (;;) {
      await run.waitUntil(() => queue.length > 0);
      const messages = queue.slice(0, MAX_MESSAGES_PER_REQUEST);
      await sendMessages(messages);
      queue.splice(0, messages.length);
      await run.sleep(REQUEST_INTERVAL_MS);
    }
  });

  return {
    proxy,
    /** Every action that GET /link/actions has returned, in order. */
    actions,
    /** Bypasses the queue. */
    sendMessages,
    getQueueLength: () => queue.length,
    enqueueMessage(message: LinkChanges) {
      if (delayedMessages && random.drawFraction() < 0.5) delayedMessages.push(message);
      else queue.push(message);
    },
    /** Returns whether there was a message to repeat. */
    repeatMessages(count: number) {
      if (recentMessages.length === 0) return false;
      queue.push(...Array.from({ length: count }, () => random.drawItem(recentMessages)));
      return true;
    },
    /** Holds back half of the messages, then sends them in reverse. Returns whether it held any. */
    async reorderMessages(durationMs: number) {
      const messages: LinkChanges[] = [];
      delayedMessages = messages;
      await run.sleep(durationMs);
      delayedMessages = null;
      queue.push(...messages.reverse());
      return messages.length > 0;
    },
    async readActions(onAction: (action: FieldAction) => void) {
      let cursor = INITIAL_CURSOR;
      for (;;) {
        const options = { cursor, waitSeconds: LONG_POLL_SECONDS };
        const reply = await retryRequest(() => client.getActions(options));
        actions.push(...reply.actions);
        reply.actions.forEach(onAction);
        cursor = reply.cursor;
        await run.sleep(REQUEST_INTERVAL_MS);
      }
    },
  };
}

export type Link = Awaited<ReturnType<typeof startLink>>;
