import {
  HEARTBEAT_INTERVAL_MS,
  type BoardEventName,
  type Heartbeat,
} from '@watchlamp/contract/events';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { coalesceRuns } from '../coalesceRuns';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { getLinkLastHeardAt } from '../link/keys';
import type { SocketEvent } from './broadcaster';

/** Sockets flush and requests are served between batches. */
const EVENT_BATCH_SIZE = 25;
/** Past both limits, replaying a backlog would delay the next dispatch more than new snapshots do. */
const MAX_BACKLOG_EVENT_COUNT = 500;
const MAX_BACKLOG_MESSAGE_COUNT = 500_000;

interface StoredEvent {
  revision: number;
  name: BoardEventName;
  payload: object;
}

export interface EventListener {
  emitEvents(events: SocketEvent[]): void;
  getClientCount(): number;
  /** Called when events are skipped: they were pruned or too many, or a backup was restored. */
  resetClients(): void;
}

export interface EventFeed {
  /** Emits, in order, every event that was committed before the call. */
  emitNewEvents(): Promise<void>;
  /** Emits new events first. Rejects unless the database answered in time. */
  readHeartbeat(): Promise<Heartbeat>;
}

/** One statement, so that `events` is empty only if `revision` is not ahead or they were pruned. */
function readEventBatch(
  database: Database,
  afterRevision: number,
): Promise<{ revision: number; events: StoredEvent[] }> {
  const events = database
    .selectFrom('boardEvents')
    .select(['revision', 'name', 'payload'])
    .where('revision', '>', afterRevision)
    .orderBy('revision')
    .limit(EVENT_BATCH_SIZE);
  return database
    .selectFrom('board')
    .select(['revision', jsonArrayFrom(events).as('events')])
    .executeTakeFirstOrThrow();
}

function toSocketEvent({ revision, name, payload }: StoredEvent): SocketEvent {
  return { name, payload: { revision, ...payload } };
}

function isBacklogTooLarge(eventCount: number, clientCount: number): boolean {
  return (
    eventCount > MAX_BACKLOG_EVENT_COUNT && eventCount * clientCount > MAX_BACKLOG_MESSAGE_COUNT
  );
}

export async function openEventFeed(
  { database, clock }: ServerContext,
  listener: EventListener,
): Promise<EventFeed> {
  const board = await database.selectFrom('board').select('revision').executeTakeFirstOrThrow();
  let emittedRevision = board.revision;

  const emitNewEvents = coalesceRuns(async () => {
    for (;;) {
      const afterRevision = emittedRevision;
      const { revision, events } = await readEventBatch(database, afterRevision);
      // A later run overtook this one while it was stalled.
      if (emittedRevision !== afterRevision) continue;

      const backlogCount = revision - afterRevision;
      const hasGap = backlogCount !== 0 && events[0]?.revision !== afterRevision + 1;
      if (hasGap || isBacklogTooLarge(backlogCount, listener.getClientCount())) {
        emittedRevision = revision;
        listener.resetClients();
        return;
      }
      emittedRevision = events.at(-1)?.revision ?? afterRevision;
      listener.emitEvents(events.map(toSocketEvent));
      if (emittedRevision >= revision) return;
    }
  });

  const readHeartbeat = coalesceRuns(async (): Promise<Heartbeat> => {
    const startTime = performance.now();
    // Taken before the reads, so that `revision` covers every write committed by `serverTime`.
    const serverTime = clock.getNow().toISOString();
    const agency = await database.selectFrom('agency').select('version').executeTakeFirst();
    const linkLastHeardAt = await getLinkLastHeardAt(database);
    await emitNewEvents();
    const durationMs = Math.round(performance.now() - startTime);
    if (durationMs > HEARTBEAT_INTERVAL_MS) {
      throw new Error(`Heartbeat discarded: reading the database took ${durationMs} ms`);
    }
    return {
      revision: emittedRevision,
      serverTime,
      linkLastHeardAt,
      agencyVersion: agency?.version ?? 0,
    };
  });

  return { emitNewEvents, readHeartbeat };
}
