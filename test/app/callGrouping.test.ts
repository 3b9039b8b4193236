import type { Call } from '@watchlamp/contract/calls';
import { DEFAULT_PREFS } from '@watchlamp/contract/prefs';
import { expect, test } from 'vitest';
import { groupCalls } from '@/models/call';
import { buildBoardCall, buildCallUnit } from '../support/boardEntities';

function groupIds(calls: Call[], prefs = {}) {
  const sections = groupCalls(calls, 'U12', { ...DEFAULT_PREFS, ...prefs });
  return sections.map(({ name, calls }) => [name, ...calls.map((call) => call.id)]);
}

test('a call is in the section of its least advanced unit', () => {
  const onScene = buildCallUnit('U1', { status: 'onscene' });
  const calls = [
    buildBoardCall('a', { units: [onScene] }),
    buildBoardCall('b', { units: [onScene, buildCallUnit('U2', { status: 'enroute' })] }),
    buildBoardCall('c', { units: [onScene, buildCallUnit('U3')] }),
    buildBoardCall('d'),
  ];

  expect(groupIds(calls)).toEqual([
    ['pending', 'd'],
    ['dispatched', 'c'],
    ['enroute', 'b'],
    ['onscene', 'a'],
  ]);
});

test('a section is ordered by priority, then oldest first', () => {
  const calls = [
    buildBoardCall('newer', { priority: 2, createdAt: '2027-03-01T10:05:00.000Z' }),
    buildBoardCall('older', { priority: 2, createdAt: '2027-03-01T10:00:00.000Z' }),
    buildBoardCall('urgent', { priority: 1, createdAt: '2027-03-01T10:09:00.000Z' }),
  ];

  expect(groupIds(calls)).toEqual([['pending', 'urgent', 'older', 'newer']]);
});

test('my call is listed once, whatever the filters', () => {
  const calls = [buildBoardCall('a', { units: [buildCallUnit('U12')] })];

  expect(groupIds(calls, { zoneIds: ['B'], unitIds: ['U7'] })).toEqual([['mine', 'a']]);
});

test('zones and units narrow together', () => {
  const calls = [
    buildBoardCall('both', { zoneId: 'B', units: [buildCallUnit('U7')] }),
    buildBoardCall('otherZone', { zoneId: 'A', units: [buildCallUnit('U7')] }),
    buildBoardCall('otherUnit', { zoneId: 'B', units: [buildCallUnit('U8')] }),
  ];

  expect(groupIds(calls, { zoneIds: ['B'], unitIds: ['U7'] })).toEqual([['dispatched', 'both']]);
});

test('with units chosen, pending calls in the chosen zones stay', () => {
  const calls = [buildBoardCall('a', { zoneId: 'A' }), buildBoardCall('b', { zoneId: 'B' })];

  expect(groupIds(calls, { zoneIds: ['B'], unitIds: ['U7'] })).toEqual([['pending', 'b']]);
});
