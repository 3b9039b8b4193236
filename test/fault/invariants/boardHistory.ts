import assert from 'node:assert/strict';
import type { Call } from '@watchlamp/contract/calls';
import type { Unit } from '@watchlamp/contract/units';
import type { Database } from '@watchlamp/server/database/schema';
import { UNITS } from '../cluster/roster';

/** Keeps every version of each entity, so that the state at any revision can be read back. */
function createVersionStore<Entity extends { id: string }>() {
  const versionsById = new Map<string, { revision: number; entity: Entity }[]>();
  const listVersions = (id: string) => versionsById.get(id) ?? [];
  const findEntity = (id: string, revision: number) =>
    listVersions(id).findLast((version) => version.revision <= revision)?.entity;
  return {
    listVersions,
    findEntity,
    listEntities: (revision: number) =>
      [...versionsById.keys()].flatMap((id) => findEntity(id, revision) ?? []),
    addVersion(revision: number, entity: Entity) {
      if (!versionsById.has(entity.id)) versionsById.set(entity.id, []);
      listVersions(entity.id).push({ revision, entity });
    },
  };
}

/** The server's board at every revision, read from the database with none of the app's code. */
export function createBoardHistory(database: Database, getActiveMs: () => number) {
  const calls = createVersionStore<Call>();
  const units = createVersionStore<Unit>();
  /** Keyed by call, so that the versions of an entry are that call's comments. */
  const latestComments = createVersionStore<{ id: string; commentId: string }>();
  /** When each revision was first read, which is shortly after its commit. */
  const readTimesMs = new Map<number, number>();
  let latestRevision = 0;

  function addEvent(revision: number, { call, unit, comment }) {
    assert.equal(revision, latestRevision + 1, 'Revisions must commit in order and without gaps');
    latestRevision = revision;
    readTimesMs.set(revision, getActiveMs());
    if (call) {
      const hasUnitAfterClearing = call.state === 'cleared' && call.units.length > 0;
      assert(!hasUnitAfterClearing, `Cleared ${call.id} has units at revision ${revision}`);
      calls.addVersion(revision, call);
    } else if (unit) {
      const { zoneId } = UNITS.find(({ id }) => id === unit.id)!;
      assert.equal(unit.zoneId, zoneId, `The zone of ${unit.id} changed at revision ${revision}`);
      units.addVersion(revision, unit);
    } else {
      latestComments.addVersion(revision, { id: comment.callId, commentId: comment.id });
      const previous = calls.findEntity(comment.callId, revision);
      // A call whose clearing overtook its creation has had no event.
      if (!previous) return;
      const lastCommentSequence = Math.max(previous.lastCommentSequence, comment.sequence);
      calls.addVersion(revision, { ...previous, lastCommentSequence });
    }
  }

  function assertNoUnitOnClearedCall() {
    for (const { id, currentCallId } of units.listEntities(latestRevision)) {
      if (currentCallId === null) continue;
      const call = calls.findEntity(currentCallId, latestRevision);
      assert(
        call?.units.some(({ unitId }) => unitId === id),
        `${id} is left on ${currentCallId} (${call?.state}) at revision ${latestRevision}`,
      );
    }
  }

  return {
    calls,
    units,
    listCommentIds: (callId: string, revision: number) =>
      latestComments
        .listVersions(callId)
        .filter((version) => version.revision <= revision)
        .map(({ entity }) => entity.commentId),
    getLatestRevision: () => latestRevision,
    /** Zero for a revision that has not been read yet. */
    getRevisionAgeMs: (revision: number) =>
      getActiveMs() - (readTimesMs.get(revision) ?? getActiveMs()),
    /** One statement sees whole transactions, so the board is consistent after each call. */
    async readNewEvents() {
      const events = await database
        .selectFrom('boardEvents')
        .select(['revision', 'payload'])
        .where('revision', '>', latestRevision)
        .orderBy('revision')
        .execute();
      for (const { revision, payload } of events) addEvent(revision, payload);
      assertNoUnitOnClearedCall();
    },
  };
}

export type BoardHistory = ReturnType<typeof createBoardHistory>;
