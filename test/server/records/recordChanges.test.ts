import { expect } from 'vitest';
import { buildIncident } from '../../support/recordItems';
import { test } from './recordsTest';

test('repeating a batch changes nothing', async ({ server }) => {
  const changes = {
    persons: [{ id: 'P1', lastName: 'Reyes', aliases: ['Lefty'] }],
    vehicles: [{ id: 'V1', plate: 'ABC123' }],
    properties: [{ id: 'X1', description: 'Red bike' }],
    incidents: [buildIncident('I1')],
    reports: [{ number: 'R-100' }],
  };
  await server.link.sendChanges(changes);

  expect(await server.link.sendChanges(changes)).toEqual({ added: 0, changed: 0, unchanged: 5 });
});

test('concurrent batches of the same persons in opposite orders all commit', async ({ server }) => {
  const persons = Array.from({ length: 500 }, (_, index) => ({
    id: `P${index}`,
    lastName: `Garcia${index} Lopez${index}`,
  }));
  const batches = [persons, persons.toReversed(), persons, persons.toReversed()];

  await Promise.all(batches.map((batch) => server.link.sendChanges({ persons: batch })));

  const alternateNames = await server.database.selectFrom('alternateNames').selectAll().execute();
  expect(alternateNames).toHaveLength(2 * persons.length);
});
