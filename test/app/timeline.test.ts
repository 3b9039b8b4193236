import { expect, test } from 'vitest';
import { groupTimeline } from '@/models/timeline';

const dispatch = { kind: 'dispatched', at: '2027-03-01T20:00:00.000Z', unitId: 'E1' } as const;

test('units dispatched at the same instant share a row', () => {
  const rows = groupTimeline([dispatch, { ...dispatch, unitId: 'T9' }]);

  expect(rows).toEqual([{ kind: 'dispatched', at: dispatch.at, unitIds: ['E1', 'T9'] }]);
});

test('a later dispatch has its own row', () => {
  const rows = groupTimeline([
    dispatch,
    { ...dispatch, at: '2027-03-01T20:05:00.000Z', unitId: 'T9' },
  ]);

  expect(rows.map(({ unitIds }) => unitIds)).toEqual([['E1'], ['T9']]);
});

test('another status at the same instant has its own row', () => {
  const rows = groupTimeline([dispatch, { ...dispatch, kind: 'enroute' }]);

  expect(rows.map(({ kind }) => kind)).toEqual(['dispatched', 'enroute']);
});
