import { callDetailSchema, type CallDetail } from '@watchlamp/contract/callDetail';
import type { BoardEvent } from '@watchlamp/contract/events';
import { expect } from 'vitest';
import { applyBoardEvent, type BoardSnapshot } from '@/models/boardEvent';
import { connectSocketRecorder } from '../../support/socketRecorder';
import type { TestServer } from '../../support/testServer';
import type { Officer } from './support';

function sortById<Entity extends { id: string }>(entities: Entity[]) {
  return entities.toSorted((left, right) => left.id.localeCompare(right.id));
}

function applyEvents<Snapshot extends BoardSnapshot>(snapshot: Snapshot, events: BoardEvent[]) {
  return events.reduce((current, event) => applyBoardEvent(current, event), snapshot);
}

/** A detail is null where the call is unknown or removed. */
export async function readBoard(officer: Officer, callIds: string[]) {
  const replies = await Promise.all(callIds.map((id) => officer.get(`/calls/${id}`)));
  return {
    calls: await officer.getCalls(),
    units: await officer.getUnits(),
    details: replies.map(({ status, body }) =>
      status === 404 ? null : callDetailSchema.parse(body),
    ),
  };
}

function verifyDetail(before: CallDetail, events: BoardEvent[], after: CallDetail | null) {
  const patched = applyEvents(before, events);
  const isRefetched = patched.call.detailVersion > before.call.detailVersion;
  if (!isRefetched) expect(patched).toEqual(after);
  else if (after) expect(patched.call).toEqual(after.call);
}

/** Follows the board as the app does, with the details of `callIds` open. */
export async function watchBoard(server: TestServer, officer: Officer, callIds: string[]) {
  const recorder = await connectSocketRecorder(server.url, officer.token);
  let before = await readBoard(officer, callIds);

  return {
    /** Asserts that the previous snapshots plus the events since then equal new snapshots. */
    async verifyNewEvents() {
      const after = await readBoard(officer, callIds);
      await recorder.waitForRevision(after.calls.revision);
      const events = recorder
        .listBoardEvents()
        .filter((event) => event.payload.revision > before.calls.revision);

      const { revision, calls } = applyEvents(before.calls, events);
      expect(revision).toBe(after.calls.revision);
      expect(sortById(calls)).toEqual(sortById(after.calls.calls));
      expect(sortById(applyEvents(before.units, events).units)).toEqual(
        sortById(after.units.units),
      );
      before.details.forEach((detail, index) => {
        if (detail) verifyDetail(detail, events, after.details[index] ?? null);
      });
      before = after;
      return events;
    },
  };
}
