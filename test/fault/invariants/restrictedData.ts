import type { Permission } from '@watchlamp/contract/users';

/** Every state return and caller location of a run has these values, and nothing else has. */
export const STATE_RETURN_MARKERS = { queryType: 'RESTRICTED-QUERY', body: 'RESTRICTED-RETURN' };
export const CALLER_LOCATION_MARKERS = {
  phone: 'RESTRICTED-PHONE',
  carrier: 'RESTRICTED-CARRIER',
  latitude: 67.987654321,
  longitude: -151.123456789,
};

const MARKERS_BY_PERMISSION = [
  { permission: 'viewStateReturn', markers: Object.values(STATE_RETURN_MARKERS) },
  { permission: 'viewCallerLocation', markers: Object.values(CALLER_LOCATION_MARKERS).map(String) },
] as const;

/** Returns the permissions that a reader of `text` must hold. */
export function listRequiredPermissions(text: string) {
  return MARKERS_BY_PERMISSION.filter(({ markers }) =>
    markers.some((marker) => text.includes(marker)),
  ).map(({ permission }) => permission);
}

export function assertNoRestrictedData(text: string, permissions: Permission[], channel: string) {
  for (const permission of listRequiredPermissions(text)) {
    if (!permissions.includes(permission)) {
      throw new Error(`${channel} contains data that requires ${permission}: ${text}`);
    }
  }
}
