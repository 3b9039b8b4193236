import type { LinkItem } from '@watchlamp/contract/link/changes';
import type { SearchableType } from '@watchlamp/contract/records';

type Reference = [type: SearchableType, id: string];

export function buildWarning(
  [recordType, recordId]: Reference,
  overrides: Partial<LinkItem<'warnings'>> = {},
): LinkItem<'warnings'> {
  return {
    id: `W-${recordId}`,
    recordType,
    recordId,
    kind: 'warrant',
    text: 'Failure to appear',
    ...overrides,
  };
}

export function buildInvolvement(
  [fromType, fromId]: Reference,
  role: string,
  [toType, toId]: Reference,
): LinkItem<'involvements'> {
  return { id: `${fromId}-${role}-${toId}`, fromType, fromId, role, toType, toId };
}

export function buildIncident(
  id: string,
  overrides: Partial<LinkItem<'incidents'>> = {},
): LinkItem<'incidents'> {
  return {
    id,
    number: `24-${id}`,
    type: 'Burglary',
    occurredAt: '2024-03-05T20:00:00Z',
    ...overrides,
  };
}
