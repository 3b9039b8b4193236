import { expect } from 'vitest';
import { test } from './recordsTest';

const VIN = '1HGCM82633A004352';

function buildVehicles(...plates: string[]) {
  return plates.map((plate) => ({ id: plate, plate }));
}

test('a plate ignores case, spaces and hyphens', async ({ server, officer }) => {
  await server.link.sendChanges({ vehicles: buildVehicles('ABC-123', 'XYZ-789') });

  expect(await officer.listMatches('vehicle', { plate: 'abc 123' })).toEqual(['ABC-123 exact']);
});

test('a one-character plate is a full plate, not a prefix', async ({ server, officer }) => {
  await server.link.sendChanges({ vehicles: buildVehicles('Y', 'YES') });

  expect(await officer.listMatches('vehicle', { plate: 'y' })).toEqual(['Y exact']);
});

test('a fragment matches the start of a plate before its middle', async ({ server, officer }) => {
  await server.link.sendChanges({ vehicles: buildVehicles('7KLM234', 'KLM900', 'KL9M') });

  expect(await officer.listMatches('vehicle', { plate: 'KLM' })).toEqual([
    'KLM900 partial',
    '7KLM234 partial',
  ]);
});

test.for([
  { plate: '?K?M?3?', expectedIds: ['7KLM234'] },
  { plate: '7KLM23?', expectedIds: ['7KLM234'] },
  { plate: '7K*', expectedIds: ['7KLM23', '7KLM234'] },
  { plate: '*234', expectedIds: ['7KLM234', 'X234'] },
  { plate: '7*M*4', expectedIds: ['7KLM234'] },
  { plate: '*L*2*', expectedIds: ['7KLM23', '7KLM234'] },
])(
  'the pattern $plate matches $expectedIds',
  async ({ plate, expectedIds }, { server, officer }) => {
    await server.link.sendChanges({ vehicles: buildVehicles('7KLM234', '7KLM23', 'X234', '234X') });

    expect(await officer.listMatches('vehicle', { plate })).toEqual(
      expectedIds.map((id) => `${id} partial`),
    );
  },
);

test('look-alike characters give a similar match', async ({ server, officer }) => {
  await server.link.sendChanges({ vehicles: buildVehicles('BOSI77', '805177') });

  expect(await officer.listMatches('vehicle', { plate: 'BOSI77' })).toEqual([
    'BOSI77 exact',
    '805177 similar',
  ]);
});

test('% and _ in a plate are plain characters', async ({ server, officer }) => {
  await server.link.sendChanges({ vehicles: buildVehicles('AXC123', 'A_C%23') });

  expect(await officer.listMatches('vehicle', { plate: 'A_C%' })).toEqual(['A_C%23 partial']);
});

test('a state excludes other states but not a missing one', async ({ server, officer }) => {
  await server.link.sendChanges({
    vehicles: [
      { id: 'V1', plate: 'ABC123' },
      { id: 'V2', plate: 'ABC123', plateState: 'CA' },
      { id: 'V3', plate: 'ABC123', plateState: 'NV' },
    ],
  });

  const terms = { plate: 'ABC123', state: 'ca' };
  expect(await officer.listMatches('vehicle', terms)).toEqual(['V1 exact', 'V2 exact']);
});

test.for([
  { vin: VIN.toLowerCase(), match: 'exact' },
  { vin: '004352', match: 'partial' },
  { vin: 'AOO4352', match: 'similar' },
])('the VIN $vin is a $match match', async ({ vin, match }, { server, officer }) => {
  await server.link.sendChanges({
    vehicles: [{ id: 'V1', plate: 'ABC123', vin: VIN }, ...buildVehicles('XYZ789')],
  });

  expect(await officer.listMatches('vehicle', { vin })).toEqual([`V1 ${match}`]);
});
