import { expect } from 'vitest';
import { buildCall } from '../../support/linkItems';
import { buildInvolvement, buildWarning } from '../../support/recordItems';
import { watchBoard } from './boardWatcher';
import { addOfficer, CALL, getMinute, test } from './support';

const APARTMENT_CALL = { ...CALL, address: '12 N Main St Apt 4', incidentId: 'I1' };
const HAZARD = { id: 'H1', address: '12 North Main Street #4', text: 'Aggressive dog' };
const INVOLVEMENT = buildInvolvement(['person', 'P1'], 'Suspect', ['incident', 'I1']);
const WARRANT = buildWarning(['person', 'P1']);
const SUSPECT = { persons: [{ id: 'P1', lastName: 'Voss' }], involvements: [INVOLVEMENT] };
const SUSPECT_BADGE = { kind: 'warrant', via: 'Suspect' };
const POSSIBLE_BADGE = { kind: 'alert', via: 'Similar address' };

test('a hazard at another spelling of the address marks the call', async ({ server, officer }) => {
  await server.link.sendChanges({ hazards: [HAZARD] });

  await server.link.sendChanges({ calls: [APARTMENT_CALL] });

  const { call, safetyBrief } = await officer.getDetail();
  expect(call.badges).toEqual([{ kind: 'alert' }]);
  expect(safetyBrief.hazards).toEqual([{ ...HAZARD, match: 'same', activeUntil: null }]);
});

test('a hazard at another apartment is marked as in the building', async ({ server, officer }) => {
  const hazards = [{ ...HAZARD, address: '12 N Main St #9' }];

  await server.link.sendChanges({ hazards, calls: [APARTMENT_CALL] });

  const { call, safetyBrief } = await officer.getDetail();
  expect(call.badges).toEqual([{ kind: 'alert', via: 'Same building' }]);
  expect(safetyBrief.hazards).toMatchObject([{ match: 'building' }]);
});

test('a hazard moved to another address leaves the call', async ({ server, officer }) => {
  await server.link.sendChanges({ hazards: [HAZARD], calls: [APARTMENT_CALL] });

  await server.link.sendChanges({ hazards: [{ ...HAZARD, address: '12 S Main St #4' }] });

  expect((await officer.getCall()).badges).toEqual([]);
});

test.for([
  ['the call', '100 Main', '100 N Main St'],
  ['the hazard', '100 N Main St', '100 Main'],
])(
  'a hazard is a possible match when %s lacks the directional and type',
  async ([, callAddress, address], { server, officer }) => {
    await server.link.sendChanges({ hazards: [{ ...HAZARD, address }] });

    await server.link.sendChanges({ calls: [{ ...CALL, address: callAddress }] });

    const { call, safetyBrief } = await officer.getDetail();
    expect(call.badges).toEqual([POSSIBLE_BADGE]);
    expect(safetyBrief.hazards).toMatchObject([{ address, isPossibleMatch: true }]);
  },
);

test('a possible match reaches an open call, and leaves it', async ({ server, officer }) => {
  await server.link.sendChanges({ calls: [APARTMENT_CALL] });

  await server.link.sendChanges({ hazards: [{ ...HAZARD, address: '12 Main' }] });
  expect((await officer.getCalls()).calls).toMatchObject([{ badges: [POSSIBLE_BADGE] }]);

  await server.link.sendChanges({ removed: [{ list: 'hazards', id: HAZARD.id }] });
  expect((await officer.getCalls()).calls).toMatchObject([{ badges: [] }]);
});

test('possible matches do not displace certain ones', async ({ server, officer }) => {
  const possibleHazards = Array.from({ length: 100 }, (_, index) => ({
    ...HAZARD,
    id: `A${index}`,
    address: '12 Main',
  }));
  const hazards = [...possibleHazards, { ...HAZARD, id: 'B', address: '12 N Main St' }, HAZARD];

  await server.link.sendChanges({ hazards, calls: [APARTMENT_CALL] });

  const hazardIds = (await officer.getDetail()).safetyBrief.hazards.map(({ id }) => id);
  expect(hazardIds).toHaveLength(100);
  expect(hazardIds.slice(0, 3)).toEqual(['H1', 'B', 'A0']);
});

test('unknown addresses do not match each other', async ({ server, officer }) => {
  const address = 'Unknown';

  await server.link.sendChanges({
    hazards: [{ ...HAZARD, address }],
    calls: [{ ...CALL, address }, buildCall('C0', { address, createdAt: getMinute(-5) })],
  });

  expect((await officer.getDetail()).safetyBrief).toEqual({
    hazards: [],
    warnings: [],
    earlierCalls: [],
  });
});

test('a busy building does not displace the apartment’s earlier call', async ({
  server,
  officer,
}) => {
  const ownCall = { ...APARTMENT_CALL, id: 'own', createdAt: getMinute(-99) };
  const neighborCalls = Array.from({ length: 15 }, (_, index) =>
    buildCall(`N${index}`, { address: '12 N Main St #9', createdAt: getMinute(-1 - index) }),
  );

  await server.link.sendChanges({
    calls: [APARTMENT_CALL, ownCall, ...neighborCalls, buildCall('later')],
  });

  expect((await officer.getDetail()).safetyBrief.earlierCalls).toMatchObject([
    { id: 'own', match: 'same' },
    ...neighborCalls.slice(0, 10).map(({ id }) => ({ id, match: 'building' })),
  ]);
});

test('a warrant entered mid-call reaches clients, ahead of alerts', async ({ server, officer }) => {
  await server.link.sendChanges({ ...SUSPECT, hazards: [HAZARD], calls: [APARTMENT_CALL] });
  const watcher = await watchBoard(server, officer, ['C1']);

  await server.link.sendChanges({ warnings: [WARRANT] });

  expect(await watcher.verifyNewEvents()).toMatchObject([
    { payload: { call: { badges: [SUSPECT_BADGE, { kind: 'alert' }] } } },
  ]);
  expect((await officer.getDetail()).safetyBrief.warnings).toMatchObject([
    { id: WARRANT.id, role: 'Suspect' },
  ]);
});

test.for([
  { list: 'warnings', id: WARRANT.id },
  { list: 'involvements', id: INVOLVEMENT.id },
] as const)('a removal from $list takes the badge off', async (removal, { server, officer }) => {
  await server.link.sendChanges({ ...SUSPECT, warnings: [WARRANT], calls: [APARTMENT_CALL] });
  const watcher = await watchBoard(server, officer, ['C1']);

  await server.link.sendChanges({ removed: [removal] });

  expect(await watcher.verifyNewEvents()).toMatchObject([{ payload: { call: { badges: [] } } }]);
});

test('a renamed suspect makes open details refetch', async ({ server, officer }) => {
  await server.link.sendChanges({ ...SUSPECT, warnings: [WARRANT], calls: [APARTMENT_CALL] });
  const watcher = await watchBoard(server, officer, ['C1']);

  await server.link.sendChanges({ persons: [{ id: 'P1', lastName: 'Foss' }] });

  expect(await watcher.verifyNewEvents()).toHaveLength(1);
});

test('badges last through their final day in the agency’s time zone', async ({ server }) => {
  server.clock.setNow('2030-06-01T23:50:00-07:00');
  const officer = await addOfficer(server, 'lee');
  const activeUntil = '2030-06-01';
  await server.link.sendChanges({
    ...SUSPECT,
    warnings: [{ ...WARRANT, activeUntil }],
    hazards: [{ ...HAZARD, activeUntil }],
    calls: [APARTMENT_CALL],
  });
  expect((await officer.getCall()).badges).toHaveLength(2);

  server.clock.advanceMinutes(10);

  await expect.poll(async () => (await officer.getCalls()).calls).toMatchObject([{ badges: [] }]);
});
