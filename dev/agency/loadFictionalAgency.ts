import type { LinkClient } from '../linkClient';
import { buildCallDetails } from './callDetails';
import { buildCalls } from './calls';
import { buildFeaturedRecords } from './featuredRecords';
import { buildGeneratedRecords } from './generatedRecords';
import { DISPOSITIONS, UNITS, ZONES } from './lookups';
import { subtractMinutes } from './timeline';

const SHIFT_AGE_MINUTES = 215;

/** Sends the agency as it stands at `now`. The server must already have an initialized agency. */
export async function loadFictionalAgency(
  link: Pick<LinkClient, 'sendChanges'>,
  now: Date,
): Promise<void> {
  const shiftStartedAt = subtractMinutes(now, SHIFT_AGE_MINUTES);
  await link.sendChanges({
    system: { release: '2020.2.2', mobileLicensed: true },
    zones: ZONES,
    dispositions: DISPOSITIONS,
    units: UNITS.map((unit) => ({ ...unit, updatedAt: shiftStartedAt })),
  });
  await link.sendChanges(buildGeneratedRecords(now));
  await link.sendChanges(buildFeaturedRecords(now));
  await link.sendChanges(buildCalls(now));
  await link.sendChanges(buildCallDetails(now));
}
