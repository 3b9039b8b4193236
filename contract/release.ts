import { z } from 'zod';

/** The oldest release of the dispatch and records system that Watchlamp supports. */
export const BASE_MINIMUM_RELEASE = '6.3';

export const releaseSchema = z
  .string()
  .trim()
  .regex(/^\d{1,9}(\.\d{1,9}){0,5}$/, 'Must be numbers separated by dots, such as 6.3');

export const serverInfoSchema = z.object({
  agencyName: z.string(),
  /** Null until the agency's system has reported one over the link. */
  release: releaseSchema.nullable(),
  minimumRelease: releaseSchema,
  mobileLicensed: z.boolean(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

/** Compares component by component, treating a missing component as zero. */
export function compareReleases(left: string, right: string): number {
  const leftParts = left.split('.').map(Number);
  const rightParts = right.split('.').map(Number);
  for (let index = 0; index < Math.max(leftParts.length, rightParts.length); index++) {
    const difference = (leftParts[index] ?? 0) - (rightParts[index] ?? 0);
    if (difference !== 0) return Math.sign(difference);
  }
  return 0;
}

export function getEffectiveMinimumRelease(configuredMinimum: string): string {
  return compareReleases(configuredMinimum, BASE_MINIMUM_RELEASE) > 0
    ? configuredMinimum
    : BASE_MINIMUM_RELEASE;
}

/** Returns the explanation to show under "Server not supported", or null for a supported server. */
export function findUnsupportedReason(
  info: Pick<ServerInfo, 'release' | 'minimumRelease' | 'mobileLicensed'>,
): string | null {
  const minimumRelease = getEffectiveMinimumRelease(info.minimumRelease);
  if (info.release === null) {
    return 'The agency’s dispatch system has not reported its release to this server yet.';
  }
  if (compareReleases(info.release, minimumRelease) < 0) {
    return `The agency’s system is on release ${info.release}. Watchlamp needs ${minimumRelease} or later.`;
  }
  if (!info.mobileLicensed) return 'The agency has no license for the mobile module.';
  return null;
}
