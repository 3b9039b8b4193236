import type { LinkItem } from '@watchlamp/contract/link/changes';

export function buildCall(
  id: string,
  overrides: Partial<LinkItem<'calls'>> = {},
): LinkItem<'calls'> {
  return {
    id,
    number: `27-${id}`,
    nature: 'Burglary alarm',
    priority: 3,
    address: '12 N Main St',
    zoneId: 'A',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildAssignment(
  callId: string,
  unitId: string,
  overrides: Partial<LinkItem<'assignments'>> = {},
): LinkItem<'assignments'> {
  return { callId, unitId, status: 'dispatched', at: new Date().toISOString(), ...overrides };
}
