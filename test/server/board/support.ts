import { callDetailSchema } from '@watchlamp/contract/callDetail';
import { callsSnapshotSchema } from '@watchlamp/contract/calls';
import type { LinkItem } from '@watchlamp/contract/link/changes';
import { unitsSnapshotSchema } from '@watchlamp/contract/units';
import type { NewUser } from '@watchlamp/server/accounts/users';
import { buildAssignment, buildCall } from '../../support/linkItems';
import { test as serverTest } from '../../support/serverTest';
import type { TestServer } from '../../support/testServer';

const START_TIME = Date.now() - 60 * 60_000;

/** An instant on a fixed scale whose minute 0 was an hour ago. */
export function getMinute(minute: number) {
  return new Date(START_TIME + minute * 60_000).toISOString();
}

export function getMinutesFromNow(minutes: number) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export const CALL = buildCall('C1', { createdAt: getMinute(0) });
export const UNIT = { id: 'U12', zoneId: 'B', updatedAt: getMinute(0) };
export const COMMENT = {
  id: 'M1',
  callId: 'C1',
  authorId: 'D4',
  text: 'Caller hears glass breaking',
  createdAt: getMinute(2),
};
export const STATE_RETURN = {
  id: 'S1',
  callId: 'C1',
  queryType: 'Registration',
  receivedAt: getMinute(3),
  body: '  LIC/7QRS123\n  STATUS/SUSPENDED',
};
export const CALLER_LOCATION = {
  callId: 'C1',
  phone: '+1 555 010 4477',
  latitude: 37.774931,
  longitude: -122.419418,
  uncertaintyMeters: 25,
  carrier: 'Coastal Wireless',
  receivedAt: getMinute(1),
};

export function buildStatus(
  status: LinkItem<'assignments'>['status'],
  minute: number,
  overrides: Partial<LinkItem<'assignments'>> = {},
) {
  return buildAssignment('C1', 'U12', { status, at: getMinute(minute), ...overrides });
}

/** A signed-in client with readers that check each reply against the contract. */
export async function addOfficer(server: TestServer, id: string, overrides?: Partial<NewUser>) {
  const client = await server.addSignedInUser(id, overrides);
  const getUnits = async () => unitsSnapshotSchema.parse((await client.get('/units')).body);
  const getDetail = async (callId = 'C1') =>
    callDetailSchema.parse((await client.get(`/calls/${callId}`)).body);
  return {
    ...client,
    getUnits,
    getDetail,
    getCalls: async () => callsSnapshotSchema.parse((await client.get('/calls')).body),
    getCall: async (callId = 'C1') => (await getDetail(callId)).call,
    getUnit: async (unitId = 'U12') => (await getUnits()).units.find((unit) => unit.id === unitId),
    listTimelineKinds: async () => (await getDetail()).timeline.map((entry) => entry.kind),
  };
}
export type Officer = Awaited<ReturnType<typeof addOfficer>>;

/** Adds `officer`: user diaz, of unit U12, with every permission. */
export const test = serverTest.extend<{ officer: Officer }>({
  async officer({ server }, provide) {
    await provide(await addOfficer(server, 'diaz', { unitId: 'U12' }));
  },
});

/** Sends unit U12 of zone B to call C1 in zone A at minute 1. */
export async function dispatchUnit(server: TestServer) {
  const assignments = [buildStatus('dispatched', 1)];
  await server.link.sendChanges({ units: [UNIT], calls: [CALL], assignments });
}

export async function listActions(server: TestServer) {
  return (await server.link.getActions()).actions;
}
