import type { QueryKey } from '@tanstack/react-query';
import { agencySchema, type Agency } from '@watchlamp/contract/agency';
import { callsSnapshotSchema, type CallsSnapshot } from '@watchlamp/contract/calls';
import type { BoardEvent } from '@watchlamp/contract/events';
import type { UnitsSnapshot } from '@watchlamp/contract/units';
import type { z } from 'zod';
import { applyBoardEvent, type BoardSnapshot } from '@/models/boardEvent';
import { fetchedDetailSchema, omitRestrictedData, type CachedDetail } from '@/models/callDetail';
import { sortedUnitsSchema } from '@/models/unit';
import type { SessionScope } from '../scopes';

export const SNAPSHOT_KEY = ['snapshot'];
export const CALLS_KEY = [...SNAPSHOT_KEY, 'calls'];
export const UNITS_KEY = [...SNAPSHOT_KEY, 'units'];
export const DETAIL_KEY = [...SNAPSHOT_KEY, 'detail'];
export const AGENCY_KEY = ['agency'];

export function getDetailKey(callId: string): QueryKey {
  return [...DETAIL_KEY, callId];
}

export function getCallPath(callId: string): string {
  return `/calls/${encodeURIComponent(callId)}`;
}

interface BoardQuery<Data> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
}

export interface BoardQueries {
  calls: BoardQuery<CallsSnapshot>;
  units: BoardQuery<UnitsSnapshot>;
  agency: BoardQuery<Agency>;
  getDetailQuery(callId: string): BoardQuery<CachedDetail>;
  /** Keeps the event for every snapshot in flight, so that a slow reply cannot undo it. */
  bufferEvent(event: BoardEvent): void;
}

export function createBoardQueries({ api, sessionStore }: SessionScope): BoardQueries {
  const eventBuffers = new Set<BoardEvent[]>();
  // A grant that is revoked before the socket reports it causes no event that would remove the data.
  const permittedDetailSchema = fetchedDetailSchema.transform((detail) =>
    omitRestrictedData(detail, sessionStore.getState().user.permissions),
  );

  function defineSnapshotQuery<Snapshot extends BoardSnapshot>(
    queryKey: QueryKey,
    url: string,
    schema: z.ZodType<Snapshot>,
  ): BoardQuery<Snapshot> {
    return {
      queryKey,
      async queryFn({ signal }) {
        const events: BoardEvent[] = [];
        eventBuffers.add(events);
        try {
          const snapshot = await api.sendRequest(schema, { url, signal });
          return events.reduce<Snapshot>(applyBoardEvent, snapshot);
        } finally {
          eventBuffers.delete(events);
        }
      },
    };
  }

  return {
    calls: defineSnapshotQuery(CALLS_KEY, '/calls', callsSnapshotSchema),
    units: defineSnapshotQuery(UNITS_KEY, '/units', sortedUnitsSchema),
    agency: {
      queryKey: AGENCY_KEY,
      queryFn: ({ signal }) => api.sendRequest(agencySchema, { url: '/agency', signal }),
    },
    getDetailQuery: (callId) =>
      defineSnapshotQuery(getDetailKey(callId), getCallPath(callId), permittedDetailSchema),
    bufferEvent(event) {
      for (const events of eventBuffers) events.push(event);
    },
  };
}
