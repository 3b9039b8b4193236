import { DEFAULT_STATUS_TIMERS } from '@watchlamp/contract/timers';
import { replayCallFacts, type CallFact } from '@watchlamp/server/board/callHistory';
import { expect, test } from 'vitest';

const getMinute = (minute: number) => new Date(Date.UTC(2027, 0, 9, 8, minute)).toISOString();

function buildFact(
  kind: CallFact['kind'],
  minute: number,
  overrides?: Partial<CallFact>,
): CallFact {
  const unitId = kind === 'cleared' || kind === 'reopened' ? null : 'U12';
  const emptyFields = { timerMinutes: null, disposition: null, assignedAt: null };
  return { callId: 'C1', unitId, kind, at: getMinute(minute), ...emptyFields, ...overrides };
}

const buildFieldFact = (kind: CallFact['kind'], minute: number) =>
  buildFact(kind, minute, { assignedAt: getMinute(1) });

/** Replays `facts` after the dispatch of U12 at minute 1. */
function replayAfterDispatch(...facts: CallFact[]) {
  const history = replayCallFacts([...facts, buildFact('dispatched', 1)], DEFAULT_STATUS_TIMERS);
  const kinds = history.timeline.map((entry) => entry.kind);
  return { ...history, kinds, unit: history.openUnits.get('U12') };
}

test('the status with the latest time stands, even a less advanced one', () => {
  const { unit } = replayAfterDispatch(buildFact('enroute', 5), buildFact('onscene', 3));

  expect(unit).toMatchObject({ status: 'enroute', assignedAt: getMinute(1) });
});

test('the later status stands on a tie', () => {
  const { unit } = replayAfterDispatch(buildFact('onscene', 1), buildFact('enroute', 1));

  expect(unit?.status).toBe('onscene');
});

test('a release stands on a tie', () => {
  expect(replayAfterDispatch(buildFact('available', 1)).unit).toBeUndefined();
});

test('the timer of an assignment applies to its own status only', () => {
  const enroute = buildFact('enroute', 2, { timerMinutes: 0 });

  expect(replayAfterDispatch(enroute).unit?.timerMinutes).toBe(0);
  expect(replayAfterDispatch(enroute, buildFact('onscene', 3)).unit?.timerMinutes).toBe(10);
});

test('a status repeated by dispatch restarts the timer without a time line entry', () => {
  const { unit, kinds } = replayAfterDispatch(buildFact('onscene', 3), buildFact('onscene', 9));

  expect(unit?.statusChangedAt).toBe(getMinute(9));
  expect(kinds).toEqual(['dispatched', 'onscene']);
});

test('an echo of a field status with a later time does not restart the timer', () => {
  const { unit } = replayAfterDispatch(buildFieldFact('onscene', 3), buildFact('onscene', 4));

  expect(unit?.statusChangedAt).toBe(getMinute(3));
});

test('dispatch can give a field status a new timer', () => {
  const extension = buildFact('onscene', 9, { timerMinutes: 30 });

  const { unit } = replayAfterDispatch(buildFieldFact('onscene', 3), extension);

  expect(unit).toMatchObject({ statusChangedAt: getMinute(9), timerMinutes: 30 });
});

test('an acknowledgment does not carry over to a later dispatch that it raced with', () => {
  const { unit } = replayAfterDispatch(
    buildFact('available', 2),
    buildFact('dispatched', 3),
    buildFieldFact('acknowledged', 4),
  );

  expect(unit).toMatchObject({ assignedAt: getMinute(3), delivery: 'notReached' });
});

test('a new status resets the check-in', () => {
  const { unit } = replayAfterDispatch(buildFieldFact('checkedIn', 2), buildFact('enroute', 3));

  expect(unit?.checkedInAt).toBeNull();
});

test('a reopening at the time of the clearing does not reopen', () => {
  const { clearing } = replayAfterDispatch(buildFact('cleared', 5), buildFact('reopened', 5));

  expect(clearing?.at).toBe(getMinute(5));
});

test('a reopening without a clearing changes nothing', () => {
  expect(replayAfterDispatch(buildFact('reopened', 5))).toEqual(replayAfterDispatch());
});

test('a unit can be dispatched at the time of the reopening', () => {
  const { unit } = replayAfterDispatch(
    buildFact('cleared', 5),
    buildFact('reopened', 6),
    buildFact('dispatched', 6),
  );

  expect(unit?.assignedAt).toBe(getMinute(6));
});

test('a field status from before a reopening does not restore its assignment', () => {
  const { unit } = replayAfterDispatch(
    buildFact('cleared', 2),
    buildFact('reopened', 3),
    buildFieldFact('onscene', 11),
  );

  expect(unit).toBeUndefined();
});

test('a field release from before a reopening does not end the next assignment', () => {
  const { unit } = replayAfterDispatch(
    buildFact('cleared', 2),
    buildFact('reopened', 3),
    buildFact('dispatched', 4),
    buildFieldFact('available', 11),
  );

  expect(unit?.assignedAt).toBe(getMinute(4));
});

test('a second clearing without a disposition keeps the first one’s', () => {
  const { clearing, kinds } = replayAfterDispatch(
    buildFact('cleared', 5, { disposition: 'RPT' }),
    buildFact('cleared', 6),
  );

  expect(clearing).toEqual({ at: getMinute(6), disposition: 'RPT' });
  expect(kinds).toEqual(['dispatched', 'cleared']);
});
