import { callDetailSchema } from '@watchlamp/contract/callDetail';
import type { Permission } from '@watchlamp/contract/users';
import type { z } from 'zod';

/** Events replace `call`, so the version that the rest of the detail belongs to is kept beside it. */
export const fetchedDetailSchema = callDetailSchema.transform((detail) => ({
  ...detail,
  fetchedVersion: detail.call.detailVersion,
}));
export type CachedDetail = z.infer<typeof fetchedDetailSchema>;

export function isDetailOutdated(detail: CachedDetail): boolean {
  return detail.fetchedVersion < detail.call.detailVersion;
}

export function omitRestrictedData(detail: CachedDetail, permissions: Permission[]): CachedDetail {
  const { stateReturns, callerLocation, ...unrestrictedDetail } = detail;
  return {
    ...unrestrictedDetail,
    ...(permissions.includes('viewStateReturn') && { stateReturns }),
    ...(permissions.includes('viewCallerLocation') && { callerLocation }),
  };
}
