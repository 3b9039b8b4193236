import { expect } from 'vitest';
import { test } from '../../support/serverTest';

const CALL = {
  id: 'c1',
  number: '27-1',
  nature: 'Alarm',
  priority: 2,
  address: '12 Main St',
  zoneId: 'A',
  createdAt: '2026-01-05T15:00:00.000Z',
};

async function getOpenCalls(server) {
  const officer = await server.addSignedInUser('diaz');
  return (await officer.get('/calls')).body.calls;
}

test.for(['2026-01-05T09:00:00-0600', '2026-01-05T09:00-06:00', '2026-01-05T15:00Z'])(
  'the instant %s is accepted',
  async (createdAt, { server }) => {
    await server.link.sendChanges({ calls: [{ ...CALL, createdAt }] });

    expect(await getOpenCalls(server)).toMatchObject([CALL]);
  },
);

test('an empty optional id or instant means no value', async ({ server }) => {
  await server.link.sendChanges({
    calls: [{ ...CALL, incidentId: '', clearedAt: '', reopenedAt: '', updatedAt: '' }],
  });

  expect(await getOpenCalls(server)).toMatchObject([{ incidentId: null, clearedAt: null }]);
});

test('a warrant with an empty activeUntil is active', async ({ server }) => {
  const officer = await server.addSignedInUser('diaz');

  await server.link.sendChanges({
    persons: [{ id: 'p1', lastName: 'Voss', dob: '' }],
    warnings: [
      {
        id: 'w1',
        recordType: 'person',
        recordId: 'p1',
        kind: 'warrant',
        text: 'FTA',
        activeUntil: '',
      },
    ],
  });

  expect((await officer.get('/records/person/p1')).body.warnings).toMatchObject([{ id: 'w1' }]);
});
