import { expect, test } from 'vitest';
import { createTimeFormatter, formatAge } from '@/models/time';
import { formatTimer, isTimerExpired } from '@/models/timer';
import { countUnits, sortByNaturalId, sortExpiredFirst } from '@/models/unit';
import { buildBoardUnit } from '../support/boardEntities';

const START = '2027-03-01T10:00:00.000Z';
const TIMER = { statusChangedAt: START, timerMinutes: 10, checkedInAt: null };
const getMsAfter = (minutes: number) => Date.parse(START) + minutes * 60_000;

test('a timer expires only once its minutes are exceeded', () => {
  expect(isTimerExpired(TIMER, getMsAfter(10))).toBe(false);
  expect(isTimerExpired(TIMER, getMsAfter(10) + 1)).toBe(true);
});

test('a timer of zero minutes never expires', () => {
  expect(isTimerExpired({ ...TIMER, timerMinutes: 0 }, getMsAfter(9999))).toBe(false);
});

test('a check-in restarts the timer', () => {
  expect(formatTimer({ ...TIMER, checkedInAt: '2027-03-01T10:09:00.000Z' }, getMsAfter(11))).toBe(
    '8m left',
  );
});

test.for([
  [-0.2, '10m left'],
  [9.5, '1m left'],
  [10.5, '<1m overdue'],
  [75, '1h 5m overdue'],
] as const)('after %f minutes a timer reads "%s"', ([minutes, expected]) => {
  expect(formatTimer(TIMER, getMsAfter(minutes))).toBe(expected);
});

test.for([
  [-10, '<1m'],
  [59.9, '59m'],
  [60, '1h 0m'],
  [1500, '1d 1h'],
] as const)('an age of %f minutes reads "%s"', ([minutes, expected]) => {
  expect(formatAge(START, getMsAfter(minutes))).toBe(expected);
});

test('times use the agency’s zone and a 24-hour clock', () => {
  const { formatDateTime } = createTimeFormatter('America/Los_Angeles');

  expect(formatDateTime('2027-03-02T07:05:00Z')).toBe('Mar 1, 2027 23:05');
  expect(formatDateTime('2027-03-02T08:05:00Z')).toBe('Mar 2, 2027 00:05');
});

test('an age counts real minutes across the end of daylight saving', () => {
  expect(formatAge('2026-11-01T01:50:00-07:00', Date.parse('2026-11-01T01:10:00-08:00'))).toBe(
    '20m',
  );
});

test('units sort by longest overdue, then by id with numbers in order', () => {
  const units = [
    buildBoardUnit('U12'),
    buildBoardUnit('U2'),
    buildBoardUnit('U30', TIMER),
    buildBoardUnit('U40', { ...TIMER, timerMinutes: 3 }),
  ];

  expect(sortExpiredFirst(sortByNaturalId(units), getMsAfter(11)).map((unit) => unit.id)).toEqual([
    'U40',
    'U30',
    'U2',
    'U12',
  ]);
});

test('a unit with an expired timer is counted under its status too', () => {
  const units = [
    buildBoardUnit('U1'),
    buildBoardUnit('U2', { ...TIMER, status: 'onscene' }),
    buildBoardUnit('U3', { ...TIMER, status: 'onscene', timerMinutes: 15 }),
  ];

  expect(countUnits(units, getMsAfter(11))).toEqual({
    all: 3,
    expired: 1,
    available: 1,
    dispatched: 0,
    enroute: 0,
    onscene: 2,
    outofservice: 0,
  });
});
