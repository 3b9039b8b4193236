import { z } from 'zod';
import { agencySchema, timeZoneSchema } from '../agency';
import { createRequiredTextSchema, idSchema, labelSchema } from '../primitives';
import { BASE_MINIMUM_RELEASE, compareReleases, releaseSchema } from '../release';
import { statusTimersSchema } from '../timers';

export const MAX_USE_NOTICE_LENGTH = 10_000;

export const agencySettingsSchema = z.strictObject({
  name: labelSchema,
  timeZone: timeZoneSchema,
  minimumRelease: releaseSchema.pipe(
    z
      .string()
      .refine(
        (release) => compareReleases(release, BASE_MINIMUM_RELEASE) >= 0,
        `Must be ${BASE_MINIMUM_RELEASE} or later`,
      ),
  ),
  statusTimers: statusTimersSchema,
  useNotice: createRequiredTextSchema(MAX_USE_NOTICE_LENGTH).nullable(),
  secondFactorRequired: z.boolean(),
});

export const agencyUpdateSchema = agencySettingsSchema
  .partial()
  .refine((update) => Object.keys(update).length > 0, 'Must change at least one field');
export type AgencyUpdate = z.infer<typeof agencyUpdateSchema>;

export const managedAgencySchema = agencySchema.extend({
  ...agencySettingsSchema.shape,
  release: z.string().nullable(),
  mobileLicensed: z.boolean(),
  isMailConfigured: z.boolean(),
});
export type ManagedAgency = z.infer<typeof managedAgencySchema>;

/** `id` is a zone's id or a disposition's code. */
export const lookupKeySchema = z.object({ list: z.enum(['zones', 'dispositions']), id: idSchema });
export type LookupKey = z.infer<typeof lookupKeySchema>;
export const lookupLabelSchema = z.object({ label: labelSchema });
