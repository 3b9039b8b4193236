import { expect, test } from 'vitest';
import { describeInvolvement } from '@/models/record';

test.for([
  {
    viewedType: 'person',
    role: 'suspect',
    other: { type: 'incident', id: 'to' },
    expected: 'Suspect in incident',
  },
  {
    viewedType: 'incident',
    role: 'suspect',
    other: { type: 'person', id: 'from' },
    expected: 'Suspect',
  },
  {
    viewedType: 'person',
    role: 'Owner',
    other: { type: 'vehicle', id: 'from' },
    expected: 'Owner of vehicle',
  },
  { viewedType: 'vehicle', role: 'Owner', other: { type: 'person', id: 'to' }, expected: 'Owner' },
  {
    viewedType: 'person',
    role: 'Parent',
    other: { type: 'person', id: 'to' },
    expected: 'Parent of',
  },
  {
    viewedType: 'person',
    role: 'Parent',
    other: { type: 'person', id: 'from' },
    expected: 'Parent',
  },
])('on a $viewedType, the caption reads $expected', ({ viewedType, role, other, expected }) => {
  expect(describeInvolvement(viewedType, { role, toId: 'to', other })).toBe(expected);
});
