import type { BoardEvent } from '@watchlamp/contract/events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createEventBatcher } from '@/api/live/eventBatcher';
import { buildBoardCall } from '../support/boardEntities';

const FRAME_MS = 16;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function buildEvent(revision: number): BoardEvent {
  return { name: 'call:updated', payload: { revision, call: buildBoardCall('c1') } };
}

/** `batches` holds the revisions of each applied batch. */
function createRecordingBatcher() {
  const batches: number[][] = [];
  const batcher = createEventBatcher((events) => {
    batches.push(events.map(({ payload }) => payload.revision));
  });
  return { batcher, batches };
}

test('events that arrive moments apart are applied together', () => {
  const { batcher, batches } = createRecordingBatcher();

  batcher.addEvent(buildEvent(1));
  vi.advanceTimersByTime(3);
  batcher.addEvent(buildEvent(2));
  vi.runAllTimers();

  expect(batches).toEqual([[1, 2]]);
});

test('an event that just misses a batch is applied within a frame', () => {
  const { batcher, batches } = createRecordingBatcher();
  batcher.addEvent(buildEvent(1));
  vi.advanceTimersToNextTimer();

  batcher.addEvent(buildEvent(2));
  vi.advanceTimersByTime(FRAME_MS);

  expect(batches).toEqual([[1], [2]]);
});

test('a continuous stream does not postpone its first batch', () => {
  const { batcher, batches } = createRecordingBatcher();

  for (let revision = 1; revision <= FRAME_MS; revision++) {
    batcher.addEvent(buildEvent(revision));
    vi.advanceTimersByTime(1);
  }

  expect(batches[0]).toContain(1);
});

test('a burst of a thousand events is applied in a few batches', () => {
  const { batcher, batches } = createRecordingBatcher();

  for (let revision = 1; revision <= 1000; revision++) {
    batcher.addEvent(buildEvent(revision));
    if (revision % 5 === 0) vi.advanceTimersByTime(1);
  }
  vi.runAllTimers();

  expect(batches.flat()).toHaveLength(1000);
  expect(batches.length).toBeLessThan(10);
});

test('an event that follows a flush is still applied', () => {
  const { batcher, batches } = createRecordingBatcher();
  batcher.addEvent(buildEvent(1));
  batcher.flushEvents();

  batcher.addEvent(buildEvent(2));
  vi.runAllTimers();

  expect(batches).toEqual([[1], [2]]);
});
