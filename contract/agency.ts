import { z } from 'zod';
import { idSchema, labelSchema } from './primitives';

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    // Intl accepts fixed offsets, whose sign PostgreSQL inverts and which ignore daylight saving.
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const timeZoneSchema = labelSchema.refine(
  isKnownTimeZone,
  'Must be an IANA time zone, such as America/Chicago',
);

export const zoneSchema = z.object({ id: idSchema, name: labelSchema });

export const dispositionSchema = z.object({ code: idSchema, label: labelSchema });

/** Reply of GET /agency. `version` rises with every change, and each heartbeat carries it. */
export const agencySchema = z.object({
  version: z.int(),
  name: z.string(),
  timeZone: z.string(),
  zones: z.array(zoneSchema),
  dispositions: z.array(dispositionSchema),
});
export type Agency = z.infer<typeof agencySchema>;
