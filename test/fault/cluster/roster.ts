import type { Permission } from '@watchlamp/contract/users';

const OFFICER_COUNT = 50;
const RADIO_UNIT_COUNT = 5;

const WRITE_PERMISSIONS: Permission[] = ['addComment', 'attach', 'clearCall'];
const VIEW_PERMISSION_SETS: Permission[][] = [
  [],
  ['viewStateReturn'],
  ['viewCallerLocation'],
  ['viewStateReturn', 'viewCallerLocation'],
];

export const ZONE_IDS = ['A', 'B'];

/** They differ, so that a cleared call shows who cleared it. */
export const OFFICER_DISPOSITION = 'RPT';
export const DISPATCH_DISPOSITION = 'GOA';

export const USERS = Array.from({ length: OFFICER_COUNT }, (_, index) => ({
  id: `officer${index}`,
  displayName: `Officer ${index}`,
  unitId: `U${index}`,
  permissions: [...VIEW_PERMISSION_SETS[index % VIEW_PERMISSION_SETS.length], ...WRITE_PERMISSIONS],
  mobileEnabled: true,
  isAdministrator: false,
}));
export type RosterUser = (typeof USERS)[number];

/** Units without a phone. Dispatch sets their statuses, and only theirs. */
export const RADIO_UNIT_IDS = Array.from({ length: RADIO_UNIT_COUNT }, (_, index) => `R${index}`);

/** Dispatch never moves a unit, so any other zone would come from a field action. */
export const UNITS = [...USERS.map((user) => user.unitId), ...RADIO_UNIT_IDS].map((id, index) => ({
  id,
  zoneId: ZONE_IDS[index % ZONE_IDS.length],
}));
