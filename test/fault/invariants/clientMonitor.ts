import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { CallsSnapshot } from '@watchlamp/contract/calls';
import type { UnitsSnapshot } from '@watchlamp/contract/units';
import { expect } from 'vitest';
import { CALLS_KEY, UNITS_KEY } from '@/api/live/boardQueries';
import type { CachedDetail } from '@/models/callDetail';
import type { Officer } from '../actors/officer';
import type { System } from '../system';
import { startActiveClock } from './activeClock';
import { assertEachOnce } from './assertEachOnce';
import { createBoardHistory, type BoardHistory } from './boardHistory';
import { assertNoRestrictedData } from './restrictedData';

const MAX_STALENESS_MS = 10_000;
const CHECK_INTERVAL_MS = 250;
/** Comparing content is costly, so each check does it for one client in this many. */
const CONTENT_CHECK_PERIOD = 4;

export function indexById<Entity extends { id: string }>(entities: Entity[] = []) {
  return Object.fromEntries(entities.map((entity) => [entity.id, entity]));
}

function readScreen(officer: Officer) {
  const { queryClient } = officer.getApp().getRuntime();
  const callId = officer.findCallScreen()?.callId;
  return {
    calls: queryClient.getQueryData<CallsSnapshot>(CALLS_KEY),
    units: queryClient.getQueryData<UnitsSnapshot>(UNITS_KEY),
    detail: callId ? officer.getApp().getDetail(callId) : undefined,
  };
}

/** Live or not, what a client holds must be exactly the server's board at the revision it claims. */
function assertContent(officer: Officer, history: BoardHistory) {
  const { calls, units, detail } = readScreen(officer);

  function assertEntities(name: string, revision: number, actual, expected) {
    if (revision > history.getLatestRevision()) return;
    const message = `The ${name} of ${officer.user.id} must equal the server's at revision ${revision}`;
    if (!isDeepStrictEqual(indexById(actual), indexById(expected))) {
      expect(indexById(actual), message).toEqual(indexById(expected));
    }
    assert.equal(actual.length, expected.length, message);
  }

  if (calls) {
    const allCalls = history.calls.listEntities(calls.revision);
    const openCalls = allCalls.filter((call) => call.state !== 'cleared');
    assertEntities('calls', calls.revision, calls.calls, openCalls);
  }
  if (units) {
    assertEntities(
      'units',
      units.revision,
      units.units,
      history.units.listEntities(units.revision),
    );
  }
  if (detail) {
    const { call, comments, revision } = detail;
    assertEntities('open call', revision, [call], [history.calls.findEntity(call.id, revision)]);
    assertEachOnce(
      history.listCommentIds(call.id, revision),
      comments.map(({ id }) => id),
      `${officer.user.id} must list each comment of ${call.id} once at revision ${revision}`,
    );
    const { permissions } = officer.getApp().getRuntime().sessionStore.getState().user;
    assertNoRestrictedData(JSON.stringify(detail), permissions, `The screen of ${officer.user.id}`);
  }
}

/** Every queued item is valid, so only a revoked permission is a reason to refuse it. */
function assertNoRefusedItem(officer: Officer) {
  const { comments, uploads } = officer.getApp().getRuntime();
  for (const { lane } of [comments, uploads]) {
    for (const { id, failure } of lane.store.getState().items) {
      if (!failure?.isRefusal || failure.code === 'permission_denied') continue;
      assert.fail(
        `Item ${id} of ${officer.user.id} was refused: ${failure.code}, ${failure.message}`,
      );
    }
  }
}

/** Checks the board and every client until the run ends. Returns statistics that it keeps current. */
export function startClientMonitor({ run, cluster, officers }: System) {
  const getActiveMs = startActiveClock(run.signal);
  const history = createBoardHistory(cluster.database, getActiveMs);
  const screenStates = new WeakMap<object, { startTimeMs: number; fetchedVersion: number }>();
  const statistics = { checkCount: 0, liveCheckCount: 0, maxStalenessMs: 0, eventCount: 0 };

  /** The time counts from when the screen opened, or a change of permissions voided its data. */
  function getScreenAgeMs({ fetchedVersion }: CachedDetail, screen: object) {
    const previous = screenStates.get(screen);
    const isContinued = previous && previous.fetchedVersion <= fetchedVersion;
    const startTimeMs = isContinued ? previous.startTimeMs : getActiveMs();
    screenStates.set(screen, { startTimeMs, fetchedVersion });
    return getActiveMs() - startTimeMs;
  }

  function getDetailStalenessMs(detail: CachedDetail, screen: object) {
    const unfetchedVersion = history.calls
      .listVersions(detail.call.id)
      .find(({ entity }) => entity.detailVersion > detail.fetchedVersion);
    const firstMissingRevision = Math.min(
      detail.revision + 1,
      unfetchedVersion?.revision ?? Infinity,
    );
    return Math.min(history.getRevisionAgeMs(firstMissingRevision), getScreenAgeMs(detail, screen));
  }

  /** Staleness is the age of the oldest change that the client lacks. */
  function assertFreshness(officer: Officer) {
    const { calls, units, detail } = readScreen(officer);
    assert(calls && units, `${officer.user.id} shows live without a board`);
    const stalenessByPart = {
      calls: history.getRevisionAgeMs(calls.revision + 1),
      units: history.getRevisionAgeMs(units.revision + 1),
      'open call': detail ? getDetailStalenessMs(detail, officer.findCallScreen()!) : 0,
    };
    for (const [part, stalenessMs] of Object.entries(stalenessByPart)) {
      statistics.maxStalenessMs = Math.max(statistics.maxStalenessMs, Math.round(stalenessMs));
      if (stalenessMs <= MAX_STALENESS_MS) continue;
      assert.fail(
        `${officer.user.id} shows live with its ${part} ${stalenessMs.toFixed()} ms behind`,
      );
    }
  }

  void run.startTask(async () => {
    for (let round = 0; ; round++) {
      await history.readNewEvents();
      statistics.eventCount = history.getLatestRevision();
      for (const [index, officer] of officers.entries()) {
        statistics.checkCount++;
        if (!officer.findRuntime()) continue;
        assertNoRefusedItem(officer);
        if ((round + index) % CONTENT_CHECK_PERIOD === 0) assertContent(officer, history);
        if (!officer.isLive()) continue;
        statistics.liveCheckCount++;
        assertFreshness(officer);
      }
      await run.sleep(CHECK_INTERVAL_MS);
    }
  });
  return statistics;
}
