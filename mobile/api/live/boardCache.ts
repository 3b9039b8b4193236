import { matchQuery, notifyManager, type Query, type QueryClient } from '@tanstack/react-query';
import type { Agency } from '@watchlamp/contract/agency';
import type { BoardEvent, Heartbeat } from '@watchlamp/contract/events';
import type { Permission } from '@watchlamp/contract/users';
import { isRefusal } from '@/models/apiError';
import { applyBoardEvent, type BoardSnapshot } from '@/models/boardEvent';
import { isDetailOutdated, omitRestrictedData, type CachedDetail } from '@/models/callDetail';
import {
  AGENCY_KEY,
  CALLS_KEY,
  DETAIL_KEY,
  SNAPSHOT_KEY,
  UNITS_KEY,
  type BoardQueries,
} from './boardQueries';

/** The live connection's view of the query cache. */
export interface BoardCache {
  applyEvents(events: BoardEvent[]): void;
  applyPermissions(permissions: Permission[]): void;
  /** Whether something on screen has missed an event up to `revision`. */
  hasGap(revision: number): boolean;
  /** Whether something on screen is outdated with no request under way to update it. */
  needsSnapshot(heartbeat: Heartbeat): boolean;
  /** Whether an open call shows data from before `revision`, even if a request is under way. */
  hasStaleDetail(revision: number): boolean;
  subscribeToDetailReplies(listener: () => void): void;
  /**
   * Fetches everything that is on screen, and the agency unless its cached version is
   * `agencyVersion`. Rejects unless all of it arrived.
   */
  fetchSnapshots(agencyVersion: number | undefined): Promise<void>;
}

export function createBoardCache(queryClient: QueryClient, queries: BoardQueries): BoardCache {
  const queryCache = queryClient.getQueryCache();

  /** A refused detail, such as that of a removed call, shows its own error and is not retried. */
  function isOpenDetail(query: Query): boolean {
    return (
      matchQuery({ queryKey: DETAIL_KEY, type: 'active' }, query) && !isRefusal(query.state.error)
    );
  }

  function findOpenDetails(): Query[] {
    return queryCache.getAll().filter(isOpenDetail);
  }

  function hasMissedEvent({ state }: Query, revision: number): boolean {
    const detail = state.data as CachedDetail | undefined;
    return detail !== undefined && detail.revision < revision;
  }

  function isOutdated({ state }: Query): boolean {
    const detail = state.data as CachedDetail | undefined;
    return (
      state.isInvalidated || state.status === 'error' || (!!detail && isDetailOutdated(detail))
    );
  }

  function isFetching(query: Query): boolean {
    return query.state.fetchStatus === 'fetching';
  }

  function getAgencyVersion(): number {
    return queryClient.getQueryData<Agency>(AGENCY_KEY)?.version ?? -1;
  }

  function hasGap(revision: number): boolean {
    const settledDetails = findOpenDetails().filter((query) => !isFetching(query));
    return [CALLS_KEY, UNITS_KEY, ...settledDetails.map((query) => query.queryKey)].some(
      (queryKey) => (queryClient.getQueryData<BoardSnapshot>(queryKey)?.revision ?? -1) < revision,
    );
  }

  // Runs after events and after replies, because `detailVersion` can rise during a request.
  // Letting that request finish keeps a busy call from restarting it forever.
  queryCache.subscribe((cacheEvent) => {
    if (cacheEvent.type !== 'updated' || cacheEvent.action.type !== 'success') return;
    const { query } = cacheEvent;
    if (isOpenDetail(query) && isOutdated(query) && !isFetching(query)) {
      void queryClient.invalidateQueries({ queryKey: query.queryKey });
    }
  });

  return {
    hasGap,
    applyEvents(events) {
      for (const event of events) queries.bufferEvent(event);
      // One notification for all snapshots, so that the screen renders once.
      notifyManager.batch(() => {
        for (const query of queryCache.findAll({ queryKey: SNAPSHOT_KEY })) {
          const snapshot = query.state.data as BoardSnapshot | undefined;
          // setQueryData would clear the error that the call's screen is showing.
          if (!snapshot || isRefusal(query.state.error)) continue;
          const nextSnapshot = events.reduce(applyBoardEvent, snapshot);
          if (nextSnapshot !== snapshot) queryClient.setQueryData(query.queryKey, nextSnapshot);
        }
      });
    },
    applyPermissions(permissions) {
      // A reply in flight was authorized under the previous permissions.
      void queryClient.cancelQueries({ queryKey: DETAIL_KEY });
      queryClient.setQueriesData<CachedDetail>(
        { queryKey: DETAIL_KEY },
        (detail) => detail && { ...omitRestrictedData(detail, permissions), fetchedVersion: -1 },
      );
      void queryClient.invalidateQueries({ queryKey: DETAIL_KEY }, { cancelRefetch: false });
    },
    needsSnapshot: ({ revision, agencyVersion }) =>
      hasGap(revision) ||
      getAgencyVersion() < agencyVersion ||
      findOpenDetails().some((query) => isOutdated(query) && !isFetching(query)),
    hasStaleDetail: (revision) =>
      findOpenDetails().some((query) => isOutdated(query) || hasMissedEvent(query, revision)),
    subscribeToDetailReplies(listener) {
      queryCache.subscribe((cacheEvent) => {
        if (cacheEvent.type !== 'updated' || cacheEvent.action.type !== 'success') return;
        if (!cacheEvent.action.manual && isOpenDetail(cacheEvent.query)) listener();
      });
    },
    async fetchSnapshots(agencyVersion) {
      // A request that began before the socket subscribed could miss events, so it is not reused.
      for (const queryKey of [SNAPSHOT_KEY, AGENCY_KEY])
        await queryClient.cancelQueries({ queryKey });
      await Promise.all([
        queryClient.fetchQuery({ ...queries.calls, staleTime: 0 }),
        queryClient.fetchQuery({ ...queries.units, staleTime: 0 }),
        queryClient.fetchQuery({
          ...queries.agency,
          staleTime: getAgencyVersion() === agencyVersion ? Infinity : 0,
        }),
        queryClient.invalidateQueries({ queryKey: DETAIL_KEY }),
      ]);
      const detailError = findOpenDetails().find((query) => query.state.error)?.state.error;
      if (detailError) throw detailError;
    },
  };
}
